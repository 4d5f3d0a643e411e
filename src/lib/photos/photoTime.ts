import { formatTime, type ZonedTime } from '~/util/time';

import type { CaptureSnapshot } from './types';

type PhotoTime = Pick<CaptureSnapshot, 'takenAt' | 'utcOffsetMinutes'>;

/** Returns the time in the zone where the photo was taken, wherever it is viewed. */
export function getLocalTime(photo: PhotoTime): ZonedTime {
  return {
    timeMs: Date.parse(photo.takenAt),
    utcOffsetMinutes: photo.utcOffsetMinutes,
  };
}

export function getGmtTime(photo: PhotoTime): ZonedTime {
  return { ...getLocalTime(photo), utcOffsetMinutes: 0 };
}

/** Returns the day under which the gallery lists the photo, as YYYY-MM-DD. */
export function getLocalDate(photo: PhotoTime): string {
  return formatTime(getLocalTime(photo), 'isoDate');
}
