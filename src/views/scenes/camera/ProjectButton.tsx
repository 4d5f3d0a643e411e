import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { IconButton } from '~/views/components/IconButton';

import { useStampedProjectName } from './useStampedProjectName';

export const ProjectButton = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasProject = useStampedProjectName() !== null;

  return (
    <IconButton
      icon={hasProject ? 'folder' : 'folder-outline'}
      label={hasProject ? t('Change project') : t('Set project')}
      color="onPrimary"
      onPress={() => navigation.navigate('ProjectEditor')}
    />
  );
};
