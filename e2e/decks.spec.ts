import { unwrapResponse } from '../src/api/unwrapResponse';
import { sendComment } from './support/comments';
import {
  createDeck,
  getSlide,
  listBlockSources,
  pressButton,
  runSlideAction,
} from './support/decks';
import {
  createDocument,
  pasteHtml,
  pressKey,
  readMarkdown,
} from './support/documents';
import {
  getDocumentText,
  moveCaretToLineStart,
  typeAtEnd,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { editBlocks } from './support/history';
import { blockServer, getOfflineBanner } from './support/offline';

test('a deck made from a doc is presented with keys and swipes, and stays live', async ({
  team,
  openApp,
}) => {
  const { item, blocks } = await createDocument(
    team.maya,
    team.workspaceId,
    '# Week 2\n\n## Trucks\n\nEight are booked.\n\n## Risks\n\nNone.',
  );
  const page = await openApp(team.maya, `items/${item.id}`);
  await pressButton(page, 'More');
  await page
    .getByRole('menuitem', { name: 'Create deck from this doc' })
    .click();
  await pressButton(page, 'Present');
  await expect(page.getByText('1 / 3')).toBeVisible();

  await page.keyboard.press('ArrowRight');
  await expect(page.getByText('2 / 3')).toBeVisible();
  await editBlocks(team.sam, item.id, [
    {
      type: 'replace',
      blockId: blocks[2].id,
      expectedHash: blocks[2].hash,
      markdown: 'Nine are booked.',
    },
  ]);
  await expect(getSlide(page, 2)).toContainText('Nine are booked.');

  await page.mouse.move(280, 420);
  await page.mouse.down();
  await page.mouse.move(110, 420, { steps: 8 });
  await page.mouse.up();
  await expect(getSlide(page, 3)).toContainText('Risks');

  await page.keyboard.press('Escape');
  await expect(page.getByText('3 slides')).toBeVisible();
});

test('a slide follows its text through Enter at the start, conversion to a heading and copying', async ({
  backend,
  team,
  openApp,
}) => {
  const document = await createDocument(
    team.maya,
    team.workspaceId,
    'Orders pause',
  );
  const deck = await createDeck(backend, team, [listBlockSources(document)]);
  const page = await openApp(team.sam, `items/${document.item.id}`);
  const heading = getDocumentText(page).locator('h2').first();

  await typeAtEnd(page, ' today');
  await moveCaretToLineStart(page);
  await page.keyboard.press('Enter');
  await pressKey(page, 'Text style');
  await pressKey(page, 'Medium heading');
  const headingHtml = await heading.evaluate(element => element.outerHTML);
  await typeAtEnd(page, '\n');
  await pasteHtml(page, headingHtml);
  await page.keyboard.type(' (copy)');
  await expect
    .poll(() => readMarkdown(team.sam, document.item.id))
    .toBe('\n\n## Orders pause today\n\n## Orders pause today (copy)');

  await page.goto(`items/${deck.id}`);
  await expect(getSlide(page, 1)).toContainText('Orders pause today');
  await expect(getSlide(page, 1)).not.toContainText(/copy|Source removed/);
});

test('a trashed source shows its last copy, also offline, until it is restored', async ({
  backend,
  team,
  openApp,
}) => {
  const document = await createDocument(
    team.maya,
    team.workspaceId,
    '## Risks\n\nThe ramp is late.',
  );
  const deck = await createDeck(backend, team, [listBlockSources(document)]);
  const params = { path: { id: document.item.id } };
  await unwrapResponse(team.maya.api.DELETE('/items/{id}', { params }));
  const page = await openApp(team.sam, `items/${deck.id}`);
  await expect(getSlide(page, 1)).toContainText(
    /The ramp is late.*Source removed/,
  );

  const unblockServer = await blockServer(page);
  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();
  await runSlideAction(page, 1, 'Duplicate');
  await expect(getSlide(page, 2)).toContainText(
    /The ramp is late.*Source removed/,
  );

  unblockServer();
  await expect(getOfflineBanner(page)).toBeHidden({ timeout: 30_000 });
  await unwrapResponse(team.maya.api.POST('/items/{id}/restore', { params }));
  await expect(page.getByText('Source removed')).toHaveCount(0);
  await expect(getSlide(page, 2)).toContainText('The ramp is late.');
});

test('a search result opens at its slide, which takes a comment', async ({
  backend,
  team,
  openApp,
}) => {
  const markdown = Array.from({ length: 12 }, (_, index) =>
    index === 9 ? 'Forklifts' : `Aisle ${index}`,
  ).join('\n\n');
  const sources = listBlockSources(
    await createDocument(team.maya, team.workspaceId, markdown),
  );
  const deck = await createDeck(
    backend,
    team,
    sources.map(source => [source]),
  );
  const page = await openApp(team.sam);
  const query = { workspaceId: team.workspaceId, q: 'forklifts' };
  await expect
    .poll(
      async () =>
        (
          await unwrapResponse(
            team.sam.api.GET('/search', { params: { query } }),
          )
        ).docs,
    )
    .toHaveLength(2);

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('forklifts');
  await page.getByRole('button', { name: deck.title }).click();
  await expect(getSlide(page, 10)).toBeInViewport({ ratio: 0.9 });

  await pressButton(page, 'Comments');
  await sendComment(page, 'Add a comment', 'How many?');
  await expect(
    page.getByRole('button', { name: 'Comments on slide 10' }),
  ).toBeVisible();
});
