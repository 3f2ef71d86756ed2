import { strFromU8, unzipSync } from 'fflate';
import { autorun } from 'mobx';

import {
  createBackup,
  restoreBackup,
  ROUTE_ID,
  startPhoneWithData,
} from '../../../test/backup/backupActions';
import { storeTrack } from '../../../test/storeTrack';
import { startTestPhone, type TestPhone } from '../../../test/TestPhone';
import { exportFootprints } from '../export/exportFootprints';
import { writeBackup } from './format/writeBackup';

const DAY_MS = 86_400_000;

let phone: TestPhone;

beforeEach(async () => {
  phone = await startPhoneWithData();
});

/** Writes a backup, and calls `interrupt` wherever the writer yields. */
function writeInterruptedBackup(interrupt: () => void) {
  const chunks: Uint8Array[] = [];
  const task = writeBackup(phone.services, { writeBytes: (bytes) => chunks.push(bytes) }, () => {});
  while (!task.next().done) interrupt();
  return Buffer.concat(chunks);
}

describe('shareBackup', () => {
  it('shares one zip file that is named after the date', async () => {
    await createBackup(phone);

    expect(phone.readSharedFile()).toMatchObject({
      name: 'hiking-backup-2026-06-15.zip',
      fileType: { mimeType: 'application/zip' },
    });
  });

  it('writes the documented entries', async () => {
    const entries = unzipSync(await createBackup(phone));

    expect(Object.keys(entries).sort()).toEqual([
      'footprints/2026-06-13.json',
      'footprints/2026-06-14.json',
      'gpx/footprint-2026-06-13.gpx',
      'gpx/footprint-2026-06-14.gpx',
      'manifest.json',
      `routes/${ROUTE_ID}.json`,
      'settings.json',
      'waypoints.json',
    ]);
  });

  it('includes the same GPX file as Export GPX', async () => {
    const entries = unzipSync(await createBackup(phone));

    await exportFootprints(phone.services, [phone.services.footprints.findByDate('2026-06-13')!]);

    expect(strFromU8(entries['gpx/footprint-2026-06-13.gpx']!)).toBe(phone.readSharedFile().text);
  });

  it('reports progress', async () => {
    const { backup } = phone.services;
    const percents: number[] = [];
    autorun(() => backup.state.status === 'running' && percents.push(backup.state.percent));

    await backup.shareBackup();

    expect(percents).toEqual([0, 33, 66]);
  });

  it('shares nothing and leaves no file when it is cancelled', async () => {
    const completion = phone.services.backup.shareBackup();

    phone.services.backup.resetBackup();
    await completion;

    expect(phone.platform.sharing.sharedFiles).toEqual([]);
    expect(phone.platform.fileSystem.listFileUris()).toEqual([]);
    expect(phone.services.settings.values.lastBackupAt).toBeNull();
  });

  it('shares nothing and names the cause when the disk becomes full', async () => {
    phone.platform.fileSystem.availableBytes = 1000;

    await phone.services.backup.shareBackup();

    expect(phone.platform.sharing.sharedFiles).toEqual([]);
    expect(phone.services.backup.state).toMatchObject({
      message: expect.stringContaining('out of storage'),
    });
  });

  it('opens the share sheet only when the app is in the foreground', async () => {
    const { deviceState, fileSystem, sharing } = phone.platform;
    deviceState.updateState({ isForeground: false });
    const completion = phone.services.backup.shareBackup();
    while (!fileSystem.listFileUris().some((uri) => uri.endsWith('.zip'))) {
      await new Promise((resolve) => setTimeout(resolve));
    }
    expect(sharing.sharedFiles).toHaveLength(0);

    deviceState.updateState({ isForeground: true });
    await completion;

    expect(sharing.sharedFiles).toHaveLength(1);
  });
});

describe('writeBackup', () => {
  it('writes one state of a footprint that is being recorded', async () => {
    phone.simulateLegs({ type: 'walk', distanceM: 100 });
    const recordedStates: unknown[] = [];
    const archive = writeInterruptedBackup(() => {
      phone.simulateLegs({ type: 'walk', distanceM: 60 });
      recordedStates.push(phone.readFootprints().at(-1));
    });
    const newPhone = await startTestPhone();

    await restoreBackup(newPhone, archive);

    expect(recordedStates).toContainEqual(newPhone.readFootprints().at(-1));
  });

  it('omits a footprint and a route that are deleted before it reaches them', async () => {
    const { footprints, routes, tracking } = phone.services;
    const footprint = footprints.findByDate('2026-06-14')!;
    const archive = writeInterruptedBackup(() => {
      tracking.deleteFootprint(footprint);
      routes.deleteRoute(ROUTE_ID);
    });
    const newPhone = await startTestPhone();

    await restoreBackup(newPhone, archive);

    expect(newPhone.services.restore.state).toMatchObject({
      result: { footprintCount: 1, routeCount: 0 },
    });
  });
});

describe('isReminderDue', () => {
  it.each([
    { ageDays: 29, isExpected: false },
    { ageDays: 31, isExpected: true },
  ])('is $isExpected when the oldest footprint is $ageDays days old', ({ ageDays, isExpected }) => {
    phone.advanceClock((ageDays - 2) * DAY_MS);

    expect(phone.services.backup.isReminderDue).toBe(isExpected);
  });

  it('stays false while nothing was recorded after the backup', async () => {
    await createBackup(phone);

    phone.advanceClock(100 * DAY_MS);

    expect(phone.services.backup.isReminderDue).toBe(false);
  });

  it('becomes true a month after the first walk that followed the backup', async () => {
    await createBackup(phone);
    phone.simulateLegs({ type: 'walk', distanceM: 200 });

    phone.advanceClock(31 * DAY_MS);

    expect(phone.services.backup.isReminderDue).toBe(true);
  });

  it('is false for restored footprints', async () => {
    const newPhone = await startTestPhone();
    newPhone.advanceClock(100 * DAY_MS);

    await restoreBackup(newPhone, await createBackup(phone));

    expect(newPhone.services.backup.isReminderDue).toBe(false);
  });

  it('stays true after a restore when the phone has older footprints of its own', async () => {
    const otherPhone = await startTestPhone();
    storeTrack(otherPhone, '2026-01-01');

    await restoreBackup(otherPhone, await createBackup(phone));

    expect(otherPhone.services.backup.isReminderDue).toBe(true);
  });
});
