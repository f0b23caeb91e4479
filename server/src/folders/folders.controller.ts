import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import {
  type WorkspaceQuery,
  workspaceQuerySchema,
} from '../http/common.schemas.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import { createPageSchema } from '../http/pagination.ts';
import {
  type CreateFolderInput,
  createFolderSchema,
  folderSchema,
  type UpdateFolderInput,
  updateFolderSchema,
} from './folders.schemas.ts';
import { FoldersService } from './folders.service.ts';

@Controller('folders')
export class FoldersController {
  constructor(private readonly folders: FoldersService) {}

  @Get()
  @AllowAgents()
  @Returns(createPageSchema(folderSchema))
  listFolders(
    @CurrentActor() actor: Actor,
    @Query({ schema: workspaceQuerySchema }) query: WorkspaceQuery,
  ) {
    return this.folders.listFolders(actor, query.workspaceId);
  }

  @Post()
  @AllowAgents()
  @Returns(folderSchema, 201)
  createFolder(
    @CurrentActor() actor: Actor,
    @Body({ schema: createFolderSchema }) input: CreateFolderInput,
  ) {
    return this.folders.createFolder(actor, input);
  }

  @Patch(':id')
  @Returns(folderSchema)
  updateFolder(
    @CurrentActor() actor: Actor,
    @IdParam() folderId: string,
    @Body({ schema: updateFolderSchema }) changes: UpdateFolderInput,
  ) {
    return this.folders.updateFolder(actor, folderId, changes);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteFolder(@CurrentActor() actor: Actor, @IdParam() folderId: string) {
    return this.folders.deleteFolder(actor, folderId);
  }
}
