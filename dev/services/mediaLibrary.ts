import { DiskFullError } from '~/lib/storage/diskFull';
import type { MediaLibraryService } from '~/services/mediaLibrary';
import {
  answerPermissionPrompt,
  getPermissionStatus,
} from '~dev/simulator/permissions';
import type { Simulator } from '~dev/simulator/state';

export interface SimulatedMediaLibrary extends MediaLibraryService {
  getPhotoCount(): number;
}

export function createSimulatedMediaLibrary(
  simulator: Simulator,
): SimulatedMediaLibrary {
  let photoCount = 0;
  const getStatus = () =>
    getPermissionStatus(simulator, 'mediaLibraryPermission');

  return {
    getPermission: async () => getStatus(),

    async requestPermission() {
      answerPermissionPrompt(simulator, 'mediaLibraryPermission');
      return getStatus();
    },

    async addPhoto() {
      if (getStatus() !== 'granted') {
        throw new Error(`mediaLibraryPermission is ${getStatus()}`);
      }
      if (simulator.getState().isDiskFull) {
        throw new DiskFullError('the media library');
      }
      photoCount++;
    },

    getPhotoCount: () => photoCount,
  };
}
