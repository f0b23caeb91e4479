import { isDeepStrictEqual } from 'node:util';
import * as Y from 'yjs';
import {
  getBlockId,
  getBlockText,
  listElements,
  readBlock,
} from '../content/document/blocks.ts';
import {
  deleteNodes,
  insertEmptyCopy,
  restoreAttributes,
  restoreNode,
  type XmlNode,
} from './restore-fragment.ts';

const CONTAINER_TYPES = [
  'bulletList',
  'orderedList',
  'taskList',
  'listItem',
  'taskItem',
  'blockquote',
  'table',
  'tableRow',
  'tableCell',
  'tableHeader',
];

export interface RevertReport {
  /** The count of blocks or cells that the edit changed. */
  changeCount: number;
  /** A label for each block or cell that was left as it is, by its id. */
  conflicts: Map<string, string>;
}

interface Revisions<Value> {
  before: Value;
  after: Value;
  current: Value;
}

/** Takes the changes from `before` to `after` back in `current`, except in blocks that differ from `after`. */
export function revertBlocks(
  { before, after, current }: Revisions<Y.XmlFragment>,
  report: RevertReport,
): void {
  const beforeById = indexElements(before);
  const afterById = indexElements(after);
  const currentById = indexElements(current);
  const deletedElements: Y.XmlElement[] = [];
  for (const [id, afterElement] of afterById) {
    const beforeElement = beforeById.get(id);
    const element = currentById.get(id);
    if (areEqual(beforeElement, afterElement)) {
      continue;
    }
    if (
      element &&
      beforeElement &&
      areSameContainer([beforeElement, afterElement, element])
    ) {
      revertContainer(
        { before: beforeElement, after: afterElement, current: element },
        report,
      );
      continue;
    }
    report.changeCount++;
    if (!element || !areEqual(element, afterElement)) {
      if (!areEqual(element, beforeElement)) {
        report.conflicts.set(id, getElementText(element ?? afterElement));
      }
    } else if (beforeElement?.nodeName === element.nodeName) {
      restoreNode(element, beforeElement);
    } else {
      deletedElements.push(element);
      if (beforeElement) {
        restoreNode(
          insertEmptyCopy(current, element, beforeElement),
          beforeElement,
        );
      }
    }
  }
  deleteNodes(current, deletedElements);
  reinsertElements(current, beforeById, afterById, report);
}

function revertContainer(
  revisions: Revisions<Y.XmlElement>,
  report: RevertReport,
): void {
  const { before, after, current } = revisions;
  if (!isDeepStrictEqual(before.getAttributes(), after.getAttributes())) {
    report.changeCount++;
    if (isDeepStrictEqual(current.getAttributes(), after.getAttributes())) {
      restoreAttributes(current, before);
    }
  }
  revertBlocks(revisions, report);
}

/** Puts each deleted element back after the nearest of its earlier siblings that still exists. */
function reinsertElements(
  parent: Y.XmlFragment,
  beforeById: Map<string, Y.XmlElement>,
  afterById: Map<string, Y.XmlElement>,
  report: RevertReport,
): void {
  const currentById = indexElements(parent);
  const usedIds = new Set(listDescendantIds(parent));
  let previousSibling: XmlNode | null = null;
  for (const [id, element] of beforeById) {
    previousSibling = currentById.get(id) ?? previousSibling;
    if (afterById.has(id) || currentById.has(id)) {
      continue;
    }
    report.changeCount++;
    // A second copy of a descendant that survives elsewhere would duplicate its id.
    if (
      listDescendantIds(element).some(descendantId => usedIds.has(descendantId))
    ) {
      report.conflicts.set(id, getElementText(element));
      continue;
    }
    previousSibling = insertEmptyCopy(parent, previousSibling, element);
    restoreNode(previousSibling, element);
  }
}

function indexElements(parent: Y.XmlFragment): Map<string, Y.XmlElement> {
  return new Map(
    listElements(parent).map(element => [getElementId(element), element]),
  );
}

/** A table row or cell has no id, and takes that of its first paragraph. */
function getElementId(element: Y.XmlElement): string {
  return (
    element.getAttribute('id') ??
    listDescendantIds(element).at(0) ??
    getBlockId(element)
  );
}

function listDescendantIds(parent: Y.XmlFragment): string[] {
  return listElements(parent).flatMap(element =>
    [element.getAttribute('id') ?? [], listDescendantIds(element)].flat(),
  );
}

function areEqual(left?: Y.XmlElement, right?: Y.XmlElement): boolean {
  return left?.toJSON() === right?.toJSON();
}

function areSameContainer(elements: Y.XmlElement[]): boolean {
  return CONTAINER_TYPES.some(type =>
    elements.every(element => element.nodeName === type),
  );
}

function getElementText(element: Y.XmlElement): string {
  const block = readBlock(element);
  return block
    ? getBlockText(block)
    : listElements(element).map(getElementText).join(' ');
}
