import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PhotoPages } from '~/hooks/data/photos';
import type { Photo } from '~/lib/photos/types';

import { DayHeader } from './DayHeader';
import {
  buildGridItems,
  COLUMN_COUNT,
  TILE_GAP,
  type GridItem,
} from './gridItems';
import { PhotoTile } from './PhotoTile';
import type { GalleryActions } from './useGalleryActions';
import type { Selection } from './useSelection';

interface Props {
  photos: Photo[];
  pages: PhotoPages;
  selection: Selection;
  actions: GalleryActions;
}

export const PhotoGrid = ({ photos, pages, selection, actions }: Props) => {
  const insets = useSafeAreaInsets();
  const { dayCounts, canLoadNextPage, fetchNextPage } = pages;
  const items = useMemo(() => buildGridItems(photos), [photos]);
  const photoCounts = useMemo(
    () => new Map(dayCounts?.map(day => [day.localDate, day.photoCount])),
    [dayCounts],
  );

  // The list reports its end once, possibly during a reload, so the request waits in state.
  const [photosAtEnd, setPhotosAtEnd] = useState<Photo[] | null>(null);
  useEffect(() => {
    if (photosAtEnd === photos && canLoadNextPage) void fetchNextPage();
  }, [photosAtEnd, photos, canLoadNextPage, fetchNextPage]);

  const renderTile = (
    localDate: string,
    photo: Photo | undefined,
    column: number,
  ) =>
    photo ? (
      <PhotoTile
        key={column}
        photo={photo}
        isSelecting={selection.isSelecting}
        isSelected={selection.isSelected(photo.id)}
        onPress={() => actions.pressPhoto({ id: photo.id, localDate })}
        onLongPress={() => actions.longPressPhoto({ id: photo.id, localDate })}
      />
    ) : (
      <View key={column} style={styles.emptyTile} />
    );

  const renderItem = ({ item }: { item: GridItem }) =>
    item.type === 'day' ? (
      <DayHeader
        localDate={item.localDate}
        photoCount={photoCounts.get(item.localDate)}
        selection={selection}
        actions={actions}
      />
    ) : (
      <View style={styles.row}>
        {Array.from({ length: COLUMN_COUNT }, (_, column) =>
          renderTile(item.localDate, item.photos[column], column),
        )}
      </View>
    );

  return (
    <FlashList
      testID="photo-grid"
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      onEndReached={() => setPhotosAtEnd(photos)}
      onEndReachedThreshold={1}
      // A photo that finishes saving must appear at the top, not above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingBottom: selection.isSelecting ? 0 : insets.bottom,
      }}
    />
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  emptyTile: { flex: 1 },
});
