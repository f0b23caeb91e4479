import { describe, expect, it } from 'vitest';
import {
  addTestMember,
  appendParagraph,
  createTestAgent,
  createTestUser,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { collectEvents, openReplica } from '../support/test-socket.ts';
import { createOpenItem, listBlockTexts } from '../support/versions.ts';

const server = useTestServer();

function shareItem(client, item, user) {
  return client.post(`/items/${item.id}/shares`, { userIds: [user.id] });
}

describe('sharing with members', () => {
  it('gives a member access to a restricted item', async () => {
    const { owner, member, item } = await createOpenItem(server, {
      visibility: 'restricted',
    });
    await member.get(`/items/${item.id}`).expect(404);

    await shareItem(owner, item, member).expect(204);

    const { body } = await member.get(`/items/${item.id}/sharing`);
    expect(body.userIds).toEqual([member.id]);
  });

  it('refuses a user outside the workspace', async () => {
    const { owner, item } = await createOpenItem(server);

    const response = await shareItem(owner, item, await createTestUser(server));

    expect(response.status).toBe(400);
  });

  it('refuses a member who may not open the item', async () => {
    const { member, item } = await createOpenItem(server, {
      visibility: 'restricted',
    });

    const response = await shareItem(member, item, member);

    expect(response.status).toBe(404);
  });

  it('refuses an agent', async () => {
    const { member, workspace, item } = await createOpenItem(server);

    const response = await shareItem(
      await createTestAgent(server, workspace),
      item,
      member,
    );

    expect(response.status).toBe(403);
  });

  it('lets only the creator remove another member', async () => {
    const { owner, member, workspace, item } = await createOpenItem(server);
    const otherMember = await addTestMember(server, owner, workspace);
    await shareItem(owner, item, otherMember).expect(204);

    const response = await member.delete(
      `/items/${item.id}/shares/${otherMember.id}`,
    );

    expect(response.status).toBe(403);
  });
});

describe.each([
  {
    name: 'restricting an item',
    visibility: 'workspace',
    removeAccess: ({ owner, item }) =>
      owner
        .patch(`/items/${item.id}`, { visibility: 'restricted' })
        .expect(200),
  },
  {
    name: 'unsharing an item',
    visibility: 'restricted',
    removeAccess: ({ owner, member, item }) =>
      owner.delete(`/items/${item.id}/shares/${member.id}`).expect(204),
  },
])('$name while a member has it open', ({ visibility, removeAccess }) => {
  async function openAndRemoveAccess() {
    const context = await createOpenItem(server, { visibility });
    if (visibility === 'restricted') {
      await shareItem(context.owner, context.item, context.member).expect(204);
    }
    const socket = await context.member.connectSocket();
    const replica = await openReplica(socket, context.item.id);
    const revocations = collectEvents(socket, 'revoked');
    await removeAccess(context);
    return { ...context, socket, replica, revocations };
  }

  it('tells the member', async () => {
    const { item, revocations } = await openAndRemoveAccess();

    await expect
      .poll(() => revocations)
      .toEqual([{ kind: 'item', id: item.id }]);
  });

  it('rejects the member’s next update', async () => {
    const { replica } = await openAndRemoveAccess();

    const reply = await replica.editDoc(doc =>
      appendParagraph(doc, 'Too late'),
    );

    expect(reply.error.code).toBe('not_found');
  });

  it('sends the member no further content', async () => {
    const { owner, item, editDoc, socket, replica } =
      await openAndRemoveAccess();
    const observer = await openReplica(await owner.connectSocket(), item.id);

    await editDoc(doc => appendParagraph(doc, 'Private'));
    await expect.poll(() => listBlockTexts(observer.doc)).toEqual(['Private']);
    // Packets arrive in order, so a broadcast would precede this reply.
    await socket.emitWithAck('leave', { itemId: item.id });

    expect(listBlockTexts(replica.doc)).toEqual([]);
  });
});
