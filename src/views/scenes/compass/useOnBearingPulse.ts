import { useEffect, useRef } from 'react';

import { useServices } from '~/services/context';

/** A hand that wavers at the edge of the tolerance must not buzz repeatedly. */
const REARM_DEVIATION_DEG = 5;

export const useOnBearingPulse = (deviationDeg: number | null) => {
  const { haptics } = useServices();
  const isArmedRef = useRef(true);

  useEffect(() => {
    if (
      deviationDeg === null ||
      Math.abs(deviationDeg) >= REARM_DEVIATION_DEG
    ) {
      isArmedRef.current = true;
    } else if (deviationDeg === 0 && isArmedRef.current) {
      isArmedRef.current = false;
      haptics.playPulse();
    }
  }, [deviationDeg, haptics]);
};
