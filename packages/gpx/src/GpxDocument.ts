export interface GpxPoint {
  lat: number;
  lon: number;
  /** Altitude above mean sea level: the `ele` element. */
  altM: number | null;
  /** Unix time in ms: the `time` element. */
  t: number | null;
}

export interface GpxWaypoint extends GpxPoint {
  name: string | null;
}

export interface GpxTrack {
  name: string | null;
  segments: Iterable<Iterable<GpxPoint>>;
}

/** The writer iterates each collection once, in order, so a generator can load tracks lazily. */
export interface GpxDocument {
  tracks?: Iterable<GpxTrack>;
  waypoints?: Iterable<GpxWaypoint>;
  /** Whether a barometer contributed to the altitudes. */
  usedBarometer?: boolean;
}
