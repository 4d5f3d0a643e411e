import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseMenuAction,
  launchApp,
  pressButton,
} from '~test/support/app';
import { queryDialPart, SEATTLE, tapDial } from '~test/support/compass';
import {
  createBearingTarget,
  createWaypointTarget,
} from '~test/support/storedState';

describe('the bearing keypad', () => {
  async function submitBearing(text: string) {
    await pressButton('Set bearing');
    await fireEventAsync.changeText(
      screen.getByLabelText('Degrees from magnetic north'),
      text,
    );
    await pressButton('Follow this bearing');
  }

  it.each([
    ['247', 'Bearing 247° M'],
    ['247,5', 'Bearing 247.5° M'],
  ])('sets %s exactly', async (text, expected) => {
    await launchApp();

    await submitBearing(text);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('names the range when the number is outside it', async () => {
    await launchApp();

    await submitBearing('400');

    expect(
      screen.getByText('A bearing is between 0° and 360°.'),
    ).toBeOnTheScreen();
  });

  it('takes the present heading', async () => {
    await launchApp({ simulator: { headingDeg: 33 } });
    await pressButton('Set bearing');

    await pressButton('Use heading');

    expect(screen.getByDisplayValue('33')).toBeOnTheScreen();
  });

  it('reverses the bearing', async () => {
    await launchApp({ target: createBearingTarget(247.5) });
    await pressButton('Set bearing');

    await pressButton('Reverse');

    expect(screen.getByDisplayValue('67.5')).toBeOnTheScreen();
  });

  it('keeps a typed bearing magnetic when the first fix brings true north', async () => {
    const phone = await launchApp({
      simulator: { ...SEATTLE, hasGpsSignal: false },
      settings: { north: 'true' },
    });
    await pressButton('Set bearing');
    await pressButton('Use heading');
    await phone.setSimulator({ hasGpsSignal: true });
    await advanceTime(1000);

    await pressButton('Follow this bearing');

    expect(screen.getByText('Bearing 105° T')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await launchApp();
    await submitBearing('400');

    await pressButton('Close');
    await chooseMenuAction('Discard');

    expect(screen.getByText('Tap the dial to set a bearing')).toBeOnTheScreen();
  });
});

describe('a waypoint target', () => {
  const target = createWaypointTarget('Mooring', 47.6, -122.33);
  const start = { ...SEATTLE, lat: 47.61, lon: -122.32, isOnline: false };

  it.each([
    ['true', '1.34 km · 214° T'],
    ['magnetic', '1.34 km · 199° M'],
  ] as const)(
    'shows the distance and the %s bearing offline',
    async (north, expected) => {
      await launchApp({ simulator: start, settings: { north }, target });

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('shows the time at the present speed', async () => {
    await launchApp({ simulator: { ...start, speedMs: 2 }, target });

    expect(screen.getByTestId('guidance')).toHaveTextContent(/ · 11 min$/);
  });

  it('shows arrival within the accuracy of the fix', async () => {
    await launchApp({
      simulator: { ...SEATTLE, lat: 47.6001, accuracyM: 15 },
      target,
    });

    expect(screen.getByText('Arrived')).toBeOnTheScreen();
  });

  it('claims no arrival from an approximate location', async () => {
    await launchApp({
      simulator: { ...start, isLocationPrecise: false },
      target,
    });

    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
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

      expect(screen.getByTestId('guidance')).toHaveTextContent(
        /Weak GPSMooring1.34 km · 199° M$/,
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

      expect(screen.getByTestId('guidance')).toHaveTextContent(/Turn right/);
    });
  });

  it('offers to undo a stray tap on the dial', async () => {
    await launchApp({ simulator: start, target });
    await tapDial(30);

    await pressButton('Undo');

    expect(screen.getByText('Mooring')).toBeOnTheScreen();
  });

  it('offers the same undo after a second stray tap', async () => {
    await launchApp({ simulator: start, target });
    await tapDial(30);
    await tapDial(60);

    await pressButton('Undo');

    expect(screen.getByText('Mooring')).toBeOnTheScreen();
  });
});
