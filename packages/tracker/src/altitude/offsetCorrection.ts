import { MINUTE_MS, SECOND_MS } from '../durations';

/** Only fixes of this vertical accuracy or better correct an initialized offset. */
const GOOD_V_ACC_M = 10;
/** The fraction of the difference from GPS that one step removes. */
const CORRECTION_GAIN = 0.05;
/** GPS altitude errors last for minutes. A step on every fix would copy them into the altitude. */
const CORRECTION_INTERVAL_MS = 45 * SECOND_MS;
/** Where good fixes are rare, they catch up on the steps of this much time. */
const MAX_BACKLOG_MS = 4 * MINUTE_MS;
/** The weather takes about this long to make a calibration as uncertain as a good fix. */
const CALIBRATION_DURATION_MS = 30 * MINUTE_MS;

/**
 * Steers the offset between the relative and the true altitude. Initialization sets the offset to
 * the weighted mean of the fixes so far, and ends when one more step would weigh less than the gain.
 */
export interface OffsetCorrection {
  /** Neither a good fix nor a calibration has set the offset. */
  isApproximate: boolean;
  /** The sum of the weights of the initialization steps, or null after initialization. */
  initializationWeight: number | null;
  calibratedUntil: number;
  nextStepAt: number;
  /** The height above the mean altitude of the fixes that set the offset. */
  uncorrectedClimbM: number;
  /** Sums over the fixes since the last step. A fix weighs 1 / vAccM². */
  pending: { fixCount: number; weight: number; weightedErrorM: number };
}

export interface OffsetStep {
  deltaM: number;
  /** The step also applies to the altitudes recorded since initialization started. */
  isInitialization: boolean;
}

export function createOffsetCorrection(): OffsetCorrection {
  return {
    isApproximate: true,
    initializationWeight: 0,
    calibratedUntil: 0,
    nextStepAt: 0,
    uncorrectedClimbM: 0,
    pending: { fixCount: 0, weight: 0, weightedErrorM: 0 },
  };
}

export function createCalibratedOffsetCorrection(now: number): OffsetCorrection {
  return {
    ...createOffsetCorrection(),
    isApproximate: false,
    initializationWeight: null,
    calibratedUntil: now + CALIBRATION_DURATION_MS,
    nextStepAt: now + CALIBRATION_DURATION_MS,
  };
}

/** `errorM` is the GPS altitude minus the fused altitude. Returns null when no step is due. */
export function correctOffset(
  correction: OffsetCorrection,
  errorM: number,
  vAccM: number,
  measuredAt: number,
): OffsetStep | null {
  if (measuredAt < correction.calibratedUntil) return null;
  const isGoodFix = vAccM <= GOOD_V_ACC_M;
  if (isGoodFix && correction.isApproximate) {
    Object.assign(correction, createOffsetCorrection(), { isApproximate: false });
  }
  const { pending, initializationWeight } = correction;
  if (!isGoodFix && !correction.isApproximate && initializationWeight === null) return null;

  pending.fixCount += 1;
  pending.weight += 1 / vAccM ** 2;
  pending.weightedErrorM += errorM / vAccM ** 2;
  if (measuredAt < correction.nextStepAt) return null;

  const backlogMs = initializationWeight === null ? MAX_BACKLOG_MS : 0;
  correction.nextStepAt =
    Math.max(correction.nextStepAt, measuredAt - backlogMs) + CORRECTION_INTERVAL_MS;
  correction.pending = { fixCount: 0, weight: 0, weightedErrorM: 0 };
  const meanErrorM = pending.weightedErrorM / pending.weight;
  if (initializationWeight === null) {
    correction.uncorrectedClimbM *= 1 - CORRECTION_GAIN;
    return { deltaM: CORRECTION_GAIN * meanErrorM, isInitialization: false };
  }

  const stepWeight = pending.weight / pending.fixCount;
  const gain = stepWeight / (initializationWeight + stepWeight);
  correction.uncorrectedClimbM *= 1 - gain;
  const isComplete = gain <= CORRECTION_GAIN;
  correction.initializationWeight = isComplete ? null : initializationWeight + stepWeight;
  return { deltaM: gain * meanErrorM, isInitialization: true };
}
