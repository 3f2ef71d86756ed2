import { countClimbM, createAscentCounter, type AscentCounter } from '../altitude/ascent';
import { addToScaledSum, createScaledSum, type ScaledSum } from '../altitude/scaleRevision';
import { HOUR_MS, SECOND_MS } from '../durations';
import type { Totals } from '../TrackerOutput';
import type { Sample } from './Sample';

/** A shorter interval without progress is moving time: the filters report progress in steps. */
const MAX_PROGRESS_INTERVAL_MS = 10 * SECOND_MS;
/** A longer interval counts for as long as its distance takes at this speed. */
const SLOW_WALKING_SPEED_MPS = 0.5;
/** After a longer rest, a new temperature scale no longer applies to the earlier climbs. */
const MAX_REST_MS = 2 * HOUR_MS;

export interface MovementCounter {
  ascentCounter: AscentCounter;
  ascentSum: ScaledSum;
  descentSum: ScaledSum;
  lastSampleT: number | null;
  lastProgressT: number | null;
}

export function createMovementCounter(): MovementCounter {
  return {
    ascentCounter: createAscentCounter(),
    ascentSum: createScaledSum(),
    descentSum: createScaledSum(),
    lastSampleT: null,
    lastProgressT: null,
  };
}

/** Returns what `sample` adds to the totals, or null when it shows no progress. */
export function countMovement(counter: MovementCounter, sample: Sample): Totals | null {
  const { t, distanceM, floorChange, floorsClimbed } = sample;
  const intervalMs = Math.max(0, t - (counter.lastSampleT ?? t));
  if (intervalMs > MAX_REST_MS) Object.assign(counter, createMovementCounter());
  counter.lastSampleT = Math.max(counter.lastSampleT ?? t, t);
  const lastProgressT = (counter.lastProgressT ??= t);
  const climbM = countClimbM(counter.ascentCounter, sample.climbM, intervalMs, sample.hysteresisM);
  const hasProgress = distanceM > 0 || climbM !== 0 || floorChange !== 0 || floorsClimbed > 0;
  if (!hasProgress && !sample.isMovingWithoutSignal) return null;

  counter.lastProgressT = Math.max(lastProgressT, t);
  const walkingTimeMs = Math.round((distanceM / SLOW_WALKING_SPEED_MPS) * SECOND_MS);
  const maxMovingTimeMs = Math.max(MAX_PROGRESS_INTERVAL_MS, walkingTimeMs);
  return {
    distanceM,
    ascentM: addToScaledSum(counter.ascentSum, Math.max(0, climbM), sample.temperatureScale),
    descentM: addToScaledSum(counter.descentSum, Math.max(0, -climbM), sample.temperatureScale),
    movingTimeMs: Math.min(counter.lastProgressT - lastProgressT, maxMovingTimeMs),
    floorsClimbed,
  };
}
