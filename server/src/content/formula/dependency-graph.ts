import { containsPosition } from './address.ts';
import {
  type Cell,
  type Column,
  type GraphNode,
  type TabRange,
  TREE_LEAF_COUNT,
} from './cell-store.ts';

/*
 * An edge leads from a node to the formula cell that reads it. A range does not get an edge from
 * each of its cells: it is split into the O(log n) aligned blocks of a segment tree that cover it,
 * and every node has an implicit edge to the smallest block that encloses it.
 */

const MAX_TREE_RANGE_COLUMN_COUNT = 32;

export function addEdges(cell: Cell): void {
  cell.formula?.precedents.forEach(getPrecedent => {
    const precedent = getPrecedent(cell.rowIndex);
    if (isWide(precedent)) {
      const { wideRanges } = precedent.tab;
      wideRanges.set(cell, [...(wideRanges.get(cell) ?? []), precedent.range]);
    } else {
      visitCoveringNodes(precedent, cell, addEdge);
    }
  });
}

export function removeEdges(cell: Cell): void {
  cell.formula?.precedents.forEach(getPrecedent => {
    const precedent = getPrecedent(cell.rowIndex);
    if (isWide(precedent)) {
      precedent.tab.wideRanges.delete(cell);
    } else {
      visitCoveringNodes(precedent, cell, removeEdge);
    }
  });
}

/** False when no formula reads `cell` or any range of its column. */
export function mayHaveDependents({ dependents, column }: Cell): boolean {
  return (
    dependents.length > 0 ||
    column.blocks.size > 0 ||
    column.tab.wideRanges.size > 0
  );
}

/**
 * Orders `changedCells` and all that depends on them with Kahn's algorithm, so that no call
 * recurses along a chain. `cyclicCells` are in a cycle or depend on one.
 */
export function sortDependents(changedCells: Cell[]): {
  orderedCells: Cell[];
  cyclicCells: Cell[];
} {
  const dirtyNodes = markDirtyNodes(changedCells);
  const readyNodes = dirtyNodes.filter(node => node.pendingCount === 0);
  // Index loops: without a JIT, an iterator for each node doubles the time of a recalculation.
  for (let nodeIndex = 0; nodeIndex < readyNodes.length; nodeIndex++) {
    const node = readyNodes[nodeIndex];
    const { successors } = node;
    node.isDirty = false;
    for (let index = 0; index < successors.length; index++) {
      if (--successors[index].pendingCount === 0) {
        readyNodes.push(successors[index]);
      }
    }
  }
  const cyclicNodes =
    readyNodes.length < dirtyNodes.length
      ? dirtyNodes.filter(node => node.isDirty)
      : [];
  for (const node of cyclicNodes) {
    node.isDirty = false;
    node.pendingCount = 0;
  }
  return {
    orderedCells: readyNodes.filter(isCell),
    cyclicCells: cyclicNodes.filter(isCell),
  };
}

/** Sets `pendingCount` of each reachable node to the number of its dirty predecessors. */
function markDirtyNodes(changedCells: Cell[]): GraphNode[] {
  const dirtyNodes: GraphNode[] = [];
  for (const cell of changedCells) {
    if (!cell.isDirty) {
      cell.isDirty = true;
      dirtyNodes.push(cell);
    }
  }
  for (let nodeIndex = 0; nodeIndex < dirtyNodes.length; nodeIndex++) {
    const node = dirtyNodes[nodeIndex];
    const successors = listSuccessors(node);
    node.successors = successors;
    for (let index = 0; index < successors.length; index++) {
      const successor = successors[index];
      successor.pendingCount++;
      if (!successor.isDirty) {
        successor.isDirty = true;
        dirtyNodes.push(successor);
      }
    }
  }
  return dirtyNodes;
}

function listSuccessors(node: GraphNode): GraphNode[] {
  const { column } = node;
  const block = column.blocks.size > 0 ? findEnclosingBlock(node) : null;
  const successors = block ? node.dependents.concat(block) : node.dependents;
  return column.tab.wideRanges.size > 0 && isCell(node)
    ? successors.concat(listWideDependents(node))
    : successors;
}

function findEnclosingBlock({
  column,
  treeIndex,
}: GraphNode): GraphNode | null {
  for (
    let index = getParentIndex(treeIndex);
    index > 0;
    index = getParentIndex(index)
  ) {
    const block = column.blocks.get(index);
    if (block) {
      return block;
    }
  }
  return null;
}

function listWideDependents({ column, rowIndex }: Cell): Cell[] {
  const position = { rowIndex, columnIndex: column.index };
  const dependents: Cell[] = [];
  column.tab.wideRanges.forEach((ranges, dependent) => {
    if (ranges.some(range => containsPosition(range, position))) {
      dependents.push(dependent);
    }
  });
  return dependents;
}

function visitCoveringNodes(
  { tab, range }: TabRange,
  dependent: Cell,
  visit: (node: GraphNode, dependent: Cell) => void,
): void {
  for (
    let columnIndex = range.startColumnIndex;
    columnIndex <= range.endColumnIndex;
    columnIndex++
  ) {
    const column = tab.getColumn(columnIndex);
    if (range.startRowIndex === range.endRowIndex) {
      visit(column.getCell(range.startRowIndex), dependent);
      continue;
    }
    let startIndex = TREE_LEAF_COUNT + range.startRowIndex;
    let endIndex = TREE_LEAF_COUNT + range.endRowIndex + 1;
    while (startIndex < endIndex) {
      if (startIndex % 2 === 1) {
        visit(getNode(column, startIndex++), dependent);
      }
      if (endIndex % 2 === 1) {
        visit(getNode(column, --endIndex), dependent);
      }
      startIndex /= 2;
      endIndex /= 2;
    }
  }
}

function getNode(column: Column, treeIndex: number): GraphNode {
  if (treeIndex >= TREE_LEAF_COUNT) {
    return column.getCell(treeIndex - TREE_LEAF_COUNT);
  }
  let block = column.blocks.get(treeIndex);
  if (!block) {
    block = {
      column,
      treeIndex,
      dependents: [],
      successors: [],
      pendingCount: 0,
      isDirty: false,
    };
    column.blocks.set(treeIndex, block);
  }
  return block;
}

function addEdge(node: GraphNode, dependent: Cell): void {
  node.dependents.push(dependent);
}

function removeEdge(node: GraphNode, dependent: Cell): void {
  node.dependents.splice(node.dependents.indexOf(dependent), 1);
  if (node.dependents.length === 0) {
    node.column.blocks.delete(node.treeIndex);
  }
}

function getParentIndex(treeIndex: number): number {
  return Math.floor(treeIndex / 2);
}

function isCell(node: GraphNode): node is Cell {
  return node.treeIndex >= TREE_LEAF_COUNT;
}

function isWide({ range }: TabRange): boolean {
  return (
    range.endColumnIndex - range.startColumnIndex >= MAX_TREE_RANGE_COLUMN_COUNT
  );
}
