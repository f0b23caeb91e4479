import { describe, expect, it } from 'vitest';
import { createTestWorkspace } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { insertTestItems, listIds } from '../support/workspace-factories.ts';

const server = useTestServer();

describe('favorites', () => {
  async function createFavorites() {
    const team = await createTestWorkspace(server);
    const itemIds = (await insertTestItems(server, team.workspace, 3)).map(
      item => item.id,
    );
    for (const id of itemIds) {
      await team.owner.put(`/favorites/${id}`).expect(204);
    }
    return {
      ...team,
      itemIds,
      listPath: `/favorites?workspaceId=${team.workspace.id}`,
    };
  }

  it('keeps the position of a favorite that is added twice', async () => {
    const { owner, itemIds, listPath } = await createFavorites();

    await owner.put(`/favorites/${itemIds[0]}`).expect(204);

    expect(await listIds(owner, listPath)).toEqual(itemIds);
  });

  it('stores a new order', async () => {
    const { owner, itemIds, listPath } = await createFavorites();
    const expectedIds = [itemIds[2], itemIds[0], itemIds[1]];

    await owner.patch('/favorites', { itemIds: expectedIds }).expect(204);

    expect(await listIds(owner, listPath)).toEqual(expectedIds);
  });

  it('removes a favorite', async () => {
    const { owner, itemIds, listPath } = await createFavorites();

    await owner.delete(`/favorites/${itemIds[0]}`).expect(204);

    expect(await listIds(owner, listPath)).toEqual(itemIds.slice(1));
  });

  it('keeps each member’s favorites apart', async () => {
    const { member, listPath } = await createFavorites();

    expect(await listIds(member, listPath)).toEqual([]);
  });
});
