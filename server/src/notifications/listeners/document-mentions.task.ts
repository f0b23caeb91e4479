import * as Y from 'yjs';
import {
  flattenBlocks,
  getBlockText,
  listMentions,
  type MentionInline,
  readBlocks,
} from '../../content/document/blocks.ts';
import { formatMention } from '../../content/mentions.ts';
import { createDocFromState } from '../../content/yjs-state.ts';
import { defineWorkerTask } from '../../workers/worker-task.ts';

interface MentionDiffInput {
  previousState: Uint8Array;
  updates: { actorId: string; update: Uint8Array }[];
  /** Further blocks whose text the result includes. */
  textBlockIds: string[];
}

interface BlockMention {
  blockId: string;
  mentionedId: string;
}

interface AddedMention extends BlockMention {
  actorId: string;
  /** True when the same updates removed a mention of the same person from another block. */
  isMoved: boolean;
}

/** An update names the type of each node that it adds, so most updates need no decoding. */
export function canAddMention(update: Uint8Array): boolean {
  return Buffer.from(
    update.buffer,
    update.byteOffset,
    update.byteLength,
  ).includes('mention');
}

export function diffMentions({
  previousState,
  updates,
  textBlockIds,
}: MentionDiffInput): {
  addedMentions: AddedMention[];
  blockTexts: Map<string, string>;
} {
  const doc = createDocFromState(previousState);
  const previousMentions = readMentions(doc);
  const actorIdByKey = new Map<string, string>();
  for (const { actorId, update } of updates) {
    Y.applyUpdate(doc, update);
    const keys = canAddMention(update) ? [...readMentions(doc).keys()] : [];
    keys
      .filter(key => !actorIdByKey.has(key))
      .forEach(key => actorIdByKey.set(key, actorId));
  }

  const currentMentions = readMentions(doc);
  const removedIds = [...previousMentions]
    .filter(([key]) => !currentMentions.has(key))
    .map(([, mention]) => mention.mentionedId);
  const addedMentions: AddedMention[] = [];
  for (const [key, mention] of currentMentions) {
    if (!previousMentions.has(key)) {
      const removedIndex = removedIds.indexOf(mention.mentionedId);
      const isMoved = removedIndex >= 0;
      if (isMoved) {
        removedIds.splice(removedIndex, 1);
      }
      // A mention that waited for a missing update appears only when that update arrives.
      const actorId =
        actorIdByKey.get(key) ?? updates[updates.length - 1].actorId;
      addedMentions.push({ ...mention, actorId, isMoved });
    }
  }
  return {
    addedMentions,
    blockTexts: readBlockTexts(doc, [
      ...textBlockIds,
      ...addedMentions.map(mention => mention.blockId),
    ]),
  };
}

export const diffMentionsTask = defineWorkerTask(import.meta.url, diffMentions);

export function listStateMentions(state: Uint8Array): BlockMention[] {
  return [...readMentions(createDocFromState(state)).values()];
}

export const listStateMentionsTask = defineWorkerTask(
  import.meta.url,
  listStateMentions,
);

/** The members and agents that each block mentions, keyed by both ids. */
function readMentions(doc: Y.Doc): Map<string, BlockMention> {
  return new Map(
    listMentions(readBlocks(doc))
      .filter(mention => mention.kind !== 'item')
      .map(({ blockId, targetId }) => [
        `${blockId} ${targetId}`,
        { blockId, mentionedId: targetId },
      ]),
  );
}

function readBlockTexts(doc: Y.Doc, blockIds: string[]): Map<string, string> {
  const blockIdSet = new Set(blockIds);
  const blocks = flattenBlocks(readBlocks(doc)).filter(block =>
    blockIdSet.has(block.id),
  );
  return new Map(
    blocks.map(block => [block.id, getBlockText(block, formatInlineMention)]),
  );
}

/** An item's title is left out, because the reader of the text may have no access to it. */
export function formatInlineMention({ kind, targetId }: MentionInline): string {
  return kind === 'item' ? '(linked item)' : formatMention(targetId);
}
