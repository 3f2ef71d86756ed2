import { insertTicks, type RecordingEvent } from '@hiking/simulator';
import type { TrackerConfiguration, TrackerSnapshot } from '@hiking/tracker';

import type { Footprint, TrackPoint } from '../../src/storage/Footprint';
import type { Storage } from '../../src/storage/Storage';
import { createStrictRecorder } from '../simulation/createStrictRecorder';
import { getRecordedSensors } from '../simulation/getRecordedSensors';

const TICKS_PER_SNAPSHOT = 5;

export type ReplayConfiguration = Pick<TrackerConfiguration, 'timeZone' | 'floorHeightM'>;

/** What the Now screen shows at time `t`. */
interface ReplaySnapshot extends Pick<TrackerSnapshot, 'trackingState' | 'altM' | 'floor'> {
  t: number;
}

interface ReplayResult {
  /** Oldest first, as read back from the database. */
  footprints: (Footprint & { points: TrackPoint[] })[];
  snapshots: ReplaySnapshot[];
}

/** Delivers every event and one tick per second to the app's recorder. */
export function replayRecording(
  storage: Storage,
  events: readonly RecordingEvent[],
  configuration: ReplayConfiguration,
): ReplayResult {
  const [firstEvent] = events;
  if (!firstEvent) return { footprints: [], snapshots: [] };

  const recorder = createStrictRecorder(storage);
  const snapshots: ReplaySnapshot[] = [];
  let nowMs = firstEvent.receivedAt ?? firstEvent.t;
  let tickCount = 0;

  function takeSnapshot(): void {
    const { trackingState, altM, floor } = recorder.getSnapshot();
    snapshots.push({ t: nowMs, trackingState, altM, floor });
  }

  recorder.processEvent({
    type: 'configuration',
    t: nowMs,
    configuration: { ...configuration, ...getRecordedSensors(events) },
  });
  for (const event of insertTicks(events)) {
    nowMs = event.receivedAt ?? event.t;
    recorder.processEvent(event);
    if (event.type === 'tick' && ++tickCount % TICKS_PER_SNAPSHOT === 0) takeSnapshot();
  }
  // Like opening the app, a configuration event stores the movement since the last point.
  recorder.processEvent({ type: 'configuration', t: nowMs, configuration: {} });
  if (snapshots.at(-1)?.t !== nowMs) takeSnapshot();

  const footprints = storage.footprints
    .listFootprints(Number.MAX_SAFE_INTEGER)
    .reverse()
    .map((footprint) => ({ ...footprint, points: storage.footprints.listPoints(footprint.id) }));
  return { footprints, snapshots };
}
