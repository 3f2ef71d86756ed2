import { SECOND_MS } from '../durations';
import { interpolatePosition } from '../geodesy';
import { GOOD_H_ACC_M, type MeasuredFix } from './MeasuredFix';

/** The unknown travel between fixes. At 1 Hz, it averages 65 m fixes over about 20 s. */
const TRAVEL_SPEED_MPS = 2.2;

export interface FilteredFix extends MeasuredFix {
  varianceM2: number;
}

/** One step of a Kalman filter. Good fixes pass unchanged, because smoothing cuts corners. */
export function filterPosition(previous: FilteredFix | null, fix: MeasuredFix): FilteredFix {
  const fixVarianceM2 = Math.max(0, fix.hAccM - GOOD_H_ACC_M) ** 2;
  if (!previous || fixVarianceM2 === 0) return { ...fix, varianceM2: fixVarianceM2 };

  const intervalS = (fix.measuredAt - previous.measuredAt) / SECOND_MS;
  const predictedVarianceM2 = previous.varianceM2 + (TRAVEL_SPEED_MPS * intervalS) ** 2;
  const gain = predictedVarianceM2 / (predictedVarianceM2 + fixVarianceM2);
  return {
    ...fix,
    ...interpolatePosition(previous, fix, gain),
    varianceM2: (1 - gain) * predictedVarianceM2,
  };
}
