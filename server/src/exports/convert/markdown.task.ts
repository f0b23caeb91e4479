import { getSourceKey } from '../../content/deck/link-source.ts';
import {
  createSourceReader,
  type SourceContent,
} from '../../content/deck/source-content.ts';
import {
  type Block,
  readBlocks,
  type SheetRangeBlock,
} from '../../content/document/blocks.ts';
import { serializeMarkdown } from '../../content/document/markdown/serialize.ts';
import { createDocFromState } from '../../content/yjs-state.ts';
import { defineWorkerTask } from '../../workers/worker-task.ts';
import {
  convertToPortableBlocks,
  createText,
  type ExportReferences,
} from './portable-blocks.ts';

export function readStateBlocks(state: Uint8Array): Block[] {
  return readBlocks(createDocFromState(state));
}

export function readRanges({
  state,
  ranges,
}: {
  state: Uint8Array;
  ranges: SheetRangeBlock[];
}): [string, SourceContent][] {
  const readSource = createSourceReader(createDocFromState(state));
  return ranges.flatMap(range => {
    const content = readSource(range);
    return content ? [[getSourceKey(range), content]] : [];
  });
}

export function writeMarkdown({
  title,
  blocks,
  references,
}: {
  title: string;
  blocks: Block[];
  references: ExportReferences;
}): string {
  const heading: Block = {
    type: 'heading',
    id: '',
    level: 1,
    inlines: [createText(title)],
  };
  const markdown = serializeMarkdown(
    [heading, ...convertToPortableBlocks(blocks, references)],
    ({ fileId }) => references.imageTargets.get(fileId) ?? '()',
  );
  return `${markdown}\n`;
}

export const readStateBlocksTask = defineWorkerTask(
  import.meta.url,
  readStateBlocks,
);
export const readRangesTask = defineWorkerTask(import.meta.url, readRanges);
export const writeMarkdownTask = defineWorkerTask(
  import.meta.url,
  writeMarkdown,
);
