import { useTranslation } from 'react-i18next';

import type { Conditions } from '~/lib/weather/forecast';
import { joinMeasurement, type Measurement } from '~/util/units';

import { useWeatherFormatter } from './useWeatherFormatter';

type Field = Exclude<keyof Conditions, 'isDay'>;

interface ConditionReading extends Partial<Measurement> {
  field: Field;
  label: string;
  value: string;
}

/** Labels and formats the values of an hour or a day. A value that the model lacks is left out. */
export const useConditionReadings = () => {
  const { t } = useTranslation();
  const formatter = useWeatherFormatter();

  const listReadings = (values: Partial<Conditions>): ConditionReading[] => {
    const createReading = (
      field: Field,
      label: string,
      formatValue: (value: number) => Measurement | string,
    ) => {
      const value = values[field] ?? null;
      if (value === null) return [];

      const text = formatValue(value);
      return [
        {
          field,
          label,
          ...(typeof text === 'string' ? { value: text } : text),
        },
      ];
    };
    const formatPercent = (valuePct: number) => ({
      value: formatter.formatInteger(valuePct),
      unit: '%',
    });

    return [
      createReading('windMs', t('Wind'), formatter.formatWindSpeed),
      createReading('gustMs', t('Gusts'), formatter.formatWindSpeed),
      createReading(
        'windDirDeg',
        t('Wind direction'),
        formatter.formatWindDirection,
      ),
      createReading('humidityPct', t('Humidity'), formatPercent),
      createReading('precipitationPct', t('Precipitation'), formatPercent),
      createReading('visibilityM', t('Visibility'), formatter.formatVisibility),
      createReading(
        'freezingLevelM',
        t('Freezing level'),
        formatter.formatHeight,
      ),
    ].flat();
  };

  /** One sentence for each reading, for a screen reader. */
  const describeReadings = (values: Partial<Conditions>) =>
    listReadings(values).map(
      ({ label, value, unit }) =>
        `${label}: ${unit ? joinMeasurement({ value, unit }) : value}`,
    );

  return { listReadings, describeReadings };
};
