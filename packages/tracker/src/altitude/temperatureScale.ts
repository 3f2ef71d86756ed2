import { HOUR_MS, SECOND_MS } from '../durations';
import type { GpsAltitude } from './gpsAltitudeFilter';

const UPDATE_INTERVAL_MS = 30 * SECOND_MS;
const SCALE_VARIANCE = 0.04 ** 2;
const SCALE_VARIANCE_PER_H = 0.005 ** 2;
const BIAS_VARIANCE_M2_PER_H = 5 ** 2;
const CORRELATED_SAMPLE_COUNT = 8;
const MAX_SCALE_ERROR = 0.15;

export interface TemperatureScale {
  scale: number;
  scaleVariance: number;
  fit: {
    heightM: number;
    altM: number;
    varianceM2: number;
    covarianceM: number;
    measuredAt: number;
  } | null;
}

export function createTemperatureScale(): TemperatureScale {
  return { scale: 1, scaleVariance: SCALE_VARIANCE, fit: null };
}

export function updateTemperatureScale(
  state: TemperatureScale,
  heightM: number,
  gps: GpsAltitude,
): void {
  const { fit } = state;
  const { measuredAt } = gps;
  const gpsVarianceM2 = CORRELATED_SAMPLE_COUNT * gps.vAccM ** 2;
  if (!fit) {
    state.fit = { heightM, altM: gps.altM, varianceM2: gpsVarianceM2, covarianceM: 0, measuredAt };
    return;
  }
  if (measuredAt - fit.measuredAt < UPDATE_INTERVAL_MS) return;
  const intervalH = (measuredAt - fit.measuredAt) / HOUR_MS;
  const climbM = heightM - fit.heightM;
  const scaleVariance = Math.min(
    SCALE_VARIANCE,
    state.scaleVariance + SCALE_VARIANCE_PER_H * intervalH,
  );
  const predictedAltM = fit.altM + state.scale * climbM;
  const varianceM2 =
    fit.varianceM2 +
    2 * climbM * fit.covarianceM +
    climbM ** 2 * scaleVariance +
    BIAS_VARIANCE_M2_PER_H * intervalH;
  const covarianceM = fit.covarianceM + climbM * scaleVariance;
  const total = varianceM2 + gpsVarianceM2;
  const errorM = gps.altM - predictedAltM;
  state.scale = Math.min(
    1 + MAX_SCALE_ERROR,
    Math.max(1 - MAX_SCALE_ERROR, state.scale + (covarianceM / total) * errorM),
  );
  state.scaleVariance = scaleVariance - covarianceM ** 2 / total;
  state.fit = {
    heightM,
    altM: predictedAltM + (varianceM2 / total) * errorM,
    varianceM2: (varianceM2 * gpsVarianceM2) / total,
    covarianceM: (covarianceM * gpsVarianceM2) / total,
    measuredAt,
  };
}
