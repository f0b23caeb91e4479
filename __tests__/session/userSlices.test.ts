import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as generateUuid } from 'uuid';
import {
  persistUserSlices,
  restoreUserSlices,
} from '../../src/session/persistUserSlices';
import {
  pendingItemRemoved,
  pendingItemSaved,
} from '../../src/store/pendingItemsSlice';
import { createStore } from '../../src/store/store';
import { UserStorage } from '../../src/sync/UserStorage';
import { createTestItem } from '../support/testData';

function openTwoTabs() {
  const asyncStorage = createAsyncStorage(generateUuid());
  return [0, 1].map(() => {
    const store = createStore();
    const storage = new UserStorage(asyncStorage, 'maya');
    persistUserSlices(store, storage);
    return {
      dispatchAndStore: action => {
        store.dispatch(action);
        return storage.flushChanges();
      },
      restorePendingIds: async () => {
        await restoreUserSlices(store, storage, new AbortController().signal);
        await storage.flushChanges();
        return Object.keys(store.getState().pendingItems).sort();
      },
    };
  });
}

function createPendingItem(id) {
  return pendingItemSaved({
    operation: 'create',
    item: createTestItem({ id }),
  });
}

it('keeps the pending items of two browser tabs', async () => {
  const [firstTab, secondTab] = openTwoTabs();

  await firstTab.dispatchAndStore(createPendingItem('a'));
  await secondTab.dispatchAndStore(createPendingItem('b'));

  expect(await firstTab.restorePendingIds()).toEqual(['a', 'b']);
});

it('forgets a pending item that another tab has sent', async () => {
  const [firstTab, secondTab] = openTwoTabs();
  await firstTab.dispatchAndStore(createPendingItem('a'));
  await secondTab.restorePendingIds();

  await firstTab.dispatchAndStore(pendingItemRemoved('a'));

  expect(await secondTab.restorePendingIds()).toEqual([]);
});
