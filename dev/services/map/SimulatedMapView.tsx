import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  clampLatitude,
  TYPICAL_MAP_SIZE,
  ZOOM_LEVELS,
} from '~/lib/map/viewport';
import type { MapCamera, MapViewProps } from '~/services/map';

import { BaseMap } from './BaseMap';
import { Overlays } from './Overlays';
import { Pins } from './Pins';
import { getOffsetPosition, getViewport, type MapFrame } from './projection';

const MAX_ZOOM = 19;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 200;

function applyCamera(frame: MapFrame, { center, zoom }: MapCamera): MapFrame {
  return {
    ...frame,
    center: { lat: clampLatitude(center.lat), lon: center.lon },
    zoom: zoom ?? frame.zoom,
  };
}

/** Drag to pan; pinch or turn the mouse wheel to zoom. */
export const SimulatedMapView = ({
  camera,
  mapType,
  themeName,
  lines,
  user,
  heading,
  markers,
  onMarkerPress,
  onViewportChange,
  onGesture,
}: MapViewProps) => {
  const [frame, setFrame] = useState<MapFrame>({
    ...TYPICAL_MAP_SIZE,
    center: camera.center,
    zoom: ZOOM_LEVELS.world,
  });
  const [appliedCamera, setAppliedCamera] = useState<MapCamera | null>(null);
  if (camera !== appliedCamera) {
    setAppliedCamera(camera);
    setFrame(applyCamera(frame, camera));
  }

  useEffect(
    () => onViewportChange(getViewport(frame)),
    [frame, onViewportChange],
  );

  const applyGesture = (changeFrame: (previous: MapFrame) => MapFrame) => {
    onGesture();
    setFrame(changeFrame);
  };

  const changeZoom = (levels: number) =>
    applyGesture(previous => ({
      ...previous,
      zoom: Math.max(
        ZOOM_LEVELS.world,
        Math.min(MAX_ZOOM, previous.zoom + levels),
      ),
    }));

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      applyGesture(previous => ({
        ...previous,
        center: getOffsetPosition(previous, -changeX, -changeY),
      })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom(Math.log2(scaleChange)));
  const browserProps = {
    onWheel: ({ deltaY }: WheelEvent) =>
      changeZoom(-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL),
  };

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View
        testID="map"
        style={styles.map}
        onLayout={({
          nativeEvent: {
            layout: { width, height },
          },
        }) => {
          // A hidden tab has no size in the browser.
          if (width > 0) setFrame(previous => ({ ...previous, width, height }));
        }}
        {...browserProps}
      >
        <BaseMap
          frame={frame}
          mapType={mapType}
          isDark={themeName !== 'classic'}
        />
        <Overlays
          frame={frame}
          themeName={themeName}
          lines={lines}
          user={user}
          heading={heading}
        />
        <Pins frame={frame} markers={markers} onMarkerPress={onMarkerPress} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
