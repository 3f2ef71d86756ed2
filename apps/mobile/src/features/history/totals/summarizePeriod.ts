import { addTotals, ZERO_TOTALS, type Totals } from '@hiking/tracker';
import type { DateTime } from 'luxon';

import type { DailyTotals } from '../../../storage/HistoryRepository';

export type PeriodUnit = 'week' | 'month' | 'year';

/** One day of a week or month, or one month of a year. */
export interface PeriodBar {
  firstDate: string;
  distanceM: number;
}

export interface Period {
  unit: PeriodUnit;
  firstDate: string;
  lastDate: string;
  /** The first date of each bar. */
  barDates: string[];
}

export interface PeriodSummary extends Period {
  totals: Totals;
  bars: PeriodBar[];
}

function formatIsoDate(day: DateTime): string {
  return day.toISODate() ?? '';
}

/** Returns the calendar period that contains `day`. A week starts on Monday. */
export function computePeriod(unit: PeriodUnit, day: DateTime): Period {
  const end = day.endOf(unit);
  const barDuration = unit === 'year' ? { months: 1 } : { days: 1 };
  const barDates: string[] = [];
  for (let barStart = day.startOf(unit); barStart < end; barStart = barStart.plus(barDuration)) {
    barDates.push(formatIsoDate(barStart));
  }
  const firstDate = formatIsoDate(day.startOf(unit));
  return { unit, firstDate, lastDate: formatIsoDate(end), barDates };
}

/** `days` are the footprints inside `period`. */
export function summarizePeriod(period: Period, days: readonly DailyTotals[]): PeriodSummary {
  const bars = period.barDates.map((firstDate) => ({ firstDate, distanceM: 0 }));
  for (const day of days) {
    const bar = bars.findLast(({ firstDate }) => firstDate <= day.date);
    if (bar) bar.distanceM += day.distanceM;
  }
  return { ...period, bars, totals: days.reduce(addTotals, ZERO_TOTALS) };
}
