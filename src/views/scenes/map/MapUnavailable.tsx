import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/views/components/EmptyState';

import { useHasFix } from './useHasFix';

export const MapUnavailable = ({
  onCenterOnUser,
}: {
  onCenterOnUser: () => void;
}) => {
  const { t } = useTranslation();
  const hasFix = useHasFix();

  return (
    <EmptyState
      icon="map-outline"
      title={t('Map unavailable')}
      message={t('This version has no map key. Search and sharing still work.')}
      action={
        hasFix
          ? { label: t('Use my position'), onPress: onCenterOnUser }
          : undefined
      }
    />
  );
};
