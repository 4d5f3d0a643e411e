import { awaitWithTimeout, TimeoutError } from '~/lib/async/timeout';

const STEP_TIMEOUT_MS = 15_000;
const GRACE_PERIOD_MS = 5000;

/**
 * Rejects if one step of taking or saving a photo hangs. When a suspended app resumes, an overdue timer can fire
 * before the step's result is delivered, so a grace period follows the timeout.
 */
export async function awaitStep<Result>(
  step: Promise<Result>,
  stepName: string,
): Promise<Result> {
  try {
    return await awaitWithTimeout(step, stepName, STEP_TIMEOUT_MS / 1000);
  } catch (error) {
    if (!(error instanceof TimeoutError)) throw error;
    return awaitWithTimeout(
      step,
      `overdue ${stepName}`,
      GRACE_PERIOD_MS / 1000,
    );
  }
}
