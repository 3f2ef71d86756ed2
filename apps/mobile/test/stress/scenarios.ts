import { createHikeScenario, DEFAULT_START, generateTruth, type Leg } from '@hiking/simulator';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
const TRIP_DAY_COUNT = 5;

/** A straight line, on which the distance between two points equals the distance walked. */
const HILL_LEGS: Leg[] = [
  { type: 'walk', distanceM: 600, climbM: 90, bearingDeg: 90 },
  { type: 'walk', distanceM: 300, bearingDeg: 90 },
  { type: 'walk', distanceM: 600, climbM: -90, bearingDeg: 90 },
];

/** 7,500 km, so that no machine reaches the end before it is killed. */
export const LONG_WALK = { legs: Array<Leg[]>(5000).fill(HILL_LEGS).flat() };

/** 24 h from 09:00: a drive to a higher trailhead, a summit hike, and a night's rest. */
function createTripDayLegs(dayIndex: number): Leg[] {
  const legs: Leg[] = [
    { type: 'drive', distanceM: 30_000, climbM: 150, bearingDeg: 270 },
    ...createHikeScenario({ terrain: 'summit', seed: dayIndex }).legs,
  ];
  const durationS = [...generateTruth({ legs })].length;
  return [...legs, { type: 'rest', durationS: DAY_MS / 1000 - durationS }];
}

export function createTripScenario() {
  const days = Array.from({ length: TRIP_DAY_COUNT }, (_, index) => createTripDayLegs(index));
  return { legs: days.flat() };
}

/** `elapsedH` counts from the start of the day's drive. */
export function getTripTime(dayIndex: number, elapsedH: number) {
  return DEFAULT_START.t + dayIndex * DAY_MS + elapsedH * HOUR_MS;
}
