import { SECOND_MS } from '../durations';
import { estimateDistanceM } from '../geodesy';
import type { MeasuredFix } from './MeasuredFix';
import { advanceOdometer, createOdometer, type Odometer } from './odometer';

/** A slower displacement is drift of the position error. */
const MIN_SPEED_MPS = 0.15;
/** Applies while the receiver reports standstill, which some also do during a slow walk. */
const MIN_CONTRADICTED_SPEED_MPS = 0.3;

/** Credits the odometer's reading while displacements beyond the fix errors confirm travel. */
export interface DistanceCounter {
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
  return {
    odometer: createOdometer(anchor),
    anchor,
    isUnderWay: false,
    isCrediting: false,
    uncreditedM: 0,
  };
}

/** Returns the distance that `fix` adds. */
export function countDistanceM(counter: DistanceCounter, fix: MeasuredFix): number {
  const { anchor } = counter;
  counter.uncreditedM += advanceOdometer(counter.odometer, fix);
  const displacementM = estimateDistanceM(anchor, fix);
  const speedMps = (displacementM * SECOND_MS) / (fix.measuredAt - anchor.measuredAt);
  const reportsStandstill = fix.speedMps !== null && fix.speedMps < MIN_SPEED_MPS;
  const isFastEnough = speedMps >= (reportsStandstill ? MIN_CONTRADICTED_SPEED_MPS : MIN_SPEED_MPS);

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
