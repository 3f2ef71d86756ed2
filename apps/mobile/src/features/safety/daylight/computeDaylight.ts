import type { Position } from '@hiking/tracker';
import { getPosition, getTimes } from 'suncalc';

const MS_PER_DAY = 86_400_000;
/** The apparent altitude of the sun's center at sunrise and sunset. */
const HORIZON_ALTITUDE_DEG = -0.3;

/** A phase is polar when it lasts for the next 24 hours. */
export type Daylight =
  { phase: 'day' | 'night'; endsAt: number } | { phase: 'polarDay' | 'polarNight' };

/** The times are for a level horizon. Terrain can hide the sun much earlier. */
export function computeDaylight({ lat, lon }: Position, nowMs: number): Daylight {
  for (const t of [nowMs, nowMs + MS_PER_DAY]) {
    const { sunrise, sunset } = getTimes(new Date(t), lat, lon);
    const nextEvent = [sunrise, sunset].find((time) => time && time.getTime() > nowMs);
    if (nextEvent && nextEvent.getTime() < nowMs + MS_PER_DAY) {
      return { phase: nextEvent === sunset ? 'day' : 'night', endsAt: nextEvent.getTime() };
    }
  }
  const isSunUp = getPosition(new Date(nowMs), lat, lon).altitude > HORIZON_ALTITUDE_DEG;
  return { phase: isSunUp ? 'polarDay' : 'polarNight' };
}

/**
 * Returns the sunset of the current solar day if `arrivalTimeMs` is after it, or else null. So the
 * warning stays through the evening, and a start before dawn causes none.
 */
export function findMissedSunset(
  { lat, lon }: Position,
  nowMs: number,
  arrivalTimeMs: number,
): number | null {
  const sunsetAt = getTimes(new Date(nowMs), lat, lon).sunset?.getTime();
  return sunsetAt !== undefined && arrivalTimeMs > sunsetAt ? sunsetAt : null;
}
