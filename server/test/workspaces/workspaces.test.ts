import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { items } from '../../src/items/items.tables.ts';
import {
  createTestItem,
  createTestUser,
  createTestWorkspace,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { collectEvents } from '../support/test-socket.ts';
import { listIds } from '../support/workspace-factories.ts';

const server = useTestServer();

describe('workspaces', () => {
  it('creates one workspace for a repeated id', async () => {
    const user = await createTestUser(server);
    const id = randomUUID();

    await user.post('/workspaces', { id, name: 'Ops' }).expect(201);
    await user.post('/workspaces', { id, name: 'Ops' }).expect(201);

    expect(await listIds(user, '/workspaces')).toEqual([id]);
  });

  it('deletes a workspace with its items and tells the open apps', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    await createTestItem(owner, workspace);
    const events = collectEvents(await member.connectSocket(), 'revoked');

    await owner.delete(`/workspaces/${workspace.id}`).expect(204);

    expect(
      await server.database.$count(items, eq(items.workspaceId, workspace.id)),
    ).toBe(0);
    await expect
      .poll(() => events)
      .toContainEqual({ kind: 'workspace', id: workspace.id });
  });
});

describe('ownership', () => {
  it('makes the previous owner an admin after a transfer', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);

    await owner
      .put(`/workspaces/${workspace.id}/owner`, { userId: member.id })
      .expect(204);

    expect((await owner.get(`/workspaces/${workspace.id}`)).body).toMatchObject(
      { ownerId: member.id, role: 'admin' },
    );
    expect((await member.get(`/workspaces/${workspace.id}`)).body.role).toBe(
      'owner',
    );
  });

  it('keeps the owner when the new one is not a member', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const outsider = await createTestUser(server);

    await owner
      .put(`/workspaces/${workspace.id}/owner`, { userId: outsider.id })
      .expect(404);

    expect((await owner.get(`/workspaces/${workspace.id}`)).body.role).toBe(
      'owner',
    );
  });

  it('keeps an admin from removing or demoting the owner', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server, {
      plan: 'business',
    });
    await owner
      .patch(`/workspaces/${workspace.id}/members/${member.id}`, {
        role: 'admin',
      })
      .expect(204);
    const ownerPath = `/workspaces/${workspace.id}/members/${owner.id}`;

    await member.delete(ownerPath).expect(403);
    await member.patch(ownerPath, { role: 'member' }).expect(403);
  });

  it('keeps the owner from leaving', async () => {
    const { owner, workspace } = await createTestWorkspace(server);

    await owner
      .delete(`/workspaces/${workspace.id}/members/${owner.id}`)
      .expect(403);
  });
});

describe('deleting an account', () => {
  it('ends the session and keeps the user’s items', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    const item = await createTestItem(member, workspace);

    await member.delete('/users/me').expect(204);

    await member.get('/users/me').expect(401);
    await owner.get(`/items/${item.id}`).expect(200);
    expect(
      await listIds(owner, `/workspaces/${workspace.id}/participants`),
    ).toEqual([owner.id]);
  });

  it('refuses the owner of a workspace', async () => {
    const { owner } = await createTestWorkspace(server);

    const response = await owner.delete('/users/me').expect(409);

    expect(response.body.reason).toBe('owns_workspace');
  });
});
