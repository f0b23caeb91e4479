import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { messages, rooms } from '../../src/chat/chat.tables.ts';
import { createChatWorkspace, listMessages } from '../support/chat.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

describe('paging through 250 messages', () => {
  let reader, room, rows;
  beforeAll(async () => {
    ({ owner: reader, room } = await createChatWorkspace(server));
    const values = Array.from({ length: 250 }, (_value, index) => ({
      roomId: room.id,
      sequence: index + 1,
      clientId: randomUUID(),
      authorId: reader.id,
      body: 'Hello',
    }));
    rows = await server.database.insert(messages).values(values).returning();
    await server.database
      .update(rooms)
      .set({ lastSequence: 250 })
      .where(eq(rooms.id, room.id));
  });

  async function getPageRange(query: string) {
    const { data, nextCursor } = await listMessages(reader, room, query);
    return [data[0]?.sequence, data.at(-1)?.sequence, nextCursor];
  }

  it.each([
    ['', [250, 151, '151']],
    ['cursor=151', [150, 51, '51']],
    ['cursor=51', [50, 1, null]],
    ['afterSequence=10', [110, 11, '11']],
    ['afterSequence=240', [250, 241, '241']],
    ['afterSequence=2147483647', [undefined, undefined, '251']],
  ])('selects the range for "%s"', async (query, expectedRange) => {
    expect(await getPageRange(query)).toEqual(expectedRange);
  });

  it('centres a page on a message', async () => {
    expect(await getPageRange(`aroundMessageId=${rows[119].id}`)).toEqual([
      170,
      71,
      '71',
    ]);
  });
});
