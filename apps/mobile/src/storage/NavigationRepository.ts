import type { SqlDatabase } from '../platform/database/SqlDatabase';
import type { RouteTotals } from './Route';
import { copyToBuffer } from './RouteSegmentsBlob';

/** Identifies a segment group. Its point indexes change when an earlier group is deleted. */
export interface WalkReference {
  footprintId: string;
  /** The time of the first point. */
  startedAt: number;
}

/** What a followed route is a copy of. Deleting the source also deletes the copy. */
export interface RouteSource {
  name: string;
  /** The imported route, or null when the points come from `walks`. */
  routeId: string | null;
  walks?: readonly WalkReference[];
}

/** A route as `RouteIndex` holds it in memory, so that a launch neither measures nor indexes it. */
export interface PackedRoute {
  totals: RouteTotals;
  vertexBuffer: ArrayBufferLike;
  treeBuffer: ArrayBufferLike;
}

interface FollowedRoute {
  source: RouteSource;
  packedRoute: PackedRoute;
  serializedState: string;
}

interface FollowedRouteRow extends Pick<RouteSource, 'routeId' | 'name'>, RouteTotals {
  vertices: Uint8Array;
  tree: Uint8Array;
  serializedState: string;
}

/** What the hiker navigates by: at most one route and at most one waypoint. */
export class NavigationRepository {
  constructor(private readonly database: SqlDatabase) {}

  hasFollowedRoute(): boolean {
    return this.database.getAllSync('SELECT id FROM followedRoute', []).length > 0;
  }

  loadFollowedRoute(): FollowedRoute | null {
    const [row] = this.database.getAllSync<FollowedRouteRow>(
      `SELECT routeId, name, distanceM, ascentM, descentM, vertices, tree, json AS serializedState
        FROM followedRoute JOIN navigationState USING (id)`,
      [],
    );
    if (!row) return null;
    const { routeId, name, vertices, tree, serializedState, ...totals } = row;
    const walks = this.database.getAllSync<WalkReference>(
      'SELECT footprintId, startedAt FROM followedWalks',
      [],
    );
    return {
      source: { routeId, name, walks },
      packedRoute: { totals, vertexBuffer: copyToBuffer(vertices), treeBuffer: copyToBuffer(tree) },
      serializedState,
    };
  }

  /** Replaces both the followed route and the target waypoint. */
  saveFollowedRoute({ source, packedRoute, serializedState }: FollowedRoute): void {
    const { routeId, name, walks = [] } = source;
    const { distanceM, ascentM, descentM } = packedRoute.totals;
    const vertices = new Uint8Array(packedRoute.vertexBuffer);
    const tree = new Uint8Array(packedRoute.treeBuffer);
    this.database.withTransactionSync(() => {
      this.deleteFollowedRoute();
      this.deleteTargetWaypoint();
      this.database.runSync(
        `INSERT INTO followedRoute (id, routeId, name, distanceM, ascentM, descentM, vertices, tree)
          VALUES (1, ?, ?, ?, ?, ?, ?, ?)`,
        [routeId, name, distanceM, ascentM, descentM, vertices, tree],
      );
      for (const { footprintId, startedAt } of walks) {
        this.database.runSync(
          'INSERT INTO followedWalks (followedRouteId, footprintId, startedAt) VALUES (1, ?, ?)',
          [footprintId, startedAt],
        );
      }
      this.saveState(serializedState);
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

  /** Deletes the followed route if it is a copy of a walk that is no longer stored. */
  deleteOrphanedRoute(): void {
    this.database.execSync(`DELETE FROM followedRoute WHERE id IN (
      SELECT followedRouteId FROM followedWalks AS walk WHERE NOT EXISTS (
        SELECT 1 FROM trackPoints WHERE footprintId = walk.footprintId AND t = walk.startedAt
      )
    )`);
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
