import { postMessage } from '../../dev/seed/chatRequests';
import { createAgent } from '../../dev/seed/seedAgents';
import { createDocument, listBlocks } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { editBlocks } from '../support/history';
import { clickButton } from '../support/home';
import { captureScreen } from '../support/screenshots';
import { captureWithText } from '../support/states';

test('the agents of the demo workspace', async ({ demo, openApp }) => {
  const page = await openApp(demo.maya, 'workspace/agents');
  await page.getByText('Stock Watch').waitFor();
  await captureScreen(page, 'agents');
  await page.getByRole('button', { name: /^Stock Watch/ }).click();
  await page.getByText('Edit a sheet').waitFor();
  await captureScreen(page, 'agents-activity');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Add agent' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Route Planner');
  await page
    .getByRole('checkbox', { name: 'Warehouse move', exact: true })
    .click();
  await captureScreen(page, 'agents-add');
  await page.getByRole('button', { name: 'Create token' }).click();
  await page.getByText('Route Planner is ready').waitFor();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'agents-token');
  await page.getByRole('button', { name: 'I’ve saved the token' }).click();

  await page.getByRole('button', { name: 'Options for Stock Watch' }).click();
  await page.getByRole('menuitem', { name: 'Revoke' }).click();
  await captureWithText(page, 'It loses access', 'agents-revoke');
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await page.getByText('Revoked just now').waitFor();
  await captureScreen(page, 'agents-revoked');
});

test('tasks, review and the empty states', async ({
  backend,
  team: { maya, workspaceId },
  openApp,
}) => {
  const page = await openApp(maya, 'workspace/agents');
  await page.getByText('No agents yet').waitFor();
  await captureScreen(page, 'agents-empty');
  await clickButton(page, 'Add agent');
  await clickButton(page, 'Create token');
  await captureWithText(page, 'Choose at least one', 'agents-add-invalid');

  const ledger = await createAgent(backend.server.url, maya, {
    workspaceId,
    name: 'Ledger',
    scope: 'workspace',
    access: 'write',
  });
  await page.goto(`workspace/agents/${ledger.id}`);
  await captureWithText(page, 'No activity yet', 'agents-activity-empty');
  const { item } = await createDocument(
    maya,
    workspaceId,
    'We leave Pier 9 on February 13.\n\nOrders pause for 72 hours.',
  );
  const replaceText = async (session, oldText, newText) => {
    const block = (await listBlocks(session, item.id)).find(({ markdown }) =>
      markdown.includes(oldText),
    );
    await editBlocks(session, item.id, [
      {
        type: 'replace',
        blockId: block.id,
        expectedHash: block.hash,
        markdown: block.markdown.replace(oldText, newText),
      },
    ]);
  };
  await postMessage(maya, item.id, `<@${ledger.id}> update the dates`);
  await page.goto(`items/${item.id}`);
  await page.getByRole('button', { name: 'Chat', exact: true }).click();
  await page.getByText('Waiting for Ledger…').waitFor();
  await replaceText(ledger, '13', '20');
  await replaceText(ledger, '72', '48');
  await captureScreen(page, 'agents-task');

  await replaceText(maya, '48', '36');
  await page.goto(`items/${item.id}/history`);
  await page.getByRole('button', { name: /its 2 edits/ }).click();
  await page.getByText('in 2 edits').waitFor();
  await captureScreen(page, 'agents-review');
  await page.getByRole('button', { name: 'Undo this edit' }).click();
  await page.getByText('Partly undone').waitFor();
  await captureScreen(page, 'agents-review-conflict');
});
