import { clampToRange } from '../ranges';

/** A revision changes a climb by at most this fraction, so that totals neither jump nor fall. */
const MAX_REVISION_RATIO = 0.5;

/**
 * The temperature scale is known well only after a few hundred meters of climbing. A scaled sum
 * applies each better estimate to the earlier climbs too, by adjusting the climbs that follow.
 */
export interface ScaledSum {
  unscaledM: number;
  creditedM: number;
}

export function createScaledSum(): ScaledSum {
  return { unscaledM: 0, creditedM: 0 };
}

/** Takes a non-negative `heightM` measured with `scale`. Returns the height to credit. */
export function addToScaledSum(sum: ScaledSum, heightM: number, scale: number): number {
  sum.unscaledM += heightM / scale;
  const revisionM = sum.unscaledM * scale - sum.creditedM - heightM;
  const maxRevisionM = MAX_REVISION_RATIO * heightM;
  const creditM = heightM + clampToRange(revisionM, { min: -maxRevisionM, max: maxRevisionM });
  sum.creditedM += creditM;
  return creditM;
}
