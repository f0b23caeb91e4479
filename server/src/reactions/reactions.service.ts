import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor.ts';
import { groupBy } from '../content/group-by.ts';
import { Database, type Executor } from '../database/database.ts';
import { requireFound } from '../http/api-error.ts';
import type { ReactionGroup, SetReactionInput } from './reactions.schemas.ts';
import { reactions, type ReactionTargetType } from './reactions.tables.ts';

interface ReactionTarget {
  workspaceId: string;
  itemId: string | null;
  /** Tells the target's readers, after the commit. */
  announceChange(): void | Promise<void>;
}

/** Rejects unless `actor` may react to the target. */
type TargetResolver = (
  actor: Actor,
  targetId: string,
) => Promise<ReactionTarget>;

@Injectable()
export class ReactionsService {
  private readonly resolvers = new Map<ReactionTargetType, TargetResolver>();

  constructor(private readonly database: Database) {}

  registerTargetType(
    targetType: ReactionTargetType,
    resolveTarget: TargetResolver,
  ): void {
    this.resolvers.set(targetType, resolveTarget);
  }

  async setReaction(
    actor: Actor,
    { targetType, targetId, emoji, isPresent }: SetReactionInput,
  ): Promise<{ reactions: ReactionGroup[] }> {
    const resolveTarget = requireFound(
      this.resolvers.get(targetType),
      targetType,
    );
    const target = await resolveTarget(actor, targetId);
    if (isPresent) {
      const { workspaceId, itemId } = target;
      await this.database
        .insert(reactions)
        .values({
          targetType,
          targetId,
          userId: actor.id,
          emoji,
          workspaceId,
          itemId,
        })
        .onConflictDoNothing();
    } else {
      await this.database
        .delete(reactions)
        .where(
          and(
            buildTargetCondition(targetType, [targetId]),
            eq(reactions.userId, actor.id),
            eq(reactions.emoji, emoji),
          ),
        );
    }
    await target.announceChange();
    const [result] = await this.attachReactions(targetType, [{ id: targetId }]);
    return result;
  }

  /** Adds `reactions` to each of `targets`, in the order of their first use. */
  async attachReactions<Target extends { id: string }>(
    targetType: ReactionTargetType,
    targets: Target[],
  ): Promise<(Target & { reactions: ReactionGroup[] })[]> {
    const groups = await this.database
      .select({
        targetId: reactions.targetId,
        emoji: reactions.emoji,
        userIds: sql<
          string[]
        >`array_agg(${reactions.userId} order by ${reactions.createdAt})`,
      })
      .from(reactions)
      .where(
        buildTargetCondition(
          targetType,
          targets.map(({ id }) => id),
        ),
      )
      .groupBy(reactions.targetId, reactions.emoji)
      .orderBy(sql`min(${reactions.createdAt})`, reactions.emoji);
    const groupsByTargetId = groupBy(groups, group => group.targetId);
    return targets.map(target => ({
      ...target,
      reactions: (groupsByTargetId.get(target.id) ?? []).map(
        ({ emoji, userIds }) => ({ emoji, userIds }),
      ),
    }));
  }

  async deleteReactions(
    transaction: Executor,
    targetType: ReactionTargetType,
    targetIds: string[],
  ): Promise<void> {
    await transaction
      .delete(reactions)
      .where(buildTargetCondition(targetType, targetIds));
  }
}

function buildTargetCondition(
  targetType: ReactionTargetType,
  targetIds: string[],
) {
  return and(
    eq(reactions.targetType, targetType),
    inArray(reactions.targetId, targetIds),
  );
}
