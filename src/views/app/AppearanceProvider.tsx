import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ThemeContext } from '~/hooks/useTheme';
import { createI18n } from '~/lib/i18n';
import type { Language, ThemeName } from '~/lib/settings/schema';
import { useServices } from '~/services/context';
import { THEME_COLORS } from '~/util/theme';

interface Props {
  themeName: ThemeName;
  language: Language;
  children: ReactNode;
}

/** Provides the theme and the language, and hides the splash. */
export const AppearanceProvider = ({
  themeName,
  language,
  children,
}: Props) => {
  const { display } = useServices();
  const [fontScale, setFontScale] = useState(1);
  const theme = useMemo(
    () => ({ themeName, fontScale }),
    [themeName, fontScale],
  );
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => display.watchFontScale(setFontScale), [display]);

  useEffect(() => {
    display.setWindowColor(THEME_COLORS[themeName].background);
    display.hideSplash();
  }, [display, themeName]);

  return (
    <ThemeContext value={theme}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </ThemeContext>
  );
};
