import type { FileChooser, Page } from 'playwright-core';

/** A measured layout renders again, and Skia draws a frame later. Neither reports completion. */
const RENDER_FRAME_COUNT = 10;

/** Counts frames instead of time, so that a slow machine waits longer. */
export function waitForRender(page: Page) {
  return page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, RENDER_FRAME_COUNT);
}

/** Runs the simulation for `durationS` at once, whatever the playback speed. */
export function advanceTime(page: Page, durationS: number) {
  return page.evaluate((seconds) => globalThis.preview.phone.advanceTime(seconds), durationS);
}

/** Closes the open stack screens and shows `href`, without a reload. */
export async function navigateTo(page: Page, href: string) {
  await page.evaluate(() => globalThis.router.canDismiss() && globalThis.router.dismissAll());
  await page.evaluate((target) => globalThis.router.navigate(target), href);
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Presses a button that opens the file picker, and chooses `file`. */
export async function pickFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}
