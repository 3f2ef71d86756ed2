import type { RecordedFootprint, RecordedPoint } from '@hiking/tracker';

export interface Footprint extends RecordedFootprint {
  /** UUID. */
  id: string;
  name: string | null;
}

export interface TrackPoint extends RecordedPoint {
  /** `footprintId:pointIndex`. */
  id: string;
  footprintId: string;
}
