import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useExportGpx } from '~/hooks/data/gpx';
import { useDeleteWaypoints } from '~/hooks/data/waypoints';
import type { Waypoint } from '~/lib/waypoints/types';
import { BottomBar } from '~/views/components/BottomBar';
import { ToolbarButton } from '~/views/components/ToolbarButton';

import type { Selection } from './useSelection';

interface Props {
  waypoints: readonly Waypoint[];
  /** The waypoints that pass the filter, to which "Select all" applies. */
  matches: readonly Waypoint[];
  selection: Selection;
}

export const SelectionBar = ({ waypoints, matches, selection }: Props) => {
  const { t } = useTranslation();
  const { exportGpx, isExporting } = useExportGpx();
  const { mutate: deleteWaypoints, isPending } = useDeleteWaypoints();

  const isSelected = ({ id }: Waypoint) => selection.ids?.has(id);
  const selected = waypoints.filter(isSelected);
  const isDisabled = selected.length === 0 || isExporting || isPending;

  return (
    <BottomBar style={styles.bar}>
      {selected.length > 0 && matches.every(isSelected) ? (
        <ToolbarButton
          icon="ellipse-outline"
          label={t('Select none')}
          onPress={() => selection.selectOnly([])}
        />
      ) : (
        <ToolbarButton
          icon="checkmark-done-outline"
          label={t('Select all shown')}
          onPress={() => selection.selectOnly(matches)}
        />
      )}
      <ToolbarButton
        icon="share-outline"
        label={t('Export GPX')}
        isDisabled={isDisabled}
        onPress={() => exportGpx({ waypoints: selected })}
      />
      <ToolbarButton
        icon="trash-outline"
        label={t('Delete')}
        isDestructive
        isDisabled={isDisabled}
        onPress={() =>
          deleteWaypoints(selected, { onSuccess: selection.stopSelecting })
        }
      />
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingVertical: 4 },
});
