import {
  applyDecorators,
  Controller,
  Get,
  Header,
  Param,
} from '@nestjs/common';
import { Public } from '../auth/auth.decorators.ts';
import { IdParam, Returns, ReturnsFile } from '../http/decorators.ts';
import { GuestService } from './guest.service.ts';
import { guestItemSchema, guestTokenSchema } from './sharing.schemas.ts';

/** No cache or search index keeps a copy that would outlive the link. */
function GuestRoute(): MethodDecorator {
  return applyDecorators(
    Public(),
    Header('Cache-Control', 'no-store'),
    Header('X-Robots-Tag', 'noindex'),
  );
}

@Controller('guest/:token')
export class GuestController {
  constructor(private readonly guest: GuestService) {}

  @Get()
  @GuestRoute()
  @Returns(guestItemSchema)
  getGuestItem(@Param('token', { schema: guestTokenSchema }) token: string) {
    return this.guest.getGuestItem(token);
  }

  @Get('images/:fileId')
  @GuestRoute()
  @ReturnsFile('image/*')
  downloadGuestImage(
    @Param('token', { schema: guestTokenSchema }) token: string,
    @IdParam('fileId') fileId: string,
  ) {
    return this.guest.downloadImage(token, fileId);
  }
}
