import { logError } from '~/lib/diagnostics/logError';
import { createFakeTimerPhone } from '~test/support/phone';
import { launchRuntime, startRuntime } from '~test/support/runtime';

const FULL_DISK = new Error('database or disk is full');

it('keeps its entries through a restart', async () => {
  const { services } = await launchRuntime();
  logError('writeCache', FULL_DISK);
  await jest.advanceTimersByTimeAsync(0);

  const { errorLog } = await startRuntime(services);

  expect(errorLog.listEntries()).toMatchObject([
    { operationName: 'writeCache' },
  ]);
});

it('counts a repeated error in one entry', async () => {
  const { runtime } = await launchRuntime();

  logError('writeCache', FULL_DISK);
  logError('writeCache', FULL_DISK);

  expect(runtime.errorLog.listEntries()).toMatchObject([{ count: 2 }]);
});

it('drops the oldest entry beyond 100', async () => {
  const { runtime } = await launchRuntime();

  for (let index = 0; index <= 100; index++)
    logError(`step${index}`, FULL_DISK);

  expect(runtime.errorLog.listEntries()[0]?.operationName).toBe('step1');
});

it('records its own failed write without writing again', async () => {
  const { runtime, simulator } = await launchRuntime();
  simulator.setState({ isDiskFull: true });

  logError('writeCache', FULL_DISK);
  await jest.advanceTimersByTimeAsync(0);

  expect(runtime.errorLog.listEntries()).toMatchObject([
    { operationName: 'writeCache' },
    { operationName: 'writeErrorLog', count: 1 },
  ]);
});

it('logs a failed query under the first element of its key only', async () => {
  const { runtime } = await launchRuntime();

  await runtime.queryClient.prefetchQuery({
    queryKey: ['forecast', '51.50,-0.12'],
    queryFn: () => Promise.reject(FULL_DISK),
  });

  expect(runtime.errorLog.listEntries()).toMatchObject([
    { operationName: 'query forecast' },
  ]);
});

it('stores an uncaught error before the process ends', async () => {
  const { services } = createFakeTimerPhone();
  const intercept = jest.spyOn(services.system, 'interceptUncaughtErrors');
  await startRuntime(services);

  await intercept.mock.lastCall?.[0](new TypeError('invalid state'));
  const { errorLog } = await startRuntime(services);

  expect(errorLog.listEntries()).toMatchObject([{ operationName: 'uncaught' }]);
});
