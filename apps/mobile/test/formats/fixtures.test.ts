import { openMemoryDatabase } from '../../dev/node/openMemoryDatabase';
import type { SqlDatabase } from '../../src/platform/database/SqlDatabase';
import { JsonStateRepository } from '../../src/storage/JsonStateRepository';
import { listTableNames } from '../../src/storage/listTableNames';
import { restoreBackup } from '../backup/backupActions';
import { hashTables } from '../backup/inspectDatabase';
import { startTestPhone, TestPhone } from '../TestPhone';
import {
  CURRENT_BACKUP_FIXTURE,
  CURRENT_DATABASE_FIXTURE,
  listFixtures,
  readBackupValues,
  readDatabaseValues,
} from './fixtureFiles';
import { recordFixtureData } from './recordFixtureData';

const databaseFixtures = listFixtures('.db');
const backupFixtures = listFixtures('.zip');

async function launchFixture({ readBytes, expected }: (typeof databaseFixtures)[number]) {
  const phone = new TestPhone(await openMemoryDatabase(readBytes()), { start: expected.start });
  await phone.launchApp();
  return phone;
}

function readSchema({ database }: TestPhone) {
  return database.getAllSync('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

function listTrackerStateKeys(database: SqlDatabase) {
  return new Set(new JsonStateRepository(database, 'trackerState').loadState()!.match(/"\w+":/g));
}

describe.each(databaseFixtures)('$name', (fixture) => {
  it('yields every field', async () => {
    const phone = await launchFixture(fixture);

    expect(readDatabaseValues(phone)).toMatchObject(fixture.expected.values);
  });

  it('migrates to the schema of a new database', async () => {
    const phone = await launchFixture(fixture);

    expect(readSchema(phone)).toEqual(readSchema(await startTestPhone()));
  });

  it('continues the interrupted hike', async () => {
    const phone = await launchFixture(fixture);
    const [footprint] = fixture.expected.values.footprints;

    phone.simulateLegs({ type: 'walk', distanceM: 1000, climbM: 50, bearingDeg: 180 });

    expect(phone.services.tracking.todayFootprint).toMatchObject({
      id: footprint.id,
      distanceM: expect.closeTo(footprint.distanceM + 1000, -2),
      ascentM: expect.closeTo(footprint.ascentM + 50, -1),
      peakM: expect.closeTo(fixture.expected.start.altM + 50, -1),
    });
  });
});

it.each(backupFixtures)('restores every field of $name', async ({ readBytes, expected }) => {
  const phone = await startTestPhone();

  await restoreBackup(phone, readBytes());

  expect(readBackupValues(phone)).toMatchObject(expected);
});

describe('the current formats (see "Changing a format" in docs/data-formats.md)', () => {
  const currentFixture = databaseFixtures.find(({ name }) => name === CURRENT_DATABASE_FIXTURE)!;

  it('have fixtures', () => {
    expect([...databaseFixtures, ...backupFixtures].map(({ name }) => name)).toEqual(
      expect.arrayContaining([CURRENT_DATABASE_FIXTURE, CURRENT_BACKUP_FIXTURE]),
    );
  });

  it('have a row in every table of the database fixture', async () => {
    const database = await openMemoryDatabase(currentFixture.readBytes());

    const tables = hashTables(database);

    expect(listTableNames(database).filter((name) => tables[name]!.rowCount === 0)).toEqual([]);
  });

  it('restore the tracker state of the database fixture', async () => {
    const phone = await launchFixture(currentFixture);

    expect(phone.services.tracking.snapshot).toMatchObject({
      ...currentFixture.expected.trackerSnapshot,
      trackingState: 'logging',
    });
  });

  it('have the tracker state keys of the database fixture', async () => {
    const expectedKeys = listTrackerStateKeys(await openMemoryDatabase(currentFixture.readBytes()));

    const { database } = await recordFixtureData();

    expect(listTrackerStateKeys(database)).toEqual(expectedKeys);
  });
});
