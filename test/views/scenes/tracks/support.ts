import { act } from '@testing-library/react-native';

import { migrateDatabase } from '~/lib/database/migrate';
import { insertTrack } from '~/lib/tracks/repository';
import type { NewTrack } from '~/lib/tracks/types';
import {
  advanceTime,
  createTestPhone,
  pressButton,
  pressControl,
  startApp,
  type TestPhone,
} from '~test/support/app';
import type { LaunchOptions } from '~test/support/storedState';
import { createNewTrack, createPoint } from '~test/support/tracks';

const { lat, lon } = createPoint([0, 500]);

/** An offline phone, 500 m along the track of `createNewTrack`. */
export async function createPhoneWithTracks(
  tracks: NewTrack[],
  options: LaunchOptions = {},
) {
  const phone = createTestPhone({
    ...options,
    simulator: {
      lat,
      lon,
      isOnline: false,
      hasMagnetometer: false,
      ...options.simulator,
    },
  });
  const database = await phone.services.openDatabase();
  await migrateDatabase(database);
  for (const track of tracks) await insertTrack(database, track);
  return { ...phone, database };
}

export async function launchWithTracks(
  tracks: NewTrack[],
  options?: LaunchOptions,
) {
  const phone = await createPhoneWithTracks(tracks, options);
  await startApp(phone.services);
  return phone;
}

export async function openTrackList() {
  await pressButton('Places');
  await pressControl('radio', /^Tracks/);
}

export async function openTrack(
  track = createNewTrack(),
  options?: LaunchOptions,
) {
  const phone = await launchWithTracks([track], options);
  await openTrackList();
  await pressButton(/^Ridge/);
  await advanceTime(100);
  return phone;
}

/** Opens a file as another app would. */
export async function openFile(
  { services }: TestPhone,
  text: string,
  name = 'trip.gpx',
) {
  await act(async () =>
    services.incomingLinks.openFile(Buffer.from(text), name),
  );
  await advanceTime(200);
}

/** Makes the queries whose SQL contains `text` fail, until the returned function is called. */
export function failQueries(database: { query: unknown }, text: string) {
  const query = database.query as (sql: string, ...rest: unknown[]) => unknown;
  database.query = (sql: string, ...rest: unknown[]) =>
    sql.includes(text)
      ? Promise.reject(new Error('disk I/O error'))
      : query(sql, ...rest);
  return () => (database.query = query);
}
