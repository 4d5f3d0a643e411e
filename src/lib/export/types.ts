import type { Photo } from '~/lib/photos/types';
import type { ArchiveService } from '~/services/archive';
import type { ClockService } from '~/services/clock';
import type { FileService } from '~/services/files';

export interface ExportServices {
  archive: ArchiveService;
  clock: ClockService;
  files: FileService;
  createUuid: () => string;
}

export interface ExportEntry {
  photo: Photo;
  /** The photo's file name in the archive. */
  entryName: string;
}
