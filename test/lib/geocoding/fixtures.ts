import { createNominatimGeocoder } from '~/lib/geocoding/nominatim';
import type { GeocoderOptions, Viewport } from '~/services/geocoder';

export const LONDON = { lat: 51.5, lon: -0.12 };

export const VIEWPORT: Viewport = {
  center: LONDON,
  latSpanDeg: 0.2,
  lonSpanDeg: 0.4,
};

export const OPTIONS: GeocoderOptions = {
  serverUrl: 'https://geocoder.test',
  language: 'en',
  signal: new AbortController().signal,
};

interface RecordedRequest {
  url: URL;
  headers?: Record<string, string>;
  timeMs: number;
}

interface StubResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}

function getEmptyResponse(url: URL): StubResponse {
  const isSearch = url.pathname.endsWith('/search');
  return { body: isSearch ? [] : { error: 'Unable to geocode' } };
}

/** The real client on a `fetch` that records each request and answers with `getResponse`. */
export function createRecordingGeocoder(
  getResponse: (
    url: URL,
  ) => StubResponse | Promise<StubResponse> = getEmptyResponse,
) {
  const requests: RecordedRequest[] = [];
  const geocoder = createNominatimGeocoder({
    userAgent: 'Northmark/1.0.0',
    async fetch(href, { headers }) {
      const url = new URL(href);
      requests.push({ url, headers, timeMs: performance.now() });
      const { status = 200, ...response } = await getResponse(url);
      return {
        ok: status === 200,
        status,
        headers: new Headers(response.headers),
        json: async () => response.body,
      };
    },
  });
  return { geocoder, requests };
}
