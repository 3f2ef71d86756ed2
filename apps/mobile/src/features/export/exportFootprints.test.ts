import { Settings } from 'luxon';

import { parseSharedGpx } from '../../../test/parseSharedGpx';
import { createTrack, repeatStep, storeTrack } from '../../../test/storeTrack';
import { startTestPhone, type TestPhone } from '../../../test/TestPhone';
import { exportFootprints } from './exportFootprints';

let phone: TestPhone;

beforeEach(async () => {
  phone = await startTestPhone();
});

afterEach(() => {
  Settings.defaultLocale = 'en-US';
});

it('shares a file that is named after the date and typed as GPX', async () => {
  await exportFootprints(phone.services, [storeTrack(phone, '2026-06-13')]);

  expect(phone.readSharedFile()).toMatchObject({
    name: 'footprint-2026-06-13.gpx',
    fileType: { mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx' },
  });
});

it('writes one track per footprint of a trip', async () => {
  const trip = [storeTrack(phone, '2026-06-12'), storeTrack(phone, '2026-06-13')];

  await exportFootprints(phone.services, trip);

  expect(phone.readSharedFile().name).toBe('footprint-2026-06-12-to-2026-06-13.gpx');
  expect(parseSharedGpx(phone).map(({ name }) => name)).toEqual([
    'Footprint 2026-06-12',
    'Footprint 2026-06-13',
  ]);
});

it('keeps markup in a name as text', async () => {
  const footprint = storeTrack(phone, '2026-06-13', undefined, 'A & B <3 ]]> \u0007🏔️');

  await exportFootprints(phone.services, [footprint]);

  expect(parseSharedGpx(phone)[0].name).toBe('A & B <3 ]]> 🏔️');
});

it.each([true, false])(
  'names the barometer in the creator when hasBarometer is %s',
  async (hasBarometer) => {
    phone = await startTestPhone({ sensors: { hasBarometer } });
    phone.simulateLegs({ type: 'walk', distanceM: 120 });

    await exportFootprints(phone.services, phone.readFootprints());

    expect(phone.readSharedFile().text.includes('with barometer"')).toBe(hasBarometer);
  },
);

it.each(['de-DE', 'fa-IR', 'ar-EG'])('writes the same name and bytes under %s', async (locale) => {
  phone.simulateLegs({ type: 'walk', distanceM: 120, climbM: 10 });
  await exportFootprints(phone.services, phone.readFootprints());
  Settings.defaultLocale = locale;
  const localizedPhone = await startTestPhone();
  localizedPhone.platform.deviceState.updateState({ locale });
  localizedPhone.simulateLegs({ type: 'walk', distanceM: 120, climbM: 10 });

  await exportFootprints(localizedPhone.services, localizedPhone.readFootprints());

  expect(localizedPhone.readSharedFile()).toEqual(phone.readSharedFile());
});

it('refuses a footprint without points', async () => {
  const { footprint } = createTrack('2026-06-13', []);
  phone.services.storage.footprints.saveSummary({ ...footprint, pointCount: 0 });

  const result = exportFootprints(phone.services, phone.readFootprints());

  await expect(result).rejects.toThrow('An empty footprint cannot be exported.');
  expect(phone.platform.sharing.sharedFiles).toEqual([]);
});

it('refuses a walk that lies entirely within its hidden ends', async () => {
  const footprint = storeTrack(phone, '2026-06-13', repeatStep(7, { northM: 50 }));

  const result = exportFootprints(phone.services, [footprint], { hidesEnds: true });

  await expect(result).rejects.toThrow('Nothing is left to export');
  expect(phone.platform.sharing.sharedFiles).toEqual([]);
});

it('shares nothing and leaves no file when the disk fills up halfway', async () => {
  const footprint = storeTrack(phone, '2026-06-13', repeatStep(100, { northM: 50 }));
  const { fileSystem, sharing } = phone.platform;
  const expectedUris = fileSystem.listFileUris();
  fileSystem.availableBytes = 5000;

  await expect(exportFootprints(phone.services, [footprint])).rejects.toThrow('ENOSPC');

  expect(sharing.sharedFiles).toEqual([]);
  expect(fileSystem.listFileUris()).toEqual(expectedUris);
});

it('does not replace a file shared with hidden ends by a later, complete one', async () => {
  const footprint = storeTrack(phone, '2026-06-13', repeatStep(20, { northM: 50 }));

  await exportFootprints(phone.services, [footprint], { hidesEnds: true });
  await exportFootprints(phone.services, [footprint]);

  const [first, second] = phone.platform.sharing.sharedFiles;
  expect(second.uri).not.toBe(first.uri);
});
