import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/es';
import 'moment/locale/fr';

import type { Language } from '~/lib/settings/schema';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const TIME_PATTERNS = {
  time: 'HH:mm',
  timeWithSeconds: 'HH:mm:ss',
  utcOffset: 'Z',
  weekday: 'ddd',
  dayMonth: 'D MMM',
  weekdayDayMonth: 'ddd D MMM',
  date: 'D MMM YYYY',
  weekdayDate: 'ddd D MMM YYYY',
  isoDate: 'YYYY-MM-DD',
  isoDateTime: 'YYYY-MM-DDTHH:mm:ssZ',
  exifDateTime: 'YYYY:MM:DD HH:mm:ss',
  fileName: 'YYYY-MM-DD_HH-mm-ss',
};

export type TimeStyle = keyof typeof TIME_PATTERNS;

/** An instant and the UTC offset at which to show it. */
export interface ZonedTime {
  timeMs: number;
  utcOffsetMinutes: number;
}

export function formatTime(
  { timeMs, utcOffsetMinutes }: ZonedTime,
  style: TimeStyle,
  language: Language = 'en',
): string {
  const pattern = TIME_PATTERNS[style];
  return moment(timeMs)
    .utcOffset(utcOffsetMinutes)
    .locale(language)
    .format(language === 'de' ? pattern.replace('D MMM', 'D. MMM') : pattern);
}

export function isSameDay(first: ZonedTime, second: ZonedTime): boolean {
  return formatTime(first, 'isoDate') === formatTime(second, 'isoDate');
}
