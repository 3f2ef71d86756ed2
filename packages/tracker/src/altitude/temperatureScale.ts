import { HOUR_MS, SECOND_MS } from '../durations';
import { clampToRange, type NumberRange } from '../ranges';
import type { GpsAltitude } from './gpsAltitudeFilter';

/** Air that is 40 K colder or warmer than the standard atmosphere. */
const SCALE_RANGE: NumberRange = { min: 0.85, max: 1.15 };
/** Before any climb, the air is assumed within about 15 K of the standard atmosphere. */
const INITIAL_SCALE_VARIANCE = 0.055 ** 2;
/** The weather moves the pressure altitude by about 5 m in an hour. */
const WEATHER_VARIANCE_M2_PER_H = 5 ** 2;
/** Closer fixes share the same error and add no information. */
const UPDATE_INTERVAL_MS = 30 * SECOND_MS;
/** GPS errors are correlated, so this many updates count as one independent measurement. */
const CORRELATED_UPDATE_COUNT = 3;
/** Phones claim 3 m while their error is far larger. */
const MIN_V_ACC_M = 5;
/** An error above this multiple of `vAccM` has another cause, such as a pressurized cabin. */
const MAX_ERROR_RATIO = 4;
/** After this time without an update, the air temperature has changed. */
const EXPIRY_MS = 6 * HOUR_MS;

/**
 * Estimates the true height change per meter of standard-atmosphere height, which grows with the
 * air temperature. A Kalman filter fits a line to GPS altitude over pressure height.
 */
export interface TemperatureScale {
  scale: number;
  scaleVariance: number;
  updatedAt: number;
  /** The fitted altitude at the last pressure height, and its covariance with the scale. */
  fit: { heightM: number; altM: number; varianceM2: number; covarianceM: number } | null;
}

export function createTemperatureScale(): TemperatureScale {
  return { scale: 1, scaleVariance: INITIAL_SCALE_VARIANCE, updatedAt: 0, fit: null };
}

export function updateTemperatureScale(
  previous: TemperatureScale,
  heightM: number,
  gps: GpsAltitude,
): TemperatureScale {
  const intervalMs = gps.measuredAt - previous.updatedAt;
  if (intervalMs < UPDATE_INTERVAL_MS) return previous;

  const { scale, scaleVariance, fit } =
    intervalMs > EXPIRY_MS ? createTemperatureScale() : previous;
  const updatedAt = gps.measuredAt;
  const vAccM = Math.max(gps.vAccM, MIN_V_ACC_M);
  const gpsVarianceM2 = CORRELATED_UPDATE_COUNT * vAccM ** 2;
  const climbM = fit ? heightM - fit.heightM : 0;
  const errorM = fit ? gps.altM - (fit.altM + scale * climbM) : 0;
  if (!fit || Math.abs(errorM) > MAX_ERROR_RATIO * vAccM) {
    const newFit = { heightM, altM: gps.altM, varianceM2: gpsVarianceM2, covarianceM: 0 };
    return { scale, scaleVariance, updatedAt, fit: newFit };
  }

  const covarianceM = fit.covarianceM + climbM * scaleVariance;
  const weatherVarianceM2 = (WEATHER_VARIANCE_M2_PER_H * intervalMs) / HOUR_MS;
  const varianceM2 = fit.varianceM2 + climbM * (fit.covarianceM + covarianceM) + weatherVarianceM2;
  const altitudeGain = varianceM2 / (varianceM2 + gpsVarianceM2);
  const scaleGain = covarianceM / (varianceM2 + gpsVarianceM2);
  return {
    scale: clampToRange(scale + scaleGain * errorM, SCALE_RANGE),
    scaleVariance: scaleVariance - scaleGain * covarianceM,
    updatedAt,
    fit: {
      heightM,
      altM: gps.altM - (1 - altitudeGain) * errorM,
      varianceM2: (1 - altitudeGain) * varianceM2,
      covarianceM: (1 - altitudeGain) * covarianceM,
    },
  };
}
