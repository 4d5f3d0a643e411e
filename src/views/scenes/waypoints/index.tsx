import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTracks } from '~/hooks/data/tracks';
import { useWaypoints } from '~/hooks/data/waypoints';
import { SCREEN_MARGIN } from '~/util/theme';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { SegmentedControl } from '~/views/components/SegmentedControl';
import { TrackList } from '~/views/scenes/tracks/TrackList';

import { AddBar } from './AddBar';
import { SavedWaypoints } from './SavedWaypoints';
import { useSelection } from './useSelection';
import { useWaypointsHeader } from './useWaypointsHeader';

type ListName = 'waypoints' | 'tracks';

const formatLabel = (name: string, count: number | undefined) =>
  count ? `${name} · ${count}` : name;

export const WaypointsScene = () => {
  const { t } = useTranslation();
  const [listName, setListName] = useState<ListName>('waypoints');
  const waypointCount = useWaypoints().data?.length;
  const trackCount = useTracks().data?.length;
  const selection = useSelection();
  useWaypointsHeader(
    selection,
    listName === 'waypoints' && Boolean(waypointCount),
  );

  const switchList = (name: ListName) => {
    selection.stopSelecting();
    setListName(name);
  };

  return (
    <>
      <SegmentedControl
        label={t('Places and tracks')}
        options={[
          {
            value: 'waypoints',
            label: formatLabel(t('Places'), waypointCount),
          },
          { value: 'tracks', label: formatLabel(t('Tracks'), trackCount) },
        ]}
        selectedValue={listName}
        onSelect={switchList}
        maxFontScale={MAX_BAR_FONT_SCALE}
        style={styles.switch}
      />
      {listName === 'tracks' ? (
        <TrackList />
      ) : (
        <>
          <SavedWaypoints selection={selection} />
          {!selection.ids && <AddBar />}
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  switch: { marginHorizontal: SCREEN_MARGIN, marginTop: 8 },
});
