import { WHOLE_GRID } from '../formula/address.ts';
import { MAX_TAB_COUNT } from '../limits.ts';
import { nameSchema } from '../text.ts';
import { clearRange } from './cell-edits.ts';
import { createRandomId } from './random-id.ts';
import { assertWithinLimit, SheetEditError } from './sheet-edit-error.ts';
import type { SheetModel } from './sheet-model.ts';
import { readTabOrder } from './stored-tabs.ts';

/** Appends a tab and returns its id. */
export function addTab(
  model: SheetModel,
  name = createDefaultName(model),
): string {
  const tabs = model.listTabs();
  assertWithinLimit(tabs.length < MAX_TAB_COUNT, 'MAX_TAB_COUNT');
  const tabId = createRandomId();
  const tab = {
    name: parseTabName(model, tabId, name),
    order: Math.max(...tabs.map(({ id }) => readTabOrder(model.tabs, id))) + 1,
  };
  model.editStructure(() => {
    // The first tab is shown despite its deletion while no other remains; this keeps it.
    model.deletedTabs.delete(tabs[0].id);
    model.tabs.set(tabId, tab);
  });
  return tabId;
}

export function renameTab(
  model: SheetModel,
  tabId: string,
  name: string,
): void {
  model.assertTabExists(tabId);
  const tab = {
    name: parseTabName(model, tabId, name),
    order: readTabOrder(model.tabs, tabId),
  };
  model.editStructure(() => {
    model.deletedTabs.delete(tabId);
    model.tabs.set(tabId, tab);
  });
}

export function deleteTab(model: SheetModel, tabId: string): void {
  model.assertTabExists(tabId);
  if (model.listTabs().length === 1) {
    throw new SheetEditError('A sheet needs at least one tab.');
  }
  model.editStructure(() => {
    clearRange(model, tabId, WHOLE_GRID);
    model.deletedTabs.set(tabId, true);
  });
}

function parseTabName(model: SheetModel, tabId: string, text: string): string {
  const result = nameSchema.safeParse(text);
  if (!result.success) {
    throw new SheetEditError(result.error.issues[0].message);
  }
  const existingTab = model.findTabByName(result.data);
  if (existingTab && existingTab.id !== tabId) {
    throw new SheetEditError(
      `There’s already a tab named “${existingTab.name}”.`,
    );
  }
  return result.data;
}

function createDefaultName(model: SheetModel): string {
  let number = model.listTabs().length + 1;
  while (model.findTabByName(`Sheet ${number}`)) {
    number++;
  }
  return `Sheet ${number}`;
}
