import { addImage, createDocument, pressKey } from '../support/documents';
import { getDocumentText, getEditorFrame, typeAtEnd } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('reading and editing a document', async ({ demo, openApp }) => {
  const page = await openApp(demo.maya, `items/${demo.items.plan.id}`);
  const frame = getEditorFrame(page);
  await expect(frame.getByText('@Jonas')).toBeVisible();
  await captureScreen(page, 'document-reading');

  await frame
    .getByText('Tell suppliers the new address', { exact: true })
    .click();
  await page.keyboard.press('End');
  await page.keyboard.type('\nOrder dock signs @');
  await expect(
    page.getByRole('menuitem', { name: 'Sam Okafor' }),
  ).toBeVisible();
  await captureScreen(page, 'document-mention');

  await pressKey(page, 'Sam Okafor', 'menuitem');
  await pressKey(page, 'Text style');
  await captureScreen(page, 'document-styles');
  await page.getByRole('button', { name: 'Link' }).click();
  await page.getByLabel('Web or e-mail address').fill('dock signs');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Enter a web or e-mail address.')).toBeVisible();
  await captureScreen(page, 'document-link-error');
  await page.getByRole('button', { name: 'Close' }).click();

  await frame.getByText('Load trucks').click();
  await pressKey(page, 'Insert');
  await captureScreen(page, 'document-insert');
  await pressKey(page, 'Insert');
  await captureScreen(page, 'document-table');
});

test('every block', async ({ team, openApp }) => {
  const markdown = [
    '# Dock rules',
    '**Bold**, *italic*, <u>underlined</u>, ~~struck~~, `code` and a [link](https://example.com).',
    '1. Chock the wheels\n   - Both sides\n2. Open the door',
    '> Nobody loads alone.',
    '```\nSKU-1042  bay 7\n```',
    '---',
    `![Floor plan](sheaf:image/${crypto.randomUUID()}/800x240)`,
    `See <#${crypto.randomUUID()}>`,
  ].join('\n\n');
  const { item } = await createDocument(team.maya, team.workspaceId, markdown);
  const page = await openApp(team.maya, `items/${item.id}`);
  await expect(
    getDocumentText(page).locator('[data-status="failed"]'),
  ).toBeVisible();
  await captureScreen(page, 'document-blocks');

  await typeAtEnd(page, '.');
  await addImage(page);
  await expect(
    getDocumentText(page).locator('[data-status="loaded"]'),
  ).toBeVisible();
  await captureScreen(page, 'document-image');
});
