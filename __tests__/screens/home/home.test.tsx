import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  pressButton,
  renderSignedInApp,
  typeInto,
} from '../../support/renderApp';
import { createErrorResponse, createPage } from '../../support/testBackend';
import { createTestItem, TEST_WORKSPACE } from '../../support/testData';

const ITEM = createTestItem();
const FOLDER = {
  id: 'folder',
  workspaceId: TEST_WORKSPACE.id,
  parentId: null,
  name: 'Suppliers',
  position: 0,
  updatedAt: ITEM.updatedAt,
  folderCount: 2,
  itemCount: 5,
};

async function chooseRowAction(rowName, actionName) {
  fireEvent(
    await screen.findByRole('button', { name: rowName }),
    'longPress',
    {},
  );
  await pressButton(actionName, 'menuitem');
}

describe('Home', () => {
  it('shows three recent items until the list is expanded', async () => {
    const recentItems = [1, 2, 3, 4].map(number =>
      createTestItem({ id: `recent-${number}`, title: `Rota ${number}` }),
    );
    await renderSignedInApp({
      routes: {
        'GET /items': createPage([ITEM]),
        'GET /items/recent': createPage(recentItems),
      },
    });
    await screen.findByText(ITEM.title);
    await screen.findByText('Rota 3');
    expect(screen.queryByText('Rota 4')).toBeNull();

    await pressButton(/Show all 4/);

    expect(screen.getByText('Rota 4')).toBeOnTheScreen();
  });

  it('reverts a favorite that the server refuses', async () => {
    await renderSignedInApp({
      routes: {
        'GET /items': createPage([ITEM]),
        [`PUT /favorites/${ITEM.id}`]: createErrorResponse(404, 'not_found'),
      },
    });

    await chooseRowAction(/Move plan/, 'Add to favorites');

    await screen.findByText('That’s no longer available.');
    expect(
      await screen.findByText('Star anything to keep it here.'),
    ).toBeOnTheScreen();
  });

  it('offers another try when the favorites fail to load', async () => {
    const { backend } = await renderSignedInApp({
      routes: {
        'GET /items': createPage([ITEM]),
        'GET /favorites': createErrorResponse(500, 'internal_error'),
      },
    });
    await screen.findByText('All items');
    await screen.findByText('Couldn’t load your favorites');
    backend.routes['GET /favorites'] = createPage([ITEM]);

    await pressButton(/Couldn’t load your favorites/);

    expect(
      await screen.findByLabelText('Move plan, favorite doc'),
    ).toBeOnTheScreen();
  });

  it('says how much moves when a folder is deleted', async () => {
    await renderSignedInApp({
      routes: { 'GET /folders': createPage([FOLDER]) },
    });

    await chooseRowAction(/Suppliers/, 'Delete');

    expect(
      await screen.findByText(
        'Everything in it moves to Home: 2 folders and 5 items.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows a title that is too long at the field', async () => {
    await renderSignedInApp({ routes: { 'GET /items': createPage([ITEM]) } });
    await chooseRowAction(/Move plan/, 'Rename');

    await typeInto('Title', 'a'.repeat(201));
    await pressButton('Save');

    expect(
      await screen.findByText('Use 1 to 200 characters.'),
    ).toBeOnTheScreen();
  });

  it('moves a favorite with an accessibility action', async () => {
    const budget = createTestItem({ id: 'budget', title: 'Budget' });
    const saveOrder = jest.fn(() => ({}));
    await renderSignedInApp({
      routes: {
        'GET /items': createPage([ITEM]),
        'GET /favorites': createPage([ITEM, budget]),
        'PATCH /favorites': saveOrder,
      },
    });
    await screen.findByText('All items');
    await pressButton('Reorder');

    fireEvent(
      await screen.findByLabelText('Reorder Budget'),
      'accessibilityAction',
      { nativeEvent: { actionName: 'moveUp' } },
    );

    await waitFor(() =>
      expect(saveOrder).toHaveBeenCalledWith(
        expect.objectContaining({ body: { itemIds: [budget.id, ITEM.id] } }),
      ),
    );
  });
});

describe('a folder', () => {
  it('lists its own items', async () => {
    const contract = createTestItem({ title: 'Contract', folderId: FOLDER.id });
    await renderSignedInApp({
      routes: {
        'GET /folders': createPage([FOLDER]),
        'GET /items': ({ query }) =>
          createPage(query.folderId === FOLDER.id ? [contract] : []),
      },
    });

    await pressButton(/Suppliers/);

    expect(await screen.findByText('Contract')).toBeOnTheScreen();
  });
});

describe('Trash', () => {
  it('offers the upgrade when a restore exceeds the item limit', async () => {
    const deletedAt = new Date(Date.now() - 8.5 * 86_400_000).toISOString();
    await renderSignedInApp({
      routes: {
        'GET /items/trash': createPage([{ ...ITEM, deletedAt }]),
        [`POST /items/${ITEM.id}/restore`]: createErrorResponse(
          402,
          'item_limit_reached',
        ),
      },
    });
    await pressButton('Workspace', 'tab');
    await pressButton('Trash');
    await screen.findByText('22 days left');

    await pressButton('Restore Move plan');

    expect(
      await screen.findByText('You’ve used all 25 items'),
    ).toBeOnTheScreen();
  });
});
