import { findCachedForecast, writeForecast } from '~/lib/weather/cache';
import type { Forecast } from '~/lib/weather/forecast';
import { createMigratedDatabase } from '~test/support/database';
import { createForecast, LONDON, parseLondonTime } from '~test/support/weather';

const NOW_MS = parseLondonTime('14:32');

async function createCache(forecasts: Forecast[]) {
  const database = await createMigratedDatabase();
  for (const forecast of forecasts) await writeForecast(database, forecast);
  return database;
}

it('returns the forecast that was written', async () => {
  const forecast = createForecast();
  const database = await createCache([forecast]);

  expect(await findCachedForecast(database, LONDON, NOW_MS)).toEqual(forecast);
});

it('keeps one row for each cache key', async () => {
  const database = await createCache([
    createForecast({ fetchedAtMs: 1 }),
    createForecast({ fetchedAtMs: 2 }),
  ]);

  expect(
    await database.query('SELECT key, fetchedAtMs FROM weatherCache'),
  ).toEqual([{ key: '51.5,-0.12', fetchedAtMs: 2 }]);
});

it('evicts all but the 100 rows written last', async () => {
  const forecast = createForecast();
  const database = await createCache(
    Array.from({ length: 105 }, (_, lon) => ({ ...forecast, lon })),
  );

  expect(
    await database.query(
      'SELECT count(*) AS rowCount, min(lon) AS minLon FROM weatherCache',
    ),
  ).toEqual([{ rowCount: 100, minLon: 5 }]);
});

it('returns the nearest row for a key that has none', async () => {
  const database = await createCache([
    createForecast({ lat: 51.6 }),
    createForecast({ lat: 51.7 }),
  ]);

  expect(await findCachedForecast(database, LONDON, NOW_MS)).toMatchObject({
    lat: 51.6,
  });
});

it('returns null from an empty cache', async () => {
  expect(
    await findCachedForecast(await createCache([]), LONDON, NOW_MS),
  ).toBeNull();
});

it('rejects a row that is not a forecast', async () => {
  const database = await createCache([createForecast()]);
  await database.execute(`UPDATE weatherCache SET forecastJson = '{}'`);

  await expect(findCachedForecast(database, LONDON, NOW_MS)).rejects.toThrow(
    'current',
  );
});
