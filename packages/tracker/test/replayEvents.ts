import {
  createTracker,
  type RecordedFootprint,
  type RecordedPoint,
  type Totals,
  type Tracker,
  type TrackerConfiguration,
  type TrackerEvent,
  type TrackerOutput,
  type TrackerSnapshot,
  type TrackingState,
  addTotals,
  ZERO_TOTALS,
} from '../src';

/** A tracker whose outputs are applied to an in-memory store. */
export class Replay {
  tracker: Tracker;
  readonly transitions: { t: number; trackingState: TrackingState }[] = [];
  private readonly store = new Map<
    string,
    { footprint: RecordedFootprint; points: RecordedPoint[] }
  >();
  private storedState: string | null = null;

  constructor() {
    this.tracker = this.restoreTracker(null);
  }

  get footprints(): RecordedFootprint[] {
    return [...this.store.values()].map((entry) => entry.footprint);
  }

  get points(): RecordedPoint[] {
    return [...this.store.values()].flatMap((entry) => entry.points);
  }

  get snapshot(): TrackerSnapshot {
    return this.tracker.getSnapshot();
  }

  /** The live totals, summed over all footprints. */
  get totals(): Totals {
    const { footprint } = this.snapshot;
    return this.footprints
      .filter(({ date }) => date !== footprint?.date)
      .reduce<Totals>(addTotals, addTotals(ZERO_TOTALS, footprint ?? ZERO_TOTALS));
  }

  processEvent(event: TrackerEvent): readonly TrackerOutput[] {
    if (event.type === 'footprintDeleted') this.store.delete(event.date);
    const outputs = this.tracker.processEvent(event);
    for (const output of outputs) this.storeOutput(output, event);
    if (outputs.length > 0) this.storedState = this.tracker.serializeState();
    return outputs;
  }

  processEvents(events: Iterable<TrackerEvent>): this {
    for (const event of events) this.processEvent(event);
    return this;
  }

  /** Ends the process. By default, it continues from the state stored with the last output. */
  restart(serializedState = this.storedState): this {
    this.tracker = this.restoreTracker(serializedState);
    return this;
  }

  private restoreTracker(serializedState: string | null): Tracker {
    return createTracker({
      serializedState,
      findFootprint: (date) => this.store.get(date)?.footprint ?? null,
    });
  }

  private storeOutput(output: TrackerOutput, event: TrackerEvent): void {
    if (output.type === 'trackingStateChanged') {
      this.transitions.push({
        t: event.receivedAt ?? event.t,
        trackingState: output.trackingState,
      });
    }
    if (!('footprint' in output)) return;

    const { footprint } = output;
    const points = this.store.get(footprint.date)?.points ?? [];
    this.store.set(footprint.date, { footprint, points });
    if (output.type === 'pointSaved') points.push({ ...output.point });
    if (output.type === 'altitudeCorrected') {
      for (const point of points.slice(output.firstPointIndex)) point.altM += output.deltaM;
    }
  }
}

export function replayEvents(
  events: readonly TrackerEvent[],
  configuration: Partial<TrackerConfiguration> = {},
): Replay {
  const t = events[0]?.receivedAt ?? events[0]?.t ?? 0;
  return new Replay().processEvents([{ type: 'configuration', t, configuration }, ...events]);
}
