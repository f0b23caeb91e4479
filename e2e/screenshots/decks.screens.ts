import { createRangeSource } from '../../dev/seed/seedDecks';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import {
  createDeck,
  getPicker,
  getSlide,
  listBlockSources,
  pressButton,
  runSlideAction,
} from '../support/decks';
import { addImage, createDocument, listBlocks } from '../support/documents';
import { typeAtEnd } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { createGuestLink } from '../support/history';
import { captureScreen } from '../support/screenshots';
import { createSheet } from '../support/sheet';
import { captureWithText } from '../support/states';

test('the deck editor', async ({ demo, openApp }) => {
  const page = await openApp(demo.maya, `items/${demo.items.review.id}`);
  await expect(getSlide(page, 2)).toContainText('17,950');
  await captureScreen(page, 'deck');

  await pressButton(page, 'Actions for slide 1');
  await captureScreen(page, 'deck-slide-menu');
  await page.getByRole('menuitem', { name: 'Comment' }).click();
  await captureWithText(page, 'Slide 1', 'comments-new-thread');
  await pressButton(page, 'Close');
  await runSlideAction(page, 2, 'Edit blocks');
  await captureScreen(page, 'deck-slide-blocks');
  await pressButton(page, 'Close');
  await pressButton(page, 'New slide');
  await page.getByRole('checkbox', { name: /^Costs/ }).click();
  await page.getByRole('checkbox', { name: /Sheet range/ }).click();
  await captureScreen(page, 'deck-block-picker');
  await getPicker(page).getByRole('button', { name: 'Add slide' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getSlide(page, 2)).toBeInViewport();
  await captureScreen(page, 'deck-selected-slide');
  await pressButton(page, 'Reorder');
  await captureScreen(page, 'deck-reorder');
  await pressButton(page, 'Done');

  await pressButton(page, 'Present from here');
  await expect(page.getByText('2 / 6')).toBeVisible();
  await captureScreen(page, 'deck-present');

  await page.goto(await createGuestLink(demo.maya, demo.items.review.id));
  await expect(page.getByText('17,950').first()).toBeVisible();
  await captureScreen(page, 'deck-guest');
});

test('the states of a slide', async ({ backend, team, openApp }) => {
  const { maya, sam, workspaceId } = team;
  const emptyDeck = await createDeck(backend, team);
  const page = await openApp(sam, `items/${emptyDeck.id}`);
  await expect(page.getByText('No slides yet')).toBeVisible();
  await captureScreen(page, 'deck-empty');
  await pressButton(page, 'Add slide');
  await captureWithText(page, 'Nothing to link yet', 'deck-block-picker-empty');
  await page.goto(`items/${emptyDeck.id}/present`);
  await captureWithText(
    page,
    'Add a slide, then present.',
    'deck-present-empty',
  );

  const risks = await createDocument(
    maya,
    workspaceId,
    '## Risks\n\nThe dock leveler at Kent may not be certified before February 20. Fallback is two rented ramps.',
  );
  const salaries = await createDocument(maya, workspaceId, '## Salaries', {
    visibility: 'restricted',
  });
  const deck = await createDeck(backend, team, [
    listBlockSources(risks),
    listBlockSources(salaries),
    [],
  ]);
  await unwrapResponse(
    maya.api.DELETE('/items/{id}', { params: { path: { id: risks.item.id } } }),
  );
  await page.goto(`items/${deck.id}`);
  await expect(page.getByText('Source removed')).toBeVisible();
  await captureScreen(page, 'deck-source-removed');

  const notes = await createDocument(
    maya,
    workspaceId,
    `## What we learned\n\n${'Counting stock took longer than planned, mostly in the returns cage. '.repeat(14)}\n\n## The new dock\n\n1. Six doors\n2. Two levelers`,
  );
  const sheet = await createSheet(
    maya,
    workspaceId,
    Array.from({ length: 12 }, (_, index) => [
      `Aisle ${index + 1}`,
      `${(index + 3) * 120}`,
      `=B${index + 1}*14.5`,
    ]),
  );
  await page.goto(`items/${notes.item.id}`);
  await typeAtEnd(page, '\n\n');
  await addImage(page);
  await expect
    .poll(async () =>
      (await listBlocks(sam, notes.item.id)).map(block => block.type),
    )
    .toContain('image');
  const sources = listBlockSources({
    ...notes,
    blocks: (await listBlocks(sam, notes.item.id)).filter(
      block => block.markdown,
    ),
  });
  const longDeck = await createDeck(backend, team, [
    sources.slice(0, 2),
    sources.slice(2),
    [createRangeSource(sheet.id, [0, 0], [11, 2])],
  ]);
  await page.goto(`items/${longDeck.id}`);
  await expect(page.getByText('More in the source')).toHaveCount(2);
  await captureScreen(page, 'deck-long-content');
});
