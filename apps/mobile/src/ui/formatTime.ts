import { DateTime, FixedOffsetZone } from 'luxon';

import { NO_VALUE } from './UnitFormatter';

/** `45 s`, `12 min` or `2 h 05 min`. */
export function formatDuration(durationMs: number | null): string {
  if (durationMs === null) return NO_VALUE;
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.floor(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')} min`;
}

/** `just now`, `45 s ago`, `2 h 05 min ago` or `3 days ago`. */
export function formatAge(ageMs: number): string {
  if (ageMs < 5000) return 'just now';
  const dayCount = Math.floor(ageMs / 86_400_000);
  return dayCount >= 2 ? `${dayCount} days ago` : `${formatDuration(ageMs)} ago`;
}

/** The time of day at `utcOffsetMin`: `14:05` or `2:05 PM`, as the locale prefers. */
export function formatClockTime(t: number, utcOffsetMin: number, locale: string): string {
  const zone = FixedOffsetZone.instance(utcOffsetMin);
  return DateTime.fromMillis(t, { zone, locale }).toLocaleString(DateTime.TIME_SIMPLE);
}

/** Formats a YYYY-MM-DD date. The default format is `Sat, Jun 13, 2026`. */
export function formatDate(
  date: string,
  locale: string,
  format: Intl.DateTimeFormatOptions = DateTime.DATE_MED_WITH_WEEKDAY,
): string {
  return DateTime.fromISO(date, { zone: 'utc', locale }).toLocaleString(format);
}
