import type { Executor } from '../database/database.ts';
import { itemSearchRows } from './search.tables.ts';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 500;

export async function insertItemSearchRows(
  transaction: Executor,
  rows: (typeof itemSearchRows.$inferInsert)[],
): Promise<void> {
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    await transaction
      .insert(itemSearchRows)
      .values(rows.slice(index, index + INSERT_BATCH_SIZE));
  }
}
