import { DateTime } from 'luxon';
import { action, computed, makeObservable, observable } from 'mobx';

import type { HistoryRepository } from '../../../storage/HistoryRepository';
import type { TimeStore } from '../../tracking/TimeStore';
import {
  computePeriod,
  summarizePeriod,
  type Period,
  type PeriodSummary,
  type PeriodUnit,
} from './summarizePeriod';

/** The totals of one week, month or year. */
export class PeriodTotalsStore {
  unit: PeriodUnit = 'month';
  /** 0 is the period that contains today, and -1 is the one before. */
  periodOffset = 0;

  constructor(
    private readonly time: TimeStore,
    private readonly observeRepository: () => HistoryRepository,
  ) {
    makeObservable(this, {
      unit: observable,
      periodOffset: observable,
      period: computed,
      summary: computed,
      hasEarlierFootprints: computed,
      setUnit: action,
      shiftPeriod: action,
    });
  }

  get period(): Period {
    const today = DateTime.fromISO(this.time.todayDate, { zone: 'utc' });
    return computePeriod(this.unit, today.plus({ [this.unit]: this.periodOffset }));
  }

  get summary(): PeriodSummary {
    const { period } = this;
    const days = this.observeRepository().listDailyTotals(period.firstDate, period.lastDate);
    return summarizePeriod(period, days);
  }

  get hasEarlierFootprints(): boolean {
    const oldestDate = this.observeRepository().findOldestDate();
    return oldestDate !== null && oldestDate < this.period.firstDate;
  }

  setUnit(unit: PeriodUnit): void {
    this.unit = unit;
    this.periodOffset = 0;
  }

  shiftPeriod(periodCount: number): void {
    this.periodOffset += periodCount;
  }
}
