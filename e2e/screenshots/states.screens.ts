import { findGeneralRoom, postMessage } from '../../dev/seed/chatRequests';
import {
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../server/src/content/limits.ts';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import { getDocumentText } from '../support/editor';
import { createItem, expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const PATHS_BY_SCREEN = {
  trash: 'trash',
  'plan-members': 'workspace/members',
  passkeys: 'passkeys',
  agents: 'workspace/agents',
  inbox: 'inbox',
};

/** Every API request but those that keep the session going. */
function isDataRequest({ pathname }: URL) {
  return !/^\/(app\/|health$|users\/me$|workspaces$)/.test(pathname);
}

function createLongText(length: number) {
  return 'Quarterly Warehousing Donaudampfschifffahrtsgesellschaft '
    .repeat(4)
    .slice(0, length)
    .trim();
}

test('loading', async ({ team, openApp }) => {
  const item = await createItem(team.sam, team.workspaceId);
  const page = await openApp(team.maya);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.route(isDataRequest, () => undefined);

  for (const [name, path] of Object.entries({
    ...PATHS_BY_SCREEN,
    history: `items/${item.id}/history`,
  })) {
    await page.goto(path);
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  }
});

test('offline', async ({ team, openApp }) => {
  const page = await openApp(team.maya);

  for (const [name, path] of Object.entries({
    ...PATHS_BY_SCREEN,
    'chat-list': 'chat',
    workspace: 'workspace',
  })) {
    await page.goto(path, { waitUntil: 'networkidle' });
    await page.context().setOffline(true);
    await expect(
      page.getByText('Offline – changes will sync').last(),
    ).toBeVisible();
    await captureScreen(page, `${name}-offline`);
    await page.context().setOffline(false);
  }
});

test('the longest names and text', async ({
  team: { maya, sam, workspaceId },
  openApp,
}) => {
  const [name, title] = [
    createLongText(MAX_NAME_LENGTH),
    createLongText(MAX_TITLE_LENGTH),
  ];
  await unwrapResponse(
    sam.api.PATCH('/users/me', { body: { displayName: name } }),
  );
  await unwrapResponse(
    maya.api.PATCH('/workspaces/{id}', {
      params: { path: { id: workspaceId } },
      body: { name },
    }),
  );
  await unwrapResponse(
    maya.api.POST('/folders', { body: { workspaceId, name: title } }),
  );
  const item = await createItem(sam, workspaceId, { title });
  await unwrapResponse(
    maya.api.PUT('/favorites/{itemId}', {
      params: { path: { itemId: item.id } },
    }),
  );
  const room = await findGeneralRoom(sam, workspaceId);
  await postMessage(
    sam,
    room.id,
    `<@${maya.user.id}> ${title} ${'x'.repeat(80)}`,
    item.id,
  );
  const page = await openApp(maya);

  const pathsByScreen = {
    home: '',
    workspace: 'workspace',
    'plan-members': 'workspace/members',
    inbox: 'inbox',
    'chat-room': `rooms/${room.id}`,
  };
  for (const [screenName, path] of Object.entries(pathsByScreen)) {
    await page.goto(path, { waitUntil: 'networkidle' });
    await captureScreen(page, `${screenName}-long-text`);
  }
  await page.goto(`items/${item.id}`);
  await expect(getDocumentText(page)).toBeVisible();
  await captureScreen(page, 'document-long-text');
});
