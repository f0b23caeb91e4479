import { unwrapResponse } from '../src/api/unwrapResponse';
import { listBlocks } from './support/documents';
import { getDocumentText, typeAtEnd } from './support/editor';
import { createItem, expect, test } from './support/fixtures';
import { duplicateItem, editBlocks, listVersions } from './support/history';
import { clickButton } from './support/home';
import { chooseImportFile, startImportForEveryone } from './support/imports';

test('a restore reaches a member who is typing', async ({ team, openApp }) => {
  const source = await createItem(team.maya, team.workspaceId);
  await editBlocks(team.maya, source.id, [
    { type: 'append', markdown: 'Original.' },
  ]);
  const item = await duplicateItem(team.maya, source.id);
  const mayaPage = await openApp(team.maya, `items/${item.id}`);
  const samPage = await openApp(team.sam, `items/${item.id}`);
  await typeAtEnd(samPage, ' Mistake');
  await expect(getDocumentText(mayaPage)).toHaveText('Original. Mistake');

  await mayaPage.getByRole('button', { name: 'Version history' }).click();
  await mayaPage.getByRole('button', { name: /Maya Chen/ }).click();
  await mayaPage.getByRole('button', { name: 'Restore this version' }).click();
  await expect(getDocumentText(samPage)).toHaveText('Original.');
  await samPage.keyboard.type(' After.');

  await expect(getDocumentText(mayaPage)).toHaveText('Original. After.');
  await samPage.reload();
  await expect(getDocumentText(samPage)).toHaveText('Original. After.');
  await mayaPage.getByRole('button', { name: 'Version history' }).click();
  await mayaPage.getByRole('button', { name: /Sam Okafor/ }).click();
  await expect(mayaPage.getByLabel('Added: Mistake')).toBeVisible();
});

test('opening an imported document changes nothing, also from a week-old cache', async ({
  team,
  openApp,
}) => {
  const { maya, sam, workspaceId } = team;
  const mayaPage = await openApp(maya);
  await clickButton(mayaPage, 'Import');
  await chooseImportFile(
    mayaPage,
    'Rota.md',
    '## Monday\n\n- [ ] Open at **nine**\n\n| Door |\n| --- |\n| Front |',
  );
  await startImportForEveryone(mayaPage);
  await expect(mayaPage.getByRole('group', { name: '1 imported' })).toBeVisible(
    { timeout: 30_000 },
  );
  const {
    data: [{ id }],
  } = await unwrapResponse(
    maya.api.GET('/items', { params: { query: { workspaceId } } }),
  );
  const fetchItemState = () =>
    Promise.all([
      unwrapResponse(maya.api.GET('/items/{id}', { params: { path: { id } } })),
      listBlocks(maya, id),
      listVersions(maya, id),
    ]);
  const expectedState = await fetchItemState();
  const samPage = await openApp(sam);

  for (const dayCount of [0, 7]) {
    await samPage.clock.setSystemTime(Date.now() + dayCount * 86_400_000);
    await samPage.goto(`items/${id}`);
    await expect(getDocumentText(samPage)).toContainText('Open at nine');
    await expect(samPage.getByText('Saved', { exact: true })).toBeVisible();
    await clickButton(samPage, 'Back');
  }

  expect(await fetchItemState()).toEqual(expectedState);
});

test('a guest link shows markup as text until it is revoked', async ({
  team,
  openApp,
  page: guestPage,
}) => {
  const item = await createItem(team.maya, team.workspaceId, {
    title: 'Kent <b>lease</b>',
  });
  const mayaPage = await openApp(team.maya, `items/${item.id}`);
  await typeAtEnd(mayaPage, '<i>Sign</i> by Friday');
  await expect(mayaPage.getByText('Saved')).toBeVisible();
  await mayaPage.getByRole('button', { name: 'Done' }).click();
  await mayaPage.getByRole('button', { name: 'Share', exact: true }).click();
  await mayaPage.getByRole('switch', { name: /Guest link/ }).click();
  await mayaPage.getByRole('button', { name: 'Copy link' }).click();
  await expect(mayaPage.getByText('Link copied')).toBeVisible();

  await guestPage.goto(
    await mayaPage.evaluate(() => navigator.clipboard.readText()),
  );
  await expect(
    guestPage.getByRole('heading', { name: 'Kent <b>lease</b>' }),
  ).toBeVisible();
  await expect(guestPage.getByText('<i>Sign</i> by Friday')).toBeVisible();
  await expect(guestPage.locator('meta[name=robots]')).toHaveAttribute(
    'content',
    'noindex',
  );

  await mayaPage.getByRole('switch', { name: /Guest link/ }).click();
  await expect(
    mayaPage.getByRole('button', { name: 'Copy link' }),
  ).toBeHidden();
  await guestPage.reload();
  await expect(guestPage.getByText('This link no longer works')).toBeVisible();
});
