import type { RecordedPoint } from '@hiking/tracker';

import type { SqlDatabase, SqlValue } from '../platform/database/SqlDatabase';
import { createInsertSql } from './createInsertSql';
import type { Footprint } from './Footprint';
import { listTableNames } from './listTableNames';
import type { Route, RouteSegments } from './Route';
import { encodeSegments } from './RouteSegmentsBlob';
import { saveGroupBoundary } from './saveGroupBoundary';
import { convertPointToRow, TRACK_POINT_COLUMNS } from './TrackPointRow';

/** A date that has both a stored and a staged footprint. */
export interface DateConflict {
  date: string;
  storedName: string | null;
  storedDistanceM: number;
  stagedName: string | null;
  stagedDistanceM: number;
}

/**
 * Holds the rows of a restore until one short transaction makes all of them visible.
 *
 * Copying years of points in that transaction would block recording for seconds. Staged points are
 * therefore written to `trackPoints` directly. Every query reaches points through a row of
 * `footprints`, so they are invisible while their summary is in `stagedFootprints`.
 */
export class RestoreStaging {
  constructor(private readonly database: SqlDatabase) {}

  /** The staging tables exist during a restore, and after a restore was killed. */
  hasTables(): boolean {
    return listTableNames(this.database).includes('stagedFootprints');
  }

  createTables(): void {
    this.database.withTransactionSync(() =>
      this.database.execSync(`
        CREATE TABLE stagedFootprints AS SELECT * FROM footprints LIMIT 0;
        CREATE UNIQUE INDEX stagedFootprintsById ON stagedFootprints (id);
        CREATE TABLE stagedRoutes AS SELECT * FROM routes LIMIT 0;
      `),
    );
  }

  isFootprintIdInUse(id: string): boolean {
    const sql = `SELECT id FROM footprints WHERE id = ?
      UNION ALL SELECT id FROM stagedFootprints WHERE id = ?`;
    return this.database.getAllSync(sql, [id, id]).length > 0;
  }

  /** `footprint.id` must not be in use. */
  stageFootprint(footprint: Footprint): void {
    const usedBarometer = Number(footprint.usedBarometer);
    this.insertRow('stagedFootprints', { ...footprint, usedBarometer });
  }

  /** `footprintId` must be staged, because `discardRows` finds the points through it. */
  stagePoints(footprintId: string, points: readonly RecordedPoint[]): void {
    const sql = createInsertSql('trackPoints', TRACK_POINT_COLUMNS, points.length);
    const parameters: SqlValue[] = [];
    for (const point of points) {
      const row = convertPointToRow(footprintId, point);
      for (const column of TRACK_POINT_COLUMNS) parameters.push(row[column]);
    }
    this.database.execSync('PRAGMA foreign_keys = OFF');
    try {
      this.database.runSync(sql, parameters);
    } finally {
      this.database.execSync('PRAGMA foreign_keys = ON');
    }
    for (const point of points) saveGroupBoundary(this.database, footprintId, point);
  }

  stageRoute(route: Route, segments: RouteSegments): void {
    this.insertRow('stagedRoutes', { ...route, segments: encodeSegments(segments) });
  }

  /** Returns the staged dates that have no stored footprint, oldest first. */
  listNewDates(): string[] {
    const sql =
      'SELECT date FROM stagedFootprints EXCEPT SELECT date FROM footprints ORDER BY date';
    return this.database.getAllSync<{ date: string }>(sql, []).map(({ date }) => date);
  }

  /** Newest first. */
  listConflicts(): DateConflict[] {
    return this.database.getAllSync<DateConflict>(
      `SELECT date, footprints.name AS storedName, footprints.distanceM AS storedDistanceM,
          staged.name AS stagedName, staged.distanceM AS stagedDistanceM
        FROM stagedFootprints AS staged JOIN footprints USING (date) ORDER BY date DESC`,
      [],
    );
  }

  /**
   * Publishes the staged footprints whose date is free, and the staged routes that were not
   * imported in the meantime. The caller opens the transaction.
   */
  publishRows(): void {
    this.database.execSync(`
      INSERT INTO footprints
        SELECT * FROM stagedFootprints WHERE date NOT IN (SELECT date FROM footprints);
      DELETE FROM stagedFootprints WHERE id IN (SELECT id FROM footprints);
      INSERT OR IGNORE INTO routes SELECT * FROM stagedRoutes AS staged WHERE NOT EXISTS (
        SELECT id FROM routes WHERE distanceM = staged.distanceM AND segments = staged.segments
      );
    `);
  }

  /** Deletes what was not published, and the staging tables. Yields after each footprint. */
  *discardRows(): Generator<void, void, void> {
    if (!this.hasTables()) return;
    const rows = this.database.getAllSync<{ id: string }>('SELECT id FROM stagedFootprints', []);
    for (const { id } of rows) {
      this.database.runSync('DELETE FROM trackPoints WHERE footprintId = ?', [id]);
      yield;
    }
    this.database.withTransactionSync(() =>
      this.database.execSync('DROP TABLE stagedFootprints; DROP TABLE stagedRoutes;'),
    );
  }

  /** The keys of `row` are column names, and must not come from unvalidated input. */
  private insertRow(tableName: string, row: Record<string, SqlValue>): void {
    this.database.runSync(createInsertSql(tableName, Object.keys(row)), Object.values(row));
  }
}
