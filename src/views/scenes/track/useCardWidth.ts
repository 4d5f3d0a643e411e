import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '~/util/theme';

export const useCardWidth = () => useSafeAreaFrame().width - 2 * SCREEN_MARGIN;
