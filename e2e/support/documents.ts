import type { Page } from '@playwright/test';
import type { ApiSession } from '../../dev/seed/apiSession';
import { appendMarkdown } from '../../dev/seed/seedDocuments';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import { getDocumentText } from './editor';
import { createItem, expect } from './fixtures';

export async function createDocument(
  author: ApiSession,
  workspaceId: string,
  markdown: string,
  fields = {},
) {
  const item = await createItem(author, workspaceId, fields);
  return { item, blocks: await appendMarkdown(author, item.id, markdown) };
}

export async function listBlocks({ api }: ApiSession, itemId: string) {
  const { data } = await unwrapResponse(
    api.GET('/items/{id}/blocks', { params: { path: { id: itemId } } }),
  );
  return data;
}

export async function readMarkdown(session: ApiSession, itemId: string) {
  return (await listBlocks(session, itemId))
    .map(block => block.markdown)
    .join('\n\n');
}

/** Presses a control of the app that returns the focus to the page, and waits until it has. */
export async function pressKey(
  page: Page,
  name: string,
  role: 'button' | 'menuitem' = 'button',
) {
  await page.getByRole(role, { name, exact: true }).click();
  await page.waitForFunction(
    () => document.activeElement?.tagName === 'IFRAME',
  );
  await expect(getDocumentText(page)).toBeFocused();
}

export function pasteHtml(page: Page, html: string) {
  return getDocumentText(page).evaluate((element, content) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', content);
    element.dispatchEvent(
      new ClipboardEvent('paste', {
        clipboardData,
        bubbles: true,
        cancelable: true,
      }),
    );
  }, html);
}

/** Uploads a screenshot of the page through the file chooser. */
export async function addImage(page: Page) {
  const buffer = await page.screenshot({
    clip: { x: 0, y: 0, width: 360, height: 200 },
  });
  await pressKey(page, 'Insert');
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('menuitem', { name: 'Image' }).click();
  await (
    await chooserPromise
  ).setFiles({ name: 'dock.png', mimeType: 'image/png', buffer });
}
