import { unwrapResponse } from '../../src/api/unwrapResponse';
import type { DemoWorkspace } from './demoWorkspace';

export async function seedFolders({
  workspaceId,
  maya,
  sam,
  priya,
  jonas,
  items,
}: DemoWorkspace): Promise<void> {
  function createFolder(name: string, parentId?: string) {
    return unwrapResponse(
      maya.api.POST('/folders', { body: { workspaceId, parentId, name } }),
    );
  }

  const move = await createFolder('Warehouse move');
  await createFolder('Floor plans', move.id);
  await createFolder('Carrier quotes', move.id);
  const handbook = await createFolder('Team handbook');

  const moves = [
    { editor: maya, item: items.handbook, folder: handbook },
    { editor: priya, item: items.checklist, folder: handbook },
    { editor: jonas, item: items.budget, folder: move },
    { editor: sam, item: items.plan, folder: move },
  ];
  for (const { editor, item, folder } of moves) {
    await unwrapResponse(
      editor.api.PATCH('/items/{id}', {
        params: { path: { id: item.id } },
        body: { folderId: folder.id },
      }),
    );
  }

  for (const { id: itemId } of [items.plan, items.budget, items.review]) {
    await unwrapResponse(
      maya.api.PUT('/favorites/{itemId}', { params: { path: { itemId } } }),
    );
  }
}
