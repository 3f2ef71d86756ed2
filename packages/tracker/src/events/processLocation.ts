import { getLiveBarometer, NO_ALTITUDE_CHANGE } from '../altitude/altitudeFusion';
import { fuseGpsAltitude, parseGpsAltitude } from '../altitude/fuseGpsAltitude';
import { monitorFix } from '../indoor/signalLoss';
import { createMotionDetection, detectHorizontalMotion } from '../motion/motionDetection';
import { createSpeedEstimation, estimateSpeedMps } from '../motion/speedEstimation';
import { detectVehicleFromSpeed, isVehicleMoving } from '../motion/vehicleDetection';
import { parseFix, validateFix } from '../position/fixValidation';
import { USABLE_H_ACC_M, type MeasuredFix } from '../position/MeasuredFix';
import { createPath, extendPath, isDisconnected } from '../position/path';
import { endSegment } from '../recording/Recorder';
import { NO_MOVEMENT, type MeasuredMovement } from '../recording/Sample';
import { isAtRest, reportMeasuredMotion } from '../stateMachine';
import type { LocationEvent } from '../TrackerEvent';
import type { EventContext, TrackerState } from '../TrackerState';
import { applyAltitudeChange } from './applyAltitudeChange';
import { recordOrigin } from './recordOrigin';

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

  // Only the walk away from the vehicle may be credited when the ride ends.
  if (isVehicleMoving(state.vehicle, estimatedSpeedMps)) {
    restartPath(state);
    return null;
  }
  recordOrigin(context, fix);
  return {
    ...NO_MOVEMENT,
    measuredAt: fix.measuredAt,
    distanceM: extendPath(state.path, fix, estimatedSpeedMps),
    climbM: change.climbM,
  };
}

function restartPath(state: TrackerState): void {
  state.path = createPath();
  state.sampleBuffer = [];
  endSegment(state.recorder, 'positionJump');
}

function detectMotion(state: TrackerState, fix: MeasuredFix, speedMps: number): void {
  const { measuredAt } = fix;
  const climbRateMps = getLiveBarometer(state.altitude, measuredAt)?.climbRateMps ?? 0;
  detectVehicleFromSpeed(state.vehicle, state.activity, { speedMps, climbRateMps, measuredAt });
  if (state.activity === 'automotive' && !state.vehicle.isInVehicle) state.activity = 'unknown';
  if (detectHorizontalMotion(state.motion, fix, speedMps)) reportMeasuredMotion(state);
}
