import { getFusedAltM, getLiveBarometer } from '../altitude/altitudeFusion';
import { selectHysteresisM } from '../altitude/ascent';
import { isCurrent, SECOND_MS } from '../durations';
import { isSelfPropelled } from '../motion/motionDetection';
import { isRideSuspected } from '../motion/vehicleDetection';
import type { MeasuredFix } from '../position/MeasuredFix';
import { recordSample } from '../recording/recordSample';
import type { MeasuredMovement, Sample } from '../recording/Sample';
import { bufferSample, drainSamples } from '../recording/sampleBuffer';
import { getInterruption, isLogging } from '../stateMachine';
import type { EventContext, TrackerState } from '../TrackerState';

/** The filters need this long to reach their final values after the user stops. */
const SETTLING_DURATION_MS = 20 * SECOND_MS;

/** Records `movement`, or buffers it while it is unclear whether the user is under way. */
export function routeMovement(context: EventContext, movement: MeasuredMovement | null): void {
  const { state } = context;
  const { now, offsetMs } = state.clock;
  const measuredAt = movement?.measuredAt ?? now;

  if (isRecording(state, measuredAt)) {
    if (state.sampleBuffer.length > 0) {
      for (const sample of drainSamples(state.sampleBuffer, measuredAt - offsetMs)) {
        recordSample(context, sample);
      }
    }
    if (movement) recordSample(context, createSample(state, movement));
  } else if (movement && canBuffer(state, measuredAt)) {
    bufferSample(state.sampleBuffer, createSample(state, movement));
  }
}

export function isRecording(state: TrackerState, measuredAt: number): boolean {
  if (getInterruption(state) || isRideSuspected(state.vehicle, measuredAt)) return false;
  const lastMotionAt = state.lastMotionAt ?? 0;
  // A late batch can deliver the fixes of a walk after the tracker has come to rest.
  if (!isLogging(state)) return measuredAt < lastMotionAt;
  return state.activity !== 'stationary' || measuredAt - lastMotionAt <= SETTLING_DURATION_MS;
}

function canBuffer(state: TrackerState, measuredAt: number): boolean {
  const interruption = getInterruption(state);
  // In a vehicle, only fixes can tell the ride from the walk that follows it.
  return interruption === 'vehicle' ? isCurrent(state.path.position, measuredAt) : !interruption;
}

function createSample(state: TrackerState, { measuredAt, ...movement }: MeasuredMovement): Sample {
  const { altitude, path, signal } = state;
  const barometer = getLiveBarometer(altitude, measuredAt);
  const gpsAltitude = altitude.gps?.lastMeasurement ?? null;
  return {
    t: measuredAt - state.clock.offsetMs,
    position: selectPosition(state, measuredAt),
    altM: getFusedAltM(altitude) ?? 0,
    isBarometric: altitude.source === 'barometer',
    hysteresisM: selectHysteresisM(altitude),
    temperatureScale: altitude.temperatureScale.scale,
    gpsAltM: isCurrent(gpsAltitude, measuredAt) ? gpsAltitude.altM : null,
    pressureHPa: barometer?.pressureHPa ?? null,
    speedMps: isCurrent(path.position, measuredAt) ? path.position.speedMps : null,
    floor: (barometer && signal.loss?.floorEstimate?.floor) ?? null,
    isMovingWithoutSignal: signal.loss !== null && isSelfPropelled(state.activity),
    ...movement,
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
