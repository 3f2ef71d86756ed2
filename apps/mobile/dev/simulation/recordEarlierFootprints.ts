import { generateTruth, SensorModel } from '@hiking/simulator';

import type { Storage } from '../../src/storage/Storage';
import { createStrictRecorder } from './createStrictRecorder';
import { createTrailLegs } from './createTrailLegs';
import { type Itinerary, LANDMARK_TIME_ZONE, LANDMARKS } from './landmarks';

const FOOTPRINT_COUNT = 24;
const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/** Sampling 50 hours of walking once per second would delay the launch. */
const SAMPLE_INTERVAL_MS = 10_000;

const WALKS: readonly { name: string; itinerary: Itinerary }[] = [
  {
    name: 'Höttinger Alm loop',
    itinerary: ['gramartboden', 'achselkopf', 'hoettingerAlm', 'umbruegglerAlm', 'gramartboden'],
  },
  { name: '', itinerary: ['oldTown', 'hofgarten', 'oldTown'] },
  { name: 'Hafelekarspitze', itinerary: ['seegrube', 'hafelekarspitze', 'seegrube'] },
  { name: '', itinerary: ['hofgarten', 'alpenzoo', 'hungerburg'] },
  { name: 'Rumer Alm', itinerary: ['hungerburg', 'arzlerAlm', 'rumerAlm', 'hungerburg'] },
  { name: '', itinerary: ['hungerburg', 'gramartboden', 'hungerburg'] },
];

/** Records simulated walks on days before `todayStartMs` through the real tracker. */
export function recordEarlierFootprints(storage: Storage, todayStartMs: number): void {
  const recorder = createStrictRecorder(storage);
  const walks = Array.from({ length: FOOTPRINT_COUNT / WALKS.length }, () => WALKS).flat();

  for (const [index, { name, itinerary }] of [...walks.entries()].reverse()) {
    const ageDays = 1 + Math.round(2.6 * index);
    const t = todayStartMs - ageDays * MS_PER_DAY + ((index * 47) % 240) * MS_PER_MINUTE;
    const start = { ...LANDMARKS[itinerary[0]], t };
    const sensors = new SensorModel();

    recorder.processEvent({
      type: 'configuration',
      t,
      configuration: { timeZone: LANDMARK_TIME_ZONE },
    });
    for (const sample of generateTruth({ start, legs: createTrailLegs(itinerary, index) })) {
      if ((sample.t - t) % SAMPLE_INTERVAL_MS !== 0) continue;
      for (const event of sensors.sampleSensors(sample)) recorder.processEvent(event);
    }

    const [footprint] = storage.footprints.listFootprints(1);
    if (footprint) storage.footprints.renameFootprint(footprint.id, name);
  }
}
