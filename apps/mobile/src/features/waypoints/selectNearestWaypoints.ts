import { estimateDistanceM, type Position } from '@hiking/tracker';
import { sort } from 'd3-array';

import type { Waypoint } from '../../storage/WaypointRepository';

/** Without an `origin`, returns the first `maxCount` waypoints. */
export function selectNearestWaypoints(
  waypoints: readonly Waypoint[],
  origin: Position | null,
  maxCount: number,
): Waypoint[] {
  if (!origin || waypoints.length <= maxCount) return waypoints.slice(0, maxCount);
  return sort(waypoints, (waypoint) => estimateDistanceM(origin, waypoint)).slice(0, maxCount);
}
