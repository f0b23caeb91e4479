import { createThread } from '../../dev/seed/seedComments';
import {
  createPlanDocument,
  deleteFirstBlock,
  getCommentsPanel,
  sendComment,
} from '../support/comments';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/home';
import { captureScreen } from '../support/screenshots';
import { captureWithText } from '../support/states';

test('the inbox and comment threads', async ({ demo, openApp }) => {
  const page = await openApp(demo.maya);
  const panel = getCommentsPanel(page);
  await page.getByRole('tab', { name: 'Inbox' }).click();
  const notification = page.getByRole('button', {
    name: /sign off on the dates/,
  });
  await expect(notification).toBeVisible();
  await captureScreen(page, 'inbox');

  await notification.click();
  await panel.getByRole('button', { name: 'All comments' }).click();
  await captureScreen(page, 'comments-list');
  await panel.getByRole('button', { name: /Orders pause/ }).click();
  await captureScreen(page, 'comments-thread');

  await sendComment(page, 'Reply', 'Let’s plan for one day.');
  await expect(
    panel.getByRole('article').getByText('Let’s plan for one day.'),
  ).toBeInViewport();
  await panel
    .getByRole('article')
    .filter({ hasText: 'Maya Chen' })
    .getByRole('button', { name: 'Comment actions' })
    .click();
  await captureScreen(page, 'comments-actions');
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await captureScreen(page, 'comments-edit');
  await clickButton(page, 'Cancel editing');
  await clickButton(page, 'Resolve');
  await captureWithText(page, 'Reopen', 'comments-resolved');
});

test('empty and detached states', async ({ team, openApp }) => {
  const item = await createPlanDocument(team.maya, team.workspaceId, {
    visibility: 'restricted',
  });
  const page = await openApp(team.maya);
  const panel = getCommentsPanel(page);
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await captureScreen(page, 'inbox-empty');

  await page.goto(`items/${item.id}`);
  await page.getByRole('button', { name: 'Comments' }).click();
  await expect(page.getByText('No comments yet')).toBeVisible();
  await captureScreen(page, 'comments-empty');

  await createThread(
    team.maya,
    item,
    'Can we get it down to one day?',
    'Orders pause for 48 hours',
  );
  await deleteFirstBlock(team.maya, item.id);
  await panel.getByRole('button', { name: /Detached/ }).click();
  await sendComment(page, 'Reply', '@Sam what do you think?');
  await expect(page.getByText('Sam can’t open this yet.')).toBeVisible();
  await captureScreen(page, 'comments-detached');
});
