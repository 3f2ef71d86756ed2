import { MINUTE_MS, SECOND_MS } from '../durations';
import { isInRange, type NumberRange } from '../ranges';
import type { Activity } from '../TrackerEvent';
import { isSelfPropelled } from './motionDetection';
import { extendStreak, getStreakDurationMs, isStreakActive, type Streak } from './Streak';

/** 25 km/h: only a sprinter is faster. */
const MAX_RUNNING_SPEED_MPS = 7;
/** 43 km/h: a cyclist is faster only downhill or in a race. */
const MAX_CYCLING_SPEED_MPS = 12;
/** Longer than a burst of multipath errors. */
const RIDE_START_DURATION_MS = 15 * SECOND_MS;
/** From a steep climb to a run. */
const PEDESTRIAN_SPEED_RANGE_MPS: NumberRange = { min: 0.3, max: 4 };
/** Slower than a chairlift. */
const WALKING_SPEED_RANGE_MPS: NumberRange = { min: 0.3, max: 2.2 };
/** Beyond the records of mountain runners, downhill and uphill. */
const PEDESTRIAN_CLIMB_RATE_RANGE_MPS: NumberRange = { min: -1.2, max: 0.7 };
/** A car in a queue stops or speeds up sooner. */
const RIDE_END_PEDESTRIAN_DURATION_MS = 75 * SECOND_MS;
/** Walking for this long overrules an `automotive` report that the platform has not replaced. */
const RIDE_END_WALKING_DURATION_MS = 170 * SECOND_MS;
/** Longer than a red light or a stop at a station. */
const RIDE_END_TIMEOUT_MS = 5 * MINUTE_MS;
/** 30 km/h: town traffic exceeds it between stops. */
const RIDE_CONTINUATION_SPEED_MPS = 8.3;
/** Platforms report a new activity within this time. */
const MAX_ACTIVITY_DELAY_MS = MINUTE_MS;

interface Velocity {
  speedMps: number;
  climbRateMps: number;
  measuredAt: number;
}

export interface VehicleDetection {
  isInVehicle: boolean;
  /** The last time that the activity or the speed indicated a vehicle. */
  lastEvidenceAt: number;
  /** The fixes that are too fast for the activity. A slow corner does not end this streak. */
  suspectStreak: Streak | null;
  fastStreak: Streak | null;
  /** The fixes that show travel without effort, as in a cable car. */
  passengerStreak: Streak | null;
  pedestrianStreak: Streak | null;
}

export function createVehicleDetection(): VehicleDetection {
  return {
    isInVehicle: false,
    lastEvidenceAt: 0,
    suspectStreak: null,
    fastStreak: null,
    passengerStreak: null,
    pedestrianStreak: null,
  };
}

export function exceedsPedestrianClimbRate(climbRateMps: number): boolean {
  return !isInRange(climbRateMps, PEDESTRIAN_CLIMB_RATE_RANGE_MPS);
}

export function isVehicleMoving(detection: VehicleDetection, speedMps: number): boolean {
  const { isInVehicle, passengerStreak } = detection;
  return isInVehicle && (speedMps > PEDESTRIAN_SPEED_RANGE_MPS.max || passengerStreak !== null);
}

/** `stationary` and `unknown` change nothing: platforms report both during a ride. */
export function detectVehicleFromActivity(detection: VehicleDetection, activity: Activity): void {
  if (activity === 'automotive') detection.isInVehicle = true;
  else if (isSelfPropelled(activity)) detection.isInVehicle = false;
}

export function detectVehicleFromSpeed(
  detection: VehicleDetection,
  activity: Activity,
  velocity: Velocity,
): void {
  const { speedMps, measuredAt } = velocity;
  const isFast = activity !== 'cycling' && speedMps > MAX_CYCLING_SPEED_MPS;
  detection.fastStreak = isFast ? extendStreak(detection.fastStreak, measuredAt) : null;
  detection.passengerStreak = isPassenger(activity, velocity)
    ? extendStreak(detection.passengerStreak, measuredAt)
    : null;
  if (
    getStreakDurationMs(detection.fastStreak) >= RIDE_START_DURATION_MS ||
    getStreakDurationMs(detection.passengerStreak) >= MAX_ACTIVITY_DELAY_MS
  ) {
    detection.isInVehicle = true;
  }

  const mayBeCycling = activity === 'cycling' || activity === 'unknown';
  if (detection.isInVehicle) {
    detectRideEnd(detection, activity, velocity);
  } else if (isFast || (!mayBeCycling && speedMps > MAX_RUNNING_SPEED_MPS)) {
    detection.suspectStreak = extendStreak(detection.suspectStreak, measuredAt);
  }
}

/** The speed suggests a ride that is not yet confirmed. Without a confirmation, it is a cyclist. */
export function isRideSuspected(detection: VehicleDetection, now: number): boolean {
  const { suspectStreak, passengerStreak } = detection;
  const isTooFast =
    isStreakActive(suspectStreak, now) &&
    getStreakDurationMs(suspectStreak) < MAX_ACTIVITY_DELAY_MS;
  return isTooFast || isStreakActive(passengerStreak, now);
}

export function expireRide(detection: VehicleDetection, now: number): void {
  if (now - detection.lastEvidenceAt > RIDE_END_TIMEOUT_MS) detection.isInVehicle = false;
}

function isPassenger(activity: Activity, { speedMps, climbRateMps }: Velocity): boolean {
  if (activity === 'cycling' || speedMps <= WALKING_SPEED_RANGE_MPS.max) return false;
  return activity === 'stationary' || exceedsPedestrianClimbRate(climbRateMps);
}

function detectRideEnd(
  detection: VehicleDetection,
  activity: Activity,
  { speedMps, measuredAt }: Velocity,
): void {
  const hasPassengerStreak = detection.passengerStreak !== null;
  if (hasPassengerStreak || speedMps > RIDE_CONTINUATION_SPEED_MPS)
    detection.lastEvidenceAt = measuredAt;

  const isAutomotive = activity === 'automotive';
  const speedRangeMps = isAutomotive ? WALKING_SPEED_RANGE_MPS : PEDESTRIAN_SPEED_RANGE_MPS;
  const durationMs = isAutomotive ? RIDE_END_WALKING_DURATION_MS : RIDE_END_PEDESTRIAN_DURATION_MS;
  detection.pedestrianStreak =
    !hasPassengerStreak && isInRange(speedMps, speedRangeMps)
      ? extendStreak(detection.pedestrianStreak, measuredAt)
      : null;
  if (getStreakDurationMs(detection.pedestrianStreak) >= durationMs) detection.isInVehicle = false;
}
