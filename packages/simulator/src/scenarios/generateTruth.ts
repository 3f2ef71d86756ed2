import { type Activity, normalizeLongitude } from '@hiking/tracker';

import { generateMovements, type Movement } from './generateMovements';
import { DEFAULT_START, type GpsCondition, type PathPoint, type Scenario } from './Scenario';

/** Exact sums, without any threshold or hysteresis. Time in a vehicle adds to `drivenM` only. */
export interface TruthTotals {
  distanceM: number;
  ascentM: number;
  descentM: number;
  peakM: number;
  movingTimeMs: number;
  drivenM: number;
}

/** The true state of the hiker at one instant. */
export interface TruthSample extends PathPoint {
  t: number;
  speedMps: number;
  activity: Activity;
  gpsCondition: GpsCondition;
  isSilent: boolean;
  /** Since the start of the scenario. */
  totals: TruthTotals;
}

/** Absorbs the rounding error in a sum of durations. */
const TIME_TOLERANCE_S = 1e-6;

function addMovement(totals: TruthTotals, movement: Movement, fraction: number): TruthTotals {
  if (movement.activity === 'stationary') return totals;
  const distanceM = movement.distanceM * fraction;
  if (movement.activity === 'automotive') return { ...totals, drivenM: totals.drivenM + distanceM };
  const climbM = (movement.to.altM - movement.from.altM) * fraction;
  return {
    distanceM: totals.distanceM + distanceM,
    ascentM: totals.ascentM + Math.max(0, climbM),
    descentM: totals.descentM + Math.max(0, -climbM),
    peakM: Math.max(totals.peakM, movement.from.altM + Math.max(0, climbM)),
    movingTimeMs: totals.movingTimeMs + movement.durationS * fraction * 1000,
    drivenM: totals.drivenM,
  };
}

function sampleMovement(
  movement: Movement,
  fraction: number,
  t: number,
  earlierTotals: TruthTotals,
): TruthSample {
  const { from, to, leg } = movement;
  return {
    t,
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: normalizeLongitude(from.lon + normalizeLongitude(to.lon - from.lon) * fraction),
    altM: from.altM + (to.altM - from.altM) * fraction,
    speedMps: movement.distanceM / movement.durationS,
    activity: movement.activity,
    gpsCondition: leg.gpsCondition ?? 'openSky',
    isSilent: leg.isSilent ?? false,
    totals: addMovement(earlierTotals, movement, fraction),
  };
}

/** Lazily yields one sample per second. The first is the start, and the last is the end point. */
export function* generateTruth(scenario: Scenario): Generator<TruthSample, void> {
  const start = { ...DEFAULT_START, ...scenario.start };
  let totals: TruthTotals = {
    distanceM: 0,
    ascentM: 0,
    descentM: 0,
    peakM: start.altM,
    movingTimeMs: 0,
    drivenM: 0,
  };
  let t = start.t;
  let offsetInMovementS = 0;
  let endSample: TruthSample | null = null;

  for (const movement of generateMovements(start, scenario.legs)) {
    while (offsetInMovementS < movement.durationS - TIME_TOLERANCE_S) {
      yield sampleMovement(movement, offsetInMovementS / movement.durationS, t, totals);
      offsetInMovementS += 1;
      t += 1000;
    }
    offsetInMovementS -= movement.durationS;
    endSample = sampleMovement(movement, 1, t, totals);
    totals = endSample.totals;
  }
  if (endSample) yield endSample;
}
