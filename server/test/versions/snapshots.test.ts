import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import * as Y from 'yjs';
import { createDocFromState } from '../../src/content/yjs-state.ts';
import { encodeBase64 } from '../../src/sync/base64.ts';
import { CompactionService } from '../../src/sync/compaction.service.ts';
import { SnapshotsService } from '../../src/versions/snapshots.service.ts';
import { VersionsService } from '../../src/versions/versions.service.ts';
import {
  unversionedEdits,
  versions,
} from '../../src/versions/versions.tables.ts';
import { appendParagraph, createTestAgent } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { fetchDoc, sendUpdate } from '../support/test-socket.ts';
import {
  appendMarkdown,
  createOpenItem,
  listBlockTexts,
  listVersions,
  saveVersion,
} from '../support/versions.ts';

const server = useTestServer();

function compactItem(item) {
  return server.app.get(CompactionService).compactItem(item.id);
}

function readVersion(item, version) {
  return server.app.get(VersionsService).readVersion(item.id, version.id);
}

describe('automatic versions', () => {
  it('schedules one version for two minutes after the last edit', async () => {
    const { item, editDoc } = await createOpenItem(server);

    for (const text of ['One', 'Two']) {
      await editDoc(doc => appendParagraph(doc, text));
      await compactItem(item);
    }

    const { rows } = await server.database.execute(sql`
      select round(extract(epoch from run_at - now()) / 60)::int as minute_count
      from graphile_worker.jobs where key = ${`save_version:${item.id}`}`);
    expect(rows).toEqual([{ minute_count: 2 }]);
  });

  it('saves a version after ten minutes of continuous editing', async () => {
    const { owner, item, editDoc } = await createOpenItem(server);
    await editDoc(doc => appendParagraph(doc, 'One'));
    await compactItem(item);
    await server.database
      .update(unversionedEdits)
      .set({ startedAt: sql`now() - interval '10 minutes'` })
      .where(eq(unversionedEdits.itemId, item.id));

    await editDoc(doc => appendParagraph(doc, 'Two'));

    await expect
      .poll(() => listVersions(owner, item), { timeout: 20_000 })
      .toMatchObject([
        {
          kind: 'edit',
          authorId: owner.id,
          authorIsAgent: false,
          isCurrent: true,
        },
      ]);
  });

  it('changes nothing when a member only opens the item and resends its state', async () => {
    const { owner, member, item, editDoc } = await createOpenItem(server);
    await editDoc(doc => appendParagraph(doc, 'One'));
    const version = await saveVersion(server, owner, item);
    const { body: expectedItem } = await owner.get(`/items/${item.id}`);

    const socket = await member.connectSocket();
    await sendUpdate(
      socket,
      item.id,
      Y.encodeStateAsUpdate(await fetchDoc(socket, item.id)),
    );
    await saveVersion(server, owner, item);

    expect(await listVersions(owner, item)).toEqual([version]);
    expect((await owner.get(`/items/${item.id}`)).body).toEqual(expectedItem);
    expect(listBlockTexts(await fetchDoc(socket, item.id))).toEqual(['One']);
  });

  it('saves the initial content of a duplicate', async () => {
    const { owner, item } = await createOpenItem(server);
    await appendMarkdown(owner, item);

    const { body: copy } = await owner
      .post(`/items/${item.id}/duplicate`, {})
      .expect(201);

    expect(await listVersions(owner, copy)).toMatchObject([
      { isCurrent: true },
    ]);
  });

  it('hides the versions of a restricted item from other members', async () => {
    const { member, item } = await createOpenItem(server, {
      visibility: 'restricted',
    });

    const response = await member.get(`/items/${item.id}/versions`);

    expect(response.status).toBe(404);
  });
});

describe('agent edits', () => {
  it('saves the content before the edit, with the edit’s update', async () => {
    const { owner, workspace, item } = await createOpenItem(server);
    const agent = await createTestAgent(server, workspace);
    await appendMarkdown(owner, item, 'By Maya');

    await appendMarkdown(agent, item, 'By Ledger');

    const [version] = await listVersions(owner, item);
    expect(version).toMatchObject({
      kind: 'before_agent_edit',
      authorId: agent.id,
      authorIsAgent: true,
    });
    const { snapshot, agentUpdate } = await readVersion(item, version);
    const doc = createDocFromState(snapshot);
    expect(listBlockTexts(doc)).toEqual(['By Maya']);
    Y.applyUpdate(doc, agentUpdate);
    expect(listBlockTexts(doc)).toEqual(['By Maya', 'By Ledger']);
  });

  it('keeps only the first snapshot of each run after 30 days', async () => {
    const { owner, workspace, item } = await createOpenItem(server);
    const [ledger, scribe] = [
      await createTestAgent(server, workspace),
      await createTestAgent(server, workspace),
    ];
    for (const agent of [ledger, ledger, ledger, scribe]) {
      await appendMarkdown(agent, item);
    }
    await server.database
      .update(versions)
      .set({ createdAt: sql`now() - interval '31 days'` })
      .where(eq(versions.itemId, item.id));
    await appendMarkdown(scribe, item);
    const [recentVersion, firstOfScribe, , , firstOfLedger] =
      await listVersions(owner, item);

    await server.app.get(SnapshotsService).pruneAgentRuns();

    expect(await listVersions(owner, item)).toEqual([
      recentVersion,
      firstOfScribe,
      firstOfLedger,
    ]);
  });
});

describe('recovery versions', () => {
  it('stores a device’s content once without changing the item', async () => {
    const { owner, item } = await createOpenItem(server);
    const deviceDoc = new Y.Doc();
    appendParagraph(deviceDoc, 'Typed offline');
    const body = {
      id: randomUUID(),
      state: encodeBase64(Y.encodeStateAsUpdate(deviceDoc)),
    };

    await owner.post(`/items/${item.id}/versions`, body).expect(201);
    await owner.post(`/items/${item.id}/versions`, body).expect(201);

    expect(await listVersions(owner, item)).toMatchObject([
      { id: body.id, kind: 'recovery', isCurrent: false },
    ]);
    const { snapshot } = await readVersion(item, body);
    expect(listBlockTexts(createDocFromState(snapshot))).toEqual([
      'Typed offline',
    ]);
    expect(
      listBlockTexts(await fetchDoc(await owner.connectSocket(), item.id)),
    ).toEqual([]);
  });

  it('refuses bytes that are not a Yjs state', async () => {
    const { owner, item } = await createOpenItem(server);

    const response = await owner.post(`/items/${item.id}/versions`, {
      state: btoa('not a state'),
    });

    expect(response.body.code).toBe('validation_failed');
  });
});
