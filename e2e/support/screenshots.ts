import { type Page, test } from '@playwright/test';
import { auditScreen } from './accessibility';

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

/** Writes screenshots/<width>/<name>.light.png and .dark.png, and audits the screen. */
export async function captureScreen(page: Page, name: string) {
  const outputDirectory = `screenshots/${test.info().project.use.viewport.width}`;
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await takeStableScreenshot(
      page,
      `${outputDirectory}/${name}.${colorScheme}.png`,
    );
  }
  await auditScreen(page, name);
}
