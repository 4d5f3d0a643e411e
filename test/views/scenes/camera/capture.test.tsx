import { screen } from '@testing-library/react-native';
import exifr from 'exifr';

import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
} from '~test/support/app';
import {
  createPendingPromise,
  getStampOverlay,
  launchCamera,
  listSavedPhotos,
  pinchViewfinder,
  pressShutter,
  readLatestPhoto,
  SAVE_TIME_MS,
  takePhoto,
  WITHOUT_COMPASS,
} from '~test/support/camera';
import { decodeJpeg } from '~test/support/jpeg';

describe('a saved photo', () => {
  it('records zoom 5, the place name and the coordinates', async () => {
    const phone = await launchCamera();
    await pinchViewfinder(5);

    await takePhoto();

    expect(await listSavedPhotos(phone)).toMatchObject([
      {
        zoom: 5,
        placeName: 'Westminster Bridge Road, London',
        lat: 51.5,
        lon: -0.12,
      },
    ]);
  });

  it('carries four lines of stamp along its bottom edge', async () => {
    const phone = await launchCamera();
    await pinchViewfinder(5);

    await takePhoto();

    const { getBrightness } = await decodeJpeg(
      (await readLatestPhoto(phone)).bytes,
    );
    const hasText = (y: number) =>
      Array.from({ length: 100 }, (_, x) => getBrightness(x, y)).some(
        brightness => brightness > 180,
      );
    expect([385, 413, 431, 447, 463].map(hasText)).toEqual([
      false,
      true,
      true,
      true,
      true,
    ]);
  });

  it('has S, W and a true direction in its EXIF tags in Rio', async () => {
    const phone = await launchCamera({
      simulator: { lat: -22.9519, lon: -43.2106, headingDeg: 113 },
      settings: { north: 'true' },
    });

    await takePhoto();

    expect(
      await exifr.parse((await readLatestPhoto(phone)).bytes),
    ).toMatchObject({
      GPSLatitudeRef: 'S',
      GPSLongitudeRef: 'W',
      GPSImgDirection: expect.closeTo(90, 0),
      GPSImgDirectionRef: 'T',
    });
  });

  it('has the same altitude on screen, in its row and in its EXIF tags', async () => {
    const phone = await launchCamera({ simulator: { altM: 1000 } });

    await takePhoto();

    const { row, bytes } = await readLatestPhoto(phone);
    expect(getStampOverlay()).toHaveTextContent(/1000 m/);
    expect([row.altM, (await exifr.parse(bytes)).GPSAltitude]).toEqual([
      1000, 1000,
    ]);
  });

  it('has no position when the last fix is 10 minutes old', async () => {
    const phone = await launchCamera();
    await phone.setSimulator({
      hasGpsSignal: false,
      time: '2027-06-12T13:42:08Z',
    });

    await takePhoto();

    expect(await listSavedPhotos(phone)).toMatchObject([
      { lat: null, altM: null, placeName: null },
    ]);
  });

  it.each([2, 100])(
    'shows the hut at the same size at 20x when the maximum zoom is %dx',
    async cameraMaxZoom => {
      const phone = await launchCamera({
        simulator: { cameraMaxZoom },
        settings: { stampFields: [] },
      });
      await pinchViewfinder(20);

      await takePhoto();

      // The hut's light wall ends 82 pixels from the centre, in front of a dark hill.
      const { row, bytes } = await readLatestPhoto(phone);
      const { getBrightness } = await decodeJpeg(bytes);
      expect(row.zoom).toBe(20);
      expect(getBrightness(180 + 70, 300)).toBeGreaterThan(180);
      expect(getBrightness(180 + 96, 300)).toBeLessThan(180);
    },
  );

  it('is wider than high when the phone is held in landscape', async () => {
    const phone = await launchCamera({
      simulator: { rollDeg: -90, pitchDeg: 0 },
    });

    await takePhoto();

    expect(await listSavedPhotos(phone)).toMatchObject([
      { width: 480, height: 360 },
    ]);
  });

  it.each(['Night mode', 'Flashlight'])('is brighter with %s', async name => {
    const phone = await launchCamera({ settings: { stampFields: [] } });
    const captureBrightness = async () => {
      await takePhoto();
      const { bytes } = await readLatestPhoto(phone);
      return (await decodeJpeg(bytes)).getBrightness(180, 440);
    };
    const normalBrightness = await captureBrightness();

    await pressControl('switch', name);

    expect(await captureBrightness()).toBeGreaterThan(1.5 * normalBrightness);
  });

  it('becomes the thumbnail', async () => {
    await launchCamera();

    await takePhoto();

    expect(screen.getByTestId('latest-thumbnail')).toBeOnTheScreen();
  });
});

