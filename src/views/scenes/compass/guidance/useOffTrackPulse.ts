import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '~/services/context';
import { useAppSelector } from '~/store/hooks';
import { selectIsForeground } from '~/store/selectors';
import { selectTargetStatus } from '~/store/targetSelectors';
import { selectTrackProgress } from '~/store/trackProgress';

/** Pulses once on leaving the track. Compass stays mounted, so that holds on every tab. */
export const useOffTrackPulse = () => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isOffTrack = useAppSelector(
    state => selectTrackProgress(state)?.isOffTrack ?? false,
  );
  const canAlert = useAppSelector(
    state =>
      selectIsForeground(state) && selectTargetStatus(state) === 'steering',
  );
  const isArmedRef = useRef(true);

  useEffect(() => {
    if (!isOffTrack) {
      isArmedRef.current = true;
    } else if (canAlert && isArmedRef.current) {
      isArmedRef.current = false;
      haptics.playPulse();
      AccessibilityInfo.announceForAccessibility(t('Off track'));
    }
  }, [canAlert, haptics, isOffTrack, t]);
};
