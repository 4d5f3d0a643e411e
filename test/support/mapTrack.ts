const POSITIONS = [
  [51.494, -0.124],
  [51.4972, -0.1222],
  [51.498, -0.1226],
  [51.4986, -0.1208],
  [51.5, -0.12],
  [51.5008, -0.1205],
  [51.5014, -0.1187],
  [51.5024, -0.1191],
  [51.51, -0.114],
];

const POINT_ELEMENTS = POSITIONS.map(
  ([lat, lon]) => `<trkpt lat="${lat}" lon="${lon}"/>`,
);

/** A track that passes the simulated user. The middle of its bounds is 51.502, -0.119. */
export const TRACK_GPX = `<gpx version="1.1"><trk><name>River walk</name><trkseg>${POINT_ELEMENTS.join('')}</trkseg></trk></gpx>`;
