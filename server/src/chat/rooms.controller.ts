import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import {
  type WorkspaceQuery,
  workspaceQuerySchema,
} from '../http/common.schemas.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import {
  type CreateRoomInput,
  createRoomSchema,
  roomPageSchema,
  roomSchema,
  type UpdateRoomStateInput,
  updateRoomStateSchema,
} from './chat.schemas.ts';
import { RoomMembersService } from './room-members.service.ts';
import { RoomsService } from './rooms.service.ts';

@Controller('rooms')
export class RoomsController {
  constructor(
    private readonly rooms: RoomsService,
    private readonly roomMembers: RoomMembersService,
  ) {}

  @Get()
  @AllowAgents()
  @Returns(roomPageSchema)
  listRooms(
    @CurrentActor() actor: Actor,
    @Query({ schema: workspaceQuerySchema }) query: WorkspaceQuery,
  ) {
    return this.rooms.listRooms(actor, query.workspaceId);
  }

  @Post()
  @AllowAgents()
  @Returns(roomSchema, 201)
  createRoom(
    @CurrentActor() actor: Actor,
    @Body({ schema: createRoomSchema }) input: CreateRoomInput,
  ) {
    return this.rooms.createRoom(actor, input);
  }

  @Get(':id')
  @AllowAgents()
  @Returns(roomSchema)
  getRoom(@CurrentActor() actor: Actor, @IdParam() roomId: string) {
    return this.rooms.getRoom(actor, roomId);
  }

  @Put(':id/members/me')
  @ReturnsNoContent()
  joinRoom(@CurrentActor() actor: Actor, @IdParam() roomId: string) {
    return this.roomMembers.joinRoom(actor, roomId);
  }

  @Delete(':id/members/me')
  @ReturnsNoContent()
  leaveRoom(@CurrentActor() actor: Actor, @IdParam() roomId: string) {
    return this.roomMembers.leaveRoom(actor, roomId);
  }

  @Patch(':id/state')
  @ReturnsNoContent()
  updateRoomState(
    @CurrentActor() actor: Actor,
    @IdParam() roomId: string,
    @Body({ schema: updateRoomStateSchema }) changes: UpdateRoomStateInput,
  ) {
    return this.roomMembers.updateRoomState(actor, roomId, changes);
  }
}
