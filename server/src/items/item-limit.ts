import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { FREE_PLAN_ITEM_LIMIT } from '../content/limits.ts';
import type { Executor } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { lockWorkspace } from '../workspaces/workspace-lock.ts';
import type { Plan } from '../workspaces/workspaces.tables.ts';
import { items } from './items.tables.ts';

export function getItemLimit(plan: Plan): number | null {
  return plan === 'free' ? FREE_PLAN_ITEM_LIMIT : null;
}

export function countItems(
  executor: Executor,
  workspaceId: string,
  condition?: SQL,
): Promise<number> {
  return executor.$count(
    items,
    and(eq(items.workspaceId, workspaceId), isNull(items.deletedAt), condition),
  );
}

/**
 * Runs `addItem`, which returns undefined when it adds nothing, under the workspace's lock. Throws
 * `item_limit_reached`, which rolls `transaction` back, when the added item exceeds the limit.
 */
export async function enforceItemLimit<Row>(
  transaction: Executor,
  workspaceId: string,
  addItem: () => Promise<Row | undefined>,
): Promise<Row | undefined> {
  const { plan } = await lockWorkspace(transaction, workspaceId);
  const itemLimit = getItemLimit(plan);
  const row = await addItem();
  if (
    row &&
    itemLimit !== null &&
    (await countItems(transaction, workspaceId)) > itemLimit
  ) {
    throw new ApiError(
      'item_limit_reached',
      `the ${plan} plan holds ${itemLimit} items`,
    );
  }
  return row;
}
