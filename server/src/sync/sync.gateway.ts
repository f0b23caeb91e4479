import { UseFilters } from '@nestjs/common';
import {
  ConnectedSocket,
  MessageBody,
  type OnGatewayDisconnect,
  SubscribeMessage,
  WebSocketGateway,
} from '@nestjs/websockets';
import { ErrorFilter } from '../http/error.filter.ts';
import type { ClientSocket } from '../realtime/channels.ts';
import { SubscriptionsService } from '../realtime/subscriptions.service.ts';
import { PresenceService } from './presence.service.ts';
import {
  type JoinRequest,
  joinRequestSchema,
  type PresenceRequest,
  presenceRequestSchema,
  type UpdateRequest,
  updateRequestSchema,
} from './sync.schemas.ts';
import { SyncService } from './sync.service.ts';

@WebSocketGateway()
@UseFilters(ErrorFilter)
export class SyncGateway implements OnGatewayDisconnect {
  constructor(
    private readonly sync: SyncService,
    private readonly subscriptions: SubscriptionsService,
    private readonly presence: PresenceService,
  ) {}

  @SubscribeMessage('join')
  async joinChannel(
    @ConnectedSocket() socket: ClientSocket,
    @MessageBody({ schema: joinRequestSchema }) request: JoinRequest,
  ) {
    if ('itemId' in request) {
      return this.sync.joinItem(socket, request.itemId, request.stateVector);
    }
    await this.subscriptions.subscribeSocket(socket, 'room', request.roomId);
    return {};
  }

  @SubscribeMessage('leave')
  async leaveChannel(
    @ConnectedSocket() socket: ClientSocket,
    @MessageBody({ schema: joinRequestSchema }) request: JoinRequest,
  ) {
    if ('itemId' in request) {
      await this.subscriptions.unsubscribeSocket(
        socket,
        'item',
        request.itemId,
      );
    } else {
      await this.subscriptions.unsubscribeSocket(
        socket,
        'room',
        request.roomId,
      );
    }
    return {};
  }

  @SubscribeMessage('crdt:update')
  async storeUpdate(
    @ConnectedSocket() socket: ClientSocket,
    @MessageBody({ schema: updateRequestSchema }) request: UpdateRequest,
  ) {
    await this.sync.storeUpdate(socket, request);
    return {};
  }

  @SubscribeMessage('presence')
  async moveCursor(
    @ConnectedSocket() socket: ClientSocket,
    @MessageBody({ schema: presenceRequestSchema }) request: PresenceRequest,
  ) {
    await this.presence.moveCursor(
      socket,
      request.itemId,
      request.presence.cursor,
    );
    return {};
  }

  handleDisconnect(socket: ClientSocket): void {
    for (const itemId of this.presence.listItemIds(socket)) {
      this.presence.announceLeave(socket, itemId);
    }
  }
}
