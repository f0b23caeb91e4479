import type { Agent, AgentActivity, AgentSettings } from '../../api/agents';
import type { IconName } from '../../components/Icon';
import { formatRelativeTime } from '../../formatting/formatTime';

export const ACCESS_LABELS = { read: 'Read only', write: 'Read and write' };

interface ActionLabel {
  /** Matches the REST route and the MCP tool of one action. */
  pattern: RegExp;
  icon: IconName;
  read?: string;
  write?: string;
}

const ACTION_LABELS: ActionLabel[] = [
  {
    pattern: /blocks|_document/,
    icon: 'document-text-outline',
    read: 'Read a doc',
    write: 'Edit a doc',
  },
  {
    pattern: /cells|tabs/,
    icon: 'grid-outline',
    read: 'Read a sheet',
    write: 'Edit a sheet',
  },
  { pattern: /search/, icon: 'search-outline', read: 'Search' },
  {
    pattern: /thread|comment/,
    icon: 'chatbox-outline',
    read: 'Read comments',
    write: 'Comment',
  },
  {
    pattern: /message|rooms/,
    icon: 'chatbubbles-outline',
    read: 'Read a chat',
    write: 'Write in a chat',
  },
  { pattern: /reactions/, icon: 'happy-outline', write: 'React' },
  {
    pattern: /task/,
    icon: 'checkmark-done-outline',
    read: 'Check for tasks',
    write: 'Answer a task',
  },
  {
    pattern: /\/items$|list_items|create_item/,
    icon: 'albums-outline',
    read: 'List items',
    write: 'Create an item',
  },
  {
    pattern: /^(GET|PATCH) \/items\/:id$/,
    icon: 'document-outline',
    read: 'Open an item',
    write: 'Rename or move an item',
  },
  {
    pattern: /^DELETE \/items\/:id$/,
    icon: 'trash-outline',
    write: 'Delete an item',
  },
  {
    pattern: /\/folders$/,
    icon: 'folder-outline',
    read: 'List folders',
    write: 'Create a folder',
  },
  {
    pattern: /\/mcp$|\/agents\/me$/,
    icon: 'link-outline',
    read: 'Connect',
    write: 'Connect',
  },
];

const REFUSAL_REASONS: Partial<Record<string, string>> = {
  unauthenticated: 'Its token is revoked',
  stale_block: 'Someone had changed that text',
  validation_failed: 'The request wasn’t valid',
  not_found: 'Not found',
  item_limit_reached: 'The plan’s item limit is reached',
  payload_too_large: 'Too large',
  rate_limited: 'Too many requests',
};

/** An action without a label is shown as its route. */
export function describeAction({ action, isWrite }: AgentActivity): {
  title: string;
  icon: IconName;
} {
  const label = ACTION_LABELS.find(({ pattern }) => pattern.test(action));
  return {
    title: label?.[isWrite ? 'write' : 'read'] ?? action,
    icon: label?.icon ?? 'code-slash-outline',
  };
}

export function describeRefusal({ errorCode }: AgentActivity): string {
  return errorCode === 'forbidden'
    ? 'Outside its access'
    : (REFUSAL_REASONS[errorCode ?? ''] ?? 'Didn’t go through');
}

export function describeLastUse({ lastUsedAt, revokedAt }: Agent): string {
  const timestamp = revokedAt ?? lastUsedAt;
  if (!timestamp) {
    return 'Not used yet';
  }
  const time = formatRelativeTime(timestamp).replace(
    /^(Just|Yesterday)/,
    word => word.toLowerCase(),
  );
  return `${revokedAt ? 'Revoked' : 'Used'} ${time}`;
}

export function describeExposure({
  scope,
  access,
}: Pick<AgentSettings, 'scope' | 'access'>): string {
  const verb = access === 'write' ? 'read and change' : 'read';
  const location =
    scope === 'workspace'
      ? 'this workspace'
      : 'these folders and their subfolders';
  return `The outside service can ${verb} every item in ${location}, with its comments and chat, except restricted ones. It also sees members’ names and messages that mention it.`;
}

export function describeOutOfScope(agentName: string): string {
  return `${agentName} has no access to this item, so it wasn’t asked.`;
}
