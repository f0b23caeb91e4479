import { Body, Controller, Delete, Ip, Post } from '@nestjs/common';
import type { UserActor } from '../access/actor.ts';
import { Returns, ReturnsNoContent } from '../http/decorators.ts';
import { CurrentActor, Public } from './auth.decorators.ts';
import {
  type RequestCodeInput,
  requestCodeSchema,
  signInResultSchema,
  type VerifyCodeInput,
  verifyCodeSchema,
} from './auth.schemas.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly codes: SignInCodesService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('code')
  @Public()
  @ReturnsNoContent()
  requestCode(
    @Body({ schema: requestCodeSchema }) input: RequestCodeInput,
    @Ip() ipAddress: string,
  ) {
    return this.codes.sendCode(input, ipAddress);
  }

  @Post('verify')
  @Public()
  @Returns(signInResultSchema)
  verifyCode(@Body({ schema: verifyCodeSchema }) input: VerifyCodeInput) {
    return this.codes.verifyCode(input);
  }

  @Delete('session')
  @ReturnsNoContent()
  deleteSession(@CurrentActor() actor: UserActor) {
    return this.sessions.deleteSession(actor.sessionId);
  }
}
