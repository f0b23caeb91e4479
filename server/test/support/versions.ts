import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getBlockText, readBlocks } from '../../src/content/document/blocks.ts';
import { CompactionService } from '../../src/sync/compaction.service.ts';
import { SnapshotsService } from '../../src/versions/snapshots.service.ts';
import { createTestItem, createTestWorkspace } from './factories.ts';
import { openReplica } from './test-socket.ts';

/** A workspace with one item, which its owner has open. */
export async function createOpenItem(server, fields = {}) {
  const team = await createTestWorkspace(server);
  const item = await createTestItem(team.owner, team.workspace, fields);
  return {
    ...team,
    item,
    ...(await openReplica(await team.owner.connectSocket(), item.id)),
  };
}

export function compactItem(server, item) {
  return server.app.get(CompactionService).compactItem(item.id);
}

export async function listVersions(client, item) {
  const { body } = await client.get(`/items/${item.id}/versions`).expect(200);
  return body.data;
}

/** Does what the server does when editing stops, and returns the latest version. */
export async function saveVersion(server, client, item) {
  await compactItem(server, item);
  await server.app.get(SnapshotsService).saveCurrentVersion(item.id);
  return (await listVersions(client, item))[0];
}

export function appendMarkdown(client, item, markdown = randomUUID()) {
  return client
    .post(`/items/${item.id}/blocks/edits`, {
      operations: [{ type: 'append', markdown }],
    })
    .expect(response => expect(response.ok).toBe(true));
}

export function listBlockTexts(doc) {
  return readBlocks(doc).map(block => getBlockText(block));
}
