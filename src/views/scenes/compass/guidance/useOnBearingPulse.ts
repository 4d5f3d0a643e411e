import { useEffect, useRef } from 'react';

import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { useServices } from '~/services/context';

/** Hysteresis, so that a heading that oscillates at the edge of the tolerance pulses once. */
const REARM_DEVIATION_DEG = 5;

export const useOnBearingPulse = (deviationDeg: number | null) => {
  const { haptics } = useServices();
  const isActive = useIsSceneActive();
  const isArmedRef = useRef(true);

  useEffect(() => {
    if (!isActive) return;

    if (
      deviationDeg === null ||
      Math.abs(deviationDeg) >= REARM_DEVIATION_DEG
    ) {
      isArmedRef.current = true;
    } else if (deviationDeg === 0 && isArmedRef.current) {
      isArmedRef.current = false;
      haptics.playPulse();
    }
  }, [deviationDeg, haptics, isActive]);
};
