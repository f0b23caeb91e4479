import { screen } from '@testing-library/react-native';
import {
  pressButton,
  renderApp,
  submitSignInCode,
  typeInto,
} from '../../support/renderApp';
import { createErrorResponse } from '../../support/testBackend';
import { TEST_USER } from '../../support/testData';

async function signInAsNewUser() {
  const user = { ...TEST_USER, displayName: '' };
  await renderApp({
    routes: {
      'POST /auth/verify': { token: 'test-token', user },
      'GET /users/me': user,
    },
  });
  await submitSignInCode();
}

describe('sign-in', () => {
  it('shows an invalid address as a field error', async () => {
    await renderApp();

    await typeInto('E-mail', 'maya@');
    await pressButton('E-mail me a code');

    expect(
      await screen.findByText('Enter a valid e-mail address.'),
    ).toBeOnTheScreen();
  });

  it('shows a wrong code beside the code boxes', async () => {
    await renderApp({
      routes: {
        'POST /auth/verify': createErrorResponse(
          400,
          'validation_failed',
          'code_incorrect',
        ),
      },
    });

    await submitSignInCode();

    expect(
      await screen.findByText('That code isn’t right. Try again.'),
    ).toBeOnTheScreen();
  });

  it('asks a new user for a name', async () => {
    await signInAsNewUser();

    expect(
      await screen.findByText('What should your team call you?'),
    ).toBeOnTheScreen();
  });

  it('returns from the name step to the e-mail address', async () => {
    await signInAsNewUser();
    await screen.findByLabelText('Your name');

    await pressButton('Back');

    expect(await screen.findByText('Welcome to Sheaf')).toBeOnTheScreen();
  });

  it('keeps the name after going back from the passkey offer', async () => {
    await signInAsNewUser();
    await typeInto('Your name', 'Maya');
    await pressButton('Continue');
    await screen.findByText('Skip the code next time');

    await pressButton('Back');

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue(
      'Maya',
    );
  });

  it('sends the same code again after a server error', async () => {
    const { backend } = await renderApp({
      routes: {
        'POST /auth/verify': createErrorResponse(500, 'internal_error'),
      },
    });
    await submitSignInCode();
    await screen.findByText(/Something went wrong/);
    delete backend.routes['POST /auth/verify'];

    await pressButton('Try again');

    expect(await screen.findByText('Your workspaces')).toBeOnTheScreen();
  });

  it('points to the e-mail code when a passkey fails', async () => {
    const { services } = await renderApp();
    services.passkeys.getAssertion.mockRejectedValue(
      new Error('NoCredentials'),
    );

    await pressButton('Sign in with a passkey');

    expect(
      await screen.findByText(
        'That passkey didn’t work. Use an e-mail code instead.',
      ),
    ).toBeOnTheScreen();
  });

  it('keeps the token in the token store', async () => {
    const { services } = await renderApp();

    await submitSignInCode();
    await screen.findByText('Your workspaces');

    expect(await services.tokenStore.getToken()).toBe('test-token');
  });
});
