import { and, type AnyColumn, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor.ts';
import {
  buildAgentScopeCondition,
  buildItemVisibilityCondition,
} from '../access/item-conditions.ts';
import type { Executor } from '../database/database.ts';
import { itemImages } from '../files/files.tables.ts';
import { type Item, items, itemShares } from '../items/items.tables.ts';
import { slideSnapshots, sourceTombstones } from './decks.tables.ts';

export type Viewer = Actor | { kind: 'guest' };

interface VisibleSource {
  /** Null for a guest, and for a deleted item. */
  title: string | null;
  isDeleted: boolean;
}

/** The items among `itemIds` whose content `viewer` may see in a deck of `workspaceId`, trashed and purged ones too. */
export async function selectVisibleSources(
  executor: Executor,
  viewer: Viewer,
  workspaceId: string,
  itemIds: string[],
): Promise<Map<string, VisibleSource>> {
  const isGuest = viewer.kind === 'guest';
  const visibleItems = await executor
    .select()
    .from(items)
    .where(
      and(
        inArray(items.id, itemIds),
        eq(items.workspaceId, workspaceId),
        isGuest
          ? eq(items.visibility, 'workspace')
          : buildItemVisibilityCondition(viewer),
      ),
    );
  const sources = new Map<string, VisibleSource>(
    visibleItems.map(({ id, title, deletedAt }) => [
      id,
      {
        title: isGuest || deletedAt ? null : title,
        isDeleted: deletedAt !== null,
      },
    ]),
  );
  const tombstones = await executor
    .select({
      itemId: sourceTombstones.itemId,
      isVisible: sql<boolean>`${sourceTombstones.workspaceId} = ${workspaceId} and ${buildTombstoneCondition(viewer)}`,
    })
    .from(sourceTombstones)
    .where(inArray(sourceTombstones.itemId, itemIds));
  // A client chooses the id of a new item, so a tombstone overrides an item that reuses its id.
  for (const { itemId, isVisible } of tombstones) {
    if (isVisible) {
      sources.set(itemId, { title: null, isDeleted: true });
    } else {
      sources.delete(itemId);
    }
  }
  return sources;
}

/** True for an image that a source of `deck` holds, or held when it was purged, if `viewer` may see that source. */
export async function buildSourceImageCondition(
  executor: Executor,
  viewer: Viewer,
  deck: Item,
  fileIdColumn: AnyColumn,
): Promise<SQL> {
  const links = await executor
    .selectDistinct({ itemId: slideSnapshots.sourceItemId })
    .from(slideSnapshots)
    .where(eq(slideSnapshots.deckId, deck.id));
  const sources = await selectVisibleSources(
    executor,
    viewer,
    deck.workspaceId,
    links.map(link => link.itemId),
  );
  const sourceIds = sql.param([...sources.keys()]);
  return sql`${fileIdColumn} in (
    select file_id from ${itemImages} where item_id = any(${sourceIds})
    union all
    select unnest(file_ids) from ${sourceTombstones} where item_id = any(${sourceIds}))`;
}

/** Records who may open `item` and which images it holds, if a deck has a snapshot of it. */
export async function insertTombstone(
  transaction: Executor,
  { id, workspaceId, folderId, visibility, createdBy }: Item,
): Promise<void> {
  if (
    (await transaction.$count(
      slideSnapshots,
      eq(slideSnapshots.sourceItemId, id),
    )) === 0
  ) {
    return;
  }
  const shares = await transaction
    .select()
    .from(itemShares)
    .where(eq(itemShares.itemId, id));
  const images = await transaction
    .select()
    .from(itemImages)
    .where(eq(itemImages.itemId, id));
  await transaction
    .insert(sourceTombstones)
    .values({
      itemId: id,
      workspaceId,
      folderId,
      visibility,
      userIds: [createdBy, ...shares.map(share => share.userId)],
      fileIds: images.map(image => image.fileId),
    })
    .onConflictDoNothing();
}

function buildTombstoneCondition(viewer: Viewer): SQL {
  const isUnrestricted = eq(sourceTombstones.visibility, 'workspace');
  switch (viewer.kind) {
    case 'guest':
      return isUnrestricted;
    case 'agent':
      return sql`(${isUnrestricted} and ${buildAgentScopeCondition(viewer, sourceTombstones.folderId)})`;
    case 'user':
      return sql`(${isUnrestricted} or ${viewer.id} = any(${sourceTombstones.userIds}))`;
  }
}
