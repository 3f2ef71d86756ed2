import {
  createHikeScenario,
  drawRealisticNoise,
  generateEvents,
  type Terrain,
} from '@hiking/simulator';
import { createTracker, type RecordedFootprint, type RecordedPoint } from '@hiking/tracker';

import type { CoreServices } from '../../src/CoreServices';

const MS_PER_DAY = 86_400_000;
/** About 1 m. Moves each day's copy of a track, so that no two days have the same coordinates. */
const DAILY_SHIFT_DEG = 1e-5;

interface Track {
  footprint: RecordedFootprint;
  points: RecordedPoint[];
}

function recordTrack(terrain: Terrain, distanceM: number, seed: number): Track {
  const tracker = createTracker();
  const scenario = createHikeScenario({ terrain, distanceM, seed });
  const points: RecordedPoint[] = [];
  for (const event of generateEvents(scenario, { seed, noise: drawRealisticNoise(seed) })) {
    for (const output of tracker.processEvent(event)) {
      if (output.type === 'pointSaved') points.push(output.point);
    }
  }
  const { footprint } = tracker.getSnapshot();
  if (!footprint) throw new Error(`a hike of distanceM ${distanceM} recorded no footprint`);
  return { footprint, points };
}

function shiftTrack({ footprint, points }: Track, ageDays: number): Track {
  const ageMs = ageDays * MS_PER_DAY;
  const startedAt = footprint.startedAt - ageMs;
  const date = new Date(startedAt).toISOString().slice(0, 10);
  return {
    footprint: { ...footprint, date, startedAt, endedAt: footprint.endedAt - ageMs },
    points: points.map((point) => ({
      ...point,
      t: point.t - ageMs,
      lat: point.lat + ageDays * DAILY_SHIFT_DEG,
      lon: point.lon + ageDays * DAILY_SHIFT_DEG,
    })),
  };
}

/**
 * Stores the `dayCount` days before `DEFAULT_START`: a 4 km walk on six days of the week, and a
 * named 14 km summit hike on the seventh. Every fourth hike also has a route and a waypoint.
 */
export function storeHikingHistory(
  { platform, storage }: Pick<CoreServices, 'platform' | 'storage'>,
  dayCount: number,
  seed: number = 1,
): void {
  const { footprints, routes, waypoints } = storage;
  const walk = recordTrack('rolling', 4000, seed);
  const hike = recordTrack('summit', 14_000, seed);

  function storeDay(ageDays: number): void {
    const isHike = ageDays % 7 === 1;
    const { footprint, points } = shiftTrack(isHike ? hike : walk, ageDays);
    const footprintId = footprints.saveSummary(footprint);
    for (const point of points) footprints.insertPoint(footprintId, point);

    const name = `Hike of ${footprint.date}`;
    if (isHike) footprints.renameFootprint(footprintId, name);
    const [firstPoint] = points;
    if (ageDays % 28 !== 1 || !firstPoint) return;
    const { lat, lon, altM, t } = firstPoint;
    const { distanceM, ascentM, descentM } = footprint;
    const id = platform.random.createUuid();
    routes.mergeRoute({ id, name, importedAt: t, distanceM, ascentM, descentM }, [points]);
    waypoints.mergeWaypoint({ id, name, lat, lon, altM, t, sourceName: null });
  }

  for (let ageDays = dayCount; ageDays > 0; ageDays--) {
    storage.database.withTransactionSync(() => storeDay(ageDays));
  }
}
