import { runTask, TaskAbortedError, type Task } from '~/lib/async/task';

function* runUntil(isDone: () => boolean): Task<string> {
  while (!isDone()) yield;
  return 'done';
}

it('lets a timer run during a task', async () => {
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);

  expect(await runTask(runUntil(() => hasTimerRun))).toBe('done');
});

it('stops a task whose signal is aborted', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  await expect(
    runTask(
      runUntil(() => false),
      controller.signal,
    ),
  ).rejects.toThrow(TaskAbortedError);
});
