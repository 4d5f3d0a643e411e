import { useTranslation } from 'react-i18next';

import { useAppSelector } from '~/store/hooks';
import { selectLocationStatus } from '~/store/selectors';
import type { IconName } from '~/views/components/Icon';
import type { Action } from '~/views/components/types';

import { useGrantLocationAccess } from './useLocationAccess';

interface LocationNotice {
  icon: IconName;
  title: string;
  action?: Action;
}

/** Says why there is no fix and offers the remedy. Returns null while there is one. */
export const useLocationNotice = (): LocationNotice | null => {
  const { t } = useTranslation();
  const status = useAppSelector(selectLocationStatus);
  const grantAccess = useGrantLocationAccess();

  switch (status) {
    case 'available':
      return null;
    case 'waiting':
      return { icon: 'locate-outline', title: t('Waiting for location…') };
    case 'denied':
      return {
        icon: 'location-outline',
        title: t('Location access is off'),
        action: { label: t('Grant'), onPress: grantAccess },
      };
    case 'servicesOff':
      return {
        icon: 'location-outline',
        title: t('Location services are off'),
        action: { label: t('Turn on'), onPress: grantAccess },
      };
    case 'failed':
      return {
        icon: 'alert-circle-outline',
        title: t('Location is not responding'),
        action: { label: t('Open settings'), onPress: grantAccess },
      };
  }
};
