import type { TrackerEvent } from './TrackerEvent';
import type { RecordedFootprint, TrackerOutput } from './TrackerOutput';
import type { SamplingMode, TrackerSnapshot } from './TrackerSnapshot';

export interface TrackerOptions {
  /** The result of `serializeState` before the process ended. */
  serializedState?: string | null;
  /** Returns the stored footprint of a local date, which the tracker continues in a new segment. */
  findFootprint?: (date: string) => RecordedFootprint | null;
}

export interface Tracker {
  /** Returns the changes to store. Most events return none. */
  processEvent(event: TrackerEvent): readonly TrackerOutput[];
  getSnapshot(): TrackerSnapshot;
  getSamplingMode(): SamplingMode;
  serializeState(): string;
}
