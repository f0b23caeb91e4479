import { Controller, Delete, Get, Header, Post, Req } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import type { Request } from 'express';
import type { UserActor } from '../access/actor.ts';
import { CurrentActor, Public } from '../auth/auth.decorators.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import { AvatarsService } from './avatars.service.ts';
import { userSchema } from './users.schemas.ts';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

@Controller()
export class AvatarsController {
  constructor(private readonly avatars: AvatarsService) {}

  @Post('users/me/avatar')
  @ApiConsumes('application/octet-stream')
  @ApiBody({ schema: BINARY_SCHEMA })
  @Returns(userSchema)
  uploadAvatar(@CurrentActor() actor: UserActor, @Req() request: Request) {
    // The socket stays open after a refusal, so that the error reaches the client.
    return this.avatars
      .replaceAvatar(actor.id, request.iterator({ destroyOnReturn: false }))
      .finally(() => request.resume());
  }

  @Delete('users/me/avatar')
  @Returns(userSchema)
  deleteAvatar(@CurrentActor() actor: UserActor) {
    return this.avatars.deleteAvatar(actor.id);
  }

  /** An image element sends no token, so the random id is the credential. */
  @Get('avatars/:id')
  @Public()
  @Header('Cache-Control', 'private, max-age=31536000, immutable')
  @Header('Cross-Origin-Resource-Policy', 'same-site')
  @ApiOkResponse({ content: { 'image/*': { schema: BINARY_SCHEMA } } })
  downloadAvatar(@IdParam() avatarId: string) {
    return this.avatars.openAvatar(avatarId);
  }
}
