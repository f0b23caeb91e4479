import { Module } from '@nestjs/common';
import { ReactionsModule } from '../reactions/reactions.module.ts';
import { WorkspacesModule } from '../workspaces/workspaces.module.ts';
import { ChatGateway } from './chat.gateway.ts';
import { MessagePagesService } from './message-pages.service.ts';
import { MessagesController } from './messages.controller.ts';
import { MessagesService } from './messages.service.ts';
import { RoomAccessService } from './room-access.service.ts';
import { RoomMembersService } from './room-members.service.ts';
import { RoomsController } from './rooms.controller.ts';
import { RoomsService } from './rooms.service.ts';

@Module({
  imports: [ReactionsModule, WorkspacesModule],
  controllers: [RoomsController, MessagesController],
  providers: [
    ChatGateway,
    MessagePagesService,
    MessagesService,
    RoomAccessService,
    RoomMembersService,
    RoomsService,
  ],
  exports: [MessagesService],
})
export class ChatModule {}
