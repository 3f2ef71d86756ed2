import { action, makeObservable, observable } from 'mobx';

import type { Footprint, TrackPoint } from '../../storage/Footprint';
import type { FootprintRepository } from '../../storage/FootprintRepository';

/** Today's track and the footprints on the open screens. */
const MAX_CACHED_TRACK_COUNT = 3;

/** Observable reads of stored footprints. */
export class FootprintStore {
  /** Increments after every committed change. A derivation that queries footprints reads it. */
  revision = 0;

  private readonly pointsByFootprintId = new Map<string, readonly TrackPoint[]>();

  constructor(private readonly repository: FootprintRepository) {
    makeObservable(this, { revision: observable, notifyChange: action });
  }

  findById(id: string): Footprint | null {
    return this.observeRepository().findById(id);
  }

  findByDate(date: string): Footprint | null {
    return this.observeRepository().findByDate(date);
  }

  listFootprints(limit: number): Footprint[] {
    return this.observeRepository().listFootprints(limit);
  }

  /** Reads only the points added since the last call. Returns the same array until they change. */
  getPoints(footprintId: string): readonly TrackPoint[] {
    const cachedPoints = this.pointsByFootprintId.get(footprintId) ?? [];
    const newPoints = this.observeRepository().listPoints(footprintId, cachedPoints.length);
    const points = newPoints.length > 0 ? cachedPoints.concat(newPoints) : cachedPoints;
    this.cachePoints(footprintId, points);
    return points;
  }

  renameFootprint(id: string, name: string): void {
    this.repository.renameFootprint(id, name);
    this.notifyChange({ hasModifiedPoints: false });
  }

  /** `hasModifiedPoints` means that stored points were changed or deleted, not only appended. */
  notifyChange({ hasModifiedPoints }: { hasModifiedPoints: boolean }): void {
    if (hasModifiedPoints) this.pointsByFootprintId.clear();
    this.revision += 1;
  }

  /** Makes the calling derivation depend on `revision`. */
  private observeRepository(): FootprintRepository {
    void this.revision;
    return this.repository;
  }

  /** A Map iterates in insertion order, so its first key is the least recently used. */
  private cachePoints(footprintId: string, points: readonly TrackPoint[]): void {
    this.pointsByFootprintId.delete(footprintId);
    this.pointsByFootprintId.set(footprintId, points);
    for (const id of [...this.pointsByFootprintId.keys()].slice(0, -MAX_CACHED_TRACK_COUNT)) {
      this.pointsByFootprintId.delete(id);
    }
  }
}
