import { normalizeLongitude, type Position } from '@hiking/tracker';

import type { GeoBounds } from '../../../platform/maps/GeoBounds';
import type { LonLat } from '../../../platform/maps/TrackMapProps';

export interface LinePoint extends Position {
  /** The line breaks where this value changes. */
  segmentIndex?: number;
}

export interface LineGeometry {
  readonly segments: LonLat[][];
  /** Null when there are no points. */
  readonly bounds: GeoBounds | null;
}

/** Converts the extent of continuous longitudes, which can exceed ±180, to `GeoBounds`. */
export function wrapBounds({ west, south, east, north }: GeoBounds): GeoBounds {
  if (east - west >= 360) return { west: -180, south, east: 180, north };
  return { west: normalizeLongitude(west), south, east: normalizeLongitude(east), north };
}

/** Splits `points` into segments with continuous longitudes, in one pass. */
export function buildLineGeometry(points: readonly LinePoint[]): LineGeometry {
  const segments: LonLat[][] = [];
  let segment: LonLat[] = [];
  let previousPoint: LinePoint | null = null;
  let lonOffset = 0;
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];

  for (const point of points) {
    if (!previousPoint || point.segmentIndex !== previousPoint.segmentIndex) {
      segment = [];
      segments.push(segment);
    }
    const lonStep = previousPoint ? point.lon - previousPoint.lon : 0;
    if (lonStep > 180) lonOffset -= 360;
    if (lonStep < -180) lonOffset += 360;

    const { lat } = point;
    const lon = point.lon + lonOffset;
    segment.push([lon, lat]);
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    previousPoint = point;
  }

  return {
    // A repeated coordinate is a valid line, which a round cap turns into a dot.
    segments: segments.map((line) => (line.length > 1 ? line : [...line, ...line])),
    bounds: previousPoint && wrapBounds({ west, south, east, north }),
  };
}
