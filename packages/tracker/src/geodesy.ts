import { earthRadius, getDistance, getGreatCircleBearing } from 'geolib';

import type { Position } from './TrackerSnapshot';

/** geolib rounds to whole meters by default, which would turn 49.6 m into 50 m. */
const DISTANCE_RESOLUTION_M = 1e-6;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = earthRadius * RADIANS_PER_DEGREE;

export interface Offset {
  eastM: number;
  northM: number;
}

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
  const { eastM, northM } = estimateOffset(from, to);
  return Math.sqrt(eastM * eastM + northM * northM);
}

export function estimateOffset(from: Position, to: Position): Offset {
  const eastDeg = normalizeLongitude(to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return { eastM: eastDeg * METERS_PER_DEGREE, northM: (to.lat - from.lat) * METERS_PER_DEGREE };
}

/** Returns the position at `fraction` of the way between two nearby positions. */
export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return {
    lat: from.lat + fraction * (to.lat - from.lat),
    lon: normalizeLongitude(from.lon + fraction * normalizeLongitude(to.lon - from.lon)),
  };
}
