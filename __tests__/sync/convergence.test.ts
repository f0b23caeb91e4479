import fc from 'fast-check';
import { flushPromises, ITEM_ID, SyncNetwork } from '../support/syncNetwork';

const DEVICE_COUNT = 3;
const ACTIONS = [
  'insert',
  'insert',
  'insert',
  'delete',
  'deliver',
  'deliver',
  'deliver',
  'loseAcknowledgement',
  'loseBroadcast',
  'disconnect',
  'connect',
  'connect',
  'restart',
  'reopen',
];

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    position: fc.nat(100),
  }),
  { minLength: 20, maxLength: 120, size: 'max' },
);

it('ends with equal replicas that hold every insertion that nobody deleted', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const network = new SyncNetwork();
    const clients = [];
    for (let index = 0; index < DEVICE_COUNT; index++) {
      clients.push(await network.openOnNewDevice());
    }
    const expectedValues = new Set();

    for (const [
      stepIndex,
      { action, deviceIndex, position },
    ] of steps.entries()) {
      const client = clients[deviceIndex];
      const { device } = client;
      const list = client.replica.doc.getArray('list');
      const valuesBefore = list.toArray();
      if (action === 'insert') {
        list.insert(position % (list.length + 1), [stepIndex]);
        expectedValues.add(stepIndex);
      } else if (action === 'delete' && list.length > 0) {
        expectedValues.delete(list.get(position % list.length));
        list.delete(position % list.length);
      } else if (action === 'disconnect' || action === 'connect') {
        device.socket[action]();
      } else if (action === 'restart') {
        await device.restart();
        client.replica = await device.openItem();
        expect(client.replica.doc.getArray('list').toArray()).toEqual(
          valuesBefore,
        );
      } else if (action === 'reopen') {
        device.syncClient.releaseReplica(ITEM_ID);
        client.replica = await device.openItem();
      } else {
        await network.deliverRequest(device, {
          losesAcknowledgement: action === 'loseAcknowledgement',
          losesBroadcast: action === 'loseBroadcast',
        });
      }
      await flushPromises();
    }
    for (const { device } of clients) {
      await network.connectDevice(device);
    }
    // The periodic resynchronisation is what repairs a lost broadcast that nothing depends on.
    clients.forEach(({ device }) => device.syncClient.synchronizeAll());
    await network.deliverAllRequests();

    const serverValues = network.content
      .getDoc(ITEM_ID)
      .getArray('list')
      .toArray();
    const outcomes = clients.map(({ replica }) => [
      replica.doc.getArray('list').toArray(),
      replica.saveStatus.getValue(),
    ]);
    await network.destroy();
    expect(serverValues).toHaveLength(expectedValues.size);
    expect(new Set(serverValues)).toEqual(expectedValues);
    expect(outcomes).toEqual(clients.map(() => [serverValues, 'saved']));
  });

  await fc.assert(property, { seed: 20270110, numRuns: 100 });
});
