import { fromByteArray, toByteArray } from 'base64-js';
import type { Socket } from 'socket.io-client';
import { MAX_UPDATE_BYTES } from '#content/limits';
import { ApiError } from '../api/errors';
import type { Schemas } from '../api/types';
import { emitRequest } from './socket';

/** Resolves with what `stateVector` lacks, or the whole state without one, and the server's state vector. */
export async function requestJoin(
  socket: Socket,
  itemId: string,
  stateVector: Uint8Array | undefined,
): Promise<{ update: Uint8Array; serverStateVector: Uint8Array }> {
  const result = await emitRequest<Schemas['JoinItemResult']>(socket, 'join', {
    itemId,
    stateVector: stateVector && fromByteArray(stateVector),
  });
  return {
    update: toByteArray(result.update),
    serverStateVector: toByteArray(result.stateVector),
  };
}

/** Resolves when the server has stored `update`. */
export async function sendUpdate(
  socket: Socket,
  itemId: string,
  update: Uint8Array,
  presence: Schemas['UpdateRequest']['presence'],
): Promise<void> {
  // The server closes the socket for a message far above the limit.
  if (update.byteLength > MAX_UPDATE_BYTES) {
    throw new ApiError({
      code: 'payload_too_large',
      message: `update size ${update.byteLength} exceeds MAX_UPDATE_BYTES (${MAX_UPDATE_BYTES})`,
    });
  }
  const request: Schemas['UpdateRequest'] = {
    itemId,
    update: fromByteArray(update),
    presence,
  };
  await emitRequest(socket, 'crdt:update', request, update.byteLength);
}
