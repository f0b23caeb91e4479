import { and, eq } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import type { SnapshotsChange } from '../decks/slide-snapshots.service.ts';
import { selectSnapshots } from '../decks/snapshot-queries.ts';
import { getSearchText, splitIntoRows } from './content-rows.task.ts';
import { insertItemSearchRows } from './insert-rows.ts';
import { itemSearchRows } from './search.tables.ts';
import { buildTerms } from './terms.ts';

/** Rewrites the search rows of a deck from the snapshots of the sources that its slides show. */
export async function indexSlides(
  { deckId, workspaceId }: SnapshotsChange,
  transaction: Executor,
): Promise<void> {
  await transaction
    .delete(itemSearchRows)
    .where(
      and(eq(itemSearchRows.itemId, deckId), eq(itemSearchRows.kind, 'slide')),
    );
  const snapshots = await selectSnapshots(transaction, deckId);
  const rows = snapshots.flatMap(
    ({ slideId, content, isRemoved, sourceItemId }) =>
      slideId && content && !isRemoved
        ? splitIntoRows([
            {
              anchorId: slideId,
              text: getSearchText(content.block).replaceAll('\n', ' '),
            },
          ]).map(segments => ({
            itemId: deckId,
            workspaceId,
            kind: 'slide' as const,
            sourceItemId,
            segments,
            terms: buildTerms(segments.map(({ text }) => text).join(' ')),
          }))
        : [],
  );
  await insertItemSearchRows(transaction, rows);
}
