import { expect, type Page } from '@playwright/test';

async function readDeviceRecord(page: Page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const record = origins
    .flatMap(origin => origin.indexedDB ?? [])
    .flatMap(database => database.stores)
    .flatMap(store => store.records)
    .find(({ key }) => key === 'device');
  return record && JSON.parse(record.value);
}

/** The app saves its preferences asynchronously, and a page load aborts a write in progress. */
export function waitForSavedWorkspace(page: Page) {
  return expect
    .poll(async () => (await readDeviceRecord(page))?.preferences.workspaceId)
    .toBeTruthy();
}
