import type { Socket } from 'socket.io-client';
import * as Y from 'yjs';
import type { Schemas } from '../api/types';
import { createRequiredContext } from '../context/createRequiredContext';
import { ItemLog } from './ItemLog';
import { listStoredItems } from './itemRecords';
import { ObservableValue } from './ObservableValue';
import { Replica, type ReplicaEnvironment } from './Replica';

interface ReplicaRecord {
  replica: ObservableValue<Replica>;
  referenceCount: number;
}

interface SyncClientOptions extends ReplicaEnvironment {
  /** Called before a replica that nothing uses is destroyed. */
  onReplicaClosed?(replica: Replica): void;
}

/** Owns the session's socket, and one replica for each item that is open or has unsynced work. */
export class SyncClient {
  readonly socket: Socket;
  readonly unsyncedItemIds = new ObservableValue<string[]>([]);
  /** The replicas whose refusal the user is being asked about. */
  readonly refusalPrompts = new ObservableValue<Replica[]>([]);

  private readonly records = new Map<string, ReplicaRecord>();
  private isDestroyed = false;

  constructor(private readonly options: SyncClientOptions) {
    const { socket } = options;
    this.socket = socket;
    const handleDisconnect = () =>
      this.listReplicas().forEach(replica => replica.handleDisconnect());
    socket.on('connect', () => this.synchronizeAll());
    socket.on('disconnect', handleDisconnect);
    socket.on('connect_error', handleDisconnect);
    socket.on(
      'crdt:update',
      ({ itemId, update, presence = [] }: Schemas['UpdateEvent']) => {
        this.findReplica(itemId)?.receiveUpdate(update);
        this.findReplica(itemId)?.receivePresence(presence);
      },
    );
    socket.on('presence', ({ itemId, presence }: Schemas['PresenceEvent']) =>
      this.findReplica(itemId)?.receivePresence(presence),
    );
    socket.on('revoked', ({ id }: Schemas['RevokedEvent']) =>
      this.findReplica(id)?.handleAccessLoss(),
    );
  }

  /** Pair each call with `releaseReplica`. The value changes when a refusal resets the replica. */
  acquireReplica(itemId: string): ObservableValue<Replica> {
    const record = this.records.get(itemId) ?? {
      replica: new ObservableValue(this.createReplica(itemId)),
      referenceCount: 0,
    };
    this.records.set(itemId, record);
    record.referenceCount += 1;
    if (record.referenceCount === 1) {
      record.replica.getValue().synchronize();
    }
    return record.replica;
  }

  releaseReplica(itemId: string): void {
    const record = this.records.get(itemId);
    if (record) {
      record.referenceCount -= 1;
      this.closeReplicaIfIdle(itemId);
    }
  }

  isReplicaOpen(itemId: string): boolean {
    return this.records.has(itemId);
  }

  /** Synchronises the item, whether or not it is open, and returns whether its content is current. */
  async synchronizeItem(itemId: string): Promise<boolean> {
    if (this.isDestroyed) {
      return false;
    }
    const replica = this.acquireReplica(itemId).getValue();
    await replica.synchronize();
    this.releaseReplica(itemId);
    return this.socket.connected && replica.loadStatus.getValue() === 'ready';
  }

  /** Synchronises every open item and every item that has a stored queue. */
  async synchronizeAll(): Promise<void> {
    const openRuns = this.listReplicas().map(replica => replica.synchronize());
    const storedItems = await listStoredItems(this.options.storage).catch(
      error => {
        this.options.onReadError(error);
        return [];
      },
    );
    const closedRuns = storedItems
      .filter(
        ({ itemId, isUnsynced }) => isUnsynced && !this.isReplicaOpen(itemId),
      )
      .map(({ itemId }) => this.synchronizeItem(itemId));
    await Promise.all([...openRuns, ...closedRuns]);
  }

  /** An item can come back from the trash, or be shared again. */
  async retryUnavailableItems(): Promise<void> {
    const replicas = this.listReplicas().filter(
      replica => replica.loadStatus.getValue() === 'unavailable',
    );
    await Promise.all(replicas.map(replica => replica.synchronize()));
  }

  /** Makes an item that this device creates editable without the server. `content` is queued. */
  initializeItem(itemId: string, content?: Uint8Array): void {
    const log = new ItemLog(this.options.storage, itemId);
    log.replaceContent(Y.encodeStateAsUpdate(new Y.Doc()));
    if (content) {
      log.enqueueUpdate(content);
      this.synchronizeItem(itemId);
    }
  }

  setRefusalPrompt(replica: Replica, isShown: boolean): void {
    setMembership(this.refusalPrompts, replica, isShown);
  }

  /** Deletes the refused changes from the device and loads the server's content again. */
  resetReplica(replica: Replica): void {
    const { itemId } = replica;
    const record = this.records.get(itemId);
    this.setRefusalPrompt(replica, false);
    if (record?.replica.getValue() === replica) {
      replica.discardRefusedState();
      replica.destroy();
      record.replica.setValue(this.createReplica(itemId));
      setMembership(this.unsyncedItemIds, itemId, false);
      this.synchronizeItem(itemId);
    }
  }

  /** Deletes the unsynced content of an item. An item without a replica has none. */
  discardItem(itemId: string): void {
    const replica = this.findReplica(itemId);
    if (replica) {
      this.resetReplica(replica);
    }
  }

  destroy(): void {
    this.isDestroyed = true;
    this.socket.removeAllListeners().disconnect();
    this.listReplicas().forEach(replica => replica.destroy());
    this.records.clear();
  }

  private createReplica(itemId: string): Replica {
    const replica = new Replica(itemId, this.options);
    replica.refusal.subscribe(() =>
      this.setRefusalPrompt(replica, replica.refusal.getValue() !== null),
    );
    replica.saveStatus.subscribe(() => {
      setMembership(
        this.unsyncedItemIds,
        itemId,
        replica.saveStatus.getValue() !== 'saved',
      );
      this.closeReplicaIfIdle(itemId);
    });
    return replica;
  }

  private closeReplicaIfIdle(itemId: string): void {
    const replica = this.findReplica(itemId);
    if (
      this.records.get(itemId)?.referenceCount === 0 &&
      replica?.saveStatus.getValue() === 'saved'
    ) {
      this.records.delete(itemId);
      this.options.onReplicaClosed?.(replica);
      replica.destroy();
      if (this.socket.connected) {
        this.socket.emit('leave', { itemId });
      }
    }
  }

  private findReplica(itemId: string): Replica | undefined {
    return this.records.get(itemId)?.replica.getValue();
  }

  private listReplicas(): Replica[] {
    return [...this.records.values()].map(record => record.replica.getValue());
  }
}

function setMembership<Element>(
  list: ObservableValue<Element[]>,
  element: Element,
  isMember: boolean,
): void {
  const elements = list.getValue();
  if (elements.includes(element) !== isMember) {
    list.setValue(
      isMember
        ? [...elements, element]
        : elements.filter(other => other !== element),
    );
  }
}

export const [SyncClientContext, useSyncClient] =
  createRequiredContext<SyncClient>('SyncClientContext');
