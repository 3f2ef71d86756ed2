import { formatGpx } from '@hiking/gpx';
import type { Page } from 'playwright-core';

import { LANDMARKS } from '../../dev/simulation/landmarks';
import { PREVIEW_SCENARIOS } from '../../dev/simulation/previewScenarios';
import { advanceTime, pickFile, pressButton } from './previewActions';

export const ROUTE_NAME = 'Hafelekarspitze from Hungerburg by the Höttinger Alm';

/** Starts on Routes. Imports the trail of the `hike` scenario and two waypoints. */
export function importRoute(page: Page) {
  const points = PREVIEW_SCENARIOS.hike.legs.flatMap((leg) =>
    leg.type === 'path' ? leg.points : [],
  );
  const gpx = formatGpx({
    tracks: [{ name: ROUTE_NAME, segments: [points.map((point) => ({ ...point, t: null }))] }],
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

/** Starts on Routes, after `importRoute`. */
export async function followRoute(page: Page) {
  await pressButton(page, ROUTE_NAME);
  await pressButton(page, 'Follow');
  await advanceTime(page, 10);
}

/** Starts on Team. */
export async function createRoom(page: Page) {
  await page.getByRole('textbox', { name: 'Display name' }).fill('Alex');
  await pressButton(page, 'Create room');
  // One simulated teammate is greyed out by then.
  await advanceTime(page, 180);
}

/** Starts on History. */
export async function selectTwoDays(page: Page) {
  await pressButton(page, 'Select days');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
}

/** Starts on Backup and restore. */
export async function openOwnBackup(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Back up everything'),
  ]);
  // Today's footprint now differs from its backup.
  await advanceTime(page, 60);
  await pickFile(page, 'Restore from a backup', await download.path());
}
