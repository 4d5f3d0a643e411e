import { useTranslation } from 'react-i18next';

import { useAppSelector } from '~/store/hooks';
import { selectLocationStatus } from '~/store/selectors';
import { EmptyState } from '~/views/components/EmptyState';

interface Props {
  isOnUser: boolean;
  onStartFollowing: () => void;
}

export const MapUnavailable = ({ isOnUser, onStartFollowing }: Props) => {
  const { t } = useTranslation();
  const hasFix = useAppSelector(selectLocationStatus) === 'available';

  return (
    <EmptyState
      icon="map-outline"
      title={t('Map unavailable')}
      message={t('This version has no map key. Search and sharing still work.')}
      action={
        hasFix && !isOnUser
          ? { label: t('Use my position'), onPress: onStartFollowing }
          : undefined
      }
    />
  );
};
