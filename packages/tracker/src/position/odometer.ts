import { SECOND_MS } from '../durations';
import { estimateDistanceM } from '../geodesy';
import type { MeasuredFix } from './MeasuredFix';

/** A detour is a turn when it exceeds the jitter of this many seconds. */
const JITTER_DURATION_S = 6;
/** Receivers resolve positions to a few decimeters. */
const MIN_DETOUR_M = 0.3;
/** A receiver that does not smooth its fixes. */
const INITIAL_JITTER_MPS = 0.5;
/** Averages over about a minute of fixes. */
const JITTER_GAIN = 0.02;
/** A larger change is an outlier, which must not inflate the estimate. */
const MAX_JITTER_MPS = 3;

/**
 * Measures a line as straight legs between its turns. Summing every fix would add the jitter, and
 * summing steps of a fixed length would cut the corners of switchbacks.
 */
export interface Odometer {
  lastTurn: MeasuredFix;
  /** The fix since the last turn that makes the longest detour. */
  turnCandidate: MeasuredFix;
  lastFix: MeasuredFix;
  legLengthM: number;
  lastStepSpeedMps: number;
  /** The mean change of speed from step to step. It is low when the receiver smooths its fixes. */
  jitterMps: number;
}

export function createOdometer(fix: MeasuredFix): Odometer {
  return {
    lastTurn: fix,
    turnCandidate: fix,
    lastFix: fix,
    legLengthM: 0,
    lastStepSpeedMps: 0,
    jitterMps: INITIAL_JITTER_MPS,
  };
}

/** Returns the change of the line's length in meters. Jitter can make it negative. */
export function advanceOdometer(odometer: Odometer, fix: MeasuredFix): number {
  const { lastTurn, turnCandidate, lastFix, legLengthM } = odometer;
  const stepM = estimateDistanceM(lastFix, fix);
  updateJitter(odometer, stepM, (fix.measuredAt - lastFix.measuredAt) / SECOND_MS);
  odometer.lastFix = fix;

  const directM = estimateDistanceM(lastTurn, fix);
  const viaCandidateM =
    estimateDistanceM(lastTurn, turnCandidate) + estimateDistanceM(turnCandidate, fix);
  const viaLastFixM = legLengthM + stepM;
  if (viaLastFixM >= viaCandidateM) odometer.turnCandidate = lastFix;

  const indirectM = Math.max(viaCandidateM, viaLastFixM);
  if (indirectM - directM < Math.max(MIN_DETOUR_M, JITTER_DURATION_S * odometer.jitterMps)) {
    odometer.legLengthM = directM;
    return directM - legLengthM;
  }
  odometer.lastTurn = odometer.turnCandidate;
  odometer.legLengthM = estimateDistanceM(odometer.lastTurn, fix);
  return indirectM - legLengthM;
}

function updateJitter(odometer: Odometer, stepM: number, intervalS: number): void {
  const speedMps = stepM / intervalS;
  const changeMps = Math.min(
    Math.abs(speedMps - odometer.lastStepSpeedMps) / intervalS,
    MAX_JITTER_MPS,
  );
  odometer.jitterMps += JITTER_GAIN * (changeMps - odometer.jitterMps);
  odometer.lastStepSpeedMps = speedMps;
}
