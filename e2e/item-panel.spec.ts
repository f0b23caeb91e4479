import { createItem, expect, test } from './support/fixtures';

test('the side chat’s sheet expands and closes by dragging', async ({
  team,
  openApp,
}) => {
  const item = await createItem(team.maya, team.workspaceId);
  const page = await openApp(team.maya, `items/${item.id}`);
  const panel = page.getByRole('complementary', { name: 'Chat' });
  const getHeightPercent = async () =>
    Math.round(
      (100 * (await panel.boundingBox()).height) / page.viewportSize().height,
    );
  async function dragHeaderTo(y: number) {
    await panel.getByRole('heading', { name: 'Chat' }).hover();
    await page.mouse.down();
    await page.mouse.move(40, y, { steps: 8 });
    await page.mouse.up();
  }

  await page.getByRole('button', { name: 'Chat', exact: true }).click();
  await expect.poll(getHeightPercent).toBe(58);
  await dragHeaderTo(100);
  await expect.poll(getHeightPercent).toBe(92);
  await dragHeaderTo(800);

  await expect(panel).toBeHidden();
});
