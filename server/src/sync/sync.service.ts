import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AccessService } from '../access/access.service.ts';
import { Database } from '../database/database.ts';
import type { ClientSocket } from '../realtime/channels.ts';
import { SubscriptionsService } from '../realtime/subscriptions.service.ts';
import { encodeBase64 } from './base64.ts';
import { ContentService } from './content.service.ts';
import { GroupCommitter } from './group-committer.ts';
import { PresenceService } from './presence.service.ts';
import type { JoinItemResult, UpdateRequest } from './sync.schemas.ts';
import { validateStateVector, validateUpdate } from './validation.ts';

@Injectable()
export class SyncService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly subscriptions: SubscriptionsService,
    private readonly content: ContentService,
    private readonly committer: GroupCommitter,
    private readonly presence: PresenceService,
  ) {}

  onModuleInit(): void {
    this.subscriptions.registerResource('item', {
      listReadableIds: (actor, itemIds) =>
        this.access.listReadableItemIds(actor, itemIds),
      onUnsubscribe: (socket, itemId) =>
        this.presence.announceLeave(socket, itemId),
    });
  }

  async joinItem(
    socket: ClientSocket,
    itemId: string,
    encodedStateVector?: string,
  ): Promise<JoinItemResult> {
    const clientStateVector = encodedStateVector
      ? validateStateVector(Buffer.from(encodedStateVector, 'base64'))
      : undefined;
    // Subscribe before reading state so that no update falls between the two.
    await this.subscriptions.subscribeSocket(socket, 'item', itemId);
    const { state, stateVector } = await this.content.readContent(
      this.database,
      itemId,
      clientStateVector,
    );
    await this.presence.announceJoin(socket, itemId);
    return {
      update: encodeBase64(state),
      stateVector: encodeBase64(stateVector),
    };
  }

  /** Needs no `join`, so that a client can flush the queue of a closed item. */
  storeUpdate(
    socket: ClientSocket,
    { itemId, update, presence }: UpdateRequest,
  ): Promise<void> {
    const bytes = Buffer.from(update, 'base64');
    const { growthBytes } = validateUpdate(bytes);
    return this.committer.commitUpdate({
      update: bytes,
      growthBytes,
      itemId,
      userId: socket.data.actor.id,
      socketId: socket.id,
      presenceEntry:
        presence && this.presence.recordCursor(socket, itemId, presence.cursor),
    });
  }
}
