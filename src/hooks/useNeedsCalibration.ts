import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useServices } from '~/services/context';
import { useAppSelector } from '~/store/hooks';
import { canReceiveFixes } from '~/store/location';

import { useIsSceneActive } from './useIsSceneActive';

/** The system's report must last this long before the banner follows it, so that it does not flicker. */
const SETTLE_TIME_MS = 1000;

export const useNeedsCalibration = () => {
  const { location } = useServices();
  const isSceneActive = useIsSceneActive();
  const hasAccess = useAppSelector(state =>
    canReceiveFixes(state.location.access),
  );
  const [isReported, setIsReported] = useState(false);
  const [needsCalibration] = useDebounce(isReported, SETTLE_TIME_MS);

  useEffect(() => {
    if (!isSceneActive || !hasAccess) return;

    const unsubscribe = location.watchCompassCalibration(setIsReported);
    return () => {
      unsubscribe();
      setIsReported(false);
    };
  }, [location, isSceneActive, hasAccess]);

  return needsCalibration;
};
