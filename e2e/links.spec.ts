import { unwrapResponse } from '../src/api/unwrapResponse';
import { getEditorFrame } from './support/editor';
import { createItem, expect, test } from './support/fixtures';
import { getWorkspaceRow, requestCode } from './support/signIn';

test('a link to an item opens it after sign-in', async ({
  page,
  backend,
  team,
}) => {
  const item = await createItem(team.maya, team.workspaceId);
  const { email } = team.sam.user;

  await page.goto(`items/${item.id}`);
  await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill(backend.codes.get(email));
  await getWorkspaceRow(page).click();

  await expect(getEditorFrame(page).getByLabel('Title')).toHaveValue(
    item.title,
  );
});

test('an invitation link leads a member of another workspace into the new one', async ({
  team,
  createUser,
  openApp,
}) => {
  const owner = await createUser('Priya Nair');
  const { id } = await unwrapResponse(
    owner.api.POST('/workspaces', { body: { name: 'Food Bank' } }),
  );
  const { code } = await unwrapResponse(
    owner.api.POST('/workspaces/{id}/invites', { params: { path: { id } } }),
  );
  const page = await openApp(team.sam, `join/${code}`);

  await page.getByRole('button', { name: 'Join workspace' }).click();
  await page.getByRole('tab', { name: 'Workspace' }).click();

  await expect(page.getByText('Food Bank')).toBeVisible();
});
