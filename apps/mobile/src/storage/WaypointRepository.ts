import type { Position } from '@hiking/tracker';

import type { SqlDatabase } from '../platform/database/SqlDatabase';
import { createInsertSql } from './createInsertSql';

export interface Waypoint extends Position {
  /** UUID. */
  id: string;
  name: string;
  altM: number | null;
  /** When the waypoint was marked, in Unix ms. A GPX file can omit it. */
  t: number | null;
  /** The name of the imported file, or null for a waypoint that was marked in the app. */
  sourceName: string | null;
}

const COLUMNS: readonly (keyof Waypoint)[] = [
  'id',
  'name',
  'lat',
  'lon',
  'altM',
  't',
  'sourceName',
];
const INSERT_SQL = createInsertSql('waypoints', COLUMNS);

/** Marked and imported waypoints. The caller opens the transaction around related writes. */
export class WaypointRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Returns the marked waypoints, newest first, and then the imported ones in file order. */
  listWaypoints(): Waypoint[] {
    const sql = `SELECT * FROM waypoints
      ORDER BY sourceName NULLS FIRST, CASE WHEN sourceName IS NULL THEN t END DESC, rowid`;
    return this.database.getAllSync<Waypoint>(sql, []);
  }

  /** Whether a stored waypoint has the same identifier, or the same name and position. */
  hasDuplicate(waypoint: Waypoint): boolean {
    const duplicates = this.database.getAllSync(
      'SELECT id FROM waypoints WHERE id = ? OR (lat = ? AND lon = ? AND name = ?)',
      [waypoint.id, waypoint.lat, waypoint.lon, waypoint.name],
    );
    return duplicates.length > 0;
  }

  /** Inserts `waypoint`, unless it has a duplicate. */
  mergeWaypoint(waypoint: Waypoint): void {
    if (this.hasDuplicate(waypoint)) return;
    this.database.runSync(
      INSERT_SQL,
      COLUMNS.map((column) => waypoint[column]),
    );
  }

  renameWaypoint(id: string, name: string): void {
    this.database.runSync('UPDATE waypoints SET name = ? WHERE id = ?', [name, id]);
  }

  deleteWaypoint(id: string): void {
    this.database.runSync('DELETE FROM waypoints WHERE id = ?', [id]);
  }

  deleteImportedWaypoints(sourceName: string): void {
    this.database.runSync('DELETE FROM waypoints WHERE sourceName = ?', [sourceName]);
  }
}
