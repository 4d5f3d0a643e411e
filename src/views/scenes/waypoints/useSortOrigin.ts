import { useEffect, useRef, useState } from 'react';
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
  const isTouchedRef = useRef(false);
  const scrollOffsetRef = useRef(0);
  const holdStartMsRef = useRef(0);

  useEffect(
    () =>
      store.subscribe(() => {
        const fix = selectFix(store.getState());
        const nowMs = clock.getTimeMs();
        // The absolute value ends the hold when the clock is set back.
        const isHeld =
          isTouchedRef.current ||
          scrollOffsetRef.current > MAX_SCROLL_OFFSET ||
          Math.abs(nowMs - holdStartMsRef.current) < HOLD_DURATION_MS;
        if (isHeld || fix === null || !hasMoved(origin, fix)) return;

        holdStartMsRef.current = nowMs;
        setOrigin(fix);
      }),
    [clock, store, origin],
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
