import { type Fix, groupSegments, type Totals, ZERO_TOTALS } from '@hiking/tracker';
import { action, computed, makeObservable, observableRef, reaction } from 'mobx';

import type { CoreServices } from '../../CoreServices';
import type { RouteSource } from '../../storage/NavigationRepository';
import type { RouteSegments } from '../../storage/Route';
import { splitSegments } from '../../storage/splitSegments';
import { UserFacingError } from '../../ui/UserFacingError';
import type { CompassTarget } from '../compass/CompassStore';
import type { WaypointStore } from '../waypoints/WaypointStore';
import { PHASE_LABELS } from './describeGuidance';
import { findBacktrackWalks } from './findBacktrackWalks';
import { indexRoute } from './geometry/indexRoute';
import { measureRoute, type RouteVertex } from './geometry/measureRoute';
import { RouteIndex } from './geometry/RouteIndex';
import { getCurrentFix } from './getCurrentFix';
import { computeGuidance, type Guidance } from './guidance/computeGuidance';
import { estimateWalkingTimeMs } from './guidance/estimateWalkingTimeMs';
import {
  createRouteProgress,
  type RouteProgress,
  updateRouteProgress,
} from './guidance/updateRouteProgress';
import type { RouteStore } from './RouteStore';

/** From farther away, the hiker probably drives to the route, at a time that is unknown. */
const MAX_APPROACH_WALK_M = 2000;
/** Reversing a loop before this much progress means walking it the other way, not turning back. */
const MIN_TURNAROUND_PROGRESS_M = 100;

interface NavigationDependencies extends Pick<
  CoreServices,
  'footprints' | 'platform' | 'storage' | 'time' | 'tracking'
> {
  routes: RouteStore;
  waypoints: WaypointStore;
}

export interface RouteToFollow extends RouteSource {
  segments: RouteSegments;
  /** Whether the hiker walks from the last point of `segments` to the first. */
  isReversed: boolean;
}

interface Session {
  source: RouteSource;
  index: RouteIndex;
}

/** Follows one route. It matches every fix, also in the background, and resumes after a restart. */
export class NavigationStore {
  session: Session | null = null;
  progress: RouteProgress = createRouteProgress();

  constructor(private readonly dependencies: NavigationDependencies) {
    makeObservable<this, 'currentWalkTotals' | 'processFix'>(this, {
      session: observableRef,
      progress: observableRef,
      routeName: computed,
      guidance: computed,
      arrivalTimeMs: computed,
      compassTarget: computed,
      currentWalkTotals: computed,
      followRoute: action,
      reloadNavigation: action,
      processFix: action,
    });
    this.reloadNavigation();

    const { footprints, routes, storage, tracking } = dependencies;
    reaction(
      () => this.session && tracking.lastFix,
      () => this.processFix(getCurrentFix(dependencies)),
    );
    // Storage deletes the followed route together with its source.
    reaction(
      () => this.session && [routes.routes, footprints.revision],
      () => {
        if (!storage.navigation.hasFollowedRoute()) this.reloadNavigation();
      },
    );
  }

  get routeName(): string | null {
    if (!this.session) return null;
    const { routeId, name } = this.session.source;
    return this.dependencies.routes.findRoute(routeId)?.name ?? name;
  }

  /** The same array for as long as the route is followed in one direction. */
  get routePoints(): readonly RouteVertex[] | null {
    return this.session?.index.getVertices() ?? null;
  }

  get guidance(): Guidance | null {
    return this.session && computeGuidance(this.session.index, this.progress);
  }

  /** Unix time in ms at which the hiker reaches the end of the route, without further breaks. */
  get arrivalTimeMs(): number | null {
    if (!this.guidance) return null;
    const { phase, offsetM, remainingDistanceM, remainingAscentM, remainingDescentM } =
      this.guidance;
    if (phase === 'arrived' || offsetM === null || offsetM > MAX_APPROACH_WALK_M) return null;
    const remaining = {
      distanceM: remainingDistanceM + (phase === 'onRoute' ? 0 : offsetM),
      ascentM: remainingAscentM ?? 0,
      descentM: remainingDescentM ?? 0,
    };
    return this.dependencies.time.nowMs + estimateWalkingTimeMs(remaining, this.currentWalkTotals);
  }

