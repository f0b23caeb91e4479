import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import {
  type EditMessageInput,
  editMessageSchema,
  type ListMessagesQuery,
  listMessagesSchema,
  messagePageSchema,
  messageSchema,
  type SendMessageInput,
  sendMessageSchema,
} from './chat.schemas.ts';
import { MessagePagesService } from './message-pages.service.ts';
import { MessagesService } from './messages.service.ts';

@Controller()
export class MessagesController {
  constructor(
    private readonly messages: MessagesService,
    private readonly pages: MessagePagesService,
  ) {}

  @Get('rooms/:id/messages')
  @AllowAgents()
  @Returns(messagePageSchema)
  listMessages(
    @CurrentActor() actor: Actor,
    @IdParam() roomId: string,
    @Query({ schema: listMessagesSchema }) query: ListMessagesQuery,
  ) {
    return this.pages.listMessages(actor, roomId, query);
  }

  @Post('rooms/:id/messages')
  @AllowAgents()
  @Returns(messageSchema, 201)
  sendMessage(
    @CurrentActor() actor: Actor,
    @IdParam() roomId: string,
    @Body({ schema: sendMessageSchema }) input: SendMessageInput,
  ) {
    return this.messages.sendMessage(actor, roomId, input);
  }

  @Patch('messages/:id')
  @AllowAgents()
  @Returns(messageSchema)
  editMessage(
    @CurrentActor() actor: Actor,
    @IdParam() messageId: string,
    @Body({ schema: editMessageSchema }) input: EditMessageInput,
  ) {
    return this.messages.editMessage(actor, messageId, input.body);
  }

  @Delete('messages/:id')
  @AllowAgents()
  @ReturnsNoContent()
  deleteMessage(@CurrentActor() actor: Actor, @IdParam() messageId: string) {
    return this.messages.deleteMessage(actor, messageId);
  }
}
