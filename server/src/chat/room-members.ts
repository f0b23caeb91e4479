import { sql } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import type { UpdateRoomStateInput } from './chat.schemas.ts';
import { roomMembers, type RoomRow, roomUserStates } from './chat.tables.ts';

/** Earlier messages count as read for a new member. Returns the ids that were not members before. */
export async function addRoomMembers(
  executor: Executor,
  room: RoomRow,
  userIds: string[],
): Promise<string[]> {
  const rows = await executor
    .insert(roomMembers)
    .values(userIds.map(userId => ({ roomId: room.id, userId })))
    .onConflictDoNothing()
    .returning();
  const addedIds = rows.map(row => row.userId);
  if (addedIds.length > 0) {
    await saveRoomState(executor, room, addedIds, {
      lastReadSequence: room.lastSequence,
    });
  }
  return addedIds;
}

export async function saveRoomState(
  executor: Executor,
  room: RoomRow,
  userIds: string[],
  { lastReadSequence = 0, isMuted }: UpdateRoomStateInput,
): Promise<void> {
  const values = {
    roomId: room.id,
    isMuted,
    lastReadSequence: Math.min(lastReadSequence, room.lastSequence),
  };
  await executor
    .insert(roomUserStates)
    .values(userIds.map(userId => ({ ...values, userId })))
    .onConflictDoUpdate({
      target: [roomUserStates.roomId, roomUserStates.userId],
      set: {
        isMuted,
        lastReadSequence: sql`greatest(${roomUserStates.lastReadSequence}, ${values.lastReadSequence})`,
      },
    });
}
