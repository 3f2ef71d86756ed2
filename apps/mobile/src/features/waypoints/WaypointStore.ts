import { action, computed, makeObservable, observable, observableRef } from 'mobx';

import type { CoreServices } from '../../CoreServices';
import { normalizeName } from '../../storage/normalizeName';
import type { Waypoint } from '../../storage/WaypointRepository';
import { shareGpxFile } from '../export/shareGpxFile';

export const DEFAULT_WAYPOINT_NAME = 'Waypoint';

export type WaypointPosition = Pick<Waypoint, 'lat' | 'lon' | 'altM'>;

/** The stored waypoints, and the one that the hiker navigates to. */
export class WaypointStore {
  waypoints: readonly Waypoint[] = [];
  targetId: string | null = null;

  constructor(private readonly services: Pick<CoreServices, 'platform' | 'storage' | 'time'>) {
    makeObservable(this, {
      waypoints: observableRef,
      targetId: observable,
      target: computed,
      reloadWaypoints: action,
    });
    this.reloadWaypoints();
  }

  get target(): Waypoint | null {
    return this.findWaypoint(this.targetId);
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
      lon,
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
}
