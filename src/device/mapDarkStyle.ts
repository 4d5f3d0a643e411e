import type { MapStyleElement } from 'react-native-maps';

// Night-red keeps only the red channel, so features must differ in that channel too.
const COLOR_RULES = [
  ['all', 'geometry', '#2E353A'],
  ['all', 'labels.text.fill', '#EEF2F4'],
  ['all', 'labels.text.stroke', '#10181E'],
  ['administrative', 'geometry.stroke', '#9AA5AC'],
  ['landscape.man_made', 'geometry.stroke', '#566068'],
  ['poi.park', 'geometry', '#22392E'],
  ['road', 'geometry', '#6A747B'],
  ['road.highway', 'geometry', '#98A1A7'],
  ['transit.line', 'geometry', '#5A6672'],
  ['water', 'geometry', '#08131D'],
] as const;

export const GOOGLE_DARK_STYLE: MapStyleElement[] = COLOR_RULES.map(
  ([featureType, elementType, color]) => ({
    featureType,
    elementType,
    stylers: [{ color }],
  }),
);
