import { useTranslation } from 'react-i18next';

import type { NorthReference } from '~/lib/geo/types';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth, selectLocationStatus } from '~/store/selectors';

import { useChangeSettings, useSetting } from './useSettings';

/** The north switch of Compass and Settings. */
export const useNorthReference = () => {
  const { t } = useTranslation();
  const north = useAppSelector(selectDisplayNorth);
  const isDenied = useAppSelector(selectLocationStatus) === 'denied';
  const preferredReference = useSetting('north');
  const changeSettings = useChangeSettings();
  const isTrueNorthAvailable = north.declinationDeg !== null && !isDenied;

  return {
    reference: north.reference,
    labels: { true: t('True'), magnetic: t('Magnetic') },
    isTrueNorthAvailable,
    /** True north is the stored choice, and the app has never had a fix. */
    isTrueNorthPending: preferredReference !== north.reference,

    /** Returns false when it refuses true north for lack of a location. */
    selectReference(reference: NorthReference): boolean {
      if (reference === 'true' && !isTrueNorthAvailable) return false;
      changeSettings({ north: reference });
      return true;
    },
  };
};
