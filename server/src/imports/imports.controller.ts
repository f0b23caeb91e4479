import {
  Body,
  Controller,
  Get,
  Post,
  Query,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { ApiConsumes, ApiOperation } from '@nestjs/swagger';
import type { UserActor } from '../access/actor.ts';
import { CurrentActor } from '../auth/auth.decorators.ts';
import {
  type WorkspaceQuery,
  workspaceQuerySchema,
} from '../http/common.schemas.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import {
  type CreateImportInput,
  createImportSchema,
  importJobPageSchema,
  importJobSchema,
  quipAccountSchema,
  type ReadQuipAccountInput,
  readQuipAccountSchema,
} from './imports.schemas.ts';
import { ImportsService } from './imports.service.ts';
import { UploadInterceptor } from './upload.interceptor.ts';

@Controller('imports')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Get()
  @Returns(importJobPageSchema)
  listImports(
    @CurrentActor() actor: UserActor,
    @Query({ schema: workspaceQuerySchema }) query: WorkspaceQuery,
  ) {
    return this.imports.listImports(actor, query.workspaceId);
  }

  @Post()
  @ApiOperation({
    description:
      'Multipart with a `file` field for an upload, or JSON with `token` for a Quip account.',
  })
  @ApiConsumes('application/json', 'multipart/form-data')
  @UseInterceptors(UploadInterceptor)
  @Returns(importJobSchema, 201)
  createImport(
    @CurrentActor() actor: UserActor,
    @Body({ schema: createImportSchema }) input: CreateImportInput,
    @UploadedFile() file?: Express.Multer.File,
  ) {
    return this.imports.createImport(actor, input, file);
  }

  @Post('quip-account')
  @Returns(quipAccountSchema)
  readQuipAccount(
    @CurrentActor() actor: UserActor,
    @Body({ schema: readQuipAccountSchema }) input: ReadQuipAccountInput,
  ) {
    return this.imports.readQuipAccount(actor, input);
  }

  @Get(':id')
  @Returns(importJobSchema)
  getImport(@CurrentActor() actor: UserActor, @IdParam() jobId: string) {
    return this.imports.getImport(actor, jobId);
  }

  @Post(':id/cancel')
  @Returns(importJobSchema)
  cancelImport(@CurrentActor() actor: UserActor, @IdParam() jobId: string) {
    return this.imports.cancelImport(actor, jobId);
  }
}
