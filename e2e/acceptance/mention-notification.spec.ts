import {
  createPlanDocument,
  getCommentsPanel,
  sendComment,
} from '../support/comments';
import { expect, test } from '../support/fixtures';

test('a mention in a comment reaches the inbox and opens its thread', async ({
  team,
  openApp,
}) => {
  const item = await createPlanDocument(team.maya, team.workspaceId);
  const samPage = await openApp(team.sam);
  await samPage.getByRole('tab', { name: 'Inbox' }).click();
  await expect(samPage.getByText('You’re all caught up')).toBeVisible();
  const mayaPage = await openApp(team.maya, `items/${item.id}`);

  await mayaPage.getByRole('button', { name: 'Comments' }).click();
  await sendComment(mayaPage, /comment/i, '@Sam check this');

  const notification = samPage.getByRole('button', {
    name: /Maya mentioned you/,
  });
  await expect(notification.getByLabel('Unread')).toBeVisible();
  await notification.click();
  await expect(getCommentsPanel(samPage).getByRole('article')).toContainText(
    '@Sam check this',
  );

  await samPage.getByRole('button', { name: 'Back' }).click();
  await expect(samPage.getByRole('heading', { name: 'Earlier' })).toBeVisible();
  await expect(notification.getByLabel('Unread')).toBeHidden();
});
