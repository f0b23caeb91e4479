import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.ts';
import { AppAssociationController } from './app-association.controller.ts';
import { AuthController } from './auth.controller.ts';
import { Authenticator } from './authenticator.ts';
import { HandshakeGateway } from './handshake.gateway.ts';
import { PasskeyChallengesService } from './passkey-challenges.service.ts';
import { PasskeysController } from './passkeys.controller.ts';
import { PasskeysService } from './passkeys.service.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';
import { SignInMailer } from './sign-in-mailer.ts';

@Module({
  imports: [UsersModule],
  controllers: [AppAssociationController, AuthController, PasskeysController],
  providers: [
    Authenticator,
    HandshakeGateway,
    PasskeyChallengesService,
    PasskeysService,
    SessionsService,
    SignInCodesService,
    SignInMailer,
  ],
  exports: [Authenticator],
})
export class AuthModule {}
