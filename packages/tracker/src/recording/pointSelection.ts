import { computeDistanceM, estimateDistanceM } from '../geodesy';
import type { UncertainPosition } from '../position/MeasuredFix';
import type { Sample } from './Sample';

/** About one storey, and well above the noise of the filtered altitude. */
const MIN_ALTITUDE_CHANGE_M = 3;
/** Keeps the shape of a trail with about 20 points per kilometer. */
const MIN_DISTANCE_M = 50;
/** Bounds the error of `estimateDistanceM`, so that only the last meter needs the geodesic. */
const ESTIMATE_TOLERANCE_M = 1;

export interface LastPoint extends UncertainPosition {
  t: number;
  altM: number;
  floor: number | null;
}

export function shouldSavePoint(
  lastPoint: LastPoint,
  sample: Sample,
  position: UncertainPosition,
): boolean {
  if (Math.abs(sample.altM - lastPoint.altM) >= MIN_ALTITUDE_CHANGE_M) return true;
  if (sample.floorChange !== 0 && sample.floor !== lastPoint.floor) return true;

  const minDistanceM = Math.max(MIN_DISTANCE_M, Math.hypot(lastPoint.hAccM, position.hAccM));
  return (
    estimateDistanceM(lastPoint, position) >= minDistanceM - ESTIMATE_TOLERANCE_M &&
    computeDistanceM(lastPoint, position) >= minDistanceM
  );
}
