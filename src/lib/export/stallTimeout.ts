import { TimeoutError } from '~/lib/async/timeout';
import { SECOND_MS } from '~/util/time';

/**
 * Rejects with a TimeoutError when `runOperation` has not called `resetTimeout` for `timeoutMs`. It counts ticks,
 * because one long timer would fire as soon as a suspended app resumes.
 */
export async function runWithStallTimeout<Result>(
  runOperation: (resetTimeout: () => void) => Promise<Result>,
  timeoutMs: number,
  operationName: string,
): Promise<Result> {
  let timer: ReturnType<typeof setInterval> | undefined;
  let stalledMs = 0;

  try {
    return await new Promise((resolve, reject) => {
      timer = setInterval(() => {
        stalledMs += SECOND_MS;
        if (stalledMs >= timeoutMs)
          reject(new TimeoutError(operationName, timeoutMs / 1000));
      }, SECOND_MS);
      runOperation(() => (stalledMs = 0)).then(resolve, reject);
    });
  } finally {
    clearInterval(timer);
  }
}
