import { Injectable } from '@nestjs/common';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { AgentActor, UserActor } from '../access/actor.ts';
import { agents } from '../agents/agents.tables.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { users } from '../users/users.tables.ts';
import { sessions } from './auth.tables.ts';
import { AGENT_TOKEN_PREFIX, hashSecret } from './tokens.ts';

export const SESSION_EXPIRY_THRESHOLD = sql`now() - interval '90 days'`;
const LAST_USE_PRECISION_MS = 60_000;

export function createAccountRefusedError(): ApiError {
  return new ApiError('forbidden', 'account is disabled', {
    reason: 'account_refused',
  });
}

/** Resolves a bearer token to its actor. */
@Injectable()
export class Authenticator {
  constructor(private readonly database: Database) {}

  authenticateToken(token: string): Promise<UserActor | AgentActor> {
    const tokenHash = hashSecret(token);
    return token.startsWith(AGENT_TOKEN_PREFIX)
      ? this.authenticateAgent(tokenHash)
      : this.authenticateUser(tokenHash);
  }

  private async authenticateUser(tokenHash: string): Promise<UserActor> {
    const [row] = await this.database
      .select({ session: sessions, disabledAt: users.disabledAt })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(
        and(
          eq(sessions.tokenHash, tokenHash),
          gt(sessions.lastUsedAt, SESSION_EXPIRY_THRESHOLD),
        ),
      );
    if (!row) {
      throw new ApiError('unauthenticated', 'token is unknown or expired');
    }
    if (row.disabledAt) {
      throw createAccountRefusedError();
    }
    await this.recordUse(sessions, row.session);
    return { kind: 'user', id: row.session.userId, sessionId: row.session.id };
  }

  private async authenticateAgent(tokenHash: string): Promise<AgentActor> {
    const [agent] = await this.database
      .select()
      .from(agents)
      .where(and(eq(agents.tokenHash, tokenHash), isNull(agents.revokedAt)));
    if (!agent) {
      throw new ApiError('unauthenticated', 'token is unknown or revoked');
    }
    await this.recordUse(agents, agent);
    const { id, workspaceId, scope, folderIds, access } = agent;
    return { kind: 'agent', id, workspaceId, scope, folderIds, access };
  }

  private async recordUse(
    table: typeof sessions | typeof agents,
    { id, lastUsedAt }: { id: string; lastUsedAt: Date | null },
  ): Promise<void> {
    if (
      !lastUsedAt ||
      Date.now() - lastUsedAt.getTime() > LAST_USE_PRECISION_MS
    ) {
      await this.database
        .update(table)
        .set({ lastUsedAt: new Date() })
        .where(eq(table.id, id));
    }
  }
}
