import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '~/hooks/useFormatters';
import { useReadPosition } from '~/hooks/usePositionReading';
import { useSetting } from '~/hooks/useSettings';
import { formatCoordinatesWithFallback } from '~/lib/geo/formatCoordinates';
import { parseCoordinates } from '~/lib/geo/parseCoordinates';
import type { Position } from '~/lib/geo/types';
import { describeCoordinateError } from '~/util/coordinateError';

/** Unchanged text stands for `stored` exactly, although it shows fewer digits. */
export const useCoordinatesField = (stored: Position | undefined) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const coordFormat = useSetting('coordFormat');
  const readPosition = useReadPosition();
  // A later fix must not reorder the choices.
  const [near] = useState(() => stored ?? readPosition());
  const initialText = stored
    ? formatCoordinatesWithFallback(stored, coordFormat)
    : '';
  const [text, setText] = useState(initialText);
  const [choice, setChoice] = useState<Position | null>(null);

  const isChanged = text.trim() !== initialText;
  const result = useMemo(
    () => parseCoordinates(text, { language, near }),
    [text, language, near],
  );

  const getPosition = () => {
    if (!isChanged) return stored ?? null;
    return result.status === 'valid' ? result.position : choice;
  };

  const describeError = () => {
    if (getPosition() || result.status === 'valid') return null;
    if (text.trim() === '') return t('Type or paste the coordinates.');
    return result.status === 'ambiguous'
      ? t('Choose one of the positions below.')
      : describeCoordinateError(result, t);
  };

  return {
    text,
    isChanged,
    position: getPosition(),
    error: describeError(),
    /** The positions that the text can mean, if there are several. */
    choices: isChanged && result.status === 'ambiguous' ? result.positions : [],
    choosePosition: setChoice,
    changeText(nextText: string) {
      setText(nextText);
      setChoice(null);
    },
  };
};
