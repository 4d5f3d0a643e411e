import type { Photo } from './types';

// Fractions of the short edge in the stamp of earlier releases, whose lines are the taller ones.
const VERTICAL_PADDING = 0.048;
const LINE_HEIGHT = 0.048;

/** It allows for one wrapped line. */
function estimateStampHeight(photo: Photo): number {
  const lineCount = [
    photo.stampedProjectName !== null,
    photo.placeName !== null,
    photo.lat !== null,
    photo.altM !== null || photo.headingDeg !== null,
    photo.isLocalTimeStamped || photo.isGmtStamped,
  ].filter(Boolean).length;

  return lineCount === 0
    ? 0
    : Math.min(photo.width, photo.height) *
        (VERTICAL_PADDING + (lineCount + 1) * LINE_HEIGHT);
}

/** Returns the share of the photo's height, from its bottom edge, that the stamp covers: 0 to 1. */
export function getStampHeightShare(photo: Photo): number {
  return (photo.stampHeight ?? estimateStampHeight(photo)) / photo.height;
}
