import { createRateLimiter } from '~/lib/geocoding/rateLimiter';
import { HttpStatusError } from '~/lib/http/fetchJson';

import { createRecordingGeocoder, LONDON, OPTIONS, VIEWPORT } from './fixtures';

const sendRequest = async () => 'body';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('request interval', () => {
  it('applies to search and reverse together', async () => {
    const { geocoder, requests } = createRecordingGeocoder();

    void geocoder.search('london', VIEWPORT, OPTIONS);
    void geocoder.reverse(LONDON, OPTIONS);
    void geocoder.search('paris', VIEWPORT, OPTIONS);
    await jest.runAllTimersAsync();

    expect(requests.map(({ timeMs }) => timeMs)).toEqual([0, 1100, 2200]);
  });

  it('sends 50 superseding lookups over a second apart and names the last', async () => {
    const { geocoder, requests } = createRecordingGeocoder(url => ({
      body: {
        lat: '0',
        lon: '0',
        display_name: `Parallel ${url.searchParams.get('lat')}`,
      },
    }));
    let controller = new AbortController();
    let lastLookup: Promise<unknown> | undefined;

    for (let lat = 1; lat <= 50; lat++) {
      controller.abort();
      controller = new AbortController();
      lastLookup = geocoder
        .reverse({ lat, lon: 0 }, { ...OPTIONS, signal: controller.signal })
        .catch(() => null);
      await jest.advanceTimersByTimeAsync(60);
    }
    await jest.runAllTimersAsync();

    expect(requests.map(({ timeMs }) => timeMs)).toEqual([0, 1100, 2200, 3300]);
    expect(await lastLookup).toMatchObject({ name: 'Parallel 50' });
  });

  it.each([-3_600_000, 3_600_000])(
    'ignores a wall clock jump of %d ms',
    async jumpMs => {
      const { geocoder, requests } = createRecordingGeocoder();
      await geocoder.reverse(LONDON, OPTIONS);

      jest.setSystemTime(Date.now() + jumpMs);
      void geocoder.reverse(LONDON, OPTIONS);
      await jest.runAllTimersAsync();

      expect(requests.map(({ timeMs }) => timeMs)).toEqual([0, 1100]);
    },
  );

  it('does not wait for a request that hangs', async () => {
    const limitRequest = createRateLimiter();
    void limitRequest(OPTIONS, () => new Promise(() => undefined));

    const request = limitRequest(OPTIONS, sendRequest);
    await jest.advanceTimersByTimeAsync(1100);

    expect(await request).toBe('body');
  });

  it('rejects an aborted request', async () => {
    const controller = new AbortController();
    controller.abort();
    const options = { ...OPTIONS, signal: controller.signal };

    await expect(createRateLimiter()(options, sendRequest)).rejects.toThrow(
      'aborted',
    );
  });
});

describe('pause', () => {
  async function createLimiterAfterStatus(status: number, elapsedMs: number) {
    const limitRequest = createRateLimiter();
    await limitRequest(OPTIONS, () =>
      Promise.reject(new HttpStatusError(status)),
    ).catch(() => undefined);
    await jest.advanceTimersByTimeAsync(elapsedMs);
    return limitRequest;
  }

  it('rejects requests for a minute after status 429', async () => {
    const limitRequest = await createLimiterAfterStatus(429, 59_999);

    await expect(limitRequest(OPTIONS, sendRequest)).rejects.toThrow('paused');
  });

  it('is reported with its end by the request that caused it', async () => {
    const request = createRateLimiter()(OPTIONS, () =>
      Promise.reject(new HttpStatusError(429)),
    );

    await expect(request).rejects.toMatchObject({ pauseEndMs: 60_000 });
  });

  it.each([
    ['300', 300_000],
    ['5', 5000],
    ['Sat, 12 Jun 2027 13:40:00 GMT', 60_000],
  ])('after "Retry-After: %s" lasts %d ms', async (value, pauseEndMs) => {
    const { geocoder } = createRecordingGeocoder(() => ({
      status: 429,
      headers: { 'Retry-After': value },
    }));

    await expect(geocoder.reverse(LONDON, OPTIONS)).rejects.toMatchObject({
      pauseEndMs,
    });
  });

  it('is not extended by a rejected request', async () => {
    const limitRequest = await createLimiterAfterStatus(429, 20_000);

    await expect(limitRequest(OPTIONS, sendRequest)).rejects.toMatchObject({
      pauseEndMs: 60_000,
    });
  });

  it('ends after a minute', async () => {
    const limitRequest = await createLimiterAfterStatus(429, 60_000);

    expect(await limitRequest(OPTIONS, sendRequest)).toBe('body');
  });

  it('does not apply to another server', async () => {
    const limitRequest = await createLimiterAfterStatus(429, 2000);
    const options = { ...OPTIONS, serverUrl: 'https://other.test' };

    expect(await limitRequest(options, sendRequest)).toBe('body');
  });

  it('does not follow status 500', async () => {
    const limitRequest = await createLimiterAfterStatus(500, 2000);

    expect(await limitRequest(OPTIONS, sendRequest)).toBe('body');
  });

  it('drops a request that was queued before the 429 arrived', async () => {
    const { geocoder, requests } = createRecordingGeocoder(
      () => new Promise(resolve => setTimeout(resolve, 500, { status: 429 })),
    );

    void Promise.allSettled([
      geocoder.reverse(LONDON, OPTIONS),
      geocoder.search('london', VIEWPORT, OPTIONS),
    ]);
    await jest.runAllTimersAsync();

    expect(requests).toHaveLength(1);
  });
});
