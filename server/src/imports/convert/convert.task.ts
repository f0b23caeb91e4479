import type { Block } from '../../content/document/block-types.ts';
import { getBlockText, getChildBlocks } from '../../content/document/blocks.ts';
import { MarkdownError } from '../../content/document/markdown/parse.ts';
import { SheetEditError } from '../../content/sheet/sheet-edit-error.ts';
import { defineWorkerTask } from '../../workers/worker-task.ts';
import type { FileFormat } from '../archive/file-formats.ts';
import { ImportError, TOO_DEEP_MESSAGE } from '../import-error.ts';
import { buildSheet } from './build-sheet.ts';
import { parseHtml } from './html/parse-html.ts';
import { parseCsv } from './parse-csv.ts';
import { parseMarkdownComments, parseMarkdownFile } from './parse-markdown.ts';
import { type ParsedContent, replaceBlocks } from './parsed-content.ts';
import { adaptTitle, decodeText, foldTitle, isSameTitle } from './text.ts';

const MAX_BLOCK_DEPTH = 80;
/** Exporters truncate long file names, baqup at 64 characters. */
const MIN_TRUNCATED_NAME_BYTES = 60;

export interface SourceFile {
  format: FileFormat;
  bytes: Uint8Array;
}

interface ConversionInput extends SourceFile {
  /** Used when the content has no title of its own. */
  title: string;
  isSpreadsheet: boolean;
  /** The id of the sheet for a document's tables with formulas. */
  tableSheetId: string;
  /** An exporter's separate file with the comments. */
  messageFile?: SourceFile;
}

export interface ConvertedContent extends Omit<ParsedContent, 'tabs'> {
  title: string;
  /** The state of the sheet itself, or of the sheet behind a document's live tables. */
  sheetState?: Uint8Array;
}

export async function convertFile(
  input: ConversionInput,
): Promise<ConvertedContent | { failureReason: string }> {
  try {
    return completeContent(await parseFile(input), input);
  } catch (error) {
    if (error instanceof ImportError || error instanceof SheetEditError) {
      return { failureReason: error.message };
    }
    if (error instanceof MarkdownError) {
      return { failureReason: TOO_DEEP_MESSAGE };
    }
    // The Office libraries have no error class for malformed input.
    if (input.format === 'docx' || input.format === 'xlsx') {
      return {
        failureReason: `The file is damaged or was written in an unusual way. Open it in ${input.format === 'docx' ? 'Word' : 'Excel'}, save it again and import that copy.`,
      };
    }
    throw error;
  }
}

export const convertFileTask = defineWorkerTask(import.meta.url, convertFile);

/** The Office libraries are loaded on demand, because each takes tens of megabytes in every thread. */
async function parseFile({
  format,
  bytes,
  isSpreadsheet,
}: ConversionInput): Promise<ParsedContent> {
  switch (format) {
    case 'html':
      return parseHtml(decodeText(bytes), isSpreadsheet);
    case 'markdown':
      return parseMarkdownFile(decodeText(bytes));
    case 'csv':
      return parseCsv(decodeText(bytes));
    case 'tsv':
      return parseCsv(decodeText(bytes), '\t');
    case 'docx':
      return (await import('./parse-docx.ts')).parseDocx(Buffer.from(bytes));
    case 'xlsx':
      return (await import('./parse-xlsx.ts')).parseXlsx(Buffer.from(bytes));
  }
}

function completeContent(
  { tabs, ...content }: ParsedContent,
  input: ConversionInput,
): ConvertedContent {
  if (getDepth(content.blocks) > MAX_BLOCK_DEPTH) {
    throw new ImportError(TOO_DEEP_MESSAGE);
  }
  if (input.messageFile) {
    const text = decodeText(input.messageFile.bytes);
    const { messages, notes } =
      input.messageFile.format === 'html'
        ? parseHtml(text)
        : { messages: parseMarkdownComments(text), notes: [] };
    content.messages = content.messages.concat(messages);
    notes.forEach(note => content.notes.add(note));
    if (messages.length === 0) {
      content.notes.add('No comment could be read from the comments file.');
    }
  }
  const { exactTitle, title: sourceTitle = input.title } = content;
  const title =
    exactTitle && matchesFileName(exactTitle, sourceTitle)
      ? exactTitle
      : sourceTitle;
  const titledContent = { ...content, ...separateTitle(content.blocks, title) };
  if (tabs.length === 0) {
    return titledContent;
  }
  const sheet = buildSheet(input.tableSheetId, tabs, content.notes);
  const blocks = replaceBlocks(
    titledContent.blocks,
    block => sheet.liveTables.get(block.id) ?? block,
  );
  return {
    ...titledContent,
    blocks,
    sheetState: sheet.state,
    anchors: content.type === 'sheet' ? sheet.anchors : content.anchors,
  };
}

/** A first heading that repeats the title is removed, and restores what a file name cannot hold. */
function separateTitle(
  blocks: Block[],
  title: string,
): { title: string; blocks: Block[] } {
  const first = blocks.at(0);
  const heading =
    first?.type === 'heading' && first.level === 1 ? getBlockText(first) : '';
  if (!heading || !matchesFileName(heading, title)) {
    return { title: adaptTitle(title), blocks };
  }
  const isShortened = adaptTitle(heading) !== adaptTitle(heading, Infinity);
  return {
    title: adaptTitle(heading),
    blocks: isShortened ? blocks : blocks.slice(1),
  };
}

function getDepth(blocks: Block[]): number {
  return blocks.reduce(
    (depth, block) => Math.max(depth, 1 + getDepth(getChildBlocks(block))),
    0,
  );
}

function matchesFileName(title: string, fileName: string): boolean {
  const mayBeTruncated =
    Buffer.byteLength(fileName) >= MIN_TRUNCATED_NAME_BYTES;
  return mayBeTruncated
    ? foldTitle(title).startsWith(foldTitle(fileName))
    : isSameTitle(title, fileName);
}
