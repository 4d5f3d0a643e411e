import { useEffect } from 'react';

import { useServices } from '~/services/context';
import type { Unsubscribe } from '~/services/types';

import { useIsSceneActive } from './useIsSceneActive';

// The display has one lock, and the next scene can take it before the previous one releases it.
let userCount = 0;
let releaseLock: Unsubscribe | undefined;

/** Keeps the screen on while `isEnabled` is true and the scene is active. */
export const useKeepAwake = (isEnabled = true) => {
  const { display } = useServices();
  const isNeeded = useIsSceneActive() && isEnabled;

  useEffect(() => {
    if (!isNeeded) return;
    if (++userCount === 1) releaseLock = display.keepAwake();

    return () => {
      if (--userCount === 0) releaseLock?.();
    };
  }, [display, isNeeded]);
};
