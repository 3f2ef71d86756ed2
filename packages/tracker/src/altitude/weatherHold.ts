import { computeSmoothingGain, HOUR_MS, MINUTE_MS } from '../durations';
import type { PressureFilter } from './pressureFilter';

/** Slow enough to keep the first meters of a climb, which precede motion detection. */
const ABSORPTION_TIME_CONSTANT_MS = 2 * MINUTE_MS;
/** Nothing is absorbed during a climb this fast, so that the floor is right when logging starts. */
const MIN_STAIRS_RATE_MPS = 0.1;
/** More than the pressure jump of a squall line. */
const MAX_WEATHER_JUMP_M = 15;
/** About 5 hPa/h, a severe storm. */
const MAX_WEATHER_RATE_M_PER_H = 45;
/** The difference between a deep low and a strong high. */
const MAX_WEATHER_CHANGE_M = 400;
/** The remainder of a ride that was too fast for weather is not weather either. */
const SUSPENSION_MS = 2 * MINUTE_MS;

/** Keeps the altitude constant at rest by attributing slow pressure change to the weather. */
export interface WeatherHold {
  /** The height change that is not yet attributed to the weather. */
  residualM: number;
  suspendedUntil: number;
}

export function createWeatherHold(): WeatherHold {
  return { residualM: 0, suspendedUntil: 0 };
}

/** Returns the height change to attribute to the weather, or null when `changeM` is too fast. */
export function absorbWeatherM(
  hold: WeatherHold,
  changeM: number,
  { measuredAt, climbRateMps }: PressureFilter,
  intervalMs: number,
): number | null {
  if (measuredAt < hold.suspendedUntil) return 0;

  hold.residualM += changeM;
  const driftM = Math.min((MAX_WEATHER_RATE_M_PER_H * intervalMs) / HOUR_MS, MAX_WEATHER_CHANGE_M);
  if (Math.abs(hold.residualM) > MAX_WEATHER_JUMP_M + driftM) {
    hold.residualM = 0;
    hold.suspendedUntil = measuredAt + SUSPENSION_MS;
    return null;
  }
  if (Math.abs(climbRateMps) >= MIN_STAIRS_RATE_MPS) return 0;
  const absorbedM = hold.residualM * computeSmoothingGain(intervalMs, ABSORPTION_TIME_CONSTANT_MS);
  hold.residualM -= absorbedM;
  return absorbedM;
}
