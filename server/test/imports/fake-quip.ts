import { afterAll, beforeEach } from 'vitest';
import { demoAccount } from '../../dev/quip/demo-account.ts';
import {
  FAKE_QUIP_TOKEN,
  type FakeAccount,
} from '../../dev/quip/fake-account.ts';
import { startFakeQuipServer } from '../../dev/quip/fake-quip-server.ts';
import { createImportWorkspace, waitForJob } from '../support/imports.ts';

/** Starts one fake for the file, and resets it before each test. */
export async function useFakeQuip() {
  const quip = await startFakeQuipServer();
  beforeEach(() => {
    Object.assign(quip, {
      account: demoAccount,
      rateLimit: { requestCount: 100_000, windowSeconds: 1 },
      failures: [],
      requests: [],
    });
  });
  afterAll(() => quip.stop());
  return quip;
}

/** An account whose threads are all in one shared folder. */
export function createAccount(threads: FakeAccount['threads']): FakeAccount {
  return {
    name: 'Maya',
    sharedFolderIds: ['team'],
    folders: { team: { title: 'Team', threadIds: Object.keys(threads) } },
    threads,
  };
}

export async function createAccountWorkspace(server, plan?: 'free') {
  const context = await createImportWorkspace(server, plan);
  const startImport = async (fields = {}) =>
    (
      await context.owner
        .post('/imports', {
          workspaceId: context.workspace.id,
          visibility: 'workspace',
          token: FAKE_QUIP_TOKEN,
          ...fields,
        })
        .expect(201)
    ).body;
  return {
    ...context,
    startImport,
    importAccount: async (fields?) =>
      waitForJob(context.owner, (await startImport(fields)).id),
  };
}
