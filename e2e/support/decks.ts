import type { Page } from '@playwright/test';
import type { LinkSource } from '#content/deck/link-source';
import { insertSlides } from '#content/deck/slide-edits';
import { editContent } from '../../dev/seed/editContent';
import { type Backend, createItem } from './fixtures';

export async function createDeck(
  backend: Backend,
  { maya, workspaceId },
  sourceLists: LinkSource[][] = [],
) {
  const deck = await createItem(maya, workspaceId, {
    type: 'deck',
    title: 'Weekly review',
  });
  if (sourceLists.length > 0) {
    await editContent(backend.server.url, maya, deck.id, doc =>
      insertSlides(doc, sourceLists),
    );
  }
  return deck;
}

/** The source of each block of a result of `createDocument`. */
export function listBlockSources({ item, blocks }): LinkSource[] {
  return blocks.map(block => ({ itemId: item.id, blockId: block.id }));
}

export function getSlide(page: Page, slideNumber: number) {
  return page.getByRole('group', { name: `Slide ${slideNumber}`, exact: true });
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function runSlideAction(
  page: Page,
  slideNumber: number,
  name: string,
) {
  await pressButton(page, `Actions for slide ${slideNumber}`);
  await page.getByRole('menuitem', { name }).click();
}

export function chooseSourceItem(page: Page, title: string) {
  return page
    .getByRole('dialog', { name: 'Choose a doc or sheet' })
    .getByRole('button', { name: title })
    .click();
}

export function getPicker(page: Page) {
  return page.getByRole('dialog', { name: 'Link a block' });
}
