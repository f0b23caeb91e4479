import { fillPlaceholders, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { buildUserItemCondition } from '../access/item-conditions.ts';
import { MAX_ITEM_STATE_BYTES } from '../content/limits.ts';
import { items } from '../items/items.tables.ts';
import { itemStates, itemUpdates } from './sync.tables.ts';
import type { ValidatedUpdate } from './validation.ts';

// Smaller updates are checked against the compacted state only, which lags by a few seconds.
const EXACT_SIZE_CHECK_THRESHOLD_BYTES = 1024;

export interface UpdateRow extends ValidatedUpdate {
  itemId: string;
  userId: string;
}

export type InsertOutcome = 'stored' | 'not_found' | 'trashed' | 'too_large';

/**
 * Checks access and size and inserts in one statement. It skips an item that is deleted or being
 * deleted, whose foreign key would fail the whole batch or hold it up until the deletion commits.
 */
const INSERT_QUERY = new PgDialect({ casing: 'snake_case' }).sqlToQuery(sql`
    with batch as (
      select *, sum(growth_bytes) over (partition by item_id order by row_number) as batch_bytes
      from unnest(
        ${sql.placeholder('itemIds')}::uuid[],
        ${sql.placeholder('userIds')}::uuid[],
        ${sql.placeholder('updates')}::bytea[],
        ${sql.placeholder('growthBytes')}::int[]
      ) with ordinality as input(item_id, user_id, bytes, growth_bytes, row_number)
    ), checked as (
      select batch.*, case
        when ${items.deletedAt} is not null then 'trashed'
        when growth_bytes > 0 and batch_bytes
          + coalesce((select octet_length(state) from ${itemStates} where item_id = batch.item_id), 0)
          + case when growth_bytes < ${EXACT_SIZE_CHECK_THRESHOLD_BYTES} then 0 else (
              select coalesce(sum(octet_length("update")), 0) from ${itemUpdates} where item_id = batch.item_id) end
          > ${MAX_ITEM_STATE_BYTES} then 'too_large'
        else 'stored' end as outcome
      from batch join ${items} on ${items.id} = batch.item_id
      where ${buildUserItemCondition(sql`batch.user_id`)}
      for key share of ${items} skip locked
    ), inserted as (
      insert into ${itemUpdates} (item_id, actor_id, "update")
      select item_id, user_id, bytes from checked where outcome = 'stored' order by row_number
    )
    select row_number, outcome from checked`);

/** Returns an outcome for each row. The statement is prepared, because it runs every commit window. */
export async function insertUpdates(
  pool: pg.Pool,
  rows: UpdateRow[],
): Promise<InsertOutcome[]> {
  const result = await pool.query<{
    row_number: string;
    outcome: InsertOutcome;
  }>({
    name: 'insert_updates',
    text: INSERT_QUERY.sql,
    values: fillPlaceholders(INSERT_QUERY.params, {
      itemIds: rows.map(row => row.itemId),
      userIds: rows.map(row => row.userId),
      updates: rows.map(row => row.update),
      growthBytes: rows.map(row => row.growthBytes),
    }),
  });
  const outcomes = rows.map((): InsertOutcome => 'not_found');
  for (const row of result.rows) {
    outcomes[Number(row.row_number) - 1] = row.outcome;
  }
  return outcomes;
}
