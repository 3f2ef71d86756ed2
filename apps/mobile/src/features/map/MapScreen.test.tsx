import { DEFAULT_START } from '@hiking/simulator';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createRoutePoints } from '../../../test/createRoutePoints';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';
import { startRoomOfTwo } from '../../../test/team/TestTeam';
import { startTestPhone } from '../../../test/TestPhone';

const TILE_URL = 'http://127.0.0.1/{z}/{x}/{y}';
const INNSBRUCK_BOUNDS = { west: 11.3, south: 47.2, east: 11.5, north: 47.4 };
const DISTANT_CAMERA = { center: { lat: 46, lon: 8 }, zoom: 13, bearingDeg: 0 };

const fetchTile = jest.fn();

beforeEach(() => fetchTile.mockReset().mockImplementation(async () => createEmptyTileResponse()));

function createEmptyTileResponse() {
  return { status: 200, headers: new Headers(), arrayBuffer: async () => new ArrayBuffer(0) };
}

function addRenderers(platform) {
  platform.tiles.fetch = fetchTile;
  platform.buildConfiguration.tileUrls = {
    vector: TILE_URL,
    elevation: TILE_URL,
    glyphs: TILE_URL,
  };
  platform.mapRenderers = {
    StandardMap: (props) => <View testID="standard-renderer" {...props} />,
    StyledMap: (props) => <View testID="topo-renderer" {...props} />,
  };
}

async function renderMap(phone) {
  await renderApp(phone, '/map');
  const layout = { width: 390, height: 700 };
  await fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent: { layout } });
}

/** Opens the Map after a short walk. */
async function openMap({ isOnline = true } = {}) {
  const phone = await startTestPhone({ configurePlatform: addRenderers });
  phone.platform.deviceState.updateState({ isOnline });
  phone.simulateLegs({ type: 'walk', distanceM: 60 });
  await renderMap(phone);
  return phone;
}

function getRendererProps() {
  return screen.queryByTestId(/-renderer$/, { includeHiddenElements: true })?.props;
}

function getLayer() {
  return getRendererProps()?.testID.replace('-renderer', '') ?? 'grid';
}

function findLine(id) {
  return getRendererProps().lines.find((line) => line.id === id);
}

async function disconnectNetwork(phone) {
  await act(() => phone.platform.deviceState.updateState({ isOnline: false }));
}

async function addRegion({ services: { offlineMaps, storage } }) {
  storage.mapRegions.insertRegion('region', 'Innsbruck', '2026-06-15', INNSBRUCK_BOUNDS);
  storage.mapRegions.markRegionReady('region', 1);
  await act(() => offlineMaps.reloadRegions());
}

describe('a downloaded region', () => {
  const FILE_SOURCE = { tiles: [expect.stringMatching(/^file:/)] };
  const getVectorSource = () => getRendererProps().mapStyle.sources.vector;

  it('is drawn from its files by default, also online', async () => {
    await addRegion(await openMap());

    expect(getVectorSource()).toMatchObject(FILE_SOURCE);
    expect(fetchTile).not.toHaveBeenCalled();
  });

  it('replaces Standard when the phone is online but no tile loads', async () => {
    fetchTile.mockRejectedValue(new Error('Network request failed'));
    const phone = await openMap();
    await act(() => phone.services.settings.updateSettings({ mapLayer: 'standard' }));
    await addRegion(phone);

    await act(() => jest.advanceTimersByTimeAsync(20_000));

    expect(getVectorSource()).toMatchObject(FILE_SOURCE);
  });

  it('gives an overview map after the hiker has left it offline', async () => {
    const phone = await openMap();
    await addRegion(phone);
    await disconnectNetwork(phone);

    const camera = { center: { lat: 47.3, lon: 11.56 }, zoom: 13, bearingDeg: 0 };
    await act(() => getRendererProps().onCameraChange(camera));

    expect(getVectorSource()).toMatchObject({ ...FILE_SOURCE, maxzoom: 11 });
  });
});

