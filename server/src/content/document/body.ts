import type * as Y from 'yjs';

export function getDocumentBody(doc: Y.Doc): Y.XmlFragment {
  return doc.getXmlFragment('body');
}

/** The node types that carry a stable `id` attribute. */
export const BLOCK_TYPES = [
  'paragraph',
  'heading',
  'bulletList',
  'orderedList',
  'listItem',
  'taskList',
  'taskItem',
  'blockquote',
  'codeBlock',
  'horizontalRule',
  'image',
  'table',
  'sheetRange',
];
