import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { agents } from '../agents/agents.tables.ts';
import { formatBlockCursor } from '../content/document/block-cursor.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { createSinglePage, type Page } from '../http/pagination.ts';
import { ContentService } from '../sync/content.service.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import type { BlockOperation, MarkdownBlock } from './blocks.schemas.ts';
import { applyOperationsTask, listMarkdownBlocksTask } from './blocks.task.ts';

@Injectable()
export class BlocksService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly content: ContentService,
    private readonly workers: WorkerPool,
  ) {}

  async listBlocks(actor: Actor, itemId: string): Promise<Page<MarkdownBlock>> {
    await this.access.requireItemAccess(actor, itemId, 'read', { type: 'doc' });
    const state = await this.content.readState(itemId);
    return createSinglePage(
      await this.workers.runTask(listMarkdownBlocksTask, state),
    );
  }

  /** Applies all of `operations`, in order, or none. */
  async editBlocks(
    actor: Actor,
    itemId: string,
    operations: BlockOperation[],
  ): Promise<{ blocks: MarkdownBlock[] }> {
    const item = await this.access.requireItemAccess(actor, itemId, 'write', {
      type: 'doc',
    });
    const agentIds = await this.listAgentIds(item.workspaceId);
    const { blocks } = await this.content.editContent(
      actor,
      item,
      async state => {
        const result = await this.workers.runTask(applyOperationsTask, {
          state,
          operations,
          agentIds,
        });
        if ('error' in result) {
          const { code, message, details } = result.error;
          throw new ApiError(code, message, { details });
        }
        return {
          ...result,
          cursor: formatBlockCursor(result.blocks.map(block => block.id)),
        };
      },
    );
    return { blocks };
  }

  private async listAgentIds(workspaceId: string): Promise<string[]> {
    const rows = await this.database
      .select({ id: agents.id })
      .from(agents)
      .where(eq(agents.workspaceId, workspaceId));
    return rows.map(row => row.id);
  }
}
