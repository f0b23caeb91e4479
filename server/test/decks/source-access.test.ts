import { describe, expect, it } from 'vitest';
import * as Y from 'yjs';
import {
  createLinkedDeck,
  createTestDeck,
  getGuestContent,
  purgeItem,
  readFirstLink,
  searchDecks,
  summarizeLink,
} from '../support/decks.ts';
import {
  createTestAgent,
  createTestItem,
  createTestWorkspace,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { fetchDoc } from '../support/test-socket.ts';
import { appendMarkdown, saveVersion } from '../support/versions.ts';

const server = useTestServer();

const NO_ACCESS = { status: 'no_access', text: '' };
const createRestrictedDeck = () =>
  createLinkedDeck(server, 'Secret salaries', {
    title: 'Secret plan',
    visibility: 'restricted',
  });

describe('the text and title of a restricted source', () => {
  it('reach another member through none of the deck’s responses', async () => {
    const { owner, member, deck, slideIds } = await createRestrictedDeck();
    const version = await saveVersion(server, owner, deck);
    await owner
      .post(`/items/${deck.id}/threads`, {
        anchorBlockId: slideIds[0],
        body: 'Check this',
      })
      .expect(201);

    const paths = ['slides', 'threads', `versions/${version.id}`];
    const responses = await Promise.all(
      paths.map(path => member.get(`/items/${deck.id}/${path}`).expect(200)),
    );
    const state = Y.encodeStateAsUpdate(
      await fetchDoc(await member.connectSocket(), deck.id),
    );

    expect(await readFirstLink(member, deck)).toEqual(NO_ACCESS);
    expect(
      [...responses.map(({ text }) => text), Buffer.from(state)].join(),
    ).not.toContain('Secret');
  });

  it('match a search only for those who may open the source', async () => {
    const { owner, member, workspace } = await createRestrictedDeck();

    expect(await searchDecks(member, workspace, 'salaries')).toEqual([]);
    expect(await searchDecks(owner, workspace, 'salaries')).toHaveLength(1);
  });

  it('do not reach a guest', async () => {
    const { owner, deck } = await createRestrictedDeck();

    const content = await getGuestContent(server, owner, deck);

    expect(summarizeLink(content.slides[0].links[0])).toEqual(NO_ACCESS);
    expect(JSON.stringify(content)).not.toContain('Secret');
  });

  it('do not reach an agent', async () => {
    const { workspace, deck } = await createRestrictedDeck();

    expect(
      await readFirstLink(await createTestAgent(server, workspace), deck),
    ).toEqual(NO_ACCESS);
  });

  it('stay hidden after the source is purged', async () => {
    const { owner, member, deck, source } = await createRestrictedDeck();

    await purgeItem(server, source);

    expect(await readFirstLink(member, deck)).toEqual(NO_ACCESS);
    expect(
      JSON.stringify(await getGuestContent(server, owner, deck)),
    ).not.toContain('Secret');
    expect(await readFirstLink(owner, deck)).toEqual({
      status: 'removed',
      text: 'Secret salaries',
    });
  });

  it('stay hidden when a new item has the id of the purged source', async () => {
    const { member, workspace, deck, source } = await createRestrictedDeck();
    await purgeItem(server, source);

    await createTestItem(member, workspace, { id: source.id });

    expect(await readFirstLink(member, deck)).toEqual(NO_ACCESS);
    expect(await searchDecks(member, workspace, 'salaries')).toEqual([]);
  });

  it('reach a member with whom the source is shared', async () => {
    const { owner, member, deck, source } = await createRestrictedDeck();

    await owner.post(`/items/${source.id}/shares`, { userIds: [member.id] });

    expect(await readFirstLink(member, deck)).toEqual({
      status: 'live',
      text: 'Secret salaries',
    });
  });
});

describe('a source that the whole workspace may open', () => {
  it('reaches a guest without its title or id', async () => {
    const { owner, deck } = await createLinkedDeck(server, '8 trucks');

    const [link] = (await getGuestContent(server, owner, deck)).slides[0].links;

    expect(summarizeLink(link)).toEqual({ status: 'live', text: '8 trucks' });
    expect(link).toMatchObject({ sourceTitle: null, sourceKey: null });
  });

  it('is hidden once it is restricted', async () => {
    const { owner, member, deck, source } = await createLinkedDeck(
      server,
      '8 trucks',
    );

    await owner.patch(`/items/${source.id}`, { visibility: 'restricted' });

    expect(await readFirstLink(member, deck)).toEqual(NO_ACCESS);
  });

  it('does not show in a deck of another workspace', async () => {
    const team = await createTestWorkspace(server);
    const { body: otherWorkspace } = await team.owner.post('/workspaces', {
      name: 'Sales',
    });
    const source = await createTestItem(team.owner, otherWorkspace);
    const [block] = (await appendMarkdown(team.owner, source)).body.blocks;

    const { deck } = await createTestDeck(server, team, [
      [{ itemId: source.id, blockId: block.id }],
    ]);

    expect(await readFirstLink(team.owner, deck)).toEqual(NO_ACCESS);
  });
});
