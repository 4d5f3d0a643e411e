import { useTranslation } from 'react-i18next';

import { useActionMenu, type MenuAction } from '~/hooks/useActionMenu';
import { useAppNavigation } from '~/hooks/useAppNavigation';

import { ActionBar } from './ActionBar';
import { useSavePosition } from './useSavePosition';

export const AddBar = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showMenu = useActionMenu();

  const typeCoordinates: MenuAction = {
    label: t('Type coordinates'),
    icon: 'keypad-outline',
    onPress: () => navigation.navigate('WaypointEditor'),
  };
  const { savePosition, isPending } = useSavePosition(typeCoordinates);

  const openAddMenu = () =>
    showMenu({
      title: t('Add place'),
      actions: [
        typeCoordinates,
        {
          label: t('Average position'),
          icon: 'locate-outline',
          onPress: () => navigation.navigate('PositionAverage'),
        },
        {
          label: t('Offset from here'),
          icon: 'resize-outline',
          onPress: () => navigation.navigate('WaypointOffset'),
        },
      ],
    });

  return (
    <ActionBar
      secondary={{
        label: t('Add'),
        icon: 'create-outline',
        onPress: openAddMenu,
      }}
      primary={{
        label: t('Save here'),
        icon: 'flag',
        isDisabled: isPending,
        onPress: savePosition,
      }}
    />
  );
};
