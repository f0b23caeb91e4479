import { type Attributes, Node } from '@tiptap/core';

/** Declares string attributes that are written to HTML as `data-<kebab-case name>`. */
function createDataAttributes(names: string[]): Attributes {
  const entries = names.map(name => {
    const htmlName = `data-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
    const attribute = {
      default: null,
      parseHTML: (element: HTMLElement) => element.getAttribute(htmlName),
      renderHTML: (values: Record<string, unknown>) => ({
        [htmlName]: values[name],
      }),
    };
    return [name, attribute] as const;
  });
  return Object.fromEntries(entries);
}

/** `kind` is `member`, `agent` or `item`. The name is resolved from `targetId` when it is shown. */
export const MentionNode = Node.create({
  name: 'mention',
  group: 'inline',
  inline: true,
  atom: true,
  selectable: false,
  addAttributes: () => createDataAttributes(['kind', 'targetId']),
  parseHTML: () => [{ tag: 'span[data-target-id]' }],
  renderHTML: ({ HTMLAttributes }) => ['span', HTMLAttributes],
});

/** `fileId` names a file on the Sheaf server; a document holds no address of another host. */
export const ImageNode = Node.create({
  name: 'image',
  group: 'block',
  atom: true,
  addAttributes: () =>
    createDataAttributes(['fileId', 'alt', 'width', 'height']),
  parseHTML: () => [{ tag: 'figure[data-file-id]' }],
  renderHTML: ({ HTMLAttributes }) => ['figure', HTMLAttributes],
});

/** A live range of the sheet `itemId`, addressed by the ids of its corner rows and columns. */
export const SheetRangeNode = Node.create({
  name: 'sheetRange',
  group: 'block',
  atom: true,
  addAttributes: () =>
    createDataAttributes([
      'itemId',
      'tabId',
      'startRowId',
      'startColumnId',
      'endRowId',
      'endColumnId',
    ]),
  parseHTML: () => [{ tag: 'div[data-item-id]' }],
  renderHTML: ({ HTMLAttributes }) => ['div', HTMLAttributes],
});
