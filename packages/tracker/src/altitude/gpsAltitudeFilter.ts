import { computeSmoothingGain, MAX_GAP_MS, SECOND_MS } from '../durations';
import {
  createNoiseEstimation,
  updateNoiseEstimation,
  type NoiseEstimation,
} from './noiseEstimation';

/** Removes the jitter between fixes and lags by about 3 m on a steep climb. */
const SMOOTHING_MS = 20 * SECOND_MS;
/** A step between fixes that exceeds this, plus the possible climb, is a spike. */
const MAX_STEP_M = 30;
/** Faster than a runner climbs. */
const MAX_VERTICAL_SPEED_MPS = 1;
/** After this many consecutive spikes, the earlier altitude was the wrong one. */
const MAX_SPIKE_COUNT = 10;
/** A fix that is this many times more accurate than all earlier fixes replaces them. */
const RESTART_ACCURACY_RATIO = 2;

export interface GpsAltitude {
  altM: number;
  vAccM: number;
  measuredAt: number;
}

/**
 * The meaning of a change of the filter's output: a climb (`accepted`), unobserved travel
 * (`resumed`), or the correction of an error (`corrected`).
 */
export type GpsAltitudeVerdict = 'accepted' | 'resumed' | 'corrected' | 'rejected';

export interface GpsAltitudeFilter {
  lastMeasurement: GpsAltitude;
  bestVAccM: number;
  noise: NoiseEstimation;
  spikeCount: number;
  /** A Pause or a ride ended since the last measurement. */
  isInterrupted: boolean;
  /** The output of the filter. */
  altM: number;
}

export function createGpsAltitudeFilter(measurement: GpsAltitude): GpsAltitudeFilter {
  const { altM, vAccM, measuredAt } = measurement;
  return {
    lastMeasurement: measurement,
    bestVAccM: vAccM,
    noise: createNoiseEstimation(altM, measuredAt),
    spikeCount: 0,
    isInterrupted: false,
    altM,
  };
}

/** Updates `filter.altM`, unless `measurement` is a spike. */
export function filterGpsAltitude(
  filter: GpsAltitudeFilter,
  measurement: GpsAltitude,
): GpsAltitudeVerdict {
  const intervalMs = measurement.measuredAt - filter.lastMeasurement.measuredAt;
  const maxStepM = MAX_STEP_M + (MAX_VERTICAL_SPEED_MPS * intervalMs) / SECOND_MS;
  const isSpike = Math.abs(measurement.altM - filter.lastMeasurement.altM) > maxStepM;
  filter.spikeCount = isSpike ? filter.spikeCount + 1 : 0;
  const isResumed = filter.isInterrupted || intervalMs > MAX_GAP_MS;
  if (
    isResumed ||
    filter.spikeCount > MAX_SPIKE_COUNT ||
    measurement.vAccM * RESTART_ACCURACY_RATIO <= filter.bestVAccM
  ) {
    Object.assign(filter, createGpsAltitudeFilter(measurement), { noise: filter.noise });
    return isResumed ? 'resumed' : 'corrected';
  }
  if (isSpike) return 'rejected';

  filter.lastMeasurement = measurement;
  updateNoiseEstimation(filter.noise, measurement.altM, measurement.measuredAt);
  filter.bestVAccM = Math.min(filter.bestVAccM, measurement.vAccM);
  filter.altM += computeSmoothingGain(intervalMs, SMOOTHING_MS) * (measurement.altM - filter.altM);
  return 'accepted';
}
