import { io, type Socket } from 'socket.io-client';
import { SCHEMA_VERSION } from '#content/protocol';
import { ApiError, NetworkError } from '../api/errors';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 30_000;
const MIN_UPLOAD_BYTES_PER_MS = 10;

export function createSocket(serverUrl: string, token: string): Socket {
  return io(serverUrl, {
    transports: ['websocket'],
    auth: { token, schemaVersion: SCHEMA_VERSION },
    autoConnect: false,
    forceNew: true,
  });
}

/** Resolves with the acknowledgement, or rejects with an ApiError or a NetworkError. */
export async function emitRequest<Result>(
  socket: Socket,
  event: string,
  payload: object,
  payloadBytes = 0,
): Promise<Result> {
  if (!socket.connected) {
    throw new NetworkError(`socket is not connected for ${event}`);
  }
  const reply = await socket
    .timeout(
      ACKNOWLEDGEMENT_TIMEOUT_MS + payloadBytes / MIN_UPLOAD_BYTES_PER_MS,
    )
    .emitWithAck(event, payload)
    .catch(() => {
      throw new NetworkError(`${event} was not acknowledged`);
    });
  if (reply.error) {
    throw new ApiError(reply.error);
  }
  return reply;
}
