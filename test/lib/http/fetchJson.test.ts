import { z } from 'zod';

import { TimeoutError } from '~/lib/async/timeout';
import { fetchJson } from '~/lib/http/fetchJson';
import type { Fetch } from '~/services/network';

const REQUEST = {
  url: 'https://service.test/',
  schema: z.object({ value: z.number() }),
};

const createFetch =
  (status: number, json: () => Promise<unknown>): Fetch =>
  async () => ({ status, ok: status === 200, headers: new Headers(), json });

it('returns a body that matches the schema', async () => {
  await expect(
    fetchJson(
      createFetch(200, async () => ({ value: 3 })),
      REQUEST,
    ),
  ).resolves.toEqual({ value: 3 });
});

it('rejects a body that does not match the schema', async () => {
  await expect(
    fetchJson(
      createFetch(200, async () => ({ value: 'x' })),
      REQUEST,
    ),
  ).rejects.toThrow(z.ZodError);
});

it('rejects an error status with its code', async () => {
  await expect(
    fetchJson(
      createFetch(429, async () => ({})),
      REQUEST,
    ),
  ).rejects.toMatchObject({ status: 429 });
});

it('times out after 10 s on a body that never ends', async () => {
  jest.useFakeTimers();
  const result = fetchJson(
    createFetch(200, () => new Promise(() => {})),
    REQUEST,
  ).catch(error => error);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toBeInstanceOf(TimeoutError);
});
