import { describe, expect, it } from 'vitest';
import * as Y from 'yjs';
import { getDocumentBody } from '../../src/content/document/body.ts';
import { encodeBase64 } from '../../src/sync/base64.ts';
import { addTestMember, appendParagraph } from '../support/factories.ts';
import { createTestDocument, fetchInbox } from '../support/notifications.ts';
import { useTestServer } from '../support/test-server.ts';
import { openReplica } from '../support/test-socket.ts';
import { compactItem } from '../support/versions.ts';

const server = useTestServer();

function appendMention(doc: Y.Doc, user, blockId: string) {
  const mention = new Y.XmlElement('mention');
  mention.setAttribute('kind', 'member');
  mention.setAttribute('targetId', user.id);
  appendParagraph(doc, 'Book trucks ', blockId);
  getLastParagraph(doc).push([mention]);
}

function getLastParagraph(doc: Y.Doc) {
  return getDocumentBody(doc).toArray().at(-1);
}

function clearDocument(doc: Y.Doc) {
  getDocumentBody(doc).delete(0, getDocumentBody(doc).length);
}

/** The owner has mentioned the member in the block `trucks`. */
async function createDocumentWithMention() {
  const team = await createTestDocument(server);
  const replica = await openReplica(
    await team.owner.connectSocket(),
    team.item.id,
  );
  async function editAndCompact(mutate: (doc: Y.Doc) => void) {
    await replica.editDoc(mutate);
    await compactItem(server, team.item);
  }
  await editAndCompact(doc => appendMention(doc, team.member, 'trucks'));
  return { ...team, replica, editAndCompact };
}

describe('mentions in documents', () => {
  it('names the member who added the mention, not the last editor', async () => {
    const { owner, member, workspace, item } = await createTestDocument(server);
    const author = await addTestMember(server, owner, workspace);
    const authorReplica = await openReplica(
      await author.connectSocket(),
      item.id,
    );
    const ownerReplica = await openReplica(
      await owner.connectSocket(),
      item.id,
    );

    await authorReplica.editDoc(doc => appendMention(doc, member, 'trucks'));
    await ownerReplica.editDoc(doc => appendParagraph(doc, 'Worth a mention'));
    await compactItem(server, item);

    expect(await fetchInbox(member, workspace)).toMatchObject([
      {
        kind: 'mention',
        actorId: author.id,
        targetType: 'block',
        targetId: 'trucks',
        excerpt: `Book trucks <@${member.id}>`,
      },
    ]);
  });

  it('completes the excerpt while the sentence is typed', async () => {
    const { member, workspace, editAndCompact } =
      await createDocumentWithMention();

    await editAndCompact(doc =>
      getLastParagraph(doc).push([new Y.XmlText(' by Friday')]),
    );

    expect(await fetchInbox(member, workspace)).toMatchObject([
      { excerpt: `Book trucks <@${member.id}> by Friday` },
    ]);
  });

  it('notifies again for a mention in another block', async () => {
    const { member, workspace, editAndCompact } =
      await createDocumentWithMention();

    await editAndCompact(doc => appendMention(doc, member, 'signs'));

    expect(await fetchInbox(member, workspace)).toHaveLength(2);
  });

  it('does not notify when a mention moves to another block', async () => {
    const { member, workspace, editAndCompact } =
      await createDocumentWithMention();

    await editAndCompact(doc => {
      clearDocument(doc);
      appendMention(doc, member, 'signs');
    });

    expect(await fetchInbox(member, workspace)).toHaveLength(1);
  });

  it('does not notify when another member restores a deleted mention', async () => {
    const { owner, member, workspace, item, replica, editAndCompact } =
      await createDocumentWithMention();
    const state = encodeBase64(Y.encodeStateAsUpdate(replica.doc));
    const { body: version } = await owner
      .post(`/items/${item.id}/versions`, { state })
      .expect(201);
    await editAndCompact(clearDocument);
    await member.post('/inbox/read', { workspaceId: workspace.id }).expect(204);
    const restorer = await addTestMember(server, owner, workspace);

    await restorer
      .post(`/items/${item.id}/versions/${version.id}/restore`)
      .expect(201);
    await compactItem(server, item);

    expect(await fetchInbox(member, workspace)).toMatchObject([
      { actorId: owner.id, readAt: expect.any(String) },
    ]);
  });

  it('does not notify when a copy is made, emptied and restored', async () => {
    const { owner, member, workspace, item } =
      await createDocumentWithMention();
    const { body: copy } = await owner
      .post(`/items/${item.id}/duplicate`, {})
      .expect(201);
    const replica = await openReplica(await owner.connectSocket(), copy.id);
    await replica.editDoc(clearDocument);
    await compactItem(server, copy);

    await replica.editDoc(doc => appendMention(doc, member, 'trucks'));
    await compactItem(server, copy);

    expect(await fetchInbox(member, workspace)).toMatchObject([
      { itemId: item.id },
    ]);
  });
});
