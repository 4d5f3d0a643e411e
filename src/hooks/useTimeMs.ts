import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '~/services/context';

import { useIsSceneActive } from './useIsSceneActive';

/** Returns the time, rounded down to `stepMs`, and re-renders at each step while the scene is active. */
export const useTimeMs = (stepMs: number) => {
  const { clock } = useServices();
  const isActive = useIsSceneActive();

  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const scheduleTick = () => {
        timer = setTimeout(
          () => {
            scheduleTick();
            onTick();
          },
          stepMs - (clock.getTimeMs() % stepMs),
        );
      };

      if (isActive) scheduleTick();
      return () => clearTimeout(timer);
    },
    [clock, isActive, stepMs],
  );

  return useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.getTimeMs() / stepMs) * stepMs,
  );
};
