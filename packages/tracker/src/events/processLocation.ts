import { NO_ALTITUDE_CHANGE } from '../altitude/altitudeFusion';
import { fuseGpsAltitude, parseGpsAltitude } from '../altitude/fuseGpsAltitude';
import { monitorFix } from '../indoor/signalLoss';
import { createMotionDetection, detectHorizontalMotion } from '../motion/motionDetection';
import { createSpeedEstimation, estimateSpeedMps } from '../motion/speedEstimation';
import { detectVehicleFromSpeed, exceedsPedestrianSpeed } from '../motion/vehicleDetection';
import { parseFix, validateFix } from '../position/fixValidation';
import { USABLE_H_ACC_M, type MeasuredFix } from '../position/MeasuredFix';
import { createPath, extendPath, isDisconnected } from '../position/path';
import { endSegment } from '../recording/Recorder';
import type { MeasuredMovement } from '../recording/Sample';
import { isAtRest } from '../stateMachine';
import type { LocationEvent } from '../TrackerEvent';
import type { EventContext, TrackerState } from '../TrackerState';
import { applyAltitudeChange } from './applyAltitudeChange';

/** Returns the movement since the previous fix, or null when the fix is not usable. */
export function processLocation(
  context: EventContext,
  event: LocationEvent,
): MeasuredMovement | null {
  const { state } = context;
  const { now, offsetMs } = state.clock;
  const fix = parseFix(event, event.t + offsetMs);
  if (!fix) return null;
  const verdict = validateFix(state.fixValidation, fix, now);
  if (verdict === 'rejected') return null;
  if (verdict === 'jumped') {
    state.speed = createSpeedEstimation();
    state.motion = createMotionDetection();
    restartPath(state);
  }

  const { lat, lon, hAccM, speedMps } = fix;
  state.lastFix = { t: event.t, receivedAt: now - offsetMs, lat, lon, hAccM, speedMps };
  monitorFix(state.signal, fix, now);
  if (hAccM > USABLE_H_ACC_M) return null;

  if (isDisconnected(state.path, fix)) restartPath(state);
  const estimatedSpeedMps = estimateSpeedMps(state.speed, fix);
  detectMotion(state, fix, estimatedSpeedMps);
  const gpsAltitude = parseGpsAltitude(event, fix.measuredAt);
  const isIndoors = state.signal.loss?.isOutdoors === false;
  const change = gpsAltitude
    ? fuseGpsAltitude(state.altitude, gpsAltitude, { isAtRest: isAtRest(state), isIndoors })
    : NO_ALTITUDE_CHANGE;
  applyAltitudeChange(context, change);
  return {
    measuredAt: fix.measuredAt,
    distanceM: extendPath(state.path, fix, estimatedSpeedMps),
    climbM: change.climbM,
    floorChange: 0,
  };
}

function restartPath(state: TrackerState): void {
  state.path = createPath();
  state.sampleBuffer = [];
  endSegment(state.recorder, 'positionJump');
}

function detectMotion(state: TrackerState, fix: MeasuredFix, speedMps: number): void {
  const { activity, vehicle } = state;
  detectVehicleFromSpeed(vehicle, activity, speedMps, fix.measuredAt);
  if (detectHorizontalMotion(state.motion, fix, speedMps) && activity === 'unknown') {
    state.lastMotionAt = state.clock.now;
  }
  // Only the walk away from the vehicle may be credited when the ride ends.
  if (vehicle.isInVehicle && exceedsPedestrianSpeed(speedMps)) {
    state.path = createPath();
    state.sampleBuffer = [];
  }
}
