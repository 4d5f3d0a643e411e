import type { Colors } from '~/util/theme';

export const MARGIN = 12;
export const SEARCH_BAR_HEIGHT = 48;

/** The card and the search bar share the screen with the map, so their text grows only this far. */
export const MAX_CARD_FONT_SCALE = 1.5;

/** The backing of a control that lies over the map. */
export function getFloatingStyle(colors: Colors) {
  return {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  };
}
