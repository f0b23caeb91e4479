import { formatMention } from '#content/mentions';
import type { Schemas } from '../../src/api/types';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import { answerTasks } from '../demoAgent';
import { createApiClient } from './apiClient';
import type { ApiSession } from './apiSession';
import { postMessage } from './chatRequests';
import type { DemoWorkspace } from './demoWorkspace';

export const DEMO_AGENT_NAME = 'Ledger';

export async function createAgent(
  serverUrl: string,
  admin: ApiSession,
  body: Schemas['CreateAgent'],
) {
  const { agent, token } = await unwrapResponse(
    admin.api.POST('/agents', { body }),
  );
  return { ...agent, token, api: createApiClient(serverUrl, token) };
}

export async function seedAgents({
  serverUrl,
  workspaceId,
  maya,
  items,
}: DemoWorkspace): Promise<void> {
  const { data: folders } = await unwrapResponse(
    maya.api.GET('/folders', { params: { query: { workspaceId } } }),
  );
  const createFolderAgent = (
    name: string,
    access: 'read' | 'write',
    folderName: string,
  ) =>
    createAgent(serverUrl, maya, {
      workspaceId,
      name,
      access,
      scope: 'folders',
      folderIds: folders
        .filter(folder => folder.name === folderName)
        .map(folder => folder.id),
    });

  const ledger = await createFolderAgent(
    DEMO_AGENT_NAME,
    'write',
    'Warehouse move',
  );
  await postMessage(
    maya,
    items.budget.id,
    `${formatMention(ledger.id)} set C8 to 3`,
  );
  await answerTasks(ledger.api);

  const stockWatch = await createFolderAgent(
    'Stock Watch',
    'read',
    'Team handbook',
  );
  await unwrapResponse(
    stockWatch.api.GET('/items/{id}/blocks', {
      params: { path: { id: items.checklist.id } },
    }),
  );
  // Refused, which gives the activity log an example.
  await stockWatch.api.PATCH('/items/{id}/cells', {
    params: { path: { id: items.budget.id } },
    body: { cells: [{ ref: 'C2', raw: '48' }] },
  });
}
