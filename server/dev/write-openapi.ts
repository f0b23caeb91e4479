import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../src/app.module.ts';
import { SERVER_DIRECTORY } from '../src/config/server-directory.ts';
import { parseSettings } from '../src/config/settings.ts';
import { createOpenApiDocument } from '../src/http/openapi.ts';
import { productionIntegrations } from '../src/integrations.ts';

// Preview mode instantiates no provider, so nothing connects to these addresses.
const settings = parseSettings({
  DATABASE_URL: 'postgres://localhost/unused',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'unused@example.com',
  PUBLIC_URL: 'http://localhost',
});
const app = await NestFactory.create(
  AppModule.forRoot(settings, productionIntegrations),
  {
    preview: true,
    logger: ['error'],
  },
);
const document = createOpenApiDocument(app);
await writeFile(
  path.join(SERVER_DIRECTORY, 'openapi.json'),
  `${JSON.stringify(document, null, 2)}\n`,
);
