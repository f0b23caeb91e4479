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
    const initialHeightPercent = await getHeightPercent();
    const heading = await panel
      .getByRole('heading', { name: 'Chat' })
      .boundingBox();
    await page.mouse.move(heading.x, heading.y);
    await page.mouse.down();
    // A hand passes the drag threshold before it leaves the header.
    await page.mouse.move(heading.x, heading.y + 40, { steps: 8 });
    await expect.poll(getHeightPercent).toBeLessThan(initialHeightPercent);
    await page.mouse.move(heading.x, y, { steps: 8 });
    await page.mouse.up();
  }

  await page.getByRole('button', { name: 'Chat', exact: true }).click();
  await expect.poll(getHeightPercent).toBe(58);
  await dragHeaderTo(40);
  await expect.poll(getHeightPercent).toBe(92);
  await dragHeaderTo(800);

  await expect(panel).toBeHidden();
});
