import { createSerialQueue } from '~/lib/async/serialQueue';
import { HttpStatusError } from '~/lib/http/fetchJson';
import type { GeocoderOptions } from '~/services/geocoder';
import { SECOND_MS } from '~/util/time';

// The policy allows one request a second. The extra 100 ms absorbs timer and network jitter.
const REQUEST_INTERVAL_MS = 1100;
const DEFAULT_PAUSE_DURATION_S = 60;
const TOO_MANY_REQUESTS = 429;

/** The server answered with status 429, to this request or a recent one. */
export class RateLimitError extends Error {
  /** `pauseEndMs` is on the clock of `performance.now()`. */
  constructor(readonly pauseEndMs: number) {
    super('requests are paused after status 429');
    this.name = 'RateLimitError';
  }
}

/**
 * Returns a function that starts requests in call order, `REQUEST_INTERVAL_MS` apart. It rejects without
 * sending if `signal` is aborted, or during the pause that the server asked for with status 429.
 *
 * Intervals use the monotonic `performance.now()`, because the user can set the wall clock.
 */
export function createRateLimiter() {
  const enqueueTask = createSerialQueue();
  const pauseEndMsByServerUrl = new Map<string, number>();
  let nextRequestMs = -Infinity;

  function assertSendable({ serverUrl, signal }: GeocoderOptions): void {
    if (signal.aborted) throw new Error('request was aborted before sending');

    const pauseEndMs = pauseEndMsByServerUrl.get(serverUrl) ?? -Infinity;
    if (performance.now() < pauseEndMs) throw new RateLimitError(pauseEndMs);
  }

  async function acquireSlot(options: GeocoderOptions): Promise<void> {
    assertSendable(options);
    const delayMs = nextRequestMs - performance.now();
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
      assertSendable(options);
    }
    nextRequestMs = performance.now() + REQUEST_INTERVAL_MS;
  }

  return async function limitRequest<Body>(
    options: GeocoderOptions,
    sendRequest: () => Promise<Body>,
  ): Promise<Body> {
    // Only the start is queued, so a request that hangs does not delay the next one.
    await enqueueTask(() => acquireSlot(options));
    try {
      return await sendRequest();
    } catch (error) {
      const isRateLimited =
        error instanceof HttpStatusError && error.status === TOO_MANY_REQUESTS;
      if (!isRateLimited) throw error;

      const pauseDurationS = error.retryAfterS ?? DEFAULT_PAUSE_DURATION_S;
      const pauseEndMs = performance.now() + pauseDurationS * SECOND_MS;
      pauseEndMsByServerUrl.set(options.serverUrl, pauseEndMs);
      throw new RateLimitError(pauseEndMs);
    }
  };
}
