import { computeDistanceM, type Position } from '@hiking/tracker';

import type { Waypoint } from '../../storage/WaypointRepository';

/** Without an `origin`, returns the first `maxCount` waypoints. */
export function selectNearestWaypoints(
  waypoints: readonly Waypoint[],
  origin: Position | null,
  maxCount: number,
): Waypoint[] {
  if (!origin || waypoints.length <= maxCount) return waypoints.slice(0, maxCount);
  return waypoints
    .map((waypoint) => ({ waypoint, distanceM: computeDistanceM(origin, waypoint) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, maxCount)
    .map(({ waypoint }) => waypoint);
}
