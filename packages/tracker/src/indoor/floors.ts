import { computeMaxDriftM } from '../altitude/ascent';
import { SECOND_MS } from '../durations';
import { clampToRange, FLOOR_HEIGHT_RANGE_M, isInRange } from '../ranges';

/** Keeps the floor from flickering on a half landing. */
const FLOOR_HYSTERESIS_M = 0.5;
/** A floor is settled when the height is this steady. Even a slow climb changes it faster. */
const SETTLED_TOLERANCE_M = 0.4;
/** As long as the median window of the pressure, and longer than a turn on a landing. */
const SETTLED_DURATION_MS = 5 * SECOND_MS;
/** Covers the noise and a phone that moves from the pocket to the hand. */
const SAME_LEVEL_M = 1;

export interface FloorEstimate {
  /** Height above the entry floor. */
  climbM: number;
  floor: number;
  /** The last floor on which the height was steady. */
  settledFloor: number;
  settledClimbM: number;
  updatedAt: number;
  steadyClimbM: number;
  steadySince: number;
}

export function createFloorEstimate(
  climbM: number,
  floorHeightM: number,
  now: number,
): FloorEstimate {
  const floor = roundToFloor(climbM, floorHeightM);
  return {
    climbM,
    floor,
    settledFloor: 0,
    settledClimbM: climbM,
    updatedAt: now,
    steadyClimbM: climbM,
    steadySince: now,
  };
}

/** Returns the change of the settled floor. */
export function updateFloor(
  estimate: FloorEstimate,
  changeM: number,
  floorHeightM: number,
  now: number,
): number {
  estimate.climbM += changeM;
  cancelWeatherDrift(estimate, now);
  const { climbM } = estimate;
  if (Math.abs(climbM - estimate.floor * floorHeightM) > floorHeightM / 2 + FLOOR_HYSTERESIS_M) {
    estimate.floor = roundToFloor(climbM, floorHeightM);
  }

  if (Math.abs(climbM - estimate.steadyClimbM) > SETTLED_TOLERANCE_M) {
    estimate.steadyClimbM = climbM;
    estimate.steadySince = now;
  }
  if (now - estimate.steadySince < SETTLED_DURATION_MS) return 0;
  const floorChange = estimate.floor - estimate.settledFloor;
  estimate.settledFloor = estimate.floor;
  if (Math.abs(climbM - estimate.settledClimbM) > SAME_LEVEL_M) estimate.settledClimbM = climbM;
  return floorChange;
}

/**
 * Makes the estimate read `floor`. Returns the floor height that this implies, or null when that
 * height is implausible, in which case the entry floor was wrong and is moved instead.
 */
export function calibrateFloor(
  estimate: FloorEstimate,
  floor: number,
  floorHeightM: number,
): number | null {
  const impliedFloorHeightM = estimate.climbM / floor;
  estimate.floor = floor;
  estimate.settledFloor = floor;
  if (isInRange(impliedFloorHeightM, FLOOR_HEIGHT_RANGE_M)) return impliedFloorHeightM;
  estimate.climbM = floor * floorHeightM;
  return null;
}

function cancelWeatherDrift(estimate: FloorEstimate, now: number): void {
  const deviationM = estimate.climbM - estimate.settledClimbM;
  const maxDriftM = computeMaxDriftM(now - estimate.updatedAt);
  estimate.updatedAt = now;
  if (Math.abs(deviationM) > SAME_LEVEL_M) return;
  estimate.climbM -= clampToRange(deviationM, { min: -maxDriftM, max: maxDriftM });
}

function roundToFloor(climbM: number, floorHeightM: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(climbM / floorHeightM) + 0;
}
