import { countClimbM, createAscentCounter, type AscentCounter } from '../altitude/ascent';
import { SECOND_MS } from '../durations';
import type { Totals } from '../TrackerOutput';
import type { Sample } from './Sample';

/** A shorter interval without progress is moving time: the filters report progress in steps. */
const MAX_PROGRESS_INTERVAL_MS = 10 * SECOND_MS;
/** A longer interval counts for as long as its distance takes at this speed. */
const SLOW_WALKING_SPEED_MPS = 0.5;

export interface MovementCounter {
  ascentCounter: AscentCounter;
  lastProgressT: number | null;
}

export function createMovementCounter(): MovementCounter {
  return { ascentCounter: createAscentCounter(), lastProgressT: null };
}

/** Returns what `sample` adds to the totals, or null when it shows no progress. */
export function countMovement(counter: MovementCounter, sample: Sample): Totals | null {
  const { t, distanceM, floorChange } = sample;
  const lastProgressT = (counter.lastProgressT ??= t);
  const climbM = countClimbM(counter.ascentCounter, sample.climbM, sample.isBarometric);
  if (distanceM === 0 && climbM === 0 && floorChange === 0 && !sample.isMovingWithoutSignal) {
    return null;
  }

  counter.lastProgressT = Math.max(lastProgressT, t);
  const walkingTimeMs = Math.round((distanceM / SLOW_WALKING_SPEED_MPS) * SECOND_MS);
  const maxMovingTimeMs = Math.max(MAX_PROGRESS_INTERVAL_MS, walkingTimeMs);
  return {
    distanceM,
    ascentM: Math.max(0, climbM),
    descentM: Math.max(0, -climbM),
    movingTimeMs: Math.min(counter.lastProgressT - lastProgressT, maxMovingTimeMs),
    floorsClimbed: Math.max(0, floorChange),
  };
}
