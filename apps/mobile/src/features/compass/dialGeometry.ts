import { RADIANS_PER_DEGREE, type Point } from '../../platform/maps/mercator';

/** Distances from the center of the dial, in pt. */
export interface DialRadii {
  outer: number;
  tickEnd: number;
  tickStart: number;
  label: number;
}

/** Leaves room outside the ticks for the north triangle and the index line. */
const MARGIN_PT = 14;

export function getDialRadii(diameterPt: number): DialRadii {
  const outer = diameterPt / 2;
  const tickEnd = outer - MARGIN_PT;
  const tickStart = tickEnd - diameterPt * 0.05;
  return { outer, tickEnd, tickStart, label: tickStart - diameterPt * 0.065 };
}

/** Returns view coordinates on the unrotated dial, which has north at the top. */
export function getDialPoint({ outer }: DialRadii, bearingDeg: number, radius: number): Point {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return { x: outer + radius * Math.sin(bearingRad), y: outer - radius * Math.cos(bearingRad) };
}

export function listBearingsDeg(stepDeg: number): number[] {
  return Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);
}

/** Returns two end points per tick. */
export function buildTickLines(radii: DialRadii, stepDeg: number): Point[] {
  return listBearingsDeg(stepDeg).flatMap((bearingDeg) => [
    getDialPoint(radii, bearingDeg, radii.tickStart),
    getDialPoint(radii, bearingDeg, radii.tickEnd),
  ]);
}
