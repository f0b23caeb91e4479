import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/home';
import { addVirtualAuthenticator } from '../support/passkeys';
import { signUpThroughScreens } from '../support/signIn';

test('a user signs in with the passkey alone after registering it', async ({
  page,
  backend,
}) => {
  const email = 'passkey@example.com';
  await addVirtualAuthenticator(page);
  await signUpThroughScreens(page, backend, email, 'Maya Chen');
  await clickButton(page, 'Add a passkey');
  await clickButton(page, 'Sign out');

  await clickButton(page, 'Sign in with a passkey');

  await expect(page.getByText('A place for your team')).toBeVisible();
});
