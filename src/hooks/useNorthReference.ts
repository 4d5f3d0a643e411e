import { useTranslation } from 'react-i18next';

import type { NorthReference } from '~/lib/geo/types';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';

import { useChangeSettings, useSetting } from './useSettings';

/** The north switch of Compass and Settings. */
export const useNorthReference = () => {
  const { t } = useTranslation();
  const north = useAppSelector(selectDisplayNorth);
  const preferredReference = useSetting('north');
  const changeSettings = useChangeSettings();

  return {
    reference: north.reference,
    labels: { true: t('True'), magnetic: t('Magnetic') },
    isTrueNorthAvailable: north.declinationDeg !== null,
    /** True north is the stored choice, and there is no fix yet. */
    isTrueNorthPending: preferredReference !== north.reference,

    /** Returns false when it refuses true north for lack of a fix. */
    selectReference(reference: NorthReference): boolean {
      if (reference === 'true' && north.declinationDeg === null) return false;
      changeSettings({ north: reference });
      return true;
    },
  };
};
