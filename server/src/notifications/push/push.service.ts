import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { sessions } from '../../auth/auth.tables.ts';
import { SESSION_EXPIRY_THRESHOLD } from '../../auth/authenticator.ts';
import { Database, type Executor } from '../../database/database.ts';
import { acquireLock } from '../../database/locks.ts';
import { JobsService } from '../../jobs/jobs.service.ts';
import { users } from '../../users/users.tables.ts';
import {
  buildDirectMessagePush,
  buildNotificationPush,
} from './push-messages.ts';
import { PushSender } from './push-sender.ts';
import { deviceTokens } from './push.tables.ts';

const MAX_SEND_ATTEMPT_COUNT = 5;

const pushSourceSchema = z.object({
  type: z.enum(['notification', 'message']),
  id: z.string(),
});
type PushSource = z.infer<typeof pushSourceSchema>;

// The job holds only ids, so that the token, the access and the text are those at the time of sending.
const SEND_PUSH_JOB = {
  name: 'send_push',
  payloadSchema: z.object({ sessionId: z.string(), source: pushSourceSchema }),
};

@Injectable()
export class PushService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly sender: PushSender,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(SEND_PUSH_JOB, ({ sessionId, source }) =>
      this.sendPush(sessionId, source),
    );
  }

  /** Replaces the session's token, and takes `token` from any other session. */
  async registerDevice(sessionId: string, token: string): Promise<void> {
    await this.database.transaction(async transaction => {
      await acquireLock(transaction, `device-token:${sessionId}`);
      await transaction
        .delete(deviceTokens)
        .where(eq(deviceTokens.sessionId, sessionId));
      await transaction
        .insert(deviceTokens)
        .values({ token, sessionId })
        .onConflictDoUpdate({ target: deviceTokens.token, set: { sessionId } });
    });
  }

  /** One job for each device, so that a retry repeats no other device's push. */
  async enqueuePushes(
    transaction: Executor,
    userId: string,
    source: PushSource,
  ): Promise<void> {
    for (const { sessionId } of await selectDevices(
      transaction,
      eq(sessions.userId, userId),
    )) {
      await this.jobs.enqueueJob(
        transaction,
        SEND_PUSH_JOB,
        { sessionId, source },
        { maxAttempts: MAX_SEND_ATTEMPT_COUNT },
      );
    }
  }

  private async sendPush(sessionId: string, source: PushSource): Promise<void> {
    const [device] = await selectDevices(
      this.database,
      eq(sessions.id, sessionId),
    );
    if (!device) {
      return;
    }
    const buildPush =
      source.type === 'notification'
        ? buildNotificationPush
        : buildDirectMessagePush;
    const message = await buildPush(this.database, device.userId, source.id);
    if (
      message &&
      (await this.sender.sendPush(device.token, message)) === 'invalid_token'
    ) {
      await this.database
        .delete(deviceTokens)
        .where(eq(deviceTokens.token, device.token));
    }
  }
}

/** The devices whose session can still make requests. */
function selectDevices(executor: Executor, condition: SQL) {
  return executor
    .select({
      token: deviceTokens.token,
      sessionId: sessions.id,
      userId: sessions.userId,
    })
    .from(deviceTokens)
    .innerJoin(sessions, eq(sessions.id, deviceTokens.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        condition,
        gt(sessions.lastUsedAt, SESSION_EXPIRY_THRESHOLD),
        isNull(users.disabledAt),
      ),
    );
}
