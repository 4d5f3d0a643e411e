/** Lengths are fractions of the image's short edge, so the overlay and the saved image have the same proportions. */
export const STAMP_STYLE = {
  titleFontSize: 0.038,
  bodyFontSize: 0.029,
  horizontalPadding: 0.036,
  verticalPadding: 0.022,
  /** A multiple of the font size. */
  lineHeight: 1.35,
  /** A longer line ends in an ellipsis, so a name cannot cover the photo. */
  maxWrappedLineCount: 3,
  textColor: '#FFFFFF',
  /** Keeps a contrast of 4.5 over a white scene. */
  backgroundColor: '#000000A6',
} as const;

/** The compass rose, left of the text: north is up, and a sector shows the direction of view. */
export const ROSE_STYLE = {
  radius: 0.074,
  strokeWidth: 0.0035,
  /** The radius of the sector, and the length of the line along its middle. */
  sectorRadius: 0.066,
  sectorAngleDeg: 48,
  sectorOpacity: 0.5,
  sectorColor: '#FFC247',
  /** The distance from the top of the ring to the top of the line that holds the "N". */
  labelOffset: 0.006,
} as const;
