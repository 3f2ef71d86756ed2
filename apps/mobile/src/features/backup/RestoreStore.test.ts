import {
  confirmRestore,
  createBackup,
  readUserData,
  restoreBackup,
  ROUTE_ID,
  startPhoneWithData,
  validateBackup,
} from '../../../test/backup/backupActions';
import { hashTables, waitForStagingCleanup } from '../../../test/backup/inspectDatabase';
import { storeTrack } from '../../../test/storeTrack';
import { startTestPhone, type TestPhone } from '../../../test/TestPhone';
import { deleteWalk } from '../history/detail/deleteWalk';
import { deleteAllData } from '../settings/deleteAllData';

const TODAY = '2026-06-15';

let oldPhone: TestPhone;
let newPhone: TestPhone;
let archive: Uint8Array;

beforeEach(async () => {
  oldPhone = await startPhoneWithData();
  newPhone = await startTestPhone();
  archive = await createBackup(oldPhone);
});

describe('before confirmation', () => {
  it('says what it will add', async () => {
    await validateBackup(newPhone, archive);

    expect(newPhone.services.restore.plan).toMatchObject({
      newDates: ['2026-06-13', '2026-06-14'],
      conflicts: [],
      newRouteCount: 1,
      newWaypointCount: 1,
      hasDifferentSettings: true,
    });
  });

  it('shows none of the data', async () => {
    await validateBackup(newPhone, archive);

    expect(readUserData(newPhone)).toEqual({ footprints: [], routes: [], waypoints: [] });
  });

  it("deletes the picker's copy of the archive", async () => {
    await validateBackup(newPhone, archive);

    expect(newPhone.platform.fileSystem.listFileUris()).toEqual([]);
  });

  it.each([
    ['Cancel', () => newPhone.services.restore.resetRestore()],
    ['a relaunch', () => newPhone.launchApp()],
  ])('leaves no staged row after %s', async (_, interrupt) => {
    const expectedHashes = hashTables(newPhone.database);
    await validateBackup(newPhone, archive);

    await interrupt();
    await waitForStagingCleanup(newPhone);

    expect(hashTables(newPhone.database)).toEqual(expectedHashes);
  });

  it('is cancelled by Delete all data', async () => {
    await validateBackup(newPhone, archive);

    await deleteAllData(newPhone.services);

    expect(newPhone.services.restore.plan).toBeNull();
  });
});

describe('merging', () => {
  it('restores every field', async () => {
    await restoreBackup(newPhone, archive);

    expect(readUserData(newPhone)).toEqual(readUserData(oldPhone));
  });

  it('rebuilds the boundaries between walks', async () => {
    await restoreBackup(newPhone, archive);

    const { groupBoundaries } = hashTables(newPhone.database);
    expect(groupBoundaries).toEqual({
      ...hashTables(oldPhone.database).groupBoundaries,
      rowCount: 1,
    });
  });

  it('restores a footprint whose first walk was deleted', async () => {
    deleteWalk(oldPhone.services, oldPhone.services.footprints.findByDate('2026-06-14')!, 0);

    await restoreBackup(newPhone, await createBackup(oldPhone));

    expect(readUserData(newPhone)).toEqual(readUserData(oldPhone));
  });

  it('finds nothing to add or ask on the phone that made the backup', async () => {
    await validateBackup(oldPhone, archive);

    expect(oldPhone.services.restore.plan).toMatchObject({
      newDates: [],
      conflicts: [],
      identicalFootprintCount: 2,
      newRouteCount: 0,
      newWaypointCount: 0,
      hasDifferentSettings: false,
    });
  });

  it('does not duplicate a route that is imported after validation', async () => {
    const { segments, ...route } = readUserData(oldPhone).routes[0]!;
    await validateBackup(newPhone, archive);
    const id = ROUTE_ID.replace(/1$/, '2');
    newPhone.services.storage.routes.mergeRoute({ ...route, id }, segments);

    confirmRestore(newPhone);

    expect(newPhone.services.routes.routes).toMatchObject([{ id }]);
  });

  it('restores only the portable settings', async () => {
    const expectedSettings = { ...newPhone.services.settings.values, units: 'imperial' };
    oldPhone.services.settings.updateSettings({ consentShownAt: 1, manualAltOffsetM: 25 });

    await restoreBackup(newPhone, await createBackup(oldPhone));

    const lastBackupAt = oldPhone.platform.clock.nowMs;
    expect(newPhone.services.settings.values).toEqual({ ...expectedSettings, lastBackupAt });
  });

  it("keeps the phone's settings on request", async () => {
    await validateBackup(newPhone, archive);

    newPhone.services.restore.confirmRestore({ replacedDates: new Set(), restoresSettings: false });

    expect(newPhone.services.settings.values.units).toBe('metric');
  });

  it('applies nothing when the last write fails', async () => {
    storeTrack(newPhone, '2026-06-13');
    const expectedData = readUserData(newPhone);
    newPhone.database.execSync(`CREATE TRIGGER failUnits BEFORE INSERT ON settings
      WHEN NEW.key = 'units' BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`);

    await restoreBackup(newPhone, archive, ['2026-06-13']);

    expect(newPhone.services.restore.state.status).toBe('failed');
    expect(readUserData(newPhone)).toEqual(expectedData);
  });
});

