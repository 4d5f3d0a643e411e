import type { Photo } from '~/lib/photos/types';
import type { StampField } from '~/lib/settings/schema';

export type ExportField = StampField | 'note';

const FIELD_TESTS: Record<ExportField, (photo: Photo) => boolean> = {
  coordinates: photo => photo.lat !== null,
  placeName: photo => photo.placeName !== null,
  altitude: photo => photo.altM !== null,
  heading: photo => photo.headingDeg !== null,
  elevation: photo => photo.elevationDeg !== null,
  localTime: photo => photo.isLocalTimeStamped,
  gmt: photo => photo.isGmtStamped,
  project: photo => (photo.projectName ?? photo.stampedProjectName) !== null,
  note: photo => photo.note !== '',
};

/** Lists the fields that an export of `photos` contains, with the number of photos that have each. */
export function countPhotoFields(photos: readonly Photo[]) {
  return (Object.keys(FIELD_TESTS) as ExportField[])
    .map(field => ({
      field,
      photoCount: photos.filter(FIELD_TESTS[field]).length,
    }))
    .filter(({ photoCount }) => photoCount > 0);
}
