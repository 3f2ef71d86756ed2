import { generateGpxChunks } from '@hiking/gpx';
import * as v from 'valibot';

import type { CoreServices } from '../../../CoreServices';
import type { FileWriteHandle } from '../../../platform/files/FileSystem';
import type { InterruptibleTask } from '../../../scheduling/runInTimeSlices';
import type { Footprint, TrackPoint } from '../../../storage/Footprint';
import type { Route, RouteSegments } from '../../../storage/Route';
import { createGpxDocument } from '../../export/createGpxDocument';
import { createGpxFileName } from '../../export/createGpxFileName';
import { ZipWriter } from '../zip/ZipWriter';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  getFootprintEntryName,
  getRouteEntryName,
  GPX_DIRECTORY_NAME,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  SETTINGS_ENTRY_NAME,
  SettingsSchema,
  WAYPOINTS_ENTRY_NAME,
} from './backupFormat';
import { encodePoint } from './PointTuple';

/**
 * Streams all of the user's data to `output`, with one footprint or route in memory at a time. The
 * database can change at every `yield`, so the manifest comes last and lists what was written.
 */
export function* writeBackup(
  { platform, storage }: Pick<CoreServices, 'platform' | 'storage'>,
  output: Pick<FileWriteHandle, 'writeBytes'>,
  reportProgress: (fraction: number) => void,
): InterruptibleTask<Manifest> {
  const manifest: Manifest = {
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_FORMAT_VERSION,
    appVersion: platform.buildConfiguration.appVersion,
    createdAt: platform.clock.getNowMs(),
    footprintDates: [],
    routeIds: [],
  };
  const zip = new ZipWriter(output, manifest.createdAt);
  const dates = storage.footprints.listDates();
  const routes = storage.routes.listRoutes();
  const itemCount = dates.length + routes.length;

  for (const [index, date] of dates.entries()) {
    reportProgress(index / itemCount);
    // No `yield` separates the two reads, so the summary matches the points.
    const footprint = storage.footprints.findByDate(date);
    if (!footprint) continue;
    yield* writeFootprint(zip, footprint, storage.footprints.listPoints(footprint.id));
    manifest.footprintDates.push(date);
  }
  for (const [index, route] of routes.entries()) {
    reportProgress((dates.length + index) / itemCount);
    const segments = storage.routes.loadSegments(route.id);
    if (segments.length === 0) continue;
    yield* writeRoute(zip, route, segments);
    manifest.routeIds.push(route.id);
  }

  // Parsing drops the settings that are not portable.
  const settings = v.parse(SettingsSchema, storage.settings.loadSettings());
  yield* zip.writeEntry(SETTINGS_ENTRY_NAME, JSON.stringify(settings));
  yield* zip.writeEntry(WAYPOINTS_ENTRY_NAME, JSON.stringify(storage.waypoints.listWaypoints()));
  yield* zip.writeEntry(MANIFEST_ENTRY_NAME, JSON.stringify(manifest));
  yield* zip.writeCentralDirectory();
  return manifest;
}

function* writeFootprint(
  zip: ZipWriter,
  footprint: Footprint,
  points: readonly TrackPoint[],
): InterruptibleTask {
  const json = JSON.stringify({ footprint, points: points.map(encodePoint) });
  yield* zip.writeEntry(getFootprintEntryName(footprint.date), json);

  let gpx = '';
  for (const chunk of generateGpxChunks(createGpxDocument([footprint], () => points))) {
    gpx += chunk;
    yield;
  }
  yield* zip.writeEntry(`${GPX_DIRECTORY_NAME}/${createGpxFileName([footprint])}`, gpx);
}

function writeRoute(zip: ZipWriter, route: Route, segments: RouteSegments): InterruptibleTask {
  const tuples = segments.map((points) => points.map(({ lat, lon, altM }) => [lat, lon, altM]));
  return zip.writeEntry(getRouteEntryName(route.id), JSON.stringify({ route, segments: tuples }));
}
