import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Put,
} from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { CurrentActor } from '../auth/auth.decorators.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import { createPageSchema } from '../http/pagination.ts';
import { InvitesService } from './invites.service.ts';
import { MembersService } from './members.service.ts';
import {
  inviteSchema,
  memberSchema,
  type TransferOwnershipInput,
  transferOwnershipSchema,
  type UpdateMemberInput,
  updateMemberSchema,
} from './workspaces.schemas.ts';

@Controller('workspaces/:id')
export class MembersController {
  constructor(
    private readonly members: MembersService,
    private readonly invites: InvitesService,
  ) {}

  @Get('members')
  @Returns(createPageSchema(memberSchema))
  listMembers(@CurrentActor() actor: Actor, @IdParam() workspaceId: string) {
    return this.members.listMembers(actor, workspaceId);
  }

  @Patch('members/:userId')
  @ReturnsNoContent()
  updateMember(
    @CurrentActor() actor: Actor,
    @IdParam() workspaceId: string,
    @IdParam('userId') userId: string,
    @Body({ schema: updateMemberSchema }) changes: UpdateMemberInput,
  ) {
    return this.members.updateMember(actor, workspaceId, userId, changes);
  }

  @Delete('members/:userId')
  @ReturnsNoContent()
  removeMember(
    @CurrentActor() actor: Actor,
    @IdParam() workspaceId: string,
    @IdParam('userId') userId: string,
  ) {
    return this.members.removeMember(actor, workspaceId, userId);
  }

  @Put('owner')
  @ReturnsNoContent()
  transferOwnership(
    @CurrentActor() actor: Actor,
    @IdParam() workspaceId: string,
    @Body({ schema: transferOwnershipSchema }) input: TransferOwnershipInput,
  ) {
    return this.members.transferOwnership(actor, workspaceId, input.userId);
  }

  @Get('invites')
  @Returns(createPageSchema(inviteSchema))
  listInvites(@CurrentActor() actor: Actor, @IdParam() workspaceId: string) {
    return this.invites.listInvites(actor, workspaceId);
  }

  @Post('invites')
  @Returns(inviteSchema, 201)
  createInvite(@CurrentActor() actor: Actor, @IdParam() workspaceId: string) {
    return this.invites.createInvite(actor, workspaceId);
  }

  @Delete('invites/:inviteId')
  @ReturnsNoContent()
  revokeInvite(
    @CurrentActor() actor: Actor,
    @IdParam() workspaceId: string,
    @IdParam('inviteId') inviteId: string,
  ) {
    return this.invites.revokeInvite(actor, workspaceId, inviteId);
  }
}
