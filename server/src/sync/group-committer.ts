import { setTimeout as delay } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { createItemTrashedError } from '../access/access.service.ts';
import { MAX_UPDATE_BYTES } from '../content/limits.ts';
import { mergeUpdates, takeBatch } from '../content/merge-updates.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { encodeBase64 } from './base64.ts';
import {
  type InsertOutcome,
  insertUpdates,
  type UpdateRow,
} from './insert-updates.ts';
import { ItemBroadcaster, type ItemChange } from './item-broadcaster.ts';
import type { PresenceEntry } from './sync.schemas.ts';
import { createItemTooLargeError } from './validation.ts';

// Counted from the start of the previous commit, so that an idle server commits at once.
// A longer window sends fewer packets in a busy item; this one keeps delivery under 50 ms.
const COMMIT_WINDOW_MS = 35;

export interface ClientUpdate extends UpdateRow {
  socketId: string;
  presenceEntry?: PresenceEntry;
}

interface PendingUpdate {
  row: ClientUpdate;
  resolve(): void;
  reject(error: unknown): void;
}

/** Stores the updates of one window in one statement, then acknowledges and broadcasts them. */
@Injectable()
export class GroupCommitter {
  private readonly pendingUpdates: PendingUpdate[] = [];
  private isRunning = false;

  constructor(
    private readonly database: Database,
    private readonly broadcaster: ItemBroadcaster,
  ) {}

  /** Resolves after the commit. */
  commitUpdate(row: ClientUpdate): Promise<void> {
    return new Promise((resolve, reject) => {
      this.pendingUpdates.push({ row, resolve, reject });
      if (!this.isRunning) {
        void this.runCommitLoop();
      }
    });
  }

  private async runCommitLoop(): Promise<void> {
    this.isRunning = true;
    while (this.pendingUpdates.length > 0) {
      const batch = takeBatch(
        this.pendingUpdates,
        MAX_UPDATE_BYTES,
        ({ row }) => row.update,
      );
      const commit = this.commitBatch(batch).catch((error: unknown) => {
        for (const update of batch) {
          update.reject(error);
        }
      });
      await Promise.all([commit, delay(COMMIT_WINDOW_MS)]);
    }
    this.isRunning = false;
  }

  private async commitBatch(batch: PendingUpdate[]): Promise<void> {
    const outcomes = await insertUpdates(
      this.database.$client,
      batch.map(({ row }) => row),
    );
    const updatesByItem = new Map<string, ClientUpdate[]>();
    for (const [index, pendingUpdate] of batch.entries()) {
      const { row } = pendingUpdate;
      const outcome = outcomes[index];
      if (outcome === 'stored') {
        const itemUpdates = updatesByItem.get(row.itemId) ?? [];
        itemUpdates.push(row);
        updatesByItem.set(row.itemId, itemUpdates);
        pendingUpdate.resolve();
      } else {
        pendingUpdate.reject(createRefusalError(outcome));
      }
    }
    if (updatesByItem.size > 0) {
      await this.broadcaster.broadcastChanges(
        [...updatesByItem.values()].map(createItemChange),
      );
    }
  }
}

function createItemChange(updates: ClientUpdate[]): ItemChange {
  const [{ itemId, socketId }] = updates;
  return {
    itemId,
    update: encodeBase64(mergeUpdates(updates.map(({ update }) => update))),
    presence: updates.flatMap(({ presenceEntry }) => presenceEntry ?? []),
    // With several senders all receive the merged update; applying one's own part again is harmless.
    exceptSocketId: updates.every(update => update.socketId === socketId)
      ? socketId
      : undefined,
  };
}

function createRefusalError(
  outcome: Exclude<InsertOutcome, 'stored'>,
): ApiError {
  switch (outcome) {
    case 'too_large':
      return createItemTooLargeError();
    case 'trashed':
      return createItemTrashedError();
    case 'not_found':
      return new ApiError('not_found', 'item not found');
  }
}
