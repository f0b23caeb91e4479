import {
  and,
  eq,
  getTableColumns,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { buildUserItemCondition } from '../access/item-conditions.ts';
import { rooms } from '../chat/chat.tables.ts';
import { buildUserRoomCondition } from '../chat/room-conditions.ts';
import type { Executor } from '../database/database.ts';
import { items } from '../items/items.tables.ts';
import { notifications } from './notifications.tables.ts';

/** The notifications of `userId` whose item or room that user may open now. The query joins `items` and `rooms`. */
function buildNotificationAccessCondition(userId: string | SQLWrapper): SQL {
  return sql`(${notifications.userId} = ${userId} and case
    when ${notifications.itemId} is null then ${buildUserRoomCondition(userId)}
    else ${items.deletedAt} is null and ${buildUserItemCondition(userId)} end)`;
}

export function selectNotifications(
  executor: Executor,
  userId: string | SQLWrapper,
  condition: SQL | undefined,
) {
  return executor
    .select({
      ...getTableColumns(notifications),
      itemTitle: items.title,
      itemType: items.type,
      roomName: rooms.name,
      roomKind: rooms.kind,
    })
    .from(notifications)
    .leftJoin(items, eq(items.id, notifications.itemId))
    .leftJoin(rooms, eq(rooms.id, notifications.roomId))
    .where(and(buildNotificationAccessCondition(userId), condition));
}
