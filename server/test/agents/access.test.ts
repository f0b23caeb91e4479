import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { agents } from '../../src/agents/agents.tables.ts';
import { hashSecret } from '../../src/auth/tokens.ts';
import {
  createAgentWorkspace,
  listData,
  readMarkdown,
} from '../support/agents.ts';
import {
  createTestClient,
  createTestFolder,
  createTestItem,
  createTestWorkspace,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

function requestAppend(client, item) {
  return client.post(`/items/${item.id}/blocks/edits`, {
    operations: [{ type: 'append', markdown: 'Hello' }],
  });
}

function requestAgent(client, workspace, fields = {}) {
  return client.post('/agents', {
    workspaceId: workspace.id,
    name: 'Ledger',
    scope: 'workspace',
    access: 'read',
    ...fields,
  });
}

describe('managing agents', () => {
  it('returns a working token once and stores only its hash', async () => {
    const { owner, workspace } = await createTestWorkspace(server);

    const { body } = await requestAgent(owner, workspace).expect(201);

    const [row] = await server.database
      .select()
      .from(agents)
      .where(eq(agents.id, body.agent.id));
    expect(row.tokenHash).toBe(hashSecret(body.token));
    await createTestClient(server, body.token).get('/agents/me').expect(200);
    expect(
      await listData(owner, `/agents?workspaceId=${workspace.id}`),
    ).toEqual([
      { ...body.agent, lastUsedAt: expect.any(String), recentRefusalCount: 0 },
    ]);
  });

  it('is closed to members', async () => {
    const { member, workspace, agent } = await createAgentWorkspace(server);

    await requestAgent(member, workspace).expect(403);
    await member.get(`/agents?workspaceId=${workspace.id}`).expect(403);
    await member.get(`/agents/${agent.id}/activity`).expect(403);
    await member.delete(`/agents/${agent.id}`).expect(403);
  });

  it('refuses folderIds that do not fit the scope or the workspace', async () => {
    const { owner, workspace, folder } = await createAgentWorkspace(server);
    const other = await createAgentWorkspace(server);

    await requestAgent(owner, workspace, { scope: 'folders' }).expect(400);
    await requestAgent(owner, workspace, { folderIds: [folder.id] }).expect(
      400,
    );
    await requestAgent(owner, workspace, {
      scope: 'folders',
      folderIds: [other.folder.id],
    }).expect(400);
  });
});

describe('a refused edit', () => {
  it.each([
    [
      'read-only access',
      403,
      ({ agent }) =>
        server.database
          .update(agents)
          .set({ access: 'read' })
          .where(eq(agents.id, agent.id)),
    ],
    [
      'a move out of scope',
      403,
      async ({ owner, workspace, item }) =>
        owner
          .patch(`/items/${item.id}`, {
            folderId: (await createTestFolder(server, workspace)).id,
          })
          .expect(200),
    ],
    [
      'a deleted scope folder',
      403,
      ({ owner, folder }) => owner.delete(`/folders/${folder.id}`).expect(204),
    ],
    [
      'a restriction',
      403,
      ({ owner, item }) =>
        owner
          .patch(`/items/${item.id}`, { visibility: 'restricted' })
          .expect(200),
    ],
    [
      'a revocation',
      401,
      ({ owner, agent }) => owner.delete(`/agents/${agent.id}`).expect(204),
    ],
  ])(
    'after %s is logged and changes nothing',
    async (_name, status, removeAccess) => {
      const team = await createAgentWorkspace(server);
      const { owner, agent, item } = team;
      await agent.get(`/items/${item.id}/blocks`).expect(200);
      await removeAccess(team);

      const { body: error } = await requestAppend(agent, item).expect(status);

      expect(
        await listData(owner, `/agents/${agent.id}/activity`),
      ).toMatchObject([
        {
          outcome: 'refused',
          action: 'POST /items/:id/blocks/edits',
          itemId: item.id,
          errorCode: error.code,
          errorMessage: error.message,
        },
        { outcome: 'allowed', isWrite: false },
      ]);
      expect(await readMarkdown(owner, item)).toEqual(['Book trucks']);
    },
  );

  it('does not name a restricted item to an admin', async () => {
    const { owner, member, workspace, agent } =
      await createAgentWorkspace(server);
    const item = await createTestItem(member, workspace, {
      title: 'Salaries',
      visibility: 'restricted',
    });

    await requestAppend(agent, item).expect(403);

    expect(await listData(owner, `/agents/${agent.id}/activity`)).toMatchObject(
      [{ outcome: 'refused', itemId: null, itemTitle: null }],
    );
    expect(
      await listData(owner, `/agents?workspaceId=${workspace.id}`),
    ).toMatchObject([{ recentRefusalCount: 1 }]);
  });
});

it('keeps items outside the scope out of reads, listings and search', async () => {
  const { owner, workspace, agent, item } = await createAgentWorkspace(server);
  const outsideItem = await createTestItem(owner, workspace);
  const searchPath = `/search?workspaceId=${workspace.id}&q=plan`;
  expect((await owner.get(searchPath)).body.docs).toHaveLength(2);

  await agent.get(`/items/${outsideItem.id}/blocks`).expect(403);
  expect(
    await listData(agent, `/items?workspaceId=${workspace.id}`),
  ).toMatchObject([{ id: item.id }]);
  expect((await agent.get(searchPath)).body.docs).toMatchObject([
    { itemId: item.id },
  ]);
});

it('refuses and logs every route that is not marked open to agents', async () => {
  const { owner, agent } = await createAgentWorkspace(server, {
    scope: 'workspace',
  });
  const { body: document } = await agent.get('/openapi.json');
  const closedRoutes = Object.entries<object>(document.paths).flatMap(
    ([path, operations]) =>
      Object.entries(operations)
        .filter(
          ([, operation]) => (operation['x-audience'] ?? 'users') === 'users',
        )
        .map(([method]) => ({ method, path })),
  );

  for (const { method, path } of closedRoutes) {
    const response = await agent[method](path.replace(/{\w+}/g, randomUUID()));
    expect(response.status, `${method} ${path}`).toBe(403);
  }

  expect(closedRoutes).toContainEqual({ method: 'post', path: '/agents' });
  expect(
    await listData(owner, `/agents/${agent.id}/activity?outcome=refused`),
  ).toHaveLength(closedRoutes.length);
});
