import { readFileSync } from 'node:fs';

import { listExternalRecordings } from '@hiking/simulator/node';

import { UnitFormatter } from '../../src/ui/UnitFormatter';
import { executeReplay } from '../executeReplay';
import { launchChromium } from './launchChromium';
import { openPreview } from './openPreview';
import { pickFile, pressButton } from './previewActions';

let browser;
let page;
let errors = [];

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  await page?.close();
  expect(errors).toEqual([]);
});

afterAll(() => browser.close());

/** At this size the control panel is open beside the app. */
async function openDesktopPreview(route) {
  ({ page, errors } = await openPreview(browser, route, { viewport: { width: 900, height: 900 } }));
}

async function readPointCount() {
  return parseInt(await page.getByText(/^\d+ points/).textContent(), 10);
}

it('opens on a hike that is being recorded', async () => {
  await openDesktopPreview('/');
  const initialPointCount = await readPointCount();

  await page.getByText(`${initialPointCount} points`).waitFor({ state: 'hidden' });

  expect(await readPointCount()).toBeGreaterThan(initialPointCount);
  expect(await page.getByText('Logging', { exact: true }).isVisible()).toBe(true);
});

it('switches to the scenario that the control panel selects', async () => {
  await openDesktopPreview('/?scenario=rest&speed=0');

  await page.getByRole('radio', { name: 'Stairs' }).click();

  expect(await page.getByLabel(/^Floor:/).getAttribute('aria-label')).toBe('Floor: +2');
});

it('shows the totals of the replay command in History after loading a recording', async () => {
  const [file] = listExternalRecordings('suunto-colorado-coney-lake');
  const [footprint] = executeReplay(file)[0].footprints;
  const formatter = new UnitFormatter('metric', 'en-US');
  await openDesktopPreview('/history?scenario=rest');

  await pickFile(page, 'Load recording', file);

  const row = page.getByRole('button', { name: /^Today, / });
  const rowLabel = await row.getAttribute('aria-label');
  expect(rowLabel).toContain(formatter.formatDistance(footprint.distanceM));
  expect(rowLabel).toContain(formatter.formatAltitude(footprint.ascentM));
  expect(rowLabel).toContain(formatter.formatAltitude(footprint.peakM));
  expect(rowLabel).toContain(`${footprint.pointCount} points`);
});

it('names the malformed line of a recording', async () => {
  await openDesktopPreview('/?scenario=rest&speed=0');

  await pickFile(page, 'Load recording', {
    name: 'walk.jsonl',
    mimeType: 'text/plain',
    buffer: Buffer.from('\n{'),
  });

  expect(await page.getByRole('alert').textContent()).toContain('walk.jsonl:2:');
});

it('downloads the GPX file that the app shares', async () => {
  await openDesktopPreview('/history?scenario=stairs&speed=0');
  await pressButton(page, /^Today, /);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export GPX');

  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(/<trkpt .*<\/gpx>/s);
});
