import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { mediaLibraryService } from '~/device/mediaLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: async () => ({ status: 'denied', canAskAgain: false }),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

it('requests write-only access and no media permission', async () => {
  await mediaLibraryService.requestPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

it('reports a final refusal as blocked', async () => {
  expect(await mediaLibraryService.getPermission()).toBe('blocked');
});

it('adds a photo as an asset', async () => {
  await mediaLibraryService.addPhoto('file:///photos/a.jpg');

  expect(Asset.create).toHaveBeenCalledWith('file:///photos/a.jpg');
});
