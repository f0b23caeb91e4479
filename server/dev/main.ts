import { parseSettings } from '../src/config/settings.ts';
import { exitWithError } from '../src/config/startup-error.ts';
import { createApp } from '../src/create-app.ts';
import {
  createDatabaseIfMissing,
  DEVELOPMENT_DATABASE_URL,
} from './databases.ts';
import { fakeIntegrations } from './fake-integrations.ts';

try {
  const settings = parseSettings({
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Sheaf <sheaf@example.com>',
    PUBLIC_URL: 'http://localhost:5173',
    QUIP_API_URL: 'http://127.0.0.1:3001',
    LOG_LEVEL: 'warn',
    ...process.env,
  });
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const app = await createApp(settings, fakeIntegrations);
  // Vite serves the web version from another port.
  app.enableCors({
    origin: settings.PUBLIC_URL,
    exposedHeaders: ['Content-Disposition'],
  });
  await app.enableShutdownHooks().listen(settings.PORT, settings.HOST);
} catch (error) {
  exitWithError(error);
}
