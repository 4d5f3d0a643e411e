import { screen } from '@testing-library/react-native';

import { listWaypoints } from '~/lib/waypoints/repository';
import { advanceTime, chooseMenuAction, pressButton } from '~test/support/app';
import type { LaunchOptions } from '~test/support/storedState';

import { openPlaces } from './support';

async function startAveraging(options?: LaunchOptions) {
  const phone = await openPlaces([], options);
  await pressButton('Add');
  await chooseMenuAction('Average position');
  return phone;
}

/** Reports one fix at each latitude, and no other. */
async function averageLatitudes(latitudes: number[]) {
  const phone = await openPlaces([]);
  await phone.setSimulator({ hasGpsSignal: false });
  await pressButton('Add');
  await chooseMenuAction('Average position');
  for (const lat of latitudes) {
    await phone.setSimulator({ lat, hasGpsSignal: true });
    await advanceTime(1000, 1000);
  }
  await pressButton('Stop');
  return phone;
}

it('saves the mean without the outlier, with the count and spread', async () => {
  const { database } = await averageLatitudes([
    47.61, 47.61002, 47.62, 47.61, 47.61002,
  ]);

  await pressButton('Save');

  expect(await listWaypoints(database)).toMatchObject([
    {
      lat: expect.closeTo(47.61001, 6),
      accuracyM: expect.closeTo(4, 1),
      note: 'Average of 4 fixes, spread 1.1 m',
    },
  ]);
});

it('collects no fix once stopped', async () => {
  await averageLatitudes([47.61, 47.61]);

  await advanceTime(3000, 1000);

  expect(screen.getByText('2')).toBeOnTheScreen();
});

it('keeps the screen on until it is stopped', async () => {
  const { services } = await startAveraging();
  expect(services.display).toMatchObject({ isKeptAwake: true });

  await pressButton('Stop');

  expect(services.display).toMatchObject({ isKeptAwake: false });
});

it('warns a user who is moving', async () => {
  await startAveraging({ simulator: { speedMs: 1.4 } });

  await advanceTime(3000, 1000);

  expect(screen.getByText('You are moving')).toBeOnTheScreen();
});

it('cannot be saved without a fix', async () => {
  await startAveraging({ simulator: { hasGpsSignal: false } });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
