import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { acquireLock } from '../database/locks.ts';
import { ApiError } from '../http/api-error.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { attempts } from './attempts.tables.ts';

const WINDOW_START = sql`now() - interval '15 minutes'`;

interface AttemptLimit {
  description: string;
  maxCount: number;
}

/** Counts attempts in the database, so that a limit holds across processes and restarts. */
@Injectable()
export class AttemptsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('delete_old_attempts', '7 * * * *', async () => {
      await this.database
        .delete(attempts)
        .where(lte(attempts.createdAt, WINDOW_START));
    });
  }

  /** Returns the attempt's id, or throws `rate_limited` when `subject` has reached `limit`. */
  recordAttempt(limit: AttemptLimit, subject: string): Promise<string> {
    const key = `${limit.description}:${subject}`;
    return this.database.transaction(async transaction => {
      await acquireLock(transaction, key);
      const attemptCount = await transaction.$count(
        attempts,
        and(eq(attempts.key, key), gt(attempts.createdAt, WINDOW_START)),
      );
      if (attemptCount >= limit.maxCount) {
        throw new ApiError(
          'rate_limited',
          `limit of ${limit.maxCount} ${limit.description} in 15 minutes reached`,
        );
      }
      const [attempt] = await transaction
        .insert(attempts)
        .values({ key })
        .returning();
      return attempt.id;
    });
  }

  async deleteAttempt(attemptId: string): Promise<void> {
    await this.database.delete(attempts).where(eq(attempts.id, attemptId));
  }
}
