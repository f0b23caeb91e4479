import { expect, type Page } from '@playwright/test';
import { formatCellName } from '#content/formula/address';
import type { ApiSession } from '../../dev/seed/apiSession';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import { getDocumentText, getEditorFrame } from './editor';
import { createItem } from './fixtures';

/** Creates a sheet whose first tab holds `rows` from A1. */
export async function createSheet(
  session: ApiSession,
  workspaceId: string,
  rows: string[][],
  fields = {},
) {
  const item = await createItem(session, workspaceId, {
    type: 'sheet',
    title: 'Move budget',
    ...fields,
  });
  const cells = rows.flatMap((row, rowIndex) =>
    row.map((raw, columnIndex) => ({
      ref: formatCellName({ rowIndex, columnIndex }),
      raw,
    })),
  );
  await unwrapResponse(
    session.api.PATCH('/items/{id}/cells', {
      params: { path: { id: item.id } },
      body: { cells },
    }),
  );
  return item;
}

export function getCell(page: Page, cellName: string) {
  return page.getByRole('cell', { name: new RegExp(`^${cellName},`) });
}

export function getFormulaInput(page: Page) {
  return page.getByRole('textbox', { name: 'Value or formula' });
}

export async function confirmFormula(page: Page, text: string) {
  await getFormulaInput(page).fill(text);
  await page.getByRole('button', { name: 'Confirm' }).click();
}

export async function enterCell(page: Page, cellName: string, text: string) {
  await getCell(page, cellName).tap();
  await confirmFormula(page, text);
}

export async function dragRange(
  page: Page,
  startName: string,
  endName: string,
) {
  await getCell(page, startName).hover();
  await page.mouse.down();
  const { x, y, width, height } = await getCell(page, endName).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

export function getLiveCell(
  page: Page,
  rowOffset: number,
  columnOffset: number,
) {
  return getEditorFrame(page).locator(
    `.live-table td[data-offset="${rowOffset},${columnOffset}"]`,
  );
}

export async function openLiveTableFlow(page: Page) {
  await getDocumentText(page).click();
  await page.getByRole('button', { name: 'Insert' }).click();
  await page.getByRole('menuitem', { name: 'Live table' }).click();
}

export async function openRangePicker(page: Page, sheetTitle: string) {
  await openLiveTableFlow(page);
  await page.getByRole('button', { name: /Existing sheet/ }).click();
  await page
    .getByRole('dialog', { name: 'Choose a sheet' })
    .getByRole('button', { name: sheetTitle })
    .click();
  await expect(page.getByRole('button', { name: /^Use A1/ })).toBeInViewport();
}
