import { addTotals, ZERO_TOTALS, type Totals } from '@hiking/tracker';
import { sort } from 'd3-array';
import { action, computed, makeObservable, observable } from 'mobx';

import type { Footprint } from '../../../storage/Footprint';
import type { FootprintStore } from '../../tracking/FootprintStore';

/** The days that the user selects in History to see and export as one trip. */
export class TripSelectionStore {
  isActive = false;

  private readonly selectedIds = observable.set<string>();

  constructor(private readonly footprints: FootprintStore) {
    makeObservable(this, {
      isActive: observable,
      selectedFootprints: computed,
      totals: computed,
      setActive: action,
      toggleFootprint: action,
    });
  }

  /** Oldest first. */
  get selectedFootprints(): Footprint[] {
    const footprints = [...this.selectedIds].flatMap((id) => this.footprints.findById(id) ?? []);
    return sort(footprints, ({ date }) => date);
  }

  get totals(): Totals {
    return this.selectedFootprints.reduce(addTotals, ZERO_TOTALS);
  }

  isSelected(footprintId: string): boolean {
    return this.selectedIds.has(footprintId);
  }

  setActive(isActive: boolean): void {
    this.isActive = isActive;
    this.selectedIds.clear();
  }

  toggleFootprint(footprintId: string): void {
    if (!this.selectedIds.delete(footprintId)) this.selectedIds.add(footprintId);
  }
}
