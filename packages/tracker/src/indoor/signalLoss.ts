import { MINUTE_MS } from '../durations';
import { estimateDistanceM } from '../geodesy';
import { GOOD_H_ACC_M, USABLE_H_ACC_M, type MeasuredFix } from '../position/MeasuredFix';
import type { Position } from '../TrackerSnapshot';
import { createFloorEstimate, updateFloor, type FloorEstimate } from './floors';

/** The signal is lost after `SIGNAL_TIMEOUT_MS` without a fix of this accuracy. */
const SIGNAL_H_ACC_M = 50;
/** Longer than an underpass or a GPS warm-up. */
const SIGNAL_TIMEOUT_MS = MINUTE_MS;
/** This many consecutive good fixes end the loss. A single one can come through a window. */
const RECOVERY_FIX_COUNT = 3;
/** A hiker in a gorge leaves this radius around the last signal within `ENTRANCE_TIMEOUT_MS`. */
const ENTRANCE_RADIUS_M = 50;
/** Time to leave `ENTRANCE_RADIUS_M` at 0.3 m/s, the speed of a steep climb. */
const ENTRANCE_TIMEOUT_MS = 3 * MINUTE_MS;
/** Larger than nearly every building. */
const MAX_INDOOR_TRAVEL_M = 300;
/** About 30 floors. People take the elevator for more. */
const MAX_INDOOR_WALKED_CLIMB_M = 90;
/** A larger height change between two pressure samples is an elevator ride. */
const MAX_WALKED_STEP_M = 0.6;

/** A period without GPS signal: a building, or else a forest or a gorge. */
interface SignalLoss {
  /** The time and the position of the last signal. */
  startedAt: number;
  entryPosition: Position | null;
  walkedClimbM: number;
  /** Climbed floors that can still turn out to be the slope of a gorge. */
  unconfirmedFloorCount: number;
  /** The distance or the climb is too large for a building. */
  isOutdoors: boolean;
  /** Null outdoors and without a barometer. */
  floorEstimate: FloorEstimate | null;
}

export interface SignalMonitor {
  lastSignalAt: number;
  lastSignalPosition: Position | null;
  goodFixCount: number;
  /** The height above the last good fix. By the timeout, most people are already upstairs. */
  climbSinceGoodFixM: number;
  loss: SignalLoss | null;
}

export function createSignalMonitor(now: number): SignalMonitor {
  return {
    lastSignalAt: now,
    lastSignalPosition: null,
    goodFixCount: 0,
    climbSinceGoodFixM: 0,
    loss: null,
  };
}

export function monitorFix(monitor: SignalMonitor, fix: MeasuredFix, now: number): void {
  if (fix.hAccM <= SIGNAL_H_ACC_M) {
    monitor.lastSignalAt = now;
    monitor.lastSignalPosition = fix;
  }
  if (fix.hAccM <= GOOD_H_ACC_M) {
    monitor.goodFixCount += 1;
    monitor.climbSinceGoodFixM = 0;
    if (monitor.goodFixCount >= RECOVERY_FIX_COUNT) monitor.loss = null;
  } else {
    monitor.goodFixCount = 0;
  }

  const { loss } = monitor;
  if (!loss || fix.hAccM > USABLE_H_ACC_M) return;
  loss.entryPosition ??= fix;
  if (estimateDistanceM(loss.entryPosition, fix) > MAX_INDOOR_TRAVEL_M) markOutdoors(loss);
}

/** Takes a barometric height change. Returns the change of the settled floor. */
export function monitorClimb(
  monitor: SignalMonitor,
  climbM: number,
  floorHeightM: number,
  now: number,
): number {
  monitor.climbSinceGoodFixM += climbM;
  const { loss } = monitor;
  if (!loss || loss.isOutdoors) return 0;
  if (!loss.floorEstimate) {
    loss.floorEstimate = createFloorEstimate(monitor.climbSinceGoodFixM, floorHeightM, now);
    return 0;
  }

  if (Math.abs(climbM) <= MAX_WALKED_STEP_M) loss.walkedClimbM += climbM;
  if (Math.abs(loss.walkedClimbM) > MAX_INDOOR_WALKED_CLIMB_M) {
    markOutdoors(loss);
    return 0;
  }
  const floorChange = updateFloor(loss.floorEstimate, climbM, floorHeightM, now);
  loss.unconfirmedFloorCount += Math.max(0, floorChange);
  return floorChange;
}

/** Returns the floors to add to the total. They are withheld until `position` shows a building. */
export function confirmFloorsClimbed(monitor: SignalMonitor, position: MeasuredFix | null): number {
  const { loss } = monitor;
  if (!loss || loss.isOutdoors || loss.unconfirmedFloorCount === 0) return 0;
  if (position && !indicatesBuilding(position, loss)) return 0;
  const floorCount = loss.unconfirmedFloorCount;
  loss.unconfirmedFloorCount = 0;
  return floorCount;
}

export function detectSignalLoss(monitor: SignalMonitor, now: number): void {
  if (monitor.loss || now - monitor.lastSignalAt < SIGNAL_TIMEOUT_MS) return;
  monitor.goodFixCount = 0;
  monitor.loss = {
    startedAt: monitor.lastSignalAt,
    entryPosition: monitor.lastSignalPosition,
    walkedClimbM: 0,
    unconfirmedFloorCount: 0,
    isOutdoors: false,
    floorEstimate: null,
  };
}

/** The user stayed near the entrance or returned to it, or no fix arrived since entering. */
function indicatesBuilding(position: MeasuredFix, loss: SignalLoss): boolean {
  const isConclusive =
    position.hAccM <= SIGNAL_H_ACC_M || position.measuredAt - loss.startedAt >= ENTRANCE_TIMEOUT_MS;
  return (
    isConclusive && estimateDistanceM(loss.entryPosition ?? position, position) <= ENTRANCE_RADIUS_M
  );
}

function markOutdoors(loss: SignalLoss): void {
  loss.isOutdoors = true;
  loss.floorEstimate = null;
}
