import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import { AgentRunsService } from './agent-runs.service.ts';
import {
  type CreateVersionInput,
  createVersionSchema,
  type ListVersionsQuery,
  listVersionsSchema,
  undoResultSchema,
  versionPageSchema,
  versionPreviewSchema,
  versionSchema,
} from './versions.schemas.ts';
import { VersionsService } from './versions.service.ts';

@Controller('items/:id/versions')
export class VersionsController {
  constructor(
    private readonly versions: VersionsService,
    private readonly agentRuns: AgentRunsService,
  ) {}

  @Get()
  @AllowAgents()
  @Returns(versionPageSchema)
  listVersions(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @Query({ schema: listVersionsSchema }) query: ListVersionsQuery,
  ) {
    return this.versions.listVersions(actor, itemId, query);
  }

  @Get(':versionId')
  @Returns(versionPreviewSchema)
  previewVersion(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @IdParam('versionId') versionId: string,
  ) {
    return this.versions.previewVersion(actor, itemId, versionId);
  }

  @Post()
  @Returns(versionSchema, 201)
  createRecoveryVersion(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @Body({ schema: createVersionSchema }) input: CreateVersionInput,
  ) {
    return this.versions.createRecoveryVersion(actor, itemId, input);
  }

  @Post(':versionId/restore')
  @Returns(versionSchema, 201)
  restoreVersion(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @IdParam('versionId') versionId: string,
  ) {
    return this.versions.restoreVersion(actor, itemId, versionId);
  }

  @Post(':versionId/undo')
  @Returns(undoResultSchema)
  undoAgentRun(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @IdParam('versionId') runId: string,
  ) {
    return this.agentRuns.undoRun(actor, itemId, runId);
  }
}
