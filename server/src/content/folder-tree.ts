export interface FolderNode {
  id: string;
  parentId: string | null;
}

/** The folders from the root down to `folderId`. Empty for the root or an unknown id. */
export function getFolderPath<Node extends FolderNode>(
  nodes: Node[],
  folderId: string | null,
): Node[] {
  const node = nodes.find(({ id }) => id === folderId);
  return node ? [...getFolderPath(nodes, node.parentId), node] : [];
}

/** The number of levels in the subtree of `folderId`, including its own. */
export function getSubtreeHeight(
  nodes: FolderNode[],
  folderId: string,
): number {
  let height = 0;
  let levelIds = new Set<string | null>([folderId]);
  while (levelIds.size > 0) {
    const parentIds = levelIds;
    levelIds = new Set(
      nodes.filter(node => parentIds.has(node.parentId)).map(node => node.id),
    );
    height++;
  }
  return height;
}
