import type { Item } from '../../api/types';
import type { Replica } from '../../sync/Replica';

export type ItemRouteParams = {
  itemId: string;
  /** The block id, cell key or slide id to scroll to and highlight. */
  anchorId?: string;
  /** The comment thread to open. */
  threadId?: string;
};

/** What a new comment thread attaches to. */
export interface CommentAnchor {
  /** A block id, a cell's key or a slide id. */
  anchorBlockId: string;
  quote: string;
  /** For selected text: the editor page's encoded Yjs relative positions. */
  range?: string;
}

/** The props of the document, sheet and deck editors. Only a document's replica can still be loading. */
export interface ItemEditorProps {
  item: Item;
  replica: Replica;
  params: ItemRouteParams;
}
