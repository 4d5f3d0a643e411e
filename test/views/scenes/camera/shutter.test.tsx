import { screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton } from '~test/support/app';
import {
  launchCamera,
  listSavedPhotos,
  pressShutter,
  SAVE_TIME_MS,
  takePhoto,
  WITHOUT_COMPASS,
} from '~test/support/camera';
import { hangCall } from '~test/support/faults';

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
      services.geocoder.reverse = hangCall;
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
        .mockImplementationOnce(hangCall);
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
