import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import { createPageSchema } from '../http/pagination.ts';
import { InvitesService } from './invites.service.ts';
import { ParticipantsService } from './participants.service.ts';
import {
  type CreateWorkspaceInput,
  createWorkspaceSchema,
  type JoinWorkspaceInput,
  joinWorkspaceSchema,
  participantSchema,
  type UpdateWorkspaceInput,
  updateWorkspaceSchema,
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

  @Get(':id')
  @Returns(workspaceSchema)
  getWorkspace(@CurrentActor() actor: Actor, @IdParam() workspaceId: string) {
    return this.workspaces.getWorkspace(actor, workspaceId);
  }

  @Patch(':id')
  @Returns(workspaceSchema)
  updateWorkspace(
    @CurrentActor() actor: Actor,
    @IdParam() workspaceId: string,
    @Body({ schema: updateWorkspaceSchema }) changes: UpdateWorkspaceInput,
  ) {
    return this.workspaces.updateWorkspace(actor, workspaceId, changes);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteWorkspace(
    @CurrentActor() actor: Actor,
    @IdParam() workspaceId: string,
  ) {
    return this.workspaces.deleteWorkspace(actor, workspaceId);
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
