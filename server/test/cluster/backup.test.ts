import { execFileSync } from 'node:child_process';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.ts';
import { findFreePort, ServerProcess } from '../../dev/server-process.ts';
import {
  createTestClient,
  createTestItem,
  createTestWorkspace,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

it(
  'the production build serves a restored backup',
  { timeout: 90_000 },
  async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const item = await createTestItem(owner, workspace);
    await owner.post(`/items/${item.id}/blocks/edits`, {
      operations: [{ type: 'append', markdown: 'Backed up' }],
    });
    const database = await createTemporaryDatabase();
    const settings = { DATABASE_URL: database.url, SMTP_URL: server.mail.url };
    const restoredServer = new ServerProcess(
      await findFreePort(),
      settings,
      'build/src/main.js',
    );
    onTestFinished(() => restoredServer.stop().then(() => database.drop()));

    const dump = execFileSync('pg_dump', [
      '--format',
      'custom',
      server.databaseUrl,
    ]);
    execFileSync('pg_restore', ['--no-owner', '--dbname', database.url], {
      input: dump,
    });
    await restoredServer.start();

    const { body } = await createTestClient(restoredServer, owner.token).get(
      `/items/${item.id}/blocks`,
    );
    expect(body.data).toMatchObject([{ markdown: 'Backed up' }]);
  },
);
