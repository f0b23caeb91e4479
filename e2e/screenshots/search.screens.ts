import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('search', async ({ demo, openApp }) => {
  const page = await openApp(demo.maya, 'search');
  await expect(page.getByText('Search your workspace')).toBeVisible();
  await captureScreen(page, 'search-empty');

  await page.getByRole('searchbox').fill('freight');
  await expect(page.getByRole('group', { name: 'Docs' })).toBeVisible();
  await captureScreen(page, 'search');

  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'search-no-results');

  await page.context().setOffline(true);
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await captureScreen(page, 'search-offline');
});
