import type { PermissionStatus } from './types';

/** The device's photo library, with write-only access. */
export interface MediaLibraryService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  addPhoto(fileUri: string): Promise<void>;
}
