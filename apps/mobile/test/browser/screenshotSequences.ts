import { formatGpx } from '@hiking/gpx';
import type { Page } from 'playwright-core';

import { LANDMARKS } from '../../dev/simulation/landmarks';
import { PREVIEW_SCENARIOS } from '../../dev/simulation/previewScenarios';
import { advanceTime, navigateTo, pickFile, pressButton } from './previewActions';

export interface ScreenshotStep {
  name: string;
  /** Without it, the step continues on the screen of the previous one. */
  href?: string;
  prepare?: (page: Page) => Promise<unknown>;
  /** Case-sensitive text that shows that the screen is in the intended state. */
  expectedText: string;
}

interface ScreenshotSequence {
  name: string;
  parameters: Record<string, string>;
  steps: ScreenshotStep[];
}

function importRoute(page: Page) {
  const points = PREVIEW_SCENARIOS.hike.legs.flatMap((leg) =>
    leg.type === 'path' ? leg.points : [],
  );
  const gpx = formatGpx({
    tracks: [
      {
        name: 'Hafelekar from Hungerburg',
        segments: [points.map((point) => ({ ...point, t: null }))],
      },
    ],
    waypoints: [
      { ...LANDMARKS.seegrube, t: null, name: 'Seegrube' },
      { ...LANDMARKS.hungerburg, t: null, name: 'Car park at the Hungerburg funicular station' },
    ],
  });
  return pickFile(page, 'Import GPX', {
    name: 'hafelekar.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(gpx),
  });
}

async function createRoom(page: Page) {
  await page.getByRole('textbox', { name: 'Display name' }).fill('Alex');
  await pressButton(page, 'Create room');
  // One simulated teammate is greyed out by then.
  await advanceTime(page, 180);
}

async function followRoute(page: Page) {
  await pressButton(page, /^Hafelekar from/);
  await pressButton(page, 'Follow');
  await advanceTime(page, 10);
}

async function downloadMap(page: Page) {
  await pressButton(page, 'Download');
  await navigateTo(page, '/offline-maps');
}

async function openOwnBackup(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Back up everything'),
  ]);
  // Today's footprint now differs from its backup.
  await advanceTime(page, 60);
  await pickFile(page, 'Restore from a backup', await download.path());
}

const createButtonPress = (name: string | RegExp) => (page: Page) => pressButton(page, name);

const EMPTY_STEPS: ScreenshotStep[] = [
  { name: 'now', href: '/', expectedText: 'Resting' },
  { name: 'compass', href: '/compass', expectedText: 'GPS accuracy' },
  { name: 'position', href: '/position', expectedText: 'My position' },
  { name: 'map', href: '/map', expectedText: 'Map offline' },
  { name: 'history', href: '/history', expectedText: 'No footprints yet' },
  { name: 'charts', href: '/charts', expectedText: 'Charts' },
  { name: 'team', href: '/team', expectedText: 'Create room' },
  { name: 'routes', href: '/routes', expectedText: 'No routes yet' },
  { name: 'waypoints', href: '/waypoints', expectedText: 'No waypoints yet' },
  { name: 'offline-maps', href: '/offline-maps', expectedText: 'No offline maps yet' },
  { name: 'backup', href: '/backup', expectedText: 'Back up everything' },
];

const FULL_STEPS: ScreenshotStep[] = [
  { name: 'now', href: '/', expectedText: 'Logging' },
  { name: 'compass', href: '/compass', expectedText: 'GPS accuracy' },
  { name: 'position', href: '/position', expectedText: 'My position' },
  { name: 'charts', href: '/charts', expectedText: 'Charts' },
  { name: 'history', href: '/history', expectedText: 'Höttinger Alm loop' },
  { name: 'footprint', prepare: createButtonPress(/^Today, /), expectedText: 'Export GPX' },
  {
    name: 'export',
    prepare: createButtonPress('Export a part'),
    expectedText: 'Leave out the first',
  },
  {
    name: 'footprint-walks',
    href: '/history',
    prepare: (page) =>
      page
        .getByRole('button', { name: /Hafelekarspitze/ })
        .first()
        .click(),
    expectedText: '2 walks',
  },
  {
    name: 'footprint-route',
    prepare: createButtonPress(/^Follow this footprint/),
    expectedText: 'Typical time',
  },
  { name: 'settings', href: '/settings', expectedText: 'Calibrate altitude' },
  { name: 'backup', href: '/backup', expectedText: 'Back up everything' },
  { name: 'restore', prepare: openOwnBackup, expectedText: 'Backup of' },
  { name: 'routes', href: '/routes', prepare: importRoute, expectedText: 'Imported 1 route' },
  { name: 'route', prepare: createButtonPress(/^Hafelekar from/), expectedText: 'Typical time' },
  {
    name: 'download-map',
    prepare: createButtonPress(/^Download map/),
    expectedText: 'Estimated size',
  },
  { name: 'offline-maps', prepare: downloadMap, expectedText: 'Ready' },
  {
    name: 'offline-map',
    prepare: createButtonPress(/^Hafelekar from/),
    expectedText: 'works without signal',
  },
  { name: 'waypoints', href: '/waypoints', expectedText: 'Seegrube' },
  { name: 'waypoint', prepare: createButtonPress(/^Seegrube/), expectedText: 'Navigate' },
  { name: 'team', href: '/team', prepare: createRoom, expectedText: 'Mara' },
  // The Map tab stays mounted, and redrawing it would slow every later step.
  { name: 'map', href: '/routes', prepare: followRoute, expectedText: 'Waypoints' },
  { name: 'now-following', href: '/', expectedText: 'Logging' },
  { name: 'following', href: '/routes/following', expectedText: 'Reverse' },
];

/** The steps of a sequence share one page, and each keeps the data of the steps before it. */
export const SCREENSHOT_SEQUENCES: ScreenshotSequence[] = [
  {
    name: 'first-launch',
    parameters: { scenario: 'fresh-install' },
    steps: [
      { name: 'permissions', expectedText: 'Grant' },
      { name: 'declined', prepare: createButtonPress('Not now'), expectedText: 'Not recording' },
    ],
  },
  { name: 'empty', parameters: { scenario: 'rest', network: 'off' }, steps: EMPTY_STEPS },
  { name: 'full', parameters: { scenario: 'hike' }, steps: FULL_STEPS },
  {
    name: 'indoor',
    parameters: { scenario: 'stairs' },
    steps: [
      { name: 'now', expectedText: 'Vertical climb' },
      {
        name: 'charts',
        href: '/charts',
        prepare: (page) => advanceTime(page, 600),
        expectedText: 'Charts',
      },
    ],
  },
];
