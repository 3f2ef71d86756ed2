import { getDistance, getGreatCircleBearing } from 'geolib';

import type { Position } from './TrackerSnapshot';

/** geolib rounds to whole meters by default, which would turn 49.6 m into 50 m. */
const DISTANCE_RESOLUTION_M = 1e-6;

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
