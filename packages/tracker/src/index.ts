export type * from './Tracker';
export type * from './TrackerEvent';
export type * from './TrackerOutput';
export type * from './TrackerSnapshot';
export { DEFAULT_TRACKER_CONFIGURATION } from './configuration';
export { convertPressureToAltitudeM } from './convertPressureToAltitudeM';
export {
  computeBearingDeg,
  computeDistanceM,
  estimateDistanceM,
  normalizeLongitude,
} from './geodesy';
export {
  CALIBRATION_ALTITUDE_RANGE_M,
  FLOOR_HEIGHT_RANGE_M,
  isInRange,
  STATIONARY_TIMEOUT_RANGE_MIN,
} from './ranges';
export { addTotals, subtractTotals, ZERO_TOTALS } from './totals';
export { groupSegments, startsSegmentGroup, type SegmentGroup } from './groupSegments';
export { createTracker } from './createTracker';
