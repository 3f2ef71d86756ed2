export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** A longer gap between points starts a segment, and nothing is summed across missing samples. */
export const MAX_GAP_MS = 10 * MINUTE_MS;

/** Faster sensors are decimated to about 1 Hz, the rate that the filters are tuned for. */
export const MIN_SAMPLE_INTERVAL_MS = 700;

/** A fix describes the present for this long. */
const CURRENT_FIX_AGE_MS = 5 * SECOND_MS;

export function isCurrent<T extends { measuredAt: number }>(
  measurement: T | null,
  now: number,
): measurement is T {
  return measurement !== null && now - measurement.measuredAt <= CURRENT_FIX_AGE_MS;
}

/** Returns the weight of a new sample in an exponential moving average. */
export function computeSmoothingGain(elapsedMs: number, timeConstantMs: number): number {
  return 1 - Math.exp(-elapsedMs / timeConstantMs);
}
