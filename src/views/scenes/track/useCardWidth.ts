import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useTheme } from '~/hooks/useTheme';
import { SCREEN_MARGIN } from '~/util/theme';

export const useCardWidth = () => useSafeAreaFrame().width - 2 * SCREEN_MARGIN;

/** The width that the four totals, or two buttons with icons, need in one row at the default text size. */
const MIN_ROW_WIDTH = 340;

export const useIsNarrow = () =>
  useCardWidth() < MIN_ROW_WIDTH * useTheme().fontScale;
