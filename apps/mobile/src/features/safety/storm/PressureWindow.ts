import type { PressureEvent } from '@hiking/tracker';

/** Several times the duration of a gust. */
const WINDOW_DURATION_MS = 60_000;

/** The pressure events of the last minute. */
export class PressureWindow {
  private readonly events: PressureEvent[] = [];

  addEvent(event: PressureEvent): void {
    this.events.push(event);
    while (this.events[0] && Math.abs(event.t - this.events[0].t) > WINDOW_DURATION_MS) {
      this.events.shift();
    }
  }

  /** Returns NaN before the first event. */
  getMedianHPa(): number {
    const pressuresHPa = this.events.map(({ pressureHPa }) => pressureHPa).sort((a, b) => a - b);
    return pressuresHPa[Math.floor(pressuresHPa.length / 2)] ?? NaN;
  }
}
