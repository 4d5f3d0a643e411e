import { Ionicons } from '@react-native-vector-icons/ionicons';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Position } from '~/lib/geo/types';
import {
  clampLatitude,
  TYPICAL_MAP_SIZE,
  ZOOM_LEVELS,
} from '~/lib/map/viewport';
import type { MapCamera, MapViewProps } from '~/services/map';
import { MIN_TOUCH_SIZE } from '~/util/theme';

import { BaseMap } from './BaseMap';
import { Overlays } from './Overlays';
import {
  getOffsetPosition,
  getViewport,
  projectPosition,
  type MapFrame,
} from './projection';

const MAX_ZOOM = 19;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 200;
const PIN_SIZE = 36;

function applyCamera(frame: MapFrame, { center, zoom }: MapCamera): MapFrame {
  return {
    ...frame,
    center: { lat: clampLatitude(center.lat), lon: center.lon },
    zoom: zoom ?? frame.zoom,
  };
}

function getScreenOffset(frame: MapFrame, position: Position) {
  const { x, y } = projectPosition(frame, position);
  return { left: x, top: y };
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
        {markers.map(marker => (
          <Pressable
            key={marker.id}
            testID="map-marker"
            role="button"
            aria-label={marker.name}
            onPress={() => onMarkerPress(marker)}
            style={[styles.pin, getScreenOffset(frame, marker)]}
          >
            <Ionicons name="location" size={PIN_SIZE} color={marker.color} />
          </Pressable>
        ))}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  pin: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginLeft: -MIN_TOUCH_SIZE / 2,
    marginTop: -MIN_TOUCH_SIZE,
  },
});
