import { normalizeLongitude, type Position } from '@hiking/tracker';
import { action, computed, computedStruct, makeObservable, observable, observableRef } from 'mobx';

import type { CoreServices } from '../../CoreServices';
import { normalizeName } from '../../storage/normalizeName';
import type { Waypoint } from '../../storage/WaypointRepository';
import { shareGpxFile } from '../export/shareGpxFile';
import { selectNearestWaypoints } from './selectNearestWaypoints';

export const DEFAULT_WAYPOINT_NAME = 'Waypoint';

/** Each marker is a native view. */
const MAX_MAP_WAYPOINT_COUNT = 100;
/** About 1 km. */
const COARSE_POSITION_DECIMALS = 2;

type WaypointPosition = Pick<Waypoint, 'lat' | 'lon' | 'altM'>;

/** The stored waypoints, and the one that the hiker navigates to. */
export class WaypointStore {
  waypoints: readonly Waypoint[] = [];
  targetId: string | null = null;

  constructor(
    private readonly services: Pick<CoreServices, 'platform' | 'storage' | 'time' | 'tracking'>,
  ) {
    makeObservable<this, 'coarsePosition'>(this, {
      waypoints: observableRef,
      targetId: observable,
      target: computed,
      mapWaypoints: computed,
      coarsePosition: computedStruct,
      reloadWaypoints: action,
    });
    this.reloadWaypoints();
  }

  get target(): Waypoint | null {
    return this.findWaypoint(this.targetId);
  }

  /** The waypoints nearest to the hiker, and the target. */
  get mapWaypoints(): readonly Waypoint[] {
    const { coarsePosition, target, waypoints } = this;
    const nearest = selectNearestWaypoints(waypoints, coarsePosition, MAX_MAP_WAYPOINT_COUNT);
    return target && !nearest.includes(target) ? [...nearest, target] : nearest;
  }

  findWaypoint(id: string | null): Waypoint | null {
    return this.waypoints.find((waypoint) => waypoint.id === id) ?? null;
  }

  markWaypoint(name: string, { lat, lon, altM }: WaypointPosition): void {
    const { platform, storage } = this.services;
    storage.waypoints.mergeWaypoint({
      id: platform.random.createUuid(),
      name: normalizeName(name) ?? DEFAULT_WAYPOINT_NAME,
      lat,
      // A map that is panned across the antimeridian can report a longitude beyond 180.
      lon: normalizeLongitude(lon),
      altM,
      t: platform.clock.getNowMs(),
      sourceName: null,
    });
    this.reloadWaypoints();
  }

  renameWaypoint(id: string, name: string): void {
    this.services.storage.waypoints.renameWaypoint(
      id,
      normalizeName(name) ?? DEFAULT_WAYPOINT_NAME,
    );
    this.reloadWaypoints();
  }

  deleteWaypoint(id: string): void {
    this.services.storage.waypoints.deleteWaypoint(id);
    this.reloadWaypoints();
  }

  deleteImportedWaypoints(sourceName: string): void {
    this.services.storage.waypoints.deleteImportedWaypoints(sourceName);
    this.reloadWaypoints();
  }

  setTarget(id: string): void {
    this.services.storage.navigation.saveTargetWaypointId(id);
    this.reloadWaypoints();
  }

  clearTarget(): void {
    this.services.storage.navigation.deleteTargetWaypoint();
    this.reloadWaypoints();
  }

  exportWaypoints(waypoints: readonly Waypoint[]): Promise<void> {
    const { platform, time } = this.services;
    return shareGpxFile(platform, `waypoints-${time.todayDate}.gpx`, { waypoints });
  }

  reloadWaypoints(): void {
    const { storage } = this.services;
    this.waypoints = storage.waypoints.listWaypoints();
    this.targetId = storage.navigation.loadTargetWaypointId();
  }

  /** Changes rarely, so that `mapWaypoints` is not recomputed for every fix. */
  private get coarsePosition(): Position | null {
    const fix = this.services.tracking.lastFix;
    if (!fix) return null;
    return {
      lat: Number(fix.lat.toFixed(COARSE_POSITION_DECIMALS)),
      lon: Number(fix.lon.toFixed(COARSE_POSITION_DECIMALS)),
    };
  }
}
