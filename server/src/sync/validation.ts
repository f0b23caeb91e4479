import * as Y from 'yjs';
import { MAX_ITEM_STATE_BYTES, MAX_UPDATE_BYTES } from '../content/limits.ts';
import { ApiError } from '../http/api-error.ts';

export interface ValidatedUpdate {
  update: Uint8Array;
  /** Zero for an update that only deletes, which is accepted even when the item is full. */
  growthBytes: number;
}

export function validateUpdate(update: Uint8Array): ValidatedUpdate {
  if (update.byteLength > MAX_UPDATE_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `update size ${update.byteLength} exceeds MAX_UPDATE_BYTES (${MAX_UPDATE_BYTES})`,
    );
  }
  const { structs, ds } = decodeOrThrow('update', () => Y.decodeUpdate(update));
  const hasEmptyDeletion = [...ds.clients.values()].some(ranges =>
    ranges.some(range => range.len === 0),
  );
  if (hasEmptyDeletion || structs.some(isMalformedStruct)) {
    throw createMalformedError('update');
  }
  return { update, growthBytes: structs.length > 0 ? update.byteLength : 0 };
}

export function validateStateVector(stateVector: Uint8Array): Uint8Array {
  decodeOrThrow('stateVector', () => Y.decodeStateVector(stateVector));
  return stateVector;
}

export function createItemTooLargeError(): ApiError {
  return new ApiError(
    'payload_too_large',
    `item state would exceed MAX_ITEM_STATE_BYTES (${MAX_ITEM_STATE_BYTES})`,
  );
}

/** Y.decodeUpdate accepts empty structs and forward references, which throw when applied. */
function isMalformedStruct(struct: Y.AbstractStruct): boolean {
  if (struct.length === 0) {
    return true;
  }
  const { client, clock } = struct.id;
  return (
    struct instanceof Y.Item &&
    [struct.origin, struct.rightOrigin, struct.parent].some(
      reference =>
        reference instanceof Y.ID &&
        reference.client === client &&
        reference.clock >= clock,
    )
  );
}

function decodeOrThrow<Result>(
  parameterName: string,
  decode: () => Result,
): Result {
  try {
    return decode();
  } catch {
    throw createMalformedError(parameterName);
  }
}

function createMalformedError(parameterName: string): ApiError {
  return new ApiError(
    'validation_failed',
    `${parameterName} is not valid Yjs V1 data`,
  );
}
