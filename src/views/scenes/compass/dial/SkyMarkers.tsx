import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useSetting } from '~/hooks/useSettings';
import { createThemedStyles } from '~/hooks/useTheme';
import { useTimeMs } from '~/hooks/useTimeMs';
import { getMoonPosition, getSunPosition } from '~/lib/astronomy/positions';
import { convertFromTrue } from '~/lib/geo/north';
import { useAppSelector } from '~/store/hooks';
import { selectCoarsePosition, selectDisplayNorth } from '~/store/selectors';
import { SECOND_MS } from '~/util/time';
import { Icon } from '~/views/components/Icon';

import { getDialPoint, type DialGeometry } from './geometry';
import { UprightItem } from './UprightItem';

const UPDATE_INTERVAL_MS = 15 * SECOND_MS;

// The sun comes last so that it lies on top at new moon.
const BODIES = [
  { name: 'moon', icon: 'moon', getPosition: getMoonPosition },
  { name: 'sun', icon: 'sunny', getPosition: getSunPosition },
] as const;

interface Props {
  geometry: DialGeometry;
  headingDeg: SharedValue<number>;
}

export const SkyMarkers = ({ geometry, headingDeg }: Props) => {
  const styles = useStyles();
  const showSunMoon = useSetting('showSunMoon');
  const position = useAppSelector(selectCoarsePosition);
  const north = useAppSelector(selectDisplayNorth);
  const date = new Date(useTimeMs(UPDATE_INTERVAL_MS));

  if (!showSunMoon || position === null) return null;

  return BODIES.map(({ name, icon, getPosition }) => {
    const { azimuthDeg, isAboveHorizon } = getPosition(position, date);
    const { angleDeg } = convertFromTrue(azimuthDeg, north);

    return (
      <UprightItem
        key={name}
        testID={`${name}-marker`}
        point={getDialPoint(geometry.center, geometry.ringRadius, angleDeg)}
        headingDeg={headingDeg}
      >
        <View
          testID={isAboveHorizon ? `${name}-filled` : `${name}-hollow`}
          style={[styles.badge, isAboveHorizon ? styles[name] : styles.hollow]}
        >
          <Icon
            name={isAboveHorizon ? icon : `${icon}-outline`}
            size={17}
            color={isAboveHorizon ? 'surface' : name}
          />
        </View>
      </UprightItem>
    );
  });
};

const useStyles = createThemedStyles(colors => ({
  badge: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
  },
  sun: { backgroundColor: colors.sun },
  moon: { backgroundColor: colors.moon },
  hollow: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
