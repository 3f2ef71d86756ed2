import { isLocationAllowed } from './configuration';
import { MINUTE_MS } from './durations';
import { detectSignalLoss } from './indoor/signalLoss';
import { isSelfPropelled } from './motion/motionDetection';
import type { TrackerState } from './TrackerState';

/** `pause` also stands for missing location access. */
export type Interruption = 'pause' | 'vehicle';

export function isLogging({ trackingState }: TrackerState): boolean {
  return trackingState === 'logging' || trackingState === 'indoor';
}

/** Returns why movement is not recorded, or null when it is. */
export function getInterruption(state: TrackerState): Interruption | null {
  if (state.vehicle.isInVehicle) return 'vehicle';
  return state.trackingState === 'paused' || !isLocationAllowed(state.configuration)
    ? 'pause'
    : null;
}

/** The phone is believed not to move, so a slow pressure change is weather. */
export function isAtRest(state: TrackerState): boolean {
  return state.trackingState === 'resting' && !state.vehicle.isInVehicle && !hasRecentMotion(state);
}

/** Motion that GPS or the barometer measured counts only while the activity is unknown. */
export function reportMeasuredMotion(state: TrackerState): void {
  if (state.activity === 'unknown') state.lastMotionAt = state.clock.now;
}

/** Applies the automatic transitions. Only the user enters and leaves `paused`. */
export function updateTrackingState(state: TrackerState): void {
  if (state.trackingState === 'paused') return;
  if (getInterruption(state) || !hasRecentMotion(state)) {
    state.trackingState = 'resting';
    return;
  }
  if (state.trackingState === 'resting') startRun(state);
  if (state.activity !== 'stationary') detectSignalLoss(state.signal, state.clock.now);
  state.trackingState = state.signal.loss ? 'indoor' : 'logging';
}

/** A run is the time from leaving Resting until the next rest. */
function startRun(state: TrackerState): void {
  const { signal, clock } = state;
  // GPS was off or coarse until now, so the signal timeout starts with its warm-up.
  signal.lastSignalAt = clock.now;
  signal.climbSinceGoodFixM = sumBufferedClimbM(state);
  state.fixValidation.runStartedAt = clock.now;
  state.origin = state.path.position;
}

function hasRecentMotion({ activity, lastMotionAt, clock, configuration }: TrackerState): boolean {
  if (isSelfPropelled(activity)) return true;
  const timeoutMs = configuration.stationaryTimeoutMin * MINUTE_MS;
  return lastMotionAt !== null && clock.now - lastMotionAt < timeoutMs;
}

/** Returns the climb that preceded motion detection. */
function sumBufferedClimbM(state: TrackerState): number {
  return state.sampleBuffer.reduce((sumM, sample) => sumM + sample.climbM, 0);
}
