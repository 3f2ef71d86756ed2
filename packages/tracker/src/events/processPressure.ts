import { fusePressure } from '../altitude/fusePressure';
import { monitorClimb } from '../indoor/signalLoss';
import { detectVerticalMotion } from '../motion/motionDetection';
import { isInRange, type NumberRange } from '../ranges';
import type { Movement } from '../recording/Sample';
import type { PressureEvent } from '../TrackerEvent';
import type { EventContext } from '../TrackerState';
import { applyAltitudeChange } from './applyAltitudeChange';

/** From above the summit of Everest to a deep mine. */
const PRESSURE_RANGE_HPA: NumberRange = { min: 250, max: 1300 };
/** Faster sensors are decimated to about 1 Hz, which bounds the median window. */
const MIN_PRESSURE_INTERVAL_MS = 700;

/** Returns the movement since the previous reading, or null when the reading is not used. */
export function processPressure(context: EventContext, event: PressureEvent): Movement | null {
  const { state } = context;
  const { altitude, clock, configuration } = state;
  if (!configuration.hasBarometer || !isInRange(event.pressureHPa, PRESSURE_RANGE_HPA)) return null;
  // A reading dated in the future would block all later readings.
  const measuredAt = Math.min(event.t + clock.offsetMs, clock.now);
  if (altitude.barometer && measuredAt - altitude.barometer.measuredAt < MIN_PRESSURE_INTERVAL_MS) {
    return null;
  }

  const change = fusePressure(altitude, event.pressureHPa, measuredAt);
  if (change.isReinitialized) state.sampleBuffer = [];
  applyAltitudeChange(context, change);

  const isClimbing =
    altitude.barometer &&
    detectVerticalMotion(state.motion, altitude.barometer.heightM, measuredAt);
  const { climbM } = change;
  const floorChange = monitorClimb(state.signal, climbM, configuration.floorHeightM, clock.now);
  // The activity is `stationary` in an elevator.
  const hasChangedFloor = floorChange !== 0 && state.trackingState === 'indoor';
  if (hasChangedFloor || (isClimbing && state.activity === 'unknown'))
    state.lastMotionAt = clock.now;
  return { distanceM: 0, climbM, floorChange };
}
