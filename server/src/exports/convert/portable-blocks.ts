import type {
  Block,
  Inline,
  Marks,
  ParagraphBlock,
  SheetRangeBlock,
} from '../../content/document/blocks.ts';
import { getSourceKey } from '../../content/deck/link-source.ts';
import type { SourceContent } from '../../content/deck/source-content.ts';
import { appendInline } from '../../content/document/inlines.ts';
import { getParticipantName } from '../../content/participant-names.ts';

/** What the exporting actor may know about the people, items and images that blocks refer to. */
export interface ExportReferences {
  participantNames: Map<string, string>;
  itemLinks: Map<string, { title: string; address: string }>;
  /** By `getSourceKey`. A range whose cells were deleted has no entry. */
  ranges: Map<string, SourceContent>;
  /** By file id, what follows `![alt]`. */
  imageTargets: Map<string, string>;
}

export function createText(text: string, marks: Marks = {}): Inline {
  return { type: 'text', text, marks };
}

export function createParagraph(...inlines: Inline[]): ParagraphBlock {
  return { type: 'paragraph', id: '', inlines };
}

export function createNote(text: string): ParagraphBlock {
  return createParagraph(createText(text, { italic: true }));
}

/** Replaces what only Sheaf can show with names, links and tables, and drops blank paragraphs. */
export function convertToPortableBlocks(
  blocks: Block[],
  references: ExportReferences,
): Block[] {
  return blocks.flatMap((block): Block | Block[] => {
    switch (block.type) {
      case 'paragraph':
      case 'heading': {
        const inlines = convertInlines(block.inlines, references);
        return inlines.length > 0 ? { ...block, inlines } : [];
      }
      case 'blockquote':
      case 'listItem':
      case 'taskItem':
        return {
          ...block,
          children: convertToPortableBlocks(block.children, references),
        };
      case 'bulletList':
      case 'orderedList':
      case 'taskList':
        return {
          ...block,
          children: block.children.map(item => ({
            ...item,
            children: convertToPortableBlocks(item.children, references),
          })),
        };
      case 'table':
        return {
          ...block,
          rows: block.rows.map(row =>
            row.map(cell => ({
              ...cell,
              children: cell.children.map(({ inlines }) =>
                createParagraph(...convertInlines(inlines, references)),
              ),
            })),
          ),
        };
      case 'image':
        return references.imageTargets.has(block.fileId)
          ? block
          : createNote('Image not available');
      case 'sheetRange':
        return convertRange(block, references);
      default:
        return block;
    }
  });
}

function convertRange(
  range: SheetRangeBlock,
  { itemLinks, ranges }: ExportReferences,
): Block[] {
  const link = itemLinks.get(range.itemId);
  const content = ranges.get(getSourceKey(range));
  if (!link || !content) {
    return [
      createNote(
        link ? 'Live table: these cells were deleted' : 'Live table: no access',
      ),
    ];
  }
  return [
    content.block,
    createParagraph(
      createText(`Cells ${content.rangeName} of `),
      createText(link.title, { href: link.address }),
    ),
  ];
}

function convertInlines(
  inlines: Inline[],
  references: ExportReferences,
): Inline[] {
  const converted: Inline[] = [];
  inlines.forEach((inline, index) => {
    const portable = convertMention(inline, references);
    // Markdown can keep white space at the end of a line only as an entity.
    const isTrimmed = index === inlines.length - 1 && portable.type === 'text';
    appendInline(
      converted,
      isTrimmed ? { ...portable, text: portable.text.trimEnd() } : portable,
    );
  });
  return converted;
}

function convertMention(
  inline: Inline,
  { participantNames, itemLinks }: ExportReferences,
): Inline {
  if (inline.type !== 'mention') {
    return inline;
  }
  if (inline.kind !== 'item') {
    return createText(
      `@${getParticipantName(participantNames, inline.targetId)}`,
    );
  }
  const link = itemLinks.get(inline.targetId);
  return link
    ? createText(link.title, { href: link.address })
    : createText('No access');
}
