import type { TFunction } from 'i18next';

import type { Language } from '~/lib/settings/schema';
import { formatNumber } from '~/util/units';

import type { PressureTrend } from './report';

/** Returns text such as "Falling 3.2 hPa in 3 h". */
export function describePressureChange(
  { direction, changeHpa }: PressureTrend,
  t: TFunction,
  language: Language,
): string {
  const change = formatNumber(Math.abs(changeHpa), 1, language);

  switch (direction) {
    case 'rising':
      return t('Rising {{change}} hPa in 3 h', { change });
    case 'falling':
      return t('Falling {{change}} hPa in 3 h', { change });
    case 'steady':
      return t('Steady, {{change}} hPa in 3 h', {
        change: `${changeHpa > 0 ? '+' : ''}${formatNumber(changeHpa, 1, language)}`,
      });
  }
}

export function describePressureSource(
  source: PressureTrend['source'],
  t: TFunction,
): string {
  return source === 'barometer'
    ? t('From this phone’s barometer')
    : t('From the forecast');
}

export function describePressureTrend(
  trend: PressureTrend,
  t: TFunction,
  language: Language,
): string {
  return `${describePressureChange(trend, t, language)} · ${describePressureSource(trend.source, t)}`;
}
