import { screen, waitFor } from '@testing-library/react-native';
import {
  enterAirplaneMode,
  getPageText,
  waitForEditor,
  leaveAirplaneMode,
  OFFLINE_BANNER,
  readStoredText,
  relaunchApp,
  renderOpenDocument,
  returnToForeground,
  setDeviceNetwork,
  typeInPage,
  waitForServerText,
} from '../../support/offline';
import {
  pressButton,
  renderApp,
  renderSignedInApp,
  submitSignInCode,
  typeInto,
} from '../../support/renderApp';
import {
  createTestItem,
  TEST_TEAMMATE,
  TEST_USER,
} from '../../support/testData';

const ITEM = createTestItem();

/** Types offline, then lets the session expire and goes to the sign-in screen. */
async function expireSessionWithUnsyncedText() {
  const app = await renderOpenDocument();
  await enterAirplaneMode(app.backend);
  typeInPage(app.page, 'Pier 9');
  const refuseToken = (socket, next) =>
    next(
      socket.handshake.auth.token === 'test-token'
        ? Object.assign(new Error(), { data: { code: 'unauthenticated' } })
        : undefined,
    );
  app.backend.sockets.use(refuseToken);
  leaveAirplaneMode(app.backend);
  await pressButton('Sign in again');
  return app;
}

describe('Connection problem', () => {
  it('says "No network" when nothing is cached, and recovers on Retry', async () => {
    const { backend, services } = await renderApp();
    setDeviceNetwork(false);
    backend.setMode('down');
    relaunchApp(services);
    await screen.findByRole('heading', { name: 'No network' });

    backend.setMode('normal');
    await pressButton('Retry');

    expect(await screen.findByText('Welcome to Sheaf')).toBeOnTheScreen();
  });

  it('says "Server unreachable" after the retries, and can keep working offline', async () => {
    const { backend, services } = await renderOpenDocument();
    backend.setMode('down');
    relaunchApp(services);
    await screen.findByRole(
      'heading',
      { name: 'Server unreachable' },
      { timeout: 30_000 },
    );

    await pressButton('Keep working offline');

    expect(await screen.findByText(ITEM.title)).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('says "Session expired" after a 401, also over an open editor', async () => {
    const { backend } = await renderOpenDocument();

    backend.setMode('401');
    returnToForeground();

    expect(
      await screen.findByRole('heading', { name: 'Session expired' }),
    ).toBeOnTheScreen();
  });

  it('says "Account refused" after a 403 on sign-in', async () => {
    const { backend } = await renderApp();
    backend.setMode('403');

    await submitSignInCode();

    expect(
      await screen.findByRole('heading', { name: 'Account refused' }),
    ).toBeOnTheScreen();
  });
});

describe('unsynced work of an expired session', () => {
  it('syncs when its user signs in again', async () => {
    const { backend } = await expireSessionWithUnsyncedText();
    backend.routes['POST /auth/verify'] = {
      token: 'new-token',
      user: TEST_USER,
    };

    await submitSignInCode();

    await waitForServerText(backend, ITEM.id, 'Pier 9');
  });

  it('does not reach another account', async () => {
    const { backend, page } = await expireSessionWithUnsyncedText();
    page.props = undefined;
    const user = { ...TEST_USER, ...TEST_TEAMMATE };
    Object.assign(backend.routes, {
      'POST /auth/verify': { token: 'new-token', user },
      'GET /users/me': user,
    });

    await submitSignInCode();
    await pressButton(/members/);
    await pressButton(new RegExp(ITEM.title));
    await waitForEditor(page);

    expect(getPageText(page)).toBe('');
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});

it('repeats a sign-in request that got no answer', async () => {
  const { backend } = await renderApp();
  await typeInto('E-mail', TEST_USER.email);
  backend.setMode('down');
  const fetchSpy = jest.spyOn(global, 'fetch');

  await pressButton('E-mail me a code');
  await waitFor(() =>
    expect(fetchSpy.mock.calls.map(([request]) => request.url)).toContain(
      `${backend.serverUrl}/health`,
    ),
  );
  backend.setMode('normal');

  expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
  fetchSpy.mockRestore();
});

it('refreshes the stored user on returning to the foreground', async () => {
  const { backend, services } = await renderSignedInApp();
  backend.routes['GET /users/me'] = { ...TEST_USER, displayName: 'Maya Lin' };

  returnToForeground();

  await waitFor(async () =>
    expect(await services.storage.getItem('device')).toContain('Maya Lin'),
  );
});

it('asks for an update, and sends no queued edit, when the server has a newer schema', async () => {
  const { backend, page } = await renderOpenDocument();
  await enterAirplaneMode(backend);
  typeInPage(page, 'Pier 9');
  backend.sockets.use((_socket, next) =>
    next(Object.assign(new Error(), { data: { code: 'update_required' } })),
  );

  leaveAirplaneMode(backend);

  expect(await screen.findByText('Update Sheaf')).toBeOnTheScreen();
  expect(backend.content.getDoc(ITEM.id).getText('text').toJSON()).toBe('');
});

it('deletes the user’s stored data at sign-out', async () => {
  const { services } = await renderSignedInApp();
  await screen.findByText('Create your first document');
  expect(await readStoredText(services)).toContain(`v1/${TEST_USER.id}`);

  await pressButton('Workspace', 'tab');
  await pressButton('Sign out');

  await waitFor(async () =>
    expect(await readStoredText(services)).not.toContain(TEST_USER.id),
  );
});
