import {
  createTestAgent,
  createTestFolder,
  createTestItem,
  createTestWorkspace,
} from './factories.ts';
import { appendMarkdown } from './versions.ts';

/** A workspace with a document in a folder, and an agent that is limited to that folder. */
export async function createAgentWorkspace(
  server,
  { markdown = 'Book trucks', ...agentFields } = {},
) {
  const team = await createTestWorkspace(server);
  const folder = await createTestFolder(server, team.workspace);
  const item = await createTestItem(team.owner, team.workspace, {
    folderId: folder.id,
  });
  await appendMarkdown(team.owner, item, markdown);
  const agent = await createTestAgent(server, team.workspace, {
    scope: 'folders',
    folderIds: [folder.id],
    ...agentFields,
  });
  return { ...team, folder, item, agent };
}

export async function listData(client, path: string) {
  return (await client.get(path).expect(200)).body.data;
}

export async function readMarkdown(client, item) {
  return (await listData(client, `/items/${item.id}/blocks`)).map(
    block => block.markdown,
  );
}

/** Replaces `oldText` in the block that contains it. An empty result deletes the block. */
export async function replaceText(
  client,
  item,
  oldText: string,
  newText: string,
) {
  const block = (await listData(client, `/items/${item.id}/blocks`)).find(
    ({ markdown }) => markdown.includes(oldText),
  );
  const markdown = block.markdown.replace(oldText, newText);
  const target = { blockId: block.id, expectedHash: block.hash };
  const operation = markdown
    ? { type: 'replace', ...target, markdown }
    : { type: 'delete', ...target };
  await client
    .post(`/items/${item.id}/blocks/edits`, { operations: [operation] })
    .expect(200);
}
