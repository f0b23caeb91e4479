import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { INVITE_CODE_LENGTH } from '../content/limits.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { AttemptsService } from '../rate-limits/attempts.service.ts';
import { MembershipsService } from './memberships.service.ts';
import type { Workspace } from './workspaces.schemas.ts';
import { WorkspacesService } from './workspaces.service.ts';
import { type Invite, invites } from './workspaces.tables.ts';

// Omits 0, O, 1, I and L.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const WRONG_CODE_LIMIT = { description: 'wrong invite codes', maxCount: 10 };

@Injectable()
export class InvitesService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly attempts: AttemptsService,
    private readonly members: MembershipsService,
    private readonly workspaces: WorkspacesService,
  ) {}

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
    return invite;
  }

  async joinWorkspace(actor: Actor, code: string): Promise<Workspace> {
    // Counted before the lookup, so that concurrent guesses cannot exceed the limit.
    const attemptId = await this.attempts.recordAttempt(
      WRONG_CODE_LIMIT,
      actor.id,
    );
    const [invite] = await this.database
      .select()
      .from(invites)
      .where(and(eq(invites.code, code), gt(invites.expiresAt, sql`now()`)));
    if (!invite) {
      throw new ApiError(
        'not_found',
        'invite code is unknown, expired or revoked',
      );
    }
    await this.attempts.deleteAttempt(attemptId);
    const { workspaceId } = invite;
    await this.database.transaction(transaction =>
      this.members.addMember(transaction, {
        workspaceId,
        userId: actor.id,
        role: 'member',
      }),
    );
    this.members.announceNewMember(workspaceId, actor.id);
    return this.workspaces.getWorkspace(actor, workspaceId);
  }
}

function generateInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}
