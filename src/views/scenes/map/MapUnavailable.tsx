import { useTranslation } from 'react-i18next';

import { useAppSelector } from '~/store/hooks';
import { selectFix } from '~/store/selectors';
import { EmptyState } from '~/views/components/EmptyState';

export const MapUnavailable = ({
  onCenterOnUser,
}: {
  onCenterOnUser: () => void;
}) => {
  const { t } = useTranslation();
  const hasFix = useAppSelector(state => selectFix(state) !== null);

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
