import { type RecordedPoint, startsSegmentGroup } from '@hiking/tracker';

import type { SqlDatabase } from '../platform/database/SqlDatabase';

/**
 * Call this after `point` is stored. Where it ends one segment group and starts the next, it saves
 * the totals, so that History can judge each group without reading points.
 */
export function saveGroupBoundary(
  database: SqlDatabase,
  footprintId: string,
  point: RecordedPoint,
): void {
  const { pointIndex, segmentStartReason, cumulative } = point;
  if (segmentStartReason === null) return;
  const [previous] = database.getAllSync<{ t: number }>(
    'SELECT t FROM trackPoints WHERE footprintId = ? AND pointIndex = ?',
    [footprintId, pointIndex - 1],
  );
  if (!previous || !startsSegmentGroup(point, previous.t)) return;
  database.runSync(
    'INSERT INTO groupBoundaries (footprintId, pointIndex, distanceM, ascentM) VALUES (?, ?, ?, ?)',
    [footprintId, pointIndex, cumulative.distanceM, cumulative.ascentM],
  );
}
