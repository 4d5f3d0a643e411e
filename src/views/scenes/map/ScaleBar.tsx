import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { createThemedStyles } from '~/hooks/useTheme';
import { SCREEN_MARGIN } from '~/util/theme';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Text } from '~/views/components/Text';

const MAX_BAR_WIDTH = 110;

/** Google's and Apple's terms require their logo, at the bottom of the map, to stay visible. */
const MAP_LOGO_CLEARANCE = 32;

export const ScaleBar = memo(function ScaleBar({
  metresPerPoint,
}: {
  metresPerPoint: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lengthM, label } = useUnitFormatter().getScaleLength(
    MAX_BAR_WIDTH * metresPerPoint,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('Scale: {{length}}', { length: label })}
      style={styles.backing}
    >
      <Text
        variant="caption"
        isTabular
        maxFontScale={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <View
        testID="scale-bar"
        style={[styles.bar, { width: lengthM / metresPerPoint }]}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  backing: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    bottom: MAP_LOGO_CLEARANCE,
    paddingHorizontal: 6,
    paddingTop: 2,
    paddingBottom: 5,
    borderRadius: 8,
    backgroundColor: `${colors.surface}D9`,
    pointerEvents: 'none',
  },
  label: { marginBottom: -3, paddingHorizontal: 5 },
  bar: {
    height: 6,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.text,
  },
}));
