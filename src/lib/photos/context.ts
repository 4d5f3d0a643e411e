import type { Services } from '~/services';

import type { PhotoRepository } from './repository';

/** What saving, deleting and recovery work on. The photo queue runs them one at a time. */
export interface PhotoContext extends Pick<
  Services,
  'files' | 'clock' | 'imaging'
> {
  repository: PhotoRepository;
}
