import { HOUR_MS, MINUTE_MS } from '../durations';
import { clampToRange, type NumberRange } from '../ranges';
import type { AltitudeFusion } from './altitudeFusion';

/** A change of direction counts once it reaches this height. */
const BAROMETER_HYSTERESIS_M = 3;
/** A smoothed height approaches its final value forever. Smaller steps are not progress. */
const RESOLUTION_M = 0.05;
/** GPS altitude wanders for minutes, and farther on a receiver with more short-term noise. */
const GPS_HYSTERESIS_PER_NOISE = 28;
const GPS_HYSTERESIS_RANGE_M: NumberRange = { min: 10, max: 25 };
/** The ground is level when the height stays within half the hysteresis for this long. */
const LEVEL_DURATION_MS = 5 * MINUTE_MS;
/** On level ground, a slower change is weather. At walking speed, it equals a grade of 0.2 %. */
const MAX_DRIFT_M_PER_H = 9;

/** Sums climbs with hysteresis. After a reversal, the total follows the extreme. */
export interface AscentCounter {
  direction: 'up' | 'down' | 'level';
  /** The height above the last low. Going up, it is relative to the last high. */
  riseM: number;
  /** The depth below the last high. Going down, it is relative to the last low. */
  fallM: number;
  levelDurationMs: number;
  levelClimbM: number;
}

export function createAscentCounter(): AscentCounter {
  return { direction: 'level', riseM: 0, fallM: 0, levelDurationMs: 0, levelClimbM: 0 };
}

export function selectHysteresisM({ source, gps }: AltitudeFusion): number {
  return source === 'gps' && gps
    ? clampToRange(GPS_HYSTERESIS_PER_NOISE * gps.noise.noiseM, GPS_HYSTERESIS_RANGE_M)
    : BAROMETER_HYSTERESIS_M;
}

export function computeMaxDriftM(intervalMs: number): number {
  return (MAX_DRIFT_M_PER_H * intervalMs) / HOUR_MS;
}

/** Returns the ascent (positive) or descent (negative) that `climbM` confirms. */
export function countClimbM(
  counter: AscentCounter,
  climbM: number,
  intervalMs: number,
  hysteresisM: number,
): number {
  detectLevelGround(counter, climbM, intervalMs, hysteresisM / 2);
  const { direction } = counter;
  const driftM = direction === 'level' ? computeMaxDriftM(intervalMs) : 0;
  const riseM = counter.riseM + climbM - driftM;
  const fallM = counter.fallM - climbM - driftM;

  const isAscent = direction === 'up' ? riseM >= RESOLUTION_M : riseM >= hysteresisM;
  const isDescent = direction === 'down' ? fallM >= RESOLUTION_M : fallM >= hysteresisM;
  if (isAscent || isDescent) {
    counter.direction = isAscent ? 'up' : 'down';
    counter.riseM = 0;
    counter.fallM = 0;
    return isAscent ? riseM : -fallM;
  }
  counter.riseM = direction === 'up' ? riseM : Math.max(0, riseM);
  counter.fallM = direction === 'down' ? fallM : Math.max(0, fallM);
  return 0;
}

function detectLevelGround(
  counter: AscentCounter,
  climbM: number,
  intervalMs: number,
  toleranceM: number,
): void {
  counter.levelDurationMs += intervalMs;
  counter.levelClimbM += climbM;
  if (Math.abs(counter.levelClimbM) > toleranceM) {
    counter.levelDurationMs = 0;
    counter.levelClimbM = 0;
  } else if (counter.levelDurationMs > LEVEL_DURATION_MS) {
    counter.direction = 'level';
  }
}
