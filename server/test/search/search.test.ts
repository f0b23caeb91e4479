import { describe, expect, it } from 'vitest';
import { getDocumentBody } from '../../src/content/document/body.ts';
import { setCells } from '../../src/content/sheet/cell-edits.ts';
import {
  FIRST_TAB_ID,
  getSheetModel,
} from '../../src/content/sheet/sheet-model.ts';
import { createTestRoom, sendTestMessage } from '../support/chat.ts';
import {
  addTestMember,
  appendParagraph,
  createTestAgent,
  createTestFolder,
  createTestItem,
  createTestWorkspace,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { openReplica } from '../support/test-socket.ts';
import { appendMarkdown, compactItem } from '../support/versions.ts';

const server = useTestServer();

async function searchWorkspace(actor, workspace, q) {
  const response = await actor
    .get('/search')
    .query({ workspaceId: workspace.id, q })
    .expect(200);
  return response.body;
}

async function editItem(author, item, mutate) {
  const { editDoc } = await openReplica(await author.connectSocket(), item.id);
  await editDoc(mutate);
  await compactItem(server, item);
}

async function createDocumentWithText(text, fields = {}) {
  const team = await createTestWorkspace(server);
  const item = await createTestItem(team.owner, team.workspace, fields);
  await editItem(team.owner, item, doc =>
    appendParagraph(doc, text, 'block-1'),
  );
  return { ...team, item };
}

async function sendInNewRoom(
  author,
  workspace,
  body,
  roomFields = { kind: 'team', name: 'finance' },
) {
  const room = await createTestRoom(author, workspace, roomFields);
  return sendTestMessage(author, room, { body });
}

describe('searching items', () => {
  it('finds a block by a prefix and highlights the word', async () => {
    const { member, workspace, item } = await createDocumentWithText(
      'Who pays return freight?',
    );

    const { docs } = await searchWorkspace(member, workspace, 'frei');

    expect(docs).toMatchObject([
      {
        itemId: item.id,
        anchorId: 'block-1',
        snippet: [
          { text: 'Who pays return ' },
          { text: 'freight', isMatch: true },
          { text: '?' },
        ],
      },
    ]);
  });

  it.each([
    ['仓库', '明天检查仓库库存'],
    ['pallet', 'dock.pallet.count'],
    ['cafe zur', 'Café in Zürich'],
    ['lodz', 'Łódź'],
    ['after', 'before\0 after'],
  ])('finds %s in %j', async (query, text) => {
    const { owner, workspace } = await createDocumentWithText(text);

    expect((await searchWorkspace(owner, workspace, query)).docs).toHaveLength(
      1,
    );
  });

  it('shows a mention in a document as a name, and does not match its id', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    const item = await createTestItem(owner, workspace);
    await appendMarkdown(owner, item, `Ask <@${member.id}> about flour`);
    await compactItem(server, item);

    expect(
      (await searchWorkspace(owner, workspace, 'flour')).docs,
    ).toMatchObject([
      { snippet: [{ text: 'Ask @Sam Okafor about ' }, { text: 'flour' }] },
    ]);
    expect((await searchWorkspace(owner, workspace, member.id)).docs).toEqual(
      [],
    );
  });

  it('finds a cell with its address', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const sheet = await createTestItem(owner, workspace, { type: 'sheet' });
    await editItem(owner, sheet, doc =>
      setCells(getSheetModel(doc), FIRST_TAB_ID, [
        { rowIndex: 2, columnIndex: 0, raw: 'Freight' },
      ]),
    );

    expect(
      (await searchWorkspace(owner, workspace, 'freight')).docs,
    ).toMatchObject([{ itemId: sheet.id, label: 'A3' }]);
  });

  it('ranks a title above text', async () => {
    const { owner, workspace, item } = await createDocumentWithText('', {
      title: 'Freight quotes',
    });
    await editItem(owner, await createTestItem(owner, workspace), doc =>
      appendParagraph(doc, 'freight'),
    );

    expect(
      (await searchWorkspace(owner, workspace, 'freight')).docs[0].itemId,
    ).toBe(item.id);
  });

  it('stops finding deleted text', async () => {
    const { owner, workspace, item } = await createDocumentWithText('freight');

    await editItem(owner, item, doc => getDocumentBody(doc).delete(0));

    expect((await searchWorkspace(owner, workspace, 'freight')).docs).toEqual(
      [],
    );
  });

  it('finds a comment with its thread', async () => {
    const { owner, workspace, item } = await createDocumentWithText('Plan');
    const { body: thread } = await owner.post(`/items/${item.id}/threads`, {
      anchorBlockId: 'block-1',
      body: 'Check the forklifts',
    });

    expect(
      (await searchWorkspace(owner, workspace, 'forklift')).docs,
    ).toMatchObject([{ threadId: thread.id }]);
  });

  it('shows an item’s text rather than a comment when both match', async () => {
    const { owner, workspace, item } = await createDocumentWithText('Plan');
    await owner.post(`/items/${item.id}/threads`, {
      anchorBlockId: 'block-1',
      body: 'Forklifts?',
    });
    await editItem(owner, item, doc =>
      appendParagraph(doc, 'Forklifts', 'block-2'),
    );

    expect(
      (await searchWorkspace(owner, workspace, 'forklift')).docs,
    ).toMatchObject([{ anchorId: 'block-2' }]);
  });

  it('indexes more distinct words than one tsvector holds', async () => {
    const words = Array.from(
      { length: 120_000 },
      (_value, index) => `pallet${index}x`,
    );
    const { owner, workspace } = await createDocumentWithText(words.join(' '));

    expect(
      (await searchWorkspace(owner, workspace, words.at(-1))).docs,
    ).toHaveLength(1);
  });

  it.each([
    'R&',
    'back\\',
    'a | b',
    "it's",
    '"',
    '\0',
    '',
    ':* & !',
    '\u0e31',
    '\u0483',
    '½',
  ])('answers the query %j', async query => {
    const { owner, workspace } = await createTestWorkspace(server);

    expect((await searchWorkspace(owner, workspace, query)).docs).toEqual([]);
  });
});

