import { describe, expect, it } from 'vitest';
import { ImagesService } from '../../src/files/images.service.ts';
import { createTestDeck, purgeItem } from '../support/decks.ts';
import {
  createTestAgent,
  createTestClient,
  createTestItem,
  createTestWorkspace,
} from '../support/factories.ts';
import { createGuestLink } from '../support/guests.ts';
import { uploadImage } from '../support/images.ts';
import { useTestServer } from '../support/test-server.ts';
import { appendMarkdown } from '../support/versions.ts';

const server = useTestServer();

async function appendImage(author, item, file) {
  const { body } = await appendMarkdown(
    author,
    item,
    `![Dock](sheaf:image/${file.id})`,
  );
  return { itemId: item.id, blockId: body.blocks[0].id };
}

/** The owner's document with an image, and a deck that links to the image. */
async function createImageDeck() {
  const team = await createTestWorkspace(server);
  const source = await createTestItem(team.owner, team.workspace);
  const { body: file } = await uploadImage(team.owner, source).expect(201);
  const link = await appendImage(team.owner, source, file);
  const { deck } = await createTestDeck(server, team, [[link]]);
  return { ...team, source, file, link, deck };
}

async function createRestrictedImageDeck() {
  const context = await createImageDeck();
  await context.owner
    .patch(`/items/${context.source.id}`, { visibility: 'restricted' })
    .expect(200);
  return context;
}

async function getImageStatus(client, item, file) {
  return (await client.get(`/items/${item.id}/images/${file.id}`)).status;
}

async function getGuestImageStatus({ owner, deck, file }) {
  const path = await createGuestLink(owner, deck);
  return (await createTestClient(server).get(`${path}/images/${file.id}`))
    .status;
}

describe('the image of a source that the workspace may open', () => {
  it('reaches a guest', async () => {
    expect(await getGuestImageStatus(await createImageDeck())).toBe(200);
  });

  it('shows in a duplicate of the deck', async () => {
    const { member, deck, file } = await createImageDeck();

    const { body: copy } = await member
      .post(`/items/${deck.id}/duplicate`)
      .expect(201);

    expect(await getImageStatus(member, copy, file)).toBe(200);
  });

  it('outlives the purge of the source', async () => {
    const { member, source, deck, file } = await createImageDeck();

    await purgeItem(server, source);
    await server.app.get(ImagesService).deleteUnusedImages();

    expect(await getImageStatus(member, deck, file)).toBe(200);
  });
});

describe('the image of a source that has been restricted', () => {
  it('reaches only the readers of the source', async () => {
    const { owner, member, workspace, deck, file } =
      await createRestrictedImageDeck();
    const agent = await createTestAgent(server, workspace);

    const statuses = await Promise.all(
      [owner, member, agent].map(client => getImageStatus(client, deck, file)),
    );

    expect(statuses).toEqual([200, 404, 404]);
  });

  it('does not reach a guest', async () => {
    expect(await getGuestImageStatus(await createRestrictedImageDeck())).toBe(
      404,
    );
  });

  it('stays hidden after the source is purged', async () => {
    const { owner, member, source, deck, file } =
      await createRestrictedImageDeck();

    await purgeItem(server, source);

    expect(await getImageStatus(member, deck, file)).toBe(404);
    expect(await getImageStatus(owner, deck, file)).toBe(200);
  });

  it('cannot be attached to a document through the deck', async () => {
    const { member, workspace, file } = await createRestrictedImageDeck();
    const ownItem = await createTestItem(member, workspace);

    const response = await member.put(`/items/${ownItem.id}/images/${file.id}`);

    expect(response.status).toBe(404);
  });

  it('stays hidden when another source of the deck only names its id', async () => {
    const { member, workspace, link, file } = await createRestrictedImageDeck();
    const ownLink = await appendImage(
      member,
      await createTestItem(member, workspace),
      file,
    );

    const { deck } = await createTestDeck(
      server,
      { owner: member, workspace },
      [[link, ownLink]],
    );

    expect(await getImageStatus(member, deck, file)).toBe(404);
  });
});
