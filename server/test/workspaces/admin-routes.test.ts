import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { memberships, PLANS } from '../../src/workspaces/workspaces.tables.ts';
import {
  addTestMember,
  createTestAgent,
  createTestUser,
  createTestWorkspace,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const ADMINS = ['owner', 'admin'];

// In this order no route that succeeds takes away what a later one needs.
const ROUTES = [
  { route: 'GET /members', roles: ADMINS },
  { route: 'GET /usage', roles: ADMINS },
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

describe.each(PLANS)('admin routes on the %s plan', plan => {
  it.each([
    ['owner', 403],
    ['admin', 403],
    ['member', 403],
    ['agent', 403],
    ['outsider', 404],
  ])('give the role %s its rights and no more', async (role, refusalStatus) => {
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
  });
});
