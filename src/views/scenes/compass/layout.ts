import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useTheme } from '~/hooks/useTheme';
import { HEADER_HEIGHT, TAB_BAR_HEIGHT } from '~/util/theme';

export const CONTENT_MARGIN = 20;

/** The panel overlaps the dial's background by its corner radius. */
export const PANEL_RADIUS = 20;

// These two heights hold at the default text size.
export const GUIDANCE_HEIGHT = 60;
const PANEL_HEIGHT = 258;

const MIN_DIAL_SIZE = 320;
const MAX_DIAL_SIZE = 440;

/** On a narrower screen the corners beside the ring are too small for text. */
const MIN_WIDTH_FOR_CORNERS = 360;

export const useCompassLayout = () => {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const { hasLargeText } = useTheme();

  const barsHeight = top + HEADER_HEIGHT + TAB_BAR_HEIGHT + bottom;
  const freeHeight = height - barsHeight - GUIDANCE_HEIGHT - PANEL_HEIGHT;
  const dialAreaHeight = Math.max(freeHeight, MIN_DIAL_SIZE);

  return {
    dialAreaHeight,
    /** The largest dial with which every reading still fits on the screen. */
    dialSize: Math.min(dialAreaHeight, width, MAX_DIAL_SIZE),
    /** The panel's last row shows without scrolling. */
    isPanelInView: freeHeight >= MIN_DIAL_SIZE && !hasLargeText,
    hasFreeCorners: width >= MIN_WIDTH_FOR_CORNERS && !hasLargeText,
  };
};
