import type { Position } from '@hiking/tracker';

export interface PathPoint extends Position {
  altM: number;
}

export interface ScenarioStart extends PathPoint {
  t: number;
}

/** `gorge` gives fixes with `hAccM` of 60 to 90. `indoors` gives no satellite fixes. */
export type GpsCondition = 'openSky' | 'gorge' | 'indoors';

interface LegConditions {
  /** Defaults to `openSky`. */
  gpsCondition?: GpsCondition;
  /** The phone delivers no events, not even ticks, as when it is switched off. */
  isSilent?: boolean;
}

/** A straight line at constant speed. */
export interface TravelLeg extends LegConditions {
  type: 'walk' | 'run' | 'cycle' | 'drive';
  distanceM: number;
  /** Negative for a descent. */
  climbM?: number;
  speedMps?: number;
  /** Clockwise from north. Defaults to 0. */
  bearingDeg?: number;
}

/** A walk from the current position through each point. */
export interface PathLeg extends LegConditions {
  type: 'path';
  points: readonly PathPoint[];
  /** Defaults to a hiker's speed on each slope. */
  speedMps?: number;
}

/** Walking up or down without a change of position. */
export interface StairsLeg extends LegConditions {
  type: 'stairs';
  climbM: number;
  durationS?: number;
}

export interface RestLeg extends LegConditions {
  type: 'rest';
  durationS: number;
}

export type Leg = TravelLeg | PathLeg | StairsLeg | RestLeg;

export interface Scenario {
  /** Omitted fields come from `DEFAULT_START`. */
  start?: Partial<ScenarioStart>;
  legs: readonly Leg[];
}

/** Hungerburg, above Innsbruck, at 09:00 local time. */
export const DEFAULT_START: ScenarioStart = {
  t: Date.UTC(2026, 5, 15, 7),
  lat: 47.2863,
  lon: 11.3998,
  altM: 868,
};
