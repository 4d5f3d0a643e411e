import type { Unsubscribe } from '~/services/types';
import type { RootState } from '~/store';
import { canReceiveFixes } from '~/store/location';
import { watchSelector } from '~/store/watchSelector';

import type { RuntimeContext } from './context';

/** The system's report must last this long before it is passed on, so that the warning does not flicker. */
const DEBOUNCE_MS = 1000;

const selectHasAccess = (state: RootState) =>
  canReceiveFixes(state.location.access);

/** The platforms report calibration through their location APIs, so it is unknown, and false, without that access. */
export function watchCompassCalibration(
  { services, store }: RuntimeContext,
  onChange: (needsCalibration: boolean) => void,
): Unsubscribe {
  return watchSelector(store, selectHasAccess, hasAccess => {
    if (!hasAccess) return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const unsubscribe = services.location.watchCompassCalibration(value => {
      clearTimeout(timer);
      timer = setTimeout(() => onChange(value), DEBOUNCE_MS);
    });

    return () => {
      unsubscribe();
      clearTimeout(timer);
      onChange(false);
    };
  });
}
