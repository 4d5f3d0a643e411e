import { screen } from '@testing-library/react-native';
import exifr from 'exifr';

import { pressControl } from '~test/support/app';
import {
  getStampOverlay,
  launchCamera,
  listSavedPhotos,
  pinchViewfinder,
  readLatestPhoto,
  takePhoto,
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
