import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { filterByName, sortByDistance } from '~/lib/waypoints/ordering';
import type { Waypoint } from '~/lib/waypoints/types';
import { Button } from '~/views/components/Button';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

import { ADD_BUTTONS_CLEARANCE } from './AddButtons';
import { FilterField } from './FilterField';
import { ListStatus } from './ListStatus';
import { useSortOrigin } from './useSortOrigin';
import { WaypointCard } from './WaypointCard';

/** Each mounted row costs time at every fix, and the default mounts more rows off the screen than on it. */
const DRAW_DISTANCE = 100;

const getRowKey = ({ id }: Waypoint) => id;

interface RowProps {
  waypoint: Waypoint;
  onPress: (waypoint: Waypoint) => void;
}

const Row = memo(function Row({ waypoint, onPress }: RowProps) {
  return (
    <Touchable onPress={() => onPress(waypoint)} style={styles.row}>
      <WaypointCard waypoint={waypoint} />
    </Touchable>
  );
});

/** At the top of the list, where the keyboard does not cover it. */
const NoMatches = ({ onShowAll }: { onShowAll: () => void }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.noMatches}>
      <Icon name="search-outline" size={40} color="textMuted" />
      <Text variant="title" align="center" role="heading">
        {t('No matching places')}
      </Text>
      <Button variant="text" label={t('Show all places')} onPress={onShowAll} />
    </View>
  );
};

interface Props {
  waypoints: Waypoint[];
  onPressWaypoint: RowProps['onPress'];
}

export const WaypointList = ({ waypoints, onPressWaypoint }: Props) => {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Waypoint>>(null);
  const { origin, listHandlers } = useSortOrigin();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const sorted = useMemo(
    () => sortByDistance(waypoints, origin),
    [waypoints, origin],
  );
  const matches = useMemo(
    () => filterByName(sorted, deferredQuery),
    [sorted, deferredQuery],
  );

  const changeQuery = (text: string) => {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <>
      <View style={styles.controls}>
        <FilterField value={query} onChange={changeQuery} />
        <ListStatus count={matches.length} />
      </View>
      <FlashList
        ref={listRef}
        testID="waypointList"
        data={matches}
        renderItem={({ item }) => (
          <Row waypoint={item} onPress={onPressWaypoint} />
        )}
        keyExtractor={getRowKey}
        drawDistance={DRAW_DISTANCE}
        ListEmptyComponent={<NoMatches onShowAll={() => changeQuery('')} />}
        // By default the list follows its first visible row, which would hide a nearer one above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingBottom: insets.bottom + ADD_BUTTONS_CLEARANCE,
        }}
        {...listHandlers}
      />
    </>
  );
};

const styles = StyleSheet.create({
  controls: { paddingHorizontal: 12, paddingTop: 12 },
  noMatches: { alignItems: 'center', gap: 8, padding: 32 },
  row: { marginHorizontal: 12, marginBottom: 8 },
});
