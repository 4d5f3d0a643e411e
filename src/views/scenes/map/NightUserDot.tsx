import { View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { HALO_WIDTH, USER_DOT_SIZE } from '~/lib/map/symbols';
import { getOffsetFromCenter } from '~/lib/map/viewport';
import type { Viewport } from '~/services/geocoder';
import { useAppSelector } from '~/store/hooks';
import { selectIsFixStale } from '~/store/selectors';

import { useMapUser } from './useMapUser';

interface Props {
  viewport: Viewport;
  mapWidth: number;
}

/** Night-red's tint dims the map's own dot, so this one repeats it above the tint. A stale one is hollow. */
export const NightUserDot = ({ viewport, mapWidth }: Props) => {
  const styles = useStyles();
  const user = useMapUser();
  const isStale = useAppSelector(selectIsFixStale);
  if (user === null) return null;

  const { x, y } = getOffsetFromCenter(user, viewport, mapWidth);
  const transform = [{ translateX: x }, { translateY: y }];

  return (
    <View style={styles.layer}>
      <View testID="night-user-dot" style={[styles.ring, { transform }]}>
        {!isStale && <View style={styles.dot} />}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  ring: {
    width: USER_DOT_SIZE,
    height: USER_DOT_SIZE,
    padding: HALO_WIDTH,
    borderRadius: USER_DOT_SIZE / 2,
    borderWidth: HALO_WIDTH,
    borderColor: colors.userDot,
    backgroundColor: colors.mapHalo,
  },
  dot: {
    flex: 1,
    borderRadius: USER_DOT_SIZE / 2,
    backgroundColor: colors.userDot,
  },
}));
