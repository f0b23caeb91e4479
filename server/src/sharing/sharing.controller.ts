import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { CurrentActor } from '../auth/auth.decorators.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import { GuestLinksService } from './guest-links.service.ts';
import { SharesService } from './shares.service.ts';
import {
  guestLinkSchema,
  type ShareItemInput,
  shareItemSchema,
  sharingSchema,
} from './sharing.schemas.ts';

@Controller('items/:id')
export class SharingController {
  constructor(
    private readonly shares: SharesService,
    private readonly guestLinks: GuestLinksService,
  ) {}

  @Get('sharing')
  @Returns(sharingSchema)
  getSharing(@CurrentActor() actor: Actor, @IdParam() itemId: string) {
    return this.shares.getSharing(actor, itemId);
  }

  @Post('shares')
  @ReturnsNoContent()
  shareItem(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @Body({ schema: shareItemSchema }) input: ShareItemInput,
  ) {
    return this.shares.shareItem(actor, itemId, input);
  }

  @Delete('shares/:userId')
  @ReturnsNoContent()
  unshareItem(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @IdParam('userId') userId: string,
  ) {
    return this.shares.unshareItem(actor, itemId, userId);
  }

  @Put('guest-link')
  @Returns(guestLinkSchema)
  createGuestLink(@CurrentActor() actor: Actor, @IdParam() itemId: string) {
    return this.guestLinks.createGuestLink(actor, itemId);
  }

  @Delete('guest-link')
  @ReturnsNoContent()
  revokeGuestLink(@CurrentActor() actor: Actor, @IdParam() itemId: string) {
    return this.guestLinks.revokeGuestLink(actor, itemId);
  }
}
