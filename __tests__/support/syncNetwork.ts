import { EventEmitter } from 'node:events';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as generateUuid } from 'uuid';
import { ContentStore } from '../../dev/servers/ContentStore';
import { SyncClient } from '../../src/sync/SyncClient';
import { UserStorage } from '../../src/sync/UserStorage';

export const ITEM_ID = 'item-1';

/** Resolves when every promise that needs no timer has settled. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** A socket whose requests wait in `requests` until the test delivers them. */
class ManualSocket {
  connected = false;
  requests = [];
  readonly events = new EventEmitter();

  on = (event, listener) => this.events.on(event, listener);
  emit = () => undefined;
  timeout = () => this;
  emitWithAck = (event, payload) =>
    new Promise((resolve, reject) =>
      this.requests.push({ event, payload, resolve, reject }),
    );

  removeAllListeners() {
    this.events.removeAllListeners();
    return this;
  }

  connect() {
    if (!this.connected) {
      this.connected = true;
      this.events.emit('connect');
    }
  }

  disconnect() {
    this.connected = false;
    this.requests
      .splice(0)
      .forEach(({ reject }) => reject(new Error('socket is disconnected')));
    this.events.emit('disconnect');
  }
}

/** One running app. Two with the same `asyncStorage` are browser tabs. */
class TestDevice {
  readonly recoveryStates = [];
  readonly readErrors = [];

  constructor(readonly asyncStorage) {
    this.launch();
  }

  /** A force-quit: the app writes nothing on its way out. */
  async restart() {
    await this.quit();
    this.launch();
    await flushPromises();
  }

  async quit() {
    await this.storage.close();
    this.syncClient.destroy();
  }

  async openItem(itemId = ITEM_ID) {
    const replica = this.syncClient.acquireReplica(itemId).getValue();
    await flushPromises();
    return replica;
  }

  private launch() {
    this.socket = new ManualSocket();
    this.storage = new UserStorage(this.asyncStorage, 'user-1');
    this.syncClient = new SyncClient({
      socket: this.socket,
      storage: this.storage,
      isSocketDown: () => !this.socket.connected,
      isAwaitingCreation: () => false,
      uploadRecoveryState: async (_itemId, { state }) =>
        this.recoveryStates.push(state),
      onReadError: error => this.readErrors.push(error),
    });
  }
}

/** Devices and the stand-in's content store, with no timing of their own: the test delivers each request. */
export class SyncNetwork {
  content = new ContentStore();
  readonly devices = [];
  /** The error body with which the server refuses every request for an item id. */
  readonly refusals = new Map();
  readonly deliveredRequests = [];

  addDevice(asyncStorage = createAsyncStorage(generateUuid())) {
    const device = new TestDevice(asyncStorage);
    this.devices.push(device);
    return device;
  }

  /** Connects a new device and opens the item on it. */
  async openOnNewDevice(itemId = ITEM_ID) {
    const device = this.addDevice();
    const replica = await device.openItem(itemId);
    await this.connectDevice(device);
    return { device, replica };
  }

  async connectDevice(device) {
    device.socket.connect();
    await this.deliverAllRequests();
  }

  async deliverRequest(
    { socket },
    { losesAcknowledgement = false, losesBroadcast = false } = {},
  ) {
    const [request] = socket.requests;
    if (!request) {
      return;
    }
    const { event, payload } = request;
    const error = this.refusals.get(payload.itemId);
    let reply = error ? { error } : {};
    this.deliveredRequests.push(request);
    if (!error && event === 'join') {
      reply = this.content.readMissingContent(
        payload.itemId,
        payload.stateVector,
      );
    } else if (!error) {
      this.content.storeUpdate(payload);
      this.devices
        .filter(
          other =>
            other.socket !== socket &&
            other.socket.connected &&
            !losesBroadcast,
        )
        .forEach(other =>
          other.socket.events.emit(event, {
            itemId: payload.itemId,
            update: payload.update,
          }),
        );
    }
    if (losesAcknowledgement) {
      socket.disconnect();
    } else {
      socket.requests.shift().resolve(reply);
    }
    await flushPromises();
  }

  async deliverAllRequests() {
    await flushPromises();
    const device = this.devices.find(
      ({ socket }) => socket.requests.length > 0,
    );
    if (device) {
      await this.deliverRequest(device);
      await this.deliverAllRequests();
    }
  }

  destroy() {
    return Promise.all(this.devices.map(device => device.quit()));
  }
}
