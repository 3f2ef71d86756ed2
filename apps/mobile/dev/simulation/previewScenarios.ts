import type { Leg, PathPoint } from '@hiking/simulator';

import { createTrailLegs } from './createTrailLegs';
import { LANDMARKS } from './landmarks';

export const SCENARIO_NAMES = ['fresh-install', 'hike', 'stairs', 'drive', 'rest'] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

interface PreviewScenario {
  label: string;
  /** `none` is a fresh install. `consent` has only answered the first-launch screen. */
  initialData: 'none' | 'consent' | 'footprints';
  start: PathPoint;
  legs: readonly Leg[];
  /** The part of the scenario that has already happened when the app opens. */
  elapsedS: number;
}

const HIKE_LEGS = createTrailLegs([
  'hungerburg',
  'gramartboden',
  'umbruegglerAlm',
  'achselkopf',
  'hoettingerAlm',
  'bodensteinAlm',
  'seegrube',
  'hafelekarspitze',
  'seegrube',
  'bodensteinAlm',
  'arzlerAlm',
  'hungerburg',
]);

function createFloorChangeLegs(floorCount: number, index: number): Leg[] {
  return [
    { type: 'walk', distanceM: 90, bearingDeg: 180 * index, gpsCondition: 'indoors' },
    { type: 'stairs', climbM: 3 * floorCount, gpsCondition: 'indoors' },
  ];
}

export const PREVIEW_SCENARIOS: Record<ScenarioName, PreviewScenario> = {
  'fresh-install': {
    label: 'Fresh install',
    initialData: 'none',
    start: LANDMARKS.hungerburg,
    legs: HIKE_LEGS,
    elapsedS: 0,
  },
  hike: {
    label: 'Hike',
    initialData: 'footprints',
    start: LANDMARKS.hungerburg,
    legs: HIKE_LEGS,
    elapsedS: 9000,
  },
  stairs: {
    label: 'Stairs',
    initialData: 'consent',
    start: LANDMARKS.oldTown,
    legs: [
      { type: 'walk', distanceM: 300, bearingDeg: 120 },
      ...[1, 1, 2, 3, -4, -3].flatMap(createFloorChangeLegs),
      { type: 'walk', distanceM: 300, bearingDeg: 30 },
    ],
    elapsedS: 440,
  },
  drive: {
    label: 'Drive',
    initialData: 'consent',
    start: LANDMARKS.oldTown,
    legs: [
      { type: 'walk', distanceM: 500, bearingDeg: 150 },
      { type: 'drive', distanceM: 7000, bearingDeg: 75, speedMps: 14, climbM: -12 },
      { type: 'walk', distanceM: 800, climbM: 60 },
    ],
    elapsedS: 300,
  },
  rest: {
    label: 'Rest',
    initialData: 'consent',
    start: LANDMARKS.hungerburg,
    legs: [],
    elapsedS: 30,
  },
};
