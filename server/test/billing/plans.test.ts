import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { SERVER_DIRECTORY } from '../../src/config/server-directory.ts';
import { productionIntegrations } from '../../src/integrations.ts';
import { createTestItem, createTestWorkspace } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { collectEvents } from '../support/test-socket.ts';

const createReceipt = plan => `fake:${plan}:${randomUUID()}`;

function submitReceipt({ owner, workspace }, receipt) {
  return owner.post(`/workspaces/${workspace.id}/receipts`, { receipt });
}

async function getPlan({ owner, workspace }) {
  const response = await owner.get(`/workspaces/${workspace.id}`);
  return response.body.plan;
}

describe('plans', () => {
  const server = useTestServer();

  it('sets the plan of a verified receipt and lifts the item limit', async () => {
    const team = await createTestWorkspace(server);

    const response = await submitReceipt(team, createReceipt('pro'));

    expect(response.body).toMatchObject({ plan: 'pro', docLimit: null });
  });

  it('keeps the plan when the store does not confirm the receipt', async () => {
    const team = await createTestWorkspace(server);

    await submitReceipt(team, 'business').expect(400);

    expect(await getPlan(team)).toBe('free');
  });

  it('accepts a receipt again for the same workspace', async () => {
    const team = await createTestWorkspace(server);
    const receipt = createReceipt('team');
    await submitReceipt(team, receipt);

    await submitReceipt(team, receipt).expect(200);
  });

  it('binds a receipt to one workspace', async () => {
    const teams = [
      await createTestWorkspace(server),
      await createTestWorkspace(server),
    ];
    const receipt = createReceipt('pro');

    await Promise.all(teams.map(team => submitReceipt(team, receipt)));

    expect(new Set(await Promise.all(teams.map(getPlan)))).toEqual(
      new Set(['free', 'pro']),
    );
  });

  it.each([
    ['free', 2],
    ['pro', 1],
  ])(
    'counts another member’s restricted item only against a limit (%s plan)',
    async (plan, expectedCount) => {
      const { owner, member, workspace } = await createTestWorkspace(server, {
        plan,
      });
      await createTestItem(member, workspace);
      await createTestItem(member, workspace, { visibility: 'restricted' });

      const { body } = await owner.get(`/workspaces/${workspace.id}/usage`);

      expect(body.itemCount).toBe(expectedCount);
    },
  );
});

describe('a production server', () => {
  const server = useTestServer({ integrations: productionIntegrations });

  function runCommand(name, ...commandArguments) {
    return promisify(execFile)(
      process.execPath,
      [`build/src/commands/${name}.js`, ...commandArguments],
      {
        cwd: SERVER_DIRECTORY,
        env: {
          DATABASE_URL: server.databaseUrl,
          SMTP_URL: server.mail.url,
          MAIL_FROM: 'sheaf@example.com',
          PUBLIC_URL: 'http://localhost',
        },
      },
    );
  }

  it('refuses a development receipt', async () => {
    const team = await createTestWorkspace(server);

    await submitReceipt(team, createReceipt('business')).expect(503);

    expect(await getPlan(team)).toBe('free');
  });

  it('takes no plan from a request body', async () => {
    const { owner } = await createTestWorkspace(server);

    const { body: workspace } = await owner.post('/workspaces', {
      name: 'Ops',
      plan: 'business',
    });
    await owner.patch(`/workspaces/${workspace.id}`, {
      plan: 'business',
      docLimit: null,
    });

    expect(await getPlan({ owner, workspace })).toBe('free');
  });

  it('applies the operator’s set-plan command and tells the open apps', async () => {
    const team = await createTestWorkspace(server);
    const events = collectEvents(
      await team.member.connectSocket(),
      'invalidate',
    );

    await runCommand('set-plan', team.workspace.id, 'business');

    expect(await getPlan(team)).toBe('business');
    await expect
      .poll(() => events)
      .toContainEqual({ queryKey: ['workspaces'] });
  });

  it('refuses a disabled account’s token and closes its socket', async () => {
    const { member } = await createTestWorkspace(server);
    const socket = await member.connectSocket();

    await runCommand('set-account-status', member.email, 'disabled');

    expect((await member.get('/users/me')).body.reason).toBe('account_refused');
    await expect.poll(() => socket.connected).toBe(false);
  });
});
