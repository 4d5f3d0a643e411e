import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  restartApp,
} from '~test/support/app';
import {
  fireDialTap,
  getArcEndDeg,
  getDial,
  getGuidanceLine,
  getMarkerDeg,
  longPressDial,
  queryDialPart,
  SEATTLE,
  tapDial,
  toSvgColor,
  turnPhone,
} from '~test/support/compass';
import { createBearingTarget } from '~test/support/storedState';

const HINT = 'Tap the dial to set a bearing';

describe('setting a bearing on the dial', () => {
  it('hints at the tap while there is no bearing', async () => {
    await launchApp();

    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  it('shows the marker, a 30° red arc and "+30°" after a tap at 120° with heading 90°', async () => {
    await launchApp();

    await tapDial(30);

    expect(getMarkerDeg('bearing')).toBeCloseTo(120);
    expect(getArcEndDeg()).toBeCloseTo(30, 0);
    expect(queryDialPart('deviation-arc-right-shape')).toHaveProp(
      'stroke',
      toSvgColor('#FF4D3F'),
    );
    expect(getGuidanceLine()).toHaveTextContent(/\+30°Turn right120° MBearing/);
  });

  it('says to turn left across north', async () => {
    await launchApp({
      simulator: { headingDeg: 10 },
      target: createBearingTarget(350),
    });

    expect(getGuidanceLine()).toHaveTextContent(/−20°Turn left/);
  });

  it('draws the arc to the left for a left turn', async () => {
    await launchApp({ target: createBearingTarget(300) });

    expect(getArcEndDeg()).toBeCloseTo(-150, 0);
  });

  it('takes the heading itself for a tap on the edge of the number', async () => {
    await launchApp();

    await tapDial(290, 80);

    expect(getGuidanceLine()).toHaveTextContent(/90° MBearing$/);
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

    expect(getGuidanceLine()).toHaveTextContent(/120° MBearing$/);
  });

  it('lists a true bearing without drawing it before the first fix', async () => {
    await launchApp({
      simulator: { hasGpsSignal: false },
      target: createBearingTarget(120, 'true'),
    });

    expect(getGuidanceLine()).toHaveTextContent(/120° TWaiting for location…$/);
    expect(queryDialPart('bearing-marker')).toBeNull();
  });
});

describe('undo', () => {
  it('restores a typed bearing after a tap on the dial', async () => {
    await launchApp({ target: createBearingTarget(247.5) });
    await tapDial(30);

    await pressButton('Undo');

    expect(getGuidanceLine()).toHaveTextContent(/247.5° MBearing$/);
  });

  it('restores a typed bearing after a double tap on the dial', async () => {
    await launchApp({ target: createBearingTarget(247.5) });
    await fireDialTap(30);
    await tapDial(32);

    await pressButton('Undo');

    expect(getGuidanceLine()).toHaveTextContent(/247.5° MBearing$/);
  });

  it('restores a cleared bearing', async () => {
    await launchApp({ target: createBearingTarget(120) });
    await longPressDial();

    await pressButton('Undo');

    expect(getGuidanceLine()).toHaveTextContent(/120° MBearing$/);
  });
});

describe('a true bearing after a restart without a fix', () => {
  async function restartWithoutFix(time: string) {
    const phone = await launchApp({
      simulator: SEATTLE,
      settings: { north: 'true' },
      target: createBearingTarget(120, 'true'),
    });
    await phone.setSimulator({ hasGpsSignal: false, time });
    await restartApp(phone);
  }

  it('keeps guiding with the stored declination', async () => {
    await restartWithoutFix('2027-01-10T21:00:00Z');

    expect(getGuidanceLine()).toHaveTextContent(
      /\+15°Turn right120° TBearing$/,
    );
  });

  it('shows no date for a declination of the last day', async () => {
    await restartWithoutFix('2027-01-11T19:00:00Z');

    expect(screen.queryByText(/^Declination/)).toBeNull();
  });

  it('shows the date of an older declination', async () => {
    await restartWithoutFix('2027-01-11T21:00:00Z');

    expect(screen.getByText('Declination of 10 Jan 2027')).toBeOnTheScreen();
  });
});

describe('on bearing', () => {
  it('hides the arc and turns the marker green at 2°', async () => {
    await launchApp({ target: createBearingTarget(92) });

    expect(queryDialPart('deviation-arc')).toBeNull();
    expect(queryDialPart('bearing-marker-shape')).toHaveProp(
      'fill',
      toSvgColor('#5BE3A4'),
    );
  });

  it('still shows the arc at 3°', async () => {
    await launchApp({ target: createBearingTarget(93) });

    expect(queryDialPart('deviation-arc')).toBeOnTheScreen();
  });

  it('pulses once for a heading that oscillates at the edge of the tolerance', async () => {
    const phone = await launchApp({ target: createBearingTarget(120) });

    for (const headingDeg of [119, 117, 119, 123, 121])
      await turnPhone(phone, headingDeg);

    expect(phone.eventLog.getDetails('haptic')).toHaveLength(1);
  });

  it('does not pulse on another tab', async () => {
    const phone = await launchApp({ target: createBearingTarget(120) });
    await openTab('Settings');

    await turnPhone(phone, 120);

    expect(phone.eventLog.getDetails('haptic')).toEqual([]);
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

    expect(getGuidanceLine()).toHaveTextContent(/90° MBearing$/);
  });

  it('clears the bearing', async () => {
    await launchApp({ target: createBearingTarget(120) });

    await performAction('longpress');

    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  it('speaks the heading, its accuracy and the turn', async () => {
    await launchApp({ target: createBearingTarget(120) });

    await advanceTime(3000);

    expect(getDial()).toHaveAccessibilityValue({
      text: /^90° magnetic, ±\d°, Turn right 30°$/,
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
