import type { Clock } from '../system/SystemServices';

/** A one-shot timer that can also be polled, because the OS can freeze timers in the background. */
export class DeadlineTimer {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private deadline = Infinity;

  constructor(
    private readonly clock: Pick<Clock, 'getNowMs'>,
    private readonly onDeadline: () => void,
  ) {}

  restart(delayMs: number): void {
    this.cancel();
    this.deadline = this.clock.getNowMs() + delayMs;
    this.timer = setTimeout(() => this.fire(), delayMs);
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.deadline = Infinity;
  }

  fireIfDue(): void {
    if (this.clock.getNowMs() >= this.deadline) this.fire();
  }

  private fire(): void {
    this.cancel();
    this.onDeadline();
  }
}
