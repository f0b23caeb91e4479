import { randomUUID } from 'node:crypto';
import type {
  Block,
  ListBlock,
  Marks,
} from '../../../content/document/block-types.ts';
import {
  findElements,
  getAttribute,
  getRawText,
  getStyle,
  hasClass,
  type HtmlElement,
  isElement,
} from './dom.ts';
import { createParagraph } from '../parsed-content.ts';
import type { HtmlContext } from './html-context.ts';

/** Quip writes every list as `ul`; the `data-section-style` of its wrapper gives the kind. */
const TYPE_BY_SECTION_STYLE = new Map<string | undefined, ListBlock['type']>([
  ['5', 'bulletList'],
  ['6', 'orderedList'],
  ['7', 'taskList'],
]);

export function isListElement({ tagName }: HtmlElement): boolean {
  return tagName === 'ul' || tagName === 'ol';
}

/** In Quip a sublist is a sibling of its parent item, which can be the last item of the previous section. */
export function appendList(
  context: HtmlContext,
  blocks: Block[],
  element: HtmlElement,
  marks: Marks,
  section = getParentElement(element),
  depth = 0,
): void {
  const sectionType =
    section &&
    TYPE_BY_SECTION_STYLE.get(getAttribute(section, 'data-section-style'));
  const listType =
    sectionType ?? (element.tagName === 'ol' ? 'orderedList' : 'bulletList');
  let list: ListBlock | undefined;
  for (const child of element.childNodes) {
    if (isElement(child) && isListElement(child)) {
      const previous = blocks.at(-1);
      const parentItem =
        previous && 'start' in previous ? previous.children.at(-1) : undefined;
      appendList(
        context,
        parentItem?.children ?? blocks,
        child,
        marks,
        section,
        depth + 1,
      );
    } else if (isElement(child) || getRawText(child).trim()) {
      const checkbox = isElement(child) ? findCheckbox(child) : undefined;
      const type = checkbox ? 'taskList' : listType;
      if (list?.type !== type) {
        list = { type, id: randomUUID(), start: 1, children: [] };
        if (type === 'orderedList') {
          list.start = getStartNumber(context, element, section, depth);
          context.numberedLists[depth] = list;
        }
        blocks.push(list);
      }
      const isChecked = checkbox
        ? getAttribute(checkbox, 'checked') !== undefined
        : isElement(child) && hasClass(child, 'checked');
      list.children.push({
        type: type === 'taskList' ? 'taskItem' : 'listItem',
        id: randomUUID(),
        isChecked: type === 'taskList' && isChecked,
        children: isElement(child)
          ? context.convertContent(child, marks)
          : [createParagraph(getRawText(child).trim())],
      });
    }
  }
}

function getParentElement({
  parentNode,
}: HtmlElement): HtmlElement | undefined {
  return parentNode && 'tagName' in parentNode ? parentNode : undefined;
}

function findCheckbox(item: HtmlElement): HtmlElement | undefined {
  const [first] = findElements(
    item,
    element => element.tagName === 'input' || isListElement(element),
  );
  return first && getAttribute(first, 'type') === 'checkbox'
    ? first
    : undefined;
}

function getStartNumber(
  context: HtmlContext,
  element: HtmlElement,
  section: HtmlElement | undefined,
  depth: number,
): number {
  const previous = context.numberedLists.at(depth);
  if (section && previous && hasClass(section, 'list-numbering-continue')) {
    return previous.start + previous.children.length;
  }
  const start =
    section && hasClass(section, 'list-numbering-restart-at')
      ? getStyle(section, `--indent${depth}`)
      : getAttribute(element, 'start');
  return /^\d{1,9}$/.test(start ?? '') ? Number(start) : 1;
}
