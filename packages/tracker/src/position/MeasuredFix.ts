import type { Position } from '../TrackerSnapshot';

/** Fixes of this accuracy or better are taken under open sky. */
export const GOOD_H_ACC_M = 20;
/** Less accurate fixes give no position, distance or speed. */
export const USABLE_H_ACC_M = 100;

export interface UncertainPosition extends Position {
  hAccM: number;
}

/** A fix on the tracker's monotonic clock. */
export interface MeasuredFix extends UncertainPosition {
  measuredAt: number;
  speedMps: number | null;
}
