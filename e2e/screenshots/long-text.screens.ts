import { createRoom, postMessage } from '../../dev/seed/chatRequests';
import { createAgent } from '../../dev/seed/seedAgents';
import { MAX_TITLE_LENGTH } from '../../server/src/content/limits.ts';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import { getDocumentText } from '../support/editor';
import { createItem, expect, test } from '../support/fixtures';
import { clickButton } from '../support/home';
import { chooseImportFile, startImportForEveryone } from '../support/imports';
import { LONG_NAME, LONG_TITLE } from '../support/longText';
import { captureScreen } from '../support/screenshots';
import { requestCode } from '../support/signIn';
import {
  captureWithText,
  chooseMenuAction,
  closeSheet,
  openLoadedScreen,
} from '../support/states';

async function createLongContent(serverUrl, { maya, sam, workspaceId }) {
  const name = LONG_NAME;
  for (const { api } of [maya, sam]) {
    await unwrapResponse(
      api.PATCH('/users/me', { body: { displayName: name } }),
    );
  }
  await unwrapResponse(
    maya.api.PATCH('/workspaces/{id}', {
      params: { path: { id: workspaceId } },
      body: { name },
    }),
  );
  const folder = await unwrapResponse(
    maya.api.POST('/folders', { body: { workspaceId, name: LONG_TITLE } }),
  );
  const itemFields = { title: LONG_TITLE, folderId: folder.id };
  const item = await createItem(sam, workspaceId, itemFields);
  await unwrapResponse(
    maya.api.PUT('/favorites/{itemId}', {
      params: { path: { itemId: item.id } },
    }),
  );
  const { id } = await createItem(sam, workspaceId, itemFields);
  await unwrapResponse(
    sam.api.DELETE('/items/{id}', { params: { path: { id } } }),
  );
  const room = await createRoom(sam, {
    workspaceId,
    kind: 'team',
    name,
    memberIds: [maya.user.id],
  });
  await postMessage(maya, room.id, 'x'.repeat(80));
  await postMessage(
    sam,
    room.id,
    `<@${maya.user.id}> ${LONG_TITLE} ${'x'.repeat(80)}`,
    item.id,
  );
  const agent = await createAgent(serverUrl, maya, {
    workspaceId,
    name,
    access: 'write',
    scope: 'folders',
    folderIds: [folder.id],
  });
  await unwrapResponse(
    agent.api.GET('/items/{id}/blocks', { params: { path: { id: item.id } } }),
  );
  return { folder, item, room, agent };
}

test('the longest names and text', async ({ backend, team, openApp }) => {
  const { folder, item, room, agent } = await createLongContent(
    backend.server.url,
    team,
  );
  const page = await openApp(team.maya);
  await page.goto(`items/${item.id}`);
  await expect(getDocumentText(page)).toBeVisible();
  await captureScreen(page, 'document-long-text');

  const pathsByScreen = {
    home: '',
    folder: `folders/${folder.id}`,
    trash: 'trash',
    inbox: 'inbox',
    'chat-list': 'chat',
    'chat-room': `rooms/${room.id}`,
    agents: 'workspace/agents',
    'agents-activity': `workspace/agents/${agent.id}`,
    profile: 'profile',
    'plan-members': 'workspace/members',
    workspace: 'workspace',
  };
  for (const [screenName, path] of Object.entries(pathsByScreen)) {
    await openLoadedScreen(page, path);
    await captureScreen(page, `${screenName}-long-text`);
  }
  await chooseMenuAction(page, 'Workspace options', 'Delete workspace');
  await captureWithText(page, 'Every doc', 'workspace-delete-long-text');
  await closeSheet(page);

  await page.goto('search');
  await page.getByRole('searchbox').fill('Donaudampf');
  await captureWithText(page, /^Messages$/, 'search-long-text');
  await page.getByRole('searchbox').fill('z'.repeat(MAX_TITLE_LENGTH));
  await captureWithText(page, 'No results', 'search-no-results-long-text');

  await page.goto('imports');
  await chooseImportFile(page, `${LONG_TITLE}.md`, 'Dates are in.');
  await captureWithText(page, 'Who can see', 'import-upload-long-text');
  await startImportForEveryone(page);
  await captureWithText(page, 'Import report', 'import-report-long-text');

  await page.goto('workspace');
  await clickButton(page, 'Switch');
  await captureWithText(page, 'Your workspaces', 'workspace-picker-long-text');
});

test('a long e-mail address', async ({ page }) => {
  await page.goto('');
  await requestCode(
    page,
    `${'warehousing.'.repeat(4)}team@harborgoods.example`,
  );
  await captureScreen(page, 'sign-in-code-long-text');
});
