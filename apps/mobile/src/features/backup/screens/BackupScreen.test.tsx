import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createBackup,
  selectArchive,
  startPhoneWithData,
} from '../../../../test/backup/backupActions';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { storeTrack } from '../../../../test/storeTrack';
import { startTestPhone, type TestPhone } from '../../../../test/TestPhone';

let phone: TestPhone;
let archive: Uint8Array;

beforeAll(async () => {
  archive = await createBackup(await startPhoneWithData());
});

beforeEach(async () => {
  phone = await startTestPhone();
});

async function openArchive(bytes: Uint8Array) {
  selectArchive(phone, bytes);
  await renderApp(phone, '/backup');
  await pressButton('Restore from a backup');
}

it('leads from the reminder in History to a shared backup', async () => {
  storeTrack(phone, '2026-05-01');
  await renderApp(phone, '/history');

  await pressButton('Back up');
  await pressButton('Back up everything');

  expect(await screen.findByText('Last backup: Jun 15, 2026')).toBeOnTheScreen();
  expect(phone.platform.sharing.sharedFiles).toHaveLength(1);
});

it('cancels a running backup', async () => {
  const setForeground = (isForeground: boolean) =>
    act(() => phone.platform.deviceState.updateState({ isForeground }));
  await renderApp(phone, '/backup');
  // In the background, the backup stays running until it can open the share sheet.
  await setForeground(false);
  await pressButton('Back up everything');

  await pressButton('Cancel');
  await setForeground(true);

  expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  expect(phone.platform.sharing.sharedFiles).toEqual([]);
});

it('says what a backup adds, and then restores it', async () => {
  await openArchive(archive);
  expect(await screen.findByText('2 footprints')).toBeOnTheScreen();

  await pressButton('Restore');

  expect(await screen.findByText('2 footprints, 1 route, 1 waypoint')).toBeOnTheScreen();
});

it('replaces a day only after a confirmation', async () => {
  storeTrack(phone, '2026-06-13', [{ eastM: 70 }]);
  await openArchive(archive);
  await fireEvent.press(await screen.findByRole('switch', { name: 'Replace Jun 13, 2026' }));
  await pressButton('Restore');
  expect(phone.readFootprints()[0]!.distanceM).toBe(70);

  await pressButton('Replace');

  expect(phone.readFootprints()[0]!.distanceM).toBe(300);
});

it('names the cause when it refuses a file', async () => {
  await openArchive(archive.slice(0, 500));

  expect(await screen.findByText(/cut off before its end/)).toBeOnTheScreen();
});
