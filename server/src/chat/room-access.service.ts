import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import {
  createAccessError,
  requireAccessLevel,
} from '../access/access.service.ts';
import type { AccessLevel, Actor } from '../access/actor.ts';
import { buildItemAccessCondition } from '../access/item-conditions.ts';
import { Database, type Executor } from '../database/database.ts';
import { type Item, items } from '../items/items.tables.ts';
import { SubscriptionsService } from '../realtime/subscriptions.service.ts';
import { memberships } from '../workspaces/workspaces.tables.ts';
import {
  type MessageRow,
  messages,
  type RoomRow,
  rooms,
} from './chat.tables.ts';
import {
  buildRoomAccessCondition,
  buildRoomMemberCondition,
  buildUserRoomCondition,
} from './room-conditions.ts';

/** A user gets `not_found` for a room that they may not read; an agent gets `forbidden`. */
@Injectable()
export class RoomAccessService {
  constructor(
    private readonly database: Database,
    subscriptions: SubscriptionsService,
  ) {
    subscriptions.registerResource('room', {
      listReadableIds: async (actor, roomIds) =>
        (await this.selectRooms(actor, roomIds)).map(room => room.id),
    });
  }

  /** `roomId` may be the id of an item, whose room is created on first use. */
  async requireRoomAccess(
    actor: Actor,
    roomId: string,
    level: AccessLevel,
  ): Promise<RoomRow> {
    const [existingRoom] = await this.selectRooms(actor, [roomId]);
    const room = existingRoom ?? (await this.createItemRoom(actor, roomId));
    if (!room) {
      throw createAccessError(actor, 'room');
    }
    requireAccessLevel(actor, level);
    return room;
  }

  async requireMessageAccess(
    actor: Actor,
    messageId: string,
    level: AccessLevel,
  ): Promise<{ room: RoomRow; message: MessageRow }> {
    const [row] = await this.database
      .select({ room: rooms, message: messages })
      .from(messages)
      .innerJoin(rooms, eq(rooms.id, messages.roomId))
      .where(
        and(
          eq(messages.id, messageId),
          isNull(messages.deletedAt),
          buildRoomAccessCondition(actor),
        ),
      );
    if (!row) {
      throw createAccessError(actor, 'message');
    }
    requireAccessLevel(actor, level);
    return row;
  }

  /** The readers who have the room in their chat list: all but those who have not joined a team room. */
  async listRecipientIds(roomId: string): Promise<string[]> {
    const rows = await this.database
      .select({ userId: memberships.userId })
      .from(rooms)
      .innerJoin(memberships, eq(memberships.workspaceId, rooms.workspaceId))
      .where(
        and(
          eq(rooms.id, roomId),
          buildUserRoomCondition(memberships.userId),
          or(
            eq(rooms.kind, 'item'),
            buildRoomMemberCondition(memberships.userId),
          ),
        ),
      );
    return rows.map(row => row.userId);
  }

  private selectRooms(actor: Actor, roomIds: string[]): Promise<RoomRow[]> {
    return this.database
      .select()
      .from(rooms)
      .where(and(inArray(rooms.id, roomIds), buildRoomAccessCondition(actor)));
  }

  private async createItemRoom(
    actor: Actor,
    itemId: string,
  ): Promise<RoomRow | undefined> {
    const [item] = await this.database
      .select()
      .from(items)
      .where(and(eq(items.id, itemId), buildItemAccessCondition(actor)));
    if (!item) {
      return undefined;
    }
    await insertItemRoom(this.database, item);
    // Clients choose item ids, so the id may belong to another room: apply the room rule again.
    const [room] = await this.selectRooms(actor, [itemId]);
    return room;
  }
}

/** Does nothing when the room exists. The room's id is `item.id`. */
export async function insertItemRoom(
  executor: Executor,
  item: Pick<Item, 'id' | 'workspaceId'>,
): Promise<void> {
  await executor
    .insert(rooms)
    .values({
      id: item.id,
      workspaceId: item.workspaceId,
      kind: 'item',
      itemId: item.id,
    })
    .onConflictDoNothing();
}
