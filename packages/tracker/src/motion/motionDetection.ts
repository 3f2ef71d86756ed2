import { MAX_GAP_MS, MINUTE_MS, SECOND_MS } from '../durations';
import { estimateDistanceM } from '../geodesy';
import { GOOD_H_ACC_M, type MeasuredFix } from '../position/MeasuredFix';
import { isInRange, type NumberRange } from '../ranges';
import type { Activity } from '../TrackerEvent';
import { extendStreak, getStreakDurationMs, type Streak } from './Streak';

/** Slower than a stroll, faster than the speed noise of a phone at rest. */
const MOTION_SPEED_MPS = 0.5;
/** Longer than a few steps around a camp. */
const MOTION_SPEED_DURATION_MS = 30 * SECOND_MS;
/** Beyond the errors of both fixes. Detects a scramble that is slower than the speed rule. */
const MOTION_DISPLACEMENT_M = 30;
/** A displacement neither preempts the speed rule nor spans missing data. */
const DISPLACEMENT_DURATION_RANGE_MS: NumberRange = {
  min: MOTION_SPEED_DURATION_MS,
  max: MAX_GAP_MS,
};
/** A run. Faster movement waits for the speed rule, which leaves time to recognize a car. */
const MAX_DISPLACEMENT_SPEED_MPS = 4;
/** Over a longer time, the drift of the position error could add up to the displacement. */
const DISPLACEMENT_WINDOW_MS = 5 * MINUTE_MS;
/** 160 m/h: slower than a tired climber, faster than the pressure change of a storm front. */
const STARTING_CLIMB_M = 8;
/** 80 m/h: a climber in deep snow or at high altitude. */
const CONTINUING_CLIMB_M = 4;
/** The time for either climb. It equals the default stationary timeout. */
const CLIMB_WINDOW_MS = 3 * MINUTE_MS;

interface MeasuredHeight {
  heightM: number;
  measuredAt: number;
}

/** Detects motion from GPS and the barometer. */
export interface MotionDetection {
  /** The time of the last good fix that reported a speed or showed no displacement. */
  lastConclusiveFixAt: number;
  speedStreak: Streak | null;
  displacementAnchor: MeasuredFix | null;
  climbAnchor: MeasuredHeight | null;
}

export function createMotionDetection(): MotionDetection {
  return { lastConclusiveFixAt: 0, speedStreak: null, displacementAnchor: null, climbAnchor: null };
}

export function isSelfPropelled(activity: Activity): boolean {
  return activity === 'walking' || activity === 'running' || activity === 'cycling';
}

export function detectHorizontalMotion(
  detection: MotionDetection,
  fix: MeasuredFix,
  speedMps: number,
): boolean {
  detection.speedStreak =
    speedMps > MOTION_SPEED_MPS ? extendStreak(detection.speedStreak, fix.measuredAt) : null;

  const anchor = (detection.displacementAnchor ??= fix);
  const anchorAgeMs = fix.measuredAt - anchor.measuredAt;
  const displacementM = estimateDistanceM(anchor, fix) - anchor.hAccM - fix.hAccM;
  if (fix.hAccM <= GOOD_H_ACC_M && (fix.speedMps !== null || displacementM <= 0)) {
    detection.lastConclusiveFixAt = fix.measuredAt;
  }
  const isDisplaced =
    displacementM > MOTION_DISPLACEMENT_M && isInRange(anchorAgeMs, DISPLACEMENT_DURATION_RANGE_MS);
  const streakMs = getStreakDurationMs(detection.speedStreak);
  const mayBeCar = streakMs > 0 && speedMps > MAX_DISPLACEMENT_SPEED_MPS;
  const isMoving = streakMs >= MOTION_SPEED_DURATION_MS || (isDisplaced && !mayBeCar);
  if (isMoving || anchorAgeMs > DISPLACEMENT_WINDOW_MS) detection.displacementAnchor = fix;
  // The climb window starts with the stationary timeout, so that it completes in time.
  if (isMoving) detection.climbAnchor = null;
  return isMoving;
}

export function detectVerticalMotion(
  detection: MotionDetection,
  { heightM, measuredAt }: MeasuredHeight,
  isLogging: boolean,
): boolean {
  const anchor = detection.climbAnchor;
  const isAnchorValid = anchor !== null && measuredAt - anchor.measuredAt <= CLIMB_WINDOW_MS;
  const minClimbM = isLogging ? CONTINUING_CLIMB_M : STARTING_CLIMB_M;
  const isMoving = isAnchorValid && Math.abs(heightM - anchor.heightM) >= minClimbM;
  if (isMoving || !isAnchorValid) detection.climbAnchor = { heightM, measuredAt };
  return isMoving;
}
