import { describe, expect, it } from 'vitest';
import {
  createChatWorkspace,
  listMessages,
  sendTestMessage,
} from '../support/chat.ts';
import { createTestUser } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

describe('reactions', () => {
  function setReaction(user, message, emoji, isPresent = true) {
    return user.put('/reactions', {
      targetType: 'message',
      targetId: message.id,
      emoji,
      isPresent,
    });
  }

  async function createMessage() {
    const team = await createChatWorkspace(server);
    return { ...team, message: await sendTestMessage(team.owner, team.room) };
  }

  it('groups variants of an emoji and ignores a repeated request', async () => {
    const { owner, member, room, message } = await createMessage();

    await setReaction(owner, message, '\u{1F44D}').expect(200);
    await setReaction(owner, message, '\u{1F44D}').expect(200);
    await setReaction(member, message, '\u{1F44D}\uFE0F').expect(200);

    const [{ reactions }] = (await listMessages(owner, room)).data;
    expect(reactions).toEqual([
      { emoji: '👍', userIds: [owner.id, member.id] },
    ]);
  });

  it('removes a reaction', async () => {
    const { owner, message } = await createMessage();
    await setReaction(owner, message, '👍').expect(200);

    expect(
      (await setReaction(owner, message, '👍', false)).body.reactions,
    ).toEqual([]);
  });

  it('stores each emoji in its fully qualified form', async () => {
    const { owner, message } = await createMessage();

    for (const emoji of ['❤️', '1️⃣', '✌🏽', '🏳️‍🌈', '👩‍⚕️', '🇩🇪']) {
      const response = await setReaction(
        owner,
        message,
        emoji.replaceAll('\uFE0F', ''),
      );
      expect(response.body.reactions).toContainEqual({
        emoji,
        userIds: [owner.id],
      });
    }
  });

  it('refuses text that is not one emoji', async () => {
    const { owner, message } = await createMessage();

    const responses = await Promise.all(
      ['', 'ok', '1', '👍👍'].map(text => setReaction(owner, message, text)),
    );

    expect(responses.map(({ status }) => status)).toEqual([400, 400, 400, 400]);
  });

  it('refuses a user who cannot read the room', async () => {
    const { message } = await createMessage();

    expect(
      (await setReaction(await createTestUser(server), message, '👍')).status,
    ).toBe(404);
  });
});
