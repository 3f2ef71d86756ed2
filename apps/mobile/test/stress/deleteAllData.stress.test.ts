import fs from 'node:fs';
import path from 'node:path';

import { simulateWalk } from '@hiking/simulator';
import type { Position } from '@hiking/tracker';

import { createBackupFile, selectFile } from '../../dev/node/backupFiles';
import { type FileBackedApp, launchFileBackedApp } from '../../dev/node/launchFileBackedApp';
import { storeHikingHistory } from '../../dev/simulation/storeHikingHistory';
import { exportFootprints } from '../../src/features/export/exportFootprints';
import { deleteAllData } from '../../src/features/settings/deleteAllData';
import { readUserData, ROUTE_ID } from '../backup/backupActions';
import { createRoutePoints } from '../createRoutePoints';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { listFilesWithPositions, readAllFiles } from './listFilesWithPositions';

const rootDirectory = createTemporaryDirectory();

let directory: string;
let app: FileBackedApp;

beforeEach(async () => {
  directory = fs.mkdtempSync(path.join(rootDirectory, 'phone-'));
  app = await launchFileBackedApp(directory);
});

afterEach(() => app.database.close());

/** Returns the saved points, and the fixes, which pass through the tracker state. */
async function recordWalk() {
  const events = simulateWalk({ distanceM: 400, climbM: 40, bearingDeg: 40 });
  app.platform.sensorSource.emitEvents(events);
  const fixes = events.filter((event) => event.type === 'location');
  return [...app.services.tracking.todayPoints, ...fixes];
}

async function exportWalk() {
  const positions = await recordWalk();
  await exportFootprints(app.services, [app.services.tracking.todayFootprint!]);
  return positions;
}

async function storeRoute() {
  const points = createRoutePoints([310, 20], [450, 700], [90, 1300]);
  const totals = { distanceM: 1400, ascentM: 0, descentM: 0 };
  const route = { id: ROUTE_ID, name: 'Ridge', importedAt: 0, ...totals };
  app.services.storage.routes.mergeRoute(route, [points]);
  return points;
}

async function exportWaypoint() {
  const { waypoints } = app.services;
  const points = createRoutePoints([-720, 130]);
  waypoints.markWaypoint('Spring', points[0]!);
  await waypoints.exportWaypoints(waypoints.waypoints);
  return points;
}

async function startBacktrack() {
  const positions = await recordWalk();
  app.services.navigation.startBacktrack();
  return positions;
}

async function stageRestore() {
  const otherPhone = await launchFileBackedApp(path.join(rootDirectory, 'other'));
  storeHikingHistory(otherPhone.services, 1);
  selectFile(app, await createBackupFile(otherPhone));
  await app.services.restore.validatePickedFile();
  const { points } = readUserData(otherPhone).footprints[0]!;
  otherPhone.database.close();
  return points;
}

it.each<[string, () => Promise<Position[]>, string[]]>([
  ['an exported walk', exportWalk, ['footprint-2026-06-15.gpx']],
  ['a route', storeRoute, []],
  ['an exported waypoint', exportWaypoint, ['waypoints-2026-06-15.gpx']],
  ['a Backtrack', startBacktrack, []],
  ['an unconfirmed restore', stageRestore, []],
])('leaves no coordinate of %s in any file', async (_, storePositions, exportedFileNames) => {
  const positions = await storePositions();
  // Copies the rows to the database file, and leaves them in the write-ahead log too.
  app.database.execSync('PRAGMA wal_checkpoint');
  const expectedFileNames = ['hikes.db', 'hikes.db-wal', ...exportedFileNames].sort();
  expect(listFilesWithPositions(directory, positions)).toEqual(expectedFileNames);

  await deleteAllData(app.services);

  expect(listFilesWithPositions(directory, positions)).toEqual([]);
});

it('deletes the log, and the backup, whose coordinates are compressed', async () => {
  const listFileNames = () => readAllFiles(directory).map(({ name }) => name);
  await recordWalk();
  await createBackupFile(app);
  expect(listFileNames()).toEqual(
    expect.arrayContaining(['diagnostics.log', 'hiking-backup-2026-06-15.zip']),
  );

  await deleteAllData(app.services);

  expect(listFileNames().sort()).toEqual(['hikes.db', 'hikes.db-shm', 'hikes.db-wal']);
});
