import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { findGeneralRoom } from '../../dev/seed/chatRequests';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import { createItem, expect, test } from '../support/fixtures';
import { clickButton } from '../support/home';
import { captureScreen } from '../support/screenshots';
import { getWorkspaceRow, signInThroughScreens } from '../support/signIn';
import {
  captureWithText,
  SERVER_ERROR,
  openLoadedScreen,
} from '../support/states';
import { waitForSavedWorkspace } from '../support/storage';

/** The screens that load their content when they open. */
async function listQueryScreens({ maya, workspaceId }) {
  const room = await findGeneralRoom(maya, workspaceId);
  return Object.entries({
    home: '',
    folder: `folders/${randomUUID()}`,
    trash: 'trash',
    'chat-list': 'chat',
    'chat-room': `rooms/${room.id}`,
    inbox: 'inbox',
    'plan-members': 'workspace/members',
    passkeys: 'passkeys',
    agents: 'workspace/agents',
    'agents-activity': `workspace/agents/${randomUUID()}`,
    'import-job': `imports/${randomUUID()}`,
  });
}

/** Every API request but those of the session and the workspace list. */
function isDataRequest({ pathname }: URL) {
  return !/^\/(app\/|auth\/|health$|users\/me$|workspaces$)/.test(pathname);
}

const REQUEST_STATES = {
  loading: {
    handleRoute: () => undefined,
    getIndicator: (page: Page) =>
      page.getByRole('progressbar', { name: 'Loading' }),
  },
  error: {
    handleRoute: route => route.fulfill(SERVER_ERROR),
    getIndicator: (page: Page) =>
      page.getByRole('button', { name: 'Try again' }),
  },
};

for (const [state, { handleRoute, getIndicator }] of Object.entries(
  REQUEST_STATES,
)) {
  test(`the ${state} states`, async ({ page, backend, team }) => {
    async function captureState(screenName: string) {
      await expect(getIndicator(page).last()).toBeVisible();
      await captureScreen(page, `${screenName}-${state}`);
    }
    // The routes precede the sign-in, so that no screen has cached content.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.route(isDataRequest, handleRoute);
    await page.route('/workspaces', handleRoute);
    await signInThroughScreens(page, backend, team.maya.user.email);
    await captureState('workspace-picker');
    await page.unroute('/workspaces');
    await page.reload();
    await getWorkspaceRow(page).click();
    await waitForSavedWorkspace(page);

    for (const [screenName, path] of await listQueryScreens(team)) {
      await page.goto(path);
      await captureState(screenName);
    }
    await page.goto('search');
    await page.getByRole('searchbox').fill('freight');
    await captureState('search');
  });
}

test('sections that fail to load', async ({ page, backend, team }) => {
  await createItem(team.sam, team.workspaceId);
  await page.route(
    ({ pathname }) =>
      /^\/(favorites|imports|items\/recent|.*\/invites)$/.test(pathname),
    route => route.fulfill(SERVER_ERROR),
  );
  await signInThroughScreens(page, backend, team.maya.user.email);
  await getWorkspaceRow(page).click();
  await waitForSavedWorkspace(page);
  await captureWithText(page, 'Couldn’t load recent', 'home-section-error');
  await page.goto('workspace/members');
  await captureWithText(page, 'Couldn’t load', 'plan-members-section-error');
  await page.goto('imports');
  await captureWithText(page, 'Couldn’t load', 'import-section-error');
});

test('offline', async ({ demo: { maya, items }, openApp }) => {
  const { folderId } = await unwrapResponse(
    maya.api.GET('/items/{id}', { params: { path: { id: items.plan.id } } }),
  );
  await maya.api.DELETE('/items/{id}', {
    params: { path: { id: items.budget.id } },
  });
  const page = await openApp(maya);
  const pathsByScreen = {
    folder: `folders/${folderId}`,
    trash: 'trash',
    'chat-list': 'chat',
    inbox: 'inbox',
    'plan-members': 'workspace/members',
    passkeys: 'passkeys',
    profile: 'profile',
    agents: 'workspace/agents',
    import: 'imports',
    workspace: 'workspace',
  };
  for (const [screenName, path] of Object.entries(pathsByScreen)) {
    await page.context().setOffline(false);
    await openLoadedScreen(page, path);
    await page.context().setOffline(true);
    await captureWithText(
      page,
      'Offline – changes will sync',
      `${screenName}-offline`,
    );
  }

  await clickButton(page, /^Agents/);
  await captureWithText(page, 'You’re offline', 'agents-offline-not-cached');
  await clickButton(page, 'Back');
  await clickButton(page, 'Switch');
  await captureWithText(page, 'Your workspaces', 'workspace-picker-offline');
  await clickButton(page, 'Create workspace');
  await page.getByLabel('Workspace name').fill('Spring Pop-up');
  await page.keyboard.press('Enter');
  await captureWithText(page, 'You’re offline', 'workspace-create-offline');
});

test('screens that a member cannot use', async ({ team, openApp }) => {
  const page = await openApp(team.sam, 'workspace');
  await captureWithText(page, 'Free plan', 'workspace-member');
  for (const [name, path, text] of [
    ['plan-members-member', 'workspace/members', 'Only for admins'],
    ['agents-member', 'workspace/agents', 'Only for admins'],
    ['import-member', 'imports', 'Only for admins'],
    ['import-job-no-access', `imports/${randomUUID()}`, 'No access'],
    ['folder-deleted', `folders/${randomUUID()}`, 'This folder was deleted'],
  ]) {
    await page.goto(path);
    await captureWithText(page, text, name);
  }
});
