import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getDocumentBody } from '../../src/content/document/body.ts';
import {
  appendParagraph,
  createTestAgent,
  createTestFolder,
  createTestItem,
  createTestUser,
  createTestWorkspace,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { fetchDoc, openReplica } from '../support/test-socket.ts';
import {
  countStatuses,
  insertTestItems,
  listIds,
} from '../support/workspace-factories.ts';

const server = useTestServer();

function postItem(client, workspace, fields = {}) {
  return client.post('/items', {
    workspaceId: workspace.id,
    type: 'doc',
    title: 'Plan',
    ...fields,
  });
}

describe('items', () => {
  it('returns one item to concurrent requests that repeat an id', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const id = randomUUID();

    const responses = await Promise.all(
      [1, 2, 3].map(() => postItem(owner, workspace, { id })),
    );

    expect(countStatuses(responses)).toEqual({ 201: 3 });
    expect(await listIds(owner, `/items?workspaceId=${workspace.id}`)).toEqual([
      id,
    ]);
  });

  it('refuses the id of another member’s item', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    const { id } = await createTestItem(owner, workspace);

    await postItem(member, workspace, { id }).expect(409);
  });

  it.each([
    ['blank', '   ', 400],
    ['200 emoji', '📦'.repeat(200), 201],
    ['201 characters', 'a'.repeat(201), 400],
    ['U+0000 inside', 'Pl\0an', 201],
  ])('answers a title of %s', async (_name, title, expectedStatus) => {
    const { owner, workspace } = await createTestWorkspace(server);

    await postItem(owner, workspace, { title }).expect(expectedStatus);
  });

  it('pages through items with equal times without a gap or a repeat', async () => {
    const { owner, workspace } = await createTestWorkspace(server, {
      plan: 'pro',
    });
    await insertTestItems(server, workspace, 150);

    const { body: firstPage } = await owner.get(
      `/items?workspaceId=${workspace.id}`,
    );
    const { body: lastPage } = await owner.get(
      `/items?workspaceId=${workspace.id}&cursor=${firstPage.nextCursor}`,
    );

    expect(
      new Set([...firstPage.data, ...lastPage.data].map(item => item.id)).size,
    ).toBe(150);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('lists the 20 most recently opened items, newest first', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const itemIds = (await insertTestItems(server, workspace, 21)).map(
      item => item.id,
    );
    for (const id of itemIds) {
      await owner.post(`/items/${id}/views`);
    }

    expect(
      await listIds(owner, `/items/recent?workspaceId=${workspace.id}`),
    ).toEqual(itemIds.slice(1).reverse());
  });
});

describe('visibility', () => {
  it('hides an item from a user outside the workspace', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const item = await createTestItem(owner, workspace);
    const outsider = await createTestUser(server);

    await outsider.get(`/items/${item.id}`).expect(404);
    await outsider.get(`/items?workspaceId=${workspace.id}`).expect(404);
  });

  it('removes a newly restricted item from the owner’s lists and counts', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    const folder = await createTestFolder(server, workspace);
    const item = await createTestItem(member, workspace, {
      folderId: folder.id,
    });
    await owner.post(`/items/${item.id}/views`).expect(204);
    await owner.put(`/favorites/${item.id}`).expect(204);

    await member
      .patch(`/items/${item.id}`, { visibility: 'restricted' })
      .expect(200);

    for (const path of ['/items', '/items/recent', '/favorites']) {
      expect(
        await listIds(owner, `${path}?workspaceId=${workspace.id}`),
      ).toEqual([]);
    }
    const { body: folders } = await owner.get(
      `/folders?workspaceId=${workspace.id}`,
    );
    expect(folders.data[0].itemCount).toBe(0);
  });

  it('lets only the creator change visibility', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    const item = await createTestItem(member, workspace);

    await owner
      .patch(`/items/${item.id}`, { visibility: 'restricted' })
      .expect(403);
  });
});

describe('the item limit', () => {
  it('leaves exactly 25 items after 60 concurrent creations', async () => {
    const { owner, workspace } = await createTestWorkspace(server);

    const responses = await Promise.all(
      Array.from({ length: 60 }, () => postItem(owner, workspace)),
    );

    expect(countStatuses(responses)).toEqual({ 201: 25, 402: 35 });
    expect(
      await listIds(owner, `/items?workspaceId=${workspace.id}`),
    ).toHaveLength(25);
  });

  it('admits one of a concurrent creation, restore and duplication at 24 items', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const [trashedItem, source] = await insertTestItems(server, workspace, 25);
    await owner.delete(`/items/${trashedItem.id}`).expect(200);

    const responses = await Promise.all([
      postItem(owner, workspace),
      owner.post(`/items/${trashedItem.id}/restore`),
      owner.post(`/items/${source.id}/duplicate`),
    ]);

    expect(countStatuses(responses)[402]).toBe(2);
    expect(
      await listIds(owner, `/items?workspaceId=${workspace.id}`),
    ).toHaveLength(25);
  });

  it('applies to an agent', async () => {
    const { workspace } = await createTestWorkspace(server);
    await insertTestItems(server, workspace, 25);

    const response = await postItem(
      await createTestAgent(server, workspace),
      workspace,
    );

    expect(response.body.code).toBe('item_limit_reached');
  });

  it('does not apply to the Pro plan', async () => {
    const { owner, workspace } = await createTestWorkspace(server, {
      plan: 'pro',
    });
    await insertTestItems(server, workspace, 25);

    await postItem(owner, workspace).expect(201);
  });

  it('keeps the items beyond the limit editable', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const [item] = await insertTestItems(server, workspace, 30);

    await owner.patch(`/items/${item.id}`, { title: 'Renamed' }).expect(200);
  });
});

describe('duplication', () => {
  it('copies the content, folder and visibility', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const folder = await createTestFolder(server, workspace);
    const source = await createTestItem(owner, workspace, {
      folderId: folder.id,
      visibility: 'restricted',
    });
    const socket = await owner.connectSocket();
    const { editDoc } = await openReplica(socket, source.id);
    await editDoc(doc => appendParagraph(doc, 'Book eight trucks'));

    const { body: copy } = await owner
      .post(`/items/${source.id}/duplicate`)
      .expect(201);

    expect(copy).toMatchObject({
      title: 'Plan copy',
      folderId: folder.id,
      visibility: 'restricted',
    });
    expect(getDocumentBody(await fetchDoc(socket, copy.id)).toJSON()).toContain(
      'Book eight trucks',
    );
  });

  it('keeps the copy’s title within 200 characters', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const source = await createTestItem(owner, workspace, {
      title: 'a'.repeat(200),
    });

    const { body: copy } = await owner.post(`/items/${source.id}/duplicate`);

    expect(copy.title).toBe(`${'a'.repeat(194)}… copy`);
  });
});
