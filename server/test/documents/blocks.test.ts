import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import * as Y from 'yjs';
import {
  flattenBlocks,
  getBlockText,
  listMentions,
  readBlocks,
} from '../../src/content/document/blocks.ts';
import { getDocumentBody } from '../../src/content/document/body.ts';
import { captureUpdate } from '../../src/content/yjs-state.ts';
import {
  createTestAgent,
  createTestItem,
  createTestWorkspace,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  collectEvents,
  fetchDoc,
  openReplica,
  sendUpdate,
} from '../support/test-socket.ts';

const server = useTestServer();

async function createDocument(markdown: string, agentFields = {}) {
  const { owner, workspace } = await createTestWorkspace(server);
  const item = await createTestItem(owner, workspace);
  const agent = await createTestAgent(server, workspace, agentFields);
  const path = `/items/${item.id}/blocks`;
  const { body } = await owner
    .post(`${path}/edits`, { operations: [{ type: 'append', markdown }] })
    .expect(200);
  const socket = await owner.connectSocket();
  return {
    item,
    agent,
    socket,
    blocks: body.blocks,
    editBlocks: (...operations) => agent.post(`${path}/edits`, { operations }),
    listMarkdown: async () =>
      (await agent.get(path).expect(200)).body.data.map(
        block => block.markdown,
      ),
    readDoc: () => fetchDoc(socket, item.id),
  };
}

const createReplace = (block, markdown) => ({
  type: 'replace',
  blockId: block.id,
  expectedHash: block.hash,
  markdown,
});
const getFirstText = (doc: Y.Doc) =>
  (getDocumentBody(doc).get(0) as Y.XmlElement).get(0) as Y.XmlText;
const listBlockIds = (doc: Y.Doc) =>
  flattenBlocks(readBlocks(doc)).map(block => block.id);

