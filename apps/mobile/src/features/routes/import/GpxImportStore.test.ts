import { formatGpx } from '@hiking/gpx';
import { reaction } from 'mobx';

import { createRoutePoints } from '../../../../test/createRoutePoints';
import { startTestPhone } from '../../../../test/TestPhone';
import { writeFileAtomically } from '../../../platform/files/writeFileAtomically';

const POINTS = createRoutePoints([0, 0], [0, 1000, 100]).map((point) => ({ ...point, t: null }));
const TRACK = { name: 'Ridge', segments: [POINTS] };
const LONG_TRACK = { name: 'Long', segments: [Array(2000).fill(POINTS).flat()] };
const WAYPOINT = { ...POINTS[1], name: 'Hut' };
const GPX = formatGpx({ tracks: [TRACK], waypoints: [WAYPOINT] });
const PICKED_FILE = { uri: 'file:///cache/picked', name: 'Day tour.gpx' };

let phone;

beforeEach(async () => {
  phone = await startTestPhone();
});

function importText(text) {
  writeFileAtomically(phone.platform.fileSystem, PICKED_FILE.uri, Buffer.from(text));
  phone.platform.filePicker.nextFile = PICKED_FILE;
  return phone.services.gpxImport.importPickedFile();
}

function listStoredNames() {
  const { routes, waypoints } = phone.services.storage;
  return [...routes.listRoutes(), ...waypoints.listWaypoints()].map(({ name }) => name);
}

it('stores a track as a route with its totals', async () => {
  await importText(GPX);

  expect(phone.services.routes.routes).toMatchObject([
    { name: 'Ridge', distanceM: expect.closeTo(1000, -1), ascentM: 100, descentM: 0 },
  ]);
});

it('stores waypoints with the name of their file', async () => {
  await importText(GPX);

  expect(phone.services.waypoints.waypoints).toMatchObject([
    { name: 'Hut', sourceName: 'Day tour' },
  ]);
});

it('names an unnamed track after its file', async () => {
  await importText(formatGpx({ tracks: [{ ...TRACK, name: null }] }));

  expect(listStoredNames()).toEqual(['Day tour']);
});

it('adds no duplicates when a file is imported twice', async () => {
  await importText(GPX);
  await importText(GPX);

  expect(listStoredNames()).toEqual(['Ridge', 'Hut']);
});

it("deletes the picker's copy of the file", async () => {
  await importText(GPX);

  expect(phone.platform.fileSystem.exists(PICKED_FILE.uri)).toBe(false);
});

it.each([
  ['cut off', GPX.slice(0, -10)],
  ['not a GPX file', '<kml/>'],
  ['no route, track or waypoint', formatGpx({ tracks: [{ name: 'A', segments: [[POINTS[0]]] }] })],
  ['1001 routes', formatGpx({ tracks: Array(1001).fill(TRACK) })],
])('imports nothing and says "%s"', async (expectedCause, text) => {
  await importText(text);

  expect(phone.services.gpxImport.state.message).toContain(expectedCause);
  expect(listStoredNames()).toEqual([]);
});

it('imports nothing when the disk fills up at the second route', async () => {
  phone.database.execSync('PRAGMA max_page_count = 1');

  await importText(formatGpx({ tracks: [TRACK, LONG_TRACK] }));

  expect(phone.services.gpxImport.state.message).toContain('out of storage');
  expect(listStoredNames()).toEqual([]);
});

it('imports nothing when it is cancelled halfway', async () => {
  const { gpxImport } = phone.services;
  reaction(
    () => gpxImport.state.percent > 50,
    () => gpxImport.resetImport(),
  );

  await importText(formatGpx({ tracks: [LONG_TRACK] }));

  expect(listStoredNames()).toEqual([]);
});

it.each([
  ['deletes the copy that iOS made', 'file:///Inbox/Tour.gpx', false],
  ['keeps a file outside the inbox', 'file:///data/Tour.gpx', true],
])('"Open with" %s', async (_, uri, isExpectedToExist) => {
  writeFileAtomically(phone.platform.fileSystem, uri, Buffer.from(GPX));

  await phone.services.gpxImport.importOpenedFile(uri);

  expect(phone.platform.fileSystem.exists(uri)).toBe(isExpectedToExist);
});
