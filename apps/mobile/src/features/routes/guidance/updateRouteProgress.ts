import { estimateDistanceM, type Fix, type Position } from '@hiking/tracker';

import type { RouteIndex, RouteProjection } from '../geometry/RouteIndex';
import { type Hypothesis, matchFix } from './matchFix';
import {
  INITIAL_ROUTE_STATUS,
  isClearlyOffRoute,
  type RouteStatus,
  updateRouteStatus,
} from './updateRouteStatus';

/** Added to the fix's accuracy. It must exceed the off-route distance. */
const SEARCH_RADIUS_M = 80;
/** Over a shorter step, GPS noise hides the direction of travel. */
const MIN_STEP_M = 15;
const ARRIVAL_DISTANCE_M = 30;

/** Plain serializable data. */
export interface RouteProgress {
  /** The distance along the route. It keeps its value while the hiker is off the route. */
  progressM: number;
  /** The closest point of the route, or null before the first fix. */
  nearest: RouteProjection | null;
  status: RouteStatus;
  /** The last completed step of matching. The same object until the next step. */
  step: { position: Position | null; hypotheses: readonly Hypothesis[] };
}

/**
 * Of several passes at the first fix, the one closest to `expectedProgressM` is chosen. With the
 * default, that is a loop's start and not its end.
 */
export function createRouteProgress(expectedProgressM: number = 0): RouteProgress {
  return {
    progressM: 0,
    nearest: null,
    status: INITIAL_ROUTE_STATUS,
    step: { position: null, hypotheses: [{ progressM: expectedProgressM, cost: 0 }] },
  };
}

export function updateRouteProgress(
  index: RouteIndex,
  progress: RouteProgress,
  fix: Pick<Fix, 't' | 'lat' | 'lon' | 'hAccM'>,
): RouteProgress {
  const uncertaintyM = fix.hAccM + index.toleranceM;
  const passes = index.findPasses(fix, SEARCH_RADIUS_M + uncertaintyM);
  const nearest = passes[0] ?? index.findNearestProjection(fix);
  const excessOffsetM = nearest.offsetM - index.toleranceM;
  const status = updateRouteStatus(progress.status, excessOffsetM, fix);
  if (isClearlyOffRoute(excessOffsetM, fix.hAccM)) return { ...progress, nearest, status };

  const { step } = progress;
  const position = { lat: fix.lat, lon: fix.lon };
  const travelledM = step.position ? estimateDistanceM(step.position, position) : MIN_STEP_M;
  const hypotheses = matchFix(passes, step.hypotheses, uncertaintyM, travelledM);
  return {
    progressM: hypotheses[0]?.progressM ?? progress.progressM,
    nearest,
    status,
    step: travelledM >= MIN_STEP_M ? { position, hypotheses } : step,
  };
}

export function hasArrived(index: RouteIndex, { progressM, status }: RouteProgress): boolean {
  const remainingDistanceM = index.totals.distanceM - progressM;
  return status.phase !== 'approaching' && remainingDistanceM <= ARRIVAL_DISTANCE_M;
}

/** Walking on from the end of the route is not a wrong turn. */
export function isOffRoute(index: RouteIndex, progress: RouteProgress): boolean {
  return progress.status.phase === 'offRoute' && !hasArrived(index, progress);
}
