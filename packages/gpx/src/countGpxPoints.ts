import type { GpxContent, GpxPath } from './GpxContent';

interface GpxPointCounts {
  trackPointCount: number;
  routePointCount: number;
  waypointCount: number;
}

export function countGpxPoints({ tracks, routes, waypoints }: GpxContent): GpxPointCounts {
  return {
    trackPointCount: countPathPoints(tracks),
    routePointCount: countPathPoints(routes),
    waypointCount: waypoints.length,
  };
}

function countPathPoints(paths: GpxPath[]): number {
  return paths.flatMap((path) => path.segments).reduce((sum, points) => sum + points.length, 0);
}
