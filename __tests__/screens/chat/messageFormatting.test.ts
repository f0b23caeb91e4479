import { buildMessageRows } from '../../../src/screens/chat/messageRows';
import { splitLinks } from '../../../src/screens/conversation/splitLinks';
import { createTestMessage } from '../../support/chatData';
import { TEST_USER } from '../../support/testData';

function buildRows(messages, options = {}) {
  return buildMessageRows({
    messages,
    outboxEntries: [],
    userId: TEST_USER.id,
    initialReadSequence: Infinity,
    ...options,
  });
}

describe('message rows', () => {
  it('groups an author’s messages within five minutes', () => {
    const times = ['12:00', '12:04', '12:10'];
    const rows = buildRows(
      times.map((time, index) =>
        createTestMessage(index + 1, { createdAt: `2027-01-04T${time}:00` }),
      ),
    );

    expect(rows.map(row => row.isContinuation)).toEqual([false, true, false]);
  });

  it('marks the first message of each day', () => {
    const times = ['04T23:58', '04T23:59', '05T00:00'];
    const rows = buildRows(
      times.map((time, index) =>
        createTestMessage(index + 1, { createdAt: `2027-01-${time}:00` }),
      ),
    );

    expect(rows.map(row => row.isFirstOfDay)).toEqual([true, false, true]);
  });

  it('puts the unread divider before the first unread message of someone else', () => {
    const rows = buildRows(
      [
        createTestMessage(1),
        createTestMessage(2, { authorId: TEST_USER.id }),
        createTestMessage(3),
      ],
      { initialReadSequence: 1 },
    );

    expect(rows.map(row => row.isFirstUnread)).toEqual([false, false, true]);
  });

  it('shows a stored message once when its acknowledgement was lost', () => {
    const message = createTestMessage(1, { authorId: TEST_USER.id });

    const rows = buildRows([message], {
      outboxEntries: [{ ...message, position: 1, status: 'pending' }],
    });

    expect(rows).toMatchObject([{ message, outboxEntry: undefined }]);
  });
});

describe('links', () => {
  it.each([
    ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
    ['(www.example.com)', ['https://www.example.com']],
    ['(https://example.com/Dock_(pier)).', ['https://example.com/Dock_(pier)']],
    ['ftp://example.com and file:///notes', []],
  ])('finds the addresses in %s', (text, expectedHrefs) => {
    const segments = splitLinks(text);

    expect(segments.flatMap(({ href }) => href ?? [])).toEqual(expectedHrefs);
    expect(segments.map(segment => segment.text).join('')).toBe(text);
  });
});
