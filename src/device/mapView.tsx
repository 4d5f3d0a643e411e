import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Camera, type Region } from 'react-native-maps';

import { logError } from '~/lib/diagnostics/logError';
import { wrapLongitude } from '~/lib/geo/position';
import { estimateViewport } from '~/lib/map/viewport';
import type { MapCamera, MapViewProps } from '~/services/map';

import { GOOGLE_DARK_STYLE } from './mapDarkStyle';
import { MapOverlays, toLatLng } from './mapOverlays';
import { getMapProvider } from './mapProvider';

// A degree of latitude is 111 km, and MapKit's camera sees about 30° vertically.
const ALTITUDE_M_PER_SPAN_DEG = 207_000;

/** Google Maps reads `zoom` and Apple Maps reads `altitude`. */
function toNativeCamera({ center, zoom }: MapCamera): Camera {
  const camera = { center: toLatLng(center), heading: 0, pitch: 0 };
  if (zoom === null) return camera;

  const { latSpanDeg } = estimateViewport(center, zoom);
  return { ...camera, zoom, altitude: latSpanDeg * ALTITUDE_M_PER_SPAN_DEG };
}

/** Where the user left the map, after the move to `camera`. */
interface LastView {
  camera: MapCamera;
  nativeCamera: Camera;
}

interface MountedMapProps extends MapViewProps {
  getLastView: () => LastView | null;
  onViewChange: (view: LastView) => void;
}

const MountedMap = ({
  camera,
  mapType,
  onViewportChange,
  onGesture,
  getLastView,
  onViewChange,
  ...overlayProps
}: MountedMapProps) => {
  const mapRef = useRef<MapView>(null);
  const [lastView] = useState(getLastView);
  const [initialCamera] = useState(
    () => lastView?.nativeCamera ?? toNativeCamera(camera),
  );
  // Until it is ready, the map drops commands and can report a default region.
  const [isReady, setIsReady] = useState(false);
  const isGoogle = getMapProvider() === 'google';
  const isDark = overlayProps.themeName !== 'classic';

  // An animation would put other positions under the cross than the one that the card shows.
  useEffect(() => {
    if (!isReady || camera === lastView?.camera) return;
    mapRef.current?.setCamera(toNativeCamera(camera));
  }, [camera, lastView, isReady]);

  // The region's centre is the mean of its edges, which on a Mercator map is not the middle of the view.
  const reportViewport = ({ latitudeDelta, longitudeDelta }: Region) => {
    if (!isReady) return;
    mapRef.current?.getCamera().then(
      nativeCamera => {
        const { center } = nativeCamera;
        onViewChange({ camera, nativeCamera });
        onViewportChange({
          center: {
            lat: center.latitude,
            lon: wrapLongitude(center.longitude),
          },
          latSpanDeg: latitudeDelta,
          // Android reports a negative span across the antimeridian.
          lonSpanDeg:
            longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
        });
      },
      error => logError('getMapCamera', error),
    );
  };

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={isGoogle ? 'google' : undefined}
      initialCamera={initialCamera}
      mapType={mapType}
      // Android reads userInterfaceStyle only at creation, so Google Maps is darkened by a style.
      // Only an empty style removes that one again.
      userInterfaceStyle={isDark && !isGoogle ? 'dark' : 'light'}
      customMapStyle={isDark ? GOOGLE_DARK_STYLE : []}
      showsCompass={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      // Padding would move the camera's centre away from the cross.
      paddingAdjustmentBehavior="never"
      onMapReady={() => setIsReady(true)}
      // Only Google Maps sets isGesture, and only Apple Maps needs onPanDrag.
      onPanDrag={isGoogle ? undefined : onGesture}
      onRegionChange={(region, { isGesture }) => {
        if (isGesture) onGesture();
        reportViewport(region);
      }}
      onRegionChangeComplete={reportViewport}
    >
      <MapOverlays {...overlayProps} />
    </MapView>
  );
};

/**
 * Android detaches the map of a hidden scene. Markers that are removed meanwhile come back with it, and it is
 * recreated from its saved state, so there the map exists only while its scene has the focus.
 */
export const NativeMapView = (props: MapViewProps) => {
  const isFocused = useIsFocused();
  const lastViewRef = useRef<LastView | null>(null);
  if (Platform.OS === 'android' && !isFocused) return null;

  return (
    <MountedMap
      {...props}
      getLastView={() => lastViewRef.current}
      onViewChange={view => {
        lastViewRef.current = view;
      }}
    />
  );
};
