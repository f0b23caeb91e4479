import { items } from '../../src/items/items.tables.ts';
import type { TestServer } from './test-server.ts';

export function insertTestItems(
  server: TestServer,
  workspace,
  itemCount: number,
) {
  const rows = Array.from({ length: itemCount }, (_value, index) => ({
    workspaceId: workspace.id,
    type: 'doc' as const,
    title: `Item ${index}`,
    createdBy: workspace.ownerId,
    updatedBy: workspace.ownerId,
  }));
  return server.database.insert(items).values(rows).returning();
}

/** The ids in the first page of a list. */
export async function listIds(client, path: string) {
  const response = await client.get(path).expect(200);
  return response.body.data.map(row => row.id);
}

export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
