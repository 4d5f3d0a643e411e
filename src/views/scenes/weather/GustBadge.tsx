import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { getGustStrength } from '~/lib/weather/gusts';
import { Text } from '~/views/components/Text';

interface Props {
  gustMs: number;
  text: string;
  /** Drawn before the text. */
  children?: ReactNode;
}

/** Coloured by strength. The weight of the text, and an outline in Night-red, give the strength without colour. */
export const GustBadge = ({ gustMs, text, children }: Props) => {
  const styles = useStyles();
  const strength = getGustStrength(gustMs);

  return (
    <View testID={`gust-${strength}`} style={[styles.badge, styles[strength]]}>
      {children}
      <Text
        variant="caption"
        weight={strength === 'moderate' ? 'regular' : 'semibold'}
        numberOfLines={1}
        isTabular
      >
        {text}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  moderate: { backgroundColor: colors.segmentTrack },
  strong: { backgroundColor: colors.warningSurface },
  gale: {
    backgroundColor: colors.dangerSurface,
    borderColor: colors.controlOutline,
  },
}));
