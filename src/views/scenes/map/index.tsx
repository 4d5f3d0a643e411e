import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useTheme } from '~/hooks/useTheme';
import { useWaypoints } from '~/hooks/useWaypoints';
import { findWaypointAt } from '~/lib/map/mapState';
import type { Waypoint } from '~/lib/waypoints/types';
import { useServices } from '~/services/context';

import { CrossCard } from './CrossCard';
import { MARGIN, SEARCH_BAR_HEIGHT } from './layout';
import { MapButtons } from './MapButtons';
import { useClockHeader } from './MapClock';
import { MapLayer } from './MapLayer';
import { MapNotice } from './MapNotice';
import { MapUnavailable } from './MapUnavailable';
import { PlaceSearch } from './search';
import { useMapState } from './useMapState';

const NO_WAYPOINTS: Waypoint[] = [];

/** On a shorter screen a floating card would reach the cross. */
const MIN_FLOATING_CARD_FRAME_HEIGHT = 660;

export const MapScene = () => {
  const hasMap = useServices().map.getProvider() !== 'none';
  const { hasLargeText } = useTheme();
  const frame = useSafeAreaFrame();
  const [isSearching, setIsSearching] = useState(false);
  const map = useMapState();
  const waypoints = useWaypoints().data ?? NO_WAYPOINTS;
  const crossWaypoint = useMemo(
    () => findWaypointAt(waypoints, map.crossPoint),
    [waypoints, map.crossPoint],
  );
  useClockHeader();

  const isCardDocked =
    !hasMap || hasLargeText || frame.height < MIN_FLOATING_CARD_FRAME_HEIGHT;
  const card = (hasMap || map.hasSelection) && (
    <CrossCard
      point={map.crossPoint}
      waypoint={crossWaypoint}
      isDocked={isCardDocked}
    />
  );

  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={isSearching} style={styles.fill}>
        <View style={styles.fill}>
          {hasMap && (
            <MapLayer
              camera={map.camera}
              viewport={map.settledViewport}
              waypoints={waypoints}
              crossWaypointId={crossWaypoint?.id}
              onSelect={map.selectPoint}
              onViewportChange={map.setViewport}
            />
          )}
          <View style={styles.overlay}>
            <MapNotice />
            <View style={styles.middle}>
              {hasMap ? (
                <MapButtons onCenterOnUser={map.centerOnUser} />
              ) : (
                <MapUnavailable onCenterOnUser={map.centerOnUser} />
              )}
            </View>
            {!isCardDocked && card}
          </View>
        </View>
        {isCardDocked && card}
      </View>
      <PlaceSearch
        viewport={map.settledViewport}
        isOpen={isSearching}
        onOpenChange={setIsSearching}
        onSelect={map.selectPoint}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    flex: 1,
    paddingTop: MARGIN + SEARCH_BAR_HEIGHT,
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, pointerEvents: 'box-none' },
});
