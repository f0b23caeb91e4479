import type { Page } from '@playwright/test';
import { auditScreen } from './accessibility';

const VIEWPORTS = [
  { width: 360, height: 740 },
  { width: 1280, height: 800 },
  { width: 390, height: 844 },
];
const WIDTH_FILTER = process.env.SCREENSHOT_WIDTH;
const STABLE_FRAME_ATTEMPT_COUNT = 6;

/** Repeats until two pictures are equal, so that a sheet or a menu has finished moving. */
async function takeStableScreenshot(page: Page, path: string) {
  let previousImage = Buffer.alloc(0);
  for (let attempt = 0; attempt < STABLE_FRAME_ATTEMPT_COUNT; attempt++) {
    const image = await page.screenshot({ path });
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}

/** A menu is positioned for the window in which it opened, and a sheet belongs to one layout. */
async function listViewports(page: Page) {
  if (await page.getByRole('menu').isVisible()) {
    return [page.viewportSize()];
  }
  const hasOpenSheet = (await page.getByRole('dialog').count()) > 0;
  return VIEWPORTS.filter(({ width }) => !hasOpenSheet || width < 700).filter(
    ({ width }) => !WIDTH_FILTER || width === Number(WIDTH_FILTER),
  );
}

/** Writes screenshots/<width>/<name>.light.png and .dark.png, and audits the screen, at each width. */
export async function captureScreen(page: Page, name: string) {
  const initialViewport = page.viewportSize();
  const viewports = await listViewports(page);
  await page.mouse.move(0, 0);
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await takeStableScreenshot(
        page,
        `screenshots/${viewport.width}/${name}.${colorScheme}.png`,
      );
    }
    await auditScreen(page, `${name} at ${viewport.width}`);
  }
  await page.setViewportSize(initialViewport);
}
