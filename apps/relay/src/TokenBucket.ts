export interface Rate {
  burstSize: number;
  /** One token is added per interval, up to `burstSize`. */
  refillIntervalMs: number;
}

/** A rate limiter that stores only the time at which it is full again. */
export class TokenBucket {
  private fullAt = 0;

  constructor(private readonly rate: Rate) {}

  hasToken(now: number): boolean {
    return this.fullAt - now <= (this.rate.burstSize - 1) * this.rate.refillIntervalMs;
  }

  /** Returns false when the bucket is empty. */
  takeToken(now: number): boolean {
    if (!this.hasToken(now)) return false;
    this.fullAt = Math.max(this.fullAt, now) + this.rate.refillIntervalMs;
    return true;
  }

  isFull(now: number): boolean {
    return this.fullAt <= now;
  }
}
