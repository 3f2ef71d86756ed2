import type { Browser, Page } from 'playwright-core';

/** Long enough for a map download on a busy machine. */
const ACTION_TIMEOUT_MS = 100_000;

interface PreviewOptions {
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
  timeoutMs?: number;
}

export interface Preview {
  page: Page;
  /** Console errors and uncaught exceptions so far. */
  errors: string[];
}

/** Opens `route`, which may have query parameters, in a new browser context, and waits for the app. */
export async function openPreview(
  browser: Browser,
  route: string,
  { timeoutMs = ACTION_TIMEOUT_MS, ...options }: PreviewOptions = {},
): Promise<Preview> {
  const page = await browser.newPage({
    baseURL: process.env.PREVIEW_URL,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  page.setDefaultTimeout(timeoutMs);
  // Without Metro's sockets, saving a file cannot reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);

  const errors: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} at ${message.location().url}`);
  });
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));

  const launchFailure = new Promise<never>((_, reject) => {
    page.on('pageerror', reject);
    page.on('response', async (response) => {
      // Metro reports a bundling error in the body of the response.
      if (response.status() === 500) reject(new Error(await response.text()));
    });
  });
  await Promise.race([launchFailure, waitForLaunch(page, route)]);
  return { page, errors };
}

async function waitForLaunch(page: Page, route: string) {
  await page.goto(route);
  await page.getByLabel('Preview controls').waitFor();
}
