import { fusePressure } from '../altitude/fusePressure';
import type { PressureFilter } from '../altitude/pressureFilter';
import { MIN_SAMPLE_INTERVAL_MS, SECOND_MS } from '../durations';
import { confirmFloorsClimbed, monitorClimb } from '../indoor/signalLoss';
import { detectVerticalMotion } from '../motion/motionDetection';
import { exceedsPedestrianClimbRate } from '../motion/vehicleDetection';
import { isStandingStill } from '../position/path';
import { isInRange, type NumberRange } from '../ranges';
import type { MeasuredMovement } from '../recording/Sample';
import { isLogging, reportMeasuredMotion } from '../stateMachine';
import type { PressureEvent } from '../TrackerEvent';
import type { EventContext, TrackerState } from '../TrackerState';
import { applyAltitudeChange } from './applyAltitudeChange';
import { isRecording } from './routeMovement';

/** From above the summit of Everest to a deep mine. */
const PRESSURE_RANGE_HPA: NumberRange = { min: 250, max: 1300 };
/** A gap of this length in the pressure of a moving phone means that the sensors were asleep. */
const SENSOR_SLEEP_MS = 45 * SECOND_MS;

/** Returns the movement since the previous reading, or null when the reading is not used. */
export function processPressure(
  context: EventContext,
  event: PressureEvent,
): MeasuredMovement | null {
  const { state } = context;
  const { altitude, clock, configuration, signal } = state;
  if (!configuration.hasBarometer || !isInRange(event.pressureHPa, PRESSURE_RANGE_HPA)) return null;
  // A reading dated in the future would block all later readings.
  const measuredAt = Math.min(event.t + clock.offsetMs, clock.now);
  if (altitude.barometer && measuredAt - altitude.barometer.measuredAt < MIN_SAMPLE_INTERVAL_MS) {
    return null;
  }

  if (altitude.source === 'barometer' && altitude.sincePressure.motionMs >= SENSOR_SLEEP_MS) {
    resumeAfterSensorSleep(state);
  }
  const isStill = state.activity === 'stationary' || isStandingStill(state.path, measuredAt);
  const change = fusePressure(altitude, event.pressureHPa, measuredAt, isStill);
  if (change.isReinitialized) state.sampleBuffer = [];
  applyAltitudeChange(context, change);
  if (altitude.barometer) detectMotion(state, altitude.barometer);

  const { climbM } = change;
  // The temperature of the outdoor air does not apply inside a building.
  const indoorClimbM = climbM / altitude.temperatureScale.scale;
  const floorChange = monitorClimb(signal, indoorClimbM, configuration.floorHeightM, measuredAt);
  // The activity is `stationary` in an elevator.
  if (floorChange !== 0 && state.trackingState === 'indoor') state.lastMotionAt = clock.now;
  // A buffered sample can expire, so the floors wait for a sample that is recorded.
  const floorsClimbed = isRecording(state, measuredAt)
    ? confirmFloorsClimbed(signal, state.path.position)
    : 0;
  return { measuredAt, distanceM: 0, climbM, floorChange, floorsClimbed };
}

/** The barometer was silent too, so the missing fixes do not indicate a building. */
function resumeAfterSensorSleep({ clock, fixValidation, signal }: TrackerState): void {
  if (signal.loss?.floorEstimate || signal.loss?.isOutdoors) return;
  signal.loss = null;
  signal.lastSignalAt = clock.now;
  fixValidation.runStartedAt = clock.now;
}

function detectMotion(state: TrackerState, barometer: PressureFilter): void {
  if (!isLogging(state) && exceedsPedestrianClimbRate(barometer.climbRateMps)) {
    // A cable car must not start logging, or be credited to the walk that follows it.
    state.sampleBuffer = [];
    state.motion.climbAnchor = null;
  } else if (detectVerticalMotion(state.motion, barometer, isLogging(state))) {
    reportMeasuredMotion(state);
  }
}
