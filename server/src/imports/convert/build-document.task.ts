import type {
  Block,
  Inline,
  TextInline,
} from '../../content/document/block-types.ts';
import { flattenBlocks, getInlineText } from '../../content/document/blocks.ts';
import {
  appendInline,
  createMarks,
  groupAdjacent,
} from '../../content/document/inlines.ts';
import { createDocumentState } from '../../content/document/write-blocks.ts';
import { isAllowedLink } from '../../content/links.ts';
import { sanitizeText } from '../../content/text.ts';
import { defineWorkerTask } from '../../workers/worker-task.ts';
import { createParagraph, replaceBlocks } from './parsed-content.ts';
import { isSameTitle } from './text.ts';

export interface LinkTarget {
  itemId: string;
  title: string;
}

interface DocumentInput {
  blocks: Block[];
  /** Both by the address in the source. */
  linkTargets: Map<string, LinkTarget>;
  fileIds: Map<string, string>;
}

/** Turns links to imported items into mentions, and an image that was not stored into a line of text. */
export function buildDocument({
  blocks,
  linkTargets,
  fileIds,
}: DocumentInput): Uint8Array {
  for (const block of flattenBlocks(blocks)) {
    if ('inlines' in block) {
      block.inlines = resolveLinks(block.inlines, linkTargets);
    }
  }
  const resolvedBlocks = replaceBlocks(blocks, block => {
    if (block.type !== 'image') {
      return block;
    }
    const fileId = fileIds.get(block.fileId);
    const href = isAllowedLink(block.fileId) ? block.fileId : undefined;
    return fileId
      ? { ...block, fileId }
      : {
          ...createParagraph(
            block.alt ? `[Image: ${block.alt}]` : '[Image]',
            href,
          ),
          id: block.id,
        };
  });
  return createDocumentState(
    resolvedBlocks.length > 0 ? resolvedBlocks : [createParagraph()],
  );
}

export const buildDocumentTask = defineWorkerTask(
  import.meta.url,
  buildDocument,
);

function getHref(inline: Inline): string | undefined {
  return inline.type === 'text' ? inline.marks.href : undefined;
}

function resolveLinks(
  inlines: Inline[],
  linkTargets: Map<string, LinkTarget>,
): Inline[] {
  const resolvedInlines: Inline[] = [];
  for (const group of groupAdjacent(inlines, getHref)) {
    const href = getHref(group[0]) ?? '';
    const target = linkTargets.get(href);
    const label = getInlineText(group);
    // A mention shows the item's title, so a label that says something else stays beside it.
    const keepsLabel =
      !target || !(isSameTitle(label, target.title) || label === href);
    for (const inline of keepsLabel ? group : []) {
      appendInline(
        resolvedInlines,
        inline.type === 'text'
          ? normalizeText(inline, target ? undefined : href)
          : inline,
      );
    }
    if (target) {
      appendInline(resolvedInlines, {
        type: 'text',
        text: keepsLabel ? ' ' : '',
        marks: {},
      });
      resolvedInlines.push({
        type: 'mention',
        kind: 'item',
        targetId: target.itemId,
      });
    }
  }
  return resolvedInlines;
}

function normalizeText(
  { text, marks }: TextInline,
  href: string | undefined,
): TextInline {
  return {
    type: 'text',
    text: sanitizeText(text),
    marks: createMarks(name => marks[name] === true, href),
  };
}
