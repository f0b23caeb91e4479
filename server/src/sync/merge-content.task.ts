import * as Y from 'yjs';
import { createDocFromState } from '../content/yjs-state.ts';
import { defineWorkerTask } from '../workers/worker-task.ts';

interface MergeInput {
  state: Uint8Array;
  updates: Uint8Array[];
  /** When given, the result's `state` holds only what this state vector lacks. */
  clientStateVector?: Uint8Array;
}

export interface MergedContent {
  state: Uint8Array;
  stateVector: Uint8Array;
  rejectedIndexes: number[];
}

/** Merges through a temporary Y.Doc, which drops deleted text; Y.mergeUpdates would keep it. */
export function mergeContent(input: MergeInput): MergedContent {
  try {
    return { ...applyUpdates(input), rejectedIndexes: [] };
  } catch {
    return mergeWithoutFailingUpdates(input);
  }
}

export const mergeContentTask = defineWorkerTask(import.meta.url, mergeContent);

function applyUpdates({ state, updates, clientStateVector }: MergeInput) {
  const doc = createDocFromState(state);
  doc.transact(() => {
    for (const update of updates) {
      Y.applyUpdate(doc, update);
    }
  });
  return {
    state: Y.encodeStateAsUpdate(doc, clientStateVector),
    stateVector: Y.encodeStateVector(doc),
  };
}

function mergeWithoutFailingUpdates({
  state,
  updates,
  clientStateVector,
}: MergeInput): MergedContent {
  const rejectedIndexes: number[] = [];
  let validState = state;
  for (const [index, update] of updates.entries()) {
    // A Y.Doc is unusable after an exception, so each update is tried on a new one.
    try {
      validState = applyUpdates({ state: validState, updates: [update] }).state;
    } catch {
      rejectedIndexes.push(index);
    }
  }
  return {
    ...applyUpdates({ state: validState, updates: [], clientStateVector }),
    rejectedIndexes,
  };
}
