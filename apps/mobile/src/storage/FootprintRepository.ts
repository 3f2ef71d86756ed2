import type { RecordedFootprint, RecordedPoint } from '@hiking/tracker';

import type { SqlDatabase, SqlValue } from '../platform/database/SqlDatabase';
import type { RandomSource } from '../platform/system/SystemServices';
import { createInsertSql } from './createInsertSql';
import type { Footprint, TrackPoint } from './Footprint';
import { normalizeName } from './normalizeName';
import { saveGroupBoundary } from './saveGroupBoundary';
import {
  convertPointToRow,
  convertRowToPoint,
  TRACK_POINT_COLUMNS,
  type TrackPointRow,
} from './TrackPointRow';

type FootprintRow = Omit<Footprint, 'usedBarometer'> & { usedBarometer: number };

const SUMMARY_COLUMNS: readonly (keyof RecordedFootprint)[] = [
  'date',
  'utcOffsetMin',
  'startedAt',
  'endedAt',
  'distanceM',
  'ascentM',
  'descentM',
  'movingTimeMs',
  'floorsClimbed',
  'peakM',
  'pointCount',
  'segmentCount',
  'usedBarometer',
];

const UPSERT_SUMMARY_SQL = `${createInsertSql('footprints', ['id', ...SUMMARY_COLUMNS])}
  ON CONFLICT (id) DO UPDATE
  SET ${SUMMARY_COLUMNS.map((column) => `${column} = excluded.${column}`).join()}`;

const INSERT_POINT_SQL = createInsertSql('trackPoints', TRACK_POINT_COLUMNS);

/** A group's totals are the difference between the totals at its end and at the previous end. */
const HAS_LONG_GROUP_SQL = `EXISTS (
  WITH groupEnds AS (
    SELECT pointIndex, distanceM, ascentM FROM groupBoundaries WHERE footprintId = footprints.id
    UNION ALL SELECT footprints.pointCount, footprints.distanceM, footprints.ascentM
  ), groupTotals AS (
    SELECT distanceM - lag(distanceM, 1, 0) OVER (ORDER BY pointIndex) AS distanceM,
      ascentM - lag(ascentM, 1, 0) OVER (ORDER BY pointIndex) AS ascentM
    FROM groupEnds
  )
  SELECT 1 FROM groupTotals WHERE distanceM >= ? OR ascentM >= ?
)`;

/** Footprints and their points. The caller opens the transaction around related writes. */
export class FootprintRepository {
  constructor(
    private readonly database: SqlDatabase,
    private readonly random: RandomSource,
  ) {}

  /** Returns summaries, newest first. `beforeDate` continues after the previous page. */
  listFootprints(limit: number, beforeDate: string = '9999-12-31'): Footprint[] {
    return this.selectFootprints('WHERE date < ? ORDER BY date DESC LIMIT ?', [beforeDate, limit]);
  }

  /** Returns the footprints in which one segment group reaches either minimum, newest first. */
  listLongFootprints(
    limit: number,
    minimum: Pick<Footprint, 'distanceM' | 'ascentM'>,
  ): Footprint[] {
    return this.selectFootprints(`WHERE ${HAS_LONG_GROUP_SQL} ORDER BY date DESC LIMIT ?`, [
      minimum.distanceM,
      minimum.ascentM,
      limit,
    ]);
  }

  /** Oldest first. */
  listDates(): string[] {
    const sql = 'SELECT date FROM footprints ORDER BY date';
    return this.database.getAllSync<{ date: string }>(sql, []).map(({ date }) => date);
  }

  findById(id: string): Footprint | null {
    return this.selectFootprints('WHERE id = ?', [id])[0] ?? null;
  }

  findByDate(date: string): Footprint | null {
    return this.selectFootprints('WHERE date = ?', [date])[0] ?? null;
  }

  listPoints(footprintId: string, firstPointIndex: number = 0): TrackPoint[] {
    const sql = `SELECT * FROM trackPoints
      WHERE footprintId = ? AND pointIndex >= ? ORDER BY pointIndex`;
    return this.database
      .getAllSync<TrackPointRow>(sql, [footprintId, firstPointIndex])
      .map(convertRowToPoint);
  }

  /** Creates or updates the footprint of `summary.date`, and returns its identifier. */
  saveSummary(summary: RecordedFootprint): string {
    const id = this.findByDate(summary.date)?.id ?? this.random.createUuid();
    const row = { ...summary, usedBarometer: Number(summary.usedBarometer) };
    this.database.runSync(UPSERT_SUMMARY_SQL, [
      id,
      ...SUMMARY_COLUMNS.map((column) => row[column]),
    ]);
    return id;
  }

  insertPoint(footprintId: string, point: RecordedPoint): void {
    const row = convertPointToRow(footprintId, point);
    this.database.runSync(
      INSERT_POINT_SQL,
      TRACK_POINT_COLUMNS.map((column) => row[column]),
    );
    saveGroupBoundary(this.database, footprintId, point);
  }

  shiftAltitudes(footprintId: string, firstPointIndex: number, deltaM: number): void {
    this.database.runSync(
      'UPDATE trackPoints SET altM = altM + ? WHERE footprintId = ? AND pointIndex >= ?',
      [deltaM, footprintId, firstPointIndex],
    );
  }

  renameFootprint(id: string, name: string): void {
    this.database.runSync('UPDATE footprints SET name = ? WHERE id = ?', [normalizeName(name), id]);
  }

  deletePoints(footprintId: string, firstPointIndex: number): void {
    this.database.runSync('DELETE FROM trackPoints WHERE footprintId = ? AND pointIndex >= ?', [
      footprintId,
      firstPointIndex,
    ]);
  }

  deleteFootprint(id: string): void {
    this.database.runSync('DELETE FROM footprints WHERE id = ?', [id]);
  }

  private selectFootprints(clauses: string, parameters: SqlValue[]): Footprint[] {
    return this.database
      .getAllSync<FootprintRow>(`SELECT * FROM footprints ${clauses}`, parameters)
      .map((row) => ({ ...row, usedBarometer: row.usedBarometer === 1 }));
  }
}
