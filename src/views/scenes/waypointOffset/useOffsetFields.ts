import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage, useUnitFormatter } from '~/hooks/useFormatters';
import { useSetting } from '~/hooks/useSettings';
import { MAX_OFFSET_DISTANCE_M, type Offset } from '~/lib/waypoints/offset';
import { parseBearing } from '~/lib/waypoints/parseBearing';
import { parseLengthM } from '~/lib/waypoints/parseLength';
import { joinMeasurement, UNITS } from '~/util/units';

export const useOffsetFields = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const units = UNITS[useSetting('units')];
  const { formatDistance } = useUnitFormatter();
  const [reference, setReference] = useState(useSetting('north'));
  const [unitName, setUnitName] = useState<'length' | 'distance'>('length');
  const [bearingText, setBearingText] = useState('');
  const [distanceText, setDistanceText] = useState('');

  const bearing = parseBearing(bearingText);
  const distanceM = parseLengthM(distanceText, units[unitName], language);

  const describeDistanceError = () => {
    if (distanceM === null) return t('Type a number, such as 1250 or 12.5.');
    return distanceM <= 0 || distanceM > MAX_OFFSET_DISTANCE_M
      ? t('A distance is above 0 and at most {{limit}}.', {
          limit: joinMeasurement(formatDistance(MAX_OFFSET_DISTANCE_M)),
        })
      : null;
  };
  const distanceError = describeDistanceError();

  const offset: Offset | null =
    bearing.status === 'valid' && distanceM !== null && distanceError === null
      ? { bearing: { angleDeg: bearing.bearingDeg, reference }, distanceM }
      : null;

  return {
    offset,
    bearing: {
      text: bearingText,
      setText: setBearingText,
      reference,
      setReference,
      error:
        bearing.status === 'valid'
          ? null
          : t('A bearing is between 0° and 360°.'),
    },
    distance: {
      text: distanceText,
      setText: setDistanceText,
      units,
      unitName,
      setUnitName,
      error: distanceError,
    },
  };
};
