export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** A longer gap between points starts a segment, and nothing is summed across missing samples. */
export const MAX_GAP_MS = 10 * MINUTE_MS;

/** Returns the weight of a new sample in an exponential moving average. */
export function computeSmoothingGain(elapsedMs: number, timeConstantMs: number): number {
  return 1 - Math.exp(-elapsedMs / timeConstantMs);
}
