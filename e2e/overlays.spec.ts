import { expect, test } from './support/fixtures';
import { chooseCreateAction } from './support/home';

test('a sheet cannot be scrolled out of position', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.maya);
  await chooseCreateAction(page, 'New folder');
  await expect(page.getByLabel('Folder name')).toBeFocused();

  const scrollOffset = await page
    .getByRole('dialog', { name: 'New folder' })
    .evaluate(dialog => {
      const initialTop = dialog.getBoundingClientRect().top;
      dialog.scrollIntoView();
      return initialTop - dialog.getBoundingClientRect().top;
    });

  expect(scrollOffset).toBe(0);
});

test('the keyboard focus stays in a menu and a sheet, then returns', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.maya);
  const createButton = page.getByRole('button', {
    name: 'Create',
    exact: true,
  });
  await createButton.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Menu' })).toBeFocused();

  await page.keyboard.press('ArrowUp');
  await expect(
    page.getByRole('menuitem', { name: 'New folder' }),
  ).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Folder name')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(
    page.getByRole('button', { name: 'Close', exact: true }),
  ).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(createButton).toBeFocused();
});
