/** Both bounds are included. */
export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

/** From the shore of the Dead Sea to above the summit of Everest. */
export const CALIBRATION_ALTITUDE_RANGE_M: NumberRange = { min: -500, max: 9000 };

/** From a parking deck to an exhibition hall. */
export const FLOOR_HEIGHT_RANGE_M: NumberRange = { min: 2, max: 8 };

/** From a wait at a crossing to a lunch break. */
export const STATIONARY_TIMEOUT_RANGE_MIN: NumberRange = { min: 1, max: 60 };

/** Returns false for NaN. */
export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

export function assertInRange(name: string, value: number, range: NumberRange): void {
  if (!isInRange(value, range)) {
    throw new RangeError(`${name} must be in [${range.min}, ${range.max}], got ${value}`);
  }
}

export function clampToRange(value: number, range: NumberRange): number {
  return Math.max(range.min, Math.min(value, range.max));
}
