import type { SegmentGroup } from '@hiking/tracker';

import type { TrackPoint } from '../../storage/Footprint';
import type { RouteSegments } from '../../storage/Route';

/** Returns the points of `walk` as a route. `points` are all points of its footprint. */
export function getWalkSegments(points: readonly TrackPoint[], walk: SegmentGroup): RouteSegments {
  const segments: TrackPoint[][] = [];
  for (const point of points.slice(walk.firstPointIndex, walk.lastPointIndex + 1)) {
    if (segments.length === 0 || point.segmentStartReason !== null) segments.push([]);
    segments.at(-1)?.push(point);
  }
  return segments;
}
