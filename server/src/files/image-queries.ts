import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import {
  buildSourceImageCondition,
  type Viewer,
} from '../decks/source-access.ts';
import type { Item } from '../items/items.tables.ts';
import { files, itemImages, type StoredFile } from './files.tables.ts';

/**
 * The images among `fileIds` that `viewer` may see in `item`, oldest first. A deck holds the images
 * of its sources, whose access decides. The caller checks access to `item`.
 */
export async function selectVisibleImages(
  executor: Executor,
  viewer: Viewer,
  item: Item,
  fileIds: string[],
): Promise<StoredFile[]> {
  const sourceCondition =
    item.type === 'deck'
      ? await buildSourceImageCondition(executor, viewer, item, files.id)
      : undefined;
  const rows = await executor
    .select({ file: files })
    .from(itemImages)
    .innerJoin(files, eq(files.id, itemImages.fileId))
    .where(
      and(
        eq(itemImages.itemId, item.id),
        inArray(itemImages.fileId, fileIds),
        sourceCondition,
      ),
    )
    .orderBy(files.createdAt);
  return rows.map(row => row.file);
}

/** Lets `targetItemId` hold the images of `sourceItemId`: those among `fileIds`, or all. */
export async function copyItemImages(
  transaction: Executor,
  sourceItemId: string,
  targetItemId: string,
  fileIds?: string[],
): Promise<void> {
  await transaction
    .insert(itemImages)
    .select(
      transaction
        .select({
          itemId: sql`${targetItemId}::uuid`.as('item_id'),
          fileId: itemImages.fileId,
        })
        .from(itemImages)
        .where(
          and(
            eq(itemImages.itemId, sourceItemId),
            fileIds && inArray(itemImages.fileId, fileIds),
          ),
        ),
    )
    .onConflictDoNothing();
}