describe('editing blocks', () => {
  it('applies operations in order', async () => {
    const { blocks, editBlocks, listMarkdown } = await createDocument(
      'One\n\nTwo\n\nThree',
    );

    await editBlocks(
      { type: 'insert', afterBlockId: blocks[0].id, markdown: '- Inserted' },
      createReplace(blocks[1], '## Replaced'),
      { type: 'delete', blockId: blocks[2].id, expectedHash: blocks[2].hash },
      { type: 'append', markdown: 'Appended' },
    ).expect(200);

    expect(await listMarkdown()).toEqual([
      'One',
      '- Inserted',
      '## Replaced',
      'Appended',
    ]);
  });

  it('finds a block after earlier operations have moved it', async () => {
    const { blocks, editBlocks, listMarkdown } = await createDocument(
      'One\n\nTwo\n\nThree',
    );

    await editBlocks(
      { type: 'delete', blockId: blocks[0].id, expectedHash: blocks[0].hash },
      createReplace(blocks[1], '# Heading\n\nTwo\n\n- Item'),
      { type: 'insert', afterBlockId: blocks[1].id, markdown: 'After two' },
      createReplace(blocks[2], 'Last'),
    ).expect(200);

    expect(await listMarkdown()).toEqual([
      '# Heading',
      'Two',
      'After two',
      '- Item',
      'Last',
    ]);
  });

  it('shows an agent’s edit in an open editor, with the changed block as its cursor', async () => {
    const { item, socket, editBlocks } = await createDocument('One');
    const { doc } = await openReplica(socket, item.id);
    const events = collectEvents(socket, 'crdt:update');

    const { body } = await editBlocks({ type: 'append', markdown: 'Two' });

    await expect
      .poll(() => readBlocks(doc).map(block => getBlockText(block)))
      .toEqual(['One', 'Two']);
    expect(events.at(-1).presence[0].cursor).toBe(
      `blocks:${body.blocks[0].id}`,
    );
  });

  it('applies nothing, and returns the current block, when a member has typed in it', async () => {
    const { item, socket, blocks, editBlocks, listMarkdown } =
      await createDocument('Eight trucks');
    const { editDoc } = await openReplica(socket, item.id);
    await editDoc(doc => getFirstText(doc).insert(0, 'Book: '));

    const response = await editBlocks(
      { type: 'append', markdown: 'Two' },
      createReplace(blocks[0], 'Nine trucks'),
    ).expect(409);

    expect(response.body).toMatchObject({
      code: 'stale_block',
      details: { block: { markdown: 'Book: Eight trucks' } },
    });
    expect(await listMarkdown()).toEqual(['Book: Eight trucks']);
  });

  it('merges with text that a member typed offline into the replaced block', async () => {
    const { item, socket, blocks, editBlocks, listMarkdown, readDoc } =
      await createDocument('Book eight trucks for Friday');
    const doc = await readDoc();
    const offlineUpdate = captureUpdate(doc, () =>
      getFirstText(doc).insert(11, 'large '),
    );

    await editBlocks(
      createReplace(blocks[0], 'Order eight trucks for Monday'),
    ).expect(200);
    await sendUpdate(socket, item.id, offlineUpdate);

    expect(await listMarkdown()).toEqual([
      'Order eight large trucks for Monday',
    ]);
  });

  it('changes one word when a whole document is written back with that word changed', async () => {
    const markdown = [
      `Orders **pause** for two days, <@${randomUUID()}>.`,
      '- [x] Sign the lease\n- [ ] Book two trucks\n  - Northline',
      '| Dock | Use |\n| --- | --- |\n| A \\| B | two pallets |',
      `[Live table](sheaf:range/${randomUUID()}?tabId=t&startRowId=0&startColumnId=0&endRowId=3&endColumnId=2)`,
      `![Floor plan](sheaf:image/${randomUUID()}/800x600)`,
    ];
    const { blocks, editBlocks, listMarkdown, readDoc } = await createDocument(
      markdown.join('\n\n'),
    );
    const oldDoc = await readDoc();
    const commentAnchor = Y.createRelativePositionFromTypeIndex(
      getFirstText(oldDoc),
      7,
    );

    await editBlocks(
      ...blocks.map(block =>
        createReplace(block, block.markdown.replace('two', 'three')),
      ),
    ).expect(200);

    const newDoc = await readDoc();
    expect(await listMarkdown()).toEqual(
      markdown.map(text => text.replace('two', 'three')),
    );
    expect(listBlockIds(newDoc)).toEqual(listBlockIds(oldDoc));
    expect(
      Y.createAbsolutePositionFromRelativePosition(commentAnchor, newDoc).index,
    ).toBe(7);
  });

  it('keeps the ids of list items when one is inserted before a changed one', async () => {
    const { blocks, editBlocks, readDoc } = await createDocument(
      '- Sign the lease\n- Book eight trucks',
    );
    const oldIds = listBlockIds(await readDoc());

    await editBlocks(
      createReplace(
        blocks[0],
        '- Sign the lease\n- Call Northline\n- Book nine trucks',
      ),
    );

    expect(listBlockIds(await readDoc()).toSpliced(3, 2)).toEqual(oldIds);
  });

  it('stores the mention of an agent with its kind', async () => {
    const { agent, editBlocks, readDoc } = await createDocument('One');

    await editBlocks({
      type: 'append',
      markdown: `<@${agent.id}> update this`,
    });

    expect(listMentions(readBlocks(await readDoc()))).toMatchObject([
      { kind: 'agent', targetId: agent.id },
    ]);
  });

  it.each([
    [{ type: 'append', markdown: 'Two', position: 'start' }, 400, 'position'],
    [{ type: 'append', markdown: ' \n' }, 400, 'operations.0.markdown'],
    [
      { type: 'insert', afterBlockId: 'unknown', markdown: 'Two' },
      409,
      'operations.0.afterBlockId',
    ],
    [
      { type: 'delete', blockId: 'unknown', expectedHash: '0' },
      409,
      'operations.0.blockId',
    ],
  ])(
    'names the parameter that makes %j fail',
    async (operation, expectedStatus, parameterName) => {
      const { editBlocks } = await createDocument('One');

      const response = await editBlocks(operation).expect(expectedStatus);

      expect(response.body.message).toContain(parameterName);
    },
  );

  it('refuses an agent with read access', async () => {
    const { editBlocks, listMarkdown } = await createDocument('One', {
      access: 'read',
    });

    await editBlocks({ type: 'append', markdown: 'Two' }).expect(403);

    expect(await listMarkdown()).toEqual(['One']);
  });
});
