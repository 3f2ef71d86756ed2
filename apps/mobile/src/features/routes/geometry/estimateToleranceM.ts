/** Recordings and the routes of planners have a shorter mean edge, so they follow the trail. */
const MAX_DETAILED_EDGE_LENGTH_M = 75;
/** Five real mountain tracks, thinned to 100 to 800 m, deviated by up to 0.64 mean edge lengths. */
const TOLERANCE_PER_EDGE_LENGTH = 0.7;
const MAX_TOLERANCE_M = 1000;

/**
 * Returns how far the real trail can lie from a route's line, in addition to the usual error. It is
 * 0 unless the route has few points, such as one per junction, and the trail bends between them.
 */
export function estimateToleranceM(distanceM: number, vertexCount: number): number {
  const meanEdgeLengthM = distanceM / (vertexCount - 1);
  if (meanEdgeLengthM <= MAX_DETAILED_EDGE_LENGTH_M) return 0;
  return Math.min(meanEdgeLengthM * TOLERANCE_PER_EDGE_LENGTH, MAX_TOLERANCE_M);
}
