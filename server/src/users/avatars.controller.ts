import { Controller, Delete, Get, Header, Post, Req } from '@nestjs/common';
import type { Request } from 'express';
import type { UserActor } from '../access/actor.ts';
import { CurrentActor, Public } from '../auth/auth.decorators.ts';
import {
  AcceptsBytes,
  IdParam,
  Returns,
  ReturnsFile,
} from '../http/decorators.ts';
import { consumeRequestBody } from '../http/request-body.ts';
import { AvatarsService } from './avatars.service.ts';
import { userSchema } from './users.schemas.ts';

@Controller()
export class AvatarsController {
  constructor(private readonly avatars: AvatarsService) {}

  @Post('users/me/avatar')
  @AcceptsBytes()
  @Returns(userSchema)
  uploadAvatar(@CurrentActor() actor: UserActor, @Req() request: Request) {
    return consumeRequestBody(request, body =>
      this.avatars.replaceAvatar(actor.id, body),
    );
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
  @ReturnsFile('image/*')
  downloadAvatar(@IdParam() avatarId: string) {
    return this.avatars.openAvatar(avatarId);
  }
}
