import type { Activity } from '@hiking/tracker';
import { computeDestinationPoint, getPreciseDistance } from 'geolib';

import { computeHikingSpeedMps } from './computeHikingSpeedMps';
import type { Leg, PathLeg, PathPoint, TravelLeg } from './Scenario';

/** Uniform motion between two points. Every leg reduces to a sequence of these. */
export interface Movement {
  leg: Leg;
  activity: Activity;
  from: PathPoint;
  to: PathPoint;
  distanceM: number;
  durationS: number;
}

const TRAVEL_MODES: Record<TravelLeg['type'], { activity: Activity; speedMps: number }> = {
  walk: { activity: 'walking', speedMps: 1.25 },
  run: { activity: 'running', speedMps: 3 },
  cycle: { activity: 'cycling', speedMps: 25 / 3.6 },
  drive: { activity: 'automotive', speedMps: 20 },
};

const STAIRS_VERTICAL_SPEED_MPS = 0.25;

function createTravelMovement(leg: TravelLeg, from: PathPoint): Movement {
  const { activity, speedMps } = TRAVEL_MODES[leg.type];
  const { latitude, longitude } = computeDestinationPoint(from, leg.distanceM, leg.bearingDeg ?? 0);
  const to = { lat: latitude, lon: longitude, altM: from.altM + (leg.climbM ?? 0) };
  const durationS = leg.distanceM / (leg.speedMps ?? speedMps);
  return { leg, activity, from, to, distanceM: leg.distanceM, durationS };
}

function createPathMovement(leg: PathLeg, from: PathPoint, to: PathPoint): Movement {
  const distanceM = getPreciseDistance(from, to, 0.001);
  const climbM = to.altM - from.altM;
  const durationS =
    distanceM > 0
      ? distanceM / (leg.speedMps ?? computeHikingSpeedMps(climbM / distanceM))
      : Math.abs(climbM) / STAIRS_VERTICAL_SPEED_MPS;
  return { leg, activity: 'walking', from, to, distanceM, durationS };
}

function createMovements(leg: Leg, from: PathPoint): Movement[] {
  switch (leg.type) {
    case 'rest':
      return [
        { leg, activity: 'stationary', from, to: from, distanceM: 0, durationS: leg.durationS },
      ];
    case 'stairs': {
      const to = { ...from, altM: from.altM + leg.climbM };
      const durationS = leg.durationS ?? Math.abs(leg.climbM) / STAIRS_VERTICAL_SPEED_MPS;
      return [{ leg, activity: 'walking', from, to, distanceM: 0, durationS }];
    }
    case 'path':
      return leg.points.map((to, index) =>
        createPathMovement(leg, leg.points[index - 1] ?? from, to),
      );
    default:
      return [createTravelMovement(leg, from)];
  }
}

export function* generateMovements(start: PathPoint, legs: readonly Leg[]): Generator<Movement> {
  let position = start;
  for (const leg of legs) {
    for (const movement of createMovements(leg, position)) {
      if (!(movement.durationS >= 0)) {
        throw new RangeError(`A ${leg.type} leg must last 0 s or more, got ${movement.durationS}`);
      }
      if (movement.durationS > 0) yield movement;
      position = movement.to;
    }
  }
}
