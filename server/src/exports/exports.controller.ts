import { pipeline } from 'node:stream/promises';
import { Controller, Get, Query, Res } from '@nestjs/common';
import type { Response } from 'express';
import type { Actor, UserActor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import { IdParam, ReturnsFile } from '../http/decorators.ts';
import { type ExportQuery, exportQuerySchema } from './exports.schemas.ts';
import { type ExportedFile, ItemExportService } from './item-export.service.ts';
import { WorkspaceExportService } from './workspace-export.service.ts';

@Controller()
export class ExportsController {
  constructor(
    private readonly itemExport: ItemExportService,
    private readonly workspaceExport: WorkspaceExportService,
  ) {}

  @Get('items/:id/export')
  @AllowAgents()
  @ReturnsFile(
    'text/markdown',
    'text/csv',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  )
  async exportItem(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
    @Res() response: Response,
  ) {
    await sendFile(
      response,
      await this.itemExport.exportItem(actor, itemId, query),
    );
  }

  @Get('workspaces/:id/export')
  @ReturnsFile('application/zip')
  async exportWorkspace(
    @CurrentActor() actor: UserActor,
    @IdParam() workspaceId: string,
    @Res() response: Response,
  ) {
    await sendFile(
      response,
      await this.workspaceExport.exportWorkspace(actor, workspaceId),
    );
  }
}

/** Breaks the connection when the stream fails; a StreamableFile would end the partial file normally. */
async function sendFile(
  response: Response,
  { fileName, stream }: ExportedFile,
): Promise<void> {
  response.attachment(fileName).set('Cache-Control', 'no-store');
  await pipeline(stream, response).catch((error: NodeJS.ErrnoException) => {
    // This code means that the client cancelled the download.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  });
}
