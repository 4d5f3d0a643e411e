import { getShortestTurnDeg } from '~/lib/geo/angles';

import {
  getRestartDelayS,
  isResolved,
  isSameDisturbance,
  type Disagreement,
} from './disagreement';
import { differsFromModel } from './interference';
import { createNorthEstimate, type NorthEstimate } from './northEstimate';
import { getLowPassGain } from './smoothing';
import type { LevelledMagneticField, NorthMeasurement } from './types';

/** A smaller innovation is left to the filter, which still gives it a large weight. */
const MAX_INNOVATION_DEG = 15;
/** Removes the spikes that a magnetometer's latency causes in a fast turn. */
const INNOVATION_TIME_CONSTANT_S = 0.5;
/** In a disagreement at rest, a larger innovation is the field's rotation and not the gyroscope's drift. */
const MAX_DRIFT_INNOVATION_DEG = 1;
/** The correction is measured against the gyroscope, which drifts meanwhile. */
const CORRECTION_MARGIN = 1.1;

function addAnglesDeg(aDeg: number, bDeg: number): number {
  return getShortestTurnDeg(0, aDeg + bDeg);
}

/**
 * Tracks north in the levelled frame. When the field rotates and the gyroscope does not, it decides
 * when the estimate restarts, and keeps the angle in the accuracy until the disagreement is resolved.
 */
export function createNorthTracker() {
  let estimate: NorthEstimate | null = null;
  let disagreement: Disagreement | null = null;
  let lastField: LevelledMagneticField | null = null;
  /** Low-pass filtered. */
  let innovationDeg = 0;
  /** The elapsed fraction of the restart delay. */
  let restartProgress = 0;

  function startEstimate(measurement: NorthMeasurement): NorthEstimate {
    innovationDeg = 0;
    restartProgress = 0;
    return createNorthEstimate(measurement);
  }

  /** The angle to the last field is lost with the frame, so the new estimate adopts that field. */
  function resumeAfterReset(measurement: NorthMeasurement): NorthEstimate {
    if (
      disagreement &&
      lastField &&
      isSameDisturbance(disagreement, measurement.field, lastField)
    ) {
      disagreement.correctionDeg = addAnglesDeg(
        disagreement.correctionDeg,
        innovationDeg,
      );
    } else {
      disagreement = null;
    }
    return startEstimate(measurement);
  }

  function updateDisagreement(
    measurement: NorthMeasurement,
    intervalS: number,
    acceptedField: LevelledMagneticField,
    expectedField: LevelledMagneticField | null,
  ) {
    const { field, isAccelerating } = measurement;
    if (Math.abs(innovationDeg) > MAX_INNOVATION_DEG) {
      disagreement ??= {
        previousField: acceptedField,
        correctionDeg: 0,
        movementS: 0,
      };
      disagreement.movementS = 0;
      const delayS = getRestartDelayS(
        disagreement,
        innovationDeg,
        measurement,
        acceptedField,
        expectedField,
      );
      restartProgress += intervalS / delayS;
      return;
    }

    restartProgress = 0;
    if (!disagreement) return;
    if (isAccelerating && !differsFromModel(field, expectedField)) {
      disagreement.movementS += intervalS;
    }
    if (isResolved(disagreement, innovationDeg, acceptedField, expectedField)) {
      disagreement = null;
    }
  }

  return {
    /** Call it when the levelled frame is replaced. */
    resetFrame() {
      estimate = null;
    },

    addMeasurement(
      measurement: NorthMeasurement,
      intervalS: number,
      expectedField: LevelledMagneticField | null,
    ) {
      const { azimuthDeg, field } = measurement;
      estimate ??= resumeAfterReset(measurement);
      lastField = field;

      estimate.predictAzimuth(intervalS);
      const predictedDeg = estimate.getAzimuthDeg();
      innovationDeg = addAnglesDeg(
        innovationDeg,
        getShortestTurnDeg(predictedDeg + innovationDeg, azimuthDeg) *
          getLowPassGain(intervalS, INNOVATION_TIME_CONSTANT_S),
      );

      updateDisagreement(
        measurement,
        intervalS,
        estimate.getAcceptedField(),
        expectedField,
      );
      if (restartProgress >= 1) estimate = startEstimate(measurement);

      const isDriftFrozen =
        disagreement?.movementS === 0 &&
        Math.abs(innovationDeg) > MAX_DRIFT_INNOVATION_DEG;
      estimate.correctAzimuth(
        measurement,
        intervalS,
        expectedField,
        isDriftFrozen,
      );
      const northDeg = estimate.getAzimuthDeg();
      const accuracyDeg = estimate.getAccuracyDeg(expectedField);
      if (!disagreement) {
        return { northDeg, accuracyDeg, hasFieldChanged: false };
      }

      const correctionDeg = addAnglesDeg(
        disagreement.correctionDeg,
        northDeg - predictedDeg,
      );
      disagreement.correctionDeg = correctionDeg;
      const rotationDeg = addAnglesDeg(correctionDeg, innovationDeg);
      return {
        northDeg,
        accuracyDeg: accuracyDeg + CORRECTION_MARGIN * Math.abs(correctionDeg),
        hasFieldChanged:
          Math.max(Math.abs(rotationDeg), Math.abs(correctionDeg)) >
          MAX_INNOVATION_DEG,
      };
    },
  };
}

export type NorthTracker = ReturnType<typeof createNorthTracker>;
