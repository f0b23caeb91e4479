import {
  type AnchoredItemType,
  createAnchorReader,
} from '../content/anchors.ts';
import { createDocFromState } from '../content/yjs-state.ts';
import { defineWorkerTask } from '../workers/worker-task.ts';

interface AnchorInput {
  state: Uint8Array;
  itemType: AnchoredItemType;
  anchorId: string;
}

export function readAnchorText({
  state,
  itemType,
  anchorId,
}: AnchorInput): string {
  return (
    createAnchorReader(createDocFromState(state), itemType)(anchorId) ?? ''
  );
}

export const readAnchorTextTask = defineWorkerTask(
  import.meta.url,
  readAnchorText,
);
