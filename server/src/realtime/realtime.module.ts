import { Global, Module } from '@nestjs/common';
import { RealtimeService } from './realtime.service.ts';
import { SubscriptionsService } from './subscriptions.service.ts';

@Global()
@Module({
  providers: [RealtimeService, SubscriptionsService],
  exports: [RealtimeService, SubscriptionsService],
})
export class RealtimeModule {}
