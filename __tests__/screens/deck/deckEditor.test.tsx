import { screen, waitFor } from '@testing-library/react-native';
import { fromByteArray, toByteArray } from 'base64-js';
import * as Y from 'yjs';
import { insertSlides } from '#content/deck/slide-edits';
import { readSlides } from '#content/deck/slides';
import { createDocumentState } from '#content/document/write-blocks';
import { createDocFromState } from '#content/yjs-state';
import { pressButton, renderOpenItem } from '../../support/renderApp';
import { createTestItem } from '../../support/testData';

const SOURCE = createTestItem({
  id: '0f0e0d0c-0b0a-4908-8706-050403020100',
  title: 'Notes',
});

/** Opens a deck of paragraphs whose ids are their texts. Returns a reader of the server's copy. */
async function openDeck(blockIdLists) {
  const deck = createTestItem({ type: 'deck', title: 'Review' });
  const deckDoc = new Y.Doc();
  insertSlides(
    deckDoc,
    blockIdLists.map(blockIds =>
      blockIds.map(blockId => ({ itemId: SOURCE.id, blockId })),
    ),
  );
  const sourceDoc = createDocFromState(
    createDocumentState(
      ['Trucks', 'Racks', 'Permits'].map(text => ({
        type: 'paragraph',
        id: text,
        inlines: [{ type: 'text', text, marks: {} }],
      })),
    ),
  );
  await renderOpenItem({
    item: deck,
    routes: { [`GET /items/${SOURCE.id}`]: SOURCE },
    events: {
      join: ({ itemId }) => {
        const doc = itemId === deck.id ? deckDoc : sourceDoc;
        return {
          update: fromByteArray(Y.encodeStateAsUpdate(doc)),
          stateVector: fromByteArray(Y.encodeStateVector(doc)),
        };
      },
      'crdt:update': ({ update }) =>
        Y.applyUpdate(deckDoc, toByteArray(update)),
    },
  });
  await screen.findByText('Trucks');
  return () =>
    readSlides(deckDoc).map(slide =>
      slide.links.map(link => link.source.blockId),
    );
}

async function runMenuAction(menuName, actionName) {
  await pressButton(menuName);
  await pressButton(actionName, 'menuitem');
}

describe('the deck editor', () => {
  it('brings a deleted slide back with Undo', async () => {
    const listBlockIds = await openDeck([['Trucks'], ['Racks']]);
    await runMenuAction('Actions for slide 1', 'Delete slide');
    await waitFor(() => expect(listBlockIds()).toEqual([['Racks']]));

    await pressButton('Undo');

    await waitFor(() =>
      expect(listBlockIds()).toEqual([['Trucks'], ['Racks']]),
    );
  });

  it('presents the slides in order', async () => {
    await openDeck([['Trucks'], ['Racks']]);
    await pressButton('Present');
    await screen.findByText('1 / 2');

    await pressButton('Next slide');

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
    expect(screen.getByText('Racks')).toBeOnTheScreen();
  });

  it('relinks a block without moving it', async () => {
    const listBlockIds = await openDeck([['Trucks', 'Racks']]);
    await runMenuAction('Actions for slide 1', 'Edit blocks');
    await runMenuAction('Actions for Trucks', 'Link another block');

    await pressButton(/Permits/, 'radio');
    await pressButton('Use this block');

    await waitFor(() => expect(listBlockIds()).toEqual([['Permits', 'Racks']]));
  });
});