describe('the shutter', () => {
  it('gives feedback before the camera has answered', async () => {
    const phone = await launchCamera();

    await pressShutter();

    expect(phone.eventLog.getDetails('haptic')).toHaveLength(1);
    expect(screen.getByTestId('saving-indicator')).toBeOnTheScreen();
  });

  it('saves every press of a burst', async () => {
    const phone = await launchCamera();

    for (let index = 0; index < 6; index++) await pressShutter();
    await advanceTime(6 * SAVE_TIME_MS);

    expect(await listSavedPhotos(phone)).toHaveLength(6);
  });

  it('saves a photo, with its heading, when the tab is left at once', async () => {
    const phone = await launchCamera();

    await pressShutter();
    await openTab('Settings');
    await advanceTime(SAVE_TIME_MS);

    expect(await listSavedPhotos(phone)).toMatchObject([
      { headingDeg: expect.closeTo(90, 0) },
    ]);
  });

  it('stamps without a pause when the app is left at once', async () => {
    const phone = await launchCamera();

    await pressShutter();
    await phone.setSimulator({ isForeground: false });
    await advanceTime(100);

    expect(await listSavedPhotos(phone)).toHaveLength(1);
  });

  it('stamps the heading at the press', async () => {
    const phone = await launchCamera({ simulator: { headingDeg: 90 } });

    await pressShutter();
    await phone.setSimulator({ headingDeg: 150 });
    await advanceTime(SAVE_TIME_MS);

    expect(await listSavedPhotos(phone)).toMatchObject([
      { headingDeg: expect.closeTo(90, 0) },
    ]);
  });

  it('stamps a delayed exposure with its own heading and time', async () => {
    const phone = await launchCamera({}, ({ services: { camera } }) => {
      const { capturePhoto } = camera.controls;
      camera.controls.capturePhoto = async onExposure => {
        await new Promise(resolve => setTimeout(resolve, 2000));
        return capturePhoto(onExposure);
      };
    });
    await phone.setSimulator({ time: '2027-06-12T13:32:10Z' });

    await pressShutter();
    await phone.setSimulator({ headingDeg: 150 });
    await advanceTime(2000 + SAVE_TIME_MS);

    expect(await listSavedPhotos(phone)).toMatchObject([
      {
        headingDeg: expect.closeTo(150, 0),
        takenAt: '2027-06-12T13:32:12.050Z',
      },
    ]);
  });

  it('does not wait for the place name', async () => {
    const phone = await launchCamera({}, ({ services }) => {
      services.geocoder.reverse = createPendingPromise;
    });

    await takePhoto();

    expect(await listSavedPhotos(phone)).toMatchObject([
      { lat: 51.5, placeName: null },
    ]);
  });
});

describe('a failure', () => {
  it('names a full disk and counts the lost photos', async () => {
    const phone = await launchCamera();
    await phone.setSimulator({ isDiskFull: true });

    await takePhoto();
    await takePhoto();

    expect(screen.getByText('2 photos were not saved.')).toBeOnTheScreen();
    expect(screen.getByText('The phone’s storage is full.')).toBeOnTheScreen();
  });

  it('is reported on another tab', async () => {
    const phone = await launchCamera();
    phone.services.files.moveFile = () => Promise.reject(new Error('EIO'));

    await pressShutter();
    await openTab('Settings');
    await advanceTime(SAVE_TIME_MS);

    expect(
      screen.getByText(
        'The photo was not saved. The phone’s storage reported an error.',
      ),
    ).toBeOnTheScreen();
  });

  it('of a camera that hangs does not block the next press', async () => {
    const phone = await launchCamera(WITHOUT_COMPASS, ({ services }) => {
      jest
        .spyOn(services.camera.controls, 'capturePhoto')
        .mockImplementationOnce(createPendingPromise);
    });

    await pressShutter();
    await pressShutter();
    await advanceTime(21_000, 1000);

    expect(screen.getByText(/The camera did not deliver/)).toBeOnTheScreen();
    expect(await listSavedPhotos(phone)).toHaveLength(1);
  });

  it('to copy to the library is reported once, and keeps the photos', async () => {
    const phone = await launchCamera({
      simulator: { mediaLibraryPermission: 'blocked' },
    });
    await takePhoto();
    expect(screen.getByText('Saved in Northmark only')).toBeOnTheScreen();

    await pressButton('OK');
    await takePhoto();

    expect(screen.queryByText('Saved in Northmark only')).toBeNull();
    expect(await listSavedPhotos(phone)).toHaveLength(2);
  });
});
