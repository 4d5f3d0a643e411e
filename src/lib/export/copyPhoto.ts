import { getPhotoPath } from '~/lib/photos/paths';
import type { Photo } from '~/lib/photos/types';
import type { FilePath, FileService } from '~/services/files';

/** The stored file's modification time is the capture time, and a ZIP entry records it as local time. */
export function canRevealFileTime(photo: Photo): boolean {
  return photo.isLocalTimeStamped;
}

/** Copies the photo for sharing. On iOS a native copy keeps the file's times, so only a rewrite resets them. */
export async function copyPhoto(
  files: FileService,
  photo: Photo,
  destination: FilePath,
): Promise<void> {
  const source = getPhotoPath(photo.fileName);
  if (canRevealFileTime(photo)) await files.copyFile(source, destination);
  else await files.writeFile(destination, await files.readBytes(source));
}
