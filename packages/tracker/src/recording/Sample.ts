import type { UncertainPosition } from '../position/MeasuredFix';

/** The movement since the previous sample. */
interface Movement {
  distanceM: number;
  /** Signed, before hysteresis. */
  climbM: number;
  /** The change of the settled floor. */
  floorChange: number;
  floorsClimbed: number;
}

export const NO_MOVEMENT: Readonly<Movement> = {
  distanceM: 0,
  climbM: 0,
  floorChange: 0,
  floorsClimbed: 0,
};

export interface MeasuredMovement extends Movement {
  measuredAt: number;
}

/** The filtered result of one fix or pressure reading: a candidate for a point. */
export interface Sample extends Movement {
  /** Phone time. */
  t: number;
  /** Null when the position or the altitude is not current, so that no point can be saved. */
  position: UncertainPosition | null;
  /** 0 while no sensor has given an altitude. Initialization corrects it later. */
  altM: number;
  isBarometric: boolean;
  hysteresisM: number;
  /** The factor that `climbM` includes. */
  temperatureScale: number;
  gpsAltM: number | null;
  pressureHPa: number | null;
  speedMps: number | null;
  floor: number | null;
  /** The activity reports motion that GPS cannot measure. */
  isMovingWithoutSignal: boolean;
}
