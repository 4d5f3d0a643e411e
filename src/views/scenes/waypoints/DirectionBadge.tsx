import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import { Icon } from '~/views/components/Icon';

import type { RelativePosition } from './useRelativePosition';

export const BADGE_SIZE = 36;

const ARROW_PATH = 'M18 9.5 24 24.5 18 21.5 12 24.5Z';

interface Props extends Pick<RelativePosition, 'arrowDeg' | 'isReliable'> {
  size?: number;
}

/** North is up, as on the map. */
export const DirectionBadge = ({
  arrowDeg,
  isReliable,
  size = BADGE_SIZE,
}: Props) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isReliable ? 'accent' : 'textMuted';

  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      {arrowDeg === null ? (
        <Icon name="flag" size={size * 0.45} color={color} />
      ) : (
        <View
          testID="directionArrow"
          style={{ transform: [{ rotate: `${arrowDeg}deg` }] }}
        >
          <Svg width={size} height={size} viewBox="0 0 36 36">
            <Path
              d={ARROW_PATH}
              fill={isReliable ? colors[color] : 'none'}
              stroke={colors[color]}
              strokeWidth={1.25}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.accentSurface,
  },
}));
