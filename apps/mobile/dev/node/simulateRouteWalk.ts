import {
  drawRealisticNoise,
  generateTruth,
  type Leg,
  offsetPosition,
  type PathPoint,
  SensorModel,
  type TruthSample,
} from '@hiking/simulator';
import { computeDistanceM } from '@hiking/tracker';

import type { RouteIndex } from '../../src/features/routes/geometry/RouteIndex';
import {
  createRouteProgress,
  isOffRoute,
  updateRouteProgress,
} from '../../src/features/routes/guidance/updateRouteProgress';
import { OFF_ROUTE_DISTANCE_M } from '../../src/features/routes/guidance/updateRouteStatus';

const VERTICES_BETWEEN_RESTS = 300;
const REST: Leg = { type: 'rest', durationS: 600 };
const VERTICES_BEFORE_WRONG_TURN = 20;
const WRONG_TURN_LENGTH_M = 300;
const WRONG_TURN_OFFSET_M = 100;
const WRONG_TURN_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

interface GuidedSample {
  truth: TruthSample;
  progressM: number;
  /** The progress that matching to the closest point would report. */
  nearestProgressM: number;
  raisesAlert: boolean;
}

/** True distances, without GPS noise. */
interface WrongTurnDistances {
  distanceFromTurnM: number;
  distanceFromRouteM: number;
}

export interface WrongTurn {
  alerts: WrongTurnDistances[];
  /** Where the hiker first exceeds the off-route distance, so that no earlier alert is due. */
  departure: WrongTurnDistances;
}

function listPathPoints(index: RouteIndex): PathPoint[] {
  return index.getVertices().map(({ lat, lon, altM }) => ({ lat, lon, altM: altM ?? 0 }));
}

function simulateGuidedWalk(
  index: RouteIndex,
  start: PathPoint,
  legs: Leg[],
  seed: number,
): GuidedSample[] {
  const sensors = new SensorModel({ seed, noise: drawRealisticNoise(seed), hasBarometer: false });
  const samples: GuidedSample[] = [];
  let progress = createRouteProgress();
  for (const truth of generateTruth({ start, legs })) {
    const fix = sensors.sampleSensors(truth).find((event) => event.type === 'location');
    if (!fix?.hAccM) continue;
    const wasOffRoute = isOffRoute(index, progress);
    progress = updateRouteProgress(index, progress, { ...fix, hAccM: fix.hAccM });
    samples.push({
      truth,
      progressM: progress.progressM,
      nearestProgressM: progress.nearest?.progressM ?? 0,
      raisesAlert: isOffRoute(index, progress) && !wasOffRoute,
    });
  }
  return samples;
}

/** Walks all of `trail` with rests and GPS noise, guided by `index`. Returns one sample per fix. */
export function simulateRouteWalk(
  index: RouteIndex,
  seed: number,
  trail: RouteIndex = index,
): GuidedSample[] {
  const points = listPathPoints(trail);
  const legs: Leg[] = [];
  for (let offset = 0; offset < points.length; offset += VERTICES_BETWEEN_RESTS) {
    legs.push(REST, {
      type: 'path',
      points: points.slice(offset, offset + VERTICES_BETWEEN_RESTS),
    });
  }
  return simulateGuidedWalk(index, points[0]!, legs, seed);
}

/**
 * Leaves the route at `fraction` of its vertices, in the compass direction that leads farthest from
 * it. Returns null when that walk never gets `WRONG_TURN_OFFSET_M` away, as between switchbacks.
 */
export function simulateWrongTurn(
  index: RouteIndex,
  fraction: number,
  seed: number,
): WrongTurn | null {
  const allPoints = listPathPoints(index);
  const turnIndex = Math.floor(fraction * (allPoints.length - 1));
  const points = allPoints.slice(0, turnIndex + 1).slice(-VERTICES_BEFORE_WRONG_TURN);
  const turn = allPoints[turnIndex]!;

  function probeOffsetM(bearingDeg: number): number {
    const eastM = WRONG_TURN_OFFSET_M * Math.sin((bearingDeg * Math.PI) / 180);
    const northM = WRONG_TURN_OFFSET_M * Math.cos((bearingDeg * Math.PI) / 180);
    return index.findNearestProjection(offsetPosition(turn, eastM, northM)).offsetM;
  }
  const bearingDeg = WRONG_TURN_BEARINGS_DEG.reduce((best, next) =>
    probeOffsetM(next) > probeOffsetM(best) ? next : best,
  );

  const legs: Leg[] = [
    { type: 'path', points },
    { type: 'walk', distanceM: WRONG_TURN_LENGTH_M, bearingDeg },
  ];
  const samples = simulateGuidedWalk(index, points[0]!, legs, seed).map(
    ({ truth, raisesAlert }) => ({
      raisesAlert,
      distanceFromTurnM: computeDistanceM(turn, truth),
      distanceFromRouteM: index.findNearestProjection(truth).offsetM,
    }),
  );
  if (samples.every((sample) => sample.distanceFromRouteM < WRONG_TURN_OFFSET_M)) return null;
  return {
    alerts: samples.filter((sample) => sample.raisesAlert),
    departure: samples.find((sample) => sample.distanceFromRouteM > OFF_ROUTE_DISTANCE_M)!,
  };
}
