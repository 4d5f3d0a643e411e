import { getShortestTurnDeg } from '~/lib/geo/angles';

/** Standard deviation of the bias that the operating system leaves in the rotation rate. */
const INITIAL_DRIFT_DEVIATION_DEG_S = 0.4;
/** Variance that the gyroscope's scale and timing errors add per second: 2.4° in a minute. */
const ANGLE_NOISE_DEG2_PER_S = 0.1;
/** Variance that the drift gains per second, with temperature and pose: 0.1°/s in 100 s. */
const DRIFT_NOISE_DEG2_PER_S3 = 1e-4;
/** One second of an undisturbed magnetometer gives north to 4 or 5°. */
const MEASUREMENT_NOISE_DEG2_S = 20;
/** The first measurement can be wrong by any angle. */
const INITIAL_ANGLE_DEVIATION_DEG = 180;

/**
 * A Kalman filter of an angle and its rate of drift. The drift is the gyroscope's bias about the
 * vertical. It is observed against the magnetometer, so a slow, steady turn is not taken for bias.
 */
export function createDriftingAngleFilter(initialAngleDeg: number) {
  let angleDeg = initialAngleDeg;
  let driftDegS = 0;
  let angleVariance = INITIAL_ANGLE_DEVIATION_DEG ** 2;
  let driftVariance = INITIAL_DRIFT_DEVIATION_DEG_S ** 2;
  let covariance = 0;

  return {
    getAngleDeg: () => angleDeg,
    getStandardDeviationDeg: () => Math.sqrt(angleVariance),

    predictAngle(intervalS: number) {
      angleDeg += driftDegS * intervalS;
      angleVariance +=
        (2 * covariance + driftVariance * intervalS + ANGLE_NOISE_DEG2_PER_S) *
        intervalS;
      covariance += driftVariance * intervalS;
      driftVariance += DRIFT_NOISE_DEG2_PER_S3 * intervalS;
    },

    /**
     * `weightS` is the duration of undisturbed measurement that `measuredDeg` is worth.
     * `driftFraction`, from 0 to 1, scales the drift's gain (a partial-update Schmidt filter).
     */
    correctAngle(measuredDeg: number, weightS: number, driftFraction: number) {
      const errorDeg = getShortestTurnDeg(angleDeg, measuredDeg);
      const errorVariance = angleVariance + MEASUREMENT_NOISE_DEG2_S / weightS;
      const angleGain = angleVariance / errorVariance;
      const driftGain = (driftFraction * covariance) / errorVariance;

      angleDeg += angleGain * errorDeg;
      driftDegS += driftGain * errorDeg;
      driftVariance -= (2 - driftFraction) * driftGain * covariance;
      covariance *= 1 - angleGain;
      angleVariance *= 1 - angleGain;
    },
  };
}
