import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseMenuAction,
  createTestPhone,
  pressButton,
  pressControl,
  restartApp,
  startApp,
  type TestPhone,
} from '~test/support/app';
import {
  launchCamera,
  listSavedPhotos,
  takePhoto,
  WITHOUT_COMPASS,
} from '~test/support/camera';
import { rejectCall } from '~test/support/faults';
import { createJpeg } from '~test/support/jpeg';

type Services = TestPhone['services'];

const WAITING_NOTICE = '1 photo is waiting to be saved.';

describe.each<[string, (services: Services) => jest.SpyInstance]>([
  [
    'files.moveExternalFile',
    ({ files }) => jest.spyOn(files, 'moveExternalFile'),
  ],
  ['files.readBytes', ({ files }) => jest.spyOn(files, 'readBytes')],
  ['files.writeFile', ({ files }) => jest.spyOn(files, 'writeFile')],
  [
    'imaging.runOperation',
    ({ imaging }) => jest.spyOn(imaging, 'runOperation'),
  ],
])('when %s rejects', (_name, spyOnMethod) => {
  it('the capture waits, and "Try again" saves it', async () => {
    const phone = await launchCamera(WITHOUT_COMPASS);
    const spy = spyOnMethod(phone.services).mockImplementation(rejectCall);
    await takePhoto();
    expect(screen.getByText(WAITING_NOTICE)).toBeOnTheScreen();
    spy.mockRestore();

    await pressButton('Options');
    await chooseMenuAction('Try again');

    expect(await listSavedPhotos(phone)).toMatchObject([{ lat: 51.5 }]);
  });
});

it.each(['getPermission', 'requestPermission', 'addPhoto'] as const)(
  'keeps the photo and says so when mediaLibrary.%s rejects',
  async methodName => {
    const phone = await launchCamera({
      simulator: { hasMagnetometer: false, mediaLibraryPermission: 'prompt' },
    });
    phone.services.mediaLibrary[methodName] = rejectCall;

    await takePhoto();

    expect(
      screen.getByText('The copy to the phone’s library failed.'),
    ).toBeOnTheScreen();
    expect(await listSavedPhotos(phone)).toHaveLength(1);
  },
);

it('points to the settings when the camera prompt fails', async () => {
  const { services } = await launchCamera({
    simulator: { cameraPermission: 'denied' },
  });
  services.camera.requestPermission = rejectCall;

  await pressButton('Grant');

  expect(
    screen.getByText(
      'Open the phone’s settings and allow the camera for Northmark.',
    ),
  ).toBeOnTheScreen();
});

it('says so when the camera refuses night mode', async () => {
  await launchCamera(WITHOUT_COMPASS, ({ services }) => {
    services.camera.controls.setExposureRaised = rejectCall;
  });

  await pressControl('switch', 'Night mode');

  expect(
    screen.getByText('Night mode is not available right now.'),
  ).toBeOnTheScreen();
});

describe('at start-up', () => {
  const RECOVERY_NOTICE =
    'A photo from before the app closed could not be saved.';

  async function createPhoneWithCapture() {
    const jpegBytes = await createJpeg({ width: 30, height: 40 });
    const phone = createTestPhone(WITHOUT_COMPASS);
    await phone.services.files.writeFile('photos/1.capture', jpegBytes);
    await phone.services.files.writeFile('temporary/export.zip', 'ZIP');
    return phone;
  }

  it('a capture is saved although the temporary files cannot be deleted', async () => {
    const phone = await createPhoneWithCapture();
    phone.services.files.deleteDirectory = rejectCall;

    await startApp(phone.services);

    expect(phone.services.files.listPaths()).toEqual([
      'photos/1.jpg',
      'temporary/export.zip',
      'thumbnails/1.jpg',
    ]);
  });

  it('a capture that cannot be listed is saved by the next start', async () => {
    const phone = await createPhoneWithCapture();
    const listNames = jest.spyOn(phone.services.files, 'listNames');
    listNames.mockImplementation(rejectCall);
    await startApp(phone.services);
    expect(await listSavedPhotos(phone)).toEqual([]);
    listNames.mockRestore();

    await restartApp(phone);

    expect(await listSavedPhotos(phone)).toMatchObject([{ id: '1' }]);
  });

  it('a capture that cannot be decoded is reported', async () => {
    const { services } = await createPhoneWithCapture();
    await services.files.writeFile('photos/1.capture', 'not an image');

    await startApp(services);
    await advanceTime(100);

    expect(screen.getByText(new RegExp(WAITING_NOTICE))).toBeOnTheScreen();
  });

  it('a photo without a row that cannot be decoded is reported', async () => {
    const { services } = await createPhoneWithCapture();
    await services.files.writeFile('photos/2.jpg', 'not an image');

    await startApp(services);

    expect(screen.getByText(RECOVERY_NOTICE)).toBeOnTheScreen();
  });
});
