import { Module } from '@nestjs/common';
import { InvitesService } from './invites.service.ts';
import { MembersController } from './members.controller.ts';
import { MembersService } from './members.service.ts';
import { MembershipsService } from './memberships.service.ts';
import { ParticipantsService } from './participants.service.ts';
import { WorkspacesController } from './workspaces.controller.ts';
import { WorkspacesService } from './workspaces.service.ts';

@Module({
  controllers: [MembersController, WorkspacesController],
  providers: [
    InvitesService,
    MembersService,
    MembershipsService,
    ParticipantsService,
    WorkspacesService,
  ],
  exports: [MembershipsService, WorkspacesService],
})
export class WorkspacesModule {}
