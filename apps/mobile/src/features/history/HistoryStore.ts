import { action, computed, makeObservable, observable } from 'mobx';

import type { CoreServices } from '../../CoreServices';
import type { Footprint } from '../../storage/Footprint';
import type { FootprintName } from '../../storage/HistoryRepository';
import type { Storage } from '../../storage/Storage';
import { createListItems, type HistoryListItem } from './createListItems';
import { foldSearchText } from './foldSearchText';
import { PeriodTotalsStore } from './totals/PeriodTotalsStore';
import { TripSelectionStore } from './trip/TripSelectionStore';

const PAGE_SIZE = 40;

/** A walk below both values is short. */
export const LONG_WALK_MINIMUM = { distanceM: 5000, ascentM: 150 };

type HistoryDependencies = Pick<
  CoreServices,
  'footprints' | 'platform' | 'settings' | 'storage' | 'time'
>;

/** The list, search and filter of the History tab. It reads summaries, a page at a time. */
export class HistoryStore {
  readonly periodTotals: PeriodTotalsStore;
  readonly trip: TripSelectionStore;
  /** Null while the search field is closed. */
  searchText: string | null = null;
  rowLimit = PAGE_SIZE;
  isFocused = true;

  constructor(private readonly dependencies: HistoryDependencies) {
    const { footprints, time } = dependencies;
    this.periodTotals = new PeriodTotalsStore(time, () => this.observeStorage().history);
    this.trip = new TripSelectionStore(footprints);
    makeObservable<this, 'searchableNames'>(this, {
      searchText: observable,
      rowLimit: observable,
      isFocused: observable,
      searchTerms: computed,
      searchableNames: computed,
      listedFootprints: computed,
      listItems: computed,
      isEmpty: computed,
      setSearchText: action,
      setFocused: action,
      loadNextPage: action,
    });
  }

  /** Whether no footprint is stored, whatever the search and the filter. */
  get isEmpty(): boolean {
    return this.observeStorage().history.findOldestDate() === null;
  }

  get searchTerms(): string[] {
    return foldSearchText(this.searchText ?? '').match(/\S+/g) ?? [];
  }

  /** Newest first. A search also finds the days that the filter hides. */
  get listedFootprints(): Footprint[] {
    const { footprints } = this.observeStorage();
    const { searchTerms, rowLimit } = this;
    if (searchTerms.length > 0) {
      return this.searchableNames
        .filter(({ name }) => searchTerms.every((term) => name.includes(term)))
        .slice(0, rowLimit)
        .flatMap(({ id }) => footprints.findById(id) ?? []);
    }
    return this.dependencies.settings.values.hidesShortDays
      ? footprints.listLongFootprints(rowLimit, LONG_WALK_MINIMUM)
      : footprints.listFootprints(rowLimit);
  }

  get listItems(): HistoryListItem[] {
    return createListItems(this.listedFootprints);
  }

  setSearchText(searchText: string | null): void {
    this.searchText = searchText;
    this.rowLimit = PAGE_SIZE;
  }

  setFocused(isFocused: boolean): void {
    this.isFocused = isFocused;
  }

  loadNextPage(): void {
    if (this.listedFootprints.length === this.rowLimit) this.rowLimit += PAGE_SIZE;
  }

  /** Cached between the keystrokes of one search. */
  private get searchableNames(): FootprintName[] {
    return this.observeStorage()
      .history.listNames()
      .map(({ id, name }) => ({ id, name: foldSearchText(name) }));
  }

  /** A tab stays mounted when it is hidden. It must not repeat its queries for each saved point. */
  private observeStorage(): Storage {
    const { footprints, platform, storage } = this.dependencies;
    if (this.isFocused && platform.deviceState.isForeground) void footprints.revision;
    return storage;
  }
}
