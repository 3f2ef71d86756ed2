import type { GpxContent } from '@hiking/gpx';

import type { PlatformServices } from '../../../platform/PlatformServices';
import type { InterruptibleTask } from '../../../scheduling/runInTimeSlices';
import { normalizeName } from '../../../storage/normalizeName';
import type { Route, RouteSegments, RouteTotals } from '../../../storage/Route';
import type { Waypoint } from '../../../storage/WaypointRepository';
import { UserFacingError } from '../../../ui/UserFacingError';
import { DEFAULT_WAYPOINT_NAME } from '../../waypoints/WaypointStore';
import { generateVertices } from '../geometry/measureRoute';

const MAX_ROUTE_COUNT = 1000;
const MAX_WAYPOINT_COUNT = 10_000;
const VERTICES_PER_STEP = 500;

export interface PreparedImport {
  routes: { route: Route; segments: RouteSegments }[];
  waypoints: Waypoint[];
}

/** Converts each track and route that has a length, and each waypoint, to its stored form. */
export function* prepareImport(
  content: GpxContent,
  fileName: string | null,
  { clock, random }: Pick<PlatformServices, 'clock' | 'random'>,
): InterruptibleTask<PreparedImport> {
  const paths = [...content.tracks, ...content.routes];
  validateCount(paths.length, MAX_ROUTE_COUNT, 'routes');
  validateCount(content.waypoints.length, MAX_WAYPOINT_COUNT, 'waypoints');

  const baseName = fileName?.replace(/(\.gpx)?(\.xml)?$/i, '') ?? null;
  const sourceName = selectName(content.name, selectName(baseName, 'Imported GPX'));
  const importedAt = clock.getNowMs();
  const prepared: PreparedImport = { routes: [], waypoints: [] };

  for (const [index, path] of paths.entries()) {
    const totals = yield* measureTotals(path.segments);
    if (totals.distanceM === 0) continue;
    const name = selectName(
      path.name,
      paths.length > 1 ? `${index + 1}. ${sourceName}` : sourceName,
    );
    const route = { id: random.createUuid(), name, importedAt, ...totals };
    prepared.routes.push({ route, segments: path.segments });
  }
  for (const waypoint of content.waypoints) {
    const name = selectName(waypoint.name, DEFAULT_WAYPOINT_NAME);
    prepared.waypoints.push({ ...waypoint, id: random.createUuid(), name, sourceName });
    yield;
  }

  if (prepared.routes.length === 0 && prepared.waypoints.length === 0) {
    throw new UserFacingError('This GPX file contains no route, track or waypoint.');
  }
  return prepared;
}

/** Returns the totals of `measureRoute`, without holding its vertices in memory. */
function* measureTotals(segments: RouteSegments): InterruptibleTask<RouteTotals> {
  const vertices = generateVertices(segments);
  for (let vertexIndex = 0; ; vertexIndex++) {
    if (vertexIndex % VERTICES_PER_STEP === 0) yield;
    const step = vertices.next();
    if (step.done) return step.value;
  }
}

function selectName(name: string | null, fallbackName: string): string {
  return normalizeName(name ?? '') ?? normalizeName(fallbackName) ?? fallbackName;
}

function validateCount(count: number, maxCount: number, pluralNoun: string): void {
  if (count > maxCount) {
    throw new UserFacingError(`This file has ${count} ${pluralNoun}. The limit is ${maxCount}.`);
  }
}
