import { randomUUID } from 'node:crypto';
import { FREE_PLAN_ITEM_LIMIT } from '#content/limits';
import type {
  Item,
  Participant,
  Schemas,
  User,
  Workspace,
} from '../../src/api/types';
import { type Call, createErrorResponse, createPage } from './standInServer';

/** One user, one workspace and its items, in memory. Any address and any code sign in. */
export function createStandInApi(): (call: Call) => unknown {
  const createdAt = new Date().toISOString();
  const user: User = {
    id: randomUUID(),
    email: 'maya@example.com',
    displayName: 'Maya Chen',
    avatarUrl: null,
    passkeyEnabled: true,
    createdAt,
  };
  const workspace: Workspace = {
    id: randomUUID(),
    name: 'Stand-in',
    plan: 'free',
    ownerId: user.id,
    docLimit: FREE_PLAN_ITEM_LIMIT,
    guestLinkPolicy: 'everyone',
    role: 'owner',
    memberCount: 1,
    createdAt,
  };
  const participant: Participant = { ...user, isAgent: false, isActive: true };
  const items = new Map<string, Item>();

  function saveItem(item: Item): Item {
    items.set(item.id, item);
    return item;
  }

  function createItem({
    id = randomUUID(),
    folderId = null,
    visibility = 'workspace',
    ...fields
  }: Schemas['CreateItem']): Item {
    const now = new Date().toISOString();
    return (
      items.get(id) ??
      saveItem({
        ...fields,
        id,
        folderId,
        visibility,
        createdBy: user.id,
        updatedBy: user.id,
        createdAt: now,
        updatedAt: now,
        deletedAt: null,
      })
    );
  }

  return ({ route, body }) => {
    const [, resourceId = ''] = /\/([\da-f-]{36})/.exec(route) ?? [];
    const item = items.get(resourceId);
    const notFound = createErrorResponse(404, 'not_found');
    switch (resourceId ? route.replace(resourceId, '{id}') : route) {
      case 'GET /health':
        return { status: 'ok' };
      case 'POST /auth/code':
      case 'DELETE /auth/session':
      case 'POST /items/{id}/views':
        return {};
      case 'POST /auth/verify':
        return { token: randomUUID(), user } satisfies Schemas['SignInResult'];
      case 'GET /users/me':
        return user;
      case 'GET /workspaces':
        return createPage([workspace]);
      case 'GET /workspaces/{id}/participants':
        return createPage([participant]);
      case 'GET /items':
      case 'GET /items/recent':
        return createPage([...items.values()].reverse());
      case 'POST /items':
        return createItem(body as Schemas['CreateItem']);
      case 'GET /items/{id}':
        return item ?? notFound;
      case 'PATCH /items/{id}':
        return item
          ? saveItem({ ...item, ...(body as Schemas['UpdateItem']) })
          : notFound;
      case 'GET /favorites':
      case 'GET /folders':
      case 'GET /rooms':
      case 'GET /inbox':
      case 'GET /inbox/unread-counts':
      case 'GET /items/{id}/threads':
      case 'GET /items/{id}/versions':
        return createPage([]);
      default:
        return createErrorResponse(503, 'unavailable');
    }
  };
}
