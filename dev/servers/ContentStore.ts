import { fromByteArray, toByteArray } from 'base64-js';
import * as Y from 'yjs';
import type { Schemas } from '../../src/api/types';

/** The content of each item, in memory. */
export class ContentStore {
  private readonly docs = new Map<string, Y.Doc>();

  getDoc(itemId: string): Y.Doc {
    const doc = this.docs.get(itemId) ?? new Y.Doc();
    this.docs.set(itemId, doc);
    return doc;
  }

  readMissingContent(
    itemId: string,
    stateVector?: string,
  ): Schemas['JoinItemResult'] {
    const doc = this.getDoc(itemId);
    return {
      update: fromByteArray(
        Y.encodeStateAsUpdate(
          doc,
          stateVector ? toByteArray(stateVector) : undefined,
        ),
      ),
      stateVector: fromByteArray(Y.encodeStateVector(doc)),
    };
  }

  storeUpdate({ itemId, update }: Schemas['UpdateRequest']): void {
    Y.applyUpdate(this.getDoc(itemId), toByteArray(update));
  }
}
