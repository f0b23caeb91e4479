import { Injectable } from '@nestjs/common';
import { getChannelName } from '../realtime/channels.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import type {
  PresenceEntry,
  PresenceEvent,
  UpdateEvent,
} from './sync.schemas.ts';

export interface ItemChange {
  itemId: string;
  update?: string;
  presence: PresenceEntry[];
  exceptSocketId?: string;
}

/** Sends a batch of changes as one cluster event, and one packet for each item and socket. */
@Injectable()
export class ItemBroadcaster {
  readonly broadcastChanges: (changes: ItemChange[]) => Promise<void>;

  constructor(private readonly realtime: RealtimeService) {
    this.broadcastChanges = realtime.createClusterEvent(
      'items:changed',
      (changes: ItemChange[]) => {
        for (const change of changes) {
          this.emitChange(change);
        }
      },
    );
  }

  private emitChange({
    itemId,
    update,
    presence,
    exceptSocketId,
  }: ItemChange): void {
    const channel = getChannelName('item', itemId);
    if (update) {
      const event: UpdateEvent =
        presence.length > 0 ? { itemId, update, presence } : { itemId, update };
      this.realtime.emitToLocalChannel(
        channel,
        'crdt:update',
        event,
        exceptSocketId,
      );
    } else {
      const event: PresenceEvent = { itemId, presence };
      this.realtime.emitToLocalChannel(
        channel,
        'presence',
        event,
        exceptSocketId,
      );
    }
  }
}
