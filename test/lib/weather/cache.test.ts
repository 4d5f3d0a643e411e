import { migrateDatabase } from '~/lib/database/migrate';
import { MIGRATIONS } from '~/lib/database/migrations';
import { findCachedForecast, writeForecast } from '~/lib/weather/cache';
import type { Forecast } from '~/lib/weather/forecast';
import { createSimulatedDatabase } from '~dev/services/database';
import { createMigratedDatabase } from '~test/support/database';
import {
  createForecast,
  createVersion5Forecast,
  LONDON_POINT,
  parseLondonTime,
} from '~test/support/weather';

const NOW_MS = parseLondonTime('14:32');
const PLACE = { isPlace: true };

async function createCache(forecasts: Forecast[]) {
  const database = await createMigratedDatabase();
  for (const forecast of forecasts) {
    await writeForecast(database, forecast, LONDON_POINT);
  }
  return database;
}

it('returns the forecast that was written', async () => {
  const forecast = createForecast();
  const database = await createCache([forecast]);

  expect(await findCachedForecast(database, LONDON_POINT, NOW_MS)).toEqual(
    forecast,
  );
});

it('keeps one row for each position and height', async () => {
  const database = await createCache([
    createForecast({ elevationM: 600, fetchedAtMs: 1 }),
    createForecast({ elevationM: 600, fetchedAtMs: 2 }),
    createForecast({ elevationM: 2320, fetchedAtMs: 3 }),
  ]);

  expect(
    await database.query('SELECT fetchedAtMs FROM weatherCache ORDER BY id'),
  ).toEqual([{ fetchedAtMs: 2 }, { fetchedAtMs: 3 }]);
});

it('evicts all but the user’s last 100 rows, and no place’s', async () => {
  const forecast = createForecast();
  const database = await createCache([]);
  await writeForecast(database, { ...forecast, lon: -1 }, PLACE);

  for (let lon = 0; lon < 105; lon++) {
    await writeForecast(database, { ...forecast, lon }, LONDON_POINT);
  }

  expect(
    await database.query(
      'SELECT count(*) AS rowCount, min(lon) AS minLon FROM weatherCache GROUP BY isPlace',
    ),
  ).toEqual([
    { rowCount: 100, minLon: 5 },
    { rowCount: 1, minLon: -1 },
  ]);
});

it('returns the nearest row for a point that has none', async () => {
  const database = await createCache([
    createForecast({ lat: 51.6 }),
    createForecast({ lat: 51.7 }),
  ]);

  expect(
    await findCachedForecast(database, LONDON_POINT, NOW_MS),
  ).toMatchObject({ lat: 51.6 });
});

it('returns the user’s latest row without a point', async () => {
  const database = await createCache([
    createForecast({ lat: 40, fetchedAtMs: parseLondonTime('08:00') }),
    createForecast({ lat: 41, fetchedAtMs: parseLondonTime('09:00') }),
  ]);
  await writeForecast(database, createForecast({ lat: 42 }), PLACE);

  expect(await findCachedForecast(database, null, NOW_MS)).toMatchObject({
    lat: 41,
  });
});

it('returns null from an empty cache', async () => {
  expect(
    await findCachedForecast(await createCache([]), LONDON_POINT, NOW_MS),
  ).toBeNull();
});

it('rejects a row that is not a forecast', async () => {
  const database = await createCache([createForecast()]);
  await database.execute(`UPDATE weatherCache SET forecastJson = '{}'`);

  await expect(
    findCachedForecast(database, LONDON_POINT, NOW_MS),
  ).rejects.toThrow('current');
});

it('opens a row of database version 5 whole', async () => {
  const stored = createVersion5Forecast();
  const database = await createSimulatedDatabase();
  await migrateDatabase(database, MIGRATIONS.slice(0, 5));
  await database.execute(
    `INSERT INTO weatherCache (key, lat, lon, fetchedAtMs, startMs, endMs, forecastJson)
      VALUES ('51.5,-0.12', 51.5, -0.12, ?, ?, ?, ?)`,
    [stored.fetchedAtMs, stored.startMs, stored.endMs, JSON.stringify(stored)],
  );

  await migrateDatabase(database);

  expect(await findCachedForecast(database, null, NOW_MS)).toMatchObject({
    ...stored,
    elevationM: null,
    zone: null,
  });
});
