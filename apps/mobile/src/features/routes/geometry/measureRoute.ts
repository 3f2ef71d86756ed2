import { estimateDistanceM, type Position } from '@hiking/tracker';

import type { RoutePoint, RouteSegments, RouteTotals } from '../../../storage/Route';
import { ClimbCounter } from './ClimbCounter';

/**
 * Closer points are skipped. They are mostly GPS noise recorded during rests, and without them the
 * cost of matching does not depend on how densely a route was recorded.
 */
const MIN_VERTEX_SPACING_M = 10;
/** Summing a phone's GPS altitudes at every vertex can overstate the ascent by half. */
const MIN_ALTITUDE_SPACING_M = 80;
/** A longer gap between two segments, such as a cable car ride, is not part of the route. */
const MAX_JOINED_GAP_M = 200;

/** `progressM`, `ascentM` and `descentM` are cumulative from the start of the route. */
export interface RouteLocation extends Position {
  progressM: number;
  ascentM: number;
  descentM: number;
}

export interface RouteVertex extends RoutePoint, RouteLocation {
  /** Increments at each gap in the route. */
  segmentIndex: number;
}

export interface MeasuredRoute {
  /** In walking order. */
  vertices: readonly RouteVertex[];
  totals: RouteTotals;
}

export function measureRoute(segments: RouteSegments, isReversed: boolean = false): MeasuredRoute {
  const vertices: RouteVertex[] = [];
  const generator = generateVertices(isReversed ? reverseSegments(segments) : segments);
  for (let step = generator.next(); ; step = generator.next()) {
    if (step.done) return { vertices, totals: step.value };
    vertices.push(step.value);
  }
}

/** Yields the vertices of `measureRoute` one at a time, and returns its totals. */
export function* generateVertices(
  segments: RouteSegments,
): Generator<RouteVertex, RouteTotals, void> {
  const climbs = new ClimbCounter();
  let progressM = 0;
  let lastAltitudeProgressM: number | null = null;

  for (const [segmentIndex, points] of joinSegments(segments).entries()) {
    let previousPoint: RoutePoint | null = null;
    climbs.startSeries();
    for (const point of points) {
      const lengthM = estimateDistanceM(previousPoint ?? point, point);
      const isEndpoint = point === points[0] || point === points.at(-1);
      if (lengthM < MIN_VERTEX_SPACING_M && !isEndpoint) continue;
      progressM += lengthM;
      previousPoint = point;

      const { lat, lon, altM } = point;
      const altitudeSpacingM = progressM - (lastAltitudeProgressM ?? -Infinity);
      if (altM !== null && (altitudeSpacingM >= MIN_ALTITUDE_SPACING_M || isEndpoint)) {
        climbs.addAltitude(altM);
        lastAltitudeProgressM = progressM;
      }
      const { ascentM, descentM } = climbs;
      yield { lat, lon, altM, segmentIndex, progressM, ascentM, descentM };
    }
  }

  return lastAltitudeProgressM === null
    ? { distanceM: progressM, ascentM: null, descentM: null }
    : { distanceM: progressM, ascentM: climbs.ascentM, descentM: climbs.descentM };
}

function reverseSegments(segments: RouteSegments): RouteSegments {
  return segments.map((points) => [...points].reverse()).reverse();
}

/** Concatenates segments across short gaps, and drops isolated points. */
function joinSegments(segments: RouteSegments): RouteSegments {
  const runs: RoutePoint[][] = [];
  let run: RoutePoint[] = [];
  for (const points of segments) {
    const [firstPoint] = points;
    if (!firstPoint) continue;
    const lastPoint = run.at(-1);
    const gapM = lastPoint ? estimateDistanceM(lastPoint, firstPoint) : Infinity;
    if (gapM > MAX_JOINED_GAP_M) {
      run = [];
      runs.push(run);
    }
    for (const point of points) run.push(point);
  }
  return runs.filter((points) => points.length >= 2);
}
