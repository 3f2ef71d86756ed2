import { DateTime } from 'luxon';
import { action, computed, makeObservable, observable } from 'mobx';

import type { Clock } from '../../platform/system/SystemServices';

const MS_PER_MINUTE = 60_000;

/** The observable current time. Sensor events advance it, about once per second. */
export class TimeStore {
  nowMs = 0;
  /** `nowMs` rounded down to the minute, for derivations that need not run every second. */
  minuteStartMs = -1;
  timeZone = 'UTC';

  constructor(private readonly clock: Clock) {
    makeObservable(this, {
      nowMs: observable,
      minuteStartMs: observable,
      timeZone: observable,
      todayDate: computed,
      utcOffsetMin: computed,
      readClock: action,
    });
    this.readClock();
  }

  /** Local date as YYYY-MM-DD. */
  get todayDate(): string {
    return this.getLocalTime().toISODate() ?? '';
  }

  get utcOffsetMin(): number {
    return this.getLocalTime().offset;
  }

  readClock(): void {
    this.nowMs = this.clock.getNowMs();
    const minuteStartMs = Math.floor(this.nowMs / MS_PER_MINUTE) * MS_PER_MINUTE;
    if (minuteStartMs !== this.minuteStartMs) {
      this.minuteStartMs = minuteStartMs;
      this.timeZone = this.clock.getTimeZone();
    }
  }

  private getLocalTime(): DateTime {
    return DateTime.fromMillis(this.minuteStartMs, { zone: this.timeZone });
  }
}
