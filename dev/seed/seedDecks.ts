import type { LinkSource } from '#content/deck/link-source';
import { insertSlides } from '#content/deck/slide-edits';
import { FIRST_TAB_ID } from '#content/sheet/sheet-model';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import type { ApiSession } from './apiSession';
import type { DemoWorkspace } from './demoWorkspace';
import { editContent } from './editContent';
import { appendMarkdown } from './seedDocuments';

const REVIEW_NOTES = `
# Moving the warehouse to Kent

## Risks

The dock leveler at Kent may not be certified before February 20. Fallback is two rented ramps.
`;

/** A range of the first tab, by the original indexes of its rows and columns. */
export function createRangeSource(
  itemId: string,
  [startRow, startColumn]: number[],
  [endRow, endColumn]: number[],
): LinkSource {
  return {
    itemId,
    tabId: FIRST_TAB_ID,
    startRowId: String(startRow),
    startColumnId: String(startColumn),
    endRowId: String(endRow),
    endColumnId: String(endColumn),
  };
}

/** The source of the block whose Markdown begins with `heading`, and of the block after it. */
async function findSection(
  { api }: ApiSession,
  itemId: string,
  heading: string,
): Promise<LinkSource[]> {
  const { data: blocks } = await unwrapResponse(
    api.GET('/items/{id}/blocks', { params: { path: { id: itemId } } }),
  );
  const index = blocks.findIndex(block => block.markdown.startsWith(heading));
  if (index < 0) {
    throw new Error(`item ${itemId} has no heading "${heading}"`);
  }
  return blocks
    .slice(index, index + 2)
    .map(block => ({ itemId, blockId: block.id }));
}

export async function seedDecks({
  serverUrl,
  workspaceId,
  maya,
  priya,
  items,
}: DemoWorkspace): Promise<void> {
  const notes = await unwrapResponse(
    priya.api.POST('/items', {
      body: { workspaceId, type: 'doc', title: 'January review notes' },
    }),
  );
  const [cover, ...risks] = (
    await appendMarkdown(priya, notes.id, REVIEW_NOTES)
  ).map(block => ({
    itemId: notes.id,
    blockId: block.id,
  }));
  const [costsHeading] = await findSection(maya, items.plan.id, '## Costs');
  const sourceLists = [
    [cover],
    [costsHeading, createRangeSource(items.budget.id, [1, 0], [3, 1])],
    risks,
    await findSection(maya, items.plan.id, '## Before the move'),
    await findSection(maya, items.plan.id, '## Moving weekend'),
  ];
  await editContent(serverUrl, maya, items.review.id, doc =>
    insertSlides(doc, sourceLists),
  );
}
