import { MINUTE_MS, SECOND_MS } from '../durations';
import { updateGpsProbe } from '../motion/gpsProbe';
import { detectVehicleFromActivity, expireRide } from '../motion/vehicleDetection';
import { flushFootprint } from '../recording/Recorder';
import type { MeasuredMovement } from '../recording/Sample';
import { getInterruption, updateTrackingState } from '../stateMachine';
import type { TrackerEvent } from '../TrackerEvent';
import type { EventContext, TrackerState } from '../TrackerState';
import { advanceTime } from './advanceTime';
import { processCommand } from './processCommand';
import { processLocation } from './processLocation';
import { processPressure } from './processPressure';
import { routeMovement } from './routeMovement';
import { updateInterruption } from './updateInterruption';
import { validateEvent } from './validateEvent';

/** Bounds how far the stored totals lag behind the live totals. */
const TOTALS_SAVE_INTERVAL_MS = 30 * SECOND_MS;
/** Without progress for this long, movement has stopped and the totals are saved. */
const STOP_DURATION_MS = 5 * SECOND_MS;
/** Keeps the stored pressure recent enough to tell weather from travel after a restart. */
const CHECKPOINT_INTERVAL_MS = 10 * MINUTE_MS;

export function processEvent(context: EventContext, event: TrackerEvent): void {
  validateEvent(event);
  const { state, outputs } = context;
  const previousTrackingState = state.trackingState;
  const previousInterruption = getInterruption(state);

  advanceTime(state, event);
  if (state.vehicle.isInVehicle) expireRide(state.vehicle, state.clock.now);
  const movement = applyEvent(context, event);
  updateInterruption(context, previousInterruption);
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
      state.activity = event.confidence === 'low' ? 'unknown' : event.activity;
      detectVehicleFromActivity(state.vehicle, state.activity);
      return null;
    default:
      processCommand(context, event);
      return null;
  }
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
  if (!recorder.hasUnsavedChanges) {
    return event.type === 'pressure' && unsavedMs >= CHECKPOINT_INTERVAL_MS;
  }
  const lastProgressAt = (recorder.footprint?.endedAt ?? 0) + clock.offsetMs;
  const hasStopped =
    lastProgressAt >= lastOutputAt && clock.now - lastProgressAt >= STOP_DURATION_MS;
  return hasStopped || unsavedMs >= TOTALS_SAVE_INTERVAL_MS;
}
