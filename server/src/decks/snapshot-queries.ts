import {
  and,
  eq,
  exists,
  isNull,
  notExists,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { getSourceKey, type LinkSource } from '../content/deck/link-source.ts';
import type { Slide } from '../content/deck/slides.ts';
import type { SourceContent } from '../content/deck/source-content.ts';
import { flattenBlocks } from '../content/document/blocks.ts';
import type { Executor } from '../database/database.ts';
import { copyItemImages } from '../files/image-queries.ts';
import { items } from '../items/items.tables.ts';
import { itemUpdates } from '../sync/sync.tables.ts';
import {
  type SlideSnapshot,
  slideSnapshots,
  sourceTombstones,
} from './decks.tables.ts';

/** Adds an empty row, which the next refresh fills, for each source that has none. */
export async function insertSnapshots(
  transaction: Executor,
  deckId: string,
  sources: LinkSource[],
): Promise<void> {
  const rows = sources.map(source => ({ key: getSourceKey(source), source }));
  await transaction.execute(sql`
    insert into ${slideSnapshots} (deck_id, source_key, source_item_id, source)
    select ${deckId}, key, (source->>'itemId')::uuid, source
    from jsonb_to_recordset(${JSON.stringify(rows)}) as links(key text, source jsonb)
    on conflict do nothing`);
}

export async function updateSlideIds(
  transaction: Executor,
  deckId: string,
  slides: Slide[],
): Promise<void> {
  // Reversed, so that the first slide of a repeated key is the one that remains.
  const slideIdsByKey = Object.fromEntries(
    slides
      .flatMap(({ id, links }) =>
        links.map(link => [getSourceKey(link.source), id]),
      )
      .reverse(),
  );
  const slideId = sql`${JSON.stringify(slideIdsByKey)}::jsonb ->> ${slideSnapshots.sourceKey}`;
  await transaction
    .update(slideSnapshots)
    .set({ slideId })
    .where(
      and(
        eq(slideSnapshots.deckId, deckId),
        sql`${slideSnapshots.slideId} is distinct from ${slideId}`,
      ),
    );
}

/** The snapshots matching `condition` whose source item has changed since their last refresh. */
export function selectStaleSnapshots(
  executor: Executor,
  condition: SQL | undefined,
) {
  const decks = alias(items, 'decks');
  return executor
    .select({
      deckId: slideSnapshots.deckId,
      sourceKey: slideSnapshots.sourceKey,
      sourceItemId: slideSnapshots.sourceItemId,
      source: slideSnapshots.source,
      sourceUpdatedAt: items.updatedAt,
    })
    .from(slideSnapshots)
    .innerJoin(decks, eq(decks.id, slideSnapshots.deckId))
    .innerJoin(
      items,
      and(
        eq(items.id, slideSnapshots.sourceItemId),
        eq(items.workspaceId, decks.workspaceId),
      ),
    )
    .where(
      and(
        condition,
        notExists(
          executor
            .select()
            .from(sourceTombstones)
            .where(eq(sourceTombstones.itemId, items.id)),
        ),
        or(
          sql`${slideSnapshots.sourceUpdatedAt} is distinct from ${items.updatedAt}`,
          exists(
            executor
              .select()
              .from(itemUpdates)
              .where(eq(itemUpdates.itemId, items.id)),
          ),
        ),
      ),
    );
}

type StaleSnapshot = Awaited<ReturnType<typeof selectStaleSnapshots>>[number];

/** `contents` is parallel to `snapshots`. A snapshot without one is marked as removed and keeps its last content. */
export async function saveSnapshots(
  transaction: Executor,
  snapshots: StaleSnapshot[],
  contents: (SourceContent | undefined)[],
): Promise<void> {
  const rows = snapshots.map((snapshot, index) => ({
    ...snapshot,
    content: contents[index],
  }));
  await transaction.execute(sql`
    update ${slideSnapshots} as snapshot set
      source_updated_at = saved."sourceUpdatedAt",
      is_removed = saved.content is null,
      content = coalesce(saved.content, snapshot.content),
      saved_at = case when saved.content is null then snapshot.saved_at else saved."sourceUpdatedAt" end
    from jsonb_to_recordset(${JSON.stringify(rows)})
      as saved("deckId" uuid, "sourceKey" text, "sourceUpdatedAt" timestamptz, content jsonb)
    where snapshot.deck_id = saved."deckId" and snapshot.source_key = saved."sourceKey"`);
  for (const { deckId, sourceItemId, content } of rows) {
    const fileIds = flattenBlocks(content ? [content.block] : []).flatMap(
      block => (block.type === 'image' ? block.fileId : []),
    );
    // The deck holds the images too, so that they outlive the source item.
    if (fileIds.length > 0) {
      await copyItemImages(transaction, sourceItemId, deckId, fileIds);
    }
  }
}

export function selectSnapshots(
  executor: Executor,
  deckId: string,
): Promise<SlideSnapshot[]> {
  return executor
    .select()
    .from(slideSnapshots)
    .where(eq(slideSnapshots.deckId, deckId));
}

/** Gives `copyId` the content of removed sources, which no refresh can read again. */
export async function copySnapshots(
  transaction: Executor,
  deckId: string,
  copyId: string,
): Promise<void> {
  const originals = alias(slideSnapshots, 'originals');
  await transaction
    .update(slideSnapshots)
    .set({
      content: sql`${originals.content}`,
      savedAt: sql`${originals.savedAt}`,
    })
    .from(originals)
    .where(
      and(
        eq(slideSnapshots.deckId, copyId),
        isNull(slideSnapshots.content),
        eq(originals.deckId, deckId),
        eq(originals.sourceKey, slideSnapshots.sourceKey),
      ),
    );
}
