import {
  flattenBlocks,
  listMentions,
  readBlocks,
  type SheetRangeBlock,
} from '../content/document/blocks.ts';
import {
  type References,
  renderBlocks,
} from '../content/document/render-blocks.ts';
import { createDocFromState } from '../content/yjs-state.ts';
import { defineWorkerTask } from '../workers/worker-task.ts';
import { countChanges, markChanges } from './mark-changes.ts';
import type { Rendering } from './rendering.schemas.ts';

export interface RenderedStates {
  state: Uint8Array;
  /** When given, the changes since this state are marked. */
  previousState?: Uint8Array;
}

export function listReferences({ state, previousState }: RenderedStates): {
  mentionedIds: string[];
  ranges: SheetRangeBlock[];
} {
  const blocks = [state, previousState].flatMap(bytes =>
    bytes ? readBlocks(createDocFromState(bytes)) : [],
  );
  return {
    mentionedIds: [
      ...new Set(listMentions(blocks).map(mention => mention.targetId)),
    ],
    ranges: flattenBlocks(blocks).filter(block => block.type === 'sheetRange'),
  };
}

export function renderDocument({
  state,
  previousState,
  references,
}: RenderedStates & { references: References }): Rendering {
  const renderState = (bytes: Uint8Array) =>
    renderBlocks(readBlocks(createDocFromState(bytes)), references);
  const blocks = previousState
    ? markChanges(renderState(previousState), renderState(state))
    : renderState(state);
  return { content: { type: 'doc', blocks }, ...countChanges(blocks) };
}

export const listReferencesTask = defineWorkerTask(
  import.meta.url,
  listReferences,
);
export const renderDocumentTask = defineWorkerTask(
  import.meta.url,
  renderDocument,
);
