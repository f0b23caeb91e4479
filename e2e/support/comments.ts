import type { Page } from '@playwright/test';
import type { ApiSession } from '../../dev/seed/apiSession';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import { createItem } from './fixtures';
import { editBlocks } from './history';

export function getCommentsPanel(page: Page) {
  return page.getByRole('complementary', { name: 'Comments' });
}

export async function sendComment(
  page: Page,
  inputLabel: string | RegExp,
  text: string,
) {
  await getCommentsPanel(page)
    .getByRole('textbox', { name: inputLabel })
    .fill(text);
  await getCommentsPanel(page).getByRole('button', { name: 'Send' }).click();
}

export async function deleteFirstBlock(session: ApiSession, itemId: string) {
  const {
    data: [block],
  } = await unwrapResponse(
    session.api.GET('/items/{id}/blocks', { params: { path: { id: itemId } } }),
  );
  await editBlocks(session, itemId, [
    { type: 'delete', blockId: block.id, expectedHash: block.hash },
  ]);
}

export async function createPlanDocument(
  session: ApiSession,
  workspaceId: string,
  fields = {},
) {
  const item = await createItem(session, workspaceId, fields);
  await editBlocks(session, item.id, [
    {
      type: 'append',
      markdown: 'Orders pause for 48 hours.\n\nStock is counted on Thursday.',
    },
  ]);
  return item;
}
