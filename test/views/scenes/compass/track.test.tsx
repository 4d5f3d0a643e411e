import { screen } from '@testing-library/react-native';

import { migrateDatabase } from '~/lib/database/migrate';
import { insertTrack } from '~/lib/tracks/repository';
import type { SimulatorState } from '~dev/simulator/state';
import {
  advanceTime,
  createTestPhone,
  openTab,
  startApp,
  type TestPhone,
} from '~test/support/app';
import { getGuidanceLine, queryDialPart, tapDial } from '~test/support/compass';
import { createTrackTarget } from '~test/support/storedState';

const START = { lat: 51.5, lon: -0.12 };
/** 1 km north of the start, and 300 m higher. */
const END = { lat: 51.508988, lon: -0.12 };
/** 208 m east of the track. */
const OFF_TRACK = { lat: 51.501, lon: -0.117 };

async function createPhoneWithTrack(simulator: Partial<SimulatorState> = {}) {
  const phone = createTestPhone({
    simulator: { ...START, ...simulator },
    target: createTrackTarget('ridge', 'Ridge'),
  });
  const database = await phone.services.openDatabase();
  await migrateDatabase(database);
  await insertTrack(database, {
    id: 'ridge',
    name: 'Ridge',
    createdAt: '2027-06-01T12:00:00.000Z',
    segments: [
      [
        { ...START, altM: 100 },
        { ...END, altM: 400 },
      ],
    ],
  });
  return { ...phone, database };
}

async function followTrack(simulator?: Partial<SimulatorState>) {
  const phone = await createPhoneWithTrack(simulator);
  await startApp(phone.services);
  return phone;
}

async function movePhone(phone: TestPhone, changes: Partial<SimulatorState>) {
  await phone.setSimulator(changes);
  await advanceTime(1000);
}

it('shows the turn, and the distance, climb and time left', async () => {
  await followTrack();

  expect(getGuidanceLine()).toHaveTextContent(
    /−91°Ridge1.00 km↑ 300 m · \d+ min left$/,
  );
});

it('says how far off the track the user is, and points back to it', async () => {
  await followTrack(OFF_TRACK);

  expect(getGuidanceLine()).toHaveTextContent(/\+179°Ridge208 mOff track$/);
});

it('pulses once on leaving the track, on any tab', async () => {
  const phone = await followTrack({ hasMagnetometer: false });
  await openTab('Settings');

  await movePhone(phone, OFF_TRACK);
  await advanceTime(5000, 1000);

  expect(phone.eventLog.getDetails('haptic')).toHaveLength(1);
});

it('does not pulse again when the signal returns off the track', async () => {
  const phone = await followTrack({ ...OFF_TRACK, hasMagnetometer: false });
  await phone.setSimulator({ hasGpsSignal: false });
  await advanceTime(20_000, 2000);

  await movePhone(phone, { hasGpsSignal: true });

  expect(phone.eventLog.getDetails('haptic')).toHaveLength(1);
});

it('says "Finished" at the end', async () => {
  const phone = await followTrack({ lat: 51.5086 });

  await movePhone(phone, END);

  expect(getGuidanceLine()).toHaveTextContent(
    /FinishedRidge1.00 kmTrack length$/,
  );
});

it('gives no turn from a stale fix', async () => {
  const phone = await followTrack();
  await phone.setSimulator({
    isForeground: false,
    hasGpsSignal: false,
    time: '2027-06-12T14:00:00Z',
  });

  await movePhone(phone, { isForeground: true });

  expect(getGuidanceLine()).toHaveTextContent(/Weak GPSRidge1.00 km/);
  expect(queryDialPart('bearing-marker')).toBeNull();
});

it('gives no turn from a coarse fix on the track', async () => {
  await followTrack({ accuracyM: 200 });

  expect(getGuidanceLine()).toHaveTextContent(/Weak GPSRidge/);
});

it('waits for a fix', async () => {
  await followTrack({ hasGpsSignal: false });

  expect(getGuidanceLine()).toHaveTextContent(/Waiting for location…$/);
});

it.each([
  ['Loading track…', () => new Promise<never>(() => {})],
  [
    'The track could not be loaded',
    () => Promise.reject(new Error('injected fault')),
  ],
])('says "%s"', async (expected, readPoints) => {
  const { services, database } = await createPhoneWithTrack();
  const { query } = database;
  database.query = (sql, parameters) =>
    sql.includes('trackChunk') ? readPoints() : query(sql, parameters);

  await startApp(services);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('asks before a tap on the dial ends the guidance', async () => {
  await followTrack();

  await tapDial(30);

  expect(screen.getByText('Stop guiding to Ridge?')).toBeOnTheScreen();
});
