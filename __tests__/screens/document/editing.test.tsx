import { act, screen, waitFor } from '@testing-library/react-native';
import { renderOpenDocument, returnToForeground } from '../../support/offline';
import { pressButton, typeInto } from '../../support/renderApp';
import { createErrorResponse } from '../../support/testBackend';
import { createTestItem, TEST_PARTICIPANTS } from '../../support/testData';

async function renderEditingDocument(options?) {
  const result = await renderOpenDocument(options);
  act(() => result.page.sendMessage({ type: 'focus', isFocused: true }));
  return result;
}

async function submitLink(address: string) {
  await pressButton('Insert');
  await pressButton('Link', 'menuitem');
  await typeInto('Web or e-mail address', address);
  await pressButton('Save link');
}

describe('editing a document', () => {
  it.each([
    ['example.com/dock', 'https://example.com/dock'],
    ['sam@example.com', 'mailto:sam@example.com'],
  ])('links %s as %s', async (address, expectedHref) => {
    const { page } = await renderEditingDocument();

    await submitLink(address);

    await waitFor(() =>
      expect(page.messages).toContainEqual({
        type: 'setLink',
        href: expectedHref,
      }),
    );
  });

  it('refuses a link of another scheme', async () => {
    await renderEditingDocument();

    await submitLink('data:text/html,<b>');

    expect(
      await screen.findByText('Enter a web or e-mail address.'),
    ).toBeOnTheScreen();
  });

  it('offers an item beyond the first page for a mention', async () => {
    const oldItem = { itemId: 'old', type: 'doc', title: 'Zoning permit' };
    const { page } = await renderEditingDocument({
      routes: {
        'GET /items': { data: [createTestItem()], nextCursor: 'next' },
        'GET /search': { docs: [oldItem], messages: [], people: [] },
      },
    });

    act(() => page.sendMessage({ type: 'mentionQuery', query: 'Zon' }));

    expect(await screen.findByText('Zoning permit')).toBeOnTheScreen();
  });

  it('offers to share with a mentioned member who has no access', async () => {
    const item = createTestItem({ visibility: 'restricted' });
    const { page } = await renderEditingDocument({
      item,
      routes: { [`GET /items/${item.id}/sharing`]: { userIds: [] } },
    });

    await waitFor(() => {
      page.sendMessage({
        type: 'mentionInserted',
        target: { kind: 'member', targetId: TEST_PARTICIPANTS[1].id },
      });
      expect(screen.getByText(/can’t open this yet/)).toBeOnTheScreen();
    });
  });

  it('sends no title for a mentioned item that the user cannot open', async () => {
    const { page } = await renderOpenDocument({
      routes: { 'GET /items/secret': createErrorResponse(404, 'not_found') },
    });

    act(() => page.sendMessage({ type: 'itemLabelRequest', itemId: 'secret' }));

    await waitFor(() =>
      expect(page.messages).toContainEqual({
        type: 'itemLabel',
        itemId: 'secret',
        label: 'No access',
        canOpen: false,
      }),
    );
  });
});

describe('a page that stops answering', () => {
  afterEach(() => jest.useRealTimers());

  it('is replaced after the app returns to the foreground, and shows an error if it never loads', async () => {
    await renderOpenDocument();
    jest.useFakeTimers();

    returnToForeground();
    act(() => jest.advanceTimersByTime(3000));
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(15_000));
    expect(screen.getByText('Couldn’t load the editor')).toBeOnTheScreen();
  });
});
