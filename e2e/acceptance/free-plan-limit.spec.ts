import { unwrapResponse } from '../../src/api/unwrapResponse';
import { expect, test } from '../support/fixtures';
import { chooseCreateAction, clickButton, createItems } from '../support/home';

test('the 26th item shows the upgrade prompt and is created only after an upgrade', async ({
  team,
  openApp,
}) => {
  const countItems = async () => {
    const usage = await unwrapResponse(
      team.maya.api.GET('/workspaces/{id}/usage', {
        params: { path: { id: team.workspaceId } },
      }),
    );
    return usage.itemCount;
  };
  await createItems(team, 25);
  const page = await openApp(team.maya);

  await chooseCreateAction(page, 'New doc');

  await expect(page.getByText('You’ve used all 25 items')).toBeVisible();
  expect(await countItems()).toBe(25);

  await clickButton(page, 'Upgrade to Pro');
  await expect(page.getByText('Ops is on the Pro plan.')).toBeVisible();
  await chooseCreateAction(page, 'New doc');

  await expect.poll(countItems).toBe(26);
});
