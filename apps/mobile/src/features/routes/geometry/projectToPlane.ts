import { normalizeLongitude, type Position } from '@hiking/tracker';

import { RADIANS_PER_DEGREE } from '../../../platform/maps/mercator';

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
 * Applies the Mercator projection, in which nearby distances are Euclidean at any latitude. Unlike
 * the map's projection, it continues beyond 85° and, from `originLon`, across the antimeridian.
 */
export function projectToPlane({ lat, lon }: Position, originLon: number): PlanarPoint {
  const latRad = Math.max(-MAX_LATITUDE_DEG, Math.min(MAX_LATITUDE_DEG, lat)) * RADIANS_PER_DEGREE;
  return {
    x: normalizeLongitude(lon - originLon) * RADIANS_PER_DEGREE,
    y: Math.asinh(Math.tan(latRad)),
    metersPerUnit: EARTH_RADIUS_M * Math.cos(latRad),
  };
}
