import { act, screen, waitFor } from '@testing-library/react-native';
import { FakePush } from '../../../dev/fakes/FakePush';
import { pressButton, renderSignedInApp } from '../../support/renderApp';
import { createErrorResponse, createPage } from '../../support/testBackend';
import {
  createTestItem,
  TEST_TEAMMATE,
  TEST_USER,
  TEST_WORKSPACE,
} from '../../support/testData';

const ITEM = createTestItem();
const MENTION = {
  id: 'notification-1',
  userId: TEST_USER.id,
  workspaceId: TEST_WORKSPACE.id,
  kind: 'mention',
  targetType: 'block',
  targetId: 'intro',
  itemId: ITEM.id,
  roomId: null,
  threadId: null,
  actorId: TEST_TEAMMATE.id,
  excerpt: `<@${TEST_USER.id}> check this`,
  itemTitle: ITEM.title,
  itemType: 'doc',
  roomName: null,
  roomKind: null,
  readAt: null,
  createdAt: ITEM.createdAt,
};

function listRequests(backend, route) {
  return backend.requests.filter(request => request.route === route);
}

async function receiveMention(backend) {
  await waitFor(() => expect(backend.sockets.sockets.sockets.size).toBe(1));
  backend.routes['GET /inbox'] = createPage([MENTION]);
  backend.sockets.emit('notify', MENTION);
}

describe('the inbox', () => {
  it('keeps its entries unread when marking them fails', async () => {
    await renderSignedInApp({
      routes: {
        'GET /inbox': createPage([MENTION]),
        'POST /inbox/read': createErrorResponse(500, 'internal_error'),
      },
    });
    await pressButton(/Inbox/, 'tab');

    await pressButton('Mark all read');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Unread')).toBeOnTheScreen();
  });
});

describe('push', () => {
  it('asks for permission after the first mention, then registers the token', async () => {
    const push = new FakePush();
    const { backend } = await renderSignedInApp({ services: { push } });
    expect(push.requestCount).toBe(0);

    await receiveMention(backend);

    await waitFor(() =>
      expect(listRequests(backend, 'PUT /push/token')[0]?.body).toEqual({
        token: push.token,
      }),
    );
  });

  it('keeps the inbox working and asks only once when permission is denied', async () => {
    const push = new FakePush('denied');
    const { backend } = await renderSignedInApp({ services: { push } });
    await receiveMention(backend);
    await waitFor(() => expect(push.requestCount).toBe(1));

    await pressButton(/Inbox/, 'tab');

    expect(await screen.findByText('“@Maya check this”')).toBeOnTheScreen();
    expect([
      push.requestCount,
      listRequests(backend, 'PUT /push/token'),
    ]).toEqual([1, []]);
  });

  it('registers the token at sign-in when the device has permission already', async () => {
    const push = new FakePush();
    await push.requestPermission();

    const { backend } = await renderSignedInApp({ services: { push } });

    await waitFor(() =>
      expect(listRequests(backend, 'PUT /push/token')).not.toEqual([]),
    );
  });

  it('ignores a tapped push for another account', async () => {
    const push = new FakePush();
    const { backend } = await renderSignedInApp({ services: { push } });
    const tapPush = (userId, notificationId) =>
      act(() =>
        push.emitEvent({
          isTapped: true,
          message: {
            title: '',
            body: '',
            userId,
            notificationId,
            target: MENTION,
          },
        }),
      );

    tapPush(TEST_TEAMMATE.id, 'foreign');
    tapPush(TEST_USER.id, 'own');

    await waitFor(() =>
      expect(
        listRequests(backend, 'POST /inbox/read').map(
          ({ body }) => body.notificationId,
        ),
      ).toEqual(['own']),
    );
  });
});
