import { estimateDistanceM, groupSegments } from '@hiking/tracker';

import type { Footprint, TrackPoint } from '../../storage/Footprint';
import { createFullRange, type PointRange } from '../charts/PointRange';

export const HIDDEN_RADIUS_M = 200;

/** Distances are computed on a sphere, which overstates them by up to 0.7 %. */
const SPHERICAL_RADIUS_M = HIDDEN_RADIUS_M * 1.01;

export interface ExportSelection {
  /** Defaults to the whole footprint. */
  range?: PointRange;
  /** Omits every point within `HIDDEN_RADIUS_M` of either end of `range` or of any walk. */
  hidesEnds?: boolean;
}

/** Starts a new segment after omitted points, so that no line crosses the hidden area. */
function omitPointsNear(ends: readonly TrackPoint[], points: readonly TrackPoint[]): TrackPoint[] {
  const visiblePoints = points.filter((point) =>
    ends.every((end) => estimateDistanceM(end, point) > SPHERICAL_RADIUS_M),
  );
  let segmentIndex = -1;
  return visiblePoints.map((point, index) => {
    const previous = visiblePoints[index - 1];
    const isConnected =
      previous?.pointIndex === point.pointIndex - 1 && previous.segmentIndex === point.segmentIndex;
    if (!isConnected) segmentIndex += 1;
    return { ...point, segmentIndex };
  });
}

/**
 * Selects from all `points` of `footprint`. Ends are hidden by radius, not by distance along the
 * track: 200 m of track can lie inside one garden, and a walk can pass through home at midday.
 */
export function selectExportPoints(
  footprint: Footprint,
  points: readonly TrackPoint[],
  { range = createFullRange(points), hidesEnds }: ExportSelection,
): TrackPoint[] {
  const rangePoints = points.slice(range.firstPointIndex, range.lastPointIndex + 1);
  if (!hidesEnds) return rangePoints;

  const ends = [range, ...groupSegments(footprint, points)]
    .flatMap(({ firstPointIndex, lastPointIndex }) => [firstPointIndex, lastPointIndex])
    .flatMap((pointIndex) => points[pointIndex] ?? []);
  return omitPointsNear(ends, rangePoints);
}
