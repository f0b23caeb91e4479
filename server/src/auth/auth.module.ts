import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.ts';
import { AuthController } from './auth.controller.ts';
import { Authenticator } from './authenticator.ts';
import { HandshakeGateway } from './handshake.gateway.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';
import { SignInMailer } from './sign-in-mailer.ts';

@Module({
  imports: [UsersModule],
  controllers: [AuthController],
  providers: [
    Authenticator,
    HandshakeGateway,
    SessionsService,
    SignInCodesService,
    SignInMailer,
  ],
  exports: [Authenticator, SessionsService],
})
export class AuthModule {}
