import { SECOND_MS } from './durations';
import type { TrackerEvent } from './TrackerEvent';

/** Sensors deliver slightly out of order. A larger step back is a change of the phone's clock. */
const MAX_REORDERING_MS = 5 * SECOND_MS;

/**
 * A monotonic clock: the phone's time plus every step that it took back. All times in the tracker
 * state use it, so a clock change moves no deadline. Only points and footprints store phone time.
 */
export interface Clock {
  now: number;
  offsetMs: number;
}

/** Returns true when the phone's clock stepped back. */
export function advanceClock(clock: Clock, event: TrackerEvent): boolean {
  const elapsedMs = (event.receivedAt ?? event.t) + clock.offsetMs - clock.now;
  if (elapsedMs >= 0) {
    clock.now += elapsedMs;
    return false;
  }
  const isLateDelivery =
    event.receivedAt === undefined && (event.type === 'location' || event.type === 'activity');
  if (isLateDelivery || -elapsedMs <= MAX_REORDERING_MS) return false;
  clock.offsetMs -= elapsedMs;
  return true;
}
