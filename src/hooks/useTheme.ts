import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import type { ThemeName } from '~/lib/settings/schema';
import { PALETTES, type Colors, type PaletteName } from '~/util/theme';

/** The default is dark because it applies before the settings are read, possibly at night. */
export const ThemeContext = createContext<{
  themeName: ThemeName;
  fontScale: number;
}>({ themeName: 'dark', fontScale: 1 });

/** Selects the colours of a subtree: `<PaletteContext value="media">`. It draws no background. */
export const PaletteContext = createContext<PaletteName>('default');

export const MAX_FONT_SCALE = 2;

/** From this factor on, content that is side by side no longer fits a phone's width. */
const LARGE_FONT_SCALE = 1.3;

export const useTheme = () => {
  const { themeName, fontScale } = useContext(ThemeContext);
  const paletteName = useContext(PaletteContext);

  return {
    themeName,
    paletteName,
    colors: PALETTES[paletteName][themeName],
    /** The factor by which the system scales text, for layouts that grow with it. */
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
};

/** Returns a hook that gives the style sheet for the current theme and palette. */
export const createThemedStyles = <
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  defineStyles: (colors: Colors) => Styles,
) => {
  const styleSheets = new Map<Colors, Styles>();

  const getStyleSheet = (colors: Colors) => {
    const styleSheet =
      styleSheets.get(colors) ?? StyleSheet.create(defineStyles(colors));
    styleSheets.set(colors, styleSheet);
    return styleSheet;
  };

  return function useStyles() {
    return getStyleSheet(useTheme().colors);
  };
};
