import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeFormatter } from '~/hooks/useFormatters';
import { useTimeMs } from '~/hooks/useTimeMs';
import { sortByDistance } from '~/lib/waypoints/ordering';
import type { Waypoint } from '~/lib/waypoints/types';
import { SCREEN_MARGIN } from '~/util/theme';
import { MINUTE_MS } from '~/util/time';
import { Button } from '~/views/components/Button';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

import { FilterField } from './FilterField';
import { PositionStatus } from './PositionStatus';
import { SelectionBar } from './SelectionBar';
import { useMatches } from './useMatches';
import type { Selection } from './useSelection';
import { useSortOrigin } from './useSortOrigin';
import { WaypointRow, type RowHandlers } from './WaypointRow';

/** Each mounted row costs time at every fix, and the default mounts more rows off the screen than on it. */
const DRAW_DISTANCE = 100;

const getRowKey = ({ id }: Waypoint) => id;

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

interface Props extends RowHandlers {
  waypoints: Waypoint[];
  selection: Selection;
}

export const WaypointList = ({ waypoints, selection, ...handlers }: Props) => {
  const { t } = useTranslation();
  const { formatLocalTime } = useTimeFormatter();
  const today = formatLocalTime(useTimeMs(MINUTE_MS), 'isoDate');
  const listRef = useRef<FlashListRef<Waypoint>>(null);
  const { origin, isOutdated, sortFromFix, listHandlers } = useSortOrigin();
  const [query, setQuery] = useState('');

  const sorted = useMemo(
    () => sortByDistance(waypoints, origin),
    [waypoints, origin],
  );
  const matches = useMatches(sorted, query);

  const scrollToTop = () =>
    listRef.current?.scrollToOffset({ offset: 0, animated: false });

  const changeQuery = (text: string) => {
    setQuery(text);
    scrollToTop();
  };

  const sortAgain = () => {
    sortFromFix();
    scrollToTop();
  };

  return (
    <>
      <View style={styles.controls}>
        <FilterField value={query} onChange={changeQuery} />
        <PositionStatus
          describeAccurate={accuracy =>
            isOutdated
              ? t('You have moved · {{accuracy}}', { accuracy })
              : t('Nearest first · {{accuracy}}', { accuracy })
          }
          action={
            isOutdated
              ? { label: t('Sort again'), onPress: sortAgain }
              : undefined
          }
        />
      </View>
      <FlashList
        ref={listRef}
        testID="waypointList"
        data={matches}
        renderItem={({ item, index }) => (
          <WaypointRow
            waypoint={item}
            today={today}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            isSelected={selection.ids?.has(item.id)}
            {...handlers}
          />
        )}
        keyExtractor={getRowKey}
        drawDistance={DRAW_DISTANCE}
        ListEmptyComponent={<NoMatches onShowAll={() => changeQuery('')} />}
        // By default the list follows its first visible row, which would hide a nearer one above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        {...listHandlers}
      />
      {selection.ids && (
        <SelectionBar
          waypoints={waypoints}
          matches={matches}
          selection={selection}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  noMatches: { alignItems: 'center', gap: 8, padding: 32 },
});
