import { awaitWithTimeout, TimeoutError } from '~/lib/async/timeout';

it('rejects after 10 s', async () => {
  jest.useFakeTimers();
  const result = awaitWithTimeout(new Promise(() => {}), 'getAccess');

  jest.advanceTimersByTime(10_000);

  await expect(result).rejects.toThrow(TimeoutError);
});

it('delivers a result that arrives just after a long suspension', async () => {
  jest.useFakeTimers();
  let resolveOperation = (_value: string) => {};
  const result = awaitWithTimeout(
    new Promise(resolve => (resolveOperation = resolve)),
    'getAccess',
  );

  // On resumption the clock has jumped, and each overdue timer fires once.
  jest.setSystemTime(Date.now() + 3_600_000);
  jest.runOnlyPendingTimers();
  resolveOperation('granted');

  await expect(result).resolves.toBe('granted');
});
