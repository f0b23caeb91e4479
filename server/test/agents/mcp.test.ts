import { describe, expect, it, onTestFinished } from 'vitest';
import {
  callTool,
  connectMcpClient,
  PROTOCOL_VERSIONS,
} from '../../dev/mcp-client.ts';
import {
  createAgentWorkspace,
  listData,
  readMarkdown,
  replaceText,
} from '../support/agents.ts';
import { listMessages } from '../support/chat.ts';
import { createTestItem } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function connectAgent(options = {}, protocolVersion?) {
  const team = await createAgentWorkspace(server, options);
  const client = await connectMcpClient(
    server.url,
    team.agent.token,
    protocolVersion,
  );
  onTestFinished(() => client.close());
  return { ...team, client, itemId: team.item.id };
}

function createReplacement(block, markdown) {
  return {
    type: 'replace',
    blockId: block.id,
    expectedHash: block.hash,
    markdown,
  };
}

describe.each(PROTOCOL_VERSIONS)('protocol %s', protocolVersion => {
  it('lists annotated tools that take no unknown parameters', async () => {
    const { client } = await connectAgent({}, protocolVersion);

    const { tools } = await client.listTools();

    expect(client.getNegotiatedProtocolVersion()).toBe(protocolVersion);
    expect(tools.map(tool => tool.inputSchema.additionalProperties)).toEqual(
      Array(12).fill(false),
    );
    expect(
      tools
        .filter(tool => tool.annotations?.destructiveHint)
        .map(tool => tool.name),
    ).toEqual(['edit_document', 'write_cells']);
    expect(tools.filter(tool => tool.annotations?.readOnlyHint)).toHaveLength(
      6,
    );
  });

  it('refuses and logs the next call of a revoked agent', async () => {
    const { owner, agent, client } = await connectAgent({}, protocolVersion);
    await owner.delete(`/agents/${agent.id}`).expect(204);

    await expect(callTool(client, 'list_items')).rejects.toThrow(
      /revoked|401|unauthorized/i,
    );

    expect(
      (await listData(owner, `/agents/${agent.id}/activity`))[0],
    ).toMatchObject({ action: 'POST /mcp', errorCode: 'unauthenticated' });
  });
});

it('refuses a member’s token', async () => {
  const { owner } = await createAgentWorkspace(server);

  await owner.post('/mcp', {}).expect(403);
});

it('names an unknown parameter and a block that does not exist', async () => {
  const { client, itemId } = await connectAgent();

  await expect(
    callTool(client, 'read_document', { itemId, format: 'html' }),
  ).rejects.toThrow(/validation_failed.*format/);
  await expect(
    callTool(client, 'edit_document', {
      itemId,
      operations: [{ type: 'insert', afterBlockId: 'missing', markdown: 'Hi' }],
    }),
  ).rejects.toThrow('operations.0.afterBlockId');
});

it('answers a stale write with the current block and keeps the member’s text', async () => {
  const { owner, item, client, itemId } = await connectAgent();
  const { blocks } = await callTool(client, 'read_document', { itemId });
  await replaceText(owner, item, 'trucks', 'eight trucks');

  await expect(
    callTool(client, 'edit_document', {
      itemId,
      operations: [createReplacement(blocks[0], 'Book vans')],
    }),
  ).rejects.toThrow(/stale_block.*Book eight trucks/);

  expect(await readMarkdown(owner, item)).toEqual(['Book eight trucks']);
});

it('changes one word when a document is written back with one word changed', async () => {
  const range = `[Live table](sheaf:range/${crypto.randomUUID()}?tabId=main&startRowId=a&startColumnId=a&endRowId=b&endColumnId=b)`;
  const { client, itemId } = await connectAgent({
    markdown: `Book trucks\n\n${range}\n\n| a \\| b | c |\n| - | - |\n| d | e |`,
  });
  const { blocks } = await callTool(client, 'read_document', { itemId });
  await callTool(client, 'add_comment', {
    itemId,
    anchorBlockId: blocks[0].id,
    body: 'How many?',
  });

  await callTool(client, 'edit_document', {
    itemId,
    operations: blocks.map(block =>
      createReplacement(block, block.markdown.replace('trucks', 'vans')),
    ),
  });

  expect((await callTool(client, 'read_document', { itemId })).blocks).toEqual([
    { ...blocks[0], markdown: 'Book vans', hash: expect.any(String) },
    ...blocks.slice(1),
  ]);
  expect(
    (await callTool(client, 'list_comments', { itemId })).threads,
  ).toMatchObject([{ anchorBlockId: blocks[0].id }]);
});

it('pages a long document without losing a block', async () => {
  const paragraphs = Array.from({ length: 500 }, (_, index) => `Line ${index}`);
  const { client, itemId } = await connectAgent({
    markdown: paragraphs.join('\n\n'),
  });

  const firstPage = await callTool(client, 'read_document', { itemId });
  const lastPage = await callTool(client, 'read_document', {
    itemId,
    cursor: firstPage.nextCursor,
  });

  expect(
    [...firstPage.blocks, ...lastPage.blocks].map(block => block.markdown),
  ).toEqual(paragraphs);
  expect(lastPage.nextCursor).toBeNull();
});

it('creates, fills, finds and discusses a sheet', async () => {
  const { owner, client } = await connectAgent();
  const { folders } = await callTool(client, 'list_items');

  const { id: itemId } = await callTool(client, 'create_item', {
    type: 'sheet',
    title: 'Budget',
    folderId: folders[0].id,
  });
  await callTool(client, 'write_cells', {
    itemId,
    cells: [{ ref: 'A1', raw: '=6*7' }],
  });
  await callTool(client, 'send_message', { itemId, body: 'Ready' });

  expect(await callTool(client, 'read_cells', { itemId })).toMatchObject({
    tabs: [{ name: 'Sheet 1' }],
    cells: [{ computed: 42 }],
  });
  expect(
    (await callTool(client, 'search_workspace', { query: 'budget' })).items,
  ).toMatchObject([{ itemId }]);
  expect((await listMessages(owner, { id: itemId })).data).toMatchObject([
    { body: 'Ready' },
  ]);
});

it('logs a refused tool call', async () => {
  const { owner, workspace, agent, client } = await connectAgent();
  const { id: itemId } = await createTestItem(owner, workspace);

  await expect(callTool(client, 'read_document', { itemId })).rejects.toThrow(
    'outside the scope',
  );

  expect(await listData(owner, `/agents/${agent.id}/activity`)).toMatchObject([
    { action: 'read_document', outcome: 'refused', itemId },
  ]);
});
