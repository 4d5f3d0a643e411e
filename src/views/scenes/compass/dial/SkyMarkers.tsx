import { View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { Icon } from '~/views/components/Icon';

import { useSkyBodies, type SkyBody } from '../useSkyBodies';
import { FadingLayer } from './FadingLayer';
import {
  areMarkersOverlapping,
  getDialPoint,
  type DialGeometry,
} from './geometry';
import { RotatingLayer } from './RotatingLayer';
import { useScreenAngle, type ScreenAngle } from './rotation';
import { UprightItem } from './UprightItem';

const BADGE_SIZE = 24;

interface Props {
  geometry: DialGeometry;
  northAngle: ScreenAngle;
}

const SkyMarker = ({
  geometry,
  northAngle,
  body,
  isOpaque = false,
}: Props & { body: SkyBody; isOpaque?: boolean }) => {
  const styles = useStyles();
  const { name, icon, azimuth, isAboveHorizon } = body;
  const angle = useScreenAngle(northAngle, azimuth.angleDeg);

  return (
    <RotatingLayer testID={`${name}-layer`} angle={angle}>
      <UprightItem
        testID={`${name}-marker`}
        point={getDialPoint(geometry.center, geometry.skyRadius, 0)}
        layerAngle={angle}
      >
        <View
          testID={isAboveHorizon ? `${name}-filled` : `${name}-hollow`}
          style={[styles.badge, isOpaque && styles.opaque]}
        >
          <Icon name={icon} size={name === 'sun' ? 19 : 16} color={name} />
        </View>
      </UprightItem>
    </RotatingLayer>
  );
};

export const SkyMarkers = (props: Props) => {
  const [sun, moon] = useSkyBodies();
  if (!sun || !moon) return null;

  const isSunCoveringMoon = areMarkersOverlapping(
    sun.azimuth.angleDeg,
    moon.azimuth.angleDeg,
  );

  return (
    <FadingLayer>
      <SkyMarker {...props} body={moon} />
      <SkyMarker {...props} body={sun} isOpaque={isSunCoveringMoon} />
    </FadingLayer>
  );
};

const useStyles = createThemedStyles(colors => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
  },
  opaque: { backgroundColor: colors.primaryGradientEnd },
}));
