import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePhotoDeletion } from '~/hooks/usePhotoDeletion';
import { useTheme } from '~/hooks/useTheme';
import { BottomBar } from '~/views/components/BottomBar';
import { Button } from '~/views/components/Button';
import { ProgressBar } from '~/views/components/ProgressBar';

import type { Selection } from './useSelection';

interface Props {
  selection: Selection;
  onExport: () => void;
}

export const SelectionBar = ({ selection, onExport }: Props) => {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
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
    <BottomBar style={[styles.buttons, hasLargeText && styles.stacked]}>
      <Button
        variant="secondary"
        icon="trash-outline"
        label={t('Delete')}
        isDisabled={isEmpty}
        onPress={() => confirmDeletion(selection.listSelectedIds())}
        style={!hasLargeText && styles.button}
      />
      <Button
        icon="share-outline"
        label={t('Export')}
        isDisabled={isEmpty}
        onPress={onExport}
        style={!hasLargeText && styles.button}
      />
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  stacked: { flexDirection: 'column' },
  button: { flex: 1 },
  progress: { paddingHorizontal: 16, paddingVertical: 13 },
});
