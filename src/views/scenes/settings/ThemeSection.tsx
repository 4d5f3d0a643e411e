import Ionicons from '@react-native-vector-icons/ionicons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChangeSettings } from '~/hooks/useSettings';
import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import { THEME_NAMES } from '~/lib/settings/schema';
import { CARD_RADIUS, THEME_COLORS } from '~/util/theme';
import { ListSection } from '~/views/components/ListSection';
import { NightTint } from '~/views/components/NightTint';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

export const ThemeSection = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { themeName: selectedName } = useTheme();
  const changeSettings = useChangeSettings();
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
          const { background, accent } = THEME_COLORS[name];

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
                <View style={[styles.swatch, { backgroundColor: background }]}>
                  <Ionicons
                    name={isSelected ? 'compass' : 'compass-outline'}
                    size={32}
                    color={accent}
                    aria-hidden
                  />
                  {!isSelected && <NightTint />}
                </View>
              </View>
              <Text
                variant="secondary"
                weight={isSelected ? 'semibold' : 'regular'}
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
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  option: { flex: 1, gap: 4 },
  frame: {
    padding: 2,
    borderRadius: CARD_RADIUS + 4,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedFrame: { borderColor: colors.accent },
  swatch: {
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
