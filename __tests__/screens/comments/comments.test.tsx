import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderOpenItem, typeInto } from '../../support/renderApp';
import { createErrorResponse, createPage } from '../../support/testBackend';
import { createTestItem, TEST_USER } from '../../support/testData';

const ITEM = createTestItem();
const THREADS_PATH = `/items/${ITEM.id}/threads`;

describe('the comments panel', () => {
  it('keeps the text of a failed comment and repeats its id', async () => {
    const { backend } = await renderOpenItem({
      routes: {
        [`POST ${THREADS_PATH}`]: createErrorResponse(500, 'internal_error'),
      },
    });
    const listBodies = () =>
      backend.requests
        .filter(({ route }) => route === `POST ${THREADS_PATH}`)
        .map(({ body }) => body);
    await pressButton('Comments');
    await typeInto('Comment on this doc', 'One day?');
    await pressButton('Send');
    await screen.findByText(/Something went wrong/);
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled(),
    );

    await pressButton('Send');

    await waitFor(() => expect(listBodies()).toHaveLength(2));
    expect(listBodies()[1]).toEqual({
      id: listBodies()[0].id,
      body: 'One day?',
    });
  });

  it('shows the original author of an imported comment', async () => {
    const comment = {
      id: 'comment-1',
      threadId: 'thread-1',
      authorId: TEST_USER.id,
      importedAuthorName: 'Ana Ruiz',
      body: 'Approved',
      createdAt: '2024-03-01T10:00:00.000Z',
      editedAt: null,
      reactions: [],
    };
    const thread = {
      id: 'thread-1',
      itemId: ITEM.id,
      anchorBlockId: null,
      quote: '',
      range: null,
      resolved: false,
      comments: [comment],
    };
    await renderOpenItem({
      routes: { [`GET ${THREADS_PATH}`]: createPage([thread]) },
    });

    await pressButton(/^Comments/);

    expect(
      await screen.findByRole('button', { name: /Ana Ruiz/ }),
    ).toHaveTextContent(/Imported.*2024/);
  });
});
