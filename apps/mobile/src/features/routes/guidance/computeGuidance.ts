import type { Position } from '@hiking/tracker';

import type { RouteIndex } from '../geometry/RouteIndex';
import { hasArrived, type RouteProgress } from './updateRouteProgress';
import type { RouteStatus } from './updateRouteStatus';

/** Far enough that GPS noise barely turns the bearing, near enough to follow the trail's bends. */
const LOOKAHEAD_DISTANCE_M = 50;

export interface Guidance {
  phase: RouteStatus['phase'] | 'arrived';
  progressM: number;
  remainingDistanceM: number;
  /** Null when the route has no altitudes. */
  remainingAscentM: number | null;
  remainingDescentM: number | null;
  /** The distance from the route, or null before the first fix. */
  offsetM: number | null;
  /** Where to head: a point ahead on the route, or the closest point when away from it. */
  target: Position;
}

export function computeGuidance(index: RouteIndex, progress: RouteProgress): Guidance {
  const { progressM, nearest, status } = progress;
  const { distanceM, ascentM, descentM } = index.totals;
  const location = index.getLocationAt(progressM);
  const lookaheadM = LOOKAHEAD_DISTANCE_M + index.toleranceM;
  const targetProgressM =
    status.phase === 'onRoute' ? progressM + lookaheadM : (nearest?.progressM ?? 0);
  return {
    phase: hasArrived(index, progress) ? 'arrived' : status.phase,
    progressM,
    remainingDistanceM: distanceM - progressM,
    remainingAscentM: ascentM === null ? null : ascentM - location.ascentM,
    remainingDescentM: descentM === null ? null : descentM - location.descentM,
    offsetM: nearest?.offsetM ?? null,
    target: index.getLocationAt(targetProgressM),
  };
}
