import { Ionicons } from '@react-native-vector-icons/ionicons';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { MapViewProps } from '~/services/map';
import { MIN_TOUCH_SIZE } from '~/util/theme';

import { projectPosition, type MapFrame } from './projection';

const PIN_SIZE = 36;

type PinProps = Pick<MapViewProps, 'markers' | 'onMarkerPress'>;

/** Positions the pins relative to the first one. */
const PinGroup = memo(function PinGroup({
  markers,
  onMarkerPress,
  zoom,
}: PinProps & { zoom: number }) {
  return markers.map(marker => {
    const frame = { center: markers[0] ?? marker, zoom, width: 1, height: 1 };
    const { x, y } = projectPosition(frame, marker);

    return (
      <Pressable
        key={marker.id}
        testID="map-marker"
        role="button"
        aria-label={marker.name}
        onPress={() => onMarkerPress(marker)}
        style={[styles.pin, { left: x, top: y }]}
      >
        <Ionicons name="location" size={PIN_SIZE} color={marker.color} />
      </Pressable>
    );
  });
});

/** A move of the map translates the pins as one layer and renders none of them, as on a phone. */
export const Pins = ({ frame, ...props }: PinProps & { frame: MapFrame }) => {
  const { x, y } = projectPosition(frame, props.markers[0] ?? frame.center);

  return (
    <View
      style={[
        styles.group,
        { transform: [{ translateX: x }, { translateY: y }] },
      ]}
    >
      <PinGroup {...props} zoom={frame.zoom} />
    </View>
  );
};

const styles = StyleSheet.create({
  group: { position: 'absolute' },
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
