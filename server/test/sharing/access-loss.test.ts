import { describe, expect, it } from 'vitest';
import { appendParagraph } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { collectEvents, openReplica } from '../support/test-socket.ts';
import { createOpenItem, listBlockTexts } from '../support/versions.ts';

const server = useTestServer();

/** The member opens the item, and `removeAccess` runs. */
async function openAndRemoveAccess(visibility, removeAccess) {
  const context = await createOpenItem(server, { visibility });
  const { owner, member, item } = context;
  if (visibility === 'restricted') {
    await owner
      .post(`/items/${item.id}/shares`, { userIds: [member.id] })
      .expect(204);
  }
  const socket = await member.connectSocket();
  const replica = await openReplica(socket, item.id);
  const revocations = collectEvents(socket, 'revoked');
  await removeAccess(context);
  return { ...context, socket, replica, revocations };
}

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
  {
    name: 'removing a member',
    visibility: 'workspace',
    removeAccess: ({ owner, member, workspace }) =>
      owner
        .delete(`/workspaces/${workspace.id}/members/${member.id}`)
        .expect(204),
  },
  {
    name: 'trashing an item',
    visibility: 'workspace',
    removeAccess: ({ owner, item }) =>
      owner.delete(`/items/${item.id}`).expect(200),
    // Nobody can edit an item in the trash.
    resumeEditing: ({ owner, item }) =>
      owner.post(`/items/${item.id}/restore`).expect(200),
  },
])(
  '$name while a member has it open',
  ({ visibility, removeAccess, resumeEditing }) => {
    it('tells the member', async () => {
      const { item, revocations } = await openAndRemoveAccess(
        visibility,
        removeAccess,
      );

      await expect
        .poll(() => revocations)
        .toContainEqual({ kind: 'item', id: item.id });
    });

    it('rejects the member’s next update', async () => {
      const { replica } = await openAndRemoveAccess(visibility, removeAccess);

      const reply = await replica.editDoc(doc =>
        appendParagraph(doc, 'Too late'),
      );

      expect(reply.error.code).toBe('not_found');
    });

    it('sends the member no further content or presence', async () => {
      const context = await openAndRemoveAccess(visibility, removeAccess);
      const { owner, item, socket, replica } = context;
      await resumeEditing?.(context);
      const presenceEvents = collectEvents(socket, 'presence');
      const ownerSocket = await owner.connectSocket();
      const observer = await openReplica(await owner.connectSocket(), item.id);
      const { editDoc } = await openReplica(ownerSocket, item.id);

      await ownerSocket.emitWithAck('presence', {
        itemId: item.id,
        presence: { cursor: 'private' },
      });
      await editDoc(doc => appendParagraph(doc, 'Private'));
      await expect
        .poll(() => listBlockTexts(observer.doc))
        .toEqual(['Private']);
      // Packets arrive in order, so a broadcast would precede this reply.
      await socket.emitWithAck('leave', { itemId: item.id });

      expect(listBlockTexts(replica.doc)).toEqual([]);
      expect(
        presenceEvents.flatMap(event => event.presence),
      ).not.toContainEqual(expect.objectContaining({ cursor: 'private' }));
    });
  },
);
