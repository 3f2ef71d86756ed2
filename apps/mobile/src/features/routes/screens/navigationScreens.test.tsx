import { formatGpx } from '@hiking/gpx';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { getTileUrls } from '../../../../dev/tiles/getTileUrls';
import { createRoutePoints } from '../../../../test/createRoutePoints';
import { openTab, pressButton, renderApp, typeText } from '../../../../test/renderApp';
import { startTestPhone } from '../../../../test/TestPhone';
import { writeFileAtomically } from '../../../platform/files/writeFileAtomically';
import { redirectSystemPath } from '../import/openedFile';

const POINTS = createRoutePoints([0, 0], [0, 2000, 400]).map((point) => ({ ...point, t: null }));
const GPX = formatGpx({ tracks: [{ name: 'Ridge', segments: [POINTS] }] });
const FILE_URI = 'file:///cache/primary%3ADay%20tour~1.gpx';

let phone;

beforeEach(async () => {
  phone = await startTestPhone();
  phone.simulateLegs({ type: 'walk', distanceM: 200, climbM: 40 });
});

async function importText(text) {
  writeFileAtomically(phone.platform.fileSystem, FILE_URI, Buffer.from(text));
  phone.platform.filePicker.nextFile = { uri: FILE_URI, name: 'Day tour.gpx' };
  await renderApp(phone, '/routes');
  await pressButton('Import GPX');
  await act(() => jest.advanceTimersByTimeAsync(100));
}

it('shows the remaining distance, ascent and arrival time of a followed route on Now', async () => {
  await importText(GPX);

  await pressButton('Open');
  await pressButton('Follow');
  await openTab('Now');

  expect(
    screen.getByLabelText(/^Ridge, On route, To go: 1.80 km, To climb: 360 m, Arrival: 9:[45]\d/),
  ).toBeOnTheScreen();
});

it('starts the download of the map for a route with one tap', async () => {
  phone.platform.buildConfiguration.tileUrls = getTileUrls('http://127.0.0.1');
  phone.platform.deviceState.updateState({ isOnline: false });
  await importText(GPX);
  await pressButton('Open');

  await fireEvent.press(
    screen.getByRole('button', { name: 'Download map', value: { text: /\d MB/ } }),
  );

  expect(phone.services.offlineMaps.regions).toMatchObject([{ name: 'Ridge' }]);
  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
});

it('names the cause of a failed import', async () => {
  await importText(GPX.slice(0, -30));

  expect(screen.getByText(/This file is cut off/)).toBeOnTheScreen();
});

it('imports a file from "Open with" by its exact URI', async () => {
  writeFileAtomically(phone.platform.fileSystem, FILE_URI, Buffer.from(GPX));

  await renderApp(phone, redirectSystemPath({ path: FILE_URI }));

  expect(await screen.findByText('Imported 1 route')).toBeOnTheScreen();
});

it('follows a footprint in reverse', async () => {
  await renderApp(phone, `/routes/footprint/${phone.services.tracking.todayFootprint.id}`);

  await fireEvent.press(screen.getByRole('switch', { name: 'Reverse direction' }));
  await pressButton('Follow in reverse');
  await openTab('Now');

  expect(screen.getByLabelText(/To go: (1[89]|20)\d m, To climb: 0 m/)).toBeOnTheScreen();
});

it('starts Backtrack with one tap', async () => {
  await renderApp(phone, '/routes');

  await pressButton('Backtrack');
  await openTab('Now');

  expect(screen.getByLabelText(/^Backtrack, On route/)).toBeOnTheScreen();
});

it('does not render the card for fixes in the background', async () => {
  phone.services.navigation.startBacktrack();
  await renderApp(phone);
  await act(() => phone.platform.deviceState.updateState({ isForeground: false }));

  await act(() => phone.simulateLegs({ type: 'walk', distanceM: 100, bearingDeg: 90 }));

  expect(phone.services.navigation.guidance.phase).toBe('offRoute');
  expect(screen.getByLabelText(/^Backtrack, On route/)).toBeOnTheScreen();
});

it('removes the card from Now when following stops', async () => {
  phone.services.navigation.startBacktrack();
  await renderApp(phone);

  await pressButton(/^Backtrack, /);
  await pressButton('Stop');

  expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Backtrack, /)).toBeNull();
});

it('shows the distance and bearing to a marked waypoint on Now', async () => {
  await renderApp(phone, '/waypoints');
  await pressButton('Mark my position');
  await typeText('Name', 'Car');
  await pressButton('Save');
  await act(() => phone.simulateLegs({ type: 'walk', distanceM: 100, bearingDeg: 90 }));

  await pressButton('Car');
  await pressButton('Navigate');
  await openTab('Now');

  expect(
    screen.getByLabelText('Car, Waypoint, Distance: 100 m, Bearing: 270° W'),
  ).toBeOnTheScreen();
});

it('renames a route', async () => {
  await importText(GPX);
  await pressButton('Open');

  await pressButton('Rename');
  await typeText('Name', 'North ridge');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'North ridge' })).toBeOnTheScreen();
});

it('returns to the list after deleting a route', async () => {
  await importText(GPX);
  await pressButton('Open');

  await pressButton('Delete route');
  await pressButton('Delete');

  expect(screen.getByText('No routes yet')).toBeOnTheScreen();
});

it('deletes all waypoints of an imported file', async () => {
  const waypoints = POINTS.slice(0, 2).map((point, index) => ({ ...point, name: `Hut ${index}` }));
  await importText(formatGpx({ tracks: [], waypoints }));
  await pressButton('Open');
  await pressButton('Hut 0');

  await pressButton('Delete all from this file');
  await pressButton('Delete all');

  expect(screen.getByText('No waypoints yet')).toBeOnTheScreen();
});
