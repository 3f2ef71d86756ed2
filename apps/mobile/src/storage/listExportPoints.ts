import type { SqlDatabase } from '../platform/database/SqlDatabase';
import type { TrackPoint } from './Footprint';

/** The fields of a point that a GPX file holds. */
export type ExportPoint = Pick<TrackPoint, 'lat' | 'lon' | 'altM' | 't' | 'segmentIndex'>;

/** Reading a row costs time per column, and an export needs few of them. */
export function listExportPoints(database: SqlDatabase, footprintId: string): ExportPoint[] {
  return database.getAllSync<ExportPoint>(
    `SELECT lat, lon, altM, t, segmentIndex FROM trackPoints
      WHERE footprintId = ? ORDER BY pointIndex`,
    [footprintId],
  );
}
