import { Body, Controller, Get, Post } from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import { createPageSchema } from '../http/pagination.ts';
import { InvitesService } from './invites.service.ts';
import { ParticipantsService } from './participants.service.ts';
import {
  type CreateWorkspaceInput,
  createWorkspaceSchema,
  inviteSchema,
  type JoinWorkspaceInput,
  joinWorkspaceSchema,
  participantSchema,
  workspaceSchema,
} from './workspaces.schemas.ts';
import { WorkspacesService } from './workspaces.service.ts';

@Controller('workspaces')
export class WorkspacesController {
  constructor(
    private readonly workspaces: WorkspacesService,
    private readonly invites: InvitesService,
    private readonly participants: ParticipantsService,
  ) {}

  @Get()
  @Returns(createPageSchema(workspaceSchema))
  listWorkspaces(@CurrentActor() actor: Actor) {
    return this.workspaces.listWorkspaces(actor);
  }

  @Post()
  @Returns(workspaceSchema, 201)
  createWorkspace(
    @CurrentActor() actor: Actor,
    @Body({ schema: createWorkspaceSchema }) input: CreateWorkspaceInput,
  ) {
    return this.workspaces.createWorkspace(actor, input);
  }

  @Post('join')
  @Returns(workspaceSchema)
  joinWorkspace(
    @CurrentActor() actor: Actor,
    @Body({ schema: joinWorkspaceSchema }) input: JoinWorkspaceInput,
  ) {
    return this.invites.joinWorkspace(actor, input.code);
  }

  @Post(':id/invites')
  @Returns(inviteSchema, 201)
  createInvite(@CurrentActor() actor: Actor, @IdParam() workspaceId: string) {
    return this.invites.createInvite(actor, workspaceId);
  }

  @Get(':id/participants')
  @AllowAgents()
  @Returns(createPageSchema(participantSchema))
  listParticipants(
    @CurrentActor() actor: Actor,
    @IdParam() workspaceId: string,
  ) {
    return this.participants.listParticipants(actor, workspaceId);
  }
}
