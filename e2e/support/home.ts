import type { Page } from '@playwright/test';
import { createItem } from './fixtures';

export function createItems({ maya, workspaceId }, itemCount: number) {
  return Promise.all(
    Array.from({ length: itemCount }, (_value, index) =>
      createItem(maya, workspaceId, { title: `Stall rota ${index + 1}` }),
    ),
  );
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function chooseCreateAction(page: Page, name: string) {
  await clickButton(page, 'Create');
  await page.getByRole('menuitem', { name }).click();
}

export function openRowMenu(page: Page, name: RegExp) {
  return page.getByRole('button', { name }).last().click({ button: 'right' });
}

export async function chooseRowAction(
  page: Page,
  rowName: RegExp,
  actionName: string,
) {
  await openRowMenu(page, rowName);
  await page.getByRole('menuitem', { name: actionName }).click();
}
