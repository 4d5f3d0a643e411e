import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useServices } from '~/services/context';
import type { RootState } from '~/store';
import { useAppSelector } from '~/store/hooks';
import { selectIsForeground } from '~/store/selectors';
import { selectTrackProgress } from '~/store/trackProgress';

function selectShouldAlert(state: RootState): boolean {
  const progress = selectTrackProgress(state);
  const isOffTrack =
    progress !== null && progress.isOffTrack && !progress.isFinished;
  return isOffTrack && selectIsForeground(state);
}

/** Pulses once on leaving the track. Compass stays mounted, so that holds on every tab. */
export const useOffTrackPulse = () => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const shouldAlert = useAppSelector(selectShouldAlert);
  useAnnouncement(shouldAlert ? t('Off track') : null);

  useEffect(() => {
    if (shouldAlert) haptics.playPulse();
  }, [haptics, shouldAlert]);
};
