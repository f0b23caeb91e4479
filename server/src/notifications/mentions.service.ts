import { Injectable } from '@nestjs/common';
import { and, inArray, isNull, ne } from 'drizzle-orm';
import { type Agent, agents } from '../agents/agents.tables.ts';
import type { Executor } from '../database/database.ts';
import { EventHook } from '../events/event-hook.ts';
import { selectParticipants } from '../workspaces/participants.service.ts';
import { NotificationsService } from './notifications.service.ts';
import { mentions, type NotificationTarget } from './notifications.tables.ts';

interface MentionSource {
  /** The comment, message or block that holds the mention. */
  target: NotificationTarget;
  actorId: string;
  /** Its whole text, in which a mention is `<@id>`. */
  text: string;
}

export interface AgentMention extends MentionSource {
  agent: Agent;
}

/** Every mention in a comment, a message or a document passes through here. */
@Injectable()
export class MentionsService {
  /** Emitted once for each target that mentions an active agent. The listener checks the agent's scope. */
  readonly agentMentioned = new EventHook<AgentMention>();

  constructor(private readonly notifications: NotificationsService) {}

  /** Notifies those of `mentionedIds` whom the target has not mentioned before. */
  async processMentions(
    transaction: Executor,
    source: MentionSource,
    mentionedIds: string[],
  ): Promise<void> {
    const newIds = await this.recordMentions(
      transaction,
      source.target,
      mentionedIds,
    );
    if (newIds.length === 0) {
      return;
    }
    await this.notifications.createNotifications(transaction, {
      ...source,
      kind: 'mention',
      recipientIds: newIds,
    });
    const mentionedAgents = await transaction
      .select()
      .from(agents)
      .where(
        and(
          inArray(agents.id, newIds),
          ne(agents.id, source.actorId),
          isNull(agents.revokedAt),
        ),
      );
    for (const agent of mentionedAgents) {
      await this.agentMentioned.emit({ ...source, agent }, transaction);
    }
  }

  /** Notifies nobody. Returns the members and agents of the workspace whom `target` mentions for the first time. */
  async recordMentions(
    transaction: Executor,
    target: NotificationTarget,
    mentionedIds: string[],
  ): Promise<string[]> {
    if (mentionedIds.length === 0) {
      return [];
    }
    const participants = await selectParticipants(
      transaction,
      target.workspaceId,
    );
    const values = participants
      .filter(({ id }) => mentionedIds.includes(id))
      .map(({ id }) => ({ ...target, mentionedId: id }));
    if (values.length === 0) {
      return [];
    }
    const rows = await transaction
      .insert(mentions)
      .values(values)
      .onConflictDoNothing()
      .returning();
    return rows.map(row => row.mentionedId);
  }
}
