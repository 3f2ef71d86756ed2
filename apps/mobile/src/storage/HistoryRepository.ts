import type { Totals } from '@hiking/tracker';

import type { SqlDatabase } from '../platform/database/SqlDatabase';

export interface DailyTotals extends Totals {
  date: string;
}

export interface FootprintName {
  id: string;
  name: string;
}

/** Queries across many footprints. None of them reads a point. */
export class HistoryRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Both dates are included. */
  listDailyTotals(firstDate: string, lastDate: string): DailyTotals[] {
    return this.database.getAllSync<DailyTotals>(
      `SELECT date, distanceM, ascentM, descentM, movingTimeMs, floorsClimbed FROM footprints
        WHERE date BETWEEN ? AND ? ORDER BY date`,
      [firstDate, lastDate],
    );
  }

  findOldestDate(): string | null {
    const sql = 'SELECT date FROM footprints ORDER BY date LIMIT 1';
    return this.database.getAllSync<{ date: string }>(sql, [])[0]?.date ?? null;
  }

  /** Returns the footprints that have a name, newest first. */
  listNames(): FootprintName[] {
    return this.database.getAllSync<FootprintName>(
      'SELECT id, name FROM footprints WHERE name IS NOT NULL ORDER BY date DESC',
      [],
    );
  }
}
