export const MS_PER_HOUR = 3_600_000;

/** Weather services report the pressure tendency over three hours. */
export const TREND_WINDOW_MS = 3 * MS_PER_HOUR;

const MIN_COVERAGE_MS = MS_PER_HOUR;
/** Two intervals remain after the trimming. */
const MIN_INTERVAL_COUNT = 4;

/** The pressure change between two samples, with no movement in between. */
export interface StationaryInterval {
  startT: number;
  durationMs: number;
  changeHPa: number;
}

export interface PressureTrend {
  rateHPaPerHour: number;
  /** The stationary time on which the rate is based. */
  durationMs: number;
  /** The change at that rate during `durationMs`. It is never extrapolated to a longer time. */
  changeHPa: number;
}

function sumDurationMs(intervals: readonly StationaryInterval[]): number {
  return intervals.reduce((sum, { durationMs }) => sum + durationMs, 0);
}

export function computeRateHPaPerHour(intervals: readonly StationaryInterval[]): number {
  const changeHPa = intervals.reduce((sum, interval) => sum + interval.changeHPa, 0);
  return (changeHPa / sumDurationMs(intervals)) * MS_PER_HOUR;
}

export function selectRecentIntervals(
  intervals: readonly StationaryInterval[],
  nowMs: number,
): StationaryInterval[] {
  return intervals.filter(({ startT }) => startT >= nowMs - TREND_WINDOW_MS && startT < nowMs);
}

/** Returns null when the last three hours contain too little stationary time. */
export function computePressureTrend(
  intervals: readonly StationaryInterval[],
  nowMs: number,
): PressureTrend | null {
  const recentIntervals = selectRecentIntervals(intervals, nowMs);
  const durationMs = sumDurationMs(recentIntervals);
  if (recentIntervals.length < MIN_INTERVAL_COUNT || durationMs < MIN_COVERAGE_MS) return null;

  // Dropping the steepest fall and rise removes one undetected elevator ride or one bad sample.
  const typicalIntervals = recentIntervals
    .sort((a, b) => computeRateHPaPerHour([a]) - computeRateHPaPerHour([b]))
    .slice(1, -1);
  const rateHPaPerHour = computeRateHPaPerHour(typicalIntervals);
  return { rateHPaPerHour, durationMs, changeHPa: (rateHPaPerHour * durationMs) / MS_PER_HOUR };
}
