import { eq } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
import { type WorkspaceRow, workspaces } from './workspaces.tables.ts';

/** Serializes the transactions that count a workspace's rows against a limit. */
export async function lockWorkspace(
  transaction: Executor,
  workspaceId: string,
): Promise<WorkspaceRow> {
  const [workspace] = await transaction
    .select()
    .from(workspaces)
    .where(eq(workspaces.id, workspaceId))
    .for('no key update');
  return requireFound(workspace, 'workspace');
}

/** Checks ownership under the lock, so that a concurrent transfer cannot outdate the check. */
export async function lockOwnedWorkspace(
  transaction: Executor,
  workspaceId: string,
  userId: string,
): Promise<void> {
  const { ownerId } = await lockWorkspace(transaction, workspaceId);
  if (ownerId !== userId) {
    throw new ApiError('forbidden', 'role owner is required');
  }
}
