import type { Photo } from '~/lib/photos/types';
import type { Services } from '~/services';

export interface ShareServices extends Pick<Services, 'clock' | 'files'> {
  system: Pick<Services['system'], 'createUuid'>;
}

export type ExportServices = ShareServices &
  Pick<Services, 'archive' | 'imageResizer' | 'imaging'>;

export interface ExportEntry {
  photo: Photo;
  /** The photo's file name in the archive. */
  entryName: string;
}
