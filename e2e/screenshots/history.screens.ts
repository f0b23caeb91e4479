import { insertSlides } from '#content/deck/slide-edits';
import { joinWorkspace } from '../../dev/seed/apiSession';
import { editContent } from '../../dev/seed/editContent';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import { createDeck, listBlockSources } from '../support/decks';
import { createDocument } from '../support/documents';
import { getDocumentText } from '../support/editor';
import { createItem, expect, test } from '../support/fixtures';
import {
  createGuestLink,
  duplicateItem,
  editBlocks,
  listVersions,
} from '../support/history';
import { clickButton } from '../support/home';
import { captureScreen } from '../support/screenshots';
import { captureWithText } from '../support/states';

const PLAN = `We leave Pier 9 on February 13 and ship from **Kent** two days later. Orders pause for 72 hours while stock is counted.

## Before the move

- [x] Sign the [Kent lease](https://example.com)
- [ ] Book eight trucks

> Count the top shelves first.

1. Racking
2. Freight
   - Northline, \`NL-204\`

| Item | Cost | Units |
| --- | ---: | ---: |
| Racking | $17,950 | 50 |
| Freight | $9,600 | 8 |
`;

/** Duplicates `source`, runs `editItem` on the copy, and restores the first version, which leaves three versions. */
async function createHistory(session, source, editItem) {
  const { id } = await duplicateItem(session, source.id);
  const params = { path: { id } };
  await session.api.PATCH('/items/{id}', {
    params,
    body: { title: source.title },
  });
  await editItem(id);
  const versions = await listVersions(session, id);
  await session.api.POST('/items/{id}/versions/{versionId}/restore', {
    params: { path: { id, versionId: versions[0].id } },
  });
  return id;
}

test('a document’s history, sharing and guest page', async ({
  team,
  openApp,
  createUser,
  page: guestPage,
}) => {
  const { maya, sam, workspaceId } = team;
  for (const name of [
    'Priya Nair',
    'Jonas Weber',
    'Lena Ortiz',
    'Sara Lindqvist',
  ]) {
    await joinWorkspace(maya, workspaceId, await createUser(name));
  }
  const source = await createItem(maya, workspaceId, {
    title: 'Warehouse move plan',
  });
  await editBlocks(maya, source.id, [{ type: 'append', markdown: PLAN }]);
  const itemId = await createHistory(maya, source, async id => {
    const { data: blocks } = await unwrapResponse(
      sam.api.GET('/items/{id}/blocks', { params: { path: { id } } }),
    );
    await editBlocks(
      sam,
      id,
      blocks.map(block => ({
        type: 'replace',
        blockId: block.id,
        expectedHash: block.hash,
        markdown: block.markdown
          .replace('13', '20')
          .replace('72', '48')
          .replace('9,600', '10,240')
          .replace('top shelves', '**top shelves**')
          .replace('[ ] Book', '[x] Book')
          .replace('trucks', 'trucks\n- [ ] Tell suppliers the new address'),
      })),
    );
  });
  const page = await openApp(maya, `items/${itemId}`);
  await expect(getDocumentText(page)).toContainText('Pier 9');
  await captureScreen(page, 'item-frame');
  await clickButton(page, 'More');
  await captureScreen(page, 'item-menu');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Chat', exact: true }).click();
  await page.getByText('Talk it over here').waitFor();
  await captureScreen(page, 'item-panel');

  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Lena Ortiz' }).click();
  await page.getByRole('switch', { name: /Guest link/ }).click();
  await page.getByRole('button', { name: 'Copy link' }).waitFor();
  await captureScreen(page, 'share');
  await clickButton(page, 'Find someone else');
  await page.getByLabel('Name', { exact: true }).fill('Zo');
  await captureWithText(page, 'Nobody by that name', 'share-search-empty');
  await page.getByLabel('Name', { exact: true }).fill('Sa');
  await page.getByRole('radio', { name: 'Only people I choose' }).click();
  await page.getByText('People with access').waitFor();
  await captureScreen(page, 'share-restricted');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Version history' }).click();
  await page.getByText('Current').waitFor();
  await captureScreen(page, 'history');
  await page.getByRole('button', { name: /Sam Okafor/ }).click();
  await page.getByText(/\d added/).waitFor();
  await captureScreen(page, 'history-preview');

  const url = await createGuestLink(maya, itemId);
  await guestPage.goto(url);
  await guestPage.getByText('View only').waitFor();
  await captureScreen(guestPage, 'guest');
  await guestPage.goto(`${url}0`);
  await guestPage.getByText('This link no longer works').waitFor();
  await captureScreen(guestPage, 'guest-revoked');
});

test('a sheet’s history', async ({
  team: { maya, sam, workspaceId },
  openApp,
}) => {
  const source = await createItem(maya, workspaceId, {
    type: 'sheet',
    title: 'Move budget 2027',
  });
  const setCells = (session, id, rawByRef) =>
    session.api.PATCH('/items/{id}/cells', {
      params: { path: { id } },
      body: {
        cells: Object.entries(rawByRef).map(([ref, raw]) => ({ ref, raw })),
      },
    });
  const page = await openApp(maya, `items/${source.id}/history`);
  await page.getByText('No earlier versions').waitFor();
  await captureScreen(page, 'history-empty');

  await setCells(maya, source.id, {
    A1: 'Item',
    B1: 'Cost',
    C1: 'Units',
    D1: 'Per unit',
    A2: 'Racking',
    B2: '17,950',
    C2: '50',
    D2: '=B2/C2',
    A3: 'Freight',
    B3: '9,600',
    C3: '8',
    D3: '=B3/C3',
    A5: 'Total',
    B5: '=SUM(B2:B4)',
  });
  const itemId = await createHistory(maya, source, id =>
    setCells(sam, id, { B3: '10,240', A4: 'Signage', B4: '860' }),
  );
  await page.goto(`items/${itemId}/history`);
  await page.getByRole('button', { name: /Sam Okafor/ }).click();
  await page.getByText('Signage').waitFor();
  await captureScreen(page, 'history-preview-sheet');
});

test('a deck’s history, and an empty item without teammates', async ({
  backend,
  createUser,
  openApp,
}) => {
  const maya = await createUser('Maya Chen');
  const { id: workspaceId } = await unwrapResponse(
    maya.api.POST('/workspaces', { body: { name: 'Ops' } }),
  );
  const [text, heading, ...sources] = listBlockSources(
    await createDocument(maya, workspaceId, PLAN),
  );
  const deck = await createDeck(backend, { maya, workspaceId }, [[text]]);
  const itemId = await createHistory(maya, deck, id =>
    editContent(backend.server.url, maya, id, doc =>
      insertSlides(doc, [[heading, sources[0]]]),
    ),
  );
  const page = await openApp(maya, `items/${itemId}/history`);
  await clickButton(page, /You restored/);
  await captureWithText(page, 'Removed', 'history-preview-deck');

  const item = await createItem(maya, workspaceId, { title: 'Untitled' });
  await page.goto(`items/${item.id}`);
  await expect(getDocumentText(page)).toBeVisible();
  await captureScreen(page, 'document-empty');
  await page.goto(await createGuestLink(maya, item.id));
  await captureWithText(page, 'This doc is empty.', 'guest-empty');
  await page.goto(`items/${item.id}`);
  await clickButton(page, 'Share');
  await captureWithText(page, 'No teammates yet', 'share-empty');
});
