import { computeSmoothingGain, MAX_GAP_MS, SECOND_MS } from '../durations';

const SMOOTHING_MS = 30 * SECOND_MS;
/** A step between fixes that exceeds this, plus the possible climb, is a spike. */
const MAX_STEP_M = 30;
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

export interface GpsAltitudeFilter {
  lastMeasurement: GpsAltitude;
  bestVAccM: number;
  spikeCount: number;
  /** The output of the filter. */
  altM: number;
}

export function createGpsAltitudeFilter(measurement: GpsAltitude): GpsAltitudeFilter {
  const { altM, vAccM } = measurement;
  return { lastMeasurement: measurement, bestVAccM: vAccM, spikeCount: 0, altM };
}

/** After `restarted`, the change of `filter.altM` is no climb. */
export function filterGpsAltitude(
  filter: GpsAltitudeFilter,
  measurement: GpsAltitude,
): 'accepted' | 'restarted' | 'rejected' {
  const intervalMs = measurement.measuredAt - filter.lastMeasurement.measuredAt;
  const maxStepM = MAX_STEP_M + (MAX_VERTICAL_SPEED_MPS * intervalMs) / SECOND_MS;
  const isSpike = Math.abs(measurement.altM - filter.lastMeasurement.altM) > maxStepM;
  filter.spikeCount = isSpike ? filter.spikeCount + 1 : 0;
  if (
    intervalMs > MAX_GAP_MS ||
    filter.spikeCount > MAX_SPIKE_COUNT ||
    measurement.vAccM * RESTART_ACCURACY_RATIO <= filter.bestVAccM
  ) {
    Object.assign(filter, createGpsAltitudeFilter(measurement));
    return 'restarted';
  }
  if (isSpike) return 'rejected';

  filter.lastMeasurement = measurement;
  filter.bestVAccM = Math.min(filter.bestVAccM, measurement.vAccM);
  filter.altM += computeSmoothingGain(intervalMs, SMOOTHING_MS) * (measurement.altM - filter.altM);
  return 'accepted';
}
