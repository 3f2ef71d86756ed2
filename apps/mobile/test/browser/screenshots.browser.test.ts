import { rmSync } from 'node:fs';
import path from 'node:path';

import { loadInnsbruckTiles } from '../../dev/tiles/loadInnsbruckTiles';
import { TileServer } from '../../dev/tiles/TileServer';
import { launchChromium } from './launchChromium';
import { openPreview } from './openPreview';
import { navigateTo, waitForRender } from './previewActions';
import { SCREENSHOT_SEQUENCES } from './screenshotSequences';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../../test-results/screenshots');
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const THEMES = ['light', 'night', 'dark'];

/** A step can download a map, and takes six screenshots with software rendering. */
const STEP_TIMEOUT_MS = 300_000;

/** The data set holds a small area and a few glyph ranges. The browser logs each 404 as an error. */
const MISSING_TILE_ERROR = /status of 404 .* at \S+\/(vector|terrarium|glyphs)\//;

let browser;
let tileServer;
let tileParameters;

beforeAll(async () => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const tiles = loadInnsbruckTiles();
  tileServer = new TileServer((tilePath) => tiles.get(tilePath) ?? null);
  const { vector, elevation, glyphs } = await tileServer.start();
  tileParameters = { vectorTileUrl: vector, elevationTileUrl: elevation, glyphUrl: glyphs };
  browser = await launchChromium();
});

afterAll(async () => {
  await browser?.close();
  await tileServer?.stop();
});

/** Runs in the page. True also when no topographic map is on screen. */
function areMapsDrawn() {
  return [...document.querySelectorAll('.maplibregl-map')]
    .filter((container) => container.checkVisibility())
    .every((container) => container.ariaBusy === 'false');
}

async function takeScreenshots(page, fileName) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const theme of THEMES) {
      await page.evaluate(
        (changes) => globalThis.preview.phone.services.settings.updateSettings(changes),
        { theme },
      );
      await waitForRender(page);
      await page.waitForFunction(areMapsDrawn);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${viewport.width}-${theme}`, fileName),
      });
    }
  }
}

describe.each(SCREENSHOT_SEQUENCES)('$name', (sequence) => {
  let page;
  let errors;

  beforeAll(async () => {
    const query = new URLSearchParams({ ...sequence.parameters, ...tileParameters, speed: '0' });
    ({ page, errors } = await openPreview(browser, `/?${query}`));
  });

  afterAll(() => page?.close());

  it.each(sequence.steps)(
    'renders $name in every size and theme without an error',
    async (step) => {
      if (step.href) await navigateTo(page, step.href);
      await step.prepare?.(page);
      await page
        .getByText(new RegExp(step.expectedText))
        .filter({ visible: true })
        .first()
        .waitFor();
      await page.evaluate(() => globalThis.preview.phone.services.toasts.dismissToast());

      await takeScreenshots(page, `${sequence.name}-${step.name}.png`);

      expect(errors.splice(0).filter((error) => !MISSING_TILE_ERROR.test(error))).toEqual([]);
    },
    STEP_TIMEOUT_MS,
  );
});
