import { screen } from '@testing-library/react-native';
import {
  pressButton,
  renderApp,
  submitSignInCode,
  typeInto,
} from '../../support/renderApp';
import { createErrorResponse, createPage } from '../../support/testBackend';

async function renderEmptyPicker(routes = {}) {
  await renderApp({ routes: { 'GET /workspaces': createPage([]), ...routes } });
  await submitSignInCode();
  await screen.findByText('A place for your team');
}

describe('the workspace picker', () => {
  it('refuses a workspace name over 60 characters at the field', async () => {
    await renderEmptyPicker();

    await pressButton('Create workspace');
    await typeInto('Workspace name', 'x'.repeat(61));
    await pressButton('Create workspace');

    expect(
      await screen.findByText('Use 1 to 60 characters.'),
    ).toBeOnTheScreen();
  });

  it('says when the invited workspace is full', async () => {
    await renderEmptyPicker({
      'POST /workspaces/join': createErrorResponse(
        403,
        'forbidden',
        'member_limit_reached',
      ),
    });

    await pressButton('Join with invite code');
    await typeInto('Invite code', 'abcd-2345');
    await pressButton('Join workspace');

    expect(
      await screen.findByText('This workspace already has 50 members.'),
    ).toBeOnTheScreen();
  });
});
