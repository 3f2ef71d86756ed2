import { normalizeAngleDeg } from './angles';

/** Device axes: `x` to the right, `y` to the top, `z` out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

function computeCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** Returns the tilt-compensated heading, or null when `field` has no horizontal component. */
export function computeMagneticHeadingDeg(field: Vector, up: Vector): number | null {
  const east = computeCrossProduct(field, up);
  const north = computeCrossProduct(up, east);
  if (east.y === 0 && north.y === 0) return null;
  // `north` is longer than `east` by the length of `up`.
  const headingRad = Math.atan2(east.y * Math.hypot(up.x, up.y, up.z), north.y);
  return normalizeAngleDeg((headingRad * 180) / Math.PI);
}
