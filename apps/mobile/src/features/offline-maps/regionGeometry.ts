import type { GeoBounds } from '../../platform/maps/GeoBounds';
import { RADIANS_PER_DEGREE } from '../../platform/maps/mercator';

/** Added around a requested area, so that a wrong turn at its edge stays on the map. */
export const DOWNLOAD_MARGIN_M = 1000;
const METERS_PER_DEGREE = 111_195;

export function containsBounds(outer: GeoBounds, inner: GeoBounds): boolean {
  const westOffsetDeg = getEastwardDeg(outer.west, inner.west);
  const eastOffsetDeg = getEastwardDeg(outer.west, inner.east);
  return (
    inner.south >= outer.south &&
    inner.north <= outer.north &&
    westOffsetDeg <= eastOffsetDeg &&
    eastOffsetDeg <= getEastwardDeg(outer.west, outer.east)
  );
}

/** The width is measured at the middle latitude. */
export function measureBounds(bounds: GeoBounds): { widthM: number; heightM: number } {
  return {
    widthM: getEastwardDeg(bounds.west, bounds.east) * getMetersPerLongitudeDegree(bounds),
    heightM: (bounds.north - bounds.south) * METERS_PER_DEGREE,
  };
}

export function padBounds(bounds: GeoBounds, marginM: number): GeoBounds {
  const south = Math.max(bounds.south - marginM / METERS_PER_DEGREE, -90);
  const north = Math.min(bounds.north + marginM / METERS_PER_DEGREE, 90);
  const marginDeg = marginM / getMetersPerLongitudeDegree(bounds);
  if (getEastwardDeg(bounds.west, bounds.east) + 2 * marginDeg >= 360) {
    return { west: -180, south, east: 180, north };
  }
  const west = bounds.west - marginDeg;
  const east = bounds.east + marginDeg;
  return {
    west: west < -180 ? west + 360 : west,
    south,
    east: east > 180 ? east - 360 : east,
    north,
  };
}

function getEastwardDeg(fromLon: number, toLon: number): number {
  return toLon - fromLon + (toLon < fromLon ? 360 : 0);
}

function getMetersPerLongitudeDegree({ south, north }: GeoBounds): number {
  return METERS_PER_DEGREE * Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
}
