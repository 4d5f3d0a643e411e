import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { useTheme } from '~/hooks/useTheme';
import { selectMarkers } from '~/lib/waypoints/markers';
import type { Waypoint } from '~/lib/waypoints/types';
import { useServices } from '~/services/context';
import type { Viewport } from '~/services/geocoder';
import type { MapCamera } from '~/services/map';
import { useAppSelector } from '~/store/hooks';
import { NightTint } from '~/views/components/NightTint';

import { Cross } from './Cross';
import { useHasFix } from './useHasFix';
import type { SelectPoint } from './useMapState';
import { useMapType } from './useMapType';

interface Props {
  camera: MapCamera;
  viewport: Viewport;
  waypoints: readonly Waypoint[];
  crossWaypointId: string | undefined;
  onSelect: SelectPoint;
  onViewportChange: (viewport: Viewport) => void;
}

/** The map with its markers and the cross. Neither a fix nor a frame of a pan re-renders it. */
export const MapLayer = memo(function MapLayer({
  camera,
  viewport,
  waypoints,
  crossWaypointId,
  onSelect,
  onViewportChange,
}: Props) {
  const { map } = useServices();
  const [MapView] = useState(() => map.loadMapView());
  const { themeName, colors } = useTheme();
  const { mapType } = useMapType();
  const isActive = useIsSceneActive();
  const hasFix = useHasFix();
  const targetId = useAppSelector(({ target }) =>
    target?.kind === 'waypoint' ? target.id : undefined,
  );

  const markers = useMemo(() => {
    const requiredIds = [targetId, crossWaypointId].flatMap(id => id ?? []);
    return selectMarkers(waypoints, viewport, requiredIds).map(waypoint => ({
      ...waypoint,
      color: waypoint.id === targetId ? colors.deviation : colors.accent,
    }));
  }, [waypoints, viewport, targetId, crossWaypointId, colors]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        camera={camera}
        mapType={mapType}
        isDark={themeName !== 'classic'}
        showsUserLocation={hasFix && isActive}
        markers={markers}
        onMarkerPress={({ id, lat, lon }) =>
          onSelect({ lat, lon, waypointId: id }, null)
        }
        onViewportChange={onViewportChange}
      />
      <NightTint />
      <Cross />
    </View>
  );
});
