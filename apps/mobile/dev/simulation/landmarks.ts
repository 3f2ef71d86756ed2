import type { PathPoint } from '@hiking/simulator';

export const LANDMARK_TIME_ZONE = 'Europe/Vienna';

/** Approximate positions in Innsbruck and the Nordkette range above it. */
export const LANDMARKS = {
  oldTown: { lat: 47.2686, lon: 11.3933, altM: 574 },
  hofgarten: { lat: 47.2722, lon: 11.3972, altM: 572 },
  alpenzoo: { lat: 47.2806, lon: 11.3981, altM: 727 },
  hungerburg: { lat: 47.2863, lon: 11.3998, altM: 868 },
  gramartboden: { lat: 47.283, lon: 11.3845, altM: 885 },
  umbruegglerAlm: { lat: 47.2882, lon: 11.3777, altM: 1123 },
  arzlerAlm: { lat: 47.2967, lon: 11.4036, altM: 1067 },
  rumerAlm: { lat: 47.3025, lon: 11.419, altM: 1243 },
  hoettingerAlm: { lat: 47.2977, lon: 11.3675, altM: 1487 },
  achselkopf: { lat: 47.2865, lon: 11.3545, altM: 1560 },
  bodensteinAlm: { lat: 47.3018, lon: 11.3864, altM: 1661 },
  seegrube: { lat: 47.3064, lon: 11.3795, altM: 1905 },
  hafelekarspitze: { lat: 47.3128, lon: 11.3863, altM: 2334 },
} as const satisfies Record<string, PathPoint>;

export type LandmarkName = keyof typeof LANDMARKS;

/** The landmarks of a walk, in order. */
export type Itinerary = readonly [LandmarkName, ...LandmarkName[]];
