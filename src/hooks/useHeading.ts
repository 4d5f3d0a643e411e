import { useEffect, useSyncExternalStore } from 'react';

import type { HeadingFeed, HeadingState } from '~/runtime/headingFeed';

import { useIsSceneActive } from './useIsSceneActive';
import { useRuntime } from './useRuntime';

/** Returns the app's heading feed, and keeps it running while the scene is active. A sample never re-renders the caller. */
export const useHeadingFeed = (): HeadingFeed => {
  const { headingFeed } = useRuntime();
  const isActive = useIsSceneActive();

  useEffect(() => {
    if (isActive) return headingFeed.acquire();
  }, [headingFeed, isActive]);

  return headingFeed;
};

const ignoreChanges = () => () => {};

/** Re-renders when the selected value changes, at most 10 times a second, and only while the scene is active. */
export const useHeadingValue = <Value extends string | number | boolean | null>(
  feed: HeadingFeed,
  selectValue: (state: HeadingState) => Value,
): Value =>
  useSyncExternalStore(
    useIsSceneActive() ? feed.watchState : ignoreChanges,
    () => selectValue(feed.getState()),
  );
