/** Returns the equivalent angle in [0, 360). */
export function normalizeAngleDeg(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest rotation from `fromDeg` to `toDeg`, in [-180, 180). */
export function computeTurnDeg(fromDeg: number, toDeg: number): number {
  'worklet';
  return normalizeAngleDeg(toDeg - fromDeg + 180) - 180;
}
