import type { TFunction } from 'i18next';

/** Returns "45 s", "12 min", "3 h 5 min" or "2 d". */
export function formatDuration(durationS: number, t: TFunction): string {
  const seconds = Math.round(durationS);
  if (seconds < 60) return t('{{seconds}} s', { seconds });

  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return t('{{minutes}} min', { minutes });

  const hours = Math.floor(minutes / 60);
  return hours < 48
    ? t('{{hours}} h {{minutes}} min', { hours, minutes: minutes % 60 })
    : t('{{days}} d', { days: Math.round(minutes / 60 / 24) });
}
