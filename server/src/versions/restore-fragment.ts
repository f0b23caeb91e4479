import { isDeepStrictEqual } from 'node:util';
import * as Y from 'yjs';
import { diffSequences } from '../content/diff-sequences.ts';
import { groupAdjacent } from '../content/document/inlines.ts';
import { readTextRuns } from '../content/document/read-inlines.ts';
import { updateText } from '../content/document/update-text.ts';

export type XmlNode = Y.XmlElement | Y.XmlText;

/**
 * Makes `fragment` equal to `source` and keeps every node and word that they share, so that carets,
 * comment ranges and concurrent typing in those stay attached.
 */
export function restoreFragment(
  fragment: Y.XmlFragment,
  source: Y.XmlFragment,
): void {
  const entries = diffSequences(
    listNodes(fragment),
    listNodes(source),
    getNodeKey,
  );
  deleteNodes(
    fragment,
    entries.flatMap(entry =>
      entry.change === 'deleted' ? [entry.previous] : [],
    ),
  );
  let previousSibling: XmlNode | null = null;
  for (const entry of entries.filter(entry => entry.change !== 'deleted')) {
    const node: XmlNode =
      entry.change === 'unchanged'
        ? entry.previous
        : insertEmptyCopy(fragment, previousSibling, entry.next);
    restoreNode(node, entry.next);
    previousSibling = node;
  }
}

/** Deletes each run of neighbours at once, because Yjs finds an index by walking from the first child. */
export function deleteNodes(fragment: Y.XmlFragment, nodes: XmlNode[]): void {
  const nodeSet = new Set<unknown>(nodes);
  let index = 0;
  for (const run of groupAdjacent(fragment.toArray(), node =>
    nodeSet.has(node),
  )) {
    if (nodeSet.has(run[0])) {
      fragment.delete(index, run.length);
    } else {
      index += run.length;
    }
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

/** Inserts after `previousSibling`, or at the start when it is null. */
export function insertEmptyCopy(
  fragment: Y.XmlFragment,
  previousSibling: XmlNode | null,
  source: XmlNode,
): XmlNode {
  const node =
    source instanceof Y.XmlElement
      ? new Y.XmlElement(source.nodeName)
      : new Y.XmlText();
  fragment.insertAfter(previousSibling, [node]);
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
