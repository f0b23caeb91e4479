import { describe, expect, it } from 'vitest';
import { deleteSlide } from '../../src/content/deck/slide-edits.ts';
import {
  deleteLines,
  insertLines,
} from '../../src/content/sheet/line-edits.ts';
import {
  createLinkedDeck,
  createTestDeck,
  getFirstLink,
  purgeItem,
  readFirstLink,
  searchDecks,
} from '../support/decks.ts';
import { getRange, TAB_ID } from '../support/formulas.ts';
import { createTestSheet } from '../support/sheets.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  compactItem,
  createOpenItem,
  saveVersion,
} from '../support/versions.ts';

const server = useTestServer();

describe('a link to a block', () => {
  it('shows an edit that is not yet compacted', async () => {
    const { member, deck, replaceBlock } = await createLinkedDeck(
      server,
      '8 trucks',
    );

    await replaceBlock('9 trucks');

    expect(await readFirstLink(member, deck)).toEqual({
      status: 'live',
      text: '9 trucks',
    });
  });

  it('keeps the last content of a deleted block, although nobody had the deck open', async () => {
    const { owner, member, deck, source, replaceBlock } =
      await createLinkedDeck(server, '8 trucks');
    const [block] = (await replaceBlock('9 trucks')).body.blocks;
    await compactItem(server, source);

    await owner.post(`/items/${source.id}/blocks/edits`, {
      operations: [
        { type: 'delete', blockId: block.id, expectedHash: block.hash },
      ],
    });

    expect(await readFirstLink(member, deck)).toEqual({
      status: 'removed',
      text: '9 trucks',
    });
  });

  it('is live again when a version restores the block', async () => {
    const { owner, deck, source, deleteBlock } = await createLinkedDeck(
      server,
      '8 trucks',
    );
    const version = await saveVersion(server, owner, source);
    await deleteBlock();
    await compactItem(server, source);

    await owner.post(`/items/${source.id}/versions/${version.id}/restore`);

    expect(await readFirstLink(owner, deck)).toEqual({
      status: 'live',
      text: '8 trucks',
    });
  });

  it('is removed while its item is in the trash, and live after the restore', async () => {
    const { owner, member, deck, source } = await createLinkedDeck(
      server,
      '8 trucks',
    );

    await owner.delete(`/items/${source.id}`);
    expect(await readFirstLink(member, deck)).toEqual({
      status: 'removed',
      text: '8 trucks',
    });

    await owner.post(`/items/${source.id}/restore`);
    expect(await readFirstLink(member, deck)).toEqual({
      status: 'live',
      text: '8 trucks',
    });
  });

  it('keeps the last content of a purged item, also in a duplicate of the deck', async () => {
    const { member, deck, source } = await createLinkedDeck(server, '8 trucks');
    await purgeItem(server, source);

    const { body: copy } = await member.post(`/items/${deck.id}/duplicate`);

    const expected = { status: 'removed', text: '8 trucks' };
    expect([
      await readFirstLink(member, deck),
      await readFirstLink(member, copy),
    ]).toEqual([expected, expected]);
  });
});

describe('a link to a sheet range', () => {
  async function createRangeDeck() {
    const team = await createOpenItem(server, { type: 'sheet' });
    const sheet = createTestSheet({}, team.doc);
    await team.editDoc(() =>
      sheet.enterCells({ A1: '4', A2: '5', A3: '=SUM(A1:A2)' }),
    );
    const range = sheet.model.createRangeReference(TAB_ID, getRange('A1:A3'));
    return {
      ...team,
      sheet,
      ...(await createTestDeck(server, team, [
        [{ itemId: team.item.id, ...range }],
      ])),
    };
  }

  it('includes a row that is inserted inside it', async () => {
    const { member, deck, sheet, editDoc } = await createRangeDeck();

    await editDoc(() => insertLines(sheet.model, TAB_ID, 'row', 1, 1));
    await editDoc(() => sheet.enterCells({ A2: '10' }));

    expect(await readFirstLink(member, deck)).toEqual({
      status: 'live',
      text: '4\n10\n5\n19',
    });
    expect((await getFirstLink(member, deck)).rangeName).toBe('A1:A4');
  });

  it('keeps its last values when all its rows are deleted', async () => {
    const { member, deck, sheet, editDoc } = await createRangeDeck();

    await editDoc(() => deleteLines(sheet.model, TAB_ID, 'row', 0, 3));

    expect(await readFirstLink(member, deck)).toEqual({
      status: 'removed',
      text: '4\n5\n9',
    });
  });
});

describe('a slide', () => {
  it('is found by the current text of its source', async () => {
    const { member, workspace, source, slideIds, replaceBlock } =
      await createLinkedDeck(server, 'trucks');

    await replaceBlock('forklifts');
    await compactItem(server, source);

    expect(await searchDecks(member, workspace, 'trucks')).toEqual([]);
    expect(await searchDecks(member, workspace, 'forklifts')).toMatchObject([
      { anchorId: slideIds[0] },
    ]);
  });

  it('is no longer found after its deletion', async () => {
    const { member, workspace, deck, slideIds, editDeck } =
      await createLinkedDeck(server, 'trucks');

    await editDeck(doc => deleteSlide(doc, slideIds[0]));
    await compactItem(server, deck);

    expect(await searchDecks(member, workspace, 'trucks')).toEqual([]);
  });

  it('is marked in the preview of the version that deleted it', async () => {
    const { owner, deck, slideIds, editDeck } = await createLinkedDeck(
      server,
      'trucks',
    );
    await saveVersion(server, owner, deck);
    await editDeck(doc => deleteSlide(doc, slideIds[0]));
    const version = await saveVersion(server, owner, deck);

    const { body } = await owner
      .get(`/items/${deck.id}/versions/${version.id}`)
      .expect(200);

    expect(body).toMatchObject({
      deletionCount: 1,
      content: { slides: [{ id: slideIds[0], change: 'deleted' }] },
    });
  });
});
