import { convertPressureToAltitudeM } from '../convertPressureToAltitudeM';
import { computeSmoothingGain, MINUTE_MS, SECOND_MS } from '../durations';
import { createGustFilter, isGusty, rejectGusts, type GustFilter } from './gustFilter';
import {
  createNoiseEstimation,
  updateNoiseEstimation,
  type NoiseEstimation,
} from './noiseEstimation';

/** A barometer that delivers nothing for this long is unavailable. */
export const BAROMETER_TIMEOUT_MS = 10 * SECOND_MS;

/** Removes pulses of up to 2 s, such as a phone squeezed in a pocket. */
const MEDIAN_WINDOW_MS = 5 * SECOND_MS;
/** The first sample can be a pulse, which the median reveals only after this time. */
const WARM_UP_MS = 2.5 * SECOND_MS;
/** Smoothing flattens real summits and dips, so it is only as strong as the noise requires. */
const SMOOTHING_MS_PER_M2 = 18 * SECOND_MS;
/** Also applies in gusty wind, to average out the gusts that are too weak to be rejected. */
const MAX_SMOOTHING_MS = 20 * SECOND_MS;
/** A user who stands still in gusty wind has no climb that smoothing could flatten. */
const STANDSTILL_SMOOTHING_MS = 10 * MINUTE_MS;
/** More than any phone shows in calm air. */
const WINDY_NOISE_M = 0.7;
/** About 1 hPa in the mountains. A larger change is a climb that is too steep for GPS to notice. */
const MAX_WIND_ERROR_M = 12;
/** Averages a gust of 1 hPa down to the climb rate of a pedestrian. */
const CLIMB_RATE_SMOOTHING_MS = 15 * SECOND_MS;

interface PressureContext {
  isStandingStill: boolean;
  /** A Pause or a ride ended, so the lag of the filter must not carry its climb into the walk. */
  isInterrupted: boolean;
}

/** All heights are standard-atmosphere altitudes. */
export interface PressureFilter {
  startedAt: number;
  pressureHPa: number;
  measuredAt: number;
  window: { heightM: number; measuredAt: number }[];
  noise: NoiseEstimation;
  gustFilter: GustFilter;
  /** The recent rate of change of the median, which includes the changes held back as gusts. */
  climbRateMps: number;
  medianM: number;
  /** The output of the filter. */
  heightM: number;
}

export function createPressureFilter(pressureHPa: number, measuredAt: number): PressureFilter {
  const heightM = convertPressureToAltitudeM(pressureHPa);
  return {
    startedAt: measuredAt,
    pressureHPa,
    measuredAt,
    window: [{ heightM, measuredAt }],
    noise: createNoiseEstimation(heightM, measuredAt),
    gustFilter: createGustFilter(heightM),
    climbRateMps: 0,
    medianM: heightM,
    heightM,
  };
}

/** Applies the median, gust rejection and smoothing. Returns the height change in meters. */
export function filterPressure(
  filter: PressureFilter,
  pressureHPa: number,
  measuredAt: number,
  { isStandingStill, isInterrupted }: PressureContext,
): number {
  const intervalMs = measuredAt - filter.measuredAt;
  filter.pressureHPa = pressureHPa;
  filter.measuredAt = measuredAt;
  if (isInterrupted) filter.window = [];
  filter.window = filter.window.filter((entry) => measuredAt - entry.measuredAt < MEDIAN_WINDOW_MS);
  filter.window.push({ heightM: convertPressureToAltitudeM(pressureHPa), measuredAt });
  const medianM = computeMedian(filter.window.map((entry) => entry.heightM));
  updateClimbRate(filter, medianM, intervalMs);

  const isWarmingUp = measuredAt - filter.startedAt < WARM_UP_MS;
  if (isWarmingUp || isInterrupted || intervalMs > BAROMETER_TIMEOUT_MS) {
    const jumpM = medianM - filter.heightM;
    filter.heightM = medianM;
    filter.gustFilter = createGustFilter(medianM);
    return isWarmingUp ? 0 : jumpM;
  }

  const { noiseM } = filter.noise;
  const heightM = rejectGusts(filter.gustFilter, medianM, noiseM, measuredAt, intervalMs);
  updateNoiseEstimation(filter.noise, heightM, measuredAt);
  const smoothingMs = selectSmoothingMs(filter, heightM, isStandingStill);
  const changeM = computeSmoothingGain(intervalMs, smoothingMs) * (heightM - filter.heightM);
  filter.heightM += changeM;
  return changeM;
}

function updateClimbRate(filter: PressureFilter, medianM: number, intervalMs: number): void {
  const rateMps = ((medianM - filter.medianM) * SECOND_MS) / intervalMs;
  const gain = computeSmoothingGain(intervalMs, CLIMB_RATE_SMOOTHING_MS);
  filter.climbRateMps += gain * (rateMps - filter.climbRateMps);
  filter.medianM = medianM;
}

function selectSmoothingMs(
  filter: PressureFilter,
  heightM: number,
  isStandingStill: boolean,
): number {
  const { noiseM } = filter.noise;
  const hasGusts = isGusty(filter.gustFilter, filter.measuredAt);
  const isWindy = hasGusts || noiseM > WINDY_NOISE_M;
  if (isWindy && isStandingStill && Math.abs(heightM - filter.heightM) < MAX_WIND_ERROR_M) {
    return STANDSTILL_SMOOTHING_MS;
  }
  return hasGusts
    ? MAX_SMOOTHING_MS
    : Math.min(SMOOTHING_MS_PER_M2 * noiseM ** 2, MAX_SMOOTHING_MS);
}

/** Sorts `values` in place. */
function computeMedian(values: number[]): number {
  values.sort((first, second) => first - second);
  return values[Math.floor(values.length / 2)] ?? NaN;
}
