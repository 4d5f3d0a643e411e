const LEVEL_SPEED_M_PER_H = 4000;
const ASCENT_RATE_M_PER_H = 400;
const DESCENT_RATE_M_PER_H = 800;

/** The Alpine clubs' rule, without rests: the longer of the horizontal and the vertical time, plus half of the shorter. */
export function estimateWalkingTimeS(
  distanceM: number,
  climb: { ascentM: number; descentM: number } | null,
): number {
  const horizontalH = distanceM / LEVEL_SPEED_M_PER_H;
  const verticalH = climb
    ? climb.ascentM / ASCENT_RATE_M_PER_H +
      climb.descentM / DESCENT_RATE_M_PER_H
    : 0;

  return (
    (Math.max(horizontalH, verticalH) + Math.min(horizontalH, verticalH) / 2) *
    3600
  );
}
