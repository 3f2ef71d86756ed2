export type Activity = 'stationary' | 'walking' | 'running' | 'cycling' | 'automotive' | 'unknown';

export type ActivityConfidence = 'low' | 'medium' | 'high';

interface EventTimes {
  /** Measurement time in Unix ms. Points store this time. */
  t: number;
  /** The phone's clock at delivery, in Unix ms. Deadlines use this time. Defaults to `t`. */
  receivedAt?: number;
}

export interface LocationEvent extends EventTimes {
  type: 'location';
  lat: number;
  lon: number;
  hAccM: number | null;
  /** Altitude above mean sea level. */
  gpsAltM: number | null;
  vAccM: number | null;
  speedMps: number | null;
}

export interface PressureEvent extends EventTimes {
  type: 'pressure';
  pressureHPa: number;
}

/** Sent when the activity changes. No event means that it is unchanged. */
export interface ActivityEvent extends EventTimes {
  type: 'activity';
  activity: Activity;
  confidence: ActivityConfidence;
}

/** Supplies the time while the sensors are silent. */
export interface TickEvent extends EventTimes {
  type: 'tick';
}

export type SensorEvent = LocationEvent | PressureEvent | ActivityEvent | TickEvent;

/** The Start now, Pause and Resume buttons. */
export interface ControlEvent extends EventTimes {
  type: 'start' | 'pause' | 'resume';
}

/** The user entered the current elevation above mean sea level. */
export interface CalibrationEvent extends EventTimes {
  type: 'calibration';
  altM: number;
}

/** The user entered the current floor, relative to the entry floor. */
export interface FloorCalibrationEvent extends EventTimes {
  type: 'floorCalibration';
  floor: number;
}

/**
 * All or part of the stored footprint of `date` was deleted or replaced. The tracker discards its
 * copy, and its next point continues from whatever `findFootprint` returns.
 */
export interface FootprintDeletedEvent extends EventTimes {
  type: 'footprintDeleted';
  date: string;
}

export interface TrackerConfiguration {
  /** IANA name, such as `Europe/Zurich`. */
  timeZone: string;
  stationaryTimeoutMin: number;
  floorHeightM: number;
  hasBarometer: boolean;
  hasMotionActivity: boolean;
  /** `none` also covers approximate location and disabled location services. */
  locationAccess: 'none' | 'foreground' | 'always';
  isForeground: boolean;
  /** A visible screen shows the live position. */
  isPositionDisplayed: boolean;
  /** A team room needs the position, also in the background. */
  isPositionShared: boolean;
}

export interface ConfigurationEvent extends EventTimes {
  type: 'configuration';
  /** Omitted fields keep their values. */
  configuration: Partial<TrackerConfiguration>;
}

export type TrackerEvent =
  | SensorEvent
  | ControlEvent
  | CalibrationEvent
  | FloorCalibrationEvent
  | FootprintDeletedEvent
  | ConfigurationEvent;
