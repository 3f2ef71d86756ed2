import type { Position } from '@hiking/tracker';
import { action, computed, makeObservable, observableRef } from 'mobx';

export interface CompassTarget {
  readonly kind: 'member' | 'waypoint' | 'route';
  readonly name: string;
  /** Where the pointer points. For a route, a point a short distance ahead. */
  readonly position: Position;
  /** Replaces the straight-line distance to `position`, as the remaining length of a route does. */
  readonly distanceM?: number;
  /** A short qualifier, such as `Seen 3 min ago` or `Off route`. */
  readonly note?: string;
}

type TargetGetter = () => CompassTarget | null;

/** The team member or waypoint that the user chose as the compass target. Kept in memory only. */
export class CompassStore {
  private getTarget: TargetGetter | null = null;

  constructor() {
    makeObservable<this, 'getTarget'>(this, {
      getTarget: observableRef,
      selectedTarget: computed,
      selectTarget: action,
      clearTarget: action,
    });
  }

  get selectedTarget(): CompassTarget | null {
    return this.getTarget?.() ?? null;
  }

  /** `getTarget` reads observables, so the pointer follows a moving target. Null hides it. */
  selectTarget(getTarget: TargetGetter): void {
    this.getTarget = getTarget;
  }

  clearTarget(): void {
    this.getTarget = null;
  }
}