describe('a day that differs on this phone', () => {
  it('is kept unless the user chose to replace it', async () => {
    const footprint = storeTrack(newPhone, '2026-06-13', [{ eastM: 70 }]);

    await restoreBackup(newPhone, archive);

    expect(newPhone.readFootprints()).toMatchObject([footprint, { date: '2026-06-14' }]);
  });

  it('leaves no staged point when it is kept', async () => {
    storeTrack(newPhone, '2026-06-13', [{ eastM: 70 }]);

    await restoreBackup(newPhone, archive);
    await waitForStagingCleanup(newPhone);

    expect(newPhone.database.getAllSync('PRAGMA foreign_key_check', [])).toEqual([]);
  });

  it('is replaced on request', async () => {
    storeTrack(newPhone, '2026-06-13', [{ eastM: 70 }]);

    await restoreBackup(newPhone, archive, ['2026-06-13']);

    expect(newPhone.readFootprints()).toEqual(oldPhone.readFootprints());
  });

  it('gets back a walk that was deleted after the backup', async () => {
    deleteWalk(oldPhone.services, oldPhone.services.footprints.findByDate('2026-06-14')!, 0);

    await restoreBackup(oldPhone, archive, ['2026-06-14']);

    expect(oldPhone.readFootprints()[1]!.points).toHaveLength(3);
  });

  it('is listed as a conflict when its recording starts after validation', async () => {
    oldPhone.simulateLegs({ type: 'walk', distanceM: 500 });
    await validateBackup(newPhone, await createBackup(oldPhone));

    newPhone.simulateLegs({ type: 'walk', distanceM: 100 });

    expect(newPhone.services.restore.plan?.conflicts).toMatchObject([{ date: TODAY }]);
  });

  it('continues in a new segment when it is today and is replaced while logging', async () => {
    oldPhone.simulateLegs({ type: 'walk', distanceM: 500 });
    const archivedPoints = oldPhone.readFootprints().at(-1)!.points;
    newPhone.simulateLegs({ type: 'walk', distanceM: 2000, bearingDeg: 90 });

    await restoreBackup(newPhone, await createBackup(oldPhone), [TODAY]);
    newPhone.simulateLegs({ type: 'walk', distanceM: 300, bearingDeg: 90 });

    const { points, ...footprint } = newPhone.readFootprints().at(-1)!;
    expect(points.slice(0, archivedPoints.length)).toEqual(archivedPoints);
    expect(footprint).toMatchObject({
      pointCount: points.length,
      segmentCount: 2,
      distanceM: expect.closeTo(800, -2),
    });
  });
});
