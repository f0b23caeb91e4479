import { isFormula } from '../../../content/formula/input.ts';
import { ImportError } from '../../import-error.ts';
import { isSameTitle } from '../text.ts';
import { getBlockText } from '../../../content/document/blocks.ts';
import { createParsedContent, type ParsedContent } from '../parsed-content.ts';
import { convertChildren } from './blocks.ts';
import { findElements, getRawText, parseDom } from './dom.ts';
import type { HtmlContext, SourceTable } from './html-context.ts';
import { extractMessages } from './messages.ts';

/** Quip opens a document with its title, as an `h1` with a section id. */
const QUIP_TITLE = /<h1 id=["']?(?:temp:C:\w+|[A-Za-z]{3}[\dA-Z]CA\w{5})["'>]/;

/** Reads ordinary HTML and Quip's dialects. `isSpreadsheet` is what the source says about the thread. */
export function parseHtml(html: string, isSpreadsheet = false): ParsedContent {
  const dom = parseDom(html);
  const [body] = findElements(dom, element => element.tagName === 'body');
  const [head] = findElements(dom, element => element.tagName === 'head');
  if (!body) {
    throw new ImportError(
      'The page only frames other pages. Import those instead.',
    );
  }
  const content = createParsedContent('doc');
  const context: HtmlContext = {
    content,
    tables: [],
    numberedLists: [],
    convertContent: (element, marks) =>
      convertChildren(context, element, marks),
  };
  content.messages = extractMessages(body, content.notes);
  content.blocks = convertChildren(context, body, {}, true);
  content.title =
    findElements(head, element => element.tagName === 'title')
      .map(getRawText)[0]
      ?.trim() || undefined;

  const first = content.blocks.at(0);
  const isQuipDocument =
    QUIP_TITLE.test(html) || html.includes('data-section-style');
  if (isQuipDocument && first?.type === 'heading' && first.level === 1) {
    content.title ??= getBlockText(first);
  }
  const isTitle = (index: number) =>
    index === 0 &&
    first?.type === 'heading' &&
    isSameTitle(getBlockText(first), content.title ?? '');
  const hasOnlyTables =
    context.tables.length > 0 &&
    content.blocks.every(
      (block, index) =>
        block.type === 'table' ||
        isTitle(index) ||
        (block.type === 'paragraph' && block.inlines.length === 0),
    );
  const isSheet =
    hasOnlyTables &&
    (isSpreadsheet || context.tables.every(table => table.hasColumnLetters));
  const tables = isSheet ? context.tables : selectLiveTables(context.tables);
  tables
    .flatMap(table => table.tabNotes)
    .forEach(note => content.notes.add(note));
  content.tabs = tables.map(table => table.tab);
  return isSheet
    ? { ...content, type: 'sheet', blocks: [], anchors: new Map() }
    : content;
}

/** The tables with formulas, and those that a formula names. */
function selectLiveTables(tables: SourceTable[]): SourceTable[] {
  const listFormulas = ({ tab }: SourceTable) =>
    tab.cells.map(cell => cell.raw).filter(isFormula);
  const formulaText = tables
    .flatMap(listFormulas)
    .join('\n')
    .replaceAll("'!", '!');
  return tables.filter(
    table =>
      listFormulas(table).length > 0 ||
      (table.tab.name !== '' && formulaText.includes(`${table.tab.name}!`)),
  );
}