  /** A waypoint takes precedence, so that a detour to water does not end the route. */
  get compassTarget(): CompassTarget | null {
    const waypoint = this.dependencies.waypoints.target;
    if (waypoint) return { kind: 'waypoint', name: waypoint.name, position: waypoint };
    if (!this.guidance || this.routeName === null) return null;
    const { phase, remainingDistanceM, target } = this.guidance;
    return {
      kind: 'route',
      name: this.routeName,
      position: target,
      distanceM: phase === 'onRoute' ? remainingDistanceM : undefined,
      note: PHASE_LABELS[phase],
    };
  }

  /**
   * Replaces the followed route and the target waypoint. Where the route passes the hiker more than
   * once, it is joined closest to `expectedFraction` of its length.
   */
  followRoute(
    { segments, isReversed, ...source }: RouteToFollow,
    expectedFraction: number = 0,
  ): void {
    const { storage, waypoints } = this.dependencies;
    const measuredRoute = measureRoute(segments, isReversed);
    if (measuredRoute.totals.distanceM === 0) {
      throw new UserFacingError('There is no track to follow yet.');
    }
    const index = indexRoute(measuredRoute);
    const progress = createRouteProgress(expectedFraction * index.totals.distanceM);
    storage.navigation.saveFollowedRoute({
      source,
      packedRoute: index.packedRoute,
      serializedState: JSON.stringify(progress),
    });
    waypoints.reloadWaypoints();
    this.session = { source, index };
    this.progress = progress;
    this.processFix(getCurrentFix(this.dependencies));
  }

  startBacktrack(): void {
    const walks = findBacktrackWalks(this.dependencies);
    const segments = walks.flatMap((walk) => walk.segments);
    // The last saved point can be up to 50 m behind the hiker.
    const fix = getCurrentFix(this.dependencies);
    if (fix) segments.push([{ lat: fix.lat, lon: fix.lon, altM: null }]);
    // Joining at the last pass skips a detour that has led back to the same position.
    this.followRoute({ routeId: null, name: 'Backtrack', walks, isReversed: true, segments }, 1);
  }

  reverseDirection(): void {
    if (!this.session) return;
    const { progressM } = this.progress;
    const { source, index } = this.session;
    const mirroredFraction = 1 - progressM / index.totals.distanceM;
    const route = { ...source, segments: splitSegments(index.getVertices()), isReversed: true };
    this.followRoute(route, progressM < MIN_TURNAROUND_PROGRESS_M ? 0 : mirroredFraction);
  }

  stopFollowing(): void {
    this.dependencies.storage.navigation.deleteFollowedRoute();
    this.reloadNavigation();
  }

  reloadNavigation(): void {
    const stored = this.dependencies.storage.navigation.loadFollowedRoute();
    this.session = stored && { source: stored.source, index: new RouteIndex(stored.packedRoute) };
    this.progress = stored
      ? (JSON.parse(stored.serializedState) as RouteProgress)
      : createRouteProgress();
  }

  private get currentWalkTotals(): Totals {
    const { todayFootprint, todayPoints } = this.dependencies.tracking;
    const walk = todayFootprint && groupSegments(todayFootprint, todayPoints).at(-1);
    return walk?.totals ?? ZERO_TOTALS;
  }

  private processFix(fix: Fix | null): void {
    if (!this.session || !fix || this.dependencies.tracking.snapshot.isInVehicle) return;
    const previous = this.progress;
    this.progress = updateRouteProgress(this.session.index, previous, fix);
    const { status, step } = this.progress;
    if (step !== previous.step || status.phase !== previous.status.phase) this.saveProgress();
  }

  private saveProgress(): void {
    const { platform, storage } = this.dependencies;
    try {
      storage.navigation.saveState(JSON.stringify(this.progress));
    } catch (error) {
      // Guidance continues from memory, and the next step saves again.
      platform.diagnostics.logError('saveRouteProgress', error);
    }
  }
}
