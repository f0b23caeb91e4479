import type { Executor } from '../database/database.ts';
import { selectParticipants } from '../workspaces/participants.service.ts';

export async function selectParticipantNames(
  executor: Executor,
  workspaceId: string,
): Promise<Map<string, string>> {
  const participants = await selectParticipants(executor, workspaceId);
  return new Map(participants.map(({ id, displayName }) => [id, displayName]));
}
