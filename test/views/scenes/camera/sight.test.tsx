import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, pressButton, pressControl } from '~test/support/app';
import { launchCamera, pinchViewfinder } from '~test/support/camera';
import { START_TIME, type LaunchOptions } from '~test/support/storedState';

const HIDDEN = { includeHiddenElements: true };

async function launchSight(options: LaunchOptions = {}) {
  const phone = await launchCamera(options);
  await pressControl('switch', 'Sight');
  return phone;
}

const getStyle = (testId: string) =>
  getAnimatedStyle(screen.getByTestId(testId, HIDDEN) as never) as {
    opacity?: number;
    transform?: { translateX?: number; rotate?: string }[];
  };

const getTransform = (testId: string) => getStyle(testId).transform?.[0];

const withBearing = (bearingDeg: number): LaunchOptions => ({
  target: {
    kind: 'bearing',
    bearingDeg,
    reference: 'magnetic',
    setAt: START_TIME,
  },
});

it('is off until it is switched on', async () => {
  await launchCamera();

  expect(screen.queryByTestId('level-line', HIDDEN)).toBeNull();
});

it('shows the azimuth with its accuracy', async () => {
  await launchSight({ simulator: { headingDeg: 214 } });

  expect(screen.getByLabelText(/^Azimuth, 214° M, ±\d+°$/)).toBeOnTheScreen();
});

it('shows the elevation angle with its slope', async () => {
  await launchSight({ simulator: { pitchDeg: 102.4 } });

  expect(screen.getByLabelText('Tilt, +12.4°, 22% slope')).toBeOnTheScreen();
});

it('gives no azimuth or bearing when the camera points down', async () => {
  await launchSight({ simulator: { pitchDeg: 10 } });

  expect(screen.getByLabelText('Azimuth, —, Too steep')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Set bearing' })).toBeNull();
});

it('says that the compass sensor is missing', async () => {
  await launchSight({ simulator: { hasMagnetometer: false } });

  expect(
    screen.getByText('This device has no compass sensor'),
  ).toBeOnTheScreen();
});

describe('the tape', () => {
  it.each([
    { zoom: 1, azimuthDeg: 110, expected: 142 },
    { zoom: 5, azimuthDeg: 88, expected: -68 },
    { zoom: 30, azimuthDeg: 90.5, expected: 102 },
  ])(
    'draws $azimuthDeg° at $expected pt when facing 90° at $zoom x',
    async ({ zoom, azimuthDeg, expected }) => {
      await launchSight();

      await pinchViewfinder(zoom);
      await advanceTime(100);

      expect(getTransform(`tape-${azimuthDeg}`)?.translateX).toBeCloseTo(
        expected,
        0,
      );
    },
  );

  it.each([
    { rollDeg: -90, azimuthDeg: 110 },
    { rollDeg: 90, azimuthDeg: 290 },
  ])(
    'has the same scale and direction in landscape at a roll of $rollDeg°',
    async ({ rollDeg, azimuthDeg }) => {
      await launchSight({ simulator: { headingDeg: 0, pitchDeg: 0, rollDeg } });

      expect(getTransform(`tape-${azimuthDeg}`)?.translateX).toBeCloseTo(
        142,
        0,
      );
    },
  );

  it('marks the target', async () => {
    await launchSight(withBearing(70));

    expect(getTransform('tape-target')?.translateX).toBeCloseTo(-142, 0);
  });

  it('points to a target beyond its end', async () => {
    await launchSight(withBearing(200));

    expect(getStyle('tape-arrow-right').opacity).toBe(1);
    expect(getStyle('tape-arrow-left').opacity).toBe(0);
  });

  it('marks the sun', async () => {
    // The sun is at 220° true, which is 219° magnetic.
    await launchSight({ simulator: { headingDeg: 219 } });

    expect(getTransform('tape-sun')?.translateX).toBeCloseTo(0, -1);
  });
});

it.each([
  { pose: 'portrait', pitchDeg: 90, rollDeg: 0, expectedDeg: 0 },
  {
    pose: 'portrait, turned clockwise',
    pitchDeg: 80,
    rollDeg: 90,
    expectedDeg: -10,
  },
  { pose: 'landscape', pitchDeg: 0, rollDeg: -90, expectedDeg: 0 },
  {
    pose: 'landscape, turned clockwise',
    pitchDeg: 10,
    rollDeg: -90,
    expectedDeg: -10,
  },
  {
    pose: 'the other landscape, turned anticlockwise',
    pitchDeg: 10,
    rollDeg: 90,
    expectedDeg: 10,
  },
])(
  'turns the level line by $expectedDeg° in $pose',
  async ({ pitchDeg, rollDeg, expectedDeg }) => {
    await launchSight({ simulator: { pitchDeg, rollDeg } });

    expect(parseFloat(getTransform('level-line')?.rotate ?? '')).toBeCloseTo(
      expectedDeg,
      0,
    );
  },
);

it('turns the level line as the phone rolls', async () => {
  const phone = await launchSight({ simulator: { pitchDeg: 0, rollDeg: -90 } });

  await phone.setSimulator({ pitchDeg: 10 });
  await advanceTime(2000);

  expect(parseFloat(getTransform('level-line')?.rotate ?? '')).toBeCloseTo(
    -10,
    0,
  );
});

it('hands the azimuth to Compass', async () => {
  const phone = await launchSight({ simulator: { headingDeg: 214 } });

  await pressButton('Set bearing');

  expect(screen.getByText('On bearing')).toBeOnTheScreen();
  expect([...phone.storedTexts.values()].join()).toContain(
    'bearingDeg\\":214,',
  );
});
