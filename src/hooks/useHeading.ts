import { useEffect, useState, useSyncExternalStore } from 'react';

import {
  createHeadingFeed,
  type HeadingFeed,
  type HeadingState,
} from '~/runtime/headingFeed';
import { useServices } from '~/services/context';
import { useAppSelector } from '~/store/hooks';
import { selectMagneticField } from '~/store/selectors';

import { useIsSceneActive } from './useIsSceneActive';
import { useSetting } from './useSettings';

/** Runs the motion sensors while the scene is active. A sample never re-renders the caller. */
export const useHeadingFeed = (): HeadingFeed => {
  const { motion } = useServices();
  const [feed] = useState(() => createHeadingFeed(motion));
  const isActive = useIsSceneActive();
  const isGyroscopeEnabled = useSetting('gyroscopeAssist');
  const expectedField = useAppSelector(selectMagneticField);

  useEffect(() => {
    feed.setExpectedMagneticField(expectedField);
  }, [feed, expectedField]);

  useEffect(() => {
    if (isActive) return feed.start(isGyroscopeEnabled);
  }, [feed, isActive, isGyroscopeEnabled]);

  return feed;
};

/** Re-renders when the selected value changes, at most 10 times a second. */
export const useHeadingValue = <Value extends string | number | boolean | null>(
  feed: HeadingFeed,
  selectValue: (state: HeadingState) => Value,
): Value =>
  useSyncExternalStore(feed.watchState, () => selectValue(feed.getState()));
