import { describe, expect, it, vi } from 'vitest';
import { TaskWaiters } from '../../src/agents/task-waiters.ts';
import { createAgentWorkspace, listData } from '../support/agents.ts';
import {
  createTestRoom,
  listMessages,
  requestSend,
  sendTestMessage,
} from '../support/chat.ts';
import { createTestAgent, createTestItem } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function mentionInComment(author, item, agent) {
  return (
    await author
      .post(`/items/${item.id}/threads`, { body: `<@${agent.id}> check this` })
      .expect(201)
  ).body;
}

/** Resolves once the server is waiting. */
async function startLongPoll(agent) {
  const startWaiting = vi.spyOn(server.app.get(TaskWaiters), 'startWaiting');
  const response = Promise.resolve(agent.get('/agent-tasks?waitSeconds=50'));
  await expect.poll(() => startWaiting).toHaveBeenCalled();
  startWaiting.mockRestore();
  return { response };
}

describe('a mention in a comment', () => {
  it('waits for the reply, which even a read-only agent can post', async () => {
    const { member, agent, item } = await createAgentWorkspace(server, {
      access: 'read',
    });
    const thread = await mentionInComment(member, item, agent);
    expect(await listData(member, '/agent-mentions')).toEqual([
      { agentId: agent.id, targetId: thread.comments[0].id, status: 'open' },
    ]);
    const [task] = await listData(agent, '/agent-tasks');

    await agent
      .patch(`/agent-tasks/${task.id}`, {
        status: 'done',
        reply: 'Looks right',
      })
      .expect(200);

    expect(
      (await member.get(`/threads/${thread.id}`)).body.comments[1],
    ).toMatchObject({ authorId: agent.id, body: 'Looks right' });
    expect(await listData(member, '/agent-mentions')).toEqual([]);
    await agent
      .patch(`/agent-tasks/${task.id}`, { status: 'done', reply: 'Again' })
      .expect(409);
  });

  it('outside the scope creates no task and tells the author', async () => {
    const { member, workspace, agent } = await createAgentWorkspace(server);

    await mentionInComment(
      member,
      await createTestItem(member, workspace),
      agent,
    );

    expect(await listData(agent, '/agent-tasks')).toEqual([]);
    expect(await listData(member, '/agent-mentions')).toMatchObject([
      { status: 'out_of_scope' },
    ]);
  });

  it('leaves the feed with its item', async () => {
    const { owner, agent, item } = await createAgentWorkspace(server);
    await mentionInComment(owner, item, agent);
    const [task] = await listData(agent, '/agent-tasks');

    await owner.patch(`/items/${item.id}`, { folderId: null }).expect(200);

    expect(await listData(agent, '/agent-tasks')).toEqual([]);
    await agent
      .patch(`/agent-tasks/${task.id}`, { status: 'done', reply: 'Late' })
      .expect(404);
  });

  it('by another agent creates no task', async () => {
    const { workspace, agent, item } = await createAgentWorkspace(server);

    await mentionInComment(
      await createTestAgent(server, workspace),
      item,
      agent,
    );

    expect(await listData(agent, '/agent-tasks')).toEqual([]);
  });
});

describe('a mention in chat', () => {
  it('shows one message of a DM and allows one reply', async () => {
    const { owner, member, workspace, agent } =
      await createAgentWorkspace(server);
    const room = await createTestRoom(owner, workspace, {
      kind: 'dm',
      memberIds: [member.id],
    });
    await sendTestMessage(owner, room, { body: 'Between us' });
    await sendTestMessage(owner, room, {
      body: `<@${agent.id}> what is the total?`,
    });

    const tasks = await listData(agent, '/agent-tasks');
    await agent
      .patch(`/agent-tasks/${tasks[0].id}`, { status: 'done', reply: '42' })
      .expect(200);

    expect(tasks).toMatchObject([
      { text: `<@${agent.id}> what is the total?`, authorName: 'Maya Chen' },
    ]);
    expect((await listMessages(member, room)).data[0]).toMatchObject({
      authorId: agent.id,
      body: '42',
    });
    await agent.get(`/rooms/${room.id}/messages`).expect(403);
    await requestSend(agent, room).expect(403);
  });

  it('beside a restricted item creates no task', async () => {
    const { owner, workspace, agent } = await createAgentWorkspace(server, {
      scope: 'workspace',
    });
    const item = await createTestItem(owner, workspace, {
      visibility: 'restricted',
    });

    await sendTestMessage(owner, item, { body: `<@${agent.id}> secret` });

    expect(await listData(agent, '/agent-tasks')).toEqual([]);
  });

  it('hides a message once its mention is edited out', async () => {
    const { owner, workspace, agent } = await createAgentWorkspace(server);
    const room = await createTestRoom(owner, workspace, {
      kind: 'team',
      name: 'leads',
    });
    const message = await sendTestMessage(owner, room, {
      body: `<@${agent.id}> hello`,
    });
    const [task] = await listData(agent, '/agent-tasks');

    await owner
      .patch(`/messages/${message.id}`, { body: 'Between us' })
      .expect(200);

    expect(await listData(agent, '/agent-tasks')).toEqual([]);
    expect(
      (await agent.patch(`/agent-tasks/${task.id}`, { status: 'done' })).body
        .text,
    ).toBe('');
  });

  it('is withdrawn by deleting the message', async () => {
    const { owner, agent, item } = await createAgentWorkspace(server);
    const message = await sendTestMessage(owner, item, {
      body: `<@${agent.id}> never mind`,
    });

    await owner.delete(`/messages/${message.id}`).expect(204);

    expect(await listData(agent, '/agent-tasks')).toEqual([]);
  });
});

describe('a long poll', () => {
  it('ends with the next task', async () => {
    const { owner, agent, item } = await createAgentWorkspace(server);
    const { response } = await startLongPoll(agent);

    await mentionInComment(owner, item, agent);

    expect((await response).body.data).toMatchObject([
      { status: 'open', itemId: item.id },
    ]);
  });

  it('is refused as soon as the agent is revoked', async () => {
    const { owner, agent } = await createAgentWorkspace(server);
    const { response } = await startLongPoll(agent);

    await owner.delete(`/agents/${agent.id}`).expect(204);

    expect((await response).status).toBe(401);
  });
});
