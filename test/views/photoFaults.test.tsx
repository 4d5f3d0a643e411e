import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createTestPhone,
  pressButton,
  pressControl,
  startApp,
  type TestPhone,
} from '~test/support/app';
import {
  launchCamera,
  listSavedPhotos,
  takePhoto,
  WITHOUT_COMPASS,
} from '~test/support/camera';
import { FAULTS, rejectCall, type FaultyCall } from '~test/support/faults';
import { launchGallery, PROJECT_PHOTOS } from '~test/support/gallery';

type InjectFault = (services: TestPhone['services'], call: FaultyCall) => void;

const SAVE_TIMEOUT_MS = 21_000;
const EXPORT_TIMEOUT_MS = 61_000;
const LIBRARY_TIMEOUT_MS = 121_000;

describe.each(FAULTS)('a call that %s', (_faultName, call) => {
  it.each<[string, InjectFault]>([
    [
      'files.moveExternalFile',
      ({ files }, fault) => (files.moveExternalFile = fault),
    ],
    ['files.readBytes', ({ files }, fault) => (files.readBytes = fault)],
    ['imaging.loadSkia', ({ imaging }, fault) => (imaging.loadSkia = fault)],
    [
      'imaging.loadStampFonts',
      ({ imaging }, fault) => (imaging.loadStampFonts = fault),
    ],
  ])('%s: says that the photo was not saved', async (_name, injectFault) => {
    await launchCamera(WITHOUT_COMPASS, ({ services }) =>
      injectFault(services, call),
    );

    await takePhoto();
    await advanceTime(SAVE_TIMEOUT_MS, 3000);

    expect(screen.getByText('The photo was not saved.')).toBeOnTheScreen();
  });

  it.each(['getPermission', 'requestPermission'] as const)(
    'mediaLibrary.%s: keeps the photo and says so',
    async methodName => {
      const phone = await launchCamera({
        simulator: {
          hasMagnetometer: false,
          hasGpsSignal: false,
          mediaLibraryPermission: 'prompt',
        },
      });
      phone.services.mediaLibrary[methodName] = call;

      await takePhoto();
      await advanceTime(LIBRARY_TIMEOUT_MS, 11_000);

      expect(
        screen.getByText('The copy to the phone’s library failed.'),
      ).toBeOnTheScreen();
      expect(await listSavedPhotos(phone)).toHaveLength(1);
    },
  );

  it.each(['copyFile', 'getFreeSpaceBytes'] as const)(
    'files.%s: says that the export failed',
    async methodName => {
      const phone = await launchGallery(PROJECT_PHOTOS);
      await pressButton('Export day: Today');
      await advanceTime(200);
      phone.services.files[methodName] = call;

      await pressButton('Export and share');
      await advanceTime(EXPORT_TIMEOUT_MS, 10_000);

      expect(
        screen.getByText('The export failed. Your photos are unchanged.'),
      ).toBeOnTheScreen();
    },
  );
});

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
  await launchCamera({}, ({ services }) => {
    services.camera.controls.setExposureRaised = rejectCall;
  });

  await pressControl('switch', 'Night mode');

  expect(
    screen.getByText('Night mode is not available right now.'),
  ).toBeOnTheScreen();
});

it('reports a waiting capture that start-up cannot save', async () => {
  const { services } = createTestPhone();
  await services.files.writeFile('photos/1.capture', 'not an image');
  await services.files.writeFile('photos/1.pending', '{');

  await startApp(services);

  expect(
    screen.getByText('A photo from before the app closed could not be saved.'),
  ).toBeOnTheScreen();
});
