import { DEFAULT_START, offsetPosition } from '@hiking/simulator';

/** Meters east of, north of and above `DEFAULT_START`. */
export type Offset = [eastM: number, northM: number, upM?: number];

export function createRoutePoints(...offsets: Offset[]) {
  return offsets.map(([eastM, northM, upM = 0]) => ({
    ...offsetPosition(DEFAULT_START, eastM, northM),
    altM: DEFAULT_START.altM + upM,
  }));
}
