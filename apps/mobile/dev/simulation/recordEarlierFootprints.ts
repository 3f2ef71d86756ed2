import { generateTruth, SensorModel } from '@hiking/simulator';

import type { Recorder } from '../../src/features/tracking/Recorder';
import type { Storage } from '../../src/storage/Storage';
import { createStrictRecorder } from './createStrictRecorder';
import { createTrailLegs } from './createTrailLegs';
import { type Itinerary, LANDMARK_TIME_ZONE, LANDMARKS } from './landmarks';

const FOOTPRINT_COUNT = 24;
const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/** Sampling all these walks once per second would delay the launch. */
const SAMPLE_INTERVAL_MS = 10_000;

/** Long enough that the walks of one day are listed separately. */
const WALK_START_INTERVAL_MS = 5 * 60 * MS_PER_MINUTE;

const DAYS: readonly { name: string; walks: readonly Itinerary[] }[] = [
  {
    name: 'Höttinger Alm loop',
    walks: [['gramartboden', 'achselkopf', 'hoettingerAlm', 'umbruegglerAlm', 'gramartboden']],
  },
  { name: '', walks: [['oldTown', 'hofgarten', 'oldTown']] },
  {
    name: 'Hafelekarspitze',
    walks: [
      ['seegrube', 'hafelekarspitze', 'seegrube'],
      ['seegrube', 'bodensteinAlm'],
    ],
  },
  { name: '', walks: [['hofgarten', 'alpenzoo', 'hungerburg']] },
  { name: 'Rumer Alm', walks: [['hungerburg', 'arzlerAlm', 'rumerAlm', 'hungerburg']] },
  { name: '', walks: [['hungerburg', 'gramartboden', 'hungerburg']] },
];

function recordWalk(recorder: Recorder, itinerary: Itinerary, t: number, seed: number): void {
  const scenario = {
    start: { ...LANDMARKS[itinerary[0]], t },
    legs: createTrailLegs(itinerary, seed),
  };
  const sensors = new SensorModel();
  recorder.processEvent({
    type: 'configuration',
    t,
    configuration: { timeZone: LANDMARK_TIME_ZONE },
  });
  for (const sample of generateTruth(scenario)) {
    if ((sample.t - t) % SAMPLE_INTERVAL_MS !== 0) continue;
    for (const event of sensors.sampleSensors(sample)) recorder.processEvent(event);
  }
}

/** Records simulated walks on days before `todayStartMs` through the real tracker. */
export function recordEarlierFootprints(storage: Storage, todayStartMs: number): void {
  const recorder = createStrictRecorder(storage);
  const days = Array.from({ length: FOOTPRINT_COUNT / DAYS.length }, () => DAYS).flat();

  for (const [dayIndex, { name, walks }] of [...days.entries()].reverse()) {
    // The uneven factors vary the weekday and the time of day.
    const ageDays = 1 + Math.round(2.6 * dayIndex);
    const dayStartMs =
      todayStartMs - ageDays * MS_PER_DAY + ((47 * dayIndex) % 150) * MS_PER_MINUTE;
    for (const [walkIndex, itinerary] of walks.entries()) {
      recordWalk(recorder, itinerary, dayStartMs + walkIndex * WALK_START_INTERVAL_MS, dayIndex);
    }
    const [footprint] = storage.footprints.listFootprints(1);
    if (footprint) storage.footprints.renameFootprint(footprint.id, name);
  }
}
