import { truncateText } from './text.ts';

const MAX_EXCERPT_LENGTH = 400;
const TRUNCATED_MENTION = /<(@[\da-f-]*)?…$/i;
const ITEM_NOUNS = { doc: 'a doc', sheet: 'a sheet', deck: 'a deck' };

interface NotificationSubject {
  kind: 'mention' | 'reply' | 'share' | 'agent_edit';
  itemTitle: string | null;
  itemType: keyof typeof ITEM_NOUNS | null;
  roomName: string | null;
}

/** The start of `text` on one line, never ending inside a mention. */
export function formatExcerpt(text: string): string {
  return truncateText(
    text.replace(/\s+/g, ' ').trim(),
    MAX_EXCERPT_LENGTH,
  ).replace(TRUNCATED_MENTION, '…');
}

/** The words after the actor's name, in the inbox and in a push. */
export function formatNotificationAction({
  kind,
  itemType,
}: NotificationSubject): string {
  const itemNoun = ITEM_NOUNS[itemType ?? 'doc'];
  return {
    mention: 'mentioned you',
    reply: 'replied to you',
    share: `shared ${itemNoun} with you`,
    agent_edit: `edited ${itemNoun}`,
  }[kind];
}

export function formatNotificationSource({
  itemTitle,
  roomName,
}: NotificationSubject): string {
  return itemTitle ?? (roomName ? `#${roomName}` : 'Direct message');
}