describe('searching messages and people', () => {
  it('finds a message and shows its mention as a name', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    const message = await sendInNewRoom(
      owner,
      workspace,
      `<@${member.id}> the budget`,
    );

    const { messages } = await searchWorkspace(member, workspace, 'budget');

    expect(messages).toMatchObject([
      {
        messageId: message.id,
        roomName: 'finance',
        snippet: [{ text: '@Sam Okafor the ' }, { text: 'budget' }],
      },
    ]);
  });

  it('finds a teammate by name', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);

    expect(
      (await searchWorkspace(owner, workspace, 'oka')).people,
    ).toMatchObject([{ userId: member.id }]);
  });
});

describe('access in search', () => {
  it('hides a restricted item from other members', async () => {
    const { member, workspace } = await createDocumentWithText('salary', {
      title: 'Salary',
      visibility: 'restricted',
    });

    expect((await searchWorkspace(member, workspace, 'salary')).docs).toEqual(
      [],
    );
  });

  it('hides a direct message from a third member', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    await sendInNewRoom(owner, workspace, 'salary', {
      kind: 'dm',
      memberIds: [member.id],
    });
    const thirdMember = await addTestMember(server, owner, workspace);

    expect(
      (await searchWorkspace(member, workspace, 'salary')).messages,
    ).toHaveLength(1);
    expect(
      (await searchWorkspace(thirdMember, workspace, 'salary')).messages,
    ).toEqual([]);
  });

  it('hides from an agent what is outside its scope', async () => {
    const { owner, workspace } = await createDocumentWithText('salary');
    await sendInNewRoom(owner, workspace, 'salary');
    const folder = await createTestFolder(server, workspace);
    const agent = await createTestAgent(server, workspace, {
      scope: 'folders',
      folderIds: [folder.id],
    });

    expect(await searchWorkspace(agent, workspace, 'salary')).toEqual({
      docs: [],
      messages: [],
      people: [],
    });
  });
});
