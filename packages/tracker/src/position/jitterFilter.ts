import { computeSmoothingGain, SECOND_MS } from '../durations';
import { estimateOffset, interpolatePosition, type Offset } from '../geodesy';
import { clampToRange, type NumberRange } from '../ranges';
import type { Position } from '../TrackerSnapshot';
import type { MeasuredFix } from './MeasuredFix';

/** Enough for a stable variance, few enough to follow a change from open sky to forest. */
const AVERAGED_FIX_COUNT = 30;
/** Consecutive second differences of white noise have a covariance of -4 σ² on each of two axes. */
const COVARIANCE_PER_VARIANCE = -8;
/** Positions are averaged over this many meters of travel for each meter of jitter. */
const SMOOTHING_LENGTH_PER_JITTER = 0.8;
/** Bounds the smoothing time at a standstill and at a run. */
const SMOOTHING_SPEED_RANGE_MPS: NumberRange = { min: 0.2, max: 1 };

/** Measures the receiver's jitter, and smooths the positions only as much as that requires. */
export interface JitterFilter {
  lastFix: MeasuredFix;
  lastStep: (Offset & { intervalMs: number }) | null;
  lastDeviation: Offset;
  fixCount: number;
  varianceM2: number;
  /** The output of the filter. */
  position: Position;
}

export function createJitterFilter(fix: MeasuredFix): JitterFilter {
  return {
    lastFix: fix,
    lastStep: null,
    lastDeviation: { eastM: 0, northM: 0 },
    fixCount: 0,
    varianceM2: 0,
    position: { lat: fix.lat, lon: fix.lon },
  };
}

/** Returns the standard deviation of the error that changes from fix to fix. */
export function getJitterM(filter: JitterFilter): number {
  return Math.sqrt(Math.max(0, filter.varianceM2));
}

export function filterJitter(filter: JitterFilter, fix: MeasuredFix, speedMps: number): Position {
  const intervalMs = fix.measuredAt - filter.lastFix.measuredAt;
  updateVariance(filter, fix, intervalMs);
  const smoothingLengthM = SMOOTHING_LENGTH_PER_JITTER * getJitterM(filter);
  const smoothingS = smoothingLengthM / clampToRange(speedMps, SMOOTHING_SPEED_RANGE_MPS);
  const gain = computeSmoothingGain(intervalMs, smoothingS * SECOND_MS);
  filter.position = interpolatePosition(filter.position, fix, gain);
  return filter.position;
}

/** Jitter makes consecutive steps deviate to opposite sides of a straight line. A turn does not. */
function updateVariance(filter: JitterFilter, fix: MeasuredFix, intervalMs: number): void {
  const { eastM, northM } = estimateOffset(filter.lastFix, fix);
  const step = { eastM, northM, intervalMs };
  const lastStep = filter.lastStep ?? step;
  const intervalRatio = intervalMs / lastStep.intervalMs;
  const deviation = {
    eastM: eastM - intervalRatio * lastStep.eastM,
    northM: northM - intervalRatio * lastStep.northM,
  };
  const covarianceM2 =
    deviation.eastM * filter.lastDeviation.eastM + deviation.northM * filter.lastDeviation.northM;
  // A larger value comes from an outlier or a gap.
  const limitM2 = fix.hAccM ** 2 / 2;
  const varianceM2 = clampToRange(covarianceM2 / COVARIANCE_PER_VARIANCE, {
    min: -limitM2,
    max: limitM2,
  });

  filter.fixCount = Math.min(filter.fixCount + 1, AVERAGED_FIX_COUNT);
  filter.varianceM2 += (varianceM2 - filter.varianceM2) / filter.fixCount;
  filter.lastFix = fix;
  filter.lastStep = step;
  filter.lastDeviation = deviation;
}
