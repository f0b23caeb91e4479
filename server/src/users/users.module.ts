import { Module } from '@nestjs/common';
import { WorkspacesModule } from '../workspaces/workspaces.module.ts';
import { AccountsService } from './accounts.service.ts';
import { AvatarsController } from './avatars.controller.ts';
import { AvatarsService } from './avatars.service.ts';
import { UsersController } from './users.controller.ts';
import { UsersService } from './users.service.ts';

@Module({
  imports: [WorkspacesModule],
  controllers: [AvatarsController, UsersController],
  providers: [AccountsService, AvatarsService, UsersService],
  exports: [UsersService],
})
export class UsersModule {}
