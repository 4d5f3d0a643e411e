import Ionicons from '@react-native-vector-icons/ionicons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChangeSettings } from '~/hooks/useSettings';
import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import { THEME_NAMES } from '~/lib/settings/schema';
import { CARD_RADIUS, THEME_COLORS } from '~/util/theme';
import { ListSection } from '~/views/components/ListSection';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

const { nightRed } = THEME_COLORS;

/** Shades of red that represent the themes in Night-red, where their own colours must not show. */
const NIGHT_SWATCHES = {
  classic: {
    ...nightRed,
    primary: nightRed.border,
    surface: nightRed.chipOutline,
  },
  dark: {
    ...nightRed,
    primary: nightRed.warningSurface,
    surface: nightRed.border,
  },
  nightRed,
};

export const ThemeSection = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { themeName: selectedName } = useTheme();
  const changeSettings = useChangeSettings();
  const swatches = selectedName === 'nightRed' ? NIGHT_SWATCHES : THEME_COLORS;
  const labels = {
    classic: t('Classic'),
    dark: t('Dark'),
    nightRed: t('Night-red'),
  };

  return (
    <ListSection title={t('Theme')}>
      <View role="radiogroup" aria-label={t('Theme')} style={styles.group}>
        {THEME_NAMES.map(name => {
          const isSelected = name === selectedName;
          const { primary, onPrimary, surface } = swatches[name];

          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={labels[name]}
              aria-checked={isSelected}
              onPress={() => changeSettings({ theme: name })}
              style={styles.option}
            >
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                <View style={styles.swatch}>
                  <View
                    style={[styles.swatchHeader, { backgroundColor: primary }]}
                  >
                    <Ionicons
                      name="compass-outline"
                      size={32}
                      color={onPrimary}
                      aria-hidden
                    />
                  </View>
                  <View
                    style={[styles.swatchBody, { backgroundColor: surface }]}
                  />
                </View>
              </View>
              <Text
                variant="secondary"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                maxFontScale={1.4}
              >
                {labels[name]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ListSection>
  );
};

const useStyles = createThemedStyles(colors => ({
  group: {
    flexDirection: 'row',
    paddingHorizontal: 12,
    paddingTop: 12,
    paddingBottom: 8,
  },
  option: { flex: 1, gap: 2 },
  frame: {
    padding: 2,
    borderRadius: CARD_RADIUS,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedFrame: { borderColor: colors.accent },
  swatch: {
    borderRadius: CARD_RADIUS - 4,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  swatchBody: { height: 20 },
  swatchHeader: { height: 52, alignItems: 'center', justifyContent: 'center' },
}));
