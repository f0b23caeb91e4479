import { Inject, Injectable } from '@nestjs/common';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { and, DrizzleQueryError, eq, exists, sql } from 'drizzle-orm';
import { SETTINGS, type Settings } from '../config/settings.ts';
import { Database, type Executor } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { createSinglePage, type Page } from '../http/pagination.ts';
import { UsersService } from '../users/users.service.ts';
import { type User, users } from '../users/users.tables.ts';
import { listPasskeyOrigins } from './app-association.ts';
import {
  CHALLENGE_LIFETIME_MS,
  PasskeyChallengesService,
} from './passkey-challenges.service.ts';
import type {
  AssertPasskeyInput,
  RegisterPasskeyInput,
} from './passkeys.schemas.ts';
import { type Passkey, passkeys } from './passkeys.tables.ts';
import { SessionsService, type SignInResult } from './sessions.service.ts';

@Injectable()
export class PasskeysService {
  private readonly relyingPartyId: string;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly challenges: PasskeyChallengesService,
    private readonly sessions: SessionsService,
    private readonly usersService: UsersService,
  ) {
    this.relyingPartyId = new URL(settings.PUBLIC_URL).hostname;
  }

  async listPasskeys(userId: string): Promise<Page<Passkey>> {
    return createSinglePage(
      await this.database
        .select()
        .from(passkeys)
        .where(eq(passkeys.userId, userId))
        .orderBy(passkeys.createdAt),
    );
  }

  async createRegistrationOptions(userId: string) {
    const user = await this.usersService.getUser(userId);
    const { data: existingPasskeys } = await this.listPasskeys(userId);
    const options = await generateRegistrationOptions({
      rpName: 'Sheaf',
      rpID: this.relyingPartyId,
      userID: new TextEncoder().encode(user.id),
      userName: user.email,
      userDisplayName: user.displayName || user.email,
      excludeCredentials: existingPasskeys.map(passkey => ({
        id: passkey.credentialId,
      })),
      authenticatorSelection: {
        residentKey: 'required',
        userVerification: 'required',
      },
      timeout: CHALLENGE_LIFETIME_MS,
    });
    await this.challenges.storeChallenge(options.challenge, userId);
    return options;
  }

  async registerPasskey(
    userId: string,
    { name = 'Passkey', ...input }: RegisterPasskeyInput,
  ): Promise<User> {
    const { registrationInfo } = await verifyRegistrationResponse(
      this.buildVerificationOptions(input, userId),
    ).catch(rejectInvalidPasskey);
    if (!registrationInfo) {
      throw createInvalidPasskeyError('attestation is not valid');
    }
    const {
      id: credentialId,
      publicKey,
      counter,
    } = registrationInfo.credential;
    return this.database.transaction(async transaction => {
      const [passkey] = await transaction
        .insert(passkeys)
        .values({ userId, credentialId, publicKey, counter, name })
        .onConflictDoNothing()
        .returning();
      if (!passkey) {
        throw createInvalidPasskeyError('id is registered already');
      }
      return updatePasskeyEnabled(transaction, userId);
    });
  }

  async createAssertionOptions() {
    const options = await generateAuthenticationOptions({
      rpID: this.relyingPartyId,
      userVerification: 'required',
      timeout: CHALLENGE_LIFETIME_MS,
    });
    await this.challenges.storeChallenge(options.challenge, null);
    return options;
  }

  async signInWithPasskey(input: AssertPasskeyInput): Promise<SignInResult> {
    const [passkey] = await this.database
      .select()
      .from(passkeys)
      .where(eq(passkeys.credentialId, input.id));
    if (!passkey) {
      throw createInvalidPasskeyError('id is not registered');
    }
    const { verified, authenticationInfo } = await verifyAuthenticationResponse(
      {
        ...this.buildVerificationOptions(input, null),
        credential: {
          id: passkey.credentialId,
          publicKey: new Uint8Array(passkey.publicKey),
          counter: passkey.counter,
        },
      },
    ).catch(rejectInvalidPasskey);
    if (!verified) {
      throw createInvalidPasskeyError('signature is not valid');
    }
    await this.database
      .update(passkeys)
      .set({ counter: authenticationInfo.newCounter, lastUsedAt: sql`now()` })
      .where(eq(passkeys.id, passkey.id));
    return this.sessions.createSession(
      await this.usersService.getUser(passkey.userId),
    );
  }

  deletePasskey(userId: string, passkeyId: string): Promise<User> {
    return this.database.transaction(async transaction => {
      await transaction
        .delete(passkeys)
        .where(and(eq(passkeys.id, passkeyId), eq(passkeys.userId, userId)));
      return updatePasskeyEnabled(transaction, userId);
    });
  }

  private buildVerificationOptions<Response>(
    { id, response }: { id: string; response: Response },
    userId: string | null,
  ) {
    return {
      response: {
        id,
        rawId: id,
        type: 'public-key' as const,
        response,
        clientExtensionResults: {},
      },
      expectedChallenge: (challenge: string) =>
        this.challenges.consumeChallenge(challenge, userId),
      expectedOrigin: listPasskeyOrigins(this.settings),
      expectedRPID: this.relyingPartyId,
    };
  }
}

async function updatePasskeyEnabled(
  transaction: Executor,
  userId: string,
): Promise<User> {
  const [user] = await transaction
    .update(users)
    .set({
      passkeyEnabled: exists(
        transaction.select().from(passkeys).where(eq(passkeys.userId, userId)),
      ),
    })
    .where(eq(users.id, userId))
    .returning();
  return user;
}

function createInvalidPasskeyError(cause: string): ApiError {
  return new ApiError('validation_failed', `passkey refused: ${cause}`, {
    reason: 'passkey_invalid',
  });
}

function rejectInvalidPasskey(error: Error): never {
  // A failed query is the server's fault, not the passkey's.
  throw error instanceof DrizzleQueryError
    ? error
    : createInvalidPasskeyError(error.message);
}
