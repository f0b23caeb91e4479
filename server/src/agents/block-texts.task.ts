import * as Y from 'yjs';
import { getBlockId, getInlineText } from '../content/document/blocks.ts';
import { getDocumentBody } from '../content/document/body.ts';
import { groupAdjacent } from '../content/document/inlines.ts';
import { readInlines } from '../content/document/read-inlines.ts';
import { formatMention } from '../content/mentions.ts';
import { createDocFromState } from '../content/yjs-state.ts';
import { formatInlineMention } from '../notifications/listeners/document-mentions.task.ts';
import type { StoredUpdate } from '../sync/stored-content.ts';
import { defineWorkerTask } from '../workers/worker-task.ts';
import type { TaskRow } from './agents.tables.ts';

interface ReplayInput {
  previousState: Uint8Array;
  updates: StoredUpdate[];
  /** Tasks in blocks of this document. */
  tasks: TaskRow[];
}

/** Replays `updates` actor by actor, and returns `tasks` with the text that each author has written. */
export function updateBlockTexts({
  previousState,
  updates,
  tasks,
}: ReplayInput): TaskRow[] {
  const doc = createDocFromState(previousState);
  let currentTasks = tasks;
  for (const actorUpdates of groupAdjacent(updates, row => row.actorId)) {
    const previousTexts = tasks.map(task => readBlockText(doc, task));
    const clientIds = actorUpdates.flatMap(row => applyUpdate(doc, row.update));
    currentTasks = currentTasks.map((task, index) => {
      if (
        task.isTextFinal ||
        readBlockText(doc, task) === previousTexts[index]
      ) {
        return task;
      }
      // Even a deletion by someone else can reverse an instruction, so their change ends the tracking.
      return actorUpdates[0].actorId === task.authorId
        ? applyAuthorEdit(doc, task, clientIds)
        : {
            ...task,
            isTextFinal: task.blockText.includes(formatMention(task.agentId)),
          };
    });
  }
  return currentTasks.map(task =>
    readBlockText(doc, task).includes(formatMention(task.agentId))
      ? task
      : { ...task, blockText: '' },
  );
}

export const updateBlockTextsTask = defineWorkerTask(
  import.meta.url,
  updateBlockTexts,
);

/** Returns the ids of the clients with new content in `update`, which can also repeat what `doc` has. */
function applyUpdate(doc: Y.Doc, update: Uint8Array): number[] {
  const clientIds = [...Y.parseUpdateMeta(update).to]
    .filter(([clientId, clock]) => clock > Y.getState(doc.store, clientId))
    .map(([clientId]) => clientId);
  Y.applyUpdate(doc, update);
  return clientIds;
}

function applyAuthorEdit(
  doc: Y.Doc,
  task: TaskRow,
  clientIds: number[],
): TaskRow {
  const authorClientIds = [...new Set([...task.authorClientIds, ...clientIds])];
  const { ds, sv } = Y.snapshot(doc);
  const authorSnapshot = Y.createSnapshot(
    ds,
    new Map([...sv].filter(([clientId]) => authorClientIds.includes(clientId))),
  );
  return {
    ...task,
    authorClientIds,
    blockText: readBlockText(doc, task, authorSnapshot).trim(),
  };
}

/** Empty when the block does not exist. */
function readBlockText(
  doc: Y.Doc,
  { blockId }: TaskRow,
  snapshot?: Y.Snapshot,
): string {
  const [element] = getDocumentBody(doc).createTreeWalker(
    node => node instanceof Y.XmlElement && getBlockId(node) === blockId,
  );
  return element instanceof Y.XmlElement
    ? getInlineText(readInlines(element, snapshot), formatInlineMention)
    : '';
}
