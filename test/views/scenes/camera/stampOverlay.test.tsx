import { screen } from '@testing-library/react-native';

import { advanceTime } from '~test/support/app';
import {
  getStampOverlay,
  launchCamera,
  WITHOUT_COMPASS,
} from '~test/support/camera';

const PLACE_NAME = 'Westminster Bridge Road, London';
const NO_POSITION_WARNING = 'Photos taken now will have no position.';

describe('the stamp overlay', () => {
  it('shows every field', async () => {
    await launchCamera();

    for (const line of [
      PLACE_NAME,
      '51.500000, -0.120000 ±4 m · 128 m',
      /^90° E M ±\d+° · Tilt 0\.0°$/,
      '12 Jun 2027 14:32:08 +01:00 · 13:32:08 GMT',
    ]) {
      expect(screen.getByText(line)).toBeOnTheScreen();
    }
  });

  it('turns the rose to the heading', async () => {
    await launchCamera({ simulator: { headingDeg: 214 } });

    expect(
      screen.getByTestId('stamp-rose', { includeHiddenElements: true }),
    ).toHaveStyle({ transform: [{ rotate: '214deg' }] });
  });

  it('follows the settings', async () => {
    await launchCamera({
      settings: {
        stampFields: ['coordinates'],
        coordFormat: 'DMS',
        units: 'imperial',
      },
    });

    expect(getStampOverlay()).toHaveTextContent(
      '51°30′00.0″N 0°07′12.0″W ±14 ft',
    );
  });

  it('moves to the lower edge in landscape', async () => {
    await launchCamera({ simulator: { pitchDeg: 0, rollDeg: -90 } });

    expect(screen.getByTestId('upright-frame')).toHaveStyle({
      width: 520,
      height: 390,
      transform: [{ rotate: '90deg' }],
    });
  });
});

describe('warnings', () => {
  it('say that there is no fix yet', async () => {
    await launchCamera({ simulator: { hasGpsSignal: false } });

    expect(screen.getByText(NO_POSITION_WARNING)).toBeOnTheScreen();
  });

  it.each([
    ['13:32:40', /^No GPS signal for 3\d s$/],
    ['13:42:08', 'Your position is out of date'],
  ])('say at %s how the fix of 13:32:08 has aged', async (time, expected) => {
    const phone = await launchCamera();

    await phone.setSimulator({
      hasGpsSignal: false,
      time: `2027-06-12T${time}Z`,
    });
    await advanceTime(1000);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('say why a coarse fix stamps no place name', async () => {
    await launchCamera({ simulator: { accuracyM: 2000 } });

    expect(screen.getByText(/too rough for a place name/)).toBeOnTheScreen();
  });

  it('say why a camera that points down stamps no heading', async () => {
    await launchCamera({ simulator: { pitchDeg: 0 } });

    expect(screen.getByText(/Aim nearer the horizon/)).toBeOnTheScreen();
  });

  it('leave a fix alone whose timestamp is an hour from the clock', async () => {
    await launchCamera(WITHOUT_COMPASS, ({ services: { location } }) => {
      const { watchFixes } = location;
      location.watchFixes = ({ onFix, onError }) =>
        watchFixes({
          onFix: fix => onFix({ ...fix, time: fix.time - 3_600_000 }),
          onError,
        });
    });

    await advanceTime(2000, 1000);

    expect(screen.getByLabelText('GPS ±4 m')).toBeOnTheScreen();
  });

  it.each([
    { pitchDeg: 90, expectedCount: 1 },
    { pitchDeg: 0, expectedCount: 0 },
  ])(
    'report a compass fault only if a heading is stamped (pitch $pitchDeg°)',
    async ({ pitchDeg, expectedCount }) => {
      await launchCamera({ simulator: { pitchDeg, needsCalibration: true } });

      await advanceTime(1200);

      expect(screen.queryAllByText('Compass needs calibration')).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('the place name', () => {
  it('is not looked up while its field is off', async () => {
    const { geocoder } = await launchCamera({
      settings: { stampFields: ['coordinates'] },
    });

    expect(geocoder.reversedPositions).toEqual([]);
  });

  it('is looked up again only a minute after the last lookup', async () => {
    const phone = await launchCamera(WITHOUT_COMPASS);
    await phone.setSimulator({ lat: 51.502 });
    await advanceTime(2000, 1000);
    expect(phone.geocoder.reversedPositions).toHaveLength(1);

    await phone.setSimulator({ time: '2027-06-12T13:33:10Z' });
    await advanceTime(2000, 1000);

    expect(phone.geocoder.reversedPositions).toHaveLength(2);
  });

  it('is dropped 100 m from where it was looked up', async () => {
    const phone = await launchCamera(WITHOUT_COMPASS);

    await phone.setSimulator({ lat: 51.501 });
    await advanceTime(2000, 1000);

    expect(screen.queryByText(PLACE_NAME)).toBeNull();
  });

  it('is looked up on reconnecting', async () => {
    const phone = await launchCamera({ simulator: { isOnline: false } });
    expect(screen.queryByText(PLACE_NAME)).toBeNull();

    await phone.setSimulator({ isOnline: true });
    await advanceTime(100);

    expect(screen.getByText(PLACE_NAME)).toBeOnTheScreen();
  });

  it('comes from the cache when offline', async () => {
    const phone = await launchCamera(WITHOUT_COMPASS);
    await phone.setSimulator({ lat: 51.51, time: '2027-06-12T13:40:00Z' });
    await advanceTime(2000, 1000);

    await phone.setSimulator({ lat: 51.5003, isOnline: false });
    await advanceTime(2000, 1000);

    expect(screen.getByText(PLACE_NAME)).toBeOnTheScreen();
  });
});
