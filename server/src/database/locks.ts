import { sql } from 'drizzle-orm';
import type { Executor } from './database.ts';

/** Waits for the advisory lock named `key` and holds it until `transaction` ends. */
export async function acquireLock(
  transaction: Executor,
  key: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
  );
}
