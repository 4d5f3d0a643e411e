import type { ZodType } from 'zod';

import { fetchJson } from '~/lib/http/fetchJson';
import type { Geocoder, GeocoderOptions } from '~/services/geocoder';
import type { Fetch } from '~/services/network';

import {
  reverseResponseSchema,
  searchResponseSchema,
} from './nominatimResponse';
import { createRateLimiter } from './rateLimiter';
import {
  formatViewbox,
  MAX_RESULT_COUNT,
  MIN_QUERY_LENGTH,
  normalizeQuery,
  roundPosition,
} from './requestParameters';

type Endpoint = 'search' | 'reverse';

interface NominatimDependencies {
  fetch: Fetch;
  /** Names the app; the public server blocks the HTTP library's default. */
  userAgent: string;
}

/** Keeps the path and the query of `serverUrl`, in which a private server can take its key. */
function buildUrl(
  endpoint: Endpoint,
  parameters: Record<string, string | number>,
  { serverUrl, language }: GeocoderOptions,
): string {
  const url = new URL(serverUrl);
  url.pathname = `${url.pathname.replace(/\/+$/, '')}/${endpoint}`;
  for (const [name, value] of Object.entries(parameters)) {
    url.searchParams.set(name, String(value));
  }
  url.searchParams.set('format', 'jsonv2');
  url.searchParams.set('accept-language', language);
  return url.href;
}

/**
 * Create one instance per process: it holds the rate limit of
 * https://operations.osmfoundation.org/policies/nominatim/. Call it through cachedLookups.ts.
 */
export function createNominatimGeocoder({
  fetch,
  userAgent,
}: NominatimDependencies): Geocoder {
  const limitRequest = createRateLimiter();
  const headers = { 'User-Agent': userAgent };

  function requestBody<Body>(
    url: string,
    schema: ZodType<Body>,
    options: GeocoderOptions,
  ): Promise<Body> {
    return limitRequest(options, () =>
      fetchJson(fetch, { url, schema, headers }),
    );
  }

  return {
    async search(query, viewport, options) {
      const normalizedQuery = normalizeQuery(query);
      if (normalizedQuery.length < MIN_QUERY_LENGTH) return [];

      const parameters = {
        q: normalizedQuery,
        limit: MAX_RESULT_COUNT,
        viewbox: formatViewbox(viewport),
      };
      const url = buildUrl('search', parameters, options);
      const results = await requestBody(url, searchResponseSchema, options);
      return results.slice(0, MAX_RESULT_COUNT);
    },

    async reverse(position, options) {
      const parameters = { ...roundPosition(position), addressdetails: 1 };
      const url = buildUrl('reverse', parameters, options);
      return requestBody(url, reverseResponseSchema, options);
    },
  };
}
