import { waitFor } from '@testing-library/react-native';
import * as Y from 'yjs';
import { MAX_UPDATE_BYTES } from '#content/limits';
import { SCHEMA_VERSION } from '#content/protocol';
import { createDocFromState } from '#content/yjs-state';
import { ContentStore } from '../../dev/servers/ContentStore';
import { NewerSchemaError } from '../../src/sync/ItemLog';
import { listStoredItems } from '../../src/sync/itemRecords';
import { flushPromises, ITEM_ID, SyncNetwork } from '../support/syncNetwork';

const NOT_FOUND = { code: 'not_found', message: 'item not found' };

let network;

beforeEach(() => {
  network = new SyncNetwork();
});

afterEach(() => network.destroy());

function appendText({ doc }, text) {
  doc.getText('text').insert(doc.getText('text').length, text);
}

function getText({ doc }) {
  return doc.getText('text').toJSON();
}

function getServerText(itemId = ITEM_ID) {
  return getText({ doc: network.content.getDoc(itemId) });
}

/** A device that has `text` synchronised and has then lost its connection. */
async function openOffline(text = 'Pier 9') {
  const client = await network.openOnNewDevice();
  appendText(client.replica, text);
  await network.deliverAllRequests();
  client.device.socket.disconnect();
  return client;
}

describe('the update queue', () => {
  it('shows offline edits after a force-quit, with no connection', async () => {
    const { device, replica } = await openOffline();
    appendText(replica, ' closes');

    await device.restart();

    expect(getText(await device.openItem())).toBe('Pier 9 closes');
  });

  it('stores a keystroke as one small record', async () => {
    const { device, replica } = await openOffline('x'.repeat(100_000));
    const setMany = jest.spyOn(device.asyncStorage, 'setMany');

    appendText(replica, 'y');
    await flushPromises();

    expect(JSON.stringify(setMany.mock.calls).length).toBeLessThan(200);
    expect(setMany).toHaveBeenCalledTimes(1);
  });

  it('keeps a long queue in few records', async () => {
    const { device, replica } = await openOffline('');
    for (let index = 0; index < 1005; index++) {
      appendText(replica, 'x');
    }
    await device.restart();
    const [{ keys }] = await listStoredItems(device.storage);

    await network.connectDevice(device);

    expect(keys.length).toBeLessThan(20);
    expect(getServerText()).toBe('x'.repeat(1005));
  });

  it('delivers an offline edit that only deletes', async () => {
    const { device, replica } = await openOffline();
    const teammate = await network.openOnNewDevice();
    replica.doc.getText('text').delete(4, 2);

    await network.connectDevice(device);

    expect([getServerText(), getText(teammate.replica)]).toEqual([
      'Pier',
      'Pier',
    ]);
  });

  it('flushes the queues of closed items after a restart', async () => {
    const { device, replica } = await openOffline();
    device.syncClient.initializeItem('item-2');
    appendText(replica, ' closes');
    appendText(await device.openItem('item-2'), 'Kent');
    await device.restart();

    await network.connectDevice(device);

    expect([getServerText(), getServerText('item-2')]).toEqual([
      'Pier 9 closes',
      'Kent',
    ]);
    expect(device.syncClient.unsyncedItemIds.getValue()).toEqual([]);
  });

  it('stays unsynced until the acknowledgement arrives', async () => {
    const { device, replica } = await network.openOnNewDevice();
    appendText(replica, 'Pier 9');
    await flushPromises();

    await network.deliverRequest(device, { losesAcknowledgement: true });
    expect(replica.saveStatus.getValue()).toBe('unsynced');

    await network.connectDevice(device);
    expect([replica.saveStatus.getValue(), getServerText()]).toEqual([
      'saved',
      'Pier 9',
    ]);
  });

  it('keeps the queues of two browser tabs', async () => {
    const { device, replica } = await openOffline('');
    const otherTab = network.addDevice(device.asyncStorage);
    appendText(await otherTab.openItem(), 'a');
    appendText(replica, 'b');
    await otherTab.quit();

    await network.connectDevice(device);

    expect([...getServerText()].sort()).toEqual(['a', 'b']);
  });

  it('sends nothing when an item is only opened', async () => {
    const { device } = await openOffline();
    await device.restart();
    network.deliveredRequests.length = 0;

    await device.openItem();
    await network.connectDevice(device);

    expect(network.deliveredRequests.map(({ event }) => event)).not.toContain(
      'crdt:update',
    );
  });
});

