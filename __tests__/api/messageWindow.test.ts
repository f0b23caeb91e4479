import {
  addMessage,
  hasNewerMessages,
  loadWindow,
} from '../../src/api/messageWindow';
import { createSequenceRange, createTestMessage } from '../support/chatData';

function createTestWindow(
  startSequence,
  endSequence,
  lastSequence = endSequence,
) {
  return {
    messages: createSequenceRange(startSequence, endSequence).map(sequence =>
      createTestMessage(sequence),
    ),
    lastSequence,
  };
}

/** Serves pages of 100 from a room with `lastSequence` messages. */
function createPageSource(lastSequence) {
  return async ({ afterSequence = lastSequence - 100 }) => ({
    data: createTestWindow(
      afterSequence + 1,
      Math.min(afterSequence + 100, lastSequence),
    ).messages.reverse(),
    nextCursor: null,
    lastSequence,
  });
}

function listSequences(window) {
  return window.messages.map(message => message.sequence);
}

describe('the message window', () => {
  it('appends a message once', () => {
    const message = createTestMessage(4);

    expect(
      listSequences(
        addMessage(addMessage(createTestWindow(1, 3), message), message),
      ),
    ).toEqual([1, 2, 3, 4]);
  });

  it('backfills 150 missed messages when a live one arrives first', async () => {
    const window = addMessage(createTestWindow(1, 10), createTestMessage(161));
    expect(hasNewerMessages(window)).toBe(true);

    expect(
      listSequences(await loadWindow(createPageSource(161), window)),
    ).toEqual(createSequenceRange(1, 161));
  });

  it('starts from the newest page after a long absence', async () => {
    expect(
      listSequences(
        await loadWindow(createPageSource(5000), createTestWindow(1, 10)),
      ),
    ).toEqual(createSequenceRange(4901, 5000));
  });

  it('keeps its range when it is anchored to a message', async () => {
    const window = await loadWindow(
      createPageSource(5000),
      createTestWindow(201, 300, 5000),
      'message-250',
    );

    expect(listSequences(window)).toEqual(createSequenceRange(201, 300));
  });
});
