import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { INVITE_CODE_LENGTH } from '../content/limits.ts';
import { Database, type Executor } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { createSinglePage, type Page } from '../http/pagination.ts';
import { AttemptsService } from '../rate-limits/attempts.service.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { MembershipsService } from './memberships.service.ts';
import { lockWorkspace } from './workspace-lock.ts';
import type { Workspace } from './workspaces.schemas.ts';
import { WorkspacesService } from './workspaces.service.ts';
import { type Invite, invites } from './workspaces.tables.ts';

// Omits 0, O, 1, I and L.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const IS_UNEXPIRED = gt(invites.expiresAt, sql`now()`);
const WRONG_CODE_LIMIT = { description: 'wrong invite codes', maxCount: 10 };

@Injectable()
export class InvitesService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly attempts: AttemptsService,
    private readonly members: MembershipsService,
    private readonly realtime: RealtimeService,
    private readonly workspaces: WorkspacesService,
  ) {}

  async listInvites(actor: Actor, workspaceId: string): Promise<Page<Invite>> {
    await this.access.requireAdmin(actor, workspaceId);
    return createSinglePage(
      await this.database
        .select()
        .from(invites)
        .where(and(eq(invites.workspaceId, workspaceId), IS_UNEXPIRED))
        .orderBy(invites.expiresAt),
    );
  }

  async createInvite(actor: Actor, workspaceId: string): Promise<Invite> {
    await this.access.requireAdmin(actor, workspaceId);
    const [invite] = await this.database
      .insert(invites)
      .values({
        workspaceId,
        code: generateInviteCode(),
        expiresAt: sql`now() + interval '7 days'`,
      })
      .returning();
    this.realtime.invalidateForWorkspace(workspaceId, [
      'workspaces',
      'invites',
    ]);
    return invite;
  }

  async revokeInvite(
    actor: Actor,
    workspaceId: string,
    inviteId: string,
  ): Promise<void> {
    await this.access.requireAdmin(actor, workspaceId);
    await this.database
      .delete(invites)
      .where(
        and(eq(invites.id, inviteId), eq(invites.workspaceId, workspaceId)),
      );
    this.realtime.invalidateForWorkspace(workspaceId, [
      'workspaces',
      'invites',
    ]);
  }

  async joinWorkspace(actor: Actor, code: string): Promise<Workspace> {
    // Counted before the lookup, so that concurrent guesses cannot exceed the limit.
    const attemptId = await this.attempts.recordAttempt(
      WRONG_CODE_LIMIT,
      actor.id,
    );
    const { workspaceId } = await getOpenInvite(this.database, code);
    await this.attempts.deleteAttempt(attemptId);
    await this.database.transaction(async transaction => {
      // A removal that held the lock has revoked the code.
      await lockWorkspace(transaction, workspaceId);
      await getOpenInvite(transaction, code);
      await this.members.addMember(transaction, {
        workspaceId,
        userId: actor.id,
        role: 'member',
      });
    });
    this.members.announceNewMember(workspaceId, actor.id);
    return this.workspaces.getWorkspace(actor, workspaceId);
  }
}

async function getOpenInvite(
  executor: Executor,
  code: string,
): Promise<Invite> {
  const [invite] = await executor
    .select()
    .from(invites)
    .where(and(eq(invites.code, code), IS_UNEXPIRED));
  if (!invite) {
    throw new ApiError(
      'not_found',
      'invite code is unknown, expired or revoked',
    );
  }
  return invite;
}

function generateInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}
