import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseMenuAction,
  launchApp,
  pressButton,
  restartApp,
} from '~test/support/app';
import {
  getArcEndDeg,
  getBearingMarkerDeg,
  longPressDial,
  queryDialPart,
  SEATTLE,
  tapDial,
  toSvgColor,
  turnPhone,
} from '~test/support/compass';
import {
  createBearingTarget,
  createWaypointTarget,
} from '~test/support/storedState';

const HINT = 'Tap the dial to set a bearing';

const getGuidance = () => screen.getByTestId('guidance');
const getDial = () => screen.getByRole('button', { name: 'Compass dial' });

describe('setting a bearing on the dial', () => {
  it('hints at the tap while there is no bearing', async () => {
    await launchApp();

    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  it('shows the marker, a 30° red arc and "+30°" after a tap at 120° with heading 90°', async () => {
    await launchApp();

    await tapDial(30);

    expect(getBearingMarkerDeg()).toBeCloseTo(120);
    expect(getArcEndDeg()).toBeCloseTo(30, 0);
    expect(queryDialPart('deviation-arc')).toHaveProp(
      'stroke',
      toSvgColor('#D92D20'),
    );
    expect(getGuidance()).toHaveTextContent(/\+30°Turn rightBearing 120° M/);
  });

  it('says to turn left across north', async () => {
    await launchApp({
      simulator: { headingDeg: 10 },
      target: createBearingTarget(350),
    });

    expect(getGuidance()).toHaveTextContent(/−20°Turn left/);
  });

  it('takes the heading itself for a tap on the centre', async () => {
    await launchApp();

    await tapDial(200, 10);

    expect(screen.getByText('Bearing 90° M')).toBeOnTheScreen();
  });

  it('clears the bearing on a long press', async () => {
    await launchApp({ target: createBearingTarget(120) });

    await longPressDial();

    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  it('keeps the bearing over a restart', async () => {
    const phone = await launchApp();
    await tapDial(30);

    await restartApp(phone);

    expect(screen.getByText('Bearing 120° M')).toBeOnTheScreen();
  });

  it('lists a true bearing without drawing it before the first fix', async () => {
    await launchApp({
      simulator: { hasGpsSignal: false },
      target: createBearingTarget(120, 'true'),
    });

    expect(screen.getByText('Bearing 120° T')).toBeOnTheScreen();
    expect(queryDialPart('bearing-marker')).toBeNull();
  });

  it('steers by the course on a device without a compass sensor', async () => {
    await launchApp({
      simulator: { hasMagnetometer: false, speedMs: 2, courseDeg: 100 },
      target: createBearingTarget(120, 'true'),
    });

    expect(getGuidance()).toHaveTextContent(/\+20°Turn right/);
  });
});

describe('on bearing', () => {
  it('hides the arc and turns the marker green at 2°', async () => {
    await launchApp({ target: createBearingTarget(92) });

    expect(queryDialPart('deviation-arc')).toBeNull();
    expect(queryDialPart('bearing-marker')).toHaveProp(
      'fill',
      toSvgColor('#12805C'),
    );
  });

  it('still shows the arc at 3°', async () => {
    await launchApp({ target: createBearingTarget(93) });

    expect(queryDialPart('deviation-arc')).toBeOnTheScreen();
  });

  it('pulses once for a hand that wavers at the edge', async () => {
    const phone = await launchApp({ target: createBearingTarget(120) });

    for (const headingDeg of [119, 117, 119, 123, 121])
      await turnPhone(phone, headingDeg);

    expect(phone.eventLog.getDetails('haptic')).toHaveLength(1);
  });

  it('pulses again after turning away and back', async () => {
    const phone = await launchApp({ target: createBearingTarget(120) });

    for (const headingDeg of [120, 100, 120])
      await turnPhone(phone, headingDeg);

    expect(phone.eventLog.getDetails('haptic')).toHaveLength(2);
  });
});

describe('with a screen reader', () => {
  const performAction = (actionName: string) =>
    fireEvent(getDial(), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

  it('sets the bearing to the heading', async () => {
    await launchApp();

    await performAction('activate');

    expect(screen.getByText('Bearing 90° M')).toBeOnTheScreen();
  });

  it('clears the bearing', async () => {
    await launchApp({ target: createBearingTarget(120) });

    await performAction('longpress');

    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  it('reads out the heading and the deviation', async () => {
    await launchApp({ target: createBearingTarget(120) });

    await advanceTime(3000);

    expect(getDial()).toHaveAccessibilityValue({
      text: 'Heading 90° magnetic. Turn right 30°',
    });
  });

  it('changes the spoken text only every 3 s during a turn', async () => {
    await launchApp({ simulator: { turnRateDegS: 20 } });
    const spokenTexts = new Set<string>();

    for (let step = 0; step < 12; step++) {
      await advanceTime(500);
      spokenTexts.add(getDial().props['aria-valuetext']);
    }

    expect(spokenTexts.size).toBe(3);
  });
});

describe('the bearing keypad', () => {
  async function submitBearing(text: string) {
    await pressButton('Set bearing');
    await fireEvent.changeText(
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

  it('asks before discarding typed text', async () => {
    await launchApp();
    await submitBearing('400');

    await pressButton('Close');
    await chooseMenuAction('Discard');

    expect(screen.getByText(HINT)).toBeOnTheScreen();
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

    expect(getGuidance()).toHaveTextContent(/ · 11 min$/);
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
