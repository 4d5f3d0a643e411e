import { useTranslation } from 'react-i18next';

import {
  useDiscardRecording,
  useSaveRecording,
  useStartRecording,
} from '~/hooks/data/recording';
import { useActionMenu, type MenuAction } from '~/hooks/useActionMenu';
import { useGrantLocationAccess } from '~/hooks/useLocationAccess';
import { useTargetActions } from '~/hooks/useTargetActions';
import { RECORDING_TRACK_ID } from '~/lib/recording/types';
import { useAppStore } from '~/store/hooks';
import { canReceiveFixes } from '~/store/location';

export const useRecordingActions = () => {
  const { t } = useTranslation();
  const store = useAppStore();
  const showMenu = useActionMenu();
  const grantAccess = useGrantLocationAccess();
  const { setTrackTarget } = useTargetActions();
  const starting = useStartRecording();
  const saving = useSaveRecording();
  const discarding = useDiscardRecording();

  const startRecording = () => {
    const { access } = store.getState().location;
    if (canReceiveFixes(access) && access?.isPrecise) return starting.mutate();

    showMenu({
      title: t('Recording needs your precise location'),
      actions: [
        { label: t('Grant'), icon: 'location-outline', onPress: grantAccess },
      ],
    });
  };

  const discardAction: MenuAction = {
    label: t('Discard'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => discarding.mutate(),
  };

  const confirmDiscard = () =>
    showMenu({
      title: t('Discard this recording?'),
      message: t('It cannot be brought back.'),
      actions: [discardAction],
    });

  const followBack = () =>
    setTrackTarget({ id: RECORDING_TRACK_ID, name: t('Way back') }, true);

  const openMenu = () =>
    showMenu(
      store.getState().recording.hasLine
        ? {
            title: t('Your recording'),
            actions: [
              {
                label: t('Stop and save'),
                icon: 'checkmark-circle-outline',
                onPress: () => saving.mutate(),
              },
              {
                label: t('Follow back'),
                icon: 'swap-vertical',
                onPress: followBack,
              },
              { ...discardAction, onPress: confirmDiscard },
            ],
          }
        : {
            title: t('Nothing recorded yet'),
            message: t('The track begins once you have moved a few steps.'),
            actions: [discardAction],
          },
    );

  return {
    startRecording,
    saveRecording: () => saving.mutate(),
    discardRecording: discardAction.onPress,
    openMenu,
    isPending: starting.isPending || saving.isPending || discarding.isPending,
  };
};
