import { and, eq } from 'drizzle-orm';
import { getBlockText } from '../content/document/blocks.ts';
import type { Executor } from '../database/database.ts';
import type { SnapshotsChange } from '../decks/slide-snapshots.service.ts';
import { selectSnapshots } from '../decks/snapshot-queries.ts';
import { splitIntoRows } from './content-rows.task.ts';
import { INSERT_BATCH_SIZE, itemSearchRows } from './search.tables.ts';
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
              text: getBlockText(content.block, () => ' ').replaceAll(
                '\n',
                ' ',
              ),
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
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    await transaction
      .insert(itemSearchRows)
      .values(rows.slice(index, index + INSERT_BATCH_SIZE));
  }
}
