import type { TrackingState } from './TrackerSnapshot';

/** Sums over all samples, including the samples that are not saved as points. */
export interface Totals {
  distanceM: number;
  ascentM: number;
  descentM: number;
  movingTimeMs: number;
  floorsClimbed: number;
}

export type SegmentStartReason =
  'footprintStart' | 'timeGap' | 'pause' | 'vehicle' | 'positionJump' | 'clockChange';

/** A track point before storage assigns its identifiers. */
export interface RecordedPoint {
  /** Zero-based index within the footprint. */
  pointIndex: number;
  t: number;
  lat: number;
  lon: number;
  hAccM: number;
  /** Fused altitude above mean sea level. */
  altM: number;
  gpsAltM: number | null;
  pressureHPa: number | null;
  speedMps: number | null;
  mode: 'outdoor' | 'indoor';
  floor: number | null;
  segmentIndex: number;
  /** Set on the first point of each segment only. */
  segmentStartReason: SegmentStartReason | null;
  /** The footprint's totals up to this point, so that the totals of a range are a subtraction. */
  cumulative: Totals;
}

/** The summary of one local date, before storage assigns its identifier and name. */
export interface RecordedFootprint extends Totals {
  /** Local date as YYYY-MM-DD. */
  date: string;
  /** UTC offset at `startedAt`, so that displayed times do not shift after travel. */
  utcOffsetMin: number;
  startedAt: number;
  /** Time of the latest recorded movement. Never before `startedAt`. */
  endedAt: number;
  peakM: number;
  /** Also the next `pointIndex`. */
  pointCount: number;
  /** Also the next `segmentIndex`. */
  segmentCount: number;
  usedBarometer: boolean;
}

/**
 * A change that must be stored. The caller commits the outputs of an event and the tracker state
 * in one transaction. Outputs are copies: later events do not modify them.
 */
export type TrackerOutput =
  | { type: 'pointSaved'; point: RecordedPoint; footprint: RecordedFootprint }
  | { type: 'footprintUpdated'; footprint: RecordedFootprint }
  /** Add `deltaM` to `altM` of the footprint's points from `firstPointIndex` on. */
  | {
      type: 'altitudeCorrected';
      footprint: RecordedFootprint;
      firstPointIndex: number;
      deltaM: number;
    }
  | { type: 'trackingStateChanged'; trackingState: TrackingState }
  | { type: 'altitudeCalibrated'; manualAltOffsetM: number }
  | { type: 'floorHeightCalibrated'; floorHeightM: number }
  /** Only the tracker state changed. */
  | { type: 'checkpoint' };
