import { setErrorReceiver } from '~/lib/diagnostics/logError';
import { findCachedPlace } from '~/lib/geocoding/cache';
import { reverseGeocode, searchPlaces } from '~/lib/geocoding/cachedLookups';
import type { SqlDatabase } from '~/services/storage';
import { createMigratedDatabase } from '~test/support/database';
import { FakeGeocoder } from '~test/support/FakeGeocoder';

import { LONDON, OPTIONS, VIEWPORT } from './fixtures';

const DAY_MS = 86_400_000;
const OPEN_SEA = { lat: 45, lon: -40 };
const WITHIN_100_M = { radiusM: 100, language: 'en' };

async function createServices(database?: SqlDatabase) {
  return {
    geocoder: new FakeGeocoder(),
    database: database ?? (await createMigratedDatabase()),
    clock: { getTimeMs: () => 0 },
  };
}

const failCall = () => Promise.reject(new Error('disk I/O error'));

const FAILING_DATABASE: SqlDatabase = {
  query: failCall,
  execute: failCall,
  executeTransaction: failCall,
};

describe('searchPlaces', () => {
  it('answers a repeated query from the cache, whatever its case', async () => {
    const services = await createServices();
    await searchPlaces(services, 'eiffel', VIEWPORT, OPTIONS);

    const results = await searchPlaces(services, ' EIFFEL', VIEWPORT, OPTIONS);

    expect(results[0]?.name).toBe('Eiffel Tower');
    expect(services.geocoder.searchedQueries).toEqual(['eiffel']);
  });

  it('searches again in another viewport', async () => {
    const services = await createServices();
    const otherViewport = { ...VIEWPORT, center: OPEN_SEA };

    await searchPlaces(services, 'café', VIEWPORT, OPTIONS);
    await searchPlaces(services, 'café', otherViewport, OPTIONS);

    expect(services.geocoder.searchedQueries).toHaveLength(2);
  });
});

describe('reverseGeocode', () => {
  it('answers from the cache for the same position at 4 decimals', async () => {
    const services = await createServices();
    await reverseGeocode(services, { lat: 51.50004, lon: -0.12 }, OPTIONS);

    const result = await reverseGeocode(services, LONDON, OPTIONS);

    expect(result?.name).toBe('Riverside Café');
    expect(services.geocoder.reversedPositions).toEqual([LONDON]);
  });

  it('caches the absence of a result', async () => {
    const services = await createServices();
    await reverseGeocode(services, OPEN_SEA, OPTIONS);

    expect(await reverseGeocode(services, OPEN_SEA, OPTIONS)).toBeNull();
    expect(services.geocoder.reversedPositions).toHaveLength(1);
  });

  it.each([{ language: 'de' }, { serverUrl: 'https://other.test' }])(
    'requests again with %j',
    async changedOptions => {
      const services = await createServices();

      await reverseGeocode(services, LONDON, OPTIONS);
      await reverseGeocode(services, LONDON, { ...OPTIONS, ...changedOptions });

      expect(services.geocoder.reversedPositions).toHaveLength(2);
    },
  );

  it.each([
    [29, 1],
    [30, 2],
    [-30, 2],
  ])('after %d days has made %d requests', async (dayCount, requestCount) => {
    const services = await createServices();
    await reverseGeocode(services, LONDON, OPTIONS);

    const clock = { getTimeMs: () => dayCount * DAY_MS };
    await reverseGeocode({ ...services, clock }, LONDON, OPTIONS);

    expect(services.geocoder.reversedPositions).toHaveLength(requestCount);
  });

  it('rejects when the geocoder fails', async () => {
    const services = await createServices();
    services.geocoder.error = new Error('offline');

    await expect(reverseGeocode(services, LONDON, OPTIONS)).rejects.toThrow(
      'offline',
    );
  });

  it('keeps the newest 2000 entries', async () => {
    const services = await createServices();

    for (let index = 1; index <= 2005; index++) {
      await reverseGeocode(services, { lat: index / 100, lon: 0 }, OPTIONS);
    }

    expect(
      await services.database.query(
        'SELECT count(*) AS rowCount, min(lat) AS oldestLat FROM geocoderCache',
      ),
    ).toEqual([{ rowCount: 2000, oldestLat: 0.06 }]);
  });

  it.each(['{"name":', '{"name":1}'])(
    'replaces the unreadable entry %s',
    async resultJson => {
      const services = await createServices();
      await reverseGeocode(services, LONDON, OPTIONS);
      await services.database.execute(
        'UPDATE geocoderCache SET resultJson = ?',
        [resultJson],
      );

      const result = await reverseGeocode(services, LONDON, OPTIONS);

      expect(result?.name).toBe('Riverside Café');
    },
  );

  it('succeeds when the database fails', async () => {
    const services = await createServices(FAILING_DATABASE);

    const result = await reverseGeocode(services, LONDON, OPTIONS);

    expect(result?.name).toBe('Riverside Café');
  });

  it('logs a failed read and a failed write', async () => {
    const operationNames: string[] = [];
    setErrorReceiver(report => operationNames.push(report.operationName));
    const services = await createServices(FAILING_DATABASE);

    await reverseGeocode(services, LONDON, OPTIONS);

    expect(operationNames).toEqual(['readGeocoderCache', 'writeGeocoderCache']);
  });
});

describe('findCachedPlace', () => {
  /** Caches each longitude on the equator under its own number as the place name. */
  async function cacheLongitudes(...longitudes: number[]) {
    const services = await createServices();
    services.geocoder.reverse = async ({ lon }) => ({
      name: 'Shop',
      address: '',
      placeName: String(lon),
      locality: null,
    });
    for (const lon of longitudes) {
      await reverseGeocode(services, { lat: 0, lon }, OPTIONS);
    }
    return services.database;
  }

  async function findAfterLondonLookup(lat: number, options = WITHIN_100_M) {
    const services = await createServices();
    await reverseGeocode(services, LONDON, OPTIONS);
    return findCachedPlace(services.database, { ...LONDON, lat }, options);
  }

  it('finds a lookup that is 99 m away', async () => {
    expect(await findAfterLondonLookup(51.50089)).toEqual({
      ...LONDON,
      placeName: 'Westminster Bridge Road, London',
      locality: 'London',
    });
  });

  it('ignores a lookup that is 101 m away', async () => {
    expect(await findAfterLondonLookup(51.50091)).toBeNull();
  });

  it('ignores a lookup in another language', async () => {
    const options = { ...WITHIN_100_M, language: 'de' };

    expect(await findAfterLondonLookup(51.5, options)).toBeNull();
  });

  it.each([
    ['picks the nearest lookup', [10.0005, 10.0001, 9.9997], 10, '10.0001'],
    ['looks across the antimeridian', [179.9997], -179.9998, '179.9997'],
    ['ignores a distant lookup at the same latitude', [11], 10, undefined],
  ])('%s', async (_, longitudes, lon, expectedName) => {
    const database = await cacheLongitudes(...longitudes);

    const place = await findCachedPlace(
      database,
      { lat: 0, lon },
      WITHIN_100_M,
    );

    expect(place?.placeName).toBe(expectedName);
  });

  it('ignores a lookup without a result', async () => {
    const services = await createServices();
    await reverseGeocode(services, OPEN_SEA, OPTIONS);

    expect(
      await findCachedPlace(services.database, OPEN_SEA, WITHIN_100_M),
    ).toBeNull();
  });
});
