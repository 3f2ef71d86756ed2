import type { RecordedFootprint } from './TrackerOutput';

export type TrackingState = 'resting' | 'logging' | 'indoor' | 'paused';

export interface Position {
  lat: number;
  lon: number;
}

/** A fix that passed validation. */
export interface Fix extends Position {
  t: number;
  receivedAt: number;
  hAccM: number;
  speedMps: number | null;
}

/** The values that screens display. A value that is unknown is null. */
export interface TrackerSnapshot {
  trackingState: TrackingState;
  /** Fused altitude above mean sea level. */
  altM: number | null;
  isAltitudeApproximate: boolean;
  /** Floor relative to the entry floor. */
  floor: number | null;
  /** Height above the entry floor. */
  indoorClimbM: number | null;
  /** The state is `indoor`, but the distance travelled indicates a forest or a gorge. */
  isGpsWeak: boolean;
  isInVehicle: boolean;
  /** Updated in every tracking state. The same object until the next accepted fix. */
  lastFix: Fix | null;
  /** The footprint being recorded, with live totals. Its date can be earlier than today. */
  footprint: RecordedFootprint | null;
}

/** The sensor data that the tracker needs. Motion activity is always needed. */
export interface SamplingMode {
  /** `low` means that no fix is needed now, but logging can start at any time. */
  locationAccuracy: 'off' | 'low' | 'high';
  /**
   * Pressure and ticks must keep arriving in the background. When false, the platform may suspend
   * the app until the next activity change.
   */
  needsBackgroundExecution: boolean;
}
