import type { Agent } from '../agents/agents.tables.ts';

export interface UserActor {
  kind: 'user';
  id: string;
  sessionId: string;
}

export interface AgentActor extends Pick<
  Agent,
  'id' | 'workspaceId' | 'scope' | 'folderIds' | 'access'
> {
  kind: 'agent';
}

/** The user or agent that makes a request. A job acts for a user without a session. */
export type Actor = Omit<UserActor, 'sessionId'> | AgentActor;

export type AccessLevel = 'read' | 'write';
