import { createRecordingGeocoder, LONDON, OPTIONS, VIEWPORT } from './fixtures';

async function getSearchUrl(query: string, options = OPTIONS) {
  const { geocoder, requests } = createRecordingGeocoder();
  await geocoder.search(query, VIEWPORT, options);
  return requests[0]?.url;
}

describe('search', () => {
  it('sends the query, the viewbox and the language', async () => {
    const url = await getSearchUrl('ca', { ...OPTIONS, language: 'de' });

    expect(url?.href).toBe(
      'https://geocoder.test/search?q=ca&limit=10&viewbox=-0.32%2C51.4%2C0.08%2C51.6&format=jsonv2&accept-language=de',
    );
  });

  it.each(['fish & chips', 'a#b?limit=50', '100% + more', '東京 🗼'])(
    'keeps %s as the text of the query',
    async query => {
      expect((await getSearchUrl(query))?.searchParams.get('q')).toBe(query);
    },
  );

  it('encodes a lone surrogate as the replacement character', async () => {
    expect((await getSearchUrl('ab\ud83d'))?.search).toContain(
      'q=ab%EF%BF%BD&',
    );
  });

  it('sends the first 200 characters of a longer query', async () => {
    const url = await getSearchUrl('🗼'.repeat(5000));

    expect(url?.searchParams.get('q')).toBe('🗼'.repeat(200));
  });

  it('sends no request for a single character', async () => {
    expect(await getSearchUrl(' c \n')).toBeUndefined();
  });

  it.each([
    ['https://geocoder.test/', 'https://geocoder.test/search?q='],
    ['https://geocoder.test/osm', 'https://geocoder.test/osm/search?q='],
    ['https://geocoder.test:8/osm//', 'https://geocoder.test:8/osm/search?q='],
    ['https://geocoder.test?key=1', 'https://geocoder.test/search?key=1&q='],
  ])('appends the endpoint to %s', async (serverUrl, expectedPrefix) => {
    const url = await getSearchUrl('ca', { ...OPTIONS, serverUrl });

    expect(url?.href).toContain(expectedPrefix);
  });

  it('returns 10 results when the server ignores the limit', async () => {
    const record = { lat: '1', lon: '2', display_name: 'Springfield' };
    const { geocoder } = createRecordingGeocoder(() => ({
      body: Array(12).fill(record),
    }));

    expect(await geocoder.search('spring', VIEWPORT, OPTIONS)).toHaveLength(10);
  });
});

describe('reverse', () => {
  it('sends the position at 4 decimals', async () => {
    const { geocoder, requests } = createRecordingGeocoder();

    await geocoder.reverse({ lat: 51.507351, lon: -0.127758 }, OPTIONS);

    expect(requests[0]?.url.href).toBe(
      'https://geocoder.test/reverse?lat=51.5074&lon=-0.1278&addressdetails=1&format=jsonv2&accept-language=en',
    );
  });

  it('identifies the app', async () => {
    const { geocoder, requests } = createRecordingGeocoder();

    await geocoder.reverse(LONDON, OPTIONS);

    expect(requests[0]?.headers).toEqual({ 'User-Agent': 'Northmark/1.0.0' });
  });

  it('rejects on an error status', async () => {
    const { geocoder } = createRecordingGeocoder(() => ({ status: 503 }));

    await expect(geocoder.reverse(LONDON, OPTIONS)).rejects.toThrow('503');
  });
});
