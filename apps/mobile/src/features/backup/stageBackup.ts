import type { ByteSource } from '@hiking/gpx';
import type { RecordedPoint } from '@hiking/tracker';
import chunk from 'lodash/chunk';
import isMatch from 'lodash/isMatch';

import type { CoreServices } from '../../CoreServices';
import type { InterruptibleTask } from '../../scheduling/runInTimeSlices';
import type { FootprintRepository } from '../../storage/FootprintRepository';
import type { Waypoint } from '../../storage/WaypointRepository';
import type { Manifest, PortableSettings } from './format/backupFormat';
import { type ArchivedFootprint, BackupReader } from './format/BackupReader';
import { encodePoint } from './format/PointTuple';

const INSERT_BATCH_SIZE = 200;

type StagingDependencies = Pick<CoreServices, 'platform' | 'storage'>;

/** A validated backup. Its footprints and routes are in `RestoreStaging`. */
export interface StagedBackup {
  manifest: Manifest;
  settings: PortableSettings;
  newRouteCount: number;
  newWaypoints: Waypoint[];
}

/** Validates a whole archive and stages what the phone lacks. Changes nothing that users see. */
export function* stageBackup(
  dependencies: StagingDependencies,
  source: ByteSource,
  reportProgress: (fraction: number) => void,
): InterruptibleTask<StagedBackup> {
  const { footprints, restoreStaging, routes, waypoints } = dependencies.storage;
  const reader = yield* BackupReader.openArchive(source);
  const manifest = yield* reader.readManifest();
  const settings = yield* reader.readSettings();
  const { footprintDates, routeIds } = manifest;
  const itemCount = footprintDates.length + routeIds.length;

  const newWaypoints: Waypoint[] = [];
  for (const waypoint of yield* reader.readWaypoints()) {
    if (!waypoints.hasDuplicate(waypoint)) newWaypoints.push(waypoint);
    yield;
  }

  yield* restoreStaging.discardRows();
  restoreStaging.createTables();
  for (const [index, date] of footprintDates.entries()) {
    reportProgress(index / itemCount);
    const archived = yield* reader.readFootprint(date);
    yield* reader.verifyGpxCopy(date);
    if (!isFootprintStored(footprints, archived)) yield* stageFootprint(dependencies, archived);
  }

  let newRouteCount = 0;
  for (const [index, id] of routeIds.entries()) {
    reportProgress((footprintDates.length + index) / itemCount);
    const { route, segments } = yield* reader.readRoute(id);
    if (routes.findDuplicateId(route, segments) !== null) continue;
    restoreStaging.stageRoute(route, segments);
    newRouteCount += 1;
  }
  return { manifest, settings, newRouteCount, newWaypoints };
}

/** A name that the footprint received after the backup does not make it a different footprint. */
function isFootprintStored(
  repository: FootprintRepository,
  { footprint, points }: ArchivedFootprint,
): boolean {
  const stored = repository.findByDate(footprint.date);
  return (
    stored !== null &&
    isMatch(stored, { ...footprint, id: stored.id, name: footprint.name ?? stored.name }) &&
    serializePoints(repository.listPoints(stored.id)) === serializePoints(points)
  );
}

function serializePoints(points: readonly RecordedPoint[]): string {
  return JSON.stringify(points.map(encodePoint));
}

function* stageFootprint(
  { platform, storage: { restoreStaging } }: StagingDependencies,
  { footprint, points }: ArchivedFootprint,
): InterruptibleTask {
  // The identifier is in use when the stored footprint has changed since the backup.
  const isIdInUse = restoreStaging.isFootprintIdInUse(footprint.id);
  const id = isIdInUse ? platform.random.createUuid() : footprint.id;
  restoreStaging.stageFootprint({ ...footprint, id });
  for (const batch of chunk(points, INSERT_BATCH_SIZE)) {
    restoreStaging.stagePoints(id, batch);
    yield;
  }
}
