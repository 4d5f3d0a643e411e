/** Returns a function that runs tasks one at a time, in call order. A rejection does not stop later tasks. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask<Result>(
    runTask: () => Promise<Result>,
  ): Promise<Result> {
    const task = lastTask.then(runTask);
    lastTask = task.catch(() => undefined);
    return task;
  };
}
