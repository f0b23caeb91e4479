import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Actor } from '../access/actor.ts';
import {
  buildItemAccessCondition,
  buildUserItemCondition,
} from '../access/item-conditions.ts';
import { items } from '../items/items.tables.ts';
import { memberships } from '../workspaces/workspaces.tables.ts';
import { roomMembers, rooms } from './chat.tables.ts';

export function buildRoomMemberCondition(userId: string | SQLWrapper): SQL {
  return sql`exists (select from ${roomMembers} as access_room_member
    where access_room_member.room_id = ${rooms.id} and access_room_member.user_id = ${userId})`;
}

/**
 * A member reads every team room of the workspace, their own DMs, and the room of each item that they
 * may open. `userId` may be a column, to check many users in one query.
 */
export function buildUserRoomCondition(userId: string | SQLWrapper): SQL {
  return sql`(
    exists (select from ${memberships} as access_membership
      where access_membership.workspace_id = ${rooms.workspaceId} and access_membership.user_id = ${userId})
    and case ${rooms.kind}
      when 'team' then true
      when 'dm' then ${buildRoomMemberCondition(userId)}
      else ${buildRoomItemCondition(sql`${items.deletedAt} is null and ${buildUserItemCondition(userId)}`)} end)`;
}

/** The rows of `rooms` that `actor` may read. An agent reads only the rooms of items in its scope. */
export function buildRoomAccessCondition(actor: Actor): SQL {
  return actor.kind === 'user'
    ? buildUserRoomCondition(actor.id)
    : buildRoomItemCondition(buildItemAccessCondition(actor));
}

function buildRoomItemCondition(itemCondition: SQL): SQL {
  return sql`exists (select from ${items} where ${items.id} = ${rooms.itemId} and ${itemCondition})`;
}
