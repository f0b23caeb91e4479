import { fromByteArray, toByteArray } from 'base64-js';
import { v4 as generateUuid } from 'uuid';
import { mergeUpdates, takeBatch } from '#content/merge-updates';
import { SCHEMA_VERSION } from '#content/protocol';
import {
  createKeyGenerator,
  getItemPrefix,
  hasRecordKind,
  type RecordKind,
} from './itemRecords';
import type { UserStorage } from './UserStorage';

// Small enough that a batch is acknowledged on a poor connection before the next one is sent.
const MAX_BATCH_BYTES = 512 * 1024;
const MAX_UNMERGED_COUNT = 100;

interface ItemRecord {
  schemaVersion: number;
  update: string;
  versionId?: string;
}

export interface QueuedUpdate {
  keys: string[];
  update: Uint8Array;
}

export interface RecoveryState {
  key: string;
  versionId: string;
  state: Uint8Array;
}

/** A newer app wrote the record. An editor of this version would delete what it does not know. */
export class NewerSchemaError extends Error {}

/**
 * One item's cached content and update queue. Records are immutable and have unique keys, and a log
 * removes only those that it has read or written, so that browser tabs never overwrite each other.
 */
export class ItemLog {
  queue: QueuedUpdate[] = [];
  recoveryStates: RecoveryState[] = [];
  /** False until the device has the item's whole content. */
  hasState = false;

  private contentKeys: string[] = [];
  /** The entries at the end of `queue` that no merge has included. */
  private unmergedCount = 0;
  private readonly knownKeys = new Set<string>();
  private readonly generateKey: (kind: RecordKind) => string;

  constructor(
    private readonly storage: UserStorage,
    private readonly itemId: string,
  ) {
    this.generateKey = createKeyGenerator(itemId);
  }

  get isUnsynced(): boolean {
    return this.queue.length > 0 || this.recoveryStates.length > 0;
  }

  get contentRecordCount(): number {
    return this.contentKeys.length;
  }

  /** Adopts the records of earlier launches and other tabs, and returns the updates to apply. */
  async readNewUpdates(): Promise<Uint8Array[]> {
    const entries = await this.storage.readEntries<ItemRecord>(
      getItemPrefix(this.itemId),
      key => !this.knownKeys.has(key),
    );
    if (entries.some(([, record]) => record.schemaVersion > SCHEMA_VERSION)) {
      throw new NewerSchemaError(
        `item ${this.itemId} has a record whose schemaVersion exceeds ${SCHEMA_VERSION}`,
      );
    }
    const states: Uint8Array[] = [];
    const updates: Uint8Array[] = [];
    for (const [key, record] of entries) {
      const update = toByteArray(record.update);
      this.knownKeys.add(key);
      if (record.versionId) {
        this.recoveryStates.push({
          key,
          versionId: record.versionId,
          state: update,
        });
      } else if (hasRecordKind(key, 'queue')) {
        this.queue.push({ keys: [key], update });
        updates.push(update);
      } else {
        this.contentKeys.push(key);
        (hasRecordKind(key, 'state') ? states : updates).push(update);
      }
    }
    this.hasState ||= states.length > 0;
    return [...states, ...updates];
  }

  enqueueUpdate(update: Uint8Array): void {
    this.queue.push({ keys: [this.writeRecord('queue', update)], update });
    this.unmergedCount += 1;
    if (this.unmergedCount === MAX_UNMERGED_COUNT) {
      this.mergeNewestRecords();
    }
  }

  /** Merges the oldest queued updates into one entry and returns it. */
  mergeNextBatch(): QueuedUpdate {
    this.unmergedCount = 0;
    const entries = takeBatch(
      this.queue,
      MAX_BATCH_BYTES,
      entry => entry.update,
    );
    const batch = {
      keys: entries.flatMap(entry => entry.keys),
      update: mergeUpdates(entries.map(entry => entry.update)),
    };
    this.queue.unshift(batch);
    return batch;
  }

  acknowledgeBatch(batch: QueuedUpdate): void {
    this.queue = this.queue.filter(entry => entry !== batch);
    this.appendUpdate(batch.update);
    this.removeRecords(batch.keys);
  }

  /** Caches an update that the server has. */
  appendUpdate(update: Uint8Array): void {
    if (this.hasState) {
      this.contentKeys.push(this.writeRecord('update', update));
    }
  }

  /** `state` must include every update that this log has returned or received. */
  replaceContent(state: Uint8Array): void {
    this.removeContent();
    this.contentKeys = [this.writeRecord('state', state)];
    this.hasState = true;
  }

  removeContent(): void {
    this.removeRecords(this.contentKeys);
    this.contentKeys = [];
    this.hasState = false;
  }

  addRecoveryState(state: Uint8Array): void {
    const versionId = generateUuid();
    this.recoveryStates.push({
      key: this.writeRecord('recovery', state, versionId),
      versionId,
      state,
    });
  }

  removeRecoveryState({ key }: RecoveryState): void {
    this.recoveryStates = this.recoveryStates.filter(
      recovery => recovery.key !== key,
    );
    this.removeRecords([key]);
  }

  removeAllRecords(): void {
    this.removeContent();
    this.removeRecords([...this.knownKeys]);
    this.queue = [];
    this.unmergedCount = 0;
    this.recoveryStates = [];
  }

  /** Keeps a long offline queue to few records, so that the next launch reads it quickly. */
  private mergeNewestRecords(): void {
    const entries = this.queue.slice(-this.unmergedCount);
    const update = mergeUpdates(entries.map(entry => entry.update));
    this.unmergedCount = 0;
    if (update.byteLength <= MAX_BATCH_BYTES) {
      this.queue.splice(-entries.length, entries.length, {
        keys: [this.writeRecord('queue', update)],
        update,
      });
      this.removeRecords(entries.flatMap(entry => entry.keys));
    }
  }

  private writeRecord(
    kind: RecordKind,
    update: Uint8Array,
    versionId?: string,
  ): string {
    const key = this.generateKey(kind);
    this.knownKeys.add(key);
    this.storage.setValue(key, {
      schemaVersion: SCHEMA_VERSION,
      update: fromByteArray(update),
      versionId,
    } satisfies ItemRecord);
    return key;
  }

  private removeRecords(keys: string[]): void {
    keys.forEach(key => this.knownKeys.delete(key));
    this.storage.removeValues(keys);
  }
}
