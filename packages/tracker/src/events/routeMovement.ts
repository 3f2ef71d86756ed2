import { getFusedAltM, getLiveBarometer } from '../altitude/altitudeFusion';
import { SECOND_MS } from '../durations';
import { isSelfPropelled } from '../motion/motionDetection';
import type { MeasuredFix } from '../position/MeasuredFix';
import { recordSample } from '../recording/recordSample';
import type { Movement, Sample } from '../recording/Sample';
import { bufferSample, drainSamples } from '../recording/sampleBuffer';
import { getInterruption, isLogging } from '../stateMachine';
import type { TrackerEvent } from '../TrackerEvent';
import type { EventContext, TrackerState } from '../TrackerState';

/** The filters need this long to reach their final values after the user stops. */
const SETTLING_DURATION_MS = 20 * SECOND_MS;
/** A fix describes the present for this long. */
const CURRENT_FIX_AGE_MS = 5 * SECOND_MS;

/** Records `movement`, or buffers it while it is unclear whether the user is under way. */
export function routeMovement(
  context: EventContext,
  event: TrackerEvent,
  movement: Movement | null,
): void {
  const { state } = context;
  const { now, offsetMs } = state.clock;
  const measuredAt = movement && event.type === 'location' ? event.t + offsetMs : now;

  if (isRecording(state, measuredAt)) {
    if (state.sampleBuffer.length > 0) {
      for (const sample of drainSamples(state.sampleBuffer, measuredAt - offsetMs)) {
        recordSample(context, sample);
      }
    }
    if (movement) recordSample(context, createSample(state, movement, measuredAt));
  } else if (movement && canBuffer(state, measuredAt)) {
    bufferSample(state.sampleBuffer, createSample(state, movement, measuredAt));
  }
}

function isRecording(state: TrackerState, measuredAt: number): boolean {
  if (!isLogging(state) || measuredAt < state.vehicle.suspectedUntil) return false;
  return (
    state.activity !== 'stationary' ||
    measuredAt - (state.lastMotionAt ?? 0) <= SETTLING_DURATION_MS
  );
}

function canBuffer(state: TrackerState, measuredAt: number): boolean {
  const interruption = getInterruption(state);
  // In a vehicle, only fixes can tell the ride from the walk that follows it.
  return interruption === 'vehicle' ? isCurrent(state.path.position, measuredAt) : !interruption;
}

function createSample(state: TrackerState, movement: Movement, measuredAt: number): Sample {
  const { altitude, path, signal } = state;
  const barometer = getLiveBarometer(altitude, measuredAt);
  const gpsAltitude = altitude.gps?.lastMeasurement ?? null;
  return {
    t: measuredAt - state.clock.offsetMs,
    position: selectPosition(state, measuredAt),
    altM: getFusedAltM(altitude) ?? 0,
    isBarometric: altitude.source === 'barometer',
    gpsAltM: isCurrent(gpsAltitude, measuredAt) ? gpsAltitude.altM : null,
    pressureHPa: barometer?.pressureHPa ?? null,
    speedMps: isCurrent(path.position, measuredAt) ? path.position.speedMps : null,
    floor: (barometer && signal.loss?.floorEstimate?.floor) ?? null,
    isMovingWithoutSignal: signal.loss !== null && isSelfPropelled(state.activity),
    distanceM: movement.distanceM,
    climbM: movement.climbM,
    floorChange: movement.floorChange,
  };
}

/** Returns the position for a point, or null when a point would store an obsolete value. */
function selectPosition(state: TrackerState, measuredAt: number): MeasuredFix | null {
  const { position } = state.path;
  const isAwaitingPressure =
    state.altitude.source === 'barometer' && state.altitude.outage !== null;
  if (!position || isAwaitingPressure) return null;
  // During GPS warm-up, the last position can be from the previous walk.
  const isFromThisRun = isLogging(state) && position.measuredAt >= state.fixValidation.runStartedAt;
  return isFromThisRun || state.signal.loss || isCurrent(position, measuredAt) ? position : null;
}

function isCurrent<T extends { measuredAt: number }>(
  measurement: T | null,
  now: number,
): measurement is T {
  return measurement !== null && now - measurement.measuredAt <= CURRENT_FIX_AGE_MS;
}
