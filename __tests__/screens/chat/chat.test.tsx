import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestMessage, TEST_ROOM } from '../../support/chatData';
import {
  pressButton,
  renderSignedInApp,
  typeInto,
} from '../../support/renderApp';
import { createPage } from '../../support/testBackend';
import { TEST_TEAMMATE, TEST_USER } from '../../support/testData';

async function openChatList({
  room = {},
  messages = [],
  routes = {},
  events = {},
} = {}) {
  const result = await renderSignedInApp({
    routes: {
      'GET /rooms': createPage([
        { ...TEST_ROOM, lastSequence: messages.length, ...room },
      ]),
      [`GET /rooms/${TEST_ROOM.id}/messages`]: {
        ...createPage(messages),
        lastSequence: messages.length,
      },
      ...routes,
    },
    events,
  });
  await pressButton(/Chat/, 'tab');
  return result;
}

async function openRoom(options?) {
  const result = await openChatList(options);
  await pressButton(/^general/);
  return result;
}

function acceptMessage({ clientId, body }) {
  return {
    message: createTestMessage(1, { clientId, body, authorId: TEST_USER.id }),
  };
}

describe('the chat list', () => {
  it('clears an unread count when another device reads the room', async () => {
    const { backend } = await openChatList({ room: { unreadCount: 3 } });
    await screen.findByRole('button', { name: /^general, 3 unread/ });
    await waitFor(() => expect(backend.sockets.sockets.sockets.size).toBe(1));

    backend.routes['GET /rooms'] = createPage([TEST_ROOM]);
    backend.sockets.emit('invalidate', { queryKey: ['rooms'] });

    await screen.findByRole('button', { name: 'general, No messages yet' });
    expect(screen.queryByText('3')).toBeNull();
  });
});

describe('a chat room', () => {
  it('has no composer when the other member of a DM has left', async () => {
    await openChatList({
      room: { kind: 'dm', name: null, memberIds: [TEST_USER.id, 'removed'] },
    });

    await pressButton(/^Former member/);

    await screen.findByText(/has left the workspace/);
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  it('retries a refused message with the same clientId and its typed mention', async () => {
    const sendMessage = jest.fn(acceptMessage).mockReturnValueOnce({
      error: { code: 'not_found', message: 'room not found' },
    });
    await openRoom({ events: { 'chat:send': sendMessage } });
    await typeInto('Message #general', '@Sam check this');
    await pressButton('Send');

    await pressButton('Not sent. Tap to retry.');

    await waitFor(() =>
      expect(screen.queryByText(/Pending|Not sent/)).toBeNull(),
    );
    const [[firstRequest], [secondRequest]] = sendMessage.mock.calls;
    expect(firstRequest.body).toBe(`<@${TEST_TEAMMATE.id}> check this`);
    expect(secondRequest).toEqual(firstRequest);
  });

  it('keeps a message that is too long in the composer', async () => {
    await openRoom();

    await typeInto('Message #general', 'a'.repeat(4001));

    expect(
      screen.getByText('Messages can be up to 4,000 characters.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('edits an own message without losing the draft', async () => {
    const message = createTestMessage(1, {
      authorId: TEST_USER.id,
      body: 'Six trucks',
    });
    await openRoom({
      messages: [message],
      routes: {
        [`PATCH /messages/${message.id}`]: ({ body }) => ({
          ...message,
          ...body,
        }),
      },
    });
    await typeInto('Message #general', 'Unfinished');
    fireEvent.press(await screen.findByText('Six trucks'));
    await pressButton('Edit');

    await typeInto('Edit message', 'Eight trucks');
    await pressButton('Save');

    expect(await screen.findByLabelText('Message #general')).toHaveDisplayValue(
      'Unfinished',
    );
    expect(await screen.findByText('Eight trucks')).toBeOnTheScreen();
  });
});
