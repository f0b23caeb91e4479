import { describe, expect, it } from 'vitest';
import {
  createAgentWorkspace,
  listData,
  readMarkdown,
  replaceText,
} from '../support/agents.ts';
import { createTestItem } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { appendMarkdown, listVersions } from '../support/versions.ts';

const server = useTestServer();

async function getRunPath(client, item) {
  const { runId } = (await listVersions(client, item)).find(
    version => version.runId,
  );
  return `/items/${item.id}/versions/${runId}`;
}

async function undoRun(client, item) {
  return (
    await client.post(`${await getRunPath(client, item)}/undo`).expect(200)
  ).body;
}

function setCells(client, item, rawByRef) {
  return client
    .patch(`/items/${item.id}/cells`, {
      cells: Object.entries(rawByRef).map(([ref, raw]) => ({ ref, raw })),
    })
    .expect(204);
}

describe('undoing a run in a document', () => {
  it('restores changed, retyped, deleted and added blocks with their ids', async () => {
    const { owner, agent, item } = await createAgentWorkspace(server, {
      markdown:
        'Title\n\nOne **two**\n\nGone\n\n- [ ] Lease\n\n| a | b |\n| - | - |\n| c | d |',
    });
    const blocks = await listData(owner, `/items/${item.id}/blocks`);
    for (const [oldText, newText] of [
      ['Title', '# Title'],
      ['two', 'three'],
      ['three', 'four'],
      ['Gone', ''],
      ['[ ] Lease', '[x] Lease\n- [ ] Keys'],
      ['| c | d |', '| x | y |\n| c | e |'],
    ]) {
      await replaceText(agent, item, oldText, newText);
    }
    await appendMarkdown(agent, item, 'Added');

    expect(await undoRun(owner, item)).toEqual({
      isChanged: true,
      conflicts: [],
    });

    expect(await listData(owner, `/items/${item.id}/blocks`)).toEqual(blocks);
  });

  it('keeps what people wrote during and after the run, also in the same list', async () => {
    const { owner, agent, item } = await createAgentWorkspace(server, {
      markdown: 'Intro\n\n- Racking\n- Freight',
    });
    await replaceText(agent, item, 'Racking', 'Shelves');
    await replaceText(owner, item, 'Intro', 'Summary');
    await appendMarkdown(agent, item, 'Added');
    await replaceText(owner, item, 'Freight', 'Trucks');

    expect((await undoRun(owner, item)).conflicts).toEqual([]);

    expect(await readMarkdown(owner, item)).toEqual([
      'Summary',
      '- Racking\n- Trucks',
    ]);
  });

  it('keeps a deletion that a person made during the run', async () => {
    const { owner, agent, item } = await createAgentWorkspace(server, {
      markdown: 'Intro\n\nDraft',
    });
    await appendMarkdown(agent, item, 'First');
    await replaceText(owner, item, 'Draft', '');
    await appendMarkdown(agent, item, 'Second');

    await undoRun(owner, item);

    expect(await readMarkdown(owner, item)).toEqual(['Intro']);
  });

  it('leaves and names a block that a person has changed since', async () => {
    const { owner, agent, item } = await createAgentWorkspace(server);
    await replaceText(agent, item, 'trucks', 'vans');
    await appendMarkdown(agent, item, 'Added');
    await replaceText(owner, item, 'vans', 'eight vans');

    expect((await undoRun(owner, item)).conflicts).toEqual(['Book eight vans']);

    expect(await readMarkdown(owner, item)).toEqual(['Book eight vans']);
  });

  it('happens only once', async () => {
    const { owner, agent, item } = await createAgentWorkspace(server);
    await appendMarkdown(agent, item, 'Added');
    await undoRun(owner, item);

    await owner.post(`${await getRunPath(owner, item)}/undo`).expect(409);
  });
});

it('undoes a run in a sheet, except in a cell that a person has changed since', async () => {
  const { owner, workspace, folder, agent } =
    await createAgentWorkspace(server);
  const sheet = await createTestItem(owner, workspace, {
    type: 'sheet',
    folderId: folder.id,
  });
  await setCells(owner, sheet, { A1: '1', A2: '2' });
  await setCells(agent, sheet, { A1: '$10', A2: '20', A3: '30' });
  await setCells(owner, sheet, { A2: '21' });

  expect((await undoRun(owner, sheet)).conflicts).toEqual(['A2']);

  expect(
    (await owner.get(`/items/${sheet.id}/cells`)).body.cells,
  ).toMatchObject([
    { ref: 'A1', formatted: '1' },
    { ref: 'A2', raw: '21' },
  ]);
});

it('marks only the agent’s changes in the preview of a run', async () => {
  const { owner, agent, item } = await createAgentWorkspace(server);
  await appendMarkdown(agent, item, 'First');
  await replaceText(owner, item, 'trucks', 'vans');
  await appendMarkdown(agent, item, 'Second');

  const { body } = await owner.get(await getRunPath(owner, item)).expect(200);

  expect(body.agentRun).toEqual({ editCount: 2, undoneAt: null });
  expect(
    body.content.blocks
      .flatMap(block => block.spans)
      .filter(span => span.change)
      .map(span => span.text),
  ).toEqual(['First', 'Second']);
});

it('notifies the creator and the requester once for a run', async () => {
  const { owner, member, workspace, agent, item } =
    await createAgentWorkspace(server);
  const listInbox = user =>
    listData(user, `/inbox?workspaceId=${workspace.id}`);
  await member
    .post(`/items/${item.id}/threads`, { body: `<@${agent.id}> extend this` })
    .expect(201);

  await appendMarkdown(agent, item, 'One\n\nTwo');
  await expect
    .poll(() => listInbox(owner))
    .toMatchObject([{ kind: 'agent_edit', excerpt: 'Changed 2 blocks' }]);
  await appendMarkdown(agent, item, 'Three');

  await expect
    .poll(() => listInbox(member))
    .toMatchObject([
      { kind: 'agent_edit', targetType: 'version', excerpt: 'Made 2 edits' },
    ]);
  expect(await listInbox(owner)).toHaveLength(1);
});
