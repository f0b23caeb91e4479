import { expect, test } from '../support/fixtures';
import { signInThroughScreens } from '../support/signIn';

test('a new workspace shows the first-document prompt and no items', async ({
  page,
  backend,
  createUser,
}) => {
  const { user } = await createUser('Maya Chen');
  await signInThroughScreens(page, backend, user.email);

  await page.getByRole('button', { name: 'Create workspace' }).click();
  await page.getByLabel('Workspace name').fill('Ops');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Create your first document')).toBeVisible();
  await expect(page.getByText('Recent')).toBeHidden();
});
