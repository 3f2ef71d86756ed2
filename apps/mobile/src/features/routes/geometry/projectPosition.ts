import { normalizeLongitude, type Position } from '@hiking/tracker';

const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_M = 6_378_137;
/** The projection is infinite at the poles. */
const MAX_LATITUDE_DEG = 89.99;

export interface PlanarPoint {
  x: number;
  y: number;
  /** Ground distance per unit of `x` and `y` near this point. */
  metersPerUnit: number;
}

/**
 * Applies the Mercator projection, in which nearby distances are Euclidean at any latitude. `x` is
 * measured from `originLon`, so that it is continuous across the antimeridian.
 */
export function projectPosition({ lat, lon }: Position, originLon: number): PlanarPoint {
  const latRad = Math.max(-MAX_LATITUDE_DEG, Math.min(MAX_LATITUDE_DEG, lat)) * RADIANS_PER_DEGREE;
  return {
    x: normalizeLongitude(lon - originLon) * RADIANS_PER_DEGREE,
    y: Math.asinh(Math.tan(latRad)),
    metersPerUnit: EARTH_RADIUS_M * Math.cos(latRad),
  };
}

export function computePlanarDistanceM(from: PlanarPoint, to: PlanarPoint): number {
  return (Math.hypot(to.x - from.x, to.y - from.y) * (from.metersPerUnit + to.metersPerUnit)) / 2;
}
