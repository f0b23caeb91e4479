import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { passkeyChallenges } from './passkeys.tables.ts';

export const CHALLENGE_LIFETIME_MS = 5 * 60_000;

const EXPIRY_THRESHOLD = sql`now() - ${CHALLENGE_LIFETIME_MS} * interval '1 millisecond'`;

/** `userId` is the registering user, or null for a sign-in. */
@Injectable()
export class PasskeyChallengesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule(
      'delete_expired_passkey_challenges',
      '37 * * * *',
      async () => {
        await this.database
          .delete(passkeyChallenges)
          .where(lte(passkeyChallenges.createdAt, EXPIRY_THRESHOLD));
      },
    );
  }

  async storeChallenge(
    challenge: string,
    userId: string | null,
  ): Promise<void> {
    await this.database.insert(passkeyChallenges).values({ challenge, userId });
  }

  /** Returns true once for each unexpired challenge that was issued to `userId`. */
  async consumeChallenge(
    challenge: string,
    userId: string | null,
  ): Promise<boolean> {
    const rows = await this.database
      .delete(passkeyChallenges)
      .where(
        and(
          eq(passkeyChallenges.challenge, challenge),
          userId
            ? eq(passkeyChallenges.userId, userId)
            : isNull(passkeyChallenges.userId),
          gt(passkeyChallenges.createdAt, EXPIRY_THRESHOLD),
        ),
      )
      .returning();
    return rows.length > 0;
  }
}
