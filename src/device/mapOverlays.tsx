import { Fragment, memo, useSyncExternalStore } from 'react';
import { Platform, View } from 'react-native';
import { Circle, Marker, Polygon, Polyline } from 'react-native-maps';

import { getDestination } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';
import {
  CONE_HALF_ANGLE_DEG,
  CONE_RADIUS,
  END_DOT_SIZE,
  getAccuracyFillColor,
  HALO_WIDTH,
  USER_DOT_SIZE,
} from '~/lib/map/symbols';
import type { MapLine, MapUser, MapViewProps } from '~/services/map';
import { THEME_COLORS } from '~/util/theme';

import { getMapProvider } from './mapProvider';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CONE_ARC_FRACTIONS = [-1, -0.5, 0, 0.5, 1];
/** Of overlapping markers the highest takes a tap, so pins are above the dot and its cone. */
const MARKER_Z_INDICES = { cone: 1, dot: 2, pin: 3 };

type Props = Pick<
  MapViewProps,
  | 'themeName'
  | 'metresPerPoint'
  | 'lines'
  | 'user'
  | 'heading'
  | 'markers'
  | 'onMarkerPress'
>;

export function toLatLng({ lat, lon }: Position) {
  return { latitude: lat, longitude: lon };
}

interface DotProps {
  position: Position;
  size: number;
  color: string;
  haloColor: string;
}

const Dot = ({ position, size, color, haloColor }: DotProps) => (
  <Marker
    coordinate={toLatLng(position)}
    anchor={CENTER_ANCHOR}
    zIndex={MARKER_Z_INDICES.dot}
    tappable={false}
  >
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: HALO_WIDTH + 1,
        borderColor: haloColor,
        backgroundColor: color,
      }}
    />
  </Marker>
);

interface LineProps extends MapLine {
  index: number;
  haloColor: string;
}

const Line = memo(function Line({ index, haloColor, ...line }: LineProps) {
  const end = line.hasEndDot && line.positions.at(-1);
  const shape = {
    coordinates: line.positions.map(toLatLng),
    lineCap: 'round',
    lineJoin: 'round',
  } as const;

  return (
    <>
      <Polyline
        {...shape}
        strokeColor={haloColor}
        strokeWidth={line.width + 2 * HALO_WIDTH}
        zIndex={0}
      />
      <Polyline
        {...shape}
        strokeColor={line.color}
        strokeWidth={line.width}
        zIndex={index + 1}
      />
      {end && (
        <Dot
          position={end}
          size={END_DOT_SIZE}
          color={line.color}
          haloColor={haloColor}
        />
      )}
    </>
  );
});

type ConeProps = Pick<Props, 'themeName' | 'metresPerPoint' | 'heading'> & {
  user: MapUser;
};

/** Only Google Maps rotates a marker, and on iOS it ignores a polygon's change unless the vertex count changes. */
const Cone = ({ user, heading, themeName, metresPerPoint }: ConeProps) => {
  const headingDeg = useSyncExternalStore(
    heading.watchHeading,
    heading.getHeadingDeg,
  );

  if (getMapProvider() === 'google') {
    return (
      <Marker
        coordinate={toLatLng(user)}
        image={
          themeName === 'nightRed'
            ? require('~assets/images/map/cone-red.png')
            : require('~assets/images/map/cone-blue.png')
        }
        anchor={{ x: 0.5, y: 1 }}
        rotation={headingDeg ?? 0}
        // It stays mounted, because Android cannot insert it again before the pins.
        opacity={headingDeg === null ? 0 : 1}
        zIndex={MARKER_Z_INDICES.cone}
        tappable={false}
      />
    );
  }
  if (headingDeg === null) return null;

  const arc = CONE_ARC_FRACTIONS.map(fraction =>
    getDestination(
      user,
      headingDeg + fraction * CONE_HALF_ANGLE_DEG,
      CONE_RADIUS * metresPerPoint,
    ),
  );
  return (
    <Polygon
      coordinates={[user, ...arc].map(toLatLng)}
      fillColor={`${user.color}55`}
      strokeColor="transparent"
    />
  );
};

const Pins = memo(function Pins({
  markers,
  onMarkerPress,
}: Pick<Props, 'markers' | 'onMarkerPress'>) {
  return markers.map(marker => (
    <Marker
      key={marker.id}
      coordinate={toLatLng(marker)}
      title={marker.name}
      pinColor={marker.color}
      tracksViewChanges={false}
      zIndex={MARKER_Z_INDICES.pin}
      onPress={() => onMarkerPress(marker)}
    />
  ));
});

/**
 * On Android a child that is inserted before the end overwrites the entry of another, which can then never be
 * removed. A new key replaces a group and the groups nested after it, so every insertion is at the end.
 */
function getGroupKey(ids: string[]): string {
  return Platform.OS === 'android' ? ids.join() : '';
}

export const MapOverlays = ({
  lines,
  user,
  markers,
  onMarkerPress,
  ...coneProps
}: Props) => {
  const haloColor = THEME_COLORS[coneProps.themeName].mapHalo;

  return (
    <Fragment
      key={getGroupKey([
        haloColor,
        ...lines.map(
          ({ id, color, hasEndDot }) => `${id} ${color} ${hasEndDot}`,
        ),
      ])}
    >
      {lines.map((line, index) => (
        <Line key={line.id} {...line} index={index} haloColor={haloColor} />
      ))}
      {/* Android draws a dot's view into a bitmap, so a new colour needs a new marker. */}
      <Fragment key={getGroupKey([user?.color ?? ''])}>
        {user && (
          <>
            <Circle
              center={toLatLng(user)}
              radius={user.accuracyM}
              fillColor={getAccuracyFillColor(user.color)}
              strokeColor="transparent"
            />
            <Cone user={user} {...coneProps} />
            <Dot
              position={user}
              size={USER_DOT_SIZE}
              color={user.color}
              haloColor={haloColor}
            />
          </>
        )}
        <Pins
          key={getGroupKey(markers.map(({ id }) => id))}
          markers={markers}
          onMarkerPress={onMarkerPress}
        />
      </Fragment>
    </Fragment>
  );
};
