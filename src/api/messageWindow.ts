import type { operations } from './schema';
import type { Schemas } from './types';

export type Message = Schemas['Message'];
type MessagePage = Schemas['MessagePage'];
export type PageQuery = operations['listMessages']['parameters']['query'];

const RETAINED_MESSAGE_COUNT = 100;
/** A device that has missed more starts again from the newest page, and loads the rest on scrolling. */
const MAX_BACKFILL_COUNT = 500;

/** The loaded part of a room's history. */
export interface MessageWindow {
  /** Oldest first, with consecutive sequence numbers. */
  messages: Message[];
  /** Of the room's newest message, which may be outside the window. */
  lastSequence: number;
}

export function getOldestSequence({ messages }: MessageWindow): number {
  return messages[0]?.sequence ?? 1;
}

export function getNewestSequence({ messages }: MessageWindow): number {
  return messages[messages.length - 1]?.sequence ?? 0;
}

export function hasNewerMessages(window: MessageWindow): boolean {
  return getNewestSequence(window) < window.lastSequence;
}

export function createWindow({
  data,
  lastSequence,
}: MessagePage): MessageWindow {
  return { messages: [...data].reverse(), lastSequence };
}

/** Messages that would leave a gap are not added; they only advance `lastSequence`. */
export function mergeWindows(
  window: MessageWindow,
  addition: MessageWindow,
): MessageWindow {
  const lastSequence = Math.max(window.lastSequence, addition.lastSequence);
  const startSequence = getOldestSequence(addition);
  const endSequence = getNewestSequence(addition);
  if (
    startSequence > getNewestSequence(window) + 1 ||
    endSequence < getOldestSequence(window) - 1
  ) {
    return { ...window, lastSequence };
  }
  const messages = [
    ...window.messages.filter(({ sequence }) => sequence < startSequence),
    ...addition.messages,
    ...window.messages.filter(({ sequence }) => sequence > endSequence),
  ];
  return { messages, lastSequence };
}

export function addMessage(
  window: MessageWindow,
  message: Message,
): MessageWindow {
  // An acknowledgement can arrive after a change to the same message.
  return message.sequence <= getNewestSequence(window)
    ? window
    : mergeWindows(window, {
        messages: [message],
        lastSequence: message.sequence,
      });
}

export function trimWindow(window: MessageWindow): MessageWindow {
  if (window.messages.length <= RETAINED_MESSAGE_COUNT) {
    return window;
  }
  return {
    ...window,
    messages: window.messages.slice(-RETAINED_MESSAGE_COUNT),
  };
}

/** Reads the range of `cachedWindow` again, for missed changes. Without an anchor it continues to the newest message. */
export async function loadWindow(
  fetchPage: (query: PageQuery) => Promise<MessagePage>,
  cachedWindow: MessageWindow | undefined,
  anchorMessageId?: string,
): Promise<MessageWindow> {
  if (!cachedWindow) {
    return createWindow(await fetchPage({ aroundMessageId: anchorMessageId }));
  }
  const fetchWindowAfter = async (afterSequence: number) =>
    createWindow(await fetchPage({ afterSequence }));
  let window = await fetchWindowAfter(getOldestSequence(cachedWindow) - 1);
  const cachedSequence = getNewestSequence(cachedWindow);
  const endSequence = anchorMessageId
    ? Math.min(cachedSequence, window.lastSequence)
    : window.lastSequence;
  if (
    endSequence - cachedSequence > MAX_BACKFILL_COUNT ||
    window.messages.length === 0
  ) {
    return createWindow(await fetchPage({}));
  }
  while (getNewestSequence(window) < endSequence) {
    window = mergeWindows(
      window,
      await fetchWindowAfter(getNewestSequence(window)),
    );
  }
  return window;
}
