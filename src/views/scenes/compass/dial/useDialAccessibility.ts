import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent, ViewProps } from 'react-native';
import { useDebounce } from 'use-debounce';

import { useTargetActions } from '~/hooks/useTargetActions';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';

import { useDeviationDeg } from '../steering';
import type { ReadoutNote } from './useReadoutNotes';
import { useSetBearingFromDial } from './useSetBearingFromDial';

/** A screen reader repeats the focused element whenever it changes, and needs this long to finish. */
const SPEECH_INTERVAL_MS = 3000;

export const useDialAccessibility = (
  feed: HeadingFeed,
  directionDeg: number | null,
  notes: ReadoutNote[],
): ViewProps => {
  const { t } = useTranslation();
  const { reference } = useAppSelector(selectDisplayNorth);
  const deviationDeg = useDeviationDeg(feed);
  const setBearingFromDial = useSetBearingFromDial(feed);
  const { clearTarget } = useTargetActions();

  const describeDirection = () => {
    if (directionDeg === null) return null;
    return reference === 'true'
      ? t('{{degrees}}° true', { degrees: directionDeg })
      : t('{{degrees}}° magnetic', { degrees: directionDeg });
  };

  const describeDeviation = () => {
    if (deviationDeg === null) return null;
    if (deviationDeg === 0) return t('On bearing');
    return deviationDeg > 0
      ? t('Turn right {{degrees}}°', { degrees: deviationDeg })
      : t('Turn left {{degrees}}°', { degrees: -deviationDeg });
  };

  const [description] = useDebounce(
    [describeDirection(), ...notes.map(note => note.text), describeDeviation()]
      .filter(Boolean)
      .join(', '),
    SPEECH_INTERVAL_MS,
    { maxWait: SPEECH_INTERVAL_MS },
  );

  return {
    accessible: true,
    role: 'button',
    'aria-label': t('Compass dial'),
    'aria-valuetext': description,
    accessibilityActions: [
      { name: 'activate', label: t('Set the bearing to this heading') },
      { name: 'longpress', label: t('Clear bearing') },
    ],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      nativeEvent.actionName === 'activate'
        ? setBearingFromDial(0)
        : clearTarget(),
  };
};
