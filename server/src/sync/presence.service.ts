import { Injectable } from '@nestjs/common';
import { PRESENCE_TTL_MS } from '../content/protocol.ts';
import { type ClientSocket, getChannelName } from '../realtime/channels.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { ItemBroadcaster } from './item-broadcaster.ts';
import type { PresenceEntry, PresenceEvent } from './sync.schemas.ts';

interface RosterRequest {
  itemId: string;
  socketId: string;
}

/** Each process knows the cursors of its own sockets; clients expire what is not renewed. */
@Injectable()
export class PresenceService {
  private readonly entriesBySocket = new WeakMap<
    ClientSocket,
    Map<string, PresenceEntry>
  >();
  private readonly requestRoster: (request: RosterRequest) => Promise<void>;

  constructor(
    private readonly realtime: RealtimeService,
    private readonly broadcaster: ItemBroadcaster,
  ) {
    this.requestRoster = realtime.createClusterEvent(
      'presence:roster',
      (request: RosterRequest) => this.sendLocalRoster(request),
    );
  }

  async announceJoin(socket: ClientSocket, itemId: string): Promise<void> {
    await this.moveCursor(
      socket,
      itemId,
      this.entriesBySocket.get(socket)?.get(itemId)?.cursor ?? null,
    );
    await this.requestRoster({ itemId, socketId: socket.id });
  }

  announceLeave(socket: ClientSocket, itemId: string): void {
    this.entriesBySocket.get(socket)?.delete(itemId);
    void this.broadcastEntry(itemId, {
      connectionId: socket.id,
      actorId: socket.data.actor.id,
      cursor: null,
      ttlMs: 0,
    });
  }

  async moveCursor(
    socket: ClientSocket,
    itemId: string,
    cursor: string | null,
  ): Promise<void> {
    const entry = this.recordCursor(socket, itemId, cursor);
    if (entry) {
      await this.broadcastEntry(itemId, entry);
    }
  }

  /** Returns undefined when the socket has not joined the item. */
  recordCursor(
    socket: ClientSocket,
    itemId: string,
    cursor: string | null,
  ): PresenceEntry | undefined {
    if (!socket.rooms.has(getChannelName('item', itemId))) {
      return undefined;
    }
    const entry = {
      connectionId: socket.id,
      actorId: socket.data.actor.id,
      cursor,
      ttlMs: PRESENCE_TTL_MS,
    };
    const entries =
      this.entriesBySocket.get(socket) ?? new Map<string, PresenceEntry>();
    this.entriesBySocket.set(socket, entries.set(itemId, entry));
    return entry;
  }

  listItemIds(socket: ClientSocket): string[] {
    return [...(this.entriesBySocket.get(socket)?.keys() ?? [])];
  }

  private broadcastEntry(itemId: string, entry: PresenceEntry): Promise<void> {
    return this.broadcaster.broadcastChanges([
      { itemId, presence: [entry], exceptSocketId: entry.connectionId },
    ]);
  }

  private sendLocalRoster({ itemId, socketId }: RosterRequest): void {
    const presence = this.realtime
      .listLocalSockets(getChannelName('item', itemId))
      .filter(socket => socket.id !== socketId)
      .flatMap(socket => this.entriesBySocket.get(socket)?.get(itemId) ?? []);
    if (presence.length > 0) {
      this.realtime.emitToChannels([socketId], 'presence', {
        itemId,
        presence,
      } satisfies PresenceEvent);
    }
  }
}
