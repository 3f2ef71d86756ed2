import { earthRadius, getDistance, getGreatCircleBearing } from 'geolib';

import type { Position } from './TrackerSnapshot';

/** geolib rounds to whole meters by default, which would turn 49.6 m into 50 m. */
const DISTANCE_RESOLUTION_M = 1e-6;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = earthRadius * RADIANS_PER_DEGREE;

export function computeDistanceM(from: Position, to: Position): number {
  return getDistance(from, to, DISTANCE_RESOLUTION_M);
}

/** Returns the initial great-circle bearing in [0, 360), clockwise from true north. */
export function computeBearingDeg(from: Position, to: Position): number {
  return getGreatCircleBearing(from, to);
}

/** Returns the equivalent longitude in [-180, 180). A longitude in that range is unchanged. */
export function normalizeLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/**
 * Equirectangular approximation of `computeDistanceM` for the filters that run on every fix. geolib
 * parses each coordinate as text, and its arc cosine resolves only about 0.1 m.
 */
export function estimateDistanceM(from: Position, to: Position): number {
  const northDeg = to.lat - from.lat;
  const eastDeg = normalizeLongitude(to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return Math.sqrt(northDeg * northDeg + eastDeg * eastDeg) * METERS_PER_DEGREE;
}
