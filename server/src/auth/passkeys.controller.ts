import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import type { UserActor } from '../access/actor.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import { createPageSchema } from '../http/pagination.ts';
import { userSchema } from '../users/users.schemas.ts';
import { CurrentActor, Public } from './auth.decorators.ts';
import { signInResultSchema } from './auth.schemas.ts';
import {
  type AssertPasskeyInput,
  assertPasskeySchema,
  creationOptionsSchema,
  passkeySchema,
  type RegisterPasskeyInput,
  registerPasskeySchema,
  requestOptionsSchema,
} from './passkeys.schemas.ts';
import { PasskeysService } from './passkeys.service.ts';

@Controller()
export class PasskeysController {
  constructor(private readonly passkeys: PasskeysService) {}

  @Post('auth/passkey/register/options')
  @Returns(creationOptionsSchema)
  createRegistrationOptions(@CurrentActor() actor: UserActor) {
    return this.passkeys.createRegistrationOptions(actor.id);
  }

  @Post('auth/passkey/register')
  @Returns(userSchema)
  registerPasskey(
    @CurrentActor() actor: UserActor,
    @Body({ schema: registerPasskeySchema }) input: RegisterPasskeyInput,
  ) {
    return this.passkeys.registerPasskey(actor.id, input);
  }

  @Post('auth/passkey/assert/options')
  @Public()
  @Returns(requestOptionsSchema)
  createAssertionOptions() {
    return this.passkeys.createAssertionOptions();
  }

  @Post('auth/passkey/assert')
  @Public()
  @Returns(signInResultSchema)
  signInWithPasskey(
    @Body({ schema: assertPasskeySchema }) input: AssertPasskeyInput,
  ) {
    return this.passkeys.signInWithPasskey(input);
  }

  @Get('users/me/passkeys')
  @Returns(createPageSchema(passkeySchema))
  listPasskeys(@CurrentActor() actor: UserActor) {
    return this.passkeys.listPasskeys(actor.id);
  }

  @Delete('users/me/passkeys/:id')
  @Returns(userSchema)
  deletePasskey(
    @CurrentActor() actor: UserActor,
    @IdParam() passkeyId: string,
  ) {
    return this.passkeys.deletePasskey(actor.id, passkeyId);
  }
}
