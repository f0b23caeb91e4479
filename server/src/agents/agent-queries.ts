import { eq } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import { agents } from './agents.tables.ts';

/** An author id does not tell whether it names a user or an agent. */
export async function isAgentId(
  executor: Executor,
  actorId: string,
): Promise<boolean> {
  return (await executor.$count(agents, eq(agents.id, actorId))) > 0;
}
