import { and, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import { items } from '../items/items.tables.ts';
import { memberships } from '../workspaces/workspaces.tables.ts';
import type { Room } from './chat.schemas.ts';
import { messages, roomMembers, rooms, roomUserStates } from './chat.tables.ts';

/** Bounds the cost of an unread count; badges show "99+" at this value. */
const UNREAD_SCAN_LENGTH = 100;

/** The rooms that match `condition`, as `actorId` sees them, most recently active first. It checks no access. */
export async function selectRooms(
  executor: Executor,
  actorId: string,
  condition: SQL | undefined,
): Promise<Room[]> {
  const { authorId, importedAuthorName, body, createdAt } = messages;
  const lastMessage = executor
    .select({ authorId, importedAuthorName, body, createdAt })
    .from(messages)
    .where(and(eq(messages.roomId, rooms.id), isNull(messages.deletedAt)))
    .orderBy(desc(messages.sequence))
    .limit(1)
    .as('last_message');
  const unreadCount = sql<number>`(
    select count(*)::int from ${messages} as unread
    where unread.room_id = ${rooms.id}
      and unread.sequence > greatest(${roomUserStates.lastReadSequence}, ${rooms.lastSequence} - ${UNREAD_SCAN_LENGTH})
      and unread.author_id <> ${actorId} and unread.created_at >= ${memberships.joinedAt}
      and unread.deleted_at is null and unread.imported_author_name is null)`;
  const rows = await executor
    .select({
      room: rooms,
      item: { title: items.title, type: items.type },
      lastMessage: {
        authorId: lastMessage.authorId,
        importedAuthorName: lastMessage.importedAuthorName,
        body: lastMessage.body,
        createdAt: lastMessage.createdAt,
      },
      memberIds: sql<
        string[]
      >`array(select member.user_id from ${roomMembers} as member where member.room_id = ${rooms.id})`,
      isMuted: sql<boolean>`coalesce(${roomUserStates.isMuted}, false)`,
      lastReadSequence: sql<number>`coalesce(${roomUserStates.lastReadSequence}, 0)`,
      unreadCount,
    })
    .from(rooms)
    .leftJoin(items, eq(items.id, rooms.itemId))
    .leftJoin(
      memberships,
      and(
        eq(memberships.workspaceId, rooms.workspaceId),
        eq(memberships.userId, actorId),
      ),
    )
    .leftJoin(
      roomUserStates,
      and(
        eq(roomUserStates.roomId, rooms.id),
        eq(roomUserStates.userId, actorId),
      ),
    )
    .leftJoinLateral(lastMessage, sql`true`)
    .where(condition)
    .orderBy(
      desc(sql`coalesce(${rooms.lastMessageAt}, ${rooms.createdAt})`),
      rooms.id,
    );
  return rows.map(({ room, ...summary }) => ({ ...room, ...summary }));
}
