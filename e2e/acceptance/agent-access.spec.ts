import { createApiClient } from '../../dev/seed/apiClient';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import { createDocument, readMarkdown } from '../support/documents';
import { expect, test } from '../support/fixtures';

test('an agent that may read one folder cannot edit a doc in another', async ({
  backend,
  team: { maya, workspaceId },
  openApp,
}) => {
  const createFolder = (name: string) =>
    unwrapResponse(maya.api.POST('/folders', { body: { workspaceId, name } }));
  await createFolder('Folder X');
  const folderY = await createFolder('Folder Y');
  const { item } = await createDocument(maya, workspaceId, 'Book trucks', {
    folderId: folderY.id,
  });
  const page = await openApp(maya);
  await page.getByRole('tab', { name: 'Workspace' }).click();
  await page.getByRole('button', { name: 'Agents' }).click();
  await page.getByRole('button', { name: 'Add agent' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Stock Watch');
  await page.getByRole('radio', { name: 'Read only' }).click();
  await page.getByRole('checkbox', { name: 'Folder X' }).click();
  await page.getByRole('button', { name: 'Create token' }).click();
  const agentApi = createApiClient(
    backend.server.url,
    await page.getByText(/^shf_\w+$/).innerText(),
  );

  const { response } = await agentApi.POST('/items/{id}/blocks/edits', {
    params: { path: { id: item.id } },
    body: { operations: [{ type: 'append', markdown: 'Cancel the trucks' }] },
  });

  expect(response.status).toBe(403);
  expect(await readMarkdown(maya, item.id)).toBe('Book trucks');
  await page.getByRole('button', { name: 'I’ve saved the token' }).click();
  await page.getByRole('button', { name: /1 request refused/ }).click();
  await expect(
    page.getByRole('button', {
      name: /Edit a doc.*Outside its access.*Move plan.*Refused/,
    }),
  ).toBeVisible();
});
