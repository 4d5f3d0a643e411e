import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import { selectMarkers } from '~/lib/waypoints/markers';
import type { Waypoint } from '~/lib/waypoints/types';
import { useServices } from '~/services/context';
import type { Viewport } from '~/services/geocoder';
import type { MapMarker, MapViewProps } from '~/services/map';
import { useAppSelector } from '~/store/hooks';
import { NightTint } from '~/views/components/NightTint';

import { useMapLines } from './useMapLines';
import type { SelectPoint } from './useMapState';
import { useMapType } from './useMapType';
import { useConeHeading, useMapUser } from './useMapUser';

interface Props extends Pick<
  MapViewProps,
  'camera' | 'metresPerPoint' | 'onViewportChange' | 'onGesture'
> {
  viewport: Viewport;
  waypoints: readonly Waypoint[];
  crossWaypointId: string | undefined;
  shownTrackId: string | undefined;
  onSelect: SelectPoint;
}

/** The target has a marker even if it is not a saved waypoint. */
const useMarkers = (
  waypoints: readonly Waypoint[],
  viewport: Viewport,
  crossWaypointId: string | undefined,
): MapMarker[] => {
  const { colors } = useTheme();
  const target = useAppSelector(state =>
    state.target?.kind === 'waypoint' ? state.target : null,
  );

  return useMemo(() => {
    const markers = selectMarkers(waypoints, viewport, crossWaypointId)
      .filter(({ id }) => id !== target?.id)
      .map(waypoint => ({ ...waypoint, color: colors.accent }));
    return target
      ? [...markers, { ...target, color: colors.deviation }]
      : markers;
  }, [waypoints, viewport, target, crossWaypointId, colors]);
};

/** The map with everything that is drawn on it. A frame of a pan does not re-render it. */
export const MapLayer = memo(function MapLayer({
  viewport,
  waypoints,
  crossWaypointId,
  shownTrackId,
  onSelect,
  ...viewProps
}: Props) {
  const { map } = useServices();
  const [MapView] = useState(() => map.loadMapView());
  const { themeName } = useTheme();
  const { mapType } = useMapType();
  const user = useMapUser();
  const heading = useConeHeading();
  const lines = useMapLines(user, shownTrackId);
  const markers = useMarkers(waypoints, viewport, crossWaypointId);

  const selectMarker = useCallback(
    ({ id, name, lat, lon }: MapMarker) =>
      onSelect({ lat, lon, name, waypointId: id }, null),
    [onSelect],
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        {...viewProps}
        mapType={mapType}
        themeName={themeName}
        lines={lines}
        user={user}
        heading={heading}
        markers={markers}
        onMarkerPress={selectMarker}
      />
      <NightTint />
    </View>
  );
});
