import { act, screen, waitFor } from '@testing-library/react-native';
import { fromByteArray, toByteArray } from 'base64-js';
import * as Y from 'yjs';
import { createDocFromState } from '#content/yjs-state';
import { renderOpenItem } from '../../support/renderApp';
import { createTestItem } from '../../support/testData';
import { createTestEditorPage } from '../../support/testServices';

async function openDocument(events = {}) {
  const page = createTestEditorPage();
  const { backend } = await renderOpenItem({
    events,
    services: { EditorHost: page.EditorHost },
  });
  await waitFor(() => expect(page.props).toBeDefined());
  return { page, backend };
}

describe('the editor handshake', () => {
  it('delivers an update that arrived before the page was ready', async () => {
    const { page, backend } = await openDocument();
    const remoteDoc = new Y.Doc();
    remoteDoc.getText('text').insert(0, 'early');
    backend.sockets.emit('crdt:update', {
      itemId: createTestItem().id,
      update: fromByteArray(Y.encodeStateAsUpdate(remoteDoc)),
    });

    await waitFor(() => {
      page.sendMessage({ type: 'ready' });
      const { update } = page.messages.findLast(
        message => message.type === 'sync',
      );
      expect(
        createDocFromState(toByteArray(update)).getText('text').toJSON(),
      ).toBe('early');
    });
  });

  it('sends the content to a page that started before the content arrived', async () => {
    let answerJoin;
    const joinAnswer = new Promise(resolve => (answerJoin = resolve));
    const { page } = await openDocument({ join: () => joinAnswer });
    act(() => page.sendMessage({ type: 'ready' }));
    expect(page.messages).toEqual([]);

    answerJoin();

    await waitFor(() =>
      expect(page.messages.map(message => message.type)).toContain('sync'),
    );
  });

  it('covers the page until it has the content', async () => {
    const { page } = await openDocument();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    act(() => page.sendMessage({ type: 'loaded' }));

    expect(screen.queryByLabelText('Loading')).toBeNull();
  });
});
