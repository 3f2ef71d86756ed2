import { fusePressure } from '../altitude/fusePressure';
import { MIN_SAMPLE_INTERVAL_MS } from '../durations';
import { monitorClimb } from '../indoor/signalLoss';
import { detectVerticalMotion } from '../motion/motionDetection';
import { isStandingStill } from '../position/path';
import { isInRange, type NumberRange } from '../ranges';
import type { MeasuredMovement } from '../recording/Sample';
import type { PressureEvent } from '../TrackerEvent';
import type { EventContext } from '../TrackerState';
import { applyAltitudeChange } from './applyAltitudeChange';

/** From above the summit of Everest to a deep mine. */
const PRESSURE_RANGE_HPA: NumberRange = { min: 250, max: 1300 };

/** Returns the movement since the previous reading, or null when the reading is not used. */
export function processPressure(
  context: EventContext,
  event: PressureEvent,
): MeasuredMovement | null {
  const { state } = context;
  const { altitude, clock, configuration } = state;
  if (!configuration.hasBarometer || !isInRange(event.pressureHPa, PRESSURE_RANGE_HPA)) return null;
  // A reading dated in the future would block all later readings.
  const measuredAt = Math.min(event.t + clock.offsetMs, clock.now);
  if (altitude.barometer && measuredAt - altitude.barometer.measuredAt < MIN_SAMPLE_INTERVAL_MS) {
    return null;
  }

  const isStill = isStandingStill(state.path, measuredAt);
  const change = fusePressure(altitude, event.pressureHPa, measuredAt, isStill);
  if (change.isReinitialized) state.sampleBuffer = [];
  applyAltitudeChange(context, change);

  const isClimbing =
    altitude.barometer &&
    detectVerticalMotion(state.motion, altitude.barometer.heightM, measuredAt);
  const { climbM } = change;
  // The temperature of the outdoor air does not apply inside a building.
  const indoorClimbM = climbM / altitude.temperatureScale.scale;
  const floorChange = monitorClimb(
    state.signal,
    indoorClimbM,
    configuration.floorHeightM,
    measuredAt,
  );
  // The activity is `stationary` in an elevator.
  const hasChangedFloor = floorChange !== 0 && state.trackingState === 'indoor';
  if (hasChangedFloor || (isClimbing && state.activity === 'unknown'))
    state.lastMotionAt = clock.now;
  return { measuredAt, distanceM: 0, climbM, floorChange };
}
