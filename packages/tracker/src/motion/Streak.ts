import { SECOND_MS } from '../durations';

/** A condition is not assumed to have held during a longer gap between fixes. */
export const MAX_FIX_INTERVAL_MS = 30 * SECOND_MS;

/** Consecutive fixes that satisfy a condition. */
export interface Streak {
  startedAt: number;
  endedAt: number;
}

export function extendStreak(streak: Streak | null, measuredAt: number): Streak {
  const startedAt = streak && isStreakActive(streak, measuredAt) ? streak.startedAt : measuredAt;
  return { startedAt, endedAt: measuredAt };
}

export function isStreakActive(streak: Streak | null, now: number): boolean {
  return streak !== null && now - streak.endedAt <= MAX_FIX_INTERVAL_MS;
}

export function getStreakDurationMs(streak: Streak | null): number {
  return streak ? streak.endedAt - streak.startedAt : 0;
}
