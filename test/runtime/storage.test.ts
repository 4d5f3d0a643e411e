import { createStorageOpener } from '~/runtime/storage';
import type { Services } from '~/services';

function createServices() {
  jest.useFakeTimers();
  const keyValueStorage = {
    getItem: jest.fn(async (): Promise<string | null> => null),
    setItem: jest.fn(async () => {}),
    removeItem: jest.fn(),
  };

  return {
    keyValueStorage,
    clock: { getTimeMs: () => 0, getUtcOffsetMinutes: () => 0 },
    openDatabase: () => Promise.reject(new Error('injected fault')),
  } satisfies Partial<Services>;
}

it('keeps the open store when a retry is for the database', async () => {
  const openStorage = createStorageOpener(createServices());
  const { store } = await openStorage();

  expect((await openStorage()).store).toBe(store);
});

it('creates one store for two overlapping attempts', async () => {
  const openStorage = createStorageOpener(createServices());

  const [first, second] = await Promise.all([openStorage(), openStorage()]);

  expect(second.store).toBe(first.store);
});

it('writes nothing when a read finishes after its timeout', async () => {
  const services = createServices();
  services.keyValueStorage.getItem.mockReturnValue(
    new Promise(resolve => setTimeout(resolve, 11_000, null)),
  );

  void createStorageOpener(services)();
  await jest.advanceTimersByTimeAsync(12_000);

  expect(services.keyValueStorage.setItem).not.toHaveBeenCalled();
});
