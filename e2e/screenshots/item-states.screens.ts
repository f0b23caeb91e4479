import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createThread } from '../../dev/seed/seedComments';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import { createPlanDocument } from '../support/comments';
import { createDeck, getSlide, listBlockSources } from '../support/decks';
import { createDocument } from '../support/documents';
import { getDocumentText, typeAtEnd } from '../support/editor';
import { createItem, expect, test } from '../support/fixtures';
import { createGuestLink, duplicateItem } from '../support/history';
import { clickButton } from '../support/home';
import { enterAirplaneMode, leaveAirplaneMode } from '../support/offline';
import { captureScreen } from '../support/screenshots';
import { createSheet, enterCell, getCell } from '../support/sheet';
import {
  captureWithText,
  chooseMenuAction,
  closeSheet,
  SERVER_ERROR,
} from '../support/states';

/** What an item's toolbar and menu lead to, with the request that each waits for. Comments are first, because the others cache the threads. */
const SCREENS = [
  {
    name: 'comments',
    url: /\/threads/,
    openScreen: (page: Page) => clickButton(page, 'Comments'),
  },
  {
    name: 'share',
    url: /\/sharing$/,
    openScreen: (page: Page) => clickButton(page, 'Share'),
  },
  {
    name: 'history',
    url: /\/versions$/,
    openScreen: (page: Page) => clickButton(page, 'Version history'),
  },
  {
    name: 'history-preview',
    url: /\/versions\/./,
    async openScreen(page: Page) {
      await clickButton(page, 'Version history');
      await clickButton(page, /:\d\d.*Maya Chen/);
    },
  },
  {
    name: 'export',
    url: /\/export/,
    async openScreen(page: Page) {
      await chooseMenuAction(page, 'More', 'Export');
      await clickButton(page, /Markdown/);
    },
  },
];

const REQUEST_STATES = [
  {
    state: 'loading',
    handleRoute: () => undefined,
    getIndicator: (page: Page) => page.getByRole('progressbar'),
  },
  {
    state: 'error',
    handleRoute: route => route.fulfill(SERVER_ERROR),
    getIndicator: (page: Page) => page.getByText(/Something went wrong/),
  },
];

for (const { state, handleRoute, getIndicator } of REQUEST_STATES) {
  test(`the ${state} states of an item`, async ({
    team: { maya, workspaceId },
    openApp,
  }) => {
    const item = await duplicateItem(
      maya,
      (await createPlanDocument(maya, workspaceId)).id,
    );
    const page = await openApp(maya);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    async function captureState(name: string) {
      await expect(getIndicator(page).last()).toBeVisible();
      await captureScreen(page, `${name}-${state}`);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    }

    for (const { name, url, openScreen } of SCREENS) {
      await page.route(url, handleRoute);
      await page.goto(`items/${item.id}`);
      await expect(getDocumentText(page)).toContainText('Orders pause');
      await openScreen(page);
      await captureState(name);
    }

    await page.route(url => url.pathname.startsWith('/guest/'), handleRoute);
    await page.goto(await createGuestLink(maya, item.id));
    await captureState('guest');

    // The socket's answer would otherwise decide the state.
    await page.routeWebSocket(/socket\.io/, () => undefined);
    const itemId = randomUUID();
    await page.route(`/items/${itemId}`, handleRoute);
    await page.goto(`items/${itemId}`);
    await captureState('item');
  });
}

test('the offline states of an item', async ({ backend, team, openApp }) => {
  const { maya, workspaceId } = team;
  const source = await createDocument(
    maya,
    workspaceId,
    '## Counting\n\nOrders pause for 48 hours.',
    { title: 'Stock count' },
  );
  const item = await duplicateItem(maya, source.item.id);
  await createThread(
    maya,
    item,
    'Can we get it down to one day?',
    'Orders pause',
  );
  const sheet = await createSheet(maya, workspaceId, [['Vans', '1200']]);
  const deck = await createDeck(backend, team, [listBlockSources(source)]);
  const page = await openApp(maya, `items/${item.id}`);
  await expect(
    page.getByRole('button', { name: 'Comments, 1 open' }),
  ).toBeVisible();
  await expect(getDocumentText(page)).toContainText('Orders pause');

  await enterAirplaneMode(page);
  await typeAtEnd(page, ' Sam counts.');
  await clickButton(page, 'Done');

  await clickButton(page, /^Comments/);
  await captureWithText(page, /one day/, 'comments-offline');
  await clickButton(page, 'Close');
  await clickButton(page, 'Share');
  await captureWithText(page, /You’re offline/, 'share-offline');
  await closeSheet(page);
  await chooseMenuAction(page, 'More', 'Export');
  await captureWithText(page, /won’t be in the file/, 'export-offline');
  await closeSheet(page);
  await clickButton(page, 'Version history');
  await captureWithText(page, /You’re offline/, 'history-offline');
  await leaveAirplaneMode(page);

  await page.goto(`items/${item.id}/history`);
  await expect(
    page.getByRole('button', { name: /Maya Chen/ }).last(),
  ).toBeVisible();
  await enterAirplaneMode(page);
  await clickButton(page, /:\d\d.*Maya Chen/);
  await captureWithText(page, /You’re offline/, 'history-preview-offline');
  await leaveAirplaneMode(page);

  await page.goto(`items/${sheet.id}`);
  await expect(getCell(page, 'A1')).toBeVisible();
  await enterAirplaneMode(page);
  await enterCell(page, 'B1', '1350');
  await captureWithText(page, 'Not synced yet', 'sheet-offline');
  await leaveAirplaneMode(page);

  await page.goto(`items/${deck.id}`);
  await expect(getSlide(page, 1)).toContainText('Orders pause');
  await enterAirplaneMode(page);
  await captureScreen(page, 'deck-offline');
});

test('an item that cannot be opened', async ({
  team: { maya, sam, workspaceId },
  openApp,
}) => {
  const restrictedItem = await createItem(sam, workspaceId, {
    visibility: 'restricted',
  });
  const trashedItem = await createItem(sam, workspaceId);
  await unwrapResponse(
    sam.api.DELETE('/items/{id}', { params: { path: { id: trashedItem.id } } }),
  );
  const page = await openApp(maya, `items/${restrictedItem.id}`);
  await captureWithText(page, 'No access', 'item-no-access');
  await page.goto(`items/${trashedItem.id}`);
  await captureWithText(page, 'This item was deleted', 'item-deleted');

  await createItem(sam, workspaceId, { title: 'Dock rules' });
  await page.goto('');
  await expect(
    page.getByRole('button', { name: /Dock rules/ }).last(),
  ).toBeVisible();
  await enterAirplaneMode(page);
  await clickButton(page, /Dock rules/);
  await captureWithText(page, 'Not available offline', 'item-offline');
  await leaveAirplaneMode(page);

  await page.route(
    url => url.pathname.startsWith('/guest/'),
    route => route.abort(),
  );
  await page.goto('guest/token');
  await page.getByText(/You’re offline/).waitFor({ timeout: 30_000 });
  await captureScreen(page, 'guest-offline');
});
