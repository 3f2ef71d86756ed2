import { resumeAltitude } from '../altitude/altitudeFusion';
import { MINUTE_MS, SECOND_MS } from '../durations';
import { createSignalMonitor } from '../indoor/signalLoss';
import { updateGpsProbe } from '../motion/gpsProbe';
import { createMotionDetection } from '../motion/motionDetection';
import { createSpeedEstimation } from '../motion/speedEstimation';
import { detectVehicleFromActivity, expireRide } from '../motion/vehicleDetection';
import { createPath } from '../position/path';
import { endSegment, flushFootprint } from '../recording/Recorder';
import type { MeasuredMovement } from '../recording/Sample';
import { getInterruption, updateTrackingState } from '../stateMachine';
import type { Activity, TrackerEvent } from '../TrackerEvent';
import type { EventContext, TrackerState } from '../TrackerState';
import { advanceTime } from './advanceTime';
import { applyAltitudeChange } from './applyAltitudeChange';
import { processCommand } from './processCommand';
import { processLocation } from './processLocation';
import { processPressure } from './processPressure';
import { routeMovement } from './routeMovement';
import { validateEvent } from './validateEvent';

/** Bounds how far the stored totals lag behind the live totals. */
const TOTALS_SAVE_INTERVAL_MS = 30 * SECOND_MS;
/** Without progress for this long, movement has stopped and the totals are saved. */
const STOP_DURATION_MS = 5 * SECOND_MS;
/** Keeps the stored pressure recent enough to tell weather from travel after a restart. */
const CHECKPOINT_INTERVAL_MS = 10 * MINUTE_MS;
/** A shorter ride is a false `automotive` report, which must not end the segment group. */
const MIN_RIDE_DURATION_MS = 30 * SECOND_MS;

export function processEvent(context: EventContext, event: TrackerEvent): void {
  validateEvent(event);
  const { state, outputs } = context;
  const previousTrackingState = state.trackingState;
  const previousInterruption = getInterruption(state);

  advanceTime(state, event);
  if (state.vehicle.isInVehicle) expireRide(state.vehicle, state.clock.now);
  const movement = applyEvent(context, event);
  const interruption = getInterruption(state);
  if (interruption !== previousInterruption) {
    if (previousInterruption === 'vehicle') endRide(state);
    if (interruption) beginInterruption(state);
    else endInterruption(context);
  }
  updateTrackingState(state);
  routeMovement(context, movement);
  scheduleGpsProbe(state);

  if (state.trackingState !== previousTrackingState) {
    outputs.push({ type: 'trackingStateChanged', trackingState: state.trackingState });
  }
  if (outputs.length > 0 || isSaveDue(state, event)) {
    flushFootprint(state.recorder, outputs);
    if (outputs.length === 0) outputs.push({ type: 'checkpoint' });
    state.lastOutputAt = state.clock.now;
  }
}

function applyEvent(context: EventContext, event: TrackerEvent): MeasuredMovement | null {
  const { state } = context;
  switch (event.type) {
    case 'tick':
      return null;
    case 'location':
      return processLocation(context, event);
    case 'pressure':
      return processPressure(context, event);
    case 'activity':
      applyActivity(state, event.confidence === 'low' ? 'unknown' : event.activity);
      return null;
    default:
      processCommand(context, event);
      return null;
  }
}

function applyActivity(state: TrackerState, activity: Activity): void {
  // Only movement after this report may contradict it.
  if (activity === 'stationary' && state.activity !== 'stationary') {
    state.speed = createSpeedEstimation();
    state.motion = createMotionDetection();
  }
  state.activity = activity;
  detectVehicleFromActivity(state.vehicle, activity);
}

function beginInterruption(state: TrackerState): void {
  state.interruptedAt = state.clock.now;
  state.sampleBuffer = [];
  state.path = createPath();
  state.signal = createSignalMonitor(state.clock.now);
  endSegment(state.recorder, 'pause');
}

function endRide({ clock, interruptedAt, recorder }: TrackerState): void {
  if (clock.now - interruptedAt >= MIN_RIDE_DURATION_MS) endSegment(recorder, 'vehicle');
}

function endInterruption(context: EventContext): void {
  const { state } = context;
  state.path = createPath();
  applyAltitudeChange(context, resumeAltitude(state.altitude, state.clock.now));
}

function scheduleGpsProbe(state: TrackerState): void {
  const { clock, fixValidation, lastMotionAt, motion, probe, vehicle } = state;
  const restStartedAt = Math.max(
    lastMotionAt ?? fixValidation.runStartedAt,
    vehicle.lastEvidenceAt,
  );
  updateGpsProbe(probe, clock.now, motion.lastConclusiveFixAt, restStartedAt);
}

function isSaveDue({ clock, lastOutputAt, recorder }: TrackerState, event: TrackerEvent): boolean {
  // The other events are not repeated, so a restart must not lose them.
  if (event.type !== 'tick' && event.type !== 'location' && event.type !== 'pressure') return true;

  const unsavedMs = clock.now - lastOutputAt;
  if (!recorder.hasUnsavedChanges)
    return event.type === 'pressure' && unsavedMs >= CHECKPOINT_INTERVAL_MS;
  const lastProgressAt = (recorder.footprint?.endedAt ?? 0) + clock.offsetMs;
  const hasStopped =
    lastProgressAt >= lastOutputAt && clock.now - lastProgressAt >= STOP_DURATION_MS;
  return hasStopped || unsavedMs >= TOTALS_SAVE_INTERVAL_MS;
}
