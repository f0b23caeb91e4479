import type { Page } from '@playwright/test';
import { auditLargeText, auditScreen } from './accessibility';

const VIEWPORTS = [
  { width: 360, height: 740 },
  { width: 1280, height: 800 },
  { width: 390, height: 844 },
];
const WIDTH_FILTER = process.env.SCREENSHOT_WIDTH;
const LARGE_TEXT_WIDTH = 390;
const LARGE_FONT_SCALE = 2;
const STABLE_FRAME_ATTEMPT_COUNT = 10;

function setFontScale(page: Page, fontScale: number) {
  return page.evaluate(async scale => {
    window.setFontScale(scale);
    await new Promise(resolve => requestAnimationFrame(resolve));
  }, fontScale);
}

/** Repeats until two images are equal, so that a sheet or a menu has finished moving. */
async function takeStableScreenshot(page: Page, path?: string, fontScale = 1) {
  let previousImage = Buffer.alloc(0);
  for (let attempt = 0; attempt < STABLE_FRAME_ATTEMPT_COUNT; attempt++) {
    await setFontScale(page, fontScale);
    const image = await page.screenshot({ path });
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}

/** A menu is positioned for the window in which it opened. */
async function listViewports(page: Page) {
  if (await page.getByRole('menu').isVisible()) {
    return [page.viewportSize()];
  }
  return VIEWPORTS.filter(
    ({ width }) => !WIDTH_FILTER || width === Number(WIDTH_FILTER),
  );
}

/**
 * Audits the screen at each width and writes screenshots/<width>/<name>.{light,dark}.png,
 * and screenshots/large-text/<name>.png at a font scale of 200%.
 */
export async function captureScreen(page: Page, name: string) {
  const initialViewport = page.viewportSize();
  await page.mouse.move(0, 0);
  for (const viewport of await listViewports(page)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await takeStableScreenshot(
        page,
        `screenshots/${viewport.width}/${name}.${colorScheme}.png`,
      );
    }
    await auditScreen(page, `${name} at ${viewport.width}`);
    if (viewport.width === LARGE_TEXT_WIDTH) {
      await takeStableScreenshot(
        page,
        `screenshots/large-text/${name}.png`,
        LARGE_FONT_SCALE,
      );
      await auditLargeText(page, name);
    }
  }
  // The test continues once the initial layout is back.
  await page.setViewportSize(initialViewport);
  await takeStableScreenshot(page);
}
