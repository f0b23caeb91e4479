import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTestMessage, TEST_ROOM } from '../support/chatData';
import { receiveLink } from '../support/links';
import { relaunchApp } from '../support/offline';
import {
  pressButton,
  renderApp,
  renderSignedInApp,
  submitSignInCode,
} from '../support/renderApp';
import { createPage } from '../support/testBackend';

const ROOM_PATH = `app/rooms/${TEST_ROOM.id}`;
const ROUTES = {
  'GET /rooms': createPage([TEST_ROOM]),
  [`GET /rooms/${TEST_ROOM.id}/messages`]: {
    ...createPage([]),
    lastSequence: 0,
  },
};

const findComposer = () => screen.findByLabelText('Message #general');

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.openURL.mockResolvedValue(true);
});

describe('a link on a phone', () => {
  it('opens its screen in the running app', async () => {
    const { services } = await renderSignedInApp({ routes: ROUTES });

    await receiveLink(`${services.serverUrl}/${ROOM_PATH}`);

    expect(await findComposer()).toBeOnTheScreen();
  });

  it('opens its screen after sign-in', async () => {
    Linking.getInitialURL.mockResolvedValue(`sheaf://${ROOM_PATH}`);
    await renderApp({ routes: ROUTES });

    await submitSignInCode();
    await pressButton(/members/);

    expect(await findComposer()).toBeOnTheScreen();
  });

  it('opens its screen above Home from a cold start', async () => {
    const { services } = await renderSignedInApp({ routes: ROUTES });
    Linking.getInitialURL.mockResolvedValue(`sheaf://${ROOM_PATH}`);

    relaunchApp(services);

    await findComposer();
    expect(
      screen.getByLabelText('Home', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('fills in the code of an invitation', async () => {
    await renderSignedInApp();

    await receiveLink('sheaf://app/join/ABCD-2345');

    expect(await screen.findByDisplayValue('ABCD-2345')).toBeOnTheScreen();
  });

  it('stays in the app when a message links to an item', async () => {
    const { backend, services } = await renderSignedInApp({ routes: ROUTES });
    const body = `${services.serverUrl}/app/items/item-1`;
    await receiveLink(`sheaf://${ROOM_PATH}`);
    await screen.findByText('No messages yet');
    await waitFor(() => expect(backend.sockets.sockets.sockets.size).toBe(1));
    backend.sockets.emit('chat:new', createTestMessage(1, { body }));

    await pressButton(body, 'link');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'sheaf://app/items/item-1',
    );
  });
});
