import { QueryClient } from '@tanstack/react-query';
import * as Y from 'yjs';
import { ItemCache } from '../../src/session/ItemCache';
import { createStore } from '../../src/store/store';
import { listStoredItems } from '../../src/sync/itemRecords';
import { SyncNetwork } from '../support/syncNetwork';
import { createTestItem } from '../support/testData';

const SLIDES = [{ id: 'slide', links: [] }];

let network;
let device;
let queryClient;
let itemCache;

beforeEach(() => {
  network = new SyncNetwork();
  device = network.addDevice();
  queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  const api = {
    GET: async (
      path,
      {
        params: {
          path: { id },
        },
      },
    ) => ({
      data: path.endsWith('/slides')
        ? { data: SLIDES }
        : createTestItem({ id, type: id === 'deck' ? 'deck' : 'doc' }),
    }),
  };
  const { storage, syncClient } = device;
  itemCache = new ItemCache(
    {
      api,
      queryClient,
      storage,
      syncClient,
      store: createStore(),
      signal: new AbortController().signal,
    },
    error => {
      throw error;
    },
  );
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => ++time);
});

afterEach(() => {
  jest.restoreAllMocks();
  return network.destroy();
});

function cacheOpenedItem(itemId) {
  device.syncClient.initializeItem(itemId);
  itemCache.recordOpening(itemId);
}

async function listCachedItemIds() {
  return (await listStoredItems(device.storage)).map(({ itemId }) => itemId);
}

async function open50OtherItems() {
  for (let index = 0; index < 50; index++) {
    cacheOpenedItem(`other-${index}`);
  }
  await itemCache.fillCache();
}

function addFavorite(id) {
  queryClient.setQueryData(
    ['items', 'favorites', 'workspace'],
    [createTestItem({ id })],
  );
}

it('evicts the least recently opened item beyond 50', async () => {
  cacheOpenedItem('oldest');

  await open50OtherItems();

  expect(await listCachedItemIds()).toHaveLength(50);
  expect(await listCachedItemIds()).not.toContain('oldest');
});

it('never evicts unsynced work, also that of another tab', async () => {
  cacheOpenedItem('edited');
  await device.storage.flushChanges();
  const otherTab = network.addDevice(device.asyncStorage);
  (await otherTab.openItem('edited')).doc.getText('text').insert(0, 'Pier 9');
  await otherTab.quit();

  await open50OtherItems();

  expect(await listCachedItemIds()).toContain('edited');
});

it('keeps a favorite and the sheet that it embeds', async () => {
  cacheOpenedItem('sheet');
  cacheOpenedItem('favorite');
  addFavorite('favorite');
  const replica = await device.openItem('favorite');
  const embed = new Y.XmlElement('sheetRange');
  embed.setAttribute('itemId', 'sheet');
  replica.doc.getXmlFragment('body').insert(0, [embed]);
  await network.connectDevice(device);
  itemCache.recordClosing(replica);
  device.syncClient.releaseReplica('favorite');

  await open50OtherItems();

  expect(await listCachedItemIds()).toEqual(
    expect.arrayContaining(['favorite', 'sheet']),
  );
});

it('downloads a favorite that was never opened', async () => {
  network.content.getDoc('favorite').getText('text').insert(0, 'Pier 9');
  await network.connectDevice(device);
  addFavorite('favorite');

  await Promise.all([itemCache.fillCache(), network.deliverAllRequests()]);

  await device.restart();
  expect((await device.openItem('favorite')).doc.getText('text').toJSON()).toBe(
    'Pier 9',
  );
});

it('downloads the slide snapshots of a favorite deck', async () => {
  await network.connectDevice(device);
  addFavorite('deck');

  await Promise.all([itemCache.fillCache(), network.deliverAllRequests()]);

  expect(queryClient.getQueryData(['items', 'slides', 'deck'])).toEqual(SLIDES);
});
