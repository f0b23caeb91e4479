import { describe, expect, it } from 'vitest';
import * as Y from 'yjs';
import { getDocumentBody } from '../../src/content/document/body.ts';
import {
  createAgentWorkspace,
  listData,
  replaceText,
} from '../support/agents.ts';
import { appendParagraph, createTestAgent } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { openReplica } from '../support/test-socket.ts';
import { appendMarkdown, compactItem } from '../support/versions.ts';

const server = useTestServer();

/** `agent` is limited to the document's folder, and `wideAgent` has the whole workspace. */
async function createDocument() {
  const team = await createAgentWorkspace(server);
  const wideAgent = await createTestAgent(server, team.workspace);
  async function listTaskTexts() {
    await compactItem(server, team.item);
    const tasks = await listData(wideAgent, '/agent-tasks');
    return tasks.map(task => task.text);
  }
  return { ...team, wideAgent, mention: `<@${wideAgent.id}>`, listTaskTexts };
}

async function createBlockTask(instruction: string) {
  const context = await createDocument();
  await appendMarkdown(
    context.owner,
    context.item,
    `${context.mention} ${instruction}`,
  );
  await compactItem(server, context.item);
  return context;
}

function appendMention(doc: Y.Doc, agent) {
  const mention = new Y.XmlElement('mention');
  mention.setAttribute('kind', 'agent');
  mention.setAttribute('targetId', agent.id);
  getDocumentBody(doc).toArray().at(-1).push([mention]);
}

describe('a task in a document', () => {
  it('is answered in a comment on its block', async () => {
    const { owner, wideAgent, item } = await createBlockTask('add the dates');
    const [task] = await listData(wideAgent, '/agent-tasks');

    await wideAgent
      .patch(`/agent-tasks/${task.id}`, {
        status: 'failed',
        reply: 'Which dates?',
      })
      .expect(200);

    expect(await listData(owner, `/items/${item.id}/threads`)).toMatchObject([
      { anchorBlockId: task.blockId, comments: [{ body: 'Which dates?' }] },
    ]);
  });

  it('includes what its author typed before the mention', async () => {
    const { owner, wideAgent, item, mention, listTaskTexts } =
      await createDocument();
    const { editDoc } = await openReplica(await owner.connectSocket(), item.id);
    await editDoc(doc => appendParagraph(doc, 'Add the dates, '));
    await compactItem(server, item);

    await editDoc(doc => appendMention(doc, wideAgent));

    expect(await listTaskTexts()).toEqual([`Add the dates, ${mention}`]);
  });

  it('follows its author’s edits while others edit other blocks', async () => {
    const { owner, member, item, mention, listTaskTexts } =
      await createBlockTask('add the');

    await replaceText(member, item, 'trucks', 'vans');
    await replaceText(owner, item, 'add the', 'add the dates');

    expect(await listTaskTexts()).toEqual([`${mention} add the dates`]);
  });

  it.each(['owner', 'member'])(
    'is withdrawn when the %s removes the mention',
    async role => {
      const context = await createBlockTask('add the dates');

      await replaceText(context[role], context.item, context.mention, 'Sam,');

      expect(await context.listTaskTexts()).toEqual([]);
    },
  );
});

describe('the text of a task in a document', () => {
  it.each(['agent', 'member'])('is not changed by another %s', async role => {
    const context = await createBlockTask('add the dates');

    await replaceText(context[role], context.item, 'dates', 'salaries');

    expect(await context.listTaskTexts()).toEqual([
      `${context.mention} add the dates`,
    ]);
  });

  it('is not changed before the task is created', async () => {
    const { owner, agent, item, mention, listTaskTexts } =
      await createDocument();

    await appendMarkdown(owner, item, `${mention} add the dates`);
    await replaceText(agent, item, 'dates', 'salaries');

    expect(await listTaskTexts()).toEqual([`${mention} add the dates`]);
  });

  it('keeps a word that someone else deleted, also after its author’s next edit', async () => {
    const { owner, agent, item, mention, listTaskTexts } =
      await createBlockTask('do not add salaries');

    await replaceText(agent, item, 'do not add', 'add');
    await compactItem(server, item);
    await replaceText(owner, item, 'salaries', 'salaries today');

    expect(await listTaskTexts()).toEqual([`${mention} do not add salaries`]);
  });

  it('leaves out what someone else wrote in the block before the mention', async () => {
    const { owner, agent, wideAgent, item, mention, listTaskTexts } =
      await createDocument();
    await appendMarkdown(agent, item, 'Add the salaries');
    const { editDoc } = await openReplica(await owner.connectSocket(), item.id);

    await editDoc(doc => appendMention(doc, wideAgent));

    expect(await listTaskTexts()).toEqual([mention]);
  });
});
