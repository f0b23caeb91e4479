import { expect, test } from '../support/fixtures';
import { blockServer } from '../support/offline';

test('an unreachable server is named after the retries, with a Retry button', async ({
  page,
}) => {
  const unblockServer = await blockServer(page);

  await page.goto('');

  await expect(
    page.getByRole('heading', { name: 'Server unreachable' }),
  ).toBeVisible({ timeout: 30_000 });
  unblockServer();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Welcome to Sheaf')).toBeVisible();
});
