import { convertPressureToAltitudeM } from '../convertPressureToAltitudeM';
import { computeSmoothingGain, MINUTE_MS, SECOND_MS } from '../durations';
import { createGustFilter, isGusty, rejectGusts, type GustFilter } from './gustFilter';

/** A barometer that delivers nothing for this long is unavailable. */
export const BAROMETER_TIMEOUT_MS = 10 * SECOND_MS;

/** Removes pulses of up to 2 s, such as a phone squeezed in a pocket. */
const MEDIAN_WINDOW_MS = 5 * SECOND_MS;
/** The first sample can be a pulse, which the median reveals only after this time. */
const WARM_UP_MS = 2.5 * SECOND_MS;
/** A typical phone. */
const INITIAL_NOISE_M = 0.3;
const NOISE_TIME_CONSTANT_MS = MINUTE_MS;
/** A larger deviation is a pulse or a gust, which must not inflate the noise estimate. */
const MAX_NOISE_RATIO = 3;
const MIN_NOISE_M = 0.1;
/** The mean absolute second difference of white noise is this multiple of its deviation. */
const SECOND_DIFFERENCE_RATIO = 1.95;
/** Smoothing flattens real summits and dips, so it is only as strong as the noise requires. */
const SMOOTHING_MS_PER_NOISE_M = 8 * SECOND_MS;
/** Averages out the gusts that are too weak to be rejected. */
const GUSTY_SMOOTHING_MS = 20 * SECOND_MS;

/** All heights are standard-atmosphere altitudes. */
export interface PressureFilter {
  startedAt: number;
  pressureHPa: number;
  measuredAt: number;
  window: { heightM: number; measuredAt: number }[];
  /** Standard deviation of one sample. */
  noiseM: number;
  gustFilter: GustFilter;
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
    noiseM: INITIAL_NOISE_M,
    gustFilter: createGustFilter(heightM),
    heightM,
  };
}

/** Applies the median, gust rejection and smoothing. Returns the height change in meters. */
export function filterPressure(
  filter: PressureFilter,
  pressureHPa: number,
  measuredAt: number,
): number {
  const previousHeightM = filter.heightM;
  const intervalMs = measuredAt - filter.measuredAt;
  if (intervalMs > BAROMETER_TIMEOUT_MS) {
    const { startedAt, noiseM } = filter;
    Object.assign(filter, createPressureFilter(pressureHPa, measuredAt), { startedAt, noiseM });
    return filter.heightM - previousHeightM;
  }

  filter.pressureHPa = pressureHPa;
  filter.measuredAt = measuredAt;
  filter.window = filter.window.filter((entry) => measuredAt - entry.measuredAt < MEDIAN_WINDOW_MS);
  filter.window.unshift({ heightM: convertPressureToAltitudeM(pressureHPa), measuredAt });
  const heightsM = filter.window.map((entry) => entry.heightM);
  updateNoise(filter, heightsM, intervalMs);
  const medianM = computeMedian(heightsM);
  if (measuredAt - filter.startedAt < WARM_UP_MS) {
    filter.heightM = medianM;
    filter.gustFilter = createGustFilter(medianM);
    return 0;
  }

  const { gustFilter, noiseM } = filter;
  const heightM = rejectGusts(gustFilter, medianM, noiseM, measuredAt, intervalMs);
  const smoothingMs = isGusty(gustFilter, measuredAt)
    ? GUSTY_SMOOTHING_MS
    : SMOOTHING_MS_PER_NOISE_M * noiseM;
  filter.heightM += computeSmoothingGain(intervalMs, smoothingMs) * (heightM - filter.heightM);
  return filter.heightM - previousHeightM;
}

function updateNoise(filter: PressureFilter, heightsM: number[], intervalMs: number): void {
  const [firstM, secondM, thirdM] = heightsM;
  if (firstM === undefined || secondM === undefined || thirdM === undefined) return;
  // The second difference is zero on a steady climb.
  const deviationM = Math.abs(firstM - 2 * secondM + thirdM) / SECOND_DIFFERENCE_RATIO;
  const errorM = Math.min(deviationM, MAX_NOISE_RATIO * filter.noiseM) - filter.noiseM;
  const gain = computeSmoothingGain(intervalMs, NOISE_TIME_CONSTANT_MS);
  filter.noiseM = Math.max(MIN_NOISE_M, filter.noiseM + gain * errorM);
}

/** Sorts `values` in place. */
function computeMedian(values: number[]): number {
  values.sort((first, second) => first - second);
  return values[Math.floor(values.length / 2)] ?? NaN;
}
