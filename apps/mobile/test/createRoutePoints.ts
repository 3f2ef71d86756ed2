import { DEFAULT_START, offsetPosition } from '@hiking/simulator';
import { estimateDistanceM } from '@hiking/tracker';

/** Meters east of, north of and above `DEFAULT_START`. */
export type Offset = [eastM: number, northM: number, upM?: number];

export function createRoutePoints(...offsets: Offset[]) {
  return offsets.map(([eastM, northM, upM = 0]) => ({
    ...offsetPosition(DEFAULT_START, eastM, northM),
    altM: DEFAULT_START.altM + upM,
  }));
}

/** Connects `offsets` with a point every 50 m or less, as a route planner does. */
export function createDetailedRoute(...offsets: Offset[]) {
  return createRoutePoints(...offsets).flatMap((end, index, corners) => {
    const start = corners[index - 1];
    if (!start) return [end];
    const stepCount = Math.ceil(estimateDistanceM(start, end) / 50);
    return Array.from({ length: stepCount }, (_, stepIndex) => {
      const interpolate = (key: keyof typeof end) =>
        start[key] + ((end[key] - start[key]) * (stepIndex + 1)) / stepCount;
      return { lat: interpolate('lat'), lon: interpolate('lon'), altM: interpolate('altM') };
    });
  });
}
