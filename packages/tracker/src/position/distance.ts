import { SECOND_MS } from '../durations';
import { estimateDistanceM } from '../geodesy';
import type { MeasuredFix } from './MeasuredFix';

/** Shorter steps would sum the position noise. */
const MIN_STEP_M = 10;
/** A slower step is drift of the position error. */
const MIN_SPEED_MPS = 0.15;

export interface DistanceCounter {
  anchor: MeasuredFix;
  creditedM: number;
  isUnderWay: boolean;
}

export function createDistanceCounter(anchor: MeasuredFix): DistanceCounter {
  return { anchor, creditedM: 0, isUnderWay: false };
}

/** Returns the distance that `fix` adds. */
export function countDistanceM(counter: DistanceCounter, fix: MeasuredFix): number {
  const { anchor } = counter;
  const chordM = estimateDistanceM(anchor, fix);
  const isFastEnough = chordM * SECOND_MS >= MIN_SPEED_MPS * (fix.measuredAt - anchor.measuredAt);
  const addedM = Math.max(0, chordM - counter.creditedM);
  if (chordM >= Math.max(MIN_STEP_M, anchor.hAccM + fix.hAccM)) {
    counter.anchor = fix;
    counter.creditedM = 0;
    counter.isUnderWay = isFastEnough;
    return isFastEnough ? addedM : 0;
  }
  if (!counter.isUnderWay || !isFastEnough) return 0;
  counter.creditedM += addedM;
  return addedM;
}
