import { parseSettings } from './config/settings.ts';
import { exitWithError } from './config/startup-error.ts';
import { createApp } from './create-app.ts';
import { productionIntegrations } from './integrations.ts';

try {
  const settings = parseSettings(process.env);
  const app = await createApp(settings, productionIntegrations);
  await app.enableShutdownHooks().listen(settings.PORT, settings.HOST);
} catch (error) {
  exitWithError(error);
}
