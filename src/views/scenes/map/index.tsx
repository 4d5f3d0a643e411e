import { useMemo, useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeepAwake } from '~/hooks/useKeepAwake';
import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import { useWaypoints } from '~/hooks/data/waypoints';
import { findWaypointAt } from '~/lib/map/mapState';
import { getMetresPerPoint, TYPICAL_MAP_SIZE } from '~/lib/map/viewport';
import type { Waypoint } from '~/lib/waypoints/types';
import { useServices } from '~/services/context';

import { PointCard } from './card/PointCard';
import { UserCard } from './card/UserCard';
import { Cross } from './Cross';
import { MapButtons } from './MapButtons';
import { MapClock } from './MapClock';
import { MapLayer } from './MapLayer';
import { MapNotice } from './MapNotice';
import { MapSheet } from './MapSheet';
import { MapUnavailable } from './MapUnavailable';
import { NightUserDot } from './NightUserDot';
import { ScaleBar } from './ScaleBar';
import { PlaceSearch } from './search';
import { ShownTrackRow } from './ShownTrackRow';
import { useMapState } from './useMapState';
import { useShownTrack } from './useShownTrack';

const NO_WAYPOINTS: Waypoint[] = [];

export const MapScene = () => {
  const styles = useStyles();
  const { themeName } = useTheme();
  const insets = useSafeAreaInsets();
  const hasMap = useServices().map.getProvider() !== 'none';
  const [isSearching, setIsSearching] = useState(false);
  const [mapSize, setMapSize] = useState(TYPICAL_MAP_SIZE);
  const map = useMapState();
  const { track, hideTrack } = useShownTrack(mapSize, map.selectPoint);
  const waypoints = useWaypoints().data ?? NO_WAYPOINTS;
  const crossWaypoint = useMemo(
    () =>
      map.isOnUser ? undefined : findWaypointAt(waypoints, map.crossPoint),
    [waypoints, map.crossPoint, map.isOnUser],
  );
  useKeepAwake(hasMap && map.isOnUser);

  const measureMap = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden tab can be laid out with no size.
    if (layout.width > 0) setMapSize(layout);
  };

  return (
    <View style={[styles.scene, { paddingTop: insets.top }]}>
      <View
        collapsable={false}
        aria-hidden={isSearching}
        style={styles.content}
      >
        {hasMap ? (
          <View style={styles.map} onLayout={measureMap}>
            <MapLayer
              camera={map.camera}
              viewport={map.settledViewport}
              metresPerPoint={getMetresPerPoint(
                map.settledViewport,
                mapSize.width,
              )}
              waypoints={waypoints}
              crossWaypointId={crossWaypoint?.id}
              shownTrackId={track?.id}
              onSelect={map.selectPoint}
              onViewportChange={map.setViewport}
              onGesture={map.stopFollowing}
            />
            {themeName === 'nightRed' && (
              <NightUserDot viewport={map.viewport} mapWidth={mapSize.width} />
            )}
            {!map.isOnUser && <Cross />}
            <MapClock />
            <ScaleBar
              metresPerPoint={getMetresPerPoint(map.viewport, mapSize.width)}
            />
            <MapButtons
              isOnUser={map.isOnUser}
              onStartFollowing={map.startFollowing}
              onStopFollowing={map.stopFollowing}
            />
          </View>
        ) : (
          <>
            <MapClock />
            <MapUnavailable
              isOnUser={map.isOnUser}
              onStartFollowing={map.startFollowing}
            />
          </>
        )}
        <MapSheet>
          <MapNotice />
          {track && <ShownTrackRow name={track.name} onHide={hideTrack} />}
          {map.isOnUser && <UserCard />}
          {!map.isOnUser && (hasMap || map.hasSelection) && (
            <PointCard point={map.crossPoint} waypoint={crossWaypoint} />
          )}
        </MapSheet>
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

const useStyles = createThemedStyles(colors => ({
  // The status bar keeps the header's colour, because its light text is illegible on a map.
  scene: { flex: 1, backgroundColor: colors.primary },
  content: { flex: 1, backgroundColor: colors.background },
  map: { flex: 1 },
}));
