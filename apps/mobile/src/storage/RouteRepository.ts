import type { SqlDatabase } from '../platform/database/SqlDatabase';
import { createInsertSql } from './createInsertSql';
import type { Route, RouteSegments } from './Route';
import { decodeSegments, encodeSegments } from './RouteSegmentsBlob';

const SUMMARY_COLUMNS: readonly (keyof Route)[] = [
  'id',
  'name',
  'importedAt',
  'distanceM',
  'ascentM',
  'descentM',
];

/** Imported routes. The caller opens the transaction around related writes. */
export class RouteRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Returns summaries, newest first. The routes of one file keep their order. */
  listRoutes(): Route[] {
    const sql = `SELECT ${SUMMARY_COLUMNS.join()} FROM routes ORDER BY importedAt DESC, rowid`;
    return this.database.getAllSync<Route>(sql, []);
  }

  loadSegments(id: string): RouteSegments {
    const sql = 'SELECT segments FROM routes WHERE id = ?';
    const [row] = this.database.getAllSync<{ segments: Uint8Array }>(sql, [id]);
    return row ? decodeSegments(row.segments) : [];
  }

  /** Finds a stored route with the same identifier or the same points. */
  findDuplicateId(route: Route, segments: RouteSegments): string | null {
    const [duplicate] = this.database.getAllSync<{ id: string }>(
      'SELECT id FROM routes WHERE id = ? OR (distanceM = ? AND segments = ?)',
      [route.id, route.distanceM, encodeSegments(segments)],
    );
    return duplicate?.id ?? null;
  }

  /** Inserts `route`, unless it has a duplicate. Returns the identifier of the stored route. */
  mergeRoute(route: Route, segments: RouteSegments): string {
    const duplicateId = this.findDuplicateId(route, segments);
    if (duplicateId !== null) return duplicateId;

    this.database.runSync(createInsertSql('routes', [...SUMMARY_COLUMNS, 'segments']), [
      ...SUMMARY_COLUMNS.map((column) => route[column]),
      encodeSegments(segments),
    ]);
    return route.id;
  }

  renameRoute(id: string, name: string): void {
    this.database.runSync('UPDATE routes SET name = ? WHERE id = ?', [name, id]);
  }

  deleteRoute(id: string): void {
    this.database.runSync('DELETE FROM routes WHERE id = ?', [id]);
  }
}
