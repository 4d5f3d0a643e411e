import { runWithStallTimeout } from '~/lib/export/stallTimeout';

it('lets an operation that makes progress outlast the timeout', async () => {
  jest.useFakeTimers();
  const result = runWithStallTimeout(
    resetTimeout =>
      new Promise(resolve => {
        setTimeout(resetTimeout, 2500);
        setTimeout(() => resolve('finished'), 4500);
      }),
    3000,
    'operation',
  );

  await jest.advanceTimersByTimeAsync(4500);

  expect(await result).toBe('finished');
});
