import { eq } from 'drizzle-orm';
import { insertSlides } from '../../src/content/deck/slide-edits.ts';
import { items } from '../../src/items/items.tables.ts';
import { PurgeService } from '../../src/items/purge.service.ts';
import {
  createTestClient,
  createTestItem,
  createTestWorkspace,
} from './factories.ts';
import { createGuestLink } from './guests.ts';
import { openReplica } from './test-socket.ts';
import { appendMarkdown, compactItem } from './versions.ts';

export async function createTestDeck(
  server,
  { owner, workspace },
  sourceLists,
) {
  const deck = await createTestItem(owner, workspace, {
    type: 'deck',
    title: 'Review',
  });
  const { doc, editDoc } = await openReplica(
    await owner.connectSocket(),
    deck.id,
  );
  let slideIds;
  await editDoc(() => (slideIds = insertSlides(doc, sourceLists)));
  await compactItem(server, deck);
  return { deck, slideIds, editDeck: editDoc };
}

/** A document with one block, and a deck whose one slide links to it. */
export async function createLinkedDeck(server, markdown, sourceFields = {}) {
  const team = await createTestWorkspace(server);
  const source = await createTestItem(team.owner, team.workspace, sourceFields);
  const [block] = (await appendMarkdown(team.owner, source, markdown)).body
    .blocks;
  await compactItem(server, source);
  const editBlock = operation =>
    team.owner.post(`/items/${source.id}/blocks/edits`, {
      operations: [
        { blockId: block.id, expectedHash: block.hash, ...operation },
      ],
    });
  return {
    ...team,
    ...(await createTestDeck(server, team, [
      [{ itemId: source.id, blockId: block.id }],
    ])),
    source,
    replaceBlock: text => editBlock({ type: 'replace', markdown: text }),
    deleteBlock: () => editBlock({ type: 'delete' }),
  };
}

export async function purgeItem(server, item) {
  await server.database
    .update(items)
    .set({ deletedAt: new Date(0) })
    .where(eq(items.id, item.id));
  await server.app.get(PurgeService).purgeExpiredItems();
}

/** The status of a rendered link and its text; a table row is its cells joined by spaces. */
export function summarizeLink({ status, blocks }) {
  const getText = ({ spans }) => spans.map(span => span.text).join('');
  const lines = blocks.flatMap(
    block =>
      block.rows?.map(row => row.map(getText).join(' ')) ?? getText(block),
  );
  return { status, text: lines.join('\n') };
}

export async function getFirstLink(client, deck) {
  const { body } = await client.get(`/items/${deck.id}/slides`).expect(200);
  return body.data[0].links[0];
}

export async function readFirstLink(client, deck) {
  return summarizeLink(await getFirstLink(client, deck));
}

export async function getGuestContent(server, owner, deck) {
  const path = await createGuestLink(owner, deck);
  return (await createTestClient(server).get(path).expect(200)).body.content;
}

export async function searchDecks(client, workspace, query) {
  const { body } = await client
    .get(`/search?workspaceId=${workspace.id}&q=${query}`)
    .expect(200);
  return body.docs.filter(result => result.type === 'deck');
}
