import { MINUTE_MS, SECOND_MS } from '../durations';
import { estimateDistanceM } from '../geodesy';
import { GOOD_H_ACC_M, type MeasuredFix } from '../position/MeasuredFix';
import type { Activity } from '../TrackerEvent';
import { extendStreak, getStreakDurationMs, type Streak } from './Streak';

const MOTION_SPEED_MPS = 0.5;
const MOTION_SPEED_DURATION_MS = 30 * SECOND_MS;
/** Beyond the errors of both fixes. Detects a scramble that is slower than the speed rule. */
const MOTION_DISPLACEMENT_M = 30;
const DISPLACEMENT_WINDOW_MS = 5 * MINUTE_MS;
/** 160 m/h: slower than a tired climber, faster than the pressure change of a storm front. */
const MOTION_CLIMB_M = 8;
const CLIMB_WINDOW_MS = 3 * MINUTE_MS;

/** Detects motion from GPS and the barometer, for use while the activity is unknown. */
export interface MotionDetection {
  /** The time of the last good fix that reported a speed. */
  lastSpeedAt: number;
  speedStreak: Streak | null;
  displacementAnchor: MeasuredFix | null;
  climbAnchor: { heightM: number; measuredAt: number } | null;
}

export function createMotionDetection(): MotionDetection {
  return { lastSpeedAt: 0, speedStreak: null, displacementAnchor: null, climbAnchor: null };
}

export function isSelfPropelled(activity: Activity): boolean {
  return activity === 'walking' || activity === 'running' || activity === 'cycling';
}

export function detectHorizontalMotion(
  detection: MotionDetection,
  fix: MeasuredFix,
  speedMps: number,
): boolean {
  if (fix.hAccM <= GOOD_H_ACC_M && fix.speedMps !== null) detection.lastSpeedAt = fix.measuredAt;
  detection.speedStreak =
    speedMps > MOTION_SPEED_MPS ? extendStreak(detection.speedStreak, fix.measuredAt) : null;

  const anchor = (detection.displacementAnchor ??= fix);
  const isAnchorExpired = fix.measuredAt - anchor.measuredAt > DISPLACEMENT_WINDOW_MS;
  const isMoving =
    getStreakDurationMs(detection.speedStreak) >= MOTION_SPEED_DURATION_MS ||
    (!isAnchorExpired &&
      estimateDistanceM(anchor, fix) > MOTION_DISPLACEMENT_M + anchor.hAccM + fix.hAccM);
  if (isMoving || isAnchorExpired) detection.displacementAnchor = fix;
  return isMoving;
}

export function detectVerticalMotion(
  detection: MotionDetection,
  heightM: number,
  measuredAt: number,
): boolean {
  const anchor = detection.climbAnchor;
  const isAnchorValid = anchor !== null && measuredAt - anchor.measuredAt <= CLIMB_WINDOW_MS;
  const isMoving = isAnchorValid && Math.abs(heightM - anchor.heightM) >= MOTION_CLIMB_M;
  if (isMoving || !isAnchorValid) detection.climbAnchor = { heightM, measuredAt };
  return isMoving;
}
