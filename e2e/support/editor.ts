import { expect, type Page } from '@playwright/test';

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

/** ProseMirror takes a move to the document's start within 200 ms of gaining focus for a browser reset, and undoes it. */
export async function moveCaretToLineStart(page: Page) {
  await expect(async () => {
    await page.keyboard.press('Home');
    expect(
      await getDocumentText(page).evaluate(
        element => element.editor.state.selection.$from.parentOffset,
      ),
    ).toBe(0);
  }).toPass();
}
