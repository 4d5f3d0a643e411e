import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findCachedPlace } from '~/lib/geocoding/cache';
import { getPhotoPath, getThumbnailPath } from '~/lib/photos/paths';
import { createPhotoRepository } from '~/lib/photos/repository';
import { listWaypoints } from '~/lib/waypoints/repository';
import { findCachedForecast } from '~/lib/weather/cache';
import { createSimulatedDatabase } from '~dev/services/database';
import { createFakeTimerPhone } from '~test/support/phone';
import { startRuntime } from '~test/support/runtime';
import { STORAGE_KEY } from '~test/support/storedState';

/** Written on the simulator by the release with settings format 1 and database version 5. Never regenerate it. */
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/databaseVersion5');
const PHOTO_FILE_NAMES = readdirSync(join(FIXTURE_DIRECTORY, 'photos'));
const PHOTO_PATHS = PHOTO_FILE_NAMES.flatMap(fileName => [
  getPhotoPath(fileName),
  getThumbnailPath(fileName),
]);

const readFixture = (path: string) =>
  readFileSync(join(FIXTURE_DIRECTORY, path));

async function startAfterUpgrade() {
  const fileBytes = readFixture('database.sqlite');
  const database = await createSimulatedDatabase({ fileBytes });
  const { services, storedTexts } = createFakeTimerPhone({
    simulator: {
      time: '2027-06-12T15:00:00Z',
      isOnline: false,
      hasGpsSignal: false,
    },
  });
  services.openDatabase = async () => database;
  storedTexts.set(STORAGE_KEY, readFixture('settings.txt').toString());
  for (const path of PHOTO_PATHS) {
    await services.files.writeFile(path, readFixture(path));
  }

  // The second start reads what the first one has migrated and rewritten.
  await startRuntime(services);
  return startRuntime(services);
}

it('keeps the settings', async () => {
  const { store } = await startAfterUpgrade();

  expect(store.getState().settings).toMatchObject({
    theme: 'dark',
    units: 'nautical',
    tempUnit: 'F',
    north: 'true',
    coordFormat: 'MGRS',
    showSunMoon: false,
    mapType: 'hybrid',
    projectName: 'North pier',
    stampFields: [
      'placeName',
      'coordinates',
      'heading',
      'elevation',
      'localTime',
      'project',
    ],
  });
});

it('keeps the target', async () => {
  const { store } = await startAfterUpgrade();

  expect(store.getState().target).toMatchObject({
    name: 'Mooring',
    lat: 51.51,
    lon: -0.13,
  });
});

it('keeps the trip statistics', async () => {
  const { store } = await startAfterUpgrade();

  expect(store.getState().trip.stats).toMatchObject({
    totalDistanceM: expect.closeTo(22.5),
    movingSeconds: 15,
    maxSpeedMs: 1.5,
    maxAltM: 128,
  });
});

it('keeps the photos with their project and note', async () => {
  const { database } = await startAfterUpgrade();

  const { photos } = await createPhotoRepository(database).listPhotos();

  expect(photos).toMatchObject([
    { projectName: 'North pier', projectNumber: 1, note: 'Crack in lintel' },
    { projectName: null, placeName: 'Westminster Bridge Road, London' },
  ]);
});

it('leaves the photo files unchanged', async () => {
  const { services } = await startAfterUpgrade();

  const files = await Promise.all(PHOTO_PATHS.map(services.files.readBytes));

  expect(files.map(bytes => Buffer.from(bytes))).toEqual(
    PHOTO_PATHS.map(readFixture),
  );
});

it('continues the numbers of a project', async () => {
  const { database } = await startAfterUpgrade();
  const repository = createPhotoRepository(database);

  expect(await repository.getNextProjectNumber('North pier')).toBe(2);
});

it('keeps the places', async () => {
  const { database } = await startAfterUpgrade();

  expect(await listWaypoints(database)).toMatchObject([
    { name: 'Mooring', lat: 51.51, lon: -0.13, note: '', accuracyM: null },
  ]);
});

it('keeps the forecast', async () => {
  const { database, services } = await startAfterUpgrade();

  expect(
    await findCachedForecast(database, null, services.clock.getTimeMs()),
  ).toMatchObject({ lat: 51.5, lon: -0.12, current: { tempC: 20.5 } });
});

it('keeps the place names', async () => {
  const { database } = await startAfterUpgrade();

  expect(
    await findCachedPlace(
      database,
      { lat: 51.5, lon: -0.12 },
      { radiusM: 100, language: 'en' },
    ),
  ).toMatchObject({ placeName: 'Westminster Bridge Road, London' });
});

it('logs no error', async () => {
  const { errorLog } = await startAfterUpgrade();

  expect(errorLog.listEntries()).toEqual([]);
});
