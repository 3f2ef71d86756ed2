import type { Page } from 'playwright-core';

import { advanceTime, pressButton } from './previewActions';
import {
  createRoom,
  followRoute,
  importRoute,
  openOwnBackup,
  ROUTE_NAME,
  selectTwoDays,
} from './userFlows';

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

const DOWNLOAD_HREF = '/offline-maps/download?west=11.36&south=47.28&east=11.41&north=47.32';

const createButtonPress = (name: string | RegExp) => (page: Page) => pressButton(page, name);

const EMPTY_STEPS: ScreenshotStep[] = [
  { name: 'now', href: '/', expectedText: 'Resting' },
  { name: 'compass', href: '/compass', expectedText: 'GPS accuracy' },
  { name: 'position', href: '/position', expectedText: 'My position' },
  { name: 'map', href: '/map', expectedText: 'Map offline' },
  { name: 'history', href: '/history', expectedText: 'No footprints yet' },
  { name: 'charts', href: '/charts', expectedText: 'No footprint today yet' },
  { name: 'team', href: '/team', expectedText: 'Create room' },
  { name: 'routes', href: '/routes', expectedText: 'No routes yet' },
  { name: 'waypoints', href: '/waypoints', expectedText: 'No waypoints yet' },
  { name: 'offline-maps', href: '/offline-maps', expectedText: 'No offline maps yet' },
  { name: 'backup', href: '/backup', expectedText: 'Back up everything' },
  { name: 'unknown-link', href: '/unknown', expectedText: 'could not be opened' },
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
  { name: 'route', prepare: createButtonPress(ROUTE_NAME), expectedText: 'Typical time' },
  {
    name: 'delete-route',
    prepare: createButtonPress('Delete route'),
    expectedText: 'will be removed',
  },
  { name: 'download-map', href: DOWNLOAD_HREF, expectedText: 'Estimated size' },
  {
    name: 'offline-map',
    prepare: createButtonPress('Download'),
    expectedText: 'This map works without signal',
  },
  { name: 'offline-maps', href: '/offline-maps', expectedText: 'Ready' },
  { name: 'waypoints', href: '/waypoints', expectedText: 'Seegrube' },
  { name: 'waypoint', prepare: createButtonPress(/^Seegrube/), expectedText: 'Navigate' },
  {
    name: 'rename-waypoint',
    prepare: createButtonPress('Rename'),
    expectedText: 'Rename waypoint',
  },
  { name: 'trip', href: '/history', prepare: selectTwoDays, expectedText: '2 days' },
  { name: 'team', href: '/team', prepare: createRoom, expectedText: 'Mara' },
  // The Map tab stays mounted, and redrawing it would slow every later step.
  { name: 'map', href: '/routes', prepare: followRoute, expectedText: 'Waypoints' },
  { name: 'now-following', href: '/', expectedText: 'On route' },
  { name: 'compass-following', href: '/compass', expectedText: 'GPS accuracy' },
  { name: 'following', href: '/routes/following', expectedText: 'Reverse' },
  {
    name: 'invitation',
    href: '/team',
    prepare: createButtonPress('Invite'),
    expectedText: 'Invite to room',
  },
];

/** The steps of a sequence share one page, and each keeps the data of the steps before it. */
export const SCREENSHOT_SEQUENCES: ScreenshotSequence[] = [
  {
    name: 'first-launch',
    parameters: { scenario: 'fresh-install' },
    steps: [
      { name: 'permissions', expectedText: 'Grant' },
      { name: 'declined', prepare: createButtonPress('Not now'), expectedText: 'Not recording' },
      {
        name: 'compass',
        href: '/compass',
        prepare: (page) => advanceTime(page, 5),
        expectedText: 'GPS accuracy',
      },
      { name: 'position', href: '/position', expectedText: 'No GPS fix yet' },
      { name: 'map', href: '/map', expectedText: 'Waypoints' },
      {
        name: 'map-layers',
        prepare: createButtonPress('Map layers'),
        expectedText: 'Download this area',
      },
    ],
  },
  { name: 'empty', parameters: { scenario: 'rest', network: 'off' }, steps: EMPTY_STEPS },
  { name: 'full', parameters: { scenario: 'hike' }, steps: FULL_STEPS },
  {
    name: 'indoor',
    parameters: { scenario: 'stairs', units: 'imperial' },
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
