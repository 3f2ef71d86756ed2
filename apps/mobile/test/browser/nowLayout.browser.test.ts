import { launchChromium } from './launchChromium';
import { openPreview } from './openPreview';
import { navigateTo, waitForRender } from './previewActions';
import { createRoom, followRoute, importRoute } from './userFlows';

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  ({ page } = await openPreview(browser, '/team?speed=0&units=imperial&location=whenInUse'));
  await createRoom(page);
  await navigateTo(page, '/routes');
  await importRoute(page);
  await followRoute(page);
  await navigateTo(page, '/');
  await page.getByText('Records only while open').waitFor();
  await page.getByText('On route').waitFor();
  await page.getByText('Sharing position').waitFor();
});

afterAll(() => browser?.close());

/** Runs in the page. How far the scroll view that contains `element` can scroll. */
function measureOverflowPx(element: Element) {
  let scrollView = element;
  while (getComputedStyle(scrollView).overflowY !== 'auto') scrollView = scrollView.parentElement!;
  return scrollView.scrollHeight - scrollView.clientHeight;
}

it.each([
  { width: 320, height: 568 },
  { width: 375, height: 667 },
  { width: 390, height: 844 },
])('fits Now with a route, a team and a banner into $width × $height', async (viewport) => {
  await page.setViewportSize(viewport);
  await waitForRender(page);

  expect(await page.getByText('Sharing position').evaluate(measureOverflowPx)).toBe(0);
});
