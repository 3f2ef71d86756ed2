import type { SqlDatabase } from '../platform/database/SqlDatabase';
import { parseSegments, type RouteSegments, serializeSegments } from './Route';

/** Holds its own copy of the points, because today's footprint grows while it is followed. */
export interface FollowedRoute {
  /** The imported route, or null when the points come from a footprint. */
  routeId: string | null;
  name: string;
  /** Whether the hiker walks from the last point of `segments` to the first. */
  isReversed: boolean;
  segments: RouteSegments;
}

interface FollowedRouteRow extends Pick<FollowedRoute, 'routeId' | 'name'> {
  isReversed: number;
  segmentsJson: string;
  serializedState: string;
}

/** What the hiker navigates by: at most one route and at most one waypoint. */
export class NavigationRepository {
  constructor(private readonly database: SqlDatabase) {}

  loadFollowedRoute(): { route: FollowedRoute; serializedState: string } | null {
    const sql = `SELECT routeId, name, isReversed, segmentsJson, json AS serializedState
      FROM followedRoute JOIN navigationState USING (id)`;
    const [row] = this.database.getAllSync<FollowedRouteRow>(sql, []);
    if (!row) return null;
    const { routeId, name, isReversed, segmentsJson, serializedState } = row;
    const segments = parseSegments(segmentsJson);
    return { route: { routeId, name, isReversed: isReversed === 1, segments }, serializedState };
  }

  /** Replaces both the followed route and the target waypoint. */
  saveFollowedRoute(route: FollowedRoute, serializedState: string): void {
    this.database.withTransactionSync(() => {
      this.database.runSync(
        `REPLACE INTO followedRoute (id, routeId, name, isReversed, segmentsJson)
          VALUES (1, ?, ?, ?, ?)`,
        [route.routeId, route.name, Number(route.isReversed), serializeSegments(route.segments)],
      );
      this.saveState(serializedState);
      this.deleteTargetWaypoint();
    });
  }

  saveState(serializedState: string): void {
    this.database.runSync('REPLACE INTO navigationState (id, json) VALUES (1, ?)', [
      serializedState,
    ]);
  }

  deleteFollowedRoute(): void {
    this.database.execSync('DELETE FROM followedRoute');
  }

  loadTargetWaypointId(): string | null {
    const sql = 'SELECT waypointId FROM targetWaypoint';
    return this.database.getAllSync<{ waypointId: string }>(sql, [])[0]?.waypointId ?? null;
  }

  saveTargetWaypointId(waypointId: string): void {
    this.database.runSync('REPLACE INTO targetWaypoint (id, waypointId) VALUES (1, ?)', [
      waypointId,
    ]);
  }

  deleteTargetWaypoint(): void {
    this.database.execSync('DELETE FROM targetWaypoint');
  }
}
