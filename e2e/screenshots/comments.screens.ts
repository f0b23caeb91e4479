import { createThread } from '../../dev/seed/seedComments';
import {
  createPlanDocument,
  deleteFirstBlock,
  getCommentsPanel,
  sendComment,
} from '../support/comments';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const SERVER_ERROR = {
  status: 500,
  json: { code: 'internal_error', message: 'Internal server error' },
};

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
});

test('empty, detached and error states', async ({ team, openApp }) => {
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

  const samPage = await openApp(team.sam);
  await samPage.route(/\/inbox\?/, route => route.fulfill(SERVER_ERROR));
  await samPage.getByRole('tab', { name: 'Inbox' }).click();
  await expect(samPage.getByText('Couldn’t load your inbox')).toBeVisible();
  await captureScreen(samPage, 'inbox-error');
});
