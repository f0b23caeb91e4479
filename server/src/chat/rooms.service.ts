import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, isNotNull } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { Database, type Executor } from '../database/database.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
import { createSinglePage, type Page } from '../http/pagination.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import type { CreateRoomInput, Room } from './chat.schemas.ts';
import { type RoomRow, rooms } from './chat.tables.ts';
import { RoomAccessService } from './room-access.service.ts';
import { buildRoomAccessCondition } from './room-conditions.ts';
import { addRoomMembers } from './room-members.ts';
import { selectRooms } from './room-queries.ts';

const LISTED_ITEM_ROOM_COUNT = 50;

@Injectable()
export class RoomsService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly roomAccess: RoomAccessService,
    private readonly realtime: RealtimeService,
  ) {}

  /** Every team room, joined or not, the caller's DMs, and the item rooms with the newest messages. */
  async listRooms(actor: Actor, workspaceId: string): Promise<Page<Room>> {
    await this.access.requireWorkspaceAccess(actor, workspaceId);
    const isReadable = and(
      eq(rooms.workspaceId, workspaceId),
      buildRoomAccessCondition(actor),
    );
    const itemRoomIds = this.database
      .select({ id: rooms.id })
      .from(rooms)
      .where(
        and(isReadable, eq(rooms.kind, 'item'), isNotNull(rooms.lastMessageAt)),
      )
      .orderBy(desc(rooms.lastMessageAt))
      .limit(LISTED_ITEM_ROOM_COUNT);
    const listedRoomIds = this.database
      .select({ id: rooms.id })
      .from(rooms)
      .where(and(isReadable, inArray(rooms.kind, ['team', 'dm'])))
      .unionAll(itemRoomIds);
    return createSinglePage(
      await selectRooms(
        this.database,
        actor.id,
        inArray(rooms.id, listedRoomIds),
      ),
    );
  }

  async getRoom(actor: Actor, roomId: string): Promise<Room> {
    await this.roomAccess.requireRoomAccess(actor, roomId, 'read');
    const [room] = await selectRooms(
      this.database,
      actor.id,
      eq(rooms.id, roomId),
    );
    return requireFound(room, 'room');
  }

  /** Returns the existing room of a DM's pair or of an item. */
  async createRoom(actor: Actor, input: CreateRoomInput): Promise<Room> {
    const { workspaceId } = input;
    await this.access.requireWorkspaceAccess(actor, workspaceId);
    if (input.kind === 'item') {
      const item = await this.access.requireItemAccess(
        actor,
        input.itemId,
        'read',
      );
      if (item.workspaceId !== workspaceId) {
        throw new ApiError('not_found', 'item not found');
      }
      return this.getRoom(actor, item.id);
    }
    if (actor.kind === 'agent') {
      throw new ApiError(
        'forbidden',
        `an agent cannot create a room of kind ${input.kind}`,
      );
    }
    const memberIds = [
      ...new Set([actor.id, ...(input.memberIds ?? [])]),
    ].sort();
    if (!(await this.access.areWorkspaceMembers(workspaceId, memberIds))) {
      throw new ApiError(
        'validation_failed',
        'memberIds must name members of the workspace',
      );
    }
    const room =
      input.kind === 'team'
        ? await this.createTeamRoom(workspaceId, input.name, memberIds)
        : await this.createDirectRoom(workspaceId, memberIds);
    return this.getRoom(actor, room.id);
  }

  private async createTeamRoom(
    workspaceId: string,
    name: string,
    memberIds: string[],
  ): Promise<RoomRow> {
    const room = await this.database.transaction(async transaction => {
      const [row] = await transaction
        .insert(rooms)
        .values(getTeamRoomValues(workspaceId, name))
        .onConflictDoNothing()
        .returning();
      if (!row) {
        throw new ApiError('conflict', `a room named ${name} exists`, {
          reason: 'room_name_taken',
        });
      }
      await addRoomMembers(transaction, row, memberIds);
      return row;
    });
    this.realtime.invalidateForWorkspace(workspaceId, ['rooms']);
    return room;
  }

  private async createDirectRoom(
    workspaceId: string,
    sortedMemberIds: string[],
  ): Promise<RoomRow> {
    if (sortedMemberIds.length !== 2) {
      throw new ApiError(
        'validation_failed',
        'memberIds of a dm must name exactly one other member',
      );
    }
    const uniqueKey = `dm:${sortedMemberIds.join()}`;
    const room = await this.database.transaction(transaction =>
      upsertRoom(
        transaction,
        { workspaceId, kind: 'dm', uniqueKey },
        sortedMemberIds,
      ),
    );
    sortedMemberIds.forEach(userId =>
      this.realtime.invalidateForUser(userId, ['rooms']),
    );
    return room;
  }
}

export function getTeamRoomValues(workspaceId: string, name: string) {
  return {
    workspaceId,
    kind: 'team',
    name,
    uniqueKey: `team:${name.toLowerCase()}`,
  } as const;
}

/** Adds `memberIds` to the room with this `uniqueKey`, which is created if it is missing. */
export async function upsertRoom(
  transaction: Executor,
  values: typeof rooms.$inferInsert,
  memberIds: string[],
): Promise<RoomRow> {
  const [room] = await transaction
    .insert(rooms)
    .values(values)
    .onConflictDoUpdate({
      target: [rooms.workspaceId, rooms.uniqueKey],
      set: { kind: values.kind },
    })
    .returning();
  await addRoomMembers(transaction, room, memberIds);
  return room;
}
