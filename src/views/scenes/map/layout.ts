import { SCREEN_MARGIN, type Colors } from '~/util/theme';

export const SEARCH_BAR_HEIGHT = 48;

/** Where the controls below the search bar start, from the top of the map. */
export const SEARCH_BAR_BOTTOM = SCREEN_MARGIN + SEARCH_BAR_HEIGHT;

/** The card shares the screen with the map, so its text grows only this far. */
export const MAX_CARD_FONT_SCALE = 1.5;

/** The backing of a control that lies over the map. */
export function getFloatingStyle(colors: Colors) {
  return {
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  };
}
