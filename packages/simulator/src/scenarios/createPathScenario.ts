import { DEFAULT_START, type PathPoint, type Scenario } from './Scenario';

/** A walk along a polyline with elevations, from its first point, at a hiker's speed. */
export function createPathScenario(points: readonly PathPoint[], t = DEFAULT_START.t): Scenario {
  return { start: { ...points[0], t }, legs: [{ type: 'path', points }] };
}
