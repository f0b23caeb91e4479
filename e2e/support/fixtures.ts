import { randomBytes, randomUUID } from 'node:crypto';
import path from 'node:path';
import {
  test as base,
  type BrowserContext,
  expect,
  type Page,
} from '@playwright/test';
import {
  type ApiSession,
  joinWorkspace,
  signInWithCode,
} from '../../dev/seed/apiSession';
import type { DemoWorkspace } from '../../dev/seed/demoWorkspace';
import { seedDemo } from '../../dev/seed/seedDemo';
import { createTemporaryDatabase } from '../../server/dev/databases.ts';
import { startMailServer } from '../../server/dev/mail-server.ts';
import {
  findFreePort,
  ServerProcess,
} from '../../server/dev/server-process.ts';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import { getWorkspaceRow, signInThroughScreens } from './signIn';
import { waitForSavedWorkspace } from './storage';
import { startFakeQuipServer } from '../../server/dev/quip/fake-quip-server.ts';

export interface Backend {
  server: ServerProcess;
  databaseUrl: string;
  codes: Map<string, string>;
}

interface Team {
  workspaceId: string;
  maya: ApiSession;
  sam: ApiSession;
}

interface TestFixtures {
  /** The empty workspace "Ops", with its owner Maya Chen and the member Sam Okafor. */
  team: Team;
  /** A copy of the seeded demo workspace. */
  demo: DemoWorkspace;
  createUser(displayName: string): Promise<ApiSession>;
  /** Opens a new browser, signs in through the screens, enters the first workspace and goes to `appPath`. */
  openApp(session: ApiSession, appPath?: string): Promise<Page>;
}

/** Each sign-in comes from its own client address, which keeps a run within the per-address limit. */
function createSignInTarget({ server, codes }: Backend) {
  return {
    serverUrl: server.url,
    codes,
    headers: { 'X-Forwarded-For': `127.${randomBytes(3).join('.')}` },
  };
}

export const test = base.extend<
  TestFixtures,
  { backend: Backend; serverSettings: Record<string, string> }
>({
  serverSettings: [{}, { scope: 'worker', option: true }],
  backend: [
    async ({ serverSettings }, provide) => {
      const database = await createTemporaryDatabase();
      const mail = await startMailServer();
      const quip = await startFakeQuipServer();
      const server = new ServerProcess(await findFreePort(), {
        DATABASE_URL: database.url,
        SMTP_URL: mail.url,
        QUIP_API_URL: quip.url,
        WEB_BUILD_DIRECTORY: path.resolve('dev/web/dist'),
        ...serverSettings,
      });
      await server.start();
      await provide({ server, databaseUrl: database.url, codes: mail.codes });
      await server.stop();
      await mail.stop();
      await quip.stop();
      await database.drop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: async ({ backend: { server } }, provide) => {
    // The previous test may have stopped the server.
    if (!server.isRunning) {
      await server.start();
    }
    await provide(`${server.url}/app/`);
  },
  createUser: ({ backend }, provide) =>
    provide(displayName =>
      signInWithCode(
        createSignInTarget(backend),
        `${randomUUID().slice(0, 8)}@example.com`,
        displayName,
      ),
    ),
  team: async ({ createUser }, provide) => {
    const [maya, sam] = await Promise.all([
      createUser('Maya Chen'),
      createUser('Sam Okafor'),
    ]);
    const { id: workspaceId } = await unwrapResponse(
      maya.api.POST('/workspaces', { body: { name: 'Ops' } }),
    );
    await joinWorkspace(maya, workspaceId, sam);
    await provide({ workspaceId, maya, sam });
  },
  demo: async ({ backend }, provide) =>
    provide(
      await seedDemo(
        createSignInTarget(backend),
        `${randomUUID().slice(0, 4)}.example`,
      ),
    ),
  openApp: async ({ browser, backend }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async ({ user }, appPath) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await signInThroughScreens(page, backend, user.email);
      await getWorkspaceRow(page).click();
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
      await waitForSavedWorkspace(page);
      if (appPath) {
        await page.goto(appPath);
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export async function createItem(
  { api }: ApiSession,
  workspaceId: string,
  fields = {},
) {
  return unwrapResponse(
    api.POST('/items', {
      body: { workspaceId, type: 'doc', title: 'Move plan', ...fields },
    }),
  );
}

export { expect };
