import { type AnyColumn, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { items, itemShares } from '../items/items.tables.ts';
import { memberships } from '../workspaces/workspaces.tables.ts';
import type { Actor, AgentActor } from './actor.ts';

/**
 * A member sees an item of the workspace unless it is restricted, which leaves its creator and the
 * members it is shared with. `userId` may be a column, to check many users in one query.
 */
export function buildUserItemCondition(userId: string | SQLWrapper): SQL {
  return sql`(
    exists (select from ${memberships} as access_membership
      where access_membership.workspace_id = ${items.workspaceId} and access_membership.user_id = ${userId})
    and (${items.visibility} = 'workspace' or ${items.createdBy} = ${userId}
      or exists (select from ${itemShares} as access_share
        where access_share.item_id = ${items.id} and access_share.user_id = ${userId})))`;
}

/** An agent's scope is its workspace, or its folders with their subfolders. */
export function buildAgentScopeCondition(
  agent: AgentActor,
  folderIdColumn: AnyColumn,
): SQL {
  if (agent.scope === 'workspace') {
    return sql`true`;
  }
  return sql`coalesce(${folderIdColumn} in (
    with recursive scope(id) as (
      select unnest(${sql.param(agent.folderIds)}::uuid[])
      union select child.id from folders as child join scope on child.parent_id = scope.id)
    select id from scope), false)`;
}

/** The rows of `items` that `actor` may see, including those in the trash. */
export function buildItemVisibilityCondition(actor: Actor): SQL {
  if (actor.kind === 'user') {
    return buildUserItemCondition(actor.id);
  }
  return sql`(${items.workspaceId} = ${actor.workspaceId} and ${items.visibility} = 'workspace'
    and ${buildAgentScopeCondition(actor, items.folderId)})`;
}

/** The rows of `items` that `actor` may open. */
export function buildItemAccessCondition(actor: Actor): SQL {
  return sql`(${items.deletedAt} is null and ${buildItemVisibilityCondition(actor)})`;
}
