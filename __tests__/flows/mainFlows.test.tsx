import { screen, waitFor } from '@testing-library/react-native';
import { createTestMessage, TEST_ROOM } from '../support/chatData';
import {
  typeInPage,
  waitForEditor,
  waitForServerText,
} from '../support/offline';
import { pressButton, renderSignedInApp, typeInto } from '../support/renderApp';
import { createPage } from '../support/testBackend';
import { createTestItem, TEST_USER } from '../support/testData';
import { createTestEditorPage } from '../support/testServices';

describe('the main flows', () => {
  it('signs in with an e-mail code', async () => {
    const { services } = await renderSignedInApp();

    expect(
      await screen.findByText('Create your first document'),
    ).toBeOnTheScreen();
    expect(await services.tokenStore.getToken()).toBe('test-token');
  });

  it('creates a document and saves its text', async () => {
    const page = createTestEditorPage();
    const { backend } = await renderSignedInApp({
      services: { EditorHost: page.EditorHost },
    });
    let item;
    backend.routes['POST /items'] = ({ body }) => {
      item = createTestItem(body);
      backend.routes[`GET /items/${item.id}`] = item;
      return item;
    };

    await pressButton('New doc');
    await waitForEditor(page);
    typeInPage(page, 'Pier 9');

    await waitFor(() => expect(item).toBeDefined());
    await waitForServerText(backend, item.id, 'Pier 9');
    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  it('sends a message', async () => {
    const sendMessage = jest.fn(({ clientId, body }) => ({
      message: createTestMessage(1, { clientId, body, authorId: TEST_USER.id }),
    }));
    await renderSignedInApp({
      routes: {
        'GET /rooms': createPage([TEST_ROOM]),
        [`GET /rooms/${TEST_ROOM.id}/messages`]: {
          ...createPage([]),
          lastSequence: 0,
        },
      },
      events: { 'chat:send': sendMessage },
    });
    await pressButton(/Chat/, 'tab');
    await pressButton(/^general/);

    await typeInto('Message #general', 'Vans at nine');
    await pressButton('Send');

    await waitFor(() => expect(sendMessage).toHaveBeenCalledTimes(1));
    await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
    expect(screen.getByText('Vans at nine')).toBeOnTheScreen();
  });
});
