import { isLocationAllowed } from './configuration';
import { MINUTE_MS } from './durations';
import { detectSignalLoss } from './indoor/signalLoss';
import { isSelfPropelled } from './motion/motionDetection';
import type { TrackingState } from './TrackerSnapshot';
import type { TrackerState } from './TrackerState';

export function isLogging({ trackingState }: TrackerState): boolean {
  return trackingState === 'logging' || trackingState === 'indoor';
}

/** Returns why movement is not recorded, or null when it is. */
export function getInterruption(state: TrackerState): 'pause' | 'vehicle' | null {
  if (state.vehicle.isInVehicle) return 'vehicle';
  return state.trackingState === 'paused' || !isLocationAllowed(state.configuration)
    ? 'pause'
    : null;
}

/** The phone is believed not to move, so a slow pressure change is weather. */
export function isAtRest(state: TrackerState): boolean {
  return state.trackingState === 'resting' && !state.vehicle.isInVehicle && !hasRecentMotion(state);
}

/**
 * Takes motion that GPS or the barometer measured. It starts logging only while the activity is
 * unknown, but always continues it: platforms report `stationary` on slow climbs.
 */
export function reportMeasuredMotion(state: TrackerState): void {
  if (state.activity === 'unknown' || isLogging(state)) state.lastMotionAt = state.clock.now;
}

/** Applies the automatic transitions. Only the user enters and leaves `paused`. */
export function updateTrackingState(state: TrackerState): void {
  if (state.trackingState !== 'paused') state.trackingState = selectTrackingState(state);
}

function selectTrackingState(state: TrackerState): TrackingState {
  if (getInterruption(state) || !hasRecentMotion(state)) return 'resting';

  const { signal, clock } = state;
  if (state.trackingState === 'resting') {
    // GPS was off or coarse until now, so the signal timeout starts with its warm-up.
    signal.lastSignalAt = clock.now;
    signal.climbSinceGoodFixM = sumBufferedClimbM(state);
    state.fixValidation.runStartedAt = clock.now;
    state.origin = state.path.position;
  }
  if (state.activity !== 'stationary') detectSignalLoss(signal, clock.now);
  return signal.loss ? 'indoor' : 'logging';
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
