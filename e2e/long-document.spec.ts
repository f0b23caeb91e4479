import { createDocument, listBlocks } from './support/documents';
import { getDocumentText } from './support/editor';
import { expect, test } from './support/fixtures';

const PARAGRAPH_COUNT = 400;

function getParagraph(page, index) {
  return getDocumentText(page).locator('p').nth(index);
}

/** Opens a long document and types in its middle, which hides the distant blocks. */
async function typeInLongDocument(team, openApp) {
  const markdown = Array.from(
    { length: PARAGRAPH_COUNT },
    (_, index) => `Pallet ${index}`,
  ).join('\n\n');
  const { item } = await createDocument(team.maya, team.workspaceId, markdown);
  const page = await openApp(team.maya, `items/${item.id}`);
  await getParagraph(page, 200).click();
  const initialBox = await getParagraph(page, 200).boundingBox();
  await page.keyboard.type(' is late');
  await expect(getParagraph(page, 100)).toBeHidden();
  return { page, item, initialBox };
}

test('typing in a long document moves nothing, and scrolling reaches every block', async ({
  team,
  openApp,
}) => {
  const { page, initialBox } = await typeInLongDocument(team, openApp);
  expect(await getParagraph(page, 200).boundingBox()).toEqual(initialBox);

  await page.mouse.wheel(0, -100 * (initialBox.height + 10));

  await expect(getParagraph(page, 100)).toBeInViewport();
});

test('the browser’s Select All covers the hidden blocks of a long document', async ({
  team,
  openApp,
}) => {
  const { page, item } = await typeInLongDocument(team, openApp);

  await getDocumentText(page).evaluate(() => document.execCommand('selectAll'));
  await expect(getParagraph(page, 100)).toBeVisible();
  await page.keyboard.type('Cancelled');

  await expect
    .poll(() => listBlocks(team.maya, item.id))
    .toMatchObject([{ markdown: 'Cancelled' }]);
});
