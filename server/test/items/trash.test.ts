import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { items, orphanedItems } from '../../src/items/items.tables.ts';
import { PurgeService } from '../../src/items/purge.service.ts';
import {
  appendParagraph,
  createTestAgent,
  createTestFolder,
  createTestItem,
  createTestWorkspace,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { openReplica } from '../support/test-socket.ts';
import { listIds } from '../support/workspace-factories.ts';

const server = useTestServer();

const getPastTime = dayCount => new Date(Date.now() - dayCount * 86_400_000);
const purgeExpiredItems = () =>
  server.app.get(PurgeService).purgeExpiredItems();
const countItemRows = item =>
  server.database.$count(items, eq(items.id, item.id));

function setDeletionTime(item, deletedAt) {
  return server.database
    .update(items)
    .set({ deletedAt })
    .where(eq(items.id, item.id));
}

/** The tables that have an `item_id` column and a row of `item`. */
async function listTablesWithItem(item) {
  const { rows } = await server.database.execute<{ table_name: string }>(
    sql`select table_name from information_schema.columns where table_schema = 'public' and column_name = 'item_id'`,
  );
  const tableNames = [];
  for (const { table_name: tableName } of rows) {
    const { rowCount } = await server.database.execute(
      sql`select from ${sql.identifier(tableName)} where item_id = ${item.id}`,
    );
    if (rowCount > 0) {
      tableNames.push(tableName);
    }
  }
  return tableNames;
}

describe('the trash', () => {
  it('lists a deleted item in the trash only', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    const item = await createTestItem(owner, workspace);

    await member.delete(`/items/${item.id}`).expect(200);

    expect(await listIds(owner, `/items?workspaceId=${workspace.id}`)).toEqual(
      [],
    );
    expect(
      await listIds(owner, `/items/trash?workspaceId=${workspace.id}`),
    ).toEqual([item.id]);
  });

  it('restores an item to its folder', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const folder = await createTestFolder(server, workspace);
    const item = await createTestItem(owner, workspace, {
      folderId: folder.id,
    });
    await owner.delete(`/items/${item.id}`);

    const { body } = await owner.post(`/items/${item.id}/restore`).expect(200);

    expect(body).toMatchObject({ folderId: folder.id, deletedAt: null });
  });

  it('hides another member’s restricted item', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    const item = await createTestItem(member, workspace, {
      visibility: 'restricted',
    });
    await member.delete(`/items/${item.id}`);

    expect(
      await listIds(owner, `/items/trash?workspaceId=${workspace.id}`),
    ).toEqual([]);
    await owner.post(`/items/${item.id}/restore`).expect(404);
  });

  it('refuses a deletion by an agent', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const item = await createTestItem(owner, workspace);
    const agent = await createTestAgent(server, workspace);

    await agent.delete(`/items/${item.id}`).expect(403);
  });

  it('refuses an update from an editor that is still open', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    const item = await createTestItem(owner, workspace);
    const { editDoc } = await openReplica(
      await member.connectSocket(),
      item.id,
    );

    await owner.delete(`/items/${item.id}`);

    expect(await editDoc(doc => appendParagraph(doc, 'Late'))).toMatchObject({
      error: { code: 'not_found' },
    });
  });
});

describe('the purge', () => {
  it('removes an item with its content, comments and room after 30 days', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const item = await createTestItem(owner, workspace);
    const { editDoc } = await openReplica(await owner.connectSocket(), item.id);
    await editDoc(doc => appendParagraph(doc, 'Old rules', 'first'));
    await owner.put(`/favorites/${item.id}`).expect(204);
    await owner
      .post(`/items/${item.id}/threads`, {
        anchorBlockId: 'first',
        body: 'Still true?',
      })
      .expect(201);
    await owner
      .post('/rooms', {
        workspaceId: workspace.id,
        kind: 'item',
        itemId: item.id,
      })
      .expect(201);
    await setDeletionTime(item, getPastTime(31));

    await purgeExpiredItems();

    expect(await countItemRows(item)).toBe(0);
    expect(await listTablesWithItem(item)).toEqual([]);
  });

  it('keeps an item that was deleted 29 days ago', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const item = await createTestItem(owner, workspace);
    await setDeletionTime(item, getPastTime(29));

    await purgeExpiredItems();

    expect(await countItemRows(item)).toBe(1);
  });

  /** A restricted item whose only reader left `dayCount` days ago. */
  async function createOrphanedItem(dayCount) {
    const team = await createTestWorkspace(server);
    const item = await createTestItem(team.member, team.workspace, {
      visibility: 'restricted',
    });
    await team.member
      .delete(`/workspaces/${team.workspace.id}/members/${team.member.id}`)
      .expect(204);
    await purgeExpiredItems();
    await server.database
      .update(orphanedItems)
      .set({ orphanedAt: getPastTime(dayCount) })
      .where(eq(orphanedItems.itemId, item.id));
    return { ...team, item };
  }

  it.each([
    [29, 1],
    [31, 0],
  ])(
    '%i days after its last reader left, leaves %i rows of a restricted item',
    async (dayCount, expectedRowCount) => {
      const { item } = await createOrphanedItem(dayCount);

      await purgeExpiredItems();

      expect(await countItemRows(item)).toBe(expectedRowCount);
    },
  );

  it('keeps a restricted item whose reader has returned', async () => {
    const { owner, member, workspace, item } = await createOrphanedItem(31);
    const { body: invite } = await owner.post(
      `/workspaces/${workspace.id}/invites`,
    );
    await member.post('/workspaces/join', { code: invite.code }).expect(200);

    await purgeExpiredItems();

    await member.get(`/items/${item.id}`).expect(200);
  });
});
