import { SECOND_MS } from '../durations';
import { estimateDistanceM } from '../geodesy';
import type { MeasuredFix } from '../position/MeasuredFix';

/** Over a shorter time, a position correction would look like a high speed. */
const MIN_BASELINE_MS = 4 * SECOND_MS;

export interface SpeedEstimation {
  anchor: MeasuredFix | null;
  derivedSpeedMps: number;
}

export function createSpeedEstimation(): SpeedEstimation {
  return { anchor: null, derivedSpeedMps: 0 };
}

/**
 * Returns the reported speed, or else the speed of the last displacement beyond the fix errors.
 * Some receivers always report 0, so that value holds only until a displacement contradicts it.
 */
export function estimateSpeedMps(estimation: SpeedEstimation, fix: MeasuredFix): number {
  if (fix.speedMps === 0 && estimation.anchor?.speedMps !== 0) {
    Object.assign(estimation, createSpeedEstimation());
  }
  const anchor = (estimation.anchor ??= fix);
  const baselineMs = fix.measuredAt - anchor.measuredAt;
  if (baselineMs >= MIN_BASELINE_MS) {
    const distanceM = estimateDistanceM(anchor, fix);
    const uncertaintyM = anchor.hAccM + fix.hAccM;
    if (distanceM > uncertaintyM) {
      estimation.derivedSpeedMps = (distanceM * SECOND_MS) / baselineMs;
      estimation.anchor = fix;
    } else {
      const maxSpeedMps = (uncertaintyM * SECOND_MS) / baselineMs;
      estimation.derivedSpeedMps = Math.min(estimation.derivedSpeedMps, maxSpeedMps);
    }
  }
  return fix.speedMps !== null && fix.speedMps > 0 ? fix.speedMps : estimation.derivedSpeedMps;
}
