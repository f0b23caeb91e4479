import type { Socket } from 'socket.io-client';
import type { Schemas } from '../api/types';
import { createRequiredContext } from '../context/createRequiredContext';
import { Replica } from './Replica';

/** Owns the session's socket and one replica for each open item. */
export class SyncClient {
  private readonly records = new Map<
    string,
    { replica: Replica; referenceCount: number }
  >();

  constructor(readonly socket: Socket) {
    socket.on('connect', () =>
      this.records.forEach(({ replica }) => replica.synchronize()),
    );
    socket.on('disconnect', () =>
      this.records.forEach(({ replica }) => replica.presence.clearEntries()),
    );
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
      this.findReplica(id)?.loadStatus.setValue('unavailable'),
    );
  }

  /** Pair each call with `releaseReplica`. */
  acquireReplica(itemId: string): Replica {
    const record = this.records.get(itemId) ?? {
      replica: new Replica(itemId, this.socket),
      referenceCount: 0,
    };
    this.records.set(itemId, record);
    record.referenceCount += 1;
    if (record.referenceCount === 1) {
      record.replica.synchronize();
    }
    return record.replica;
  }

  releaseReplica(itemId: string): void {
    const record = this.records.get(itemId);
    if (!record) {
      return;
    }
    record.referenceCount -= 1;
    // A replica with unsynced updates stays, so that its queue is flushed.
    if (
      record.referenceCount === 0 &&
      record.replica.saveStatus.getValue() === 'saved'
    ) {
      this.records.delete(itemId);
      record.replica.destroy();
      this.socket.emit('leave', { itemId });
    }
  }

  destroy(): void {
    this.socket.disconnect();
    this.records.forEach(({ replica }) => replica.destroy());
    this.records.clear();
  }

  private findReplica(itemId: string): Replica | undefined {
    return this.records.get(itemId)?.replica;
  }
}

export const [SyncClientContext, useSyncClient] =
  createRequiredContext<SyncClient>('SyncClientContext');
