import { createThread } from '../dev/seed/seedComments';
import { unwrapResponse } from '../src/api/unwrapResponse';
import {
  createPlanDocument,
  deleteFirstBlock,
  getCommentsPanel,
  sendComment,
} from './support/comments';
import { getDocumentText } from './support/editor';
import { expect, test } from './support/fixtures';
import { joinWorkspace } from '../dev/seed/apiSession';

test('two members comment on a selection, reply and react', async ({
  team,
  openApp,
}) => {
  const item = await createPlanDocument(team.maya, team.workspaceId);
  const mayaPage = await openApp(team.maya, `items/${item.id}`);
  const samPage = await openApp(team.sam, `items/${item.id}`);
  const [mayaPanel, samPanel] = [mayaPage, samPage].map(getCommentsPanel);

  await getDocumentText(mayaPage)
    .getByText('Orders pause')
    .click({ clickCount: 3 });
  await mayaPage.getByRole('button', { name: 'Add comment' }).click();
  await sendComment(mayaPage, 'Add a comment', '<b>One</b> day?');

  await samPage.getByRole('button', { name: 'Comments, 1 open' }).click();
  await samPanel
    .getByRole('button', { name: /Orders pause for 48 hours/ })
    .click();
  await expect(samPanel.getByText('<b>One</b> day?')).toBeVisible();
  await sendComment(samPage, 'Reply', 'Yes, if we count early.');

  const reply = mayaPanel
    .getByRole('article')
    .filter({ hasText: 'Yes, if we count early.' });
  await reply.getByRole('button', { name: 'Comment actions' }).click();
  await mayaPage.getByRole('button', { name: 'React with 👍' }).click();
  await expect(
    samPanel.getByRole('button', { name: '👍 1 reaction' }),
  ).toBeVisible();

  await samPanel.getByRole('button', { name: 'Resolve' }).click();
  await expect(mayaPanel.getByRole('button', { name: 'Reopen' })).toBeVisible();
});

test('a notification opens a thread whose block was deleted, with its quote', async ({
  team,
  openApp,
}) => {
  const item = await createPlanDocument(team.maya, team.workspaceId);
  await createThread(
    team.maya,
    item,
    `<@${team.sam.user.id}> check this`,
    'Orders pause',
  );
  await deleteFirstBlock(team.maya, item.id);
  const page = await openApp(team.sam);

  await page.getByRole('tab', { name: 'Inbox' }).click();
  await page.getByRole('button', { name: /Maya mentioned you/ }).click();

  await expect(getCommentsPanel(page).getByText('Orders pause')).toBeVisible();
  await expect(getCommentsPanel(page).getByText('Detached')).toBeVisible();
});

test('a tapped push opens its thread in another workspace', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.sam);
  const { id: workspaceId } = await unwrapResponse(
    team.maya.api.POST('/workspaces', { body: { name: 'Sales' } }),
  );
  await joinWorkspace(team.maya, workspaceId, team.sam);
  const item = await createPlanDocument(team.maya, workspaceId);
  await createThread(team.maya, item, `<@${team.sam.user.id}> check this`);
  const {
    data: [target],
  } = await unwrapResponse(
    team.sam.api.GET('/inbox', { params: { query: { workspaceId } } }),
  );
  const message = {
    title: 'Maya mentioned you',
    body: '',
    userId: target.userId,
    notificationId: target.id,
    target,
  };

  await page.evaluate(event => window.fakePush.emitEvent(event), {
    message,
    isTapped: true,
  });

  await expect(getCommentsPanel(page).getByText('check this')).toBeVisible();
});
