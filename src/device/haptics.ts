import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { HapticsService } from '~/services/system';

export const hapticsService: HapticsService = {
  playPulse() {
    impactAsync(ImpactFeedbackStyle.Medium).catch(console.warn);
  },
};
