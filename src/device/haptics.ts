import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { logError } from '~/lib/diagnostics/logError';
import type { HapticsService } from '~/services/system';

export const hapticsService: HapticsService = {
  playPulse() {
    impactAsync(ImpactFeedbackStyle.Medium).catch(error =>
      logError('playPulse', error),
    );
  },
};
