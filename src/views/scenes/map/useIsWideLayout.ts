import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useTheme } from '~/hooks/useTheme';

const MIN_WIDE_FRAME_WIDTH = 375;

/** False on a small phone and with large text, where the card stacks its details and drops its buttons' icons. */
export const useIsWideLayout = () => {
  const { hasLargeText } = useTheme();
  return useSafeAreaFrame().width >= MIN_WIDE_FRAME_WIDTH && !hasLargeText;
};
