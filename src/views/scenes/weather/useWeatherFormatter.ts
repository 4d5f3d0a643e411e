import { useTranslation } from 'react-i18next';

import { useLanguage, useUnitFormatter } from '~/hooks/useFormatters';
import { useSetting } from '~/hooks/useSettings';
import { formatCompassPoint } from '~/util/direction';
import {
  formatNumber,
  joinMeasurement,
  MISSING_VALUE,
  type Measurement,
} from '~/util/units';

const MM_PER_INCH = 25.4;
/** From here on a visibility is given in whole kilometres or miles. */
const GOOD_VISIBILITY_M = 2000;

/** Whole numbers, as a forecast is no more precise. */
export const useWeatherFormatter = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const isImperial = useSetting('units') === 'imperial';
  const units = useUnitFormatter();

  const formatInteger = (value: number) => formatNumber(value, 0, language);

  return {
    formatInteger,

    formatDegrees: (tempC: number | null) =>
      tempC === null
        ? MISSING_VALUE
        : `${units.formatTemperature(tempC).value}°`,

    formatPercent: (valuePct: number) =>
      t('{{percent}}%', { percent: formatInteger(valuePct) }),

    formatHeight: (heightM: number) =>
      joinMeasurement(units.formatAltitude(heightM)),

    formatWholeDistance: (distanceM: number) =>
      joinMeasurement(units.formatWholeDistance(distanceM)),

    formatVisibility: (visibilityM: number): Measurement =>
      visibilityM >= GOOD_VISIBILITY_M
        ? units.formatWholeDistance(visibilityM)
        : units.formatDistance(visibilityM),

    /** Rounds a trace up to 0.01 in, so that a bar is never labelled zero. */
    formatPrecipitation: (amountMm: number): Measurement =>
      isImperial
        ? {
            value: formatNumber(
              Math.max(amountMm / MM_PER_INCH, 0.01),
              2,
              language,
            ),
            unit: 'in',
          }
        : { value: formatNumber(amountMm, 1, language), unit: 'mm' },

    formatWindSpeed: (speedMs: number) => units.formatSpeed(speedMs, 0),

    formatWindDirection: (windDirDeg: number) =>
      t('From {{point}}', { point: formatCompassPoint(windDirDeg, t) }),
  };
};
