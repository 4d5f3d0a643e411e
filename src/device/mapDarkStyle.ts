import type { MapStyleElement } from 'react-native-maps';

const COLOR_RULES = [
  ['all', 'geometry', '#1B262E'],
  ['all', 'labels.text.fill', '#B4C3CC'],
  ['all', 'labels.text.stroke', '#10181E'],
  ['administrative', 'geometry.stroke', '#6B7F8B'],
  ['landscape.man_made', 'geometry.stroke', '#3A4B57'],
  ['poi.park', 'geometry', '#1A3329'],
  ['road', 'geometry', '#3A4B57'],
  ['road.highway', 'geometry', '#586C79'],
  ['transit.line', 'geometry', '#46586A'],
  ['water', 'geometry', '#08131D'],
] as const;

export const GOOGLE_DARK_STYLE: MapStyleElement[] = COLOR_RULES.map(
  ([featureType, elementType, color]) => ({
    featureType,
    elementType,
    stylers: [{ color }],
  }),
);
