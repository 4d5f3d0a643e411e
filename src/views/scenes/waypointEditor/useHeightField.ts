import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage, useUnitFormatter } from '~/hooks/useFormatters';
import { useSetting } from '~/hooks/useSettings';
import { parseLengthM } from '~/lib/waypoints/parseLength';
import { joinMeasurement, UNITS } from '~/util/units';

/** Includes the deepest seabed and the highest summit. */
const MAX_HEIGHT_M = 12_000;

/** Unchanged text stands for `storedAltM` exactly, although it is rounded. */
export const useHeightField = (storedAltM: number | null) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const unit = UNITS[useSetting('units')].length;
  const { formatAltitude } = useUnitFormatter();
  const initialText =
    storedAltM === null ? '' : formatAltitude(storedAltM).value;
  const [text, setText] = useState(initialText);

  const isChanged = text.trim() !== initialText;
  const altM = isChanged ? parseLengthM(text, unit, language) : storedAltM;

  const describeError = () => {
    if (!isChanged || text.trim() === '') return null;
    if (altM === null) return t('Type a number, such as 1250 or 12.5.');
    return Math.abs(altM) > MAX_HEIGHT_M
      ? t('A height is within {{limit}} of sea level.', {
          limit: joinMeasurement(formatAltitude(MAX_HEIGHT_M)),
        })
      : null;
  };

  return { text, setText, unit, isChanged, altM, error: describeError() };
};
