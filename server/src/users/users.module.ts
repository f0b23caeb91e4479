import { Module } from '@nestjs/common';
import { WorkspacesModule } from '../workspaces/workspaces.module.ts';
import { AccountsService } from './accounts.service.ts';
import { UsersController } from './users.controller.ts';
import { UsersService } from './users.service.ts';

@Module({
  imports: [WorkspacesModule],
  controllers: [UsersController],
  providers: [AccountsService, UsersService],
  exports: [UsersService],
})
export class UsersModule {}
