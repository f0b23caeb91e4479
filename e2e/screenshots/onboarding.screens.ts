import { typeAtEnd } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/home';
import { captureScreen } from '../support/screenshots';
import { requestCode } from '../support/signIn';
import {
  captureWithText,
  chooseMenuAction,
  SERVER_ERROR,
} from '../support/states';

test('sign-in to the first document', async ({ page, backend }) => {
  const email = 'maya@harborgoods.example';
  await page.goto('');
  await expect(page.getByText('Welcome to Sheaf')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await page.getByLabel('E-mail', { exact: true }).fill('maya@');
  await clickButton(page, 'E-mail me a code');
  await captureWithText(page, 'Enter a valid', 'sign-in-error');

  await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill('4819');
  await captureScreen(page, 'sign-in-code');
  await page.getByLabel('Six-digit code').fill('481903');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');
  await page.route('/auth/verify', route => route.fulfill(SERVER_ERROR), {
    times: 1,
  });
  await page.getByLabel('Six-digit code').fill(backend.codes.get(email));
  await captureWithText(page, 'on our side', 'sign-in-code-server-error');
  await clickButton(page, 'Try again');

  await page.getByLabel('Your name').fill('Maya Chen');
  await captureScreen(page, 'sign-in-name');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Skip the code next time')).toBeVisible();
  await captureScreen(page, 'passkey-offer');
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByText('A place for your team')).toBeVisible();
  await captureScreen(page, 'workspace-picker-empty');

  await clickButton(page, 'Join with invite code');
  await captureWithText(page, 'Join your team', 'workspace-join');
  await page.getByLabel('Invite code', { exact: true }).fill('K7QM-24XD');
  await clickButton(page, 'Join workspace');
  await captureWithText(page, 'isn’t valid', 'workspace-join-error');
  await clickButton(page, 'Back');

  await page.getByRole('button', { name: 'Create workspace' }).click();
  await page.getByLabel('Workspace name').fill('Harbor Ops');
  await captureScreen(page, 'workspace-create');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Create your first document')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await page.getByRole('button', { name: 'New doc' }).click();
  await typeAtEnd(page, 'We leave Pier 9 on February 20.');
  await captureScreen(page, 'document-new');

  await page.goto('chat');
  await chooseMenuAction(page, 'New conversation', 'New message');
  await captureWithText(page, 'Invite people', 'chat-new-message-empty');
});
