import { normalizeLongitude, type Position } from '@hiking/tracker';

const RADIANS_PER_DEGREE = Math.PI / 180;
const MEAN_EARTH_RADIUS_M = 6_371_009;
const METERS_PER_DEGREE = MEAN_EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Moves `origin` in its tangent plane, which is accurate for offsets of a few kilometers. */
export function offsetPosition(origin: Position, eastM: number, northM: number): Position {
  const lon = origin.lon + eastM / (METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE));
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: normalizeLongitude(lon),
  };
}
