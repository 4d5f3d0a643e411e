import { useTranslation } from 'react-i18next';

import { describeReading } from '~/lib/location/describeReading';
import type { PositionReading } from '~/lib/location/reading';

import { useUnitFormatter } from './useFormatters';
import { useRuntime } from './useRuntime';

/** Returns `readPosition`, which gives the reading at the moment of an action. Screens use `selectPositionReading`. */
export const useReadPosition = () => useRuntime().fixPipeline.readPosition;

/** Returns a function that gives "±4 m", or "±4 m · 3 min ago" for a stale reading. */
export const useDescribeReading = () => {
  const { t } = useTranslation();
  const unitFormatter = useUnitFormatter();

  return (reading: PositionReading) =>
    describeReading(reading, unitFormatter, t);
};
