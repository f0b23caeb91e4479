import { createHash, randomUUID } from 'node:crypto';
import * as Y from 'yjs';
import {
  type Block,
  getBlockId,
  readBlock,
  readBlocks,
} from '../content/document/blocks.ts';
import { getDocumentBody } from '../content/document/body.ts';
import {
  MarkdownError,
  parseMarkdown,
} from '../content/document/markdown/parse.ts';
import { serializeMarkdown } from '../content/document/markdown/serialize.ts';
import {
  insertBlocks,
  replaceBlock,
} from '../content/document/write-blocks.ts';
import { captureUpdate, createDocFromState } from '../content/yjs-state.ts';
import type { ErrorBody } from '../http/api-error.ts';
import { defineWorkerTask } from '../workers/worker-task.ts';
import type { BlockOperation, MarkdownBlock } from './blocks.schemas.ts';

const HASH_LENGTH = 16;

interface EditInput {
  state: Uint8Array;
  operations: BlockOperation[];
  agentIds: string[];
}

type EditResult =
  { update: Uint8Array | null; blocks: MarkdownBlock[] } | { error: ErrorBody };

/** An operation replaced `deletedCount` top-level nodes at `index` with `nodes`. */
interface Splice {
  index: number;
  deletedCount: number;
  nodes: unknown[];
}

/** `body.message` begins with the name of the operation's parameter. */
class OperationError extends Error {
  constructor(readonly body: ErrorBody) {
    super(body.message);
  }
}

export function listMarkdownBlocks(state: Uint8Array): MarkdownBlock[] {
  return readBlocks(createDocFromState(state)).map(convertToMarkdownBlock);
}

export function applyOperations({
  state,
  operations,
  agentIds,
}: EditInput): EditResult {
  const doc = createDocFromState(state);
  const body = getDocumentBody(doc);
  const writtenNodes = new Set<unknown>();
  // Kept parallel to `body`, because reading every block's id for each operation takes seconds in a long document.
  let blockIds = body.toArray().map(getNodeId);
  let operationIndex = 0;
  try {
    const update = captureUpdate(doc, () => {
      for (; operationIndex < operations.length; operationIndex++) {
        const { index, deletedCount, nodes } = applyOperation(
          body,
          blockIds,
          operations[operationIndex],
          agentIds,
        );
        blockIds = blockIds
          .slice(0, index)
          .concat(nodes.map(getNodeId), blockIds.slice(index + deletedCount));
        nodes.forEach(node => writtenNodes.add(node));
      }
    });
    return {
      update,
      blocks: body
        .toArray()
        .flatMap(
          node => (writtenNodes.has(node) && readMarkdownBlock(node)) || [],
        ),
    };
  } catch (error) {
    const path = `operations.${operationIndex}`;
    if (error instanceof OperationError) {
      return { error: { ...error.body, message: `${path}.${error.message}` } };
    }
    if (error instanceof MarkdownError) {
      return {
        error: {
          code: 'validation_failed',
          message: `${path}.markdown: ${error.message}`,
        },
      };
    }
    throw error;
  }
}

export const listMarkdownBlocksTask = defineWorkerTask(
  import.meta.url,
  listMarkdownBlocks,
);
export const applyOperationsTask = defineWorkerTask(
  import.meta.url,
  applyOperations,
);

function applyOperation(
  body: Y.XmlFragment,
  blockIds: string[],
  operation: BlockOperation,
  agentIds: string[],
): Splice {
  if (operation.type === 'delete') {
    const index = findUnchangedIndex(body, blockIds, operation);
    body.delete(index);
    return { index, deletedCount: 1, nodes: [] };
  }
  const blocks = parseMarkdown(operation.markdown, agentIds);
  if (operation.type === 'replace') {
    const index = findUnchangedIndex(body, blockIds, operation);
    const replacements: Block[] =
      blocks.length > 0
        ? blocks
        : [{ type: 'paragraph', id: randomUUID(), inlines: [] }];
    replaceBlock(body, index, replacements);
    return {
      index,
      deletedCount: 1,
      nodes: body.slice(index, index + replacements.length),
    };
  }
  if (blocks.length === 0) {
    throw new MarkdownError('expected at least one block');
  }
  const index =
    operation.type === 'append'
      ? body.length
      : findBlockIndex(blockIds, 'afterBlockId', operation.afterBlockId) + 1;
  insertBlocks(body, index, blocks);
  return {
    index,
    deletedCount: 0,
    nodes: body.slice(index, index + blocks.length),
  };
}

function getNodeId(node: unknown): string {
  return node instanceof Y.XmlElement ? getBlockId(node) : '';
}

function findBlockIndex(
  blockIds: string[],
  parameterName: string,
  blockId: string,
): number {
  const index = blockIds.indexOf(blockId);
  if (index === -1) {
    throw new OperationError({
      code: 'stale_block',
      message: `${parameterName}: the document has no top-level block ${blockId}`,
      details: { block: null },
    });
  }
  return index;
}

function findUnchangedIndex(
  body: Y.XmlFragment,
  blockIds: string[],
  { blockId, expectedHash }: { blockId: string; expectedHash: string },
): number {
  const index = findBlockIndex(blockIds, 'blockId', blockId);
  const block = readMarkdownBlock(body.get(index)) ?? null;
  if (block?.hash !== expectedHash) {
    throw new OperationError({
      code: 'stale_block',
      message: `expectedHash: block ${blockId} has changed; details.block is its current content`,
      details: { block },
    });
  }
  return index;
}

function readMarkdownBlock(node: unknown): MarkdownBlock | undefined {
  const block = node instanceof Y.XmlElement ? readBlock(node) : undefined;
  return block && convertToMarkdownBlock(block);
}

function convertToMarkdownBlock(block: Block): MarkdownBlock {
  const markdown = serializeMarkdown([block]);
  const hash = createHash('sha256')
    .update(markdown)
    .digest('hex')
    .slice(0, HASH_LENGTH);
  return { id: block.id, type: block.type, markdown, hash };
}
