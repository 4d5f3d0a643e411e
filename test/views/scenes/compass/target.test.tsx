import { screen } from '@testing-library/react-native';

import type { Target } from '~/lib/settings/target';
import {
  advanceTime,
  chooseMenuAction,
  launchApp,
  pressButton,
} from '~test/support/app';
import {
  getGuidanceLine,
  longPressDial,
  queryDialPart,
  SEATTLE,
  tapDial,
} from '~test/support/compass';
import { createWaypointTarget } from '~test/support/storedState';

describe('a waypoint target', () => {
  const target = createWaypointTarget('Mooring', 47.6, -122.33);
  const start = { ...SEATTLE, lat: 47.61, lon: -122.32, isOnline: false };

  it.each([
    ['true', /Mooring1.34 km214° T$/],
    ['magnetic', /Mooring1.34 km199° M$/],
  ] as const)(
    'shows the distance and the %s bearing offline',
    async (north, expected) => {
      await launchApp({ simulator: start, settings: { north }, target });

      expect(getGuidanceLine()).toHaveTextContent(expected);
    },
  );

  it('shows the time at the closing speed', async () => {
    await launchApp({
      simulator: { ...start, speedMs: 2, courseDeg: 214 },
      target,
    });

    expect(getGuidanceLine()).toHaveTextContent(/ · 11 min$/);
  });

  it('shows arrival within the accuracy of the fix', async () => {
    await launchApp({
      simulator: { ...SEATTLE, lat: 47.60006, accuracyM: 8 },
      target,
    });

    expect(screen.getByText('Arrived')).toBeOnTheScreen();
  });

  it('says "Within 50 m" and keeps guiding 48 m short with a ±50 m fix', async () => {
    await launchApp({
      simulator: { ...SEATTLE, lat: 47.60043, accuracyM: 50 },
      target,
    });

    expect(getGuidanceLine()).toHaveTextContent(
      /\+75°MooringWithin 50 m165° M$/,
    );
  });

  it('shows the time since a recent mark was made', async () => {
    await launchApp({
      simulator: start,
      target: {
        ...target,
        accuracyM: 4,
        createdAt: '2027-01-10T19:56:00Z',
      } as Target,
    });

    expect(getGuidanceLine()).toHaveTextContent(/Mooring· 4 min ago/);
  });

  it('keeps the distance and the name beside a warning', async () => {
    await launchApp({
      simulator: { ...start, needsCalibration: true },
      target,
    });

    await advanceTime(1000);

    expect(getGuidanceLine()).toHaveTextContent(
      /figure of eight.1.34 kmMooring$/,
    );
  });

  it('claims no arrival from an approximate location', async () => {
    await launchApp({
      simulator: { ...start, isLocationPrecise: false },
      target,
    });

    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
  });

  it('states the accuracy of a coarse fix beside the bearing', async () => {
    await launchApp({ simulator: { ...start, accuracyM: 900 }, target });

    expect(getGuidanceLine()).toHaveTextContent(/1.34 km199° M · ±900 m$/);
  });

  describe('with a stale fix', () => {
    async function launchAndLoseSignal() {
      const phone = await launchApp({ simulator: start, target });
      await phone.setSimulator({
        isForeground: false,
        hasGpsSignal: false,
        time: '2027-01-10T21:00:00Z',
      });
      await phone.setSimulator({ isForeground: true });
      await advanceTime(300);
      return phone;
    }

    it('lists the last bearing and gives no steering instruction', async () => {
      await launchAndLoseSignal();

      expect(getGuidanceLine()).toHaveTextContent(
        /Weak GPSMooring1.34 km199° M$/,
      );
    });

    it('draws no marker', async () => {
      await launchAndLoseSignal();

      expect(queryDialPart('bearing-marker')).toBeNull();
    });

    it('steers again at the next fix', async () => {
      const phone = await launchAndLoseSignal();

      await phone.setSimulator({ hasGpsSignal: true });
      await advanceTime(1000);

      expect(getGuidanceLine()).toHaveTextContent(/\+109°Mooring/);
    });
  });

  it('keeps guiding when the question after a tap on the dial is cancelled', async () => {
    await launchApp({ simulator: start, target });
    await tapDial(30);
    expect(screen.getByText('Stop guiding to Mooring?')).toBeOnTheScreen();

    await chooseMenuAction('Cancel');

    expect(getGuidanceLine()).toHaveTextContent(/Mooring1.34 km/);
  });

  it('follows the tapped bearing once that is confirmed', async () => {
    await launchApp({ simulator: start, target });
    await tapDial(30);

    await chooseMenuAction('Follow bearing 120° M');

    expect(getGuidanceLine()).toHaveTextContent(/120° MBearing$/);
  });

  it('offers to undo a long press', async () => {
    await launchApp({ simulator: start, target });
    await longPressDial();

    await pressButton('Undo');

    expect(getGuidanceLine()).toHaveTextContent(/Mooring1.34 km/);
  });
});
