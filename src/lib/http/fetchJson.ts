import type { ZodType } from 'zod';

import { awaitWithTimeout } from '~/lib/async/timeout';
import type { Fetch } from '~/services/network';

export class HttpStatusError extends Error {
  constructor(
    readonly status: number,
    /** The Retry-After header, or null if it is not a positive number of seconds. */
    readonly retryAfterS: number | null = null,
  ) {
    super(`expected a 2xx response, received status ${status}`);
    this.name = 'HttpStatusError';
  }
}

interface JsonRequest<Body> {
  url: string;
  schema: ZodType<Body>;
  headers?: Record<string, string>;
}

/** Rejects on a timeout (body included), an error status, or a body that does not match `schema`. */
export async function fetchJson<Body>(
  fetch: Fetch,
  { url, schema, headers }: JsonRequest<Body>,
): Promise<Body> {
  const controller = new AbortController();

  const requestBody = async () => {
    const response = await fetch(url, { headers, signal: controller.signal });
    if (!response.ok) {
      const retryAfterS = Number(response.headers.get('Retry-After'));
      throw new HttpStatusError(
        response.status,
        retryAfterS > 0 ? retryAfterS : null,
      );
    }
    return schema.parse(await response.json());
  };

  try {
    return await awaitWithTimeout(requestBody(), 'fetch');
  } finally {
    controller.abort();
  }
}
