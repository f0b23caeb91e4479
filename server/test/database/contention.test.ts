import { sql } from 'drizzle-orm';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ContentService } from '../../src/sync/content.service.ts';
import {
  appendParagraph,
  createTestFolder,
  createTestItem,
  createTestWorkspace,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { compactItem, createOpenItem } from '../support/versions.ts';

const server = useTestServer();

/** Opens a transaction as another server process would. */
async function beginTransaction() {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  return client;
}

async function waitForBlockedQuery() {
  const countBlockedQueries = async () => {
    const { rowCount } = await server.database.execute(sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
    return rowCount;
  };
  await expect.poll(countBlockedQueries).toBeGreaterThan(0);
}

describe('deleting a workspace', () => {
  it('does not hold up typing in another workspace', async () => {
    const deleted = await createOpenItem(server);
    const other = await createOpenItem(server);
    const deletion = await beginTransaction();
    await deletion.query('delete from workspaces where id = $1', [
      deleted.workspace.id,
    ]);

    const replies = await Promise.all(
      [deleted, other].map(({ editDoc }) =>
        editDoc(doc => appendParagraph(doc, 'Pallets')),
      ),
    );

    expect(replies.map(reply => reply.error?.code)).toEqual([
      'not_found',
      undefined,
    ]);
  });

  it('succeeds when it deadlocks with a compaction', async () => {
    const { owner, workspace, item, editDoc } = await createOpenItem(server);
    await editDoc(doc => appendParagraph(doc, 'Pallets'));
    await compactItem(server, item);
    const compaction = await beginTransaction();
    await compaction.query(
      'update item_states set state = state where item_id = $1',
      [item.id],
    );

    const response = owner.delete(`/workspaces/${workspace.id}`).then();
    await waitForBlockedQuery();
    // PostgreSQL aborts either transaction; on a slow machine it is this one.
    await Promise.allSettled([
      compaction.query('update items set updated_at = now() where id = $1', [
        item.id,
      ]),
    ]);
    await compaction.query('commit');

    expect((await response).status).toBe(204);
  });
});

describe('a write whose parent row is deleted meanwhile', () => {
  it('is answered with not_found', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const folder = await createTestFolder(server, workspace);
    const deletion = await beginTransaction();
    await deletion.query('delete from folders where id = $1', [folder.id]);

    const response = owner
      .post('/items', {
        workspaceId: workspace.id,
        folderId: folder.id,
        type: 'doc',
        title: 'Plan',
      })
      .then();
    await waitForBlockedQuery();
    await deletion.query('commit');

    expect((await response).body.code).toBe('not_found');
  });
});

describe('a rename that repeats the visibility it has read', () => {
  it('does not undo a concurrent restriction', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    const item = await createTestItem(owner, workspace);
    const restriction = await beginTransaction();
    await restriction.query(
      "update items set visibility = 'restricted' where id = $1",
      [item.id],
    );

    const response = member
      .patch(`/items/${item.id}`, { title: 'Renamed', visibility: 'workspace' })
      .then();
    await waitForBlockedQuery();
    await restriction.query('commit');
    await response;

    expect((await owner.get(`/items/${item.id}`)).body.visibility).toBe(
      'restricted',
    );
  });
});

describe('edits that wait for one item', () => {
  it('leave database connections for other requests', async () => {
    const { owner, item } = await createOpenItem(server);
    let finishEdit;
    const slowEdit = new Promise(resolve => (finishEdit = resolve));
    const edits = Array.from(
      { length: server.database.$client.options.max },
      () =>
        server.app
          .get(ContentService)
          .editContent({ kind: 'user', id: owner.id }, item, () => slowEdit),
    );

    const response = await owner.get('/health');
    finishEdit({ update: null });
    await Promise.all(edits);

    expect(response.status).toBe(200);
  });
});
