export type Pose = 'flat' | 'upright';

// The range of camera elevations in which the pose becomes upright. It extends further upwards,
// because the top edge of a phone that is aimed at a summit points backwards.
const UPRIGHT_MIN_ELEVATION_DEG = -40;
const UPRIGHT_MAX_ELEVATION_DEG = 60;
/** Larger than the tilt of a hand while walking. */
const HYSTERESIS_DEG = 10;

export function getNextPose(pose: Pose, cameraElevationDeg: number): Pose {
  const marginDeg = pose === 'upright' ? HYSTERESIS_DEG : 0;
  const isUpright =
    cameraElevationDeg > UPRIGHT_MIN_ELEVATION_DEG - marginDeg &&
    cameraElevationDeg < UPRIGHT_MAX_ELEVATION_DEG + marginDeg;
  return isUpright ? 'upright' : 'flat';
}
