import dayjs from 'dayjs';
import type { Message } from '../../api/messageWindow';
import type { OutboxEntry } from '../../store/outboxSlice';
import { isOwnMessage } from './roomLabels';

const GROUPING_INTERVAL_MS = 5 * 60_000;

export interface MessageRow {
  /** Stays the same when an outbox entry becomes a message. */
  key: string;
  message: Message;
  /** Set until the server has the message. */
  outboxEntry?: OutboxEntry;
  isOwn: boolean;
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
  isContinuation: boolean;
}

interface MessageRowSources {
  messages: Message[];
  outboxEntries: OutboxEntry[];
  userId: string;
  initialReadSequence: number;
}

export function buildMessageRows({
  messages,
  outboxEntries,
  userId,
  initialReadSequence,
}: MessageRowSources): MessageRow[] {
  // An entry outlives its delivery when the acknowledgement is lost.
  const unsentEntries = outboxEntries.filter(
    entry =>
      !messages.some(
        ({ clientId, authorId }) =>
          clientId === entry.clientId && authorId === userId,
      ),
  );
  const allMessages = [
    ...messages,
    ...unsentEntries.map(entry => createUnsentMessage(entry, userId)),
  ];
  // The first unread message is older than the window unless the window begins at or before it.
  const firstUnread =
    messages[0]?.sequence <= initialReadSequence + 1
      ? messages.find(
          message =>
            message.sequence > initialReadSequence &&
            message.authorId !== userId &&
            !message.deletedAt,
        )
      : undefined;
  return allMessages.map((message, index) => {
    const previous: Message | undefined = allMessages[index - 1];
    const isFirstOfDay =
      !previous || !dayjs(previous.createdAt).isSame(message.createdAt, 'day');
    const isFirstUnread = message === firstUnread;
    return {
      key: `${message.authorId}/${message.clientId}`,
      message,
      outboxEntry: unsentEntries[index - messages.length],
      isOwn: isOwnMessage(message, userId),
      isFirstOfDay,
      isFirstUnread,
      isContinuation:
        !isFirstOfDay && !isFirstUnread && isSameGroup(previous, message),
    };
  });
}

function isSameGroup(previous: Message, message: Message): boolean {
  return (
    previous.authorId === message.authorId &&
    previous.importedAuthorName === message.importedAuthorName &&
    Date.parse(message.createdAt) - Date.parse(previous.createdAt) <
      GROUPING_INTERVAL_MS
  );
}

function createUnsentMessage(
  { roomId, clientId, body, itemRef = null, createdAt }: OutboxEntry,
  authorId: string,
): Message {
  return {
    id: clientId,
    roomId,
    sequence: 0,
    clientId,
    authorId,
    importedAuthorName: null,
    body,
    itemRef,
    reactions: [],
    createdAt,
    editedAt: null,
    deletedAt: null,
  };
}
