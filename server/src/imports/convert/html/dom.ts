import {
  defaultTreeAdapter,
  type DefaultTreeAdapterTypes,
  parse,
  parseFragment,
} from 'parse5';
import { ImportError, TOO_DEEP_MESSAGE } from '../../import-error.ts';

export type HtmlElement = DefaultTreeAdapterTypes.Element;
export type HtmlNode = DefaultTreeAdapterTypes.ChildNode;
type ParentNode = DefaultTreeAdapterTypes.ParentNode;

/** The parser's time is quadratic in the depth. */
const MAX_ELEMENT_DEPTH = 400;
/** Written by exporters that serialize as XML. HTML would leave these elements open. */
const SELF_CLOSED_TAG =
  /<(a|b|i|u|del|code|control|span|div|title|script)(\s[^<>]{0,2000})?\/>/g;

export function parseDom(html: string): ParentNode {
  let depth = 0;
  const treeAdapter = {
    ...defaultTreeAdapter,
    onItemPush() {
      if (++depth > MAX_ELEMENT_DEPTH) {
        throw new ImportError(TOO_DEEP_MESSAGE);
      }
    },
    onItemPop() {
      depth--;
    },
  };
  return parse(html.replace(SELF_CLOSED_TAG, '<$1$2></$1>'), {
    treeAdapter,
    scriptingEnabled: false,
  });
}

export function isElement(node: HtmlNode): node is HtmlElement {
  return 'tagName' in node;
}

export function getAttribute(
  element: HtmlElement,
  name: string,
): string | undefined {
  return element.attrs.find(attribute => attribute.name === name)?.value;
}

export function hasClass(element: HtmlElement, className: string): boolean {
  return (
    getAttribute(element, 'class')?.split(/\s+/).includes(className) ?? false
  );
}

export function getStyle(element: HtmlElement, property: string): string {
  const declarations = getAttribute(element, 'style')?.split(';') ?? [];
  const [, value = ''] =
    declarations
      .map(declaration => declaration.split(':'))
      .find(([name]) => name.trim() === property) ?? [];
  return value.trim().toLowerCase();
}

export function listChildren(
  parent: ParentNode,
  ...tagNames: string[]
): HtmlElement[] {
  return parent.childNodes
    .filter(isElement)
    .filter(child => tagNames.includes(child.tagName));
}

/** Does not search inside a match. */
export function findElements(
  parent: ParentNode,
  isMatch: (element: HtmlElement) => boolean,
): HtmlElement[] {
  return parent.childNodes
    .filter(isElement)
    .flatMap(child => (isMatch(child) ? child : findElements(child, isMatch)));
}

/** The text as written, with a newline for each `br`. */
export function getRawText(node: HtmlNode): string {
  if (isElement(node)) {
    return node.tagName === 'br'
      ? '\n'
      : node.childNodes.map(getRawText).join('');
  }
  return 'value' in node ? node.value.replaceAll('\u200B', '') : '';
}

export function getFragmentText(html: string): string {
  return parseFragment(html).childNodes.map(getRawText).join('');
}
