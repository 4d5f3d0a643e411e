import { fireEventAsync, screen } from '@testing-library/react-native';

import { advanceTime, launchApp, restartApp } from '~test/support/app';
import {
  getArcEndDeg,
  getBearingMarkerDeg,
  longPressDial,
  queryDialPart,
  tapDial,
  toSvgColor,
  turnPhone,
} from '~test/support/compass';
import { createBearingTarget } from '~test/support/storedState';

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
    fireEventAsync(getDial(), 'accessibilityAction', {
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
