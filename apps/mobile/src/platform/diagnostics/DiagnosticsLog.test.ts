import { FakeClock } from '../../../dev/fakes/FakeSystemServices';
import { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';
import { DiagnosticsLog, MAX_LOG_ENTRY_COUNT } from './DiagnosticsLog';

function openLog(fileSystem = new MemoryFileSystem()) {
  return new DiagnosticsLog(fileSystem, new FakeClock());
}

it('keeps entries across launches', () => {
  const fileSystem = new MemoryFileSystem();
  openLog(fileSystem).logEvent('trackingState: logging');

  expect(openLog(fileSystem).readEntries()).toEqual([
    '2026-06-15T07:00:00.000Z trackingState: logging',
  ]);
});

it('drops the oldest entry at the limit', () => {
  const log = openLog();

  for (let index = 0; index <= MAX_LOG_ENTRY_COUNT; index++) log.logEvent(`event ${index}`);

  expect(log.readEntries()[0]).toMatch(/event 1$/);
});

it.each([
  ['a coordinate', 'invalid fix 47.26921,11.40410', '47.2'],
  ['a quoted name', 'duplicate name "Anna’s house"', 'Anna'],
  ['a tile URL', 'GET https://tiles.example/14/8710/5744.pbf failed', '8710'],
  ['a file path', 'cannot open /cache/Home.gpx', 'Home'],
])('redacts %s in an error message', (_description, message, privateText) => {
  const log = openLog();

  log.logError('operation', new Error(message));

  expect(log.readEntries()).toEqual([expect.not.stringContaining(privateText)]);
});

it('keeps an entry in memory while the disk is full', () => {
  const fileSystem = new MemoryFileSystem();
  fileSystem.availableBytes = 0;
  const log = openLog(fileSystem);

  log.logEvent('event');

  expect(log.readEntries()).toHaveLength(1);
});
