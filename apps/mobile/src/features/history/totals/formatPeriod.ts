import { formatDate } from '../../../ui/formatTime';
import type { Period } from './summarizePeriod';

/** Months and years are grouped by the Gregorian calendar, whatever the locale's own calendar. */
export function formatMonth(date: string, locale: string): string {
  return formatDate(date, locale, { calendar: 'gregory', month: 'long', year: 'numeric' });
}

/** `Jun 15 – Jun 21, 2026`, `June 2026` or `2026`. */
export function formatPeriod({ unit, firstDate, lastDate }: Period, locale: string): string {
  switch (unit) {
    case 'week': {
      const format = { month: 'short', day: 'numeric' } as const;
      const lastDay = formatDate(lastDate, locale, { ...format, year: 'numeric' });
      return `${formatDate(firstDate, locale, format)} – ${lastDay}`;
    }
    case 'month':
      return formatMonth(firstDate, locale);
    case 'year':
      return formatDate(firstDate, locale, { calendar: 'gregory', year: 'numeric' });
  }
}
