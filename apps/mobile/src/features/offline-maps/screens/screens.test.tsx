import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { View } from 'react-native';

import { createWebpCodec } from '../../../../dev/tiles/WebpCodec';
import { getTileUrls } from '../../../../dev/tiles/getTileUrls';
import { pressButton, renderApp, typeText } from '../../../../test/renderApp';
import { startTestPhone, type TestPhone } from '../../../../test/TestPhone';
import { createSyntheticTileSource } from '../../../../test/tiles/createSyntheticTileSource';
import { decodeImage } from '../../../platform/maps/decodeImage';
import { getDownloadMapHref } from '../getDownloadMapHref';

const BOUNDS = { west: 11.38, south: 47.3, east: 11.39, north: 47.31 };
const ORIGIN = 'http://127.0.0.1';

const FakeStyledMap = (props) => <View testID="topo-map" {...props} />;

let phone: TestPhone;
let responseStatus: number;

beforeEach(async () => {
  const readTile = createSyntheticTileSource(createWebpCodec(globalThis.CanvasKit));
  responseStatus = 200;
  phone = await startTestPhone({
    configurePlatform: (platform) => {
      platform.buildConfiguration.tileUrls = getTileUrls(ORIGIN);
      platform.mapRenderers.StyledMap = FakeStyledMap;
      platform.tiles.decodeImage = decodeImage;
      platform.tiles.fetch = async (url) => ({
        status: responseStatus,
        headers: { get: () => null },
        arrayBuffer: async () => readTile(url.slice(ORIGIN.length))!.slice().buffer,
      });
    },
  });
  await renderApp(phone, '/offline-maps');
});

const openDownloadScreen = (bounds = BOUNDS) =>
  act(() => router.push(getDownloadMapHref(bounds, 'Nordkette')));
const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(20_000));

async function downloadRegion() {
  await openDownloadScreen();
  await pressButton('Download');
  await advanceTimers();
}

async function getVectorTileUrl() {
  const layout = { width: 358, height: 400 };
  await fireEvent(screen.getByLabelText('Outline of the area'), 'layout', {
    nativeEvent: { layout },
  });
  return screen.getByTestId('topo-map').props.mapStyle.sources.vector.tiles[0];
}

it('shows an empty state without regions', () => {
  expect(screen.getByText('No offline maps yet')).toBeVisible();
});

it('shows the size estimate before anything is downloaded', async () => {
  await openDownloadScreen();

  expect(screen.getByLabelText(/Estimated size.* \d+ MB/)).toBeVisible();
  expect(phone.services.offlineMaps.regions).toEqual([]);
});

it('refuses a large area with the advice to zoom in', async () => {
  await openDownloadScreen({ west: 10, south: 46, east: 13, north: 48 });

  expect(screen.getByText(/Zoom in/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
});

it('refuses a download until the user returns with enough free space', async () => {
  const { deviceState, fileSystem } = phone.platform;
  fileSystem.availableBytes = 10e6;
  await openDownloadScreen();
  expect(screen.getByText('Not enough space')).toBeVisible();

  await act(() => deviceState.updateState({ isForeground: false }));
  fileSystem.availableBytes = 8e9;
  await act(() => deviceState.updateState({ isForeground: true }));

  expect(screen.getByRole('button', { name: 'Download' })).toBeEnabled();
});

it('shows the list for a link with invalid bounds', async () => {
  await act(() => router.push('/offline-maps/download?west=x&south=99'));

  expect(screen.getByText('No offline maps yet')).toBeVisible();
});

it('lists a finished download with its name, size and date', async () => {
  await downloadRegion();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Nordkette' })).toHaveTextContent(
    /Ready · 1 MB · Jun 15, 2026/,
  );
});

it('removes a download in progress on Cancel', async () => {
  responseStatus = 500;
  await openDownloadScreen();
  await pressButton('Download');
  expect(await screen.findByLabelText('Download of Nordkette')).toBeVisible();

  await pressButton('Cancel');

  expect(screen.getByText('No offline maps yet')).toBeVisible();
});

it('finishes a failed download on Try again', async () => {
  responseStatus = 500;
  await downloadRegion();
  responseStatus = 200;

  await pressButton('Try again');
  await advanceTimers();

  expect(screen.getByText('Ready')).toBeVisible();
});

it('renames a region', async () => {
  await downloadRegion();

  await pressButton('Rename');
  await typeText('Name', 'Karwendel');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Karwendel' })).toBeVisible();
});

it('deletes a region after confirmation', async () => {
  await downloadRegion();

  await pressButton('Delete map');
  await pressButton('Delete');

  expect(screen.getByText('No offline maps yet')).toBeVisible();
});

it('draws an area that is not downloaded from the tile server', async () => {
  await openDownloadScreen();

  expect(await getVectorTileUrl()).toBe(getTileUrls(ORIGIN).vector);
});

it('draws a downloaded area from its files even while online', async () => {
  await downloadRegion();

  expect(await getVectorTileUrl()).toBe('file:///data/maps/vector/{z}/{x}/{y}.pbf');
});
