import { afterAll, beforeAll } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.ts';
import { fakeIntegrations } from '../../dev/fake-integrations.ts';
import { startMailServer } from '../../dev/mail-server.ts';
import { parseSettings } from '../../src/config/settings.ts';
import { createApp } from '../../src/create-app.ts';
import { Database } from '../../src/database/database.ts';
import { closeTestSockets } from './test-socket.ts';

async function startTestServer({
  settings = {},
  integrations = fakeIntegrations,
} = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  const mail = await startMailServer();
  const app = await createApp(
    parseSettings({
      DATABASE_URL: temporaryDatabase.url,
      SMTP_URL: mail.url,
      MAIL_FROM: 'sheaf@example.com',
      PUBLIC_URL: 'http://localhost',
      QUIP_API_URL: 'http://127.0.0.1:9',
      LOG_LEVEL: 'error',
      ...settings,
    }),
    integrations,
  );
  await app.listen(0, '127.0.0.1');
  return {
    app,
    mail,
    url: await app.getUrl(),
    databaseUrl: temporaryDatabase.url,
    database: app.get(Database),
    async stop() {
      closeTestSockets();
      await app.close();
      await mail.stop();
      await temporaryDatabase.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts one server and database for the file. The result is filled before the first test. */
export function useTestServer(options?): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop());
  return server;
}
