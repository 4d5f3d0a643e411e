import type { ClockService } from '~/services/clock';
import type { FileService } from '~/services/files';

import type { PhotoRenderer } from './renderer';
import type { PhotoRepository } from './repository';

/** What saving, deleting and recovery work on. The photo store runs them one at a time. */
export interface PhotoContext {
  files: FileService;
  clock: ClockService;
  repository: PhotoRepository;
  loadRenderer(): Promise<PhotoRenderer>;
}
