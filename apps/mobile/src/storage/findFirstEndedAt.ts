import type { SqlDatabase } from '../platform/database/SqlDatabase';

/** Returns `endedAt` of the first footprint that ended after the Unix time `afterMs`. */
export function findFirstEndedAt(database: SqlDatabase, afterMs: number): number | null {
  // The condition on `date` lets SQLite use its index. A local date can lag UTC by a day.
  const sql = `SELECT endedAt FROM footprints
    WHERE date >= date(? / 1000, 'unixepoch', '-1 day') AND endedAt > ? ORDER BY date LIMIT 1`;
  return database.getAllSync<{ endedAt: number }>(sql, [afterMs, afterMs])[0]?.endedAt ?? null;
}
