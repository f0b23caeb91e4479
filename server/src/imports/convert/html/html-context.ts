import type {
  Block,
  ListBlock,
  Marks,
} from '../../../content/document/block-types.ts';
import type { ParsedContent, ParsedTab } from '../parsed-content.ts';
import type { HtmlElement } from './dom.ts';

export interface SourceTable {
  tab: ParsedTab;
  hasColumnLetters: boolean;
  /** What is lost if the table becomes a tab. */
  tabNotes: string[];
}

/** The state of one document's conversion. */
export interface HtmlContext {
  content: ParsedContent;
  tables: SourceTable[];
  /** The latest numbered list at each depth, whose count a later section may continue. */
  numberedLists: ListBlock[];
  /** Converts the children of a paragraph, list item, cell or quote. */
  convertContent(element: HtmlElement, marks: Marks): Block[];
}
