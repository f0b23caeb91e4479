import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { ApiError } from '../http/api-error.ts';
import { ContentService } from '../sync/content.service.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import type {
  CellList,
  ListCellsQuery,
  TabList,
  UpdateCellsInput,
} from './cells.schemas.ts';
import {
  editCellsTask,
  readCellsTask,
  readTabsTask,
  type TaskResult,
} from './cells.task.ts';

@Injectable()
export class CellsService {
  constructor(
    private readonly access: AccessService,
    private readonly content: ContentService,
    private readonly workers: WorkerPool,
  ) {}

  async listTabs(actor: Actor, itemId: string): Promise<TabList> {
    const state = await this.readSheetState(actor, itemId);
    return this.workers.runTask(readTabsTask, { state });
  }

  async listCells(
    actor: Actor,
    itemId: string,
    query: ListCellsQuery,
  ): Promise<CellList> {
    const state = await this.readSheetState(actor, itemId);
    return unwrapResult(
      await this.workers.runTask(readCellsTask, { ...query, state }),
    );
  }

  /** Applies all of `input.cells` or none. */
  async updateCells(
    actor: Actor,
    itemId: string,
    input: UpdateCellsInput,
  ): Promise<void> {
    const item = await this.access.requireItemAccess(actor, itemId, 'write', {
      type: 'sheet',
    });
    await this.content.editContent(actor, item, async state =>
      unwrapResult(
        await this.workers.runTask(editCellsTask, { ...input, state }),
      ),
    );
  }

  private async readSheetState(
    actor: Actor,
    itemId: string,
  ): Promise<Uint8Array> {
    await this.access.requireItemAccess(actor, itemId, 'read', {
      type: 'sheet',
    });
    return this.content.readState(itemId);
  }
}

function unwrapResult<Value>(result: TaskResult<Value>): Value {
  if ('error' in result) {
    const { code, message, reason } = result.error;
    throw new ApiError(code, message, { reason });
  }
  return result.value;
}
