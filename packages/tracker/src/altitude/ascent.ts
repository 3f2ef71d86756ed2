/** A change of direction counts once it reaches this height. */
const BAROMETER_HYSTERESIS_M = 3;
/** Smoothed GPS altitude still wanders by several meters. */
const GPS_HYSTERESIS_M = 12;

/** Sums climbs with hysteresis. After a reversal, the total follows the extreme. */
export interface AscentCounter {
  direction: 'up' | 'down' | null;
  /** The height above the lowest point since the last counted ascent. */
  riseM: number;
  /** The height below the highest point since the last counted descent. */
  fallM: number;
}

export function createAscentCounter(): AscentCounter {
  return { direction: null, riseM: 0, fallM: 0 };
}

/** Returns the ascent (positive) or descent (negative) that `climbM` confirms. */
export function countClimbM(counter: AscentCounter, climbM: number, isBarometric: boolean): number {
  const hysteresisM = isBarometric ? BAROMETER_HYSTERESIS_M : GPS_HYSTERESIS_M;
  const { direction } = counter;
  // In the current direction, the value is negative until the last extreme is passed again.
  const riseM = counter.riseM + climbM;
  const fallM = counter.fallM - climbM;

  if (direction === 'up' ? riseM > 0 : riseM >= hysteresisM) {
    Object.assign(counter, { direction: 'up', riseM: 0, fallM: 0 });
    return riseM;
  }
  if (direction === 'down' ? fallM > 0 : fallM >= hysteresisM) {
    Object.assign(counter, { direction: 'down', riseM: 0, fallM: 0 });
    return -fallM;
  }
  counter.riseM = direction === 'up' ? riseM : Math.max(0, riseM);
  counter.fallM = direction === 'down' ? fallM : Math.max(0, fallM);
  return 0;
}
