import { useEffect, useRef, useState } from 'react';

import { isValidPosition } from '~/lib/geo/position';
import {
  getFixAgeMs,
  getObservationTimeMs,
  STALE_FIX_AGE_MS,
  type FixTiming,
} from '~/lib/location/fixAge';
import { useServices } from '~/services/context';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import {
  canReceiveFixes,
  fixExpired,
  fixReceived,
  locationFailed,
} from '~/store/location';

import { useRefreshLocationAccess } from './useLocationAccess';

const RETRY_INTERVAL_MS = 3000;

const useIsForeground = () =>
  useAppSelector(state => state.system.isForeground);

/** The location switch can change without the app leaving the foreground, so access is polled while fixes are missing. */
const useAccessTracking = () => {
  const refreshAccess = useRefreshLocationAccess();
  const isForeground = useIsForeground();
  const hasFreshFix = useAppSelector(
    ({ location }) => location.fix !== null && !location.isFixStale,
  );

  useEffect(() => {
    if (!isForeground) return;
    void refreshAccess();
    if (hasFreshFix) return;

    const timer = setInterval(refreshAccess, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground, hasFreshFix, refreshAccess]);
};

const useFirstPermissionPrompt = () => {
  const { location } = useServices();
  const refreshAccess = useRefreshLocationAccess();
  const hasPromptedRef = useRef(false);
  const isUndetermined = useAppSelector(
    state => state.location.access?.permission === 'undetermined',
  );

  useEffect(() => {
    if (!isUndetermined || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    location.requestPermission().then(refreshAccess, refreshAccess);
  }, [isUndetermined, location, refreshAccess]);
};

const useFixSubscription = () => {
  const { location, clock } = useServices();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const access = useAppSelector(state => state.location.access);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isForeground || !canReceiveFixes(access)) return;
    let previousTiming: FixTiming | null = null;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const unsubscribe = location.watchFixes({
      onFix(fix) {
        if (!isValidPosition(fix)) return;

        const timing = { fixTimeMs: fix.time, receivedAtMs: clock.getTimeMs() };
        const observedAtMs = getObservationTimeMs(timing, previousTiming);
        const isFixStale =
          getFixAgeMs(observedAtMs, timing.receivedAtMs) > STALE_FIX_AGE_MS;
        previousTiming = timing;
        dispatch(fixReceived({ fix, observedAtMs, isFixStale }));
      },
      onError() {
        dispatch(locationFailed());
        retryTimer ??= setTimeout(
          () => setRetryCount(retryCount + 1),
          RETRY_INTERVAL_MS,
        );
      },
    });

    return () => {
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }, [isForeground, access, retryCount, location, clock, dispatch]);
};

const useFixExpiry = () => {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const observedAtMs = useAppSelector(state => state.location.observedAtMs);

  // Timers pause in the background, so the remaining time is worked out again on return.
  useEffect(() => {
    if (!isForeground || observedAtMs === null) return;
    const ageMs = getFixAgeMs(observedAtMs, clock.getTimeMs());
    const timer = setTimeout(
      () => dispatch(fixExpired()),
      Math.max(0, STALE_FIX_AGE_MS - ageMs),
    );
    return () => clearTimeout(timer);
  }, [isForeground, observedAtMs, clock, dispatch]);
};

/** Feeds the location slice, and through it the statistics, on every tab. Mounted once. */
export const useLocationTracking = () => {
  useAccessTracking();
  useFirstPermissionPrompt();
  useFixSubscription();
  useFixExpiry();
};
