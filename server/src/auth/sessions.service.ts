import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq, lte } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { getChannelName } from '../realtime/channels.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import type { User } from '../users/users.tables.ts';
import { sessions } from './auth.tables.ts';
import {
  createAccountRefusedError,
  SESSION_EXPIRY_THRESHOLD,
} from './authenticator.ts';
import { generateToken, hashSecret } from './tokens.ts';

export interface SignInResult {
  token: string;
  user: User;
}

@Injectable()
export class SessionsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly realtime: RealtimeService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule(
      'delete_expired_sessions',
      '17 3 * * *',
      async () => {
        await this.database
          .delete(sessions)
          .where(lte(sessions.lastUsedAt, SESSION_EXPIRY_THRESHOLD));
      },
    );
  }

  async createSession(user: User): Promise<SignInResult> {
    if (user.disabledAt) {
      throw createAccountRefusedError();
    }
    const token = generateToken();
    await this.database
      .insert(sessions)
      .values({ userId: user.id, tokenHash: hashSecret(token) });
    return { token, user };
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.id, sessionId));
    this.realtime.disconnectChannel(getChannelName('session', sessionId));
  }
}
