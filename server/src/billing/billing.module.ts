import { Module } from '@nestjs/common';
import { WorkspacesModule } from '../workspaces/workspaces.module.ts';
import { BillingController } from './billing.controller.ts';
import { BillingService } from './billing.service.ts';

@Module({
  imports: [WorkspacesModule],
  controllers: [BillingController],
  providers: [BillingService],
})
export class BillingModule {}
