import { expect, type Page } from '@playwright/test';

export async function requestCode(page: Page, email: string) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
}

export async function signInThroughScreens(
  page: Page,
  { codes },
  email: string,
) {
  await page.goto('');
  await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill(codes.get(email));
}

export async function signUpThroughScreens(
  page: Page,
  backend,
  email: string,
  displayName: string,
) {
  await signInThroughScreens(page, backend, email);
  await page.getByLabel('Your name').fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Skip the code next time')).toBeVisible();
}

export function getWorkspaceRow(page: Page) {
  return page.getByRole('button', { name: /members? · / }).first();
}
