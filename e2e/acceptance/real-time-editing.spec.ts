import { getDocumentText, getEditorFrame, typeAtEnd } from '../support/editor';
import { createItem, expect, test } from '../support/fixtures';

test('a sentence reaches a teammate within 2 s, with the author’s presence', async ({
  team,
  openApp,
}) => {
  const item = await createItem(team.maya, team.workspaceId);
  const mayaPage = await openApp(team.maya, `items/${item.id}`);
  const samPage = await openApp(team.sam, `items/${item.id}`);
  await expect(getDocumentText(samPage)).toBeVisible();

  await typeAtEnd(mayaPage, 'We leave Pier 9 on February 20.');

  await expect(getDocumentText(samPage)).toHaveText(
    'We leave Pier 9 on February 20.',
    { timeout: 2000 },
  );
  await expect(
    samPage.getByRole('img', { name: 'Here now: Maya Chen' }),
  ).toBeVisible();
  await expect(
    getEditorFrame(samPage).locator('.remote-caret'),
  ).toHaveAttribute('data-name', 'Maya');
});
