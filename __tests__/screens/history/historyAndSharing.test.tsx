import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderOpenItem } from '../../support/renderApp';
import { createErrorResponse, createPage } from '../../support/testBackend';
import {
  createTestItem,
  TEST_TEAMMATE,
  TEST_WORKSPACE,
} from '../../support/testData';

const ITEM_PATH = `/items/${createTestItem().id}`;
const SHARING = { userIds: [], guestUrl: null, canCreateGuestLink: true };
const VERSION = {
  id: 'version',
  itemId: createTestItem().id,
  kind: 'before_agent_edit',
  authorId: TEST_TEAMMATE.id,
  authorIsAgent: true,
  restoredVersionCreatedAt: null,
  createdAt: '2027-01-04T09:00:00.000Z',
  isCurrent: false,
};
const PREVIEW = {
  version: VERSION,
  previousCreatedAt: '2027-01-03T09:00:00.000Z',
  insertionCount: 1,
  deletionCount: 0,
  modificationCount: 2,
  content: {
    type: 'doc',
    blocks: [
      {
        id: 'block',
        type: 'text',
        style: 'paragraph',
        listDepth: 0,
        isQuoted: false,
        marker: { type: 'checkbox', isChecked: true },
        change: 'checked',
        spans: [
          { text: 'Book trucks', change: 'inserted' },
          { text: 'today', bold: true, change: 'formatted' },
        ],
      },
    ],
  },
};

async function openHistory() {
  await renderOpenItem({
    routes: {
      [`GET ${ITEM_PATH}/versions`]: createPage([VERSION]),
      [`GET ${ITEM_PATH}/versions/version`]: PREVIEW,
      [`POST ${ITEM_PATH}/versions/version/restore`]: createErrorResponse(
        500,
        'internal_error',
      ),
    },
  });
  await pressButton('Version history');
}

describe('version history', () => {
  it('flags the version saved before an agent’s edit', async () => {
    await openHistory();

    expect(await screen.findByText('Agent')).toBeOnTheScreen();
  });

  it('marks a ticked box and reformatted words', async () => {
    await openHistory();

    await pressButton(/saved before its edit/);

    expect(await screen.findByText('2 changed')).toBeOnTheScreen();
    expect(screen.getByText('Ticked')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reformatted: today')).toBeOnTheScreen();
  });

  it('stays on the preview and says so when a restore fails', async () => {
    await openHistory();
    await pressButton(/saved before its edit/);

    await pressButton('Restore this version');

    expect(
      await screen.findByText('Couldn’t restore. Nothing was changed.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Added: Book trucks')).toBeOnTheScreen();
  });
});

describe('the share sheet', () => {
  it('sends the item to the chosen teammates', async () => {
    const { backend } = await renderOpenItem({
      routes: { [`GET ${ITEM_PATH}/sharing`]: SHARING },
    });
    await pressButton('Share');

    await pressButton('Sam Okafor', 'checkbox');
    await pressButton('Send to 1 person');

    await waitFor(() =>
      expect(backend.requests).toContainEqual(
        expect.objectContaining({
          route: `POST ${ITEM_PATH}/shares`,
          body: { userIds: [TEST_TEAMMATE.id] },
        }),
      ),
    );
  });

  it('offers no guest link when the policy turns them off', async () => {
    await renderOpenItem({
      routes: {
        'GET /workspaces': createPage([
          { ...TEST_WORKSPACE, guestLinkPolicy: 'off' },
        ]),
        [`GET ${ITEM_PATH}/sharing`]: { ...SHARING, canCreateGuestLink: false },
      },
    });

    await pressButton('Share');

    expect(
      await screen.findByText('Your admin has turned off guest links.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});
