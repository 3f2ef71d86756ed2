import { action, makeObservable, observable } from 'mobx';

import type { Clock } from '../../platform/system/SystemServices';

/** The time since a session began. It never decreases, even when the phone's clock steps back. */
export class SessionClock {
  elapsedMs = 0;

  private lastReadingMs: number;

  constructor(private readonly clock: Clock) {
    this.lastReadingMs = clock.getNowMs();
    makeObservable(this, { elapsedMs: observable, readClock: action });
  }

  readClock(): void {
    const nowMs = this.clock.getNowMs();
    this.elapsedMs += Math.max(0, nowMs - this.lastReadingMs);
    this.lastReadingMs = nowMs;
  }
}
