import { MINUTE_MS, SECOND_MS } from '../durations';
import { isInRange, type NumberRange } from '../ranges';
import type { Activity } from '../TrackerEvent';
import { isSelfPropelled } from './motionDetection';
import { extendStreak, getStreakDurationMs, isStreakActive, type Streak } from './Streak';

/** 25 km/h. */
const MAX_RUNNING_SPEED_MPS = 7;
/** 43 km/h. */
const MAX_CYCLING_SPEED_MPS = 12;
/** Longer than a burst of multipath errors. */
const RIDE_START_DURATION_MS = 15 * SECOND_MS;
const PEDESTRIAN_SPEED_RANGE_MPS: NumberRange = { min: 0.3, max: 4 };
/** A car in a queue stops or speeds up sooner. */
const RIDE_END_PEDESTRIAN_DURATION_MS = 75 * SECOND_MS;
/** Longer than a red light or a stop at a station. */
const RIDE_END_TIMEOUT_MS = 5 * MINUTE_MS;
/** 30 km/h: town traffic exceeds it between stops. */
const RIDE_CONTINUATION_SPEED_MPS = 8.3;
/** Platforms report `automotive` within this time. Otherwise, the user is a cyclist. */
const MAX_SUSPICION_DURATION_MS = MINUTE_MS;

export interface VehicleDetection {
  isInVehicle: boolean;
  /** The last time that the activity or the speed indicated a vehicle. */
  lastEvidenceAt: number;
  /** The fixes that are too fast for the activity. A slow corner does not end this streak. */
  suspectStreak: Streak | null;
  fastStreak: Streak | null;
  pedestrianStreak: Streak | null;
}

export function createVehicleDetection(): VehicleDetection {
  return {
    isInVehicle: false,
    lastEvidenceAt: 0,
    suspectStreak: null,
    fastStreak: null,
    pedestrianStreak: null,
  };
}

export function exceedsPedestrianSpeed(speedMps: number): boolean {
  return speedMps > PEDESTRIAN_SPEED_RANGE_MPS.max;
}

/** `stationary` and `unknown` change nothing: platforms report both during a ride. */
export function detectVehicleFromActivity(detection: VehicleDetection, activity: Activity): void {
  if (activity === 'automotive') detection.isInVehicle = true;
  else if (isSelfPropelled(activity)) detection.isInVehicle = false;
}

export function detectVehicleFromSpeed(
  detection: VehicleDetection,
  activity: Activity,
  speedMps: number,
  measuredAt: number,
): void {
  const isFast = activity !== 'cycling' && speedMps > MAX_CYCLING_SPEED_MPS;
  detection.fastStreak = isFast ? extendStreak(detection.fastStreak, measuredAt) : null;
  if (getStreakDurationMs(detection.fastStreak) >= RIDE_START_DURATION_MS) {
    detection.isInVehicle = true;
  }

  if (!detection.isInVehicle) {
    const mayBeCycling = activity === 'cycling' || activity === 'unknown';
    if (isFast || (!mayBeCycling && speedMps > MAX_RUNNING_SPEED_MPS)) {
      detection.suspectStreak = extendStreak(detection.suspectStreak, measuredAt);
    }
    return;
  }

  if (speedMps > RIDE_CONTINUATION_SPEED_MPS) detection.lastEvidenceAt = measuredAt;
  detection.pedestrianStreak =
    activity !== 'automotive' && isInRange(speedMps, PEDESTRIAN_SPEED_RANGE_MPS)
      ? extendStreak(detection.pedestrianStreak, measuredAt)
      : null;
  if (getStreakDurationMs(detection.pedestrianStreak) >= RIDE_END_PEDESTRIAN_DURATION_MS) {
    detection.isInVehicle = false;
  }
}

/** The speed suggests a ride that is not yet confirmed. */
export function isRideSuspected({ suspectStreak }: VehicleDetection, now: number): boolean {
  return (
    isStreakActive(suspectStreak, now) &&
    getStreakDurationMs(suspectStreak) < MAX_SUSPICION_DURATION_MS
  );
}

export function expireRide(detection: VehicleDetection, now: number): void {
  if (now - detection.lastEvidenceAt > RIDE_END_TIMEOUT_MS) detection.isInVehicle = false;
}
