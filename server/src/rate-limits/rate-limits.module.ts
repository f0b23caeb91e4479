import { Global, Module } from '@nestjs/common';
import { ThrottlerModule } from '@nestjs/throttler';
import { MAX_REQUESTS_PER_MINUTE } from '../content/limits.ts';
import { AttemptsService } from './attempts.service.ts';

@Global()
@Module({
  imports: [
    ThrottlerModule.forRoot({
      throttlers: [{ ttl: 60_000, limit: MAX_REQUESTS_PER_MINUTE }],
      skipIf: context => context.getType() !== 'http',
      getTracker: request =>
        request.actor?.sessionId ?? request.actor?.id ?? request.ip,
      // One counter for all routes; the default is one for each.
      generateKey: (_context, tracker) => tracker,
      errorMessage: `limit of ${MAX_REQUESTS_PER_MINUTE} requests a minute reached`,
    }),
  ],
  providers: [AttemptsService],
  exports: [AttemptsService],
})
export class RateLimitsModule {}
