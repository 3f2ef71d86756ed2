import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  createBackup,
  editEntries,
  readUserData,
  replaceText,
  restoreBackup,
  startPhoneWithData,
} from '../../../test/backup/backupActions';
import { hashTables, waitForStagingCleanup } from '../../../test/backup/inspectDatabase';
import { startTestPhone } from '../../../test/TestPhone';
import { stageBackup } from './stageBackup';

const LAST_FOOTPRINT = 'footprints/2026-06-14.json';
const DIRECTORY_HEADER_SIZE_BYTES = 46;
const FIELD_OFFSETS = { flags: 8, compressionMethod: 10, crc32: 16, sizeBytes: 24 };

let archive: Uint8Array;
let archivedData: ReturnType<typeof readUserData>;

beforeAll(async () => {
  const phone = await startPhoneWithData();
  archive = await createBackup(phone);
  archivedData = readUserData(phone);
});

function renameEntries(getName: (name: string) => string) {
  const entries = Object.entries(unzipSync(archive)).reverse();
  return Object.fromEntries(entries.map(([name, bytes]) => [getName(name), bytes]));
}

function setDirectoryField(name: string, field: keyof typeof FIELD_OFFSETS, value: number) {
  const bytes = Buffer.from(archive);
  const headerOffset = bytes.lastIndexOf(name) - DIRECTORY_HEADER_SIZE_BYTES;
  bytes.writeUInt32LE(value, headerOffset + FIELD_OFFSETS[field]);
  return bytes;
}

function editFootprint(pattern: RegExp, text: string) {
  return replaceText(archive, LAST_FOOTPRINT, pattern, text);
}

function setEntryCount(entryCount: number) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt16LE(entryCount, bytes.length - 12);
  return bytes;
}

function setAllSizes(sizeBytes: number) {
  const bytes = Buffer.from(archive);
  for (const name of Object.keys(unzipSync(archive))) {
    const headerOffset = bytes.lastIndexOf(name) - DIRECTORY_HEADER_SIZE_BYTES;
    bytes.writeUInt32LE(sizeBytes, headerOffset + FIELD_OFFSETS.sizeBytes);
  }
  return bytes;
}

it.each<[string, () => Uint8Array]>([
  [
    'in a directory, with the metadata entries of Finder',
    () =>
      zipSync({
        'Sicherung für Juni/': new Uint8Array(),
        'Sicherung für Juni/.DS_Store': new Uint8Array(8),
        '__MACOSX/Sicherung für Juni/._manifest.json': new Uint8Array(8),
        ...renameEntries((name) => `Sicherung für Juni/${name}`),
      }),
  ],
  ['with backslashes', () => zipSync(renameEntries((name) => `b/${name}`.replaceAll('/', '\\')))],
  ['without compression', () => zipSync(unzipSync(archive), { level: 0 })],
  ['with a byte order mark', () => replaceText(archive, 'manifest.json', /^/, '\uFEFF')],
  [
    'without a GPX copy',
    () => editEntries(archive, (entries) => delete entries['gpx/footprint-2026-06-13.gpx']),
  ],
])('restores an archive that was zipped again %s', async (_, createArchive) => {
  const phone = await startTestPhone();

  await restoreBackup(phone, createArchive());

  expect(readUserData(phone)).toEqual(archivedData);
});

it.each<[string, () => Uint8Array, RegExp]>([
  ['an empty file', () => new Uint8Array(), /is empty/],
  ['a GPX file', () => strToU8('<gpx version="1.1"><trk></trk></gpx>'), /is not a backup/],
  ['a truncated archive', () => archive.slice(0, -30), /cut off/],
  ['a backup inside another zip', () => zipSync({ 'backup.zip': archive }), /not a backup/],
  ["another app's manifest", () => zipSync({ 'manifest.json': strToU8('{}') }), /not a backup/],
  [
    'two backups',
    () => zipSync({ first: unzipSync(archive), second: unzipSync(archive) }),
    /more than one backup/,
  ],
  [
    'a newer version',
    () => replaceText(archive, 'manifest.json', /"version":.*/, '"version":999}'),
    /newer version/,
  ],
  [
    'a missing footprint',
    () => editEntries(archive, (entries) => delete entries[LAST_FOOTPRINT]),
    /missing.*2026-06-14/,
  ],
  ['a wrong CRC', () => setDirectoryField(LAST_FOOTPRINT, 'crc32', 1), /damaged.*2026-06-14/],
  [
    'a wrong CRC of a GPX copy',
    () => setDirectoryField('gpx/footprint-2026-06-14.gpx', 'crc32', 1),
    /damaged/,
  ],
  ['an understated size', () => setDirectoryField(LAST_FOOTPRINT, 'sizeBytes', 10), /damaged/],
  ['a password', () => setDirectoryField(LAST_FOOTPRINT, 'flags', 1), /password/],
  ['LZMA', () => setDirectoryField(LAST_FOOTPRINT, 'compressionMethod', 14), /cannot read/],
  ['an oversized entry', () => setDirectoryField(LAST_FOOTPRINT, 'sizeBytes', 65e6), /64 MB/],
  ['oversized content', () => setAllSizes(2e9), /8 GB/],
  ['too many entries', () => setEntryCount(65_001), /more files/],
  ['malformed JSON', () => editFootprint(/}$/, ''), /not valid.*2026-06-14/],
  ['a latitude of 147', () => editFootprint(/,47\./, ',147.'), /not valid/],
  ['an infinite peak', () => editFootprint(/"peakM":\d+/, '"peakM":1e999'), /not valid/],
  ['a wrong point count', () => editFootprint(/"pointCount":3/, '"pointCount":2'), /not valid/],
  ['a repeated date', () => editFootprint(/2026-06-14/, '2026-06-13'), /not valid/],
])('refuses %s with the cause, and changes nothing', async (_, createArchive, expectedMessage) => {
  const phone = await startTestPhone();
  const expectedHashes = hashTables(phone.database);

  await restoreBackup(phone, createArchive());
  await waitForStagingCleanup(phone);

  const message = expect.stringMatching(expectedMessage);
  expect(phone.services.restore.state).toEqual({ status: 'failed', message });
  expect(hashTables(phone.database)).toEqual(expectedHashes);
});

it('refuses an archive above 2 GB without reading it', async () => {
  const { services } = await startTestPhone();
  const readBytes = jest.fn();

  const task = stageBackup(services, { sizeBytes: 2e9 + 1, readBytes }, () => {});

  expect(() => task.next()).toThrow(expect.objectContaining({ code: 'archiveTooLarge' }));
  expect(readBytes).not.toHaveBeenCalled();
});

it('restores the exact data or names a cause when any one bit is flipped', async () => {
  const property = fc.asyncProperty(
    fc.noBias(fc.nat(archive.length - 1)),
    fc.nat(7),
    async (byteIndex, bitIndex) => {
      const phone = await startTestPhone();

      await restoreBackup(phone, archive.with(byteIndex, archive[byteIndex]! ^ (1 << bitIndex)));

      const { state } = phone.services.restore;
      if (state.status === 'failed') expect(state.message).not.toContain('restart the app');
      else expect(readUserData(phone)).toEqual(archivedData);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 100 });
});
