import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { FAKE_QUIP_TOKEN } from '../../dev/quip/fake-account.ts';
import { startFakeQuipServer } from '../../dev/quip/fake-quip-server.ts';
import { memberships, PLANS } from '../../src/workspaces/workspaces.tables.ts';
import {
  addTestMember,
  createTestAgent,
  createTestUser,
  createTestWorkspace,
} from '../support/factories.ts';
import { sendUpload } from '../support/imports.ts';
import { useTestServer } from '../support/test-server.ts';

const quip = await startFakeQuipServer();
afterAll(() => quip.stop());
const server = useTestServer({ settings: { QUIP_API_URL: quip.url } });

const ADMINS = ['owner', 'admin'];

// In this order no route that succeeds takes away what a later one needs.
const ROUTES = [
  { route: 'GET /members', roles: ADMINS },
  { route: 'GET /usage', roles: ADMINS },
  { route: 'GET /export', roles: ADMINS },
  { route: 'GET /invites', roles: ADMINS },
  { route: 'POST /invites', roles: ADMINS },
  { route: `DELETE /invites/${randomUUID()}`, roles: ADMINS },
  { route: 'PATCH ', createBody: () => ({ name: 'Renamed' }), roles: ADMINS },
  {
    route: 'PATCH ',
    createBody: () => ({ guestLinkPolicy: 'off' }),
    roles: ADMINS,
    plans: ['business'],
  },
  {
    route: 'PATCH /members/:userId',
    createBody: () => ({ role: 'admin' }),
    roles: ADMINS,
    plans: ['business'],
  },
  {
    route: 'POST /receipts',
    createBody: ({ plan }) => ({ receipt: `fake:${plan}:${randomUUID()}` }),
    roles: ADMINS,
  },
  {
    route: 'PUT /owner',
    createBody: ({ ownerId }) => ({ userId: ownerId }),
    roles: ['owner'],
  },
  { route: 'DELETE /members/:userId', roles: ADMINS },
  { route: 'DELETE ', roles: ['owner'] },
];

async function createCaller(role, { owner, workspace }) {
  switch (role) {
    case 'owner':
      return owner;
    case 'agent':
      return createTestAgent(server, workspace);
    case 'outsider':
      return createTestUser(server);
    default: {
      const caller = await addTestMember(server, owner, workspace);
      await server.database
        .update(memberships)
        .set({ role })
        .where(
          and(
            eq(memberships.workspaceId, workspace.id),
            eq(memberships.userId, caller.id),
          ),
        );
      return caller;
    }
  }
}

const REFUSAL_STATUSES = [
  ['owner', 403],
  ['admin', 403],
  ['member', 403],
  ['agent', 403],
  ['outsider', 404],
] as const;

describe.each(PLANS)('admin routes on the %s plan', plan => {
  it.each(REFUSAL_STATUSES)(
    'give the role %s its rights and no more',
    async (role, refusalStatus) => {
      const team = await createTestWorkspace(server, { plan });
      const caller = await createCaller(role, team);

      for (const { route, createBody, roles, plans = PLANS } of ROUTES) {
        const [method, path] = route
          .replace(':userId', team.member.id)
          .split(' ');
        const body = createBody?.({ plan, ownerId: team.owner.id });
        const response = await caller[method.toLowerCase()](
          `/workspaces/${team.workspace.id}${path}`,
          body,
        );

        const isAllowed = roles.includes(role) && plans.includes(plan);
        expect(
          response.ok ? 'allowed' : response.status,
          `${route} ${JSON.stringify(body)}`,
        ).toBe(isAllowed ? 'allowed' : refusalStatus);
      }
    },
  );
});

describe('the import and agent routes', () => {
  it.each(REFUSAL_STATUSES)(
    'admit the role %s only if it is an admin’s',
    async (role, refusalStatus) => {
      const team = await createTestWorkspace(server);
      const { workspace } = team;
      const caller = await createCaller(role, team);
      const workspaceId = workspace.id;
      const agent = await createTestAgent(server, workspace);

      const responses = {
        listImports: await caller.get(`/imports?workspaceId=${workspaceId}`),
        uploadImport: await sendUpload(
          server,
          caller,
          workspace,
          'Plan.md',
          'Text',
        ),
        readQuipAccount: await caller.post('/imports/quip-account', {
          workspaceId,
          token: FAKE_QUIP_TOKEN,
        }),
        listAgents: await caller.get(`/agents?workspaceId=${workspaceId}`),
        createAgent: await caller.post('/agents', {
          workspaceId,
          name: 'Scribe',
          scope: 'workspace',
          access: 'read',
        }),
        listAgentActivity: await caller.get(`/agents/${agent.id}/activity`),
        revokeAgent: await caller.delete(`/agents/${agent.id}`),
      };

      for (const [name, response] of Object.entries(responses)) {
        expect(response.ok ? 'allowed' : response.status, name).toBe(
          ADMINS.includes(role) ? 'allowed' : refusalStatus,
        );
      }
    },
  );

  it.each(['member', 'outsider', 'admin'])(
    'hide the owner’s import from the role %s',
    async role => {
      const team = await createTestWorkspace(server);
      const caller = await createCaller(role, team);
      const { body: job } = await sendUpload(
        server,
        team.owner,
        team.workspace,
        'Plan.md',
        'Text',
      ).expect(201);

      const responses = [
        await caller.get(`/imports/${job.id}`),
        await caller.post(`/imports/${job.id}/cancel`),
      ];

      expect(responses.map(response => response.status)).toEqual([404, 404]);
    },
  );
});
