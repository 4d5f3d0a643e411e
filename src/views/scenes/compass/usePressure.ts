import { useEffect, useState } from 'react';

import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { useServices } from '~/services/context';

/** The barometer's reading in hPa, or null until the first one. */
export const usePressure = () => {
  const { barometer } = useServices();
  const isActive = useIsSceneActive();
  const [pressure, setPressure] = useState<number | 'unavailable' | null>(null);

  useEffect(() => {
    if (!isActive) return;

    const unsubscribe = barometer.watchPressure({
      onPressure: pressureHpa => setPressure(Math.round(pressureHpa * 10) / 10),
      onUnavailable: () => setPressure('unavailable'),
    });
    return () => {
      unsubscribe();
      setPressure(null);
    };
  }, [barometer, isActive]);

  return pressure;
};
