import { isDeepStrictEqual } from 'node:util';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, isNotNull, ne, not, or } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import {
  CompactionService,
  type ContentChange,
} from '../sync/compaction.service.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import { agentTasks } from './agents.tables.ts';
import { updateBlockTextsTask } from './block-texts.task.ts';

/** Anyone who can edit a document can change a task's block, so the task keeps its author's own text. */
@Injectable()
export class BlockTextsListener implements OnModuleInit {
  constructor(
    private readonly compaction: CompactionService,
    private readonly workers: WorkerPool,
  ) {}

  // Subscribes after DocumentListener's constructor, so that the tasks of a change exist by then.
  onModuleInit(): void {
    this.compaction.contentChanged.subscribe((change, transaction) =>
      this.handleContentChange(change, transaction),
    );
  }

  private async handleContentChange(
    { item, previousState, updates }: ContentChange,
    transaction: Executor,
  ): Promise<void> {
    if (item.type !== 'doc') {
      return;
    }
    const tasks = await transaction
      .select()
      .from(agentTasks)
      .where(
        and(
          eq(agentTasks.itemId, item.id),
          eq(agentTasks.status, 'open'),
          isNotNull(agentTasks.blockId),
          or(not(agentTasks.isTextFinal), ne(agentTasks.blockText, '')),
        ),
      );
    if (tasks.length === 0) {
      return;
    }
    const updatedTasks = await this.workers.runTask(updateBlockTextsTask, {
      previousState,
      updates,
      tasks,
    });
    const changedTasks = updatedTasks.filter(
      (task, index) => !isDeepStrictEqual(task, tasks[index]),
    );
    for (const {
      id,
      blockText,
      authorClientIds,
      isTextFinal,
    } of changedTasks) {
      await transaction
        .update(agentTasks)
        .set({ blockText, authorClientIds, isTextFinal })
        .where(eq(agentTasks.id, id));
    }
  }
}
