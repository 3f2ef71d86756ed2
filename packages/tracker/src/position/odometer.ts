import { estimateDistanceM } from '../geodesy';
import type { Position } from '../TrackerSnapshot';

/**
 * Measures a line as straight legs between its turns. Summing every fix would add the jitter, and
 * summing steps of a fixed length would cut the corners of switchbacks.
 */
export interface Odometer {
  lastTurn: Position;
  /** The position since the last turn that makes the longest detour. */
  turnCandidate: Position;
  lastPosition: Position;
  legLengthM: number;
}

export function createOdometer(position: Position): Odometer {
  return { lastTurn: position, turnCandidate: position, lastPosition: position, legLengthM: 0 };
}

/**
 * Returns the change of the line's length in meters, which jitter can make negative. A detour of
 * `minDetourM` is a turn.
 */
export function advanceOdometer(
  odometer: Odometer,
  position: Position,
  minDetourM: number,
): number {
  const { lastTurn, turnCandidate, lastPosition, legLengthM } = odometer;
  odometer.lastPosition = position;

  const directM = estimateDistanceM(lastTurn, position);
  const viaCandidateM =
    estimateDistanceM(lastTurn, turnCandidate) + estimateDistanceM(turnCandidate, position);
  const viaLastPositionM = legLengthM + estimateDistanceM(lastPosition, position);
  if (viaLastPositionM >= viaCandidateM) odometer.turnCandidate = lastPosition;

  const indirectM = Math.max(viaCandidateM, viaLastPositionM);
  if (indirectM - directM < minDetourM) {
    odometer.legLengthM = directM;
    return directM - legLengthM;
  }
  odometer.lastTurn = odometer.turnCandidate;
  odometer.legLengthM = estimateDistanceM(odometer.lastTurn, position);
  return indirectM - legLengthM;
}
