import { useTranslation } from 'react-i18next';

import { useLanguage, useUnitFormatter } from '~/hooks/useFormatters';
import { formatCompassPoint } from '~/util/direction';
import { formatNumber, joinMeasurement, MISSING_VALUE } from '~/util/units';

/** Whole numbers, as a forecast is no more precise. Every function formats null as "—". */
export const useWeatherFormatter = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatWholeDistance, formatTemperature, formatSpeed } =
    useUnitFormatter();

  const formatInteger = (value: number | null) =>
    formatNumber(value, 0, language);

  return {
    formatInteger,

    formatDegrees: (tempC: number | null) =>
      tempC === null ? MISSING_VALUE : `${formatTemperature(tempC).value}°`,

    formatPercent: (valuePct: number | null) =>
      valuePct === null
        ? MISSING_VALUE
        : t('{{percent}}%', { percent: formatInteger(valuePct) }),

    formatWholeDistance: (distanceM: number) =>
      joinMeasurement(formatWholeDistance(distanceM)),

    formatWindSpeed: (speedMs: number | null) => formatSpeed(speedMs, 0),

    formatWindDirection: (windDirDeg: number | null) =>
      windDirDeg === null
        ? MISSING_VALUE
        : t('From {{point}}', { point: formatCompassPoint(windDirDeg, t) }),
  };
};