describe('synchronisation', () => {
  it('fills a gap left by a lost broadcast', async () => {
    const author = await network.openOnNewDevice();
    const reader = await network.openOnNewDevice();

    for (const word of ['one ', 'two ', 'three']) {
      appendText(author.replica, word);
      await flushPromises();
      await network.deliverRequest(author.device, {
        losesBroadcast: word === 'two ',
      });
    }
    await waitFor(() => expect(reader.device.socket.requests).toHaveLength(1));
    await network.deliverAllRequests();

    expect(getText(reader.replica)).toBe('one two three');
  });

  it('sends acknowledged content again to a server that has lost it', async () => {
    const { device } = await openOffline();
    network.content = new ContentStore();

    await network.connectDevice(device);

    expect(getServerText()).toBe('Pier 9');
  });

  it('does not offer an uncached item for editing without the server', async () => {
    const replica = await network.addDevice().openItem();

    expect(replica.loadStatus.getValue()).toBe('failed');
  });

  it('does not load records of a newer schema', async () => {
    const device = network.addDevice();
    device.storage.setValue(`item/${ITEM_ID}/a/state`, {
      schemaVersion: SCHEMA_VERSION + 1,
      update: 'AAA=',
    });

    const replica = await device.openItem();

    expect(replica.loadStatus.getValue()).not.toBe('ready');
    expect(device.readErrors).toEqual([expect.any(NewerSchemaError)]);
  });
});

describe('a refusal', () => {
  it('of an oversized update sends nothing and does not block another item', async () => {
    const { device, replica } = await openOffline();
    device.syncClient.initializeItem('item-2');
    appendText(replica, 'x'.repeat(MAX_UPDATE_BYTES));
    appendText(await device.openItem('item-2'), 'Kent');

    await network.connectDevice(device);

    expect(replica.refusal.getValue()).toBe('tooLarge');
    expect([getServerText(), getServerText('item-2')]).toEqual([
      'Pier 9',
      'Kent',
    ]);
  });

  it('keeps unsynced content across a restart', async () => {
    const { device, replica } = await openOffline();
    appendText(replica, ' closes');
    network.refusals.set(ITEM_ID, NOT_FOUND);
    await network.connectDevice(device);

    await device.restart();
    await network.connectDevice(device);

    expect(device.syncClient.refusalPrompts.getValue().map(getText)).toEqual([
      'Pier 9 closes',
    ]);
  });

  it('ends when the item comes back', async () => {
    const { device, replica } = await openOffline();
    appendText(replica, ' closes');
    network.refusals.set(ITEM_ID, NOT_FOUND);
    await network.connectDevice(device);

    network.refusals.clear();
    device.syncClient.retryUnavailableItems();
    await network.deliverAllRequests();

    expect([replica.loadStatus.getValue(), getServerText()]).toEqual([
      'ready',
      'Pier 9 closes',
    ]);
    expect(device.syncClient.refusalPrompts.getValue()).toEqual([]);
  });

  it('resets the replica to the server’s content once the user has decided', async () => {
    const { device, replica } = await openOffline();
    appendText(replica, 'x'.repeat(MAX_UPDATE_BYTES));
    await network.connectDevice(device);

    device.syncClient.resetReplica(replica);
    await network.deliverAllRequests();

    expect(getText(await device.openItem())).toBe('Pier 9');
  });

  it('drops the cached copy when nothing is unsynced', async () => {
    const { device } = await network.openOnNewDevice();

    device.socket.events.emit('revoked', { kind: 'item', id: ITEM_ID });

    expect(await listStoredItems(device.storage)).toEqual([]);
  });
});

describe('a merge', () => {
  function getBody({ doc }) {
    return doc.getXmlFragment('body');
  }

  function createBlock(nodeName, content) {
    const block = new Y.XmlElement(nodeName);
    block.insert(0, [
      typeof content === 'string' ? new Y.XmlText(content) : content,
    ]);
    return block;
  }

  /** A device appends to the first of two paragraphs offline, while a teammate runs `editBody`. */
  async function mergeOfflineText(editBody) {
    const { device, replica } = await network.openOnNewDevice();
    getBody(replica).insert(0, [
      createBlock('paragraph', 'Pier 9'),
      createBlock('paragraph', 'Kent'),
    ]);
    const teammate = await network.openOnNewDevice();
    device.socket.disconnect();
    getBody(replica).get(0).get(0).insert(6, ' closes');
    await device.restart();
    teammate.replica.doc.transact(() => editBody(getBody(teammate.replica)));
    await network.deliverAllRequests();
    await network.connectDevice(device);
    return device.recoveryStates.map(state =>
      getBody({ doc: createDocFromState(state) }).toString(),
    );
  }

  it.each([
    ['deletes', []],
    ['converts', [createBlock('heading', 'Pier 9')]],
    ['wraps', [createBlock('blockquote', createBlock('paragraph', 'Pier 9'))]],
  ])(
    'saves a recovery version when a teammate %s the paragraph',
    async (_verb, replacements) => {
      const recoveredBodies = await mergeOfflineText(body => {
        body.delete(0);
        body.insert(0, replacements);
      });

      expect(recoveredBodies).toEqual([
        '<paragraph>Pier 9 closes</paragraph><paragraph>Kent</paragraph>',
      ]);
    },
  );

  it('saves no recovery version when a teammate deletes another paragraph', async () => {
    expect(await mergeOfflineText(body => body.delete(1))).toEqual([]);
  });
});
