import type { Page } from '@playwright/test';
import { expect } from './fixtures';
import { captureScreen } from './screenshots';

export const SERVER_ERROR = {
  status: 500,
  json: { code: 'internal_error', message: 'Internal server error' },
};

/** Captures the screen once `text` is in view. */
export async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await expect(
    page.getByText(text).filter({ visible: true }).last(),
  ).toBeInViewport();
  await captureScreen(page, name);
}

/** Resolves once the screen at `path` has no skeleton left. */
export async function openLoadedScreen(page: Page, path: string) {
  await page.goto(path, { waitUntil: 'networkidle' });
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
}

export async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function chooseMenuAction(
  page: Page,
  buttonName: string,
  actionName: string,
) {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await page.getByRole('menuitem', { name: actionName }).click();
}
