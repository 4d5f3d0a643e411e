import { getLocalDate } from '~/lib/photos/photoTime';
import type { Photo } from '~/lib/photos/types';

export const COLUMN_COUNT = 3;
export const TILE_GAP = 2;

export type GridItem =
  | { type: 'day'; key: string; localDate: string }
  | { type: 'row'; key: string; localDate: string; photos: Photo[] };

// Each new page regroups all loaded photos, and formatting their dates would be most of that work.
const localDates = new WeakMap<Photo, string>();

function getCachedLocalDate(photo: Photo): string {
  const localDate = localDates.get(photo) ?? getLocalDate(photo);
  localDates.set(photo, localDate);
  return localDate;
}

/** Groups photos, sorted by day, into a header and rows for each day. */
export function buildGridItems(photos: readonly Photo[]): GridItem[] {
  const items: GridItem[] = [];

  for (const photo of photos) {
    const localDate = getCachedLocalDate(photo);
    if (items.at(-1)?.localDate !== localDate) {
      items.push({ type: 'day', key: localDate, localDate });
    }

    const lastItem = items.at(-1);
    if (lastItem?.type === 'row' && lastItem.photos.length < COLUMN_COUNT) {
      lastItem.photos.push(photo);
    } else {
      items.push({ type: 'row', key: photo.id, localDate, photos: [photo] });
    }
  }
  return items;
}
