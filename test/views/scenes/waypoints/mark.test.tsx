import { screen } from '@testing-library/react-native';

import { listWaypoints } from '~/lib/waypoints/repository';
import { advanceTime, pressButton } from '~test/support/app';
import { doubleTapButton } from '~test/support/doubleTap';

import { CAR, launchWithPlaces, loseSignalUntil } from './support';

const FLAG = 'Mark this position';

it('saves the fix under the next number in one tap', async () => {
  const { database } = await launchWithPlaces([{ ...CAR, name: 'Mark 2' }]);

  await pressButton(FLAG);

  const [mark] = await listWaypoints(database);
  expect(mark).toMatchObject({
    name: 'Mark 3',
    lat: 47.61,
    lon: -122.32,
    accuracyM: 4,
  });
});

it('saves one mark for a double tap', async () => {
  const { database } = await launchWithPlaces([]);

  await doubleTapButton(FLAG);

  expect(await listWaypoints(database)).toHaveLength(1);
});

it('deletes the mark with Undo', async () => {
  const { database } = await launchWithPlaces([CAR]);
  await pressButton(FLAG);

  await pressButton('Undo');

  expect(await listWaypoints(database)).toEqual([CAR]);
});

it('guides to the mark with "Go to", and shows the time since', async () => {
  const phone = await launchWithPlaces([]);
  await pressButton(FLAG);

  await pressButton('Go to');
  await phone.setSimulator({ lat: 47.62, time: '2027-01-10T09:04:10Z' });
  await advanceTime(2000, 1000);

  expect(screen.getByTestId('guidance')).toHaveTextContent(/Mark 1.*4 min/);
});

it('saves a coarse fix without asking, and says so', async () => {
  await launchWithPlaces([], { simulator: { accuracyM: 120 } });

  await pressButton(FLAG);

  expect(
    screen.getByText('Saved “Mark 1” at an approximate position · ±120 m'),
  ).toBeOnTheScreen();
});

it('saves a stale fix without asking, and says so', async () => {
  const phone = await launchWithPlaces([]);
  await loseSignalUntil(phone, '2027-01-10T09:05:10Z');

  await pressButton(FLAG);

  expect(
    screen.getByText(
      'Saved “Mark 1” at your last known position · ±4 m · 5 min ago',
    ),
  ).toBeOnTheScreen();
});

it('stores the age of a stale fix, and the accuracy that the speed leaves', async () => {
  const phone = await launchWithPlaces([], { simulator: { speedMs: 3 } });
  await loseSignalUntil(phone, '2027-01-10T09:05:10Z');

  await pressButton(FLAG);

  expect(await listWaypoints(phone.database)).toMatchObject([
    {
      accuracyM: expect.closeTo(935, -1),
      note: 'Position measured 5 min before it was saved.',
    },
  ]);
});

it('still guides back when the disk is full', async () => {
  const phone = await launchWithPlaces([]);
  await phone.setSimulator({ isDiskFull: true });
  await pressButton(FLAG);
  expect(screen.getByText(/^The place could not be saved/)).toBeOnTheScreen();

  await pressButton('Go to');

  expect(screen.getByTestId('guidance')).toHaveTextContent(/Mark/);
});
