import { Controller, Get, Header, Post, Put, Req } from '@nestjs/common';
import type { Request } from 'express';
import { z } from 'zod';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import {
  AcceptsBytes,
  IdParam,
  Returns,
  ReturnsFile,
  ReturnsNoContent,
} from '../http/decorators.ts';
import { consumeRequestBody } from '../http/request-body.ts';
import { ImagesService } from './images.service.ts';

const imageFileSchema = z
  .object({ id: z.string(), contentType: z.string(), byteCount: z.number() })
  .meta({ id: 'ImageFile' });

@Controller('items/:id/images')
export class ImagesController {
  constructor(private readonly images: ImagesService) {}

  @Post()
  @AllowAgents()
  @AcceptsBytes()
  @Returns(imageFileSchema, 201)
  uploadImage(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @Req() request: Request,
  ) {
    return consumeRequestBody(request, body =>
      this.images.uploadImage(actor, itemId, body),
    );
  }

  @Get(':fileId')
  @AllowAgents()
  @Header('Cache-Control', 'no-store')
  @ReturnsFile('image/*')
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
