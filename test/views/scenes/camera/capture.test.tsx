import { fireEventAsync, screen } from '@testing-library/react-native';
import exifr from 'exifr';

import { advanceTime, pressButton, pressControl } from '~test/support/app';
import {
  getStampOverlay,
  launchCamera,
  listSavedPhotos,
  pinchViewfinder,
  readLatestPhoto,
  pressShutter,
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

  it('has the accuracy that 40 s without a signal at 10 m/s leave', async () => {
    const phone = await launchCamera({
      simulator: { hasMagnetometer: false, speedMs: 10 },
    });
    await advanceTime(3000, 1000);
    await phone.setSimulator({ hasGpsSignal: false });
    await advanceTime(40_000, 10_000);

    await takePhoto();

    const { row, bytes } = await readLatestPhoto(phone);
    expect(getStampOverlay()).toHaveTextContent(/±4[01]\d m/);
    expect(row.accuracyM).toBeCloseTo(409, -1.3);
    expect((await exifr.parse(bytes)).GPSHPositioningError).toBeCloseTo(
      409,
      -1.3,
    );
  });

  it('has no heading when a magnet has turned it by 72°', async () => {
    const phone = await launchCamera({
      simulator: { headingDeg: 247, interferenceUt: 60 },
    });
    await advanceTime(1500, 500);

    await takePhoto();

    const { row, bytes } = await readLatestPhoto(phone);
    expect(screen.getByText('Heading too rough to stamp')).toBeOnTheScreen();
    expect(row.headingDeg).toBeNull();
    expect(await exifr.parse(bytes)).not.toHaveProperty('GPSImgDirection');
  });

  it('names no street with a fix of ±2000 m', async () => {
    const phone = await launchCamera(WITHOUT_COMPASS);
    await phone.setSimulator({ accuracyM: 2000 });
    await advanceTime(1000, 1000);

    await takePhoto();

    expect(await listSavedPhotos(phone)).toMatchObject([
      { accuracyM: 2000, placeName: null },
    ]);
  });

  it('has the elevation angle in its row and its EXIF tags', async () => {
    const phone = await launchCamera({ simulator: { pitchDeg: 102.4 } });

    await takePhoto();

    const { row, bytes } = await readLatestPhoto(phone);
    expect(row.elevationDeg).toBeCloseTo(12.4, 1);
    expect((await exifr.parse(bytes)).CameraElevationAngle).toBeCloseTo(
      12.4,
      1,
    );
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

    expect(await captureBrightness()).toBeGreaterThan(1.2 * normalBrightness);
  });

  it('becomes the thumbnail', async () => {
    await launchCamera();

    await takePhoto();

    expect(screen.getByTestId('latest-thumbnail')).toBeOnTheScreen();
  });
});

describe('the note button', () => {
  const NAME = 'Note on the last photo';

  it('saves a note on the last photo and returns to the viewfinder', async () => {
    const phone = await launchCamera(WITHOUT_COMPASS);
    await takePhoto();
    await takePhoto();

    await pressButton(NAME);
    await fireEventAsync.changeText(
      screen.getByLabelText('Note on this photo'),
      'Crack',
    );
    await pressButton('Save');
    await advanceTime(300);

    expect(await listSavedPhotos(phone)).toMatchObject([
      { note: 'Crack' },
      { note: '' },
    ]);
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('waits while the last photo is being saved', async () => {
    await launchCamera(WITHOUT_COMPASS);
    await takePhoto();

    await pressShutter();

    expect(screen.getByRole('button', { name: NAME })).toBeDisabled();
  });
});
