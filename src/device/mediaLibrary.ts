import {
  Asset,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-media-library';

import type { MediaLibraryService } from '~/services/mediaLibrary';

import { toPermissionStatus } from './permissions';

const IS_WRITE_ONLY = true;

// The empty lists keep Android's READ_MEDIA_* permissions out of the request.
export const mediaLibraryService: MediaLibraryService = {
  getPermission: async () =>
    toPermissionStatus(await getPermissionsAsync(IS_WRITE_ONLY, [])),

  requestPermission: async () =>
    toPermissionStatus(await requestPermissionsAsync(IS_WRITE_ONLY, [])),

  async addPhoto(fileUri) {
    await Asset.create(fileUri);
  },
};
