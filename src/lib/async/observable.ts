import type { Unsubscribe } from '~/services/types';

/** Delivers events to any number of listeners. */
export function createEmitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>();

  return {
    emit: (value: Value) => listeners.forEach(listener => listener(value)),

    subscribe(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Holds a value outside React. `watchState` and `getState` are the arguments of `useSyncExternalStore`. */
export function createObservable<State>(initialState: State) {
  const { emit, subscribe } = createEmitter<State>();
  let state = initialState;

  return {
    getState: () => state,
    watchState: subscribe,

    setState(nextState: State) {
      state = nextState;
      emit(state);
    },
  };
}
