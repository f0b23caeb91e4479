import { io } from 'socket.io-client';
import type * as Y from 'yjs';
import { SCHEMA_VERSION } from '#content/protocol';
import { captureUpdate, createDocFromState } from '#content/yjs-state';
import type { ApiSession } from './apiSession';

/** Loads the item over the socket, runs `editDoc` and sends what it changed. */
export async function editContent(
  serverUrl: string,
  { token }: ApiSession,
  itemId: string,
  editDoc: (doc: Y.Doc) => void,
): Promise<void> {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token, schemaVersion: SCHEMA_VERSION },
    forceNew: true,
    ackTimeout: 30_000,
  });
  async function sendEvent(event: string, payload: object) {
    const result = await socket.emitWithAck(event, payload);
    if (result.error) {
      throw new Error(`${event} failed: ${result.error.message}`);
    }
    return result;
  }
  try {
    const joined = await sendEvent('join', { itemId });
    const doc = createDocFromState(Buffer.from(joined.update, 'base64'));
    const update = captureUpdate(doc, () => editDoc(doc));
    await sendEvent('crdt:update', {
      itemId,
      update: Buffer.from(update ?? []).toString('base64'),
    });
  } finally {
    socket.disconnect();
  }
}
