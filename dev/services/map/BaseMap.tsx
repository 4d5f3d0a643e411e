import { memo } from 'react';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';

import { wrapLongitude } from '~/lib/geo/position';
import { MAX_MAP_LAT, toMercatorDeg } from '~/lib/map/viewport';
import type { MapType } from '~/lib/settings/schema';
import { FONT_FAMILIES } from '~/util/theme';

import { LAND_PATH } from './landPath';
import {
  getPointsPerDeg,
  getViewport,
  projectPosition,
  type MapFrame,
} from './projection';

const IMAGERY = { water: '#0E2A47', land: '#3E5433', grid: '#FFFFFF1F' };
const LABELLED_IMAGERY = { ...IMAGERY, grid: '#F5E3A099', label: '#FFFFFF' };

type Palette = typeof IMAGERY & { label?: string };

const PALETTES: Record<MapType, { light: Palette; dark: Palette }> = {
  standard: {
    light: {
      water: '#A9D3EA',
      land: '#ECEBE3',
      grid: '#FFFFFF',
      label: '#55636B',
    },
    dark: {
      water: '#08131D',
      land: '#363E44',
      grid: '#6A747B',
      label: '#EEF2F4',
    },
  },
  terrain: {
    light: {
      water: '#9CC5DC',
      land: '#CFDDB0',
      grid: '#A8926A',
      label: '#54462A',
    },
    dark: {
      water: '#08131D',
      land: '#3D482F',
      grid: '#6B5F42',
      label: '#F2EBD3',
    },
  },
  satellite: { light: IMAGERY, dark: IMAGERY },
  hybrid: { light: LABELLED_IMAGERY, dark: LABELLED_IMAGERY },
};

const WORLD_OFFSETS_DEG = [-360, 0, 360];
const MIN_GRID_SPACING = 80;
/** Clears the widest label, such as "-48.00005°", and its margin. */
const LAT_LABEL_WIDTH = 68;
const LON_LABEL_Y = 130;

/** The smallest of 1, 2 or 5 times a power of ten that keeps the grid's lines apart. */
function getGridStepDeg(frame: MapFrame): number {
  const minStepDeg = MIN_GRID_SPACING / getPointsPerDeg(frame);
  const power = 10 ** Math.floor(Math.log10(minStepDeg));
  return power * ([1, 2, 5].find(step => step * power >= minStepDeg) ?? 10);
}

function listGridValues(centerDeg: number, spanDeg: number, stepDeg: number) {
  const firstIndex = Math.ceil((centerDeg - spanDeg / 2) / stepDeg);
  return Array.from(
    { length: Math.ceil(spanDeg / stepDeg) },
    (_, index) => (firstIndex + index) * stepDeg,
  );
}

const formatLabel = (valueDeg: number) => `${Number(valueDeg.toFixed(5))}°`;

const Land = memo(function Land({ color }: { color: string }) {
  return WORLD_OFFSETS_DEG.map(offsetDeg => (
    <Path
      key={offsetDeg}
      d={LAND_PATH}
      fill={color}
      transform={`translate(${offsetDeg} 0)`}
    />
  ));
});

interface Props {
  frame: MapFrame;
  mapType: MapType;
  isDark: boolean;
}

/** Coastlines and a labelled grid of latitude and longitude. */
export const BaseMap = memo(function BaseMap({
  frame,
  mapType,
  isDark,
}: Props) {
  const { center, width, height } = frame;
  const palette = PALETTES[mapType][isDark ? 'dark' : 'light'];
  const { latSpanDeg, lonSpanDeg } = getViewport(frame);
  const stepDeg = getGridStepDeg(frame);

  // Mercator is not symmetrical about the centre's latitude, so twice the span covers the view.
  const parallels = listGridValues(center.lat, latSpanDeg * 2, stepDeg)
    .filter(lat => Math.abs(lat) < MAX_MAP_LAT)
    .map(lat => ({ lat, y: projectPosition(frame, { ...center, lat }).y }));
  const meridians = listGridValues(center.lon, lonSpanDeg, stepDeg).map(
    lon => ({
      lon,
      x: projectPosition(frame, { ...center, lon }).x,
    }),
  );

  return (
    <Svg testID={`map-${mapType}`} width={width} height={height} aria-hidden>
      <Rect width={width} height={height} fill={palette.water} />
      <G
        transform={`translate(${width / 2} ${height / 2}) scale(${getPointsPerDeg(frame)}) translate(${-center.lon} ${toMercatorDeg(center.lat)})`}
      >
        <Land color={palette.land} />
      </G>
      <G stroke={palette.grid} strokeWidth={1.5}>
        {parallels.map(({ lat, y }) => (
          <Line key={lat} x2={width} y1={y} y2={y} />
        ))}
        {meridians.map(({ lon, x }) => (
          <Line key={lon} y2={height} x1={x} x2={x} />
        ))}
      </G>
      {palette.label && (
        <G fill={palette.label} fontSize={10} fontFamily={FONT_FAMILIES.medium}>
          {parallels.map(({ lat, y }) => (
            <Text key={lat} x={6} y={y - 4}>
              {formatLabel(lat)}
            </Text>
          ))}
          {meridians
            .filter(({ x }) => x > LAT_LABEL_WIDTH)
            .map(({ lon, x }) => (
              <Text key={lon} x={x + 4} y={LON_LABEL_Y}>
                {formatLabel(wrapLongitude(lon))}
              </Text>
            ))}
        </G>
      )}
    </Svg>
  );
});
