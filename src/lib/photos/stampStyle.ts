/** Lengths are fractions of the image's short edge, so the overlay and the saved image have the same proportions. */
export const STAMP_STYLE = {
  titleFontSize: 0.04,
  bodyFontSize: 0.032,
  horizontalPadding: 0.036,
  verticalPadding: 0.024,
  /** A multiple of the font size. */
  lineHeight: 1.4,
  /** A longer line ends in an ellipsis, so a name cannot cover the photo. */
  maxWrappedLineCount: 3,
  textColor: '#FFFFFF',
  /** Keeps a contrast of 4.5 over a white scene. */
  backgroundColor: 'rgba(0, 0, 0, 0.62)',
} as const;
