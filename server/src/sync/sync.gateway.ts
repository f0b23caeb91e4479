import { UseFilters } from '@nestjs/common';
import {
  ConnectedSocket,
  MessageBody,
  type OnGatewayConnection,
  type OnGatewayDisconnect,
  SubscribeMessage,
  WebSocketGateway,
} from '@nestjs/websockets';
import { ErrorFilter } from '../http/error.filter.ts';
import type { ClientSocket } from '../realtime/channels.ts';
import { listenForRequests } from '../realtime/listen-for-requests.ts';
import { SubscriptionsService } from '../realtime/subscriptions.service.ts';
import { PresenceService } from './presence.service.ts';
import {
  type JoinRequest,
  joinRequestSchema,
  type PresenceRequest,
  presenceRequestSchema,
  updateRequestSchema,
} from './sync.schemas.ts';
import { SyncService } from './sync.service.ts';

@WebSocketGateway()
@UseFilters(ErrorFilter)
export class SyncGateway implements OnGatewayConnection, OnGatewayDisconnect {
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

  handleConnection(socket: ClientSocket): void {
    // Nest's handler pipeline would add a quarter to the CPU time of a keystroke.
    listenForRequests(socket, 'crdt:update', updateRequestSchema, request =>
      this.sync.storeUpdate(socket, request),
    );
  }

  handleDisconnect(socket: ClientSocket): void {
    for (const itemId of this.presence.listItemIds(socket)) {
      this.presence.announceLeave(socket, itemId);
    }
  }
}
