import { createRunningMean } from './smoothing';
import type { LevelledMagneticField } from './types';

/** About the period that the north filter's estimate depends on. */
const TIME_CONSTANT_S = 20;

/** A weighted running mean of fields, which is `firstField` until one is added. */
export function createFieldMean(firstField: LevelledMagneticField) {
  const horizontal = createRunningMean(TIME_CONSTANT_S);
  const down = createRunningMean(TIME_CONSTANT_S);
  let mean = firstField;

  return {
    getField: () => mean,

    addField(field: LevelledMagneticField, intervalS: number, weight = 1) {
      horizontal.addValue(field.horizontalUt, intervalS, weight);
      down.addValue(field.downUt, intervalS, weight);
      mean = { horizontalUt: horizontal.getMean(), downUt: down.getMean() };
    },
  };
}
