import {
  Asset,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-media-library';
import { Platform } from 'react-native';

import type { MediaLibraryService } from '~/services/mediaLibrary';

import { toPermissionStatus } from './permissions';

const IS_WRITE_ONLY = true;

// From Android 11 (API 30) adding a photo needs no permission, although the library asks for one until Android 13.
const isPermissionNeeded = () =>
  Platform.OS !== 'android' || Platform.Version < 30;

// The empty lists keep Android's READ_MEDIA_* permissions out of the request.
export const mediaLibraryService: MediaLibraryService = {
  getPermission: async () =>
    isPermissionNeeded()
      ? toPermissionStatus(await getPermissionsAsync(IS_WRITE_ONLY, []))
      : 'granted',

  requestPermission: async () =>
    toPermissionStatus(await requestPermissionsAsync(IS_WRITE_ONLY, [])),

  async addPhoto(fileUri) {
    await Asset.create(fileUri);
  },
};
