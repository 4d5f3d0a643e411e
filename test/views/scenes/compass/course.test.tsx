import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp } from '~test/support/app';
import {
  getArcEndDeg,
  getDial,
  getGuidanceLine,
  tapDial,
} from '~test/support/compass';
import { createBearingTarget } from '~test/support/storedState';

const WALKING = { speedMs: 2, courseDeg: 100, headingDeg: 300 };
const MAGNETIC_POLE = { lat: 86, lon: 140 };

const GUIDING = {
  settings: { north: 'true' },
  target: createBearingTarget(120, 'true'),
} as const;

describe('without a compass sensor', () => {
  const simulator = { ...WALKING, hasMagnetometer: false };

  it('says so, and shows the course', async () => {
    await launchApp({ simulator, settings: { north: 'true' } });

    expect(
      screen.getByText('This device has no compass sensor'),
    ).toBeOnTheScreen();
    expect(getDial()).toHaveTextContent('100°E · TGPS courseNo compass');
  });

  it('steers by the course', async () => {
    await launchApp({ ...GUIDING, simulator });

    expect(getGuidanceLine()).toHaveTextContent(/\+20°Turn right/);
  });

  it('sets a tapped bearing relative to the course', async () => {
    await launchApp({ simulator, settings: { north: 'true' } });

    await tapDial(30);

    expect(getGuidanceLine()).toHaveTextContent(/130° TBearing$/);
  });

  it('asks a stationary user to move', async () => {
    await launchApp({ ...GUIDING, simulator: { ...simulator, speedMs: 0 } });

    expect(
      screen.getByText('Start moving to steer by course.'),
    ).toBeOnTheScreen();
  });
});

describe('near the magnetic pole', () => {
  it('steers by the course', async () => {
    await launchApp({
      ...GUIDING,
      simulator: { ...WALKING, ...MAGNETIC_POLE },
    });

    expect(getGuidanceLine()).toHaveTextContent(/\+20°Turn right/);
  });

  it('draws the arc from the course', async () => {
    await launchApp({
      ...GUIDING,
      simulator: { ...WALKING, ...MAGNETIC_POLE },
    });

    await advanceTime(400);

    expect(getArcEndDeg()).toBeCloseTo(20, 0);
  });

  it('gives no turn to a stationary user', async () => {
    await launchApp({ ...GUIDING, simulator: MAGNETIC_POLE });

    expect(getGuidanceLine()).toHaveTextContent(
      /unreliable hereStart moving to steer by course.120° TBearing$/,
    );
  });
});

describe('when the magnetometer stops', () => {
  async function launchAndStopSensor() {
    const phone = await launchApp({ ...GUIDING, simulator: WALKING });
    await phone.setSimulator({ hasMagnetometer: false });
    return phone;
  }

  it('steers by the course', async () => {
    await launchAndStopSensor();

    expect(getGuidanceLine()).toHaveTextContent(/\+20°Turn right/);
  });

  it('says that the number is the course, and why', async () => {
    await launchAndStopSensor();

    expect(getDial()).toHaveTextContent('100°E · TGPS courseCompass stopped');
  });

  it('returns to the heading with the samples', async () => {
    const phone = await launchAndStopSensor();

    await phone.setSimulator({ hasMagnetometer: true });
    await advanceTime(300);

    expect(screen.getByTestId('heading')).toHaveTextContent('301°');
  });
});
