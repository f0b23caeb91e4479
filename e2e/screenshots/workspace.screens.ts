import { expect, test } from '../support/fixtures';
import {
  chooseCreateAction,
  chooseRowAction,
  clickButton,
  createItems,
  openRowMenu,
} from '../support/home';
import { addVirtualAuthenticator } from '../support/passkeys';
import { captureScreen } from '../support/screenshots';
import {
  captureWithText,
  chooseMenuAction,
  closeSheet,
} from '../support/states';

test('Home, folders and the trash', async ({ demo, openApp }) => {
  const page = await openApp(demo.maya);
  await captureWithText(page, 'Show all', 'home');
  await clickButton(page, 'Create');
  await captureScreen(page, 'home-create-menu');
  await page.keyboard.press('Escape');
  await clickButton(page, 'Reorder');
  await captureWithText(page, 'Done', 'favorites-reorder');
  await clickButton(page, 'Done');

  await clickButton(page, /Warehouse move 2 folders/);
  await captureWithText(page, 'Floor plans', 'folder');
  await openRowMenu(page, /^Move budget 2027 /);
  await captureScreen(page, 'folder-item-menu');
  await page.getByRole('menuitem', { name: 'Move to…' }).click();
  await captureWithText(page, 'Move here', 'move');
  await clickButton(page, 'Close');
  await chooseRowAction(page, /^Move budget 2027 /, 'Delete');
  await captureWithText(page, 'Undo', 'folder-item-deleted');
  await clickButton(page, 'Folder options');
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await captureWithText(page, 'Cancel', 'folder-delete');
  await clickButton(page, 'Cancel');
  await clickButton(page, /Floor plans/);
  await captureWithText(page, 'This folder is empty', 'folder-empty');

  await page.goto('trash');
  await captureWithText(page, '30 days left', 'trash');
  await clickButton(page, 'Restore Move budget 2027');
  await captureWithText(page, 'Trash is empty', 'trash-empty');
});

test('the Workspace tab', async ({ demo, openApp }) => {
  const page = await openApp(demo.maya, 'workspace');
  await addVirtualAuthenticator(page);
  await captureWithText(page, 'Harbor Ops', 'workspace');
  await clickButton(page, 'Workspace options');
  await page.getByRole('menuitem', { name: 'Delete workspace' }).click();
  await captureWithText(page, 'Delete workspace', 'workspace-delete');
  await clickButton(page, 'Close');
  await clickButton(page, /Appearance/);
  await captureWithText(page, 'Dark', 'appearance');
  await clickButton(page, 'Close');

  await clickButton(page, /Maya Chen/);
  await captureWithText(page, 'Delete account', 'profile');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Add a photo');
  await (
    await fileChooser
  ).setFiles('android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png');
  await captureWithText(page, 'Remove photo', 'profile-photo');
  await clickButton(page, 'Delete account');
  await captureWithText(page, 'Got it', 'profile-delete-owner');
  await closeSheet(page);
  await clickButton(page, 'Back');
  await clickButton(page, /Passkey/);
  await captureWithText(page, 'No passkeys yet', 'passkeys-empty');
  await clickButton(page, 'Add a passkey');
  await captureWithText(page, 'Web browser', 'passkeys');
  await page.goto('workspace/members');
  await captureWithText(page, 'Sam Okafor', 'plan-members');
  await page.getByText('Guest links').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-members-invites');
  await chooseMenuAction(page, 'Options for Sam Okafor', 'Remove');
  await captureWithText(page, 'Remove member', 'plan-members-remove');

  await page.goto('workspace');
  await clickButton(page, 'Switch');
  await captureWithText(page, 'Harbor Ops', 'workspace-picker');
});

test('the upgrade prompt', async ({ team, openApp }) => {
  await createItems(team, 25);
  const ownerPage = await openApp(team.maya);
  await chooseCreateAction(ownerPage, 'New doc');
  await captureWithText(ownerPage, 'Restore purchase', 'upgrade');
  await ownerPage.goto('?billing=unavailable');
  await chooseCreateAction(ownerPage, 'New doc');
  await captureWithText(ownerPage, /whoever runs/, 'upgrade-no-store');

  const memberPage = await openApp(team.sam);
  await chooseCreateAction(memberPage, 'New doc');
  await captureWithText(memberPage, 'Got it', 'upgrade-member');
});

test('the Business plan', async ({ team, openApp }) => {
  const page = await openApp(team.maya, 'workspace/members');
  await chooseMenuAction(page, 'Options for Sam Okafor', 'Make admin');
  await clickButton(page, 'Upgrade to Business');
  await expect(page.getByRole('dialog')).toBeHidden();
  await chooseMenuAction(page, 'Options for Sam Okafor', 'Make admin');
  await captureWithText(page, /^Admin$/, 'plan-members-business');
  await clickButton(page, /Guest links/);
  await captureWithText(page, /^Off$/, 'plan-guest-links');
});
