import fs from 'node:fs';
import path from 'node:path';

import { createTracker } from '@hiking/tracker';
import omit from 'lodash/omit';

import { BACKUP_FORMAT_VERSION } from '../../src/features/backup/format/backupFormat';
import { MIGRATIONS } from '../../src/storage/migrations';
import { readUserData } from '../backup/backupActions';
import type { TestPhone } from '../TestPhone';

export const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

const TRACKER_STATE_VERSION: number = JSON.parse(createTracker().serializeState()).version;

export const CURRENT_DATABASE_FIXTURE = `database-${MIGRATIONS.length}-tracker-${TRACKER_STATE_VERSION}.db`;
export const CURRENT_BACKUP_FIXTURE = `backup-${BACKUP_FORMAT_VERSION}.zip`;

/** Each fixture has a JSON file with the values that the app read from it when it was written. */
export function listFixtures(extension: '.db' | '.zip') {
  return fs
    .readdirSync(FIXTURE_DIRECTORY)
    .filter((name) => name.endsWith(extension))
    .map((name) => ({
      name,
      readBytes: () => new Uint8Array(fs.readFileSync(path.join(FIXTURE_DIRECTORY, name))),
      expected: JSON.parse(fs.readFileSync(path.join(FIXTURE_DIRECTORY, `${name}.json`), 'utf8')),
    }));
}

export function readBackupValues(phone: TestPhone) {
  const { values } = phone.services.settings;
  const settings = omit(values, ['consentShownAt', 'lastBackupAt', 'manualAltOffsetM']);
  return { ...readUserData(phone), settings };
}

/** Reads through the app's interfaces, so that the values stay valid after a migration. */
export function readDatabaseValues(phone: TestPhone) {
  const { navigation, settings, storage, waypoints } = phone.services;
  return {
    ...readUserData(phone),
    settings: settings.values,
    mapRegions: storage.mapRegions.listRegions(),
    targetWaypointId: waypoints.targetId,
    followedRoute: {
      name: navigation.routeName,
      points: navigation.routePoints,
      progress: navigation.progress,
    },
    stormAlertState: JSON.parse(storage.stormAlertState.loadState()!),
  };
}
