import {
  assertInRange,
  CALIBRATION_ALTITUDE_RANGE_M,
  FLOOR_HEIGHT_RANGE_M,
  STATIONARY_TIMEOUT_RANGE_MIN,
  type NumberRange,
} from '../ranges';
import type { TrackerEvent } from '../TrackerEvent';

/** The years 1970 to 9999. */
const TIME_RANGE_MS: NumberRange = { min: 0, max: 253_402_214_400_000 };

/**
 * Throws a RangeError for a value that the caller must have checked. Implausible sensor readings
 * are normal input, and the rules drop them without an error.
 */
export function validateEvent(event: TrackerEvent): void {
  assertInRange('receivedAt', event.receivedAt ?? event.t, TIME_RANGE_MS);
  if (event.type === 'calibration') {
    assertInRange('altM', event.altM, CALIBRATION_ALTITUDE_RANGE_M);
  } else if (event.type === 'floorCalibration' && !Number.isSafeInteger(event.floor)) {
    throw new RangeError(`floor must be an integer, got ${event.floor}`);
  } else if (event.type === 'configuration') {
    const { floorHeightM, stationaryTimeoutMin } = event.configuration;
    if (floorHeightM !== undefined) {
      assertInRange('floorHeightM', floorHeightM, FLOOR_HEIGHT_RANGE_M);
    }
    if (stationaryTimeoutMin !== undefined) {
      assertInRange('stationaryTimeoutMin', stationaryTimeoutMin, STATIONARY_TIMEOUT_RANGE_MIN);
    }
  }
}
