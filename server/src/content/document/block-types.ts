/** A mark that is absent has no key. `code` excludes every other mark. */
export interface Marks {
  bold?: true;
  italic?: true;
  underline?: true;
  strike?: true;
  code?: true;
  /** An http, https or mailto address. */
  href?: string;
}

export const STYLE_MARKS = [
  'bold',
  'italic',
  'underline',
  'strike',
  'code',
] as const;

export interface TextInline {
  type: 'text';
  text: string;
  marks: Marks;
}
export interface MentionInline {
  type: 'mention';
  kind: 'member' | 'agent' | 'item';
  targetId: string;
}
export type Inline = TextInline | MentionInline | { type: 'hardBreak' };

export interface ParagraphBlock {
  type: 'paragraph';
  id: string;
  inlines: Inline[];
}
interface HeadingBlock {
  type: 'heading';
  id: string;
  level: 1 | 2 | 3;
  inlines: Inline[];
}
interface CodeBlock {
  type: 'codeBlock';
  id: string;
  language: string | null;
  text: string;
}
interface QuoteBlock {
  type: 'blockquote';
  id: string;
  children: Block[];
}

export interface ListBlock {
  type: 'bulletList' | 'orderedList' | 'taskList';
  id: string;
  /** The number of the first item of an `orderedList`; otherwise 1. */
  start: number;
  children: ListItemBlock[];
}

export interface ListItemBlock {
  type: 'listItem' | 'taskItem';
  id: string;
  /** Always false for a `listItem`. */
  isChecked: boolean;
  children: Block[];
}

export interface TableCell {
  isHeader: boolean;
  align: 'left' | 'center' | 'right' | null;
  children: ParagraphBlock[];
}

/** Every row has the same cell count. */
export interface TableBlock {
  type: 'table';
  id: string;
  rows: TableCell[][];
}

export interface ImageBlock {
  type: 'image';
  id: string;
  fileId: string;
  alt: string;
  /** In pixels; null when unknown. */
  width: number | null;
  height: number | null;
}

export interface SheetRangeBlock {
  type: 'sheetRange';
  id: string;
  itemId: string;
  tabId: string;
  startRowId: string;
  startColumnId: string;
  endRowId: string;
  endColumnId: string;
}

/** A block of a document as plain, JSON-serializable data. */
export type Block =
  | ParagraphBlock
  | HeadingBlock
  | CodeBlock
  | QuoteBlock
  | ListBlock
  | ListItemBlock
  | TableBlock
  | ImageBlock
  | SheetRangeBlock
  | { type: 'horizontalRule'; id: string };
