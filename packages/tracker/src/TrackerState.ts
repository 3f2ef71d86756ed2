import { createAltitudeFusion, type AltitudeFusion } from './altitude/altitudeFusion';
import type { Clock } from './clock';
import { DEFAULT_TRACKER_CONFIGURATION } from './configuration';
import { createSignalMonitor, type SignalMonitor } from './indoor/signalLoss';
import { createGpsProbe, type GpsProbe } from './motion/gpsProbe';
import { createMotionDetection, type MotionDetection } from './motion/motionDetection';
import { createSpeedEstimation, type SpeedEstimation } from './motion/speedEstimation';
import { createVehicleDetection, type VehicleDetection } from './motion/vehicleDetection';
import { createFixValidation, type FixValidation } from './position/fixValidation';
import type { MeasuredFix } from './position/MeasuredFix';
import { createPath, type Path } from './position/path';
import { createRecorder, type Recorder } from './recording/Recorder';
import type { Sample } from './recording/Sample';
import type { Activity, TrackerConfiguration } from './TrackerEvent';
import type { RecordedFootprint, TrackerOutput } from './TrackerOutput';
import type { Fix, TrackingState } from './TrackerSnapshot';

/** Increment on any change to the shape or meaning of `TrackerState`. */
const STATE_VERSION = 1;

/** Plain JSON data of bounded size: no NaN, Infinity or undefined. */
export interface TrackerState {
  version: number;
  configuration: TrackerConfiguration;
  clock: Clock;
  trackingState: TrackingState;
  /** `unknown` also stands for a report of low confidence and for no motion access. */
  activity: Activity;
  /** The stationary timeout counts from this time. */
  lastMotionAt: number | null;
  /** When the latest Pause or ride started. */
  interruptedAt: number;
  /** When the caller last had to store the state. */
  lastOutputAt: number;
  lastFix: Fix | null;
  /** The position at rest. Set from the start of logging until the next usable fix. */
  origin: MeasuredFix | null;
  fixValidation: FixValidation;
  path: Path;
  speed: SpeedEstimation;
  motion: MotionDetection;
  probe: GpsProbe;
  vehicle: VehicleDetection;
  altitude: AltitudeFusion;
  signal: SignalMonitor;
  sampleBuffer: Sample[];
  recorder: Recorder;
}

/** What the rules share while they process one event. */
export interface EventContext {
  state: TrackerState;
  outputs: TrackerOutput[];
  findFootprint: (date: string) => RecordedFootprint | null;
}

export function createTrackerState(): TrackerState {
  return {
    version: STATE_VERSION,
    configuration: DEFAULT_TRACKER_CONFIGURATION,
    clock: { now: 0, offsetMs: 0 },
    trackingState: 'resting',
    activity: 'unknown',
    lastMotionAt: null,
    interruptedAt: 0,
    lastOutputAt: 0,
    lastFix: null,
    origin: null,
    fixValidation: createFixValidation(),
    path: createPath(),
    speed: createSpeedEstimation(),
    motion: createMotionDetection(),
    probe: createGpsProbe(),
    vehicle: createVehicleDetection(),
    altitude: createAltitudeFusion(),
    signal: createSignalMonitor(0),
    sampleBuffer: [],
    recorder: createRecorder(),
  };
}

/**
 * A state that is unreadable, incomplete or of another version must not stop recording. The tracker
 * then starts from the initial state, continues the stored footprint, and keeps only the Pause.
 */
export function restoreTrackerState(serializedState: string): TrackerState {
  let storedState: TrackerState | null;
  try {
    storedState = JSON.parse(serializedState) as TrackerState | null;
  } catch {
    storedState = null;
  }
  const initialState = createTrackerState();
  if (storedState?.version === STATE_VERSION && hasShapeOf(storedState, initialState)) {
    return storedState;
  }
  const trackingState = storedState?.trackingState === 'paused' ? 'paused' : 'resting';
  return { ...initialState, trackingState };
}

/** Returns whether `value` has all the fields of `template`, at every depth. */
function hasShapeOf(value: unknown, template: unknown): boolean {
  if (Array.isArray(template)) return Array.isArray(value);
  if (!isObject(template)) return value !== undefined;
  return (
    isObject(value) &&
    Object.entries(template).every(([key, field]) => hasShapeOf(value[key], field))
  );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
