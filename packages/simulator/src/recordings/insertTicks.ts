import type { TickEvent, TrackerEvent } from '@hiking/tracker';

const TICK_INTERVAL_MS = 1000;

/** A longer silence is a clock step. Filling one of 1,024 weeks would take 600 million ticks. */
const MAX_FILLED_GAP_MS = 10 * 24 * 3_600_000;

/**
 * Lazily adds one tick per second of `receivedAt`, counted from the first event. A tick follows the
 * events of its own time. When the clock steps, the ticks continue from the new time.
 */
export function* insertTicks<Event extends TrackerEvent>(
  events: Iterable<Event>,
): Generator<Event | TickEvent, void> {
  let nextTickAt = Infinity;
  let receivedAt = -Infinity;
  let hasPressure = false;
  for (const event of events) {
    hasPressure ||= event.type === 'pressure';
    // A clock step would also show in the pressure, so an earlier fix is only a late delivery.
    const mayBeLate = hasPressure && event.type === 'location';
    receivedAt = event.receivedAt ?? (mayBeLate ? Math.max(receivedAt, event.t) : event.t);
    nextTickAt = Math.min(nextTickAt, receivedAt + TICK_INTERVAL_MS);
    if (receivedAt - nextTickAt > MAX_FILLED_GAP_MS) nextTickAt = receivedAt;
    for (; nextTickAt < receivedAt; nextTickAt += TICK_INTERVAL_MS) {
      yield { type: 'tick', t: nextTickAt };
    }
    yield event;
  }
  if (nextTickAt === receivedAt) yield { type: 'tick', t: nextTickAt };
}
