import { describe, expect, it } from 'vitest';
import {
  createTestAgent,
  createTestFolder,
  createTestItem,
  createTestWorkspace,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { collectEvents } from '../support/test-socket.ts';
import { countStatuses, listIds } from '../support/workspace-factories.ts';

const server = useTestServer();

/** `depth` folders, each inside the previous one. */
async function createNestedFolders(workspace, depth) {
  const folders = [];
  while (folders.length < depth) {
    folders.push(
      await createTestFolder(server, workspace, {
        parentId: folders.at(-1)?.id,
      }),
    );
  }
  return folders;
}

describe('folders', () => {
  it('counts a folder’s direct children', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const [parent, child] = await createNestedFolders(workspace, 3);
    for (const folderId of [parent.id, parent.id, child.id]) {
      await createTestItem(owner, workspace, { folderId });
    }

    const { body } = await owner.get(`/folders?workspaceId=${workspace.id}`);

    expect(body.data.find(({ id }) => id === parent.id)).toMatchObject({
      itemCount: 2,
      folderCount: 1,
    });
  });

  it('tells a teammate’s open app about a new folder', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    const events = collectEvents(await member.connectSocket(), 'invalidate');

    await owner
      .post('/folders', { workspaceId: workspace.id, name: 'Quotes' })
      .expect(201);

    await expect
      .poll(() => events)
      .toContainEqual({ queryKey: ['items', 'folders'] });
  });

  it('moves a deleted folder’s items and intact child folders to the root', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const [, deletedFolder, child, grandchild] = await createNestedFolders(
      workspace,
      4,
    );
    const item = await createTestItem(owner, workspace, {
      folderId: deletedFolder.id,
    });

    await owner.delete(`/folders/${deletedFolder.id}`).expect(204);

    const { body } = await owner.get(`/folders?workspaceId=${workspace.id}`);
    const parentIds = Object.fromEntries(
      body.data.map(({ id, parentId }) => [id, parentId]),
    );
    expect(parentIds).toMatchObject({
      [child.id]: null,
      [grandchild.id]: child.id,
    });
    expect(
      await listIds(owner, `/items?workspaceId=${workspace.id}&folderId=root`),
    ).toEqual([item.id]);
  });

  it.each([
    ['itself', 0],
    ['a descendant', 2],
  ])('refuses a move into %s', async (_name, parentIndex) => {
    const { owner, workspace } = await createTestWorkspace(server);
    const folders = await createNestedFolders(workspace, 3);

    const response = await owner.patch(`/folders/${folders[0].id}`, {
      parentId: folders[parentIndex].id,
    });

    expect(response.body.reason).toBe('folder_cycle');
  });

  it('refuses one of two concurrent moves that would form a cycle', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    const first = await createTestFolder(server, workspace);
    const second = await createTestFolder(server, workspace);

    const responses = await Promise.all([
      owner.patch(`/folders/${first.id}`, { parentId: second.id }),
      member.patch(`/folders/${second.id}`, { parentId: first.id }),
    ]);

    expect(countStatuses(responses)).toEqual({ 200: 1, 400: 1 });
  });

  it.each([
    [19, 201],
    [20, 400],
  ])(
    'answers a creation below depth %i with %i',
    async (depth, expectedStatus) => {
      const { owner, workspace } = await createTestWorkspace(server);
      const folders = await createNestedFolders(workspace, depth);

      await owner
        .post('/folders', {
          workspaceId: workspace.id,
          parentId: folders.at(-1).id,
          name: 'Deep',
        })
        .expect(expectedStatus);
    },
  );

  it('refuses a move that puts a descendant below depth 20', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const destinationPath = await createNestedFolders(workspace, 19);
    const [movedFolder] = await createNestedFolders(workspace, 2);

    const response = await owner.patch(`/folders/${movedFolder.id}`, {
      parentId: destinationPath.at(-1).id,
    });

    expect(response.body.reason).toBe('folder_too_deep');
  });

  it('refuses a move into another workspace of the same user', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const { body: otherWorkspace } = await owner.post('/workspaces', {
      name: 'Other',
    });
    const folder = await createTestFolder(server, workspace);
    const otherFolder = await createTestFolder(server, otherWorkspace);

    await owner
      .patch(`/folders/${folder.id}`, { parentId: otherFolder.id })
      .expect(404);
  });

  it('lists only the folders in an agent’s scope', async () => {
    const { workspace } = await createTestWorkspace(server);
    const [, scopeFolder, child] = await createNestedFolders(workspace, 3);
    const agent = await createTestAgent(server, workspace, {
      scope: 'folders',
      folderIds: [scopeFolder.id],
    });

    expect(
      new Set(await listIds(agent, `/folders?workspaceId=${workspace.id}`)),
    ).toEqual(new Set([scopeFolder.id, child.id]));
  });
});
