import type { Page } from '@playwright/test';
import { clickButton } from './home';

export async function chooseImportFile(
  page: Page,
  name: string,
  content: string | Buffer,
  buttonName: string | RegExp = /Upload an export/,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function startImportForEveryone(page: Page) {
  await page.getByRole('radio', { name: /Everyone/ }).click();
  await clickButton(page, 'Start import');
}
