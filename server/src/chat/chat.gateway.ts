import { UseFilters } from '@nestjs/common';
import {
  ConnectedSocket,
  MessageBody,
  SubscribeMessage,
  WebSocketGateway,
} from '@nestjs/websockets';
import { ApiError } from '../http/api-error.ts';
import { ErrorFilter } from '../http/error.filter.ts';
import { type ClientSocket, getChannelName } from '../realtime/channels.ts';
import {
  messageSchema,
  type SendRequest,
  sendRequestSchema,
  type TypingEvent,
  type TypingRequest,
  typingRequestSchema,
} from './chat.schemas.ts';
import { MessagesService } from './messages.service.ts';

@WebSocketGateway()
@UseFilters(ErrorFilter)
export class ChatGateway {
  private readonly lastSends = new WeakMap<ClientSocket, Promise<unknown>>();

  constructor(private readonly messages: MessagesService) {}

  @SubscribeMessage('chat:send')
  async sendMessage(
    @ConnectedSocket() socket: ClientSocket,
    @MessageBody({ schema: sendRequestSchema }) request: SendRequest,
  ) {
    // A socket's messages keep their order even when it does not wait for acknowledgements.
    const send = Promise.allSettled([this.lastSends.get(socket)]).then(() =>
      this.messages.sendMessage(socket.data.actor, request.roomId, request),
    );
    this.lastSends.set(socket, send);
    return { message: messageSchema.parse(await send) };
  }

  @SubscribeMessage('chat:typing')
  announceTyping(
    @ConnectedSocket() socket: ClientSocket,
    @MessageBody({ schema: typingRequestSchema }) { roomId }: TypingRequest,
  ) {
    const channel = getChannelName('room', roomId);
    if (!socket.rooms.has(channel)) {
      throw new ApiError(
        'not_found',
        'chat:typing requires a join with this roomId',
      );
    }
    socket.to(channel).emit('chat:typing', {
      roomId,
      userId: socket.data.actor.id,
    } satisfies TypingEvent);
    return {};
  }
}
