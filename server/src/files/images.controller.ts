import { Controller, Get, Header, Post, Put, Req } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import type { Request } from 'express';
import { z } from 'zod';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import { ImagesService } from './images.service.ts';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

const imageFileSchema = z
  .object({ id: z.string(), contentType: z.string(), byteCount: z.number() })
  .meta({ id: 'ImageFile' });

@Controller('items/:id/images')
export class ImagesController {
  constructor(private readonly images: ImagesService) {}

  @Post()
  @AllowAgents()
  @ApiConsumes('application/octet-stream')
  @ApiBody({ schema: BINARY_SCHEMA })
  @Returns(imageFileSchema, 201)
  uploadImage(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @Req() request: Request,
  ) {
    // The socket stays open after a refusal, so that the error reaches the client.
    return this.images
      .uploadImage(actor, itemId, request.iterator({ destroyOnReturn: false }))
      .finally(() => request.resume());
  }

  @Get(':fileId')
  @AllowAgents()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ content: { 'image/*': { schema: BINARY_SCHEMA } } })
  downloadImage(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @IdParam('fileId') fileId: string,
  ) {
    return this.images.downloadImage(actor, itemId, fileId);
  }

  @Put(':fileId')
  @AllowAgents()
  @ReturnsNoContent()
  attachImage(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @IdParam('fileId') fileId: string,
  ) {
    return this.images.attachImage(actor, itemId, fileId);
  }
}
