import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Executor } from '../../database/database.ts';
import type { Item } from '../../items/items.tables.ts';
import {
  CompactionService,
  type ContentChange,
} from '../../sync/compaction.service.ts';
import { ContentService } from '../../sync/content.service.ts';
import { WorkerPool } from '../../workers/worker-pool.ts';
import { MentionsService } from '../mentions.service.ts';
import { NotificationsService } from '../notifications.service.ts';
import {
  notifications,
  type NotificationTarget,
} from '../notifications.tables.ts';
import {
  canAddMention,
  diffMentionsTask,
  listStateMentionsTask,
} from './document-mentions.task.ts';

/** The author is often still typing the sentence when the notification is created. */
const EXCERPT_REFRESH_THRESHOLD = sql`now() - interval '10 minutes'`;
/** Any client can write a block id, and a longer one may exceed the size of an index row. */
const MAX_BLOCK_ID_LENGTH = 256;

@Injectable()
export class DocumentListener {
  constructor(
    compaction: CompactionService,
    content: ContentService,
    private readonly workers: WorkerPool,
    private readonly mentions: MentionsService,
    private readonly notificationsService: NotificationsService,
  ) {
    compaction.contentChanged.subscribe((change, transaction) =>
      this.handleContentChange(change, transaction),
    );
    content.initialContentStored.subscribe(({ item, state }, transaction) =>
      this.recordCopiedMentions(item, state, transaction),
    );
  }

  private async handleContentChange(
    { item, previousState, updates }: ContentChange,
    transaction: Executor,
  ): Promise<void> {
    if (item.type !== 'doc') {
      return;
    }
    const textBlockIds = await listRecentBlockIds(transaction, item.id);
    if (
      textBlockIds.length === 0 &&
      !updates.some(row => canAddMention(row.update))
    ) {
      return;
    }
    const { addedMentions, blockTexts } = await this.workers.runTask(
      diffMentionsTask,
      { previousState, updates, textBlockIds },
    );
    for (const { blockId, mentionedId, actorId, isMoved } of addedMentions) {
      const target = createTarget(item, blockId);
      if (isMoved) {
        await this.mentions.recordMentions(transaction, target, [mentionedId]);
      } else {
        await this.mentions.processMentions(
          transaction,
          { target, actorId, text: blockTexts.get(blockId) ?? '' },
          [mentionedId],
        );
      }
    }
    for (const blockId of textBlockIds) {
      await this.notificationsService.updateExcerpts(
        transaction,
        createTarget(item, blockId),
        blockTexts.get(blockId) ?? '',
      );
    }
  }

  /** Keeps a restore from treating the mentions of a duplicated or imported document as new. */
  private async recordCopiedMentions(
    item: Item,
    state: Uint8Array,
    transaction: Executor,
  ): Promise<void> {
    if (item.type !== 'doc' || !canAddMention(state)) {
      return;
    }
    for (const { blockId, mentionedId } of await this.workers.runTask(
      listStateMentionsTask,
      state,
    )) {
      await this.mentions.recordMentions(
        transaction,
        createTarget(item, blockId),
        [mentionedId],
      );
    }
  }
}

async function listRecentBlockIds(
  transaction: Executor,
  itemId: string,
): Promise<string[]> {
  const rows = await transaction
    .selectDistinct({ blockId: notifications.targetId })
    .from(notifications)
    .where(
      and(
        eq(notifications.itemId, itemId),
        eq(notifications.targetType, 'block'),
        gt(notifications.createdAt, EXCERPT_REFRESH_THRESHOLD),
      ),
    );
  return rows.map(row => row.blockId);
}

function createTarget(item: Item, blockId: string): NotificationTarget {
  return {
    workspaceId: item.workspaceId,
    targetType: 'block',
    targetId: blockId.slice(0, MAX_BLOCK_ID_LENGTH),
    itemId: item.id,
  };
}
