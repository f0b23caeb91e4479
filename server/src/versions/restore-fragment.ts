import { isDeepStrictEqual } from 'node:util';
import * as Y from 'yjs';
import { diffSequences } from '../content/diff-sequences.ts';
import { readTextRuns } from '../content/document/read-inlines.ts';
import { updateText } from '../content/document/update-text.ts';

type XmlNode = Y.XmlElement | Y.XmlText;

/**
 * Makes `fragment` equal to `source` and keeps every node and word that they share, so that carets,
 * comment ranges and concurrent typing in those stay attached.
 */
export function restoreFragment(
  fragment: Y.XmlFragment,
  source: Y.XmlFragment,
): void {
  let index = 0;
  for (const entry of diffSequences(
    listNodes(fragment),
    listNodes(source),
    getNodeKey,
  )) {
    if (entry.change === 'deleted') {
      fragment.delete(index);
      continue;
    }
    const node =
      entry.change === 'unchanged'
        ? entry.previous
        : insertEmptyCopy(fragment, index, entry.next);
    restoreNode(node, entry.next);
    index++;
  }
}

function listNodes(fragment: Y.XmlFragment): XmlNode[] {
  return fragment
    .toArray()
    .filter(node => node instanceof Y.XmlElement || node instanceof Y.XmlText);
}

function getNodeKey(node: XmlNode): string {
  return node instanceof Y.XmlElement
    ? `${node.nodeName}:${node.getAttribute('id') ?? ''}`
    : '#text';
}

export function insertEmptyCopy(
  fragment: Y.XmlFragment,
  index: number,
  source: XmlNode,
): XmlNode {
  const node =
    source instanceof Y.XmlElement
      ? new Y.XmlElement(source.nodeName)
      : new Y.XmlText();
  fragment.insert(index, [node]);
  return node;
}

export function restoreNode(node: XmlNode, source: XmlNode): void {
  if (node instanceof Y.XmlElement && source instanceof Y.XmlElement) {
    restoreAttributes(node, source);
    restoreFragment(node, source);
  } else if (node instanceof Y.XmlText && source instanceof Y.XmlText) {
    updateText(node, readTextRuns(source));
  }
}

export function restoreAttributes(
  element: Y.XmlElement,
  source: Y.XmlElement,
): void {
  const attributes = source.getAttributes();
  for (const name of Object.keys({
    ...element.getAttributes(),
    ...attributes,
  })) {
    const value = attributes[name];
    if (value === undefined) {
      element.removeAttribute(name);
    } else if (!isDeepStrictEqual(element.getAttribute(name), value)) {
      element.setAttribute(name, value);
    }
  }
}
