import { createAppStore } from '~/store';
import { fixReceived } from '~/store/location';
import { settingsChanged } from '~/store/settings';
import { parseStoredState } from '~/store/storedState';

const FIX = {
  lat: 51.5,
  lon: -0.12,
  accuracyM: 4,
  altM: 128,
  speedMs: 0,
  courseDeg: null,
  time: 1000,
};

function createStore() {
  jest.useFakeTimers();
  const setItem = jest.fn(async (_key: string, _text: string) => {});
  const store = createAppStore(parseStoredState(null, 0), {
    getItem: jest.fn(),
    removeItem: jest.fn(),
    setItem,
  });

  async function receiveFix(time: number, isCached = false) {
    store.dispatch(
      fixReceived({
        fix: { ...FIX, time },
        observedAtMs: time,
        ageMs: 0,
        isCached,
      }),
    );
    await jest.advanceTimersByTimeAsync(100);
  }

  return {
    store,
    receiveFix,
    setItem,
    getStoredText: () => setItem.mock.lastCall?.[1] ?? '',
  };
}

it('stores the format version', async () => {
  const { receiveFix, getStoredText } = createStore();

  await receiveFix(1000);

  expect(JSON.parse(JSON.parse(getStoredText())._persist).version).toBe(2);
});

it('stores the statistics of a fix but not its position', async () => {
  const { receiveFix, getStoredText } = createStore();

  for (const time of [1000, 2000, 3000]) await receiveFix(time);

  expect(getStoredText()).toContain('128');
  expect(getStoredText()).not.toContain('51.5');
});

it('does not write again for a phone at rest', async () => {
  const { receiveFix, setItem } = createStore();
  for (const time of [1000, 2000, 3000]) await receiveFix(time);
  setItem.mockClear();

  await receiveFix(4000);

  expect(setItem).not.toHaveBeenCalled();
});

it('stores the latest state after a write that failed', async () => {
  const { store, setItem, getStoredText } = createStore();
  setItem.mockRejectedValueOnce(new Error('injected fault'));
  await jest.advanceTimersByTimeAsync(100);

  store.dispatch(settingsChanged({ units: 'nautical' }));
  await jest.advanceTimersByTimeAsync(1100);

  expect(getStoredText()).toContain('nautical');
});

it('leaves a cached fix out of the statistics', async () => {
  const { store, receiveFix } = createStore();

  for (const time of [1000, 2000, 3000]) await receiveFix(time, true);

  expect(store.getState().trip.stats.maxAltM).toBeNull();
});
