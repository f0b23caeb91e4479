import { randomInt, randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, gt, isNull, lt, or, sql } from 'drizzle-orm';
import { SIGN_IN_CODE_LENGTH } from '../content/limits.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { AttemptsService } from '../rate-limits/attempts.service.ts';
import { UsersService } from '../users/users.service.ts';
import type { RequestCodeInput, VerifyCodeInput } from './auth.schemas.ts';
import { signInCodes } from './auth.tables.ts';
import { SessionsService, type SignInResult } from './sessions.service.ts';
import { SignInMailer } from './sign-in-mailer.ts';
import { hashSecret } from './tokens.ts';

const CODE_EXPIRY_THRESHOLD = sql`now() - interval '10 minutes'`;
const MAX_ATTEMPT_COUNT = 5;
const ADDRESS_LIMIT = { description: 'sign-in codes per address', maxCount: 5 };
export const IP_ADDRESS_LIMIT = {
  description: 'sign-in codes per IP address',
  maxCount: 300,
};

@Injectable()
export class SignInCodesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly attempts: AttemptsService,
    private readonly mailer: SignInMailer,
    private readonly users: UsersService,
    private readonly sessions: SessionsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule(
      'delete_expired_sign_in_codes',
      '27 * * * *',
      async () => {
        await this.database
          .delete(signInCodes)
          .where(lt(signInCodes.createdAt, CODE_EXPIRY_THRESHOLD));
      },
    );
  }

  async sendCode(
    { email, requestId = randomUUID() }: RequestCodeInput,
    ipAddress: string,
  ): Promise<void> {
    const isSameRequest = and(
      eq(signInCodes.email, email),
      eq(signInCodes.issueRequestId, requestId),
    );
    if ((await this.database.$count(signInCodes, isSameRequest)) > 0) {
      return;
    }
    await this.attempts.recordAttempt(IP_ADDRESS_LIMIT, ipAddress);
    const attemptId = await this.attempts.recordAttempt(ADDRESS_LIMIT, email);
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
      SIGN_IN_CODE_LENGTH,
      '0',
    );
    await this.storeCode(email, code, requestId);
    try {
      await this.mailer.sendCode(email, code);
    } catch (error) {
      // A mail outage must not lock the address out, unless the code was guessed at meanwhile.
      const [deletedCode] = await this.database
        .delete(signInCodes)
        .where(isSameRequest)
        .returning();
      if (deletedCode?.attemptCount === 0) {
        await this.attempts.deleteAttempt(attemptId);
      }
      throw error;
    }
  }

  async verifyCode({
    email,
    code,
    requestId = randomUUID(),
  }: VerifyCodeInput): Promise<SignInResult> {
    const isMatch = eq(signInCodes.codeHash, hashSecret(`${email}:${code}`));
    // One statement counts the attempt and uses the code, so concurrent guesses cannot race.
    const [row] = await this.database
      .update(signInCodes)
      .set({
        attemptCount: sql`${signInCodes.attemptCount} + (not ${isMatch})::int`,
        verifyRequestId: sql`case when ${isMatch} then ${requestId}::uuid else ${signInCodes.verifyRequestId} end`,
      })
      .where(
        and(
          eq(signInCodes.email, email),
          gt(signInCodes.createdAt, CODE_EXPIRY_THRESHOLD),
          lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
          or(
            isNull(signInCodes.verifyRequestId),
            eq(signInCodes.verifyRequestId, requestId),
          ),
        ),
      )
      .returning({ isMatch: sql<boolean>`${isMatch}` });
    if (!row) {
      throw new ApiError('validation_failed', 'code is expired or used', {
        reason: 'code_expired',
      });
    }
    if (!row.isMatch) {
      throw new ApiError('validation_failed', 'code is incorrect', {
        reason: 'code_incorrect',
      });
    }
    return this.sessions.createSession(
      await this.users.findOrCreateUser(email),
    );
  }

  private async storeCode(
    email: string,
    code: string,
    issueRequestId: string,
  ): Promise<void> {
    const values = {
      codeHash: hashSecret(`${email}:${code}`),
      attemptCount: 0,
      issueRequestId,
      verifyRequestId: null,
      createdAt: sql`now()`,
    };
    await this.database
      .insert(signInCodes)
      .values({ email, ...values })
      .onConflictDoUpdate({ target: signInCodes.email, set: values });
  }
}
