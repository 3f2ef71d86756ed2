import type { Fix } from '@hiking/tracker';

export const OFF_ROUTE_DISTANCE_M = 50;
/** Smaller than `OFF_ROUTE_DISTANCE_M`, so that walking along that limit raises one alert. */
const ON_ROUTE_DISTANCE_M = 30;
/** The confirmation period starts here, so that it has usually passed at `OFF_ROUTE_DISTANCE_M`. */
const DEVIATION_DISTANCE_M = 40;
/** Outlasts a short burst of reflected fixes. */
const OFF_ROUTE_CONFIRMATION_MS = 8000;

export interface RouteStatus {
  /** `approaching` lasts until the route is first reached. */
  phase: 'approaching' | 'onRoute' | 'offRoute';
  /** The time of the first of the consecutive fixes clearly beyond `DEVIATION_DISTANCE_M`. */
  deviatedAt: number | null;
}

export const INITIAL_ROUTE_STATUS: RouteStatus = { phase: 'approaching', deviatedAt: null };

/** Whether the fix's whole accuracy circle lies beyond the off-route distance. */
export function isClearlyOffRoute(offsetM: number, hAccM: number): boolean {
  return offsetM - hAccM > OFF_ROUTE_DISTANCE_M;
}

/** `offsetM` is the distance between the fix and the route, less the route's tolerance. */
export function updateRouteStatus(
  status: RouteStatus,
  offsetM: number,
  { t, hAccM }: Pick<Fix, 't' | 'hAccM'>,
): RouteStatus {
  if (status.phase !== 'onRoute') {
    // An inaccurate fix can land on the route by chance.
    const isClearlyOnRoute = offsetM <= ON_ROUTE_DISTANCE_M && hAccM <= OFF_ROUTE_DISTANCE_M;
    return isClearlyOnRoute ? { phase: 'onRoute', deviatedAt: null } : status;
  }
  if (offsetM - hAccM <= DEVIATION_DISTANCE_M) return { phase: 'onRoute', deviatedAt: null };

  // The minimum covers a clock that steps back.
  const deviatedAt = Math.min(status.deviatedAt ?? t, t);
  return isClearlyOffRoute(offsetM, hAccM) && t - deviatedAt >= OFF_ROUTE_CONFIRMATION_MS
    ? { phase: 'offRoute', deviatedAt: null }
    : { phase: 'onRoute', deviatedAt };
}
