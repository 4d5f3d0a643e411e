const TIMEOUT_S = 10;

export class TimeoutError extends Error {
  constructor(operationName: string, timeoutS: number) {
    super(`${operationName} did not finish within ${timeoutS} s`);
    this.name = 'TimeoutError';
  }
}

/**
 * Rejects with a TimeoutError if `operation` has not settled after `timeoutS`. Use it only for a native promise that
 * can hang, and never for a write, which could still apply after the rejection.
 *
 * It counts one-second ticks. A suspension of any length then counts as one tick, whereas a single overdue timer would
 * fire on resumption before the operation's result is delivered.
 */
export function awaitWithTimeout<Result>(
  operation: Promise<Result>,
  operationName: string,
  timeoutS = TIMEOUT_S,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    let elapsedS = 0;
    const timer = setInterval(() => {
      if (++elapsedS < timeoutS) return;
      clearInterval(timer);
      reject(new TimeoutError(operationName, timeoutS));
    }, 1000);
    operation.then(resolve, reject).finally(() => clearInterval(timer));
  });
}
