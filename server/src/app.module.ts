import {
  type DynamicModule,
  Module,
  type Provider,
  StandardSchemaSerializerInterceptor,
} from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { ThrottlerGuard } from '@nestjs/throttler';
import { AccessModule } from './access/access.module.ts';
import { AgentsModule } from './agents/agents.module.ts';
import { AuthGuard } from './auth/auth.guard.ts';
import { AuthModule } from './auth/auth.module.ts';
import { BillingModule } from './billing/billing.module.ts';
import { ChatModule } from './chat/chat.module.ts';
import { CommentsModule } from './comments/comments.module.ts';
import { SETTINGS, type Settings } from './config/settings.ts';
import { DatabaseModule } from './database/database.module.ts';
import { DecksModule } from './decks/decks.module.ts';
import { DocumentsModule } from './documents/documents.module.ts';
import { ExportsModule } from './exports/exports.module.ts';
import { FoldersModule } from './folders/folders.module.ts';
import { HealthController } from './health/health.controller.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { createValidationPipe } from './http/validation.pipe.ts';
import { ImportsModule } from './imports/imports.module.ts';
import { ItemsModule } from './items/items.module.ts';
import { JobsModule } from './jobs/jobs.module.ts';
import { McpModule } from './mcp/mcp.module.ts';
import { NotificationsModule } from './notifications/notifications.module.ts';
import { RateLimitsModule } from './rate-limits/rate-limits.module.ts';
import { RealtimeModule } from './realtime/realtime.module.ts';
import { SearchModule } from './search/search.module.ts';
import { SharingModule } from './sharing/sharing.module.ts';
import { SheetsModule } from './sheets/sheets.module.ts';
import { SyncModule } from './sync/sync.module.ts';
import { UsersModule } from './users/users.module.ts';
import { VersionsModule } from './versions/versions.module.ts';
import { WorkersModule } from './workers/workers.module.ts';
import { WorkspacesModule } from './workspaces/workspaces.module.ts';

@Module({
  imports: [
    DatabaseModule,
    JobsModule,
    WorkersModule,
    AccessModule,
    RealtimeModule,
    RateLimitsModule,
    AuthModule,
    UsersModule,
    WorkspacesModule,
    ItemsModule,
    SyncModule,
    FoldersModule,
    SheetsModule,
    DocumentsModule,
    VersionsModule,
    SharingModule,
    ChatModule,
    CommentsModule,
    NotificationsModule,
    SearchModule,
    BillingModule,
    DecksModule,
    AgentsModule,
    McpModule,
    ImportsModule,
    ExportsModule,
  ],
  controllers: [HealthController],
  providers: [
    { provide: APP_GUARD, useClass: AuthGuard },
    { provide: APP_GUARD, useClass: ThrottlerGuard },
    { provide: APP_PIPE, useFactory: createValidationPipe },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class AppModule {
  /** `integrations` provides the outside services, which differ between the entry points. */
  static forRoot(settings: Settings, integrations: Provider[]): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      ...integrations,
    ];
    return { module: AppModule, global: true, providers, exports: providers };
  }
}
