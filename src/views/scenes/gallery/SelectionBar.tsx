import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePhotoDeletion } from '~/hooks/usePhotoDeletion';
import { BottomBar } from '~/views/components/BottomBar';
import { ProgressBar } from '~/views/components/ProgressBar';
import { ToolbarButton } from '~/views/components/ToolbarButton';

import type { GalleryActions } from './useGalleryActions';
import type { Selection } from './useSelection';

interface Props {
  selection: Selection;
  actions: GalleryActions;
}

export const SelectionBar = ({ selection, actions }: Props) => {
  const { t } = useTranslation();
  const { confirmDeletion, isDeleting, progress } = usePhotoDeletion(
    deletedIds =>
      deletedIds.length === selection.selectedCount
        ? selection.stopSelecting()
        : selection.deselectPhotos(deletedIds),
  );
  const isEmpty = selection.selectedCount === 0;

  if (isDeleting) {
    return (
      <BottomBar style={styles.progress}>
        <ProgressBar label={t('Deleting…')} fraction={progress} />
      </BottomBar>
    );
  }

  return (
    <BottomBar style={styles.buttons}>
      <ToolbarButton
        icon="share-outline"
        label={t('Export')}
        isDisabled={isEmpty}
        onPress={actions.exportSelection}
      />
      <ToolbarButton
        icon="folder-outline"
        label={t('Move to project')}
        isDisabled={isEmpty}
        onPress={actions.moveSelection}
      />
      <ToolbarButton
        icon="trash-outline"
        label={t('Delete')}
        isDestructive
        isDisabled={isEmpty}
        onPress={() => confirmDeletion(selection.listSelectedIds())}
      />
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  progress: { paddingHorizontal: 16, paddingVertical: 12 },
});
