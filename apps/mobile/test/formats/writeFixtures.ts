import fs from 'node:fs';
import path from 'node:path';

import initializeSqlJs from 'sql.js';

import { createSqlJsDatabase } from '../../dev/fakes/createSqlJsDatabase';
import { openMemoryDatabase } from '../../dev/node/openMemoryDatabase';
import { createBackup } from '../backup/backupActions';
import { TestPhone } from '../TestPhone';
import {
  CURRENT_BACKUP_FIXTURE,
  CURRENT_DATABASE_FIXTURE,
  FIXTURE_DIRECTORY,
  readBackupValues,
  readDatabaseValues,
} from './fixtureFiles';
import { recordFixtureData } from './recordFixtureData';

/** Never replaces a fixture, because users hold files of its version. */
function writeFixture(name: string, bytes: Uint8Array, expected: unknown) {
  const fixturePath = path.join(FIXTURE_DIRECTORY, name);
  if (fs.existsSync(fixturePath)) return console.log(`Kept ${name}`);
  fs.mkdirSync(FIXTURE_DIRECTORY, { recursive: true });
  fs.writeFileSync(fixturePath, bytes);
  fs.writeFileSync(`${fixturePath}.json`, `${JSON.stringify(expected)}\n`);
  console.log(`Wrote ${name}`);
}

async function writeFixtures() {
  const database = new (await initializeSqlJs()).Database();
  const phone = await recordFixtureData(createSqlJsDatabase(database));
  writeFixture(CURRENT_BACKUP_FIXTURE, await createBackup(phone), readBackupValues(phone));

  const databaseBytes = database.export();
  const { lastFix, altM } = phone.services.tracking.snapshot;
  const start = { t: lastFix!.t, lat: lastFix!.lat, lon: lastFix!.lon, altM: altM! };
  const relaunchedPhone = new TestPhone(await openMemoryDatabase(databaseBytes.slice()), { start });
  await relaunchedPhone.launchApp();
  const trackerSnapshot = relaunchedPhone.services.tracking.snapshot;
  const values = readDatabaseValues(relaunchedPhone);
  writeFixture(CURRENT_DATABASE_FIXTURE, databaseBytes, { start, values, trackerSnapshot });
}

void writeFixtures();
