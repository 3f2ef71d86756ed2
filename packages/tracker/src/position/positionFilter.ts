import { SECOND_MS } from '../durations';
import { normalizeLongitude } from '../geodesy';
import type { MeasuredFix } from './MeasuredFix';

/** Follows a 5 m fix within about 2 s and averages 65 m fixes over about 30 s. */
const PROCESS_NOISE_M2_PER_S = 5;

export interface FilteredFix extends MeasuredFix {
  varianceM2: number;
}

/** One step of a Kalman filter that models the position as a random walk. */
export function filterPosition(previous: FilteredFix | null, fix: MeasuredFix): FilteredFix {
  const fixVarianceM2 = fix.hAccM * fix.hAccM;
  if (!previous) return { ...fix, varianceM2: fixVarianceM2 };

  const intervalS = (fix.measuredAt - previous.measuredAt) / SECOND_MS;
  const predictedVarianceM2 = previous.varianceM2 + PROCESS_NOISE_M2_PER_S * intervalS ** 2;
  const gain = predictedVarianceM2 / (predictedVarianceM2 + fixVarianceM2);
  return {
    lat: previous.lat + gain * (fix.lat - previous.lat),
    lon: normalizeLongitude(previous.lon + gain * normalizeLongitude(fix.lon - previous.lon)),
    hAccM: fix.hAccM,
    measuredAt: fix.measuredAt,
    speedMps: fix.speedMps,
    varianceM2: (1 - gain) * predictedVarianceM2,
  };
}
