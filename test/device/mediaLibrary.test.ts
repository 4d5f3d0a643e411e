import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { mediaLibraryService } from '~/device/mediaLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: async () => ({ status: 'denied', canAskAgain: false }),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const setSystemVersion = (version: number) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

it('requests write-only access and no media permission', async () => {
  await mediaLibraryService.requestPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

it('reports a final refusal as blocked', async () => {
  setSystemVersion(29);

  expect(await mediaLibraryService.getPermission()).toBe('blocked');
});

it('needs no permission on Android from API 30', async () => {
  setSystemVersion(30);

  expect(await mediaLibraryService.getPermission()).toBe(
    Platform.OS === 'android' ? 'granted' : 'blocked',
  );
});

it('adds a photo as an asset', async () => {
  await mediaLibraryService.addPhoto('file:///photos/a.jpg');

  expect(Asset.create).toHaveBeenCalledWith('file:///photos/a.jpg');
});
