import pg from 'pg';
import {
  AGENT_TOKEN_PREFIX,
  generateToken,
  hashSecret,
} from '../src/auth/tokens.ts';

/**
 * Gives a new token to the oldest agent named `agentName` in the workspaces of `memberEmail`, since
 * the earlier token cannot be read back. Returns undefined when that agent is missing or revoked.
 */
export async function replaceAgentToken(
  databaseUrl: string,
  memberEmail: string,
  agentName: string,
): Promise<string | undefined> {
  const token = AGENT_TOKEN_PREFIX + generateToken();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rowCount } = await client
    .query(
      `update agents set token_hash = $1 where revoked_at is null and id = (
         select agents.id from agents join memberships using (workspace_id) join users on users.id = user_id
         where email = $2 and name = $3 order by agents.created_at limit 1)`,
      [hashSecret(token), memberEmail, agentName],
    )
    .finally(() => client.end());
  return rowCount === 1 ? token : undefined;
}
