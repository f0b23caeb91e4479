import { joinWorkspace } from '../../dev/seed/apiSession';
import { createReply, createThread } from '../../dev/seed/seedComments';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import { getCommentsPanel } from '../support/comments';
import {
  createDeck,
  getSlide,
  listBlockSources,
  runSlideAction,
} from '../support/decks';
import { createDocument } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { createGuestLink, duplicateItem } from '../support/history';
import { clickButton } from '../support/home';
import { LONG_NAME, LONG_TITLE } from '../support/longText';
import { captureScreen } from '../support/screenshots';
import { createSheet, getCell } from '../support/sheet';
import { captureWithText, closeSheet } from '../support/states';

const UNBROKEN_TEXT = 'x'.repeat(80);

function renameItem({ api }, { id }) {
  return unwrapResponse(
    api.PATCH('/items/{id}', {
      params: { path: { id } },
      body: { title: LONG_TITLE },
    }),
  );
}

test('a document with the longest names and text', async ({
  team: { maya, workspaceId },
  createUser,
  openApp,
}) => {
  const author = await createUser(LONG_NAME);
  await joinWorkspace(maya, workspaceId, author);
  await unwrapResponse(
    maya.api.PATCH('/workspaces/{id}', {
      params: { path: { id: workspaceId } },
      body: { name: LONG_NAME },
    }),
  );
  const source = await createDocument(
    author,
    workspaceId,
    `${LONG_TITLE} ${UNBROKEN_TEXT}\n\n| ${LONG_NAME} | Cost |\n| --- | --- |\n| ${UNBROKEN_TEXT} | 1 |`,
  );
  const item = await duplicateItem(author, source.item.id);
  await renameItem(author, item);
  const thread = await createThread(
    author,
    item,
    `${LONG_TITLE} ${UNBROKEN_TEXT}`,
    LONG_TITLE,
  );
  await createReply(author, thread.id, `<@${author.user.id}> agreed.`);
  const page = await openApp(maya, `items/${item.id}`);

  await clickButton(page, /^Comments, 1/);
  await captureWithText(page, /Quarterly/, 'comments-list-long-text');
  await getCommentsPanel(page)
    .getByRole('button', { name: /1 reply/ })
    .click();
  await captureWithText(page, 'Resolve', 'comments-thread-long-text');
  await clickButton(page, 'Close');
  await clickButton(page, 'Share');
  await captureWithText(page, /^Set by/, 'share-long-text');
  await closeSheet(page);
  await clickButton(page, 'Version history');
  await captureWithText(page, 'Current', 'history-long-text');
  await clickButton(page, /Current/);
  await captureWithText(page, 'The first version', 'history-preview-long-text');
  await page.goto(await createGuestLink(maya, item.id));
  await captureWithText(page, 'View only', 'guest-long-text');
});

test('a sheet and a deck with the longest names and text', async ({
  backend,
  team,
  openApp,
}) => {
  const { maya, sam, workspaceId } = team;
  const sheet = await createSheet(
    maya,
    workspaceId,
    [
      [LONG_TITLE],
      [LONG_TITLE, '123456789012345', '=B2/7', UNBROKEN_TEXT],
      ['=IF(B2>1,ROUND(AVERAGE(B2:C2),2),MAX(B2:C2)+MIN(B2:C2))'],
    ],
    { title: LONG_TITLE },
  );
  await openApp(sam, `items/${sheet.id}`);
  const page = await openApp(maya, `items/${sheet.id}`);
  await clickButton(page, /, Sheet 1$/);
  await clickButton(page, 'Rename Sheet 1');
  await page.getByLabel('Tab name').fill(LONG_NAME);
  await captureScreen(page, 'sheet-rename-tab');
  await clickButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await clickButton(page, 'Row 2');
  await captureWithText(page, 'Average', 'sheet-long-text');
  await getCell(page, 'A3').click();
  await captureScreen(page, 'sheet-long-formula');
  await page.goto(await createGuestLink(maya, sheet.id));
  await captureWithText(page, 'View only', 'guest-sheet');

  const source = await createDocument(
    maya,
    workspaceId,
    `# ${LONG_NAME}\n\n## ${LONG_TITLE}\n\n${UNBROKEN_TEXT}`,
    { title: LONG_TITLE },
  );
  const [coverSource, ...bodySources] = listBlockSources(source);
  const deck = await createDeck(backend, team, [[coverSource], bodySources]);
  await renameItem(maya, deck);
  await page.goto(`items/${deck.id}`);
  await expect(getSlide(page, 2)).toContainText('Quarterly');
  await captureScreen(page, 'deck-long-text');
  await runSlideAction(page, 1, 'Edit blocks');
  await captureScreen(page, 'deck-slide-blocks-long-text');
});
