import type { ClockService } from '~/services/clock';

import type { PhotoRenderer } from './renderer';
import type { PhotoRepository } from './repository';
import type { PhotoFiles } from './stepTimeout';

/** What saving, deleting and recovery work on. The photo store runs them one at a time. */
export interface PhotoContext {
  files: PhotoFiles;
  clock: ClockService;
  repository: PhotoRepository;
  loadRenderer(): Promise<PhotoRenderer>;
}
