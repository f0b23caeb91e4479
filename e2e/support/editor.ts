import type { Page } from '@playwright/test';

export function getEditorFrame(page: Page) {
  return page.frameLocator('iframe[title="Document"]:visible');
}

export function getDocumentText(page: Page) {
  return getEditorFrame(page).getByRole('textbox', { name: 'Document text' });
}

export async function typeAtEnd(page: Page, text: string) {
  await getDocumentText(page).click();
  await page.keyboard.press('Control+End');
  await page.keyboard.type(text);
}
