import type { Item } from '../../src/api/types';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import {
  type ApiSession,
  joinWorkspace,
  signInWithCode,
  type SignInTarget,
} from './apiSession';

export const DEMO_DOMAIN = 'harborgoods.example';

export type DemoWorkspace = Awaited<ReturnType<typeof createDemoWorkspace>>;

/** The demo's members and its items, still without content. */
export async function createDemoWorkspace(
  target: SignInTarget,
  domain: string,
) {
  const maya = await signInWithCode(target, `maya@${domain}`, 'Maya Chen');
  const sam = await signInWithCode(target, `sam@${domain}`, 'Sam Okafor');
  const priya = await signInWithCode(target, `priya@${domain}`, 'Priya Nair');
  const jonas = await signInWithCode(target, `jonas@${domain}`, 'Jonas Weber');
  const { id: workspaceId } = await unwrapResponse(
    maya.api.POST('/workspaces', { body: { name: 'Harbor Ops' } }),
  );
  for (const member of [sam, priya, jonas]) {
    await joinWorkspace(maya, workspaceId, member);
  }

  async function createItem(
    creator: ApiSession,
    type: Item['type'],
    title: string,
  ): Promise<Item> {
    const item = await unwrapResponse(
      creator.api.POST('/items', { body: { workspaceId, type, title } }),
    );
    for (const { api } of [maya, sam]) {
      await unwrapResponse(
        api.POST('/items/{id}/views', { params: { path: { id: item.id } } }),
      );
    }
    return item;
  }

  const items = {
    handbook: await createItem(maya, 'doc', 'How we work'),
    review: await createItem(maya, 'deck', 'January ops review'),
    checklist: await createItem(priya, 'doc', 'Returns checklist'),
    budget: await createItem(jonas, 'sheet', 'Move budget 2027'),
    plan: await createItem(sam, 'doc', 'Warehouse move plan'),
  };
  return {
    serverUrl: target.serverUrl,
    workspaceId,
    maya,
    sam,
    priya,
    jonas,
    items,
  };
}
