import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressControl,
} from '~test/support/app';
import {
  getDial,
  getGuidanceLine,
  getMarkerDeg,
  getRotationDeg,
  queryDialPart,
  SEATTLE,
  turnPhone,
} from '~test/support/compass';
import { createBearingTarget } from '~test/support/storedState';

const getHeading = () => screen.getByTestId('heading');

describe('heading', () => {
  it('shows degrees, the compass point, the reference and the accuracy', async () => {
    await launchApp({ simulator: { headingDeg: 247 } });

    expect(getDial()).toHaveTextContent(/^247°WSW · M±\d+°$/);
  });

  it.each([
    ['tilted', { pitchDeg: 25, rollDeg: 30 }],
    ['upright', { pitchDeg: 90 }],
    ['in landscape', { headingDeg: 180, rollDeg: 90 }],
  ])('reads east on a phone held %s', async (_pose, simulator) => {
    await launchApp({ simulator });

    expect(getHeading()).toHaveTextContent('90°');
  });

  it('shows 359.6° as 0°', async () => {
    await launchApp({ simulator: { headingDeg: 359.6 } });

    expect(getHeading()).toHaveTextContent('0°');
  });

  it('turns the dial by 2° from 359° to 1°', async () => {
    const phone = await launchApp({ simulator: { headingDeg: 359 } });
    const startDeg = getRotationDeg('dial-rose');

    await turnPhone(phone, 1);

    expect(getRotationDeg('dial-rose') - startDeg).toBeCloseTo(-2, 1);
  });

  it('keeps the items on the dial upright', async () => {
    await launchApp({ simulator: { headingDeg: 40 } });

    expect(getRotationDeg('sun-marker') + getRotationDeg('sun-layer')).toBe(0);
  });

  it('follows a turn at once with gyroscope assist', async () => {
    const phone = await launchApp();

    await turnPhone(phone, 150);

    expect(getHeading()).toHaveTextContent('150°');
  });

  it('trails a turn with gyroscope assist off', async () => {
    const phone = await launchApp({ settings: { gyroscopeAssist: false } });

    await turnPhone(phone, 150);

    expect(getHeading()).toHaveTextContent(/^1[23]\d°$/);
  });

  it.each([
    ['upright', 90, 1],
    ['flat', 0, 0],
  ])(
    'names the camera direction only when upright: %s',
    async (_pose, pitchDeg, expectedCount) => {
      await launchApp({ simulator: { pitchDeg } });

      expect(screen.queryAllByText('Camera direction')).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('north reference', () => {
  it('adds the declination and changes the suffix when switched to true', async () => {
    await launchApp({ simulator: { ...SEATTLE, headingDeg: 355 } });

    await pressButton('North: Magnetic');

    expect(getDial()).toHaveTextContent(/^10°N · T±\d+°$/);
  });

  it('stays magnetic, with a note, when location is denied', async () => {
    await launchApp({ simulator: { locationPermission: 'blocked' } });

    await pressButton('North: Magnetic');

    expect(screen.getByText('True north needs location')).toBeOnTheScreen();
    expect(screen.getByText('E · M')).toBeOnTheScreen();
  });

  it('shows a stored "true" as magnetic until the first fix', async () => {
    const phone = await launchApp({
      settings: { north: 'true' },
      simulator: { hasGpsSignal: false },
    });
    expect(screen.getByText('True north needs location')).toBeOnTheScreen();
    expect(screen.getByText('E · M')).toBeOnTheScreen();

    await phone.setSimulator({ hasGpsSignal: true });
    await advanceTime(1000);

    expect(screen.getByText('E · T')).toBeOnTheScreen();
  });

  it('converts the bearing when switched to magnetic', async () => {
    await launchApp({
      simulator: SEATTLE,
      settings: { north: 'true' },
      target: createBearingTarget(120, 'true'),
    });

    await pressButton('North: True');

    expect(getGuidanceLine()).toHaveTextContent(/105° MBearing$/);
  });

  it('converts the course when switched to magnetic', async () => {
    await launchApp({
      simulator: { ...SEATTLE, speedMs: 2, courseDeg: 120 },
      settings: { north: 'true' },
    });

    await pressButton('North: True');

    expect(screen.getByLabelText('Course: 105° M')).toBeOnTheScreen();
  });

  it('shifts the sun marker by the declination when switched to magnetic', async () => {
    await launchApp({ simulator: SEATTLE, settings: { north: 'true' } });
    const trueAzimuthDeg = getMarkerDeg('sun');

    await pressButton('North: True');
    await advanceTime(300);

    expect(trueAzimuthDeg - getMarkerDeg('sun')).toBeCloseTo(14.8, 1);
  });

  it('shows a true heading with the clock in 2031', async () => {
    await launchApp({
      simulator: { ...SEATTLE, time: '2031-06-01T12:00:00Z' },
      settings: { north: 'true' },
    });

    expect(getHeading()).toHaveTextContent('104°');
  });
});

describe('sun and moon', () => {
  it('draws the sun filled by day', async () => {
    await launchApp();

    expect(queryDialPart('sun-filled')).toBeOnTheScreen();
  });

  it('draws the sun hollow below the horizon', async () => {
    await launchApp({ simulator: { time: '2027-06-12T23:30:00Z' } });

    expect(queryDialPart('sun-hollow')).toBeOnTheScreen();
  });

  it('gives the azimuth and elevation as figures', async () => {
    await launchApp({ settings: { north: 'true' } });

    expect(
      screen.getByLabelText('Sun: azimuth 221° T, elevation 57°'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Moon: azimuth 102° T, elevation 1°'),
    ).toBeOnTheScreen();
  });

  it.each([
    [221, 20],
    [240, 0],
  ])(
    'keeps a bearing marker at %d° clear of the sun by moving it %d pt inward',
    async (bearingDeg, translateY) => {
      await launchApp({ target: createBearingTarget(bearingDeg, 'true') });

      expect(queryDialPart('bearing-marker')).toHaveAnimatedStyle({
        transform: [{ translateY }],
      });
    },
  );

  it('hides both markers when switched off', async () => {
    await launchApp();

    await pressControl('switch', 'Sun/Moon');

    expect([queryDialPart('sun-marker'), queryDialPart('moon-marker')]).toEqual(
      [null, null],
    );
  });
});

describe('power', () => {
  it('keeps the screen awake only while Compass is in front', async () => {
    const { services } = await launchApp();
    expect(services.display.isKeptAwake).toBe(true);

    await openTab('Settings');

    expect(services.display.isKeptAwake).toBe(false);
  });

  it('releases the heading feed on another tab', async () => {
    const { services } = await launchApp();

    await openTab('Settings');
    await advanceTime(30_000, 5000);

    expect(services.motion.getSubscriberCount()).toBe(0);
  });

  it('shows the new heading after a turn in the background', async () => {
    const phone = await launchApp();
    await phone.setSimulator({ isForeground: false });
    await advanceTime(1000);

    await phone.setSimulator({ isForeground: true, headingDeg: 200 });
    await advanceTime(100);

    expect(getHeading()).toHaveTextContent('200°');
  });
});
