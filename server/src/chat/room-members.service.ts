import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import type { Actor } from '../access/actor.ts';
import { Database, type Executor } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { MembershipsService } from '../workspaces/memberships.service.ts';
import type { Membership } from '../workspaces/workspaces.tables.ts';
import type { UpdateRoomStateInput } from './chat.schemas.ts';
import { roomMembers, type RoomRow, rooms } from './chat.tables.ts';
import { RoomAccessService } from './room-access.service.ts';
import { addRoomMembers, saveRoomState } from './room-members.ts';
import { getTeamRoomValues, upsertRoom } from './rooms.service.ts';

const DEFAULT_ROOM_NAME = 'general';

/** Who is in a team room, and each user's read marker and mute setting. */
@Injectable()
export class RoomMembersService {
  constructor(
    private readonly database: Database,
    private readonly roomAccess: RoomAccessService,
    private readonly realtime: RealtimeService,
    members: MembershipsService,
  ) {
    members.memberAdded.subscribe(joinDefaultRoom);
    members.memberRemoved.subscribe(leaveTeamRooms);
  }

  async joinRoom(actor: Actor, roomId: string): Promise<void> {
    const room = await this.requireTeamRoom(actor, roomId);
    await this.database.transaction(transaction =>
      addRoomMembers(transaction, room, [actor.id]),
    );
    this.realtime.invalidateForWorkspace(room.workspaceId, ['rooms']);
  }

  async leaveRoom(actor: Actor, roomId: string): Promise<void> {
    const room = await this.requireTeamRoom(actor, roomId);
    await this.database
      .delete(roomMembers)
      .where(
        and(eq(roomMembers.roomId, roomId), eq(roomMembers.userId, actor.id)),
      );
    this.realtime.invalidateForWorkspace(room.workspaceId, ['rooms']);
  }

  async updateRoomState(
    actor: Actor,
    roomId: string,
    changes: UpdateRoomStateInput,
  ): Promise<void> {
    const room = await this.roomAccess.requireRoomAccess(actor, roomId, 'read');
    await saveRoomState(this.database, room, [actor.id], changes);
    this.realtime.invalidateForUser(actor.id, ['rooms']);
  }

  private async requireTeamRoom(
    actor: Actor,
    roomId: string,
  ): Promise<RoomRow> {
    const room = await this.roomAccess.requireRoomAccess(
      actor,
      roomId,
      'write',
    );
    if (room.kind !== 'team') {
      throw new ApiError(
        'validation_failed',
        `room kind is ${room.kind}, expected team`,
      );
    }
    return room;
  }
}

async function joinDefaultRoom(
  { workspaceId, userId }: Membership,
  transaction: Executor,
): Promise<void> {
  await upsertRoom(
    transaction,
    getTeamRoomValues(workspaceId, DEFAULT_ROOM_NAME),
    [userId],
  );
}

/** A DM keeps both members, so that the other one keeps the conversation. */
async function leaveTeamRooms(
  { workspaceId, userId }: Membership,
  transaction: Executor,
): Promise<void> {
  const teamRoomIds = transaction
    .select({ id: rooms.id })
    .from(rooms)
    .where(and(eq(rooms.workspaceId, workspaceId), eq(rooms.kind, 'team')));
  await transaction
    .delete(roomMembers)
    .where(
      and(
        eq(roomMembers.userId, userId),
        inArray(roomMembers.roomId, teamRoomIds),
      ),
    );
}
