import type { Provider } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { SwaggerModule } from '@nestjs/swagger';
import type { NextFunction, Request, Response } from 'express';
import { AppModule } from './app.module.ts';
import type { Settings } from './config/settings.ts';
import { MAX_JSON_BODY_BYTES } from './content/limits.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createOpenApiDocument } from './http/openapi.ts';
import { serveWebApp } from './http/web-app.ts';
import {
  createApplicationLogger,
  createRequestLogger,
} from './logging/request-logger.ts';
import { PostgresIoAdapter } from './realtime/postgres-io.adapter.ts';

/** Migrates the database and returns the application, not yet listening. */
export async function createApp(
  settings: Settings,
  integrations: Provider[],
): Promise<NestExpressApplication> {
  await migrateDatabase(settings.DATABASE_URL);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot(settings, integrations),
    {
      logger: createApplicationLogger(settings),
      bodyParser: false,
    },
  );
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);
  app.use(createRequestLogger(settings));
  app.useSecurityHeaders();
  app.useBodyParser('json', { limit: MAX_JSON_BODY_BYTES });
  app.useWebSocketAdapter(new PostgresIoAdapter(app, settings.DATABASE_URL));
  SwaggerModule.setup('openapi', app, () => createOpenApiDocument(app), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
  serveWebApp(app, settings.WEB_BUILD_DIRECTORY);
  // After the web version's files, which set their own. A phone would keep responses on disk after sign-out.
  app.use((_request: Request, response: Response, next: NextFunction) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  return app;
}
