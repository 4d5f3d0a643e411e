import { useCallback, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Fix } from '~/lib/geo/types';
import { useServices } from '~/services/context';
import { useAppStore } from '~/store/hooks';
import { selectFix } from '~/store/selectors';

/** The order holds for this long after a touch, a scroll or the previous sort. */
const HOLD_DURATION_MS = 3000;
/** Further down, a new order would replace the rows that the user has scrolled to. */
const MAX_SCROLL_OFFSET = 40;
/** Position noise must not swap rows. */
const MIN_DISPLACEMENT_M = 10;

const hasMoved = (origin: Fix | null, fix: Fix) =>
  origin === null ||
  getApproximateDistanceM(origin, fix) >
    Math.max(MIN_DISPLACEMENT_M, fix.accuracyM);

/** The position from which the list is sorted. It follows the fix only while the user leaves the list alone. */
export const useSortOrigin = () => {
  const { clock } = useServices();
  const store = useAppStore();
  const [origin, setOrigin] = useState(() => selectFix(store.getState()));
  const [isOutdated, setIsOutdated] = useState(false);
  const isTouchedRef = useRef(false);
  const scrollOffsetRef = useRef(0);
  const holdStartMsRef = useRef(0);

  const sortFromFix = useCallback(() => {
    holdStartMsRef.current = clock.getTimeMs();
    setOrigin(selectFix(store.getState()));
    setIsOutdated(false);
  }, [clock, store]);

  useEffect(
    () =>
      store.subscribe(() => {
        const fix = selectFix(store.getState());
        if (fix === null || !hasMoved(origin, fix)) return setIsOutdated(false);

        const isInUse =
          isTouchedRef.current || scrollOffsetRef.current > MAX_SCROLL_OFFSET;
        // The absolute value ends the hold when the clock is set back.
        const heldMs = Math.abs(clock.getTimeMs() - holdStartMsRef.current);
        if (isInUse) setIsOutdated(true);
        else if (heldMs >= HOLD_DURATION_MS) sortFromFix();
      }),
    [clock, store, origin, sortFromFix],
  );

  const startTouch = () => {
    isTouchedRef.current = true;
  };

  const endTouch = () => {
    isTouchedRef.current = false;
    holdStartMsRef.current = clock.getTimeMs();
  };

  const recordScroll = ({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) => {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
    holdStartMsRef.current = clock.getTimeMs();
  };

  return {
    origin,
    /** The user has moved away from `origin` while the order was held. */
    isOutdated,
    sortFromFix,
    listHandlers: {
      onTouchStart: startTouch,
      onTouchEnd: endTouch,
      // A native drag cancels the touch while the finger is still down.
      onTouchCancel: endTouch,
      onScrollBeginDrag: startTouch,
      onScrollEndDrag: endTouch,
      onScroll: recordScroll,
    },
  };
};
