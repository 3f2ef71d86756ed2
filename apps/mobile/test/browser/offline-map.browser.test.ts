import path from 'node:path';

import { loadInnsbruckTiles } from '../../dev/tiles/loadInnsbruckTiles';
import { TileServer } from '../../dev/tiles/TileServer';
import { launchChromium } from './launchChromium';
import { openPreview } from './openPreview';

const SCREENSHOT_PATH = path.join(__dirname, '../../../../test-results/offline-map.png');

/** The app below the preview bar. */
const APP_AREA = { x: 0, y: 24, width: 390, height: 844 };

/** With the margin that the screen adds, this is the whole Innsbruck data set. */
const DOWNLOAD_ROUTE = '/offline-maps/download?west=11.27&south=47.23&east=11.49&north=47.385';
const NORDKETTE_VIEW = { center: [11.3825, 47.3035], zoom: 14 };

const tiles = loadInnsbruckTiles();
const server = new TileServer((tilePath) => tiles.get(tilePath) ?? null);
const failedRequestUrls: string[] = [];
let browser;
let page;
let errors: string[];

function waitForIdleMap() {
  return page.evaluate(async () => {
    globalThis.maplibreMap.triggerRepaint();
    await globalThis.maplibreMap.once('idle');
  });
}

function listRenderedProperties(layerId: string) {
  return page.evaluate(
    (id) =>
      globalThis.maplibreMap
        .queryRenderedFeatures({ layers: [id] })
        .map(({ properties }) => ({ ...properties })),
    layerId,
  );
}

/** MapLibre treats a missing file as an empty tile and reports no error, so the reads are watched. */
function recordFileReads() {
  return page.evaluate(() => {
    const { fileSystem } = globalThis.preview.phone.services.platform;
    const exists = fileSystem.exists.bind(fileSystem);
    globalThis.fileReads = [];
    fileSystem.exists = (uri) => {
      if (uri.includes('/maps/')) globalThis.fileReads.push({ uri, isFound: exists(uri) });
      return exists(uri);
    };
  });
}

beforeAll(async () => {
  const urls = await server.start();
  const parameters = new URLSearchParams({
    speed: '0',
    vectorTileUrl: urls.vector,
    elevationTileUrl: urls.elevation,
    glyphUrl: urls.glyphs,
  });
  browser = await launchChromium();
  ({ page, errors } = await openPreview(browser, `/?${parameters}`, {
    deviceScaleFactor: 2,
    viewport: { width: APP_AREA.width, height: APP_AREA.y + APP_AREA.height },
  }));

  await page.evaluate((route) => globalThis.router.push(route), DOWNLOAD_ROUTE);
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await page.getByText('Ready', { exact: true }).waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.locator('.maplibregl-map').waitFor({ state: 'detached' });

  await server.stop();
  // Until now the browser has logged an HTTP 404 for each overview tile that the data set lacks.
  errors.length = 0;
  page.on('requestfailed', (request) => failedRequestUrls.push(request.url()));
  await recordFileReads();
  await page.evaluate(() => {
    delete globalThis.maplibreMap;
    globalThis.preview.phone.deviceState.updateState({ isOnline: false });
    globalThis.router.navigate('/map');
  });
  await page.waitForFunction(() => 'maplibreMap' in globalThis);
  await page.evaluate((view) => void globalThis.maplibreMap.jumpTo(view), NORDKETTE_VIEW);
  await waitForIdleMap();
  await page.screenshot({ path: SCREENSHOT_PATH, clip: APP_AREA });
}, 300_000);

afterAll(async () => {
  await server.stop();
  await browser?.close();
});

it('reads every kind of data from the downloaded files', async () => {
  const fileReads = await page.evaluate(() => globalThis.fileReads);

  const kinds = new Set(fileReads.map(({ uri }) => uri.match(/maps\/(\w+)/)[1]));
  expect(kinds).toEqual(new Set(['vector', 'elevation', 'contour', 'glyphs']));
});

it('has no failed request', async () => {
  const failedReads = await page.evaluate(() =>
    globalThis.fileReads.filter(({ isFound }) => !isFound),
  );

  expect([...failedRequestUrls, ...failedReads, ...errors]).toEqual([]);
});

it.each(['trail', 'contour', 'forest', 'scree', 'cliff', 'waterway'])(
  'draws the %s layer',
  async (layerId) => {
    expect(await listRenderedProperties(layerId)).not.toEqual([]);
  },
);

it.each([
  ['peak', { name: 'Hafelekarspitze', ele: 2334 }],
  ['hut', { name: 'Bodenstein Alm' }],
  ['contour-elevation', { ele: 1900 }],
])('draws %s labels', async (layerId, expectedProperties) => {
  expect(await listRenderedProperties(layerId)).toContainEqual(
    expect.objectContaining(expectedProperties),
  );
});

it('shades the terrain', async () => {
  const takeScreenshot = async (exaggeration: number) => {
    await page.evaluate(
      (value) =>
        void globalThis.maplibreMap.setPaintProperty('hillshade', 'hillshade-exaggeration', value),
      exaggeration,
    );
    await waitForIdleMap();
    return page.screenshot({ clip: { x: 20, y: 150, width: 150, height: 150 } });
  };

  const shadedImage = await takeScreenshot(0.5);

  expect(shadedImage.equals(await takeScreenshot(0))).toBe(false);
  expect(shadedImage.equals(await takeScreenshot(0.5))).toBe(true);
});

it('labels the contours in feet after a change of units', async () => {
  await page.evaluate(() =>
    globalThis.preview.phone.services.settings.updateSettings({ units: 'imperial' }),
  );
  await page.waitForFunction(() =>
    globalThis.maplibreMap.getLayer('contour')?.sourceLayer.startsWith('imperial'),
  );
  await waitForIdleMap();

  expect(await listRenderedProperties('contour-elevation')).toContainEqual({ ele: 6500 });
});
