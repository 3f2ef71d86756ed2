import type { GpxPoint, GpxWaypoint } from './GpxDocument';

/** A `trk`, or an `rte` as one segment. */
export interface GpxPath {
  name: string | null;
  segments: GpxPoint[][];
}

/** The result of reading a file, in document order. */
export interface GpxContent {
  name: string | null;
  tracks: GpxPath[];
  routes: GpxPath[];
  waypoints: GpxWaypoint[];
}
