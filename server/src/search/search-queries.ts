import {
  and,
  type AnyColumn,
  desc,
  eq,
  exists,
  inArray,
  isNull,
  ne,
  notExists,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { Actor } from '../access/actor.ts';
import { buildItemAccessCondition } from '../access/item-conditions.ts';
import { messages, rooms } from '../chat/chat.tables.ts';
import { buildRoomAccessCondition } from '../chat/room-conditions.ts';
import type { Executor } from '../database/database.ts';
import { sourceTombstones } from '../decks/decks.tables.ts';
import { items } from '../items/items.tables.ts';
import { itemSearchRows, messageSearchRows } from './search.tables.ts';

export const MAX_RESULT_COUNT = 20;

// A very common word matches too many rows to sort, but fills the results from the newest few.
// Each search tries those first, and uses the full-text index only when they are not enough.
const RECENT_ITEM_WINDOW = 100;
const RECENT_MESSAGE_WINDOW = 2000;

export interface SearchRequest {
  actor: Actor;
  workspaceId: string;
  tsQuery: string;
}

function buildMatchCondition(searchVector: AnyColumn, tsQuery: string): SQL {
  return sql`${searchVector} @@ to_tsquery('sheaf', ${tsQuery})`;
}

/** Shorter titles first, since the query covers more of them. */
export function selectTitleMatches(
  executor: Executor,
  { actor, workspaceId, tsQuery }: SearchRequest,
) {
  return executor
    .select({ item: items, segments: itemSearchRows.segments })
    .from(itemSearchRows)
    .innerJoin(items, eq(items.id, itemSearchRows.itemId))
    .where(
      and(
        eq(itemSearchRows.workspaceId, workspaceId),
        sql`${itemSearchRows.kind} = 'title'`,
        buildMatchCondition(itemSearchRows.searchVector, tsQuery),
        buildItemAccessCondition(actor),
      ),
    )
    .orderBy(sql`length(${items.title})`, desc(items.updatedAt))
    .limit(MAX_RESULT_COUNT);
}

/** One matching row for each item, most recently updated item first. */
export async function selectContentMatches(
  executor: Executor,
  { actor, workspaceId, tsQuery }: SearchRequest,
) {
  const isMatch = and(
    ne(itemSearchRows.kind, 'title'),
    buildMatchCondition(itemSearchRows.searchVector, tsQuery),
  );
  // Inside this subquery `items` is the source of a slide, not the matching item.
  const readableSources = executor
    .select({ id: items.id })
    .from(items)
    .where(
      and(
        eq(items.id, itemSearchRows.sourceItemId),
        buildItemAccessCondition(actor),
        // A client chooses the id of a new item, and can reuse that of a purged source.
        notExists(
          executor
            .select()
            .from(sourceTombstones)
            .where(eq(sourceTombstones.itemId, items.id)),
        ),
      ),
    );
  // `is true` keeps the planner on the index of item ids, which is cheaper for one item.
  const isMatchInItem = and(
    eq(itemSearchRows.itemId, items.id),
    sql`(${isMatch}) is true`,
    or(isNull(itemSearchRows.sourceItemId), exists(readableSources)),
  );
  const firstMatch = executor
    .select({ segments: itemSearchRows.segments })
    .from(itemSearchRows)
    .where(isMatchInItem)
    // Content sorts after comment, and is the better result.
    .orderBy(desc(itemSearchRows.kind))
    .limit(1)
    .as('first_match');

  function selectMatches(itemCondition: SQL) {
    return executor
      .select({ item: items, segments: firstMatch.segments })
      .from(items)
      .innerJoinLateral(firstMatch, sql`true`)
      .where(
        and(
          eq(items.workspaceId, workspaceId),
          itemCondition,
          buildItemAccessCondition(actor),
        ),
      )
      .orderBy(desc(items.updatedAt))
      .limit(MAX_RESULT_COUNT);
  }

  const recentItemIds = executor
    .select({ id: items.id })
    .from(items)
    .where(eq(items.workspaceId, workspaceId))
    .orderBy(desc(items.updatedAt))
    .limit(RECENT_ITEM_WINDOW);
  const recentMatches = await selectMatches(
    sql`${items.id} = any(array${recentItemIds})`,
  );
  if (recentMatches.length === MAX_RESULT_COUNT) {
    return recentMatches;
  }
  const matchingItemIds = executor
    .selectDistinct({ id: itemSearchRows.itemId })
    .from(itemSearchRows)
    .where(and(eq(itemSearchRows.workspaceId, workspaceId), isMatch));
  return selectMatches(sql`${items.id} = any(array${matchingItemIds})`);
}

/** Newest first. */
export async function selectMessageMatches(
  executor: Executor,
  { actor, workspaceId, tsQuery }: SearchRequest,
) {
  const workspaceRows = sql`select * from ${messageSearchRows} where workspace_id = ${workspaceId}`;

  async function selectMatchIds(candidateRows: SQL): Promise<string[]> {
    const { rows } = await executor.execute<{ message_id: string }>(sql`
      with matches as materialized (
        select message_id, room_id, created_at from (${candidateRows}) as candidates
        where search_vector @@ to_tsquery('sheaf', ${tsQuery}))
      select message_id from matches
      where room_id = any(array(
        select ${rooms.id} from ${rooms}
        where ${rooms.id} in (select room_id from matches) and ${buildRoomAccessCondition(actor)}))
      order by created_at desc limit ${MAX_RESULT_COUNT}`);
    return rows.map(row => row.message_id);
  }

  const recentIds = await selectMatchIds(
    sql`${workspaceRows} order by created_at desc limit ${RECENT_MESSAGE_WINDOW}`,
  );
  const messageIds =
    recentIds.length === MAX_RESULT_COUNT
      ? recentIds
      : await selectMatchIds(workspaceRows);
  return executor
    .select({
      message: messages,
      roomKind: rooms.kind,
      roomName: sql<string | null>`coalesce(${items.title}, ${rooms.name})`,
    })
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(items, eq(items.id, rooms.itemId))
    .where(inArray(messages.id, messageIds))
    .orderBy(desc(messages.createdAt));
}
