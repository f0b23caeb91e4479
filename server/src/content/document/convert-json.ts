import type { JSONContent } from '@tiptap/core';
import { prosemirrorJSONToYDoc } from '@tiptap/y-tiptap';
import { uuidv4 as generateId } from 'lib0/random';
import { type Block, flattenBlocks, readBlocks } from './blocks.ts';
import { documentSchema } from './schema.ts';

/** Converts a ProseMirror document into blocks with new ids, which `createDocumentState` makes valid. */
export function convertJsonToBlocks(json: JSONContent): Block[] {
  const blocks = readBlocks(
    prosemirrorJSONToYDoc(documentSchema, json, 'body'),
  );
  for (const block of flattenBlocks(blocks)) {
    block.id = generateId();
  }
  return blocks;
}
