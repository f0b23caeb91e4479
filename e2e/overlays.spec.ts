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
