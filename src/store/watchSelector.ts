import type { Unsubscribe } from '~/services/types';

import type { AppStore, RootState } from './index';

/**
 * Calls `listener` with the selected value now and at each change. The listener can return a clean-up function, which
 * runs before its next call. It may dispatch: a change that it causes is delivered after it returns.
 */
export function watchSelector<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  let delivered: { value: Value } | undefined;
  let cleanUp: Unsubscribe | void;
  let isDelivering = false;

  function deliverChange() {
    const value = selectValue(store.getState());
    if (isDelivering || (delivered && delivered.value === value)) return;

    delivered = { value };
    isDelivering = true;
    try {
      cleanUp?.();
      cleanUp = listener(value);
    } finally {
      isDelivering = false;
    }
    deliverChange();
  }

  const unsubscribe = store.subscribe(deliverChange);
  deliverChange();

  return () => {
    unsubscribe();
    cleanUp?.();
  };
}
