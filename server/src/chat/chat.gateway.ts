import { UseFilters } from '@nestjs/common';
import {
  ConnectedSocket,
  MessageBody,
  SubscribeMessage,
  WebSocketGateway,
} from '@nestjs/websockets';
import { ApiError } from '../http/api-error.ts';
import { ErrorFilter } from '../http/error.filter.ts';
import { KeyedQueue } from '../jobs/keyed-queue.ts';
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
  private readonly sendQueue = new KeyedQueue();

  constructor(private readonly messages: MessagesService) {}

  @SubscribeMessage('chat:send')
  async sendMessage(
    @ConnectedSocket() socket: ClientSocket,
    @MessageBody({ schema: sendRequestSchema }) request: SendRequest,
  ) {
    // A socket's messages keep their order even when it does not wait for acknowledgements.
    const message = await this.sendQueue.runTask(socket.id, () =>
      this.messages.sendMessage(socket.data.actor, request.roomId, request),
    );
    return { message: messageSchema.parse(message) };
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