describe('the layer', () => {
  it('is the grid with "Map offline" without a connection', async () => {
    await openMap({ isOnline: false });

    expect(getLayer()).toBe('grid');
    expect(screen.getByText('Map offline')).toBeVisible();
    expect(screen.getByRole('img', { name: 'Your position' })).toBeVisible();
  });

  it('changes from the grid to the cached map with one tap', async () => {
    await openMap({ isOnline: false });

    await pressButton(/Try cached map/);

    expect(getLayer()).toBe('standard');
  });

  it('stays, with "Map offline", when the connection drops', async () => {
    await disconnectNetwork(await openMap());

    expect(getLayer()).toBe('standard');
    expect(screen.getByText('Map offline')).toBeVisible();
  });

  it('becomes the grid far from the view that was loaded', async () => {
    await disconnectNetwork(await openMap());

    await act(() => getRendererProps().onCameraChange(DISTANT_CAMERA));

    expect(getLayer()).toBe('grid');
  });

  it('can be switched', async () => {
    await openMap();

    await pressButton('Map layers');
    await fireEvent.press(screen.getByRole('radio', { name: 'Topo' }));

    expect(getLayer()).toBe('topo');
  });

  it('is Topo in the Night theme', async () => {
    const phone = await openMap();

    await act(() => phone.services.settings.updateSettings({ theme: 'night' }));

    expect(getLayer()).toBe('topo');
  });
});

describe("today's track", () => {
  it('is split at a time gap', async () => {
    const phone = await openMap();

    await act(() => phone.advanceClock(15 * 60_000));
    await act(() => phone.simulateLegs({ type: 'run', distanceM: 120 }));

    expect(findLine('track').segments).toHaveLength(2);
  });

  it('is not rebuilt on a change of position or heading', async () => {
    const phone = await openMap();
    const { lines } = getRendererProps();

    await act(() => phone.simulateLegs({ type: 'walk', distanceM: 10 }));
    await act(() => phone.platform.headingSource.emitHeading(90));

    expect(getRendererProps().lines).toBe(lines);
  });

  it('is not rendered while another tab is open', async () => {
    const phone = await openMap();
    await openTab('History');
    const { annotations } = getRendererProps();

    await act(() => phone.simulateLegs({ type: 'walk', distanceM: 120 }));

    expect(getRendererProps().annotations).toBe(annotations);
  });
});

describe('the camera', () => {
  it('stays where the user panned to', async () => {
    const phone = await openMap();
    await act(() => getRendererProps().onCameraChange(DISTANT_CAMERA));

    await act(() => phone.simulateLegs({ type: 'walk', distanceM: 10 }));

    expect(getRendererProps().camera).toEqual(DISTANT_CAMERA);
  });

  it('follows the position after Recenter', async () => {
    const phone = await openMap();
    await act(() => getRendererProps().onCameraChange(DISTANT_CAMERA));

    await pressButton('Recenter');
    await act(() => phone.simulateLegs({ type: 'walk', distanceM: 10 }));

    expect(phone.services.tracking.lastFix).toMatchObject(getRendererProps().camera.center);
  });

  it('turns with the heading in heading-up mode', async () => {
    const phone = await openMap();

    await fireEvent.press(screen.getByRole('switch', { name: 'Heading up' }));
    await act(() => phone.platform.headingSource.emitHeading(120));

    expect(getRendererProps().camera.bearingDeg).toBe(120);
  });

  it('changes the scale with the zoom buttons', async () => {
    await openMap();
    expect(screen.getByLabelText('Scale: 200 m')).toBeVisible();

    await pressButton('Zoom in');

    expect(screen.getByLabelText('Scale: 100 m')).toBeVisible();
  });

  it('moves to a followed route that is far away', async () => {
    const phone = await openMap();
    const points = createRoutePoints([50_000, 0], [51_000, 0], [52_000, 0]);
    const route = { routeId: null, name: 'Ridge', isReversed: false, segments: [points] };

    await act(() => phone.services.navigation.followRoute(route));

    expect(findLine('route').segments).toHaveLength(1);
    expect(getRendererProps().camera.center.lon).toBeCloseTo(points[1].lon, 4);
  });
});

describe('a new waypoint', () => {
  it('is at the position of a long press', async () => {
    const phone = await openMap();

    await act(() => getRendererProps().onLongPress({ lat: 47.3, lon: 11.4 }));
    await pressButton('Save');

    expect(phone.services.waypoints.waypoints).toMatchObject([
      { lat: 47.3, lon: 11.4, altM: null },
    ]);
  });

  it('is at the current position and altitude with Mark', async () => {
    const phone = await openMap();

    await pressButton('Mark');
    await pressButton('Save');

    expect(phone.services.waypoints.waypoints).toMatchObject([
      { lat: phone.services.tracking.lastFix.lat, altM: expect.closeTo(DEFAULT_START.altM, 0) },
    ]);
  });
});

it('points the Compass at a team member who is pressed', async () => {
  jest.useFakeTimers();
  await renderMap((await startRoomOfTwo()).ana);

  await pressButton('Ben');

  expect(screen.getByRole('button', { name: 'Stop pointing at Ben' })).toBeVisible();
});
