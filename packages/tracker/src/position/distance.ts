import { SECOND_MS } from '../durations';
import { estimateDistanceM } from '../geodesy';
import { clampToRange, type NumberRange } from '../ranges';
import { createJitterFilter, filterJitter, getJitterM, type JitterFilter } from './jitterFilter';
import { GOOD_H_ACC_M, type MeasuredFix } from './MeasuredFix';
import { advanceOdometer, createOdometer, type Odometer } from './odometer';

/** A slower displacement is drift of the position error. */
const MIN_SPEED_MPS = 0.15;
/** A detour is a turn when it exceeds this multiple of the jitter. */
const DETOUR_PER_JITTER = 12;
/** From the resolution of a receiver to the jitter that is left after smoothing. */
const DETOUR_RANGE_M: NumberRange = { min: 0.3, max: 6 };
/** Poor fixes wander by this fraction of their `hAccM` above that of a good fix. */
const DETOUR_PER_H_ACC = 0.5;

/** Credits the odometer's reading while displacements beyond the fix errors confirm travel. */
export interface DistanceCounter {
  jitterFilter: JitterFilter;
  odometer: Odometer;
  /** The end of the last displacement beyond the fix errors. */
  anchor: MeasuredFix;
  /** That displacement was travel. */
  isUnderWay: boolean;
  /** The last fix continued the travel. */
  isCrediting: boolean;
  uncreditedM: number;
}

export function createDistanceCounter(anchor: MeasuredFix): DistanceCounter {
  const jitterFilter = createJitterFilter(anchor);
  return {
    jitterFilter,
    odometer: createOdometer(jitterFilter.position),
    anchor,
    isUnderWay: false,
    isCrediting: false,
    uncreditedM: 0,
  };
}

/** Returns the distance that `fix` adds. */
export function countDistanceM(
  counter: DistanceCounter,
  fix: MeasuredFix,
  estimatedSpeedMps: number,
): number {
  const { anchor } = counter;
  counter.uncreditedM += measureStepM(counter, fix, estimatedSpeedMps);
  const displacementM = estimateDistanceM(anchor, fix);
  const speedMps = (displacementM * SECOND_MS) / (fix.measuredAt - anchor.measuredAt);
  const reportsStandstill = fix.speedMps !== null && fix.speedMps < MIN_SPEED_MPS;
  const isFastEnough = speedMps >= MIN_SPEED_MPS;

  if (displacementM >= anchor.hAccM + fix.hAccM) {
    counter.anchor = fix;
    counter.isUnderWay = isFastEnough || (fix.speedMps !== null && !reportsStandstill);
    // After a stop, the odometer holds drift, and only the displacement can be travel.
    if (!isFastEnough) {
      counter.uncreditedM = counter.isUnderWay ? Math.min(counter.uncreditedM, displacementM) : 0;
    }
    counter.isCrediting = counter.isUnderWay;
  } else {
    counter.isCrediting = counter.isUnderWay && isFastEnough && !reportsStandstill;
  }
  if (!counter.isCrediting) return 0;

  const creditedM = Math.max(0, counter.uncreditedM);
  counter.uncreditedM -= creditedM;
  return creditedM;
}

function measureStepM(
  { jitterFilter, odometer }: DistanceCounter,
  fix: MeasuredFix,
  speedMps: number,
): number {
  const intervalS = (fix.measuredAt - jitterFilter.lastFix.measuredAt) / SECOND_MS;
  const position = filterJitter(jitterFilter, fix, speedMps);
  // Between sparse fixes, real bends look like jitter.
  const jitterDetourM = (DETOUR_PER_JITTER * getJitterM(jitterFilter)) / intervalS;
  const minDetourM = Math.max(
    clampToRange(jitterDetourM, DETOUR_RANGE_M),
    DETOUR_PER_H_ACC * (fix.hAccM - GOOD_H_ACC_M),
  );
  return advanceOdometer(odometer, position, minDetourM);
}
