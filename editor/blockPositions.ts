import type { Node } from '@tiptap/pm/model';

export interface BlockPosition {
  node: Node;
  position: number;
}

const indexes = new WeakMap<Node, Map<string, BlockPosition>>();

export function findBlockPosition(
  doc: Node,
  blockId: string,
): BlockPosition | undefined {
  let index = indexes.get(doc);
  if (!index) {
    index = indexBlocks(doc);
    indexes.set(doc, index);
  }
  return index.get(blockId);
}

function indexBlocks(doc: Node): Map<string, BlockPosition> {
  const index = new Map<string, BlockPosition>();
  doc.descendants((node, position) => {
    index.set(node.attrs.id, { node, position });
    return !node.isTextblock;
  });
  return index;
}
