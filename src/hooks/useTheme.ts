import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import type { ThemeName } from '~/lib/settings/schema';
import { THEME_COLORS, type Colors } from '~/util/theme';

/** The default serves screens that show before the settings are read, where it must not dazzle. */
export const ThemeContext = createContext<{
  themeName: ThemeName;
  fontScale: number;
}>({ themeName: 'dark', fontScale: 1 });

/** From this factor on, content that is side by side no longer fits a phone's width. */
const LARGE_FONT_SCALE = 1.3;

export const useTheme = () => {
  const { themeName, fontScale } = useContext(ThemeContext);
  return {
    themeName,
    colors: THEME_COLORS[themeName],
    fontScale,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
};

/** Returns a hook that gives the style sheet for the current theme. */
export const createThemedStyles = <
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  defineStyles: (colors: Colors) => Styles,
) => {
  const styleSheets: Partial<Record<ThemeName, Styles>> = {};

  const getStyleSheet = (themeName: ThemeName) =>
    (styleSheets[themeName] ??= StyleSheet.create(
      defineStyles(THEME_COLORS[themeName]),
    ));

  return function useStyles() {
    return getStyleSheet(useTheme().themeName);
  };
};
