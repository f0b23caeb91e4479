import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/auth/auth.tables.ts';
import { deviceTokens } from '../../src/notifications/push/push.tables.ts';
import { createDirectRoom, sendTestMessage } from '../support/chat.ts';
import { createTestUser } from '../support/factories.ts';
import {
  createTestDocument,
  createTestThread,
  fetchInbox,
  registerTestDevice,
} from '../support/notifications.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function createMemberWithDevice(token?: string) {
  const team = await createTestDocument(server);
  const device = await registerTestDevice(server, team.member, token);
  return {
    ...team,
    device,
    mentionMember: () =>
      createTestThread(
        team.owner,
        team.item,
        `<@${team.member.id}> check this`,
      ),
  };
}

describe('push', () => {
  it('sends a mention with names and its target', async () => {
    const { member, item, device, mentionMember } =
      await createMemberWithDevice();

    const thread = await mentionMember();

    expect(await device.listPushes()).toMatchObject([
      {
        title: 'Maya Chen mentioned you',
        body: 'Plan: @Sam Okafor check this',
        userId: member.id,
        target: { itemId: item.id, threadId: thread.id },
      },
    ]);
  });

  it('sends a direct message without an inbox entry', async () => {
    const { owner, member, workspace, device } = await createMemberWithDevice();
    const ownerDevice = await registerTestDevice(server, owner);

    const message = await sendTestMessage(
      owner,
      await createDirectRoom(owner, member, workspace),
      { body: 'Five minutes?' },
    );

    expect(await device.listPushes()).toMatchObject([
      {
        title: 'Maya Chen',
        body: 'Five minutes?',
        target: { targetId: message.id },
      },
    ]);
    expect([
      await fetchInbox(member, workspace),
      await ownerDevice.listPushes(),
    ]).toEqual([[], []]);
  });

  it('sends one push for a direct message with a mention', async () => {
    const { owner, member, workspace, device } = await createMemberWithDevice();

    await sendTestMessage(
      owner,
      await createDirectRoom(owner, member, workspace),
      { body: `<@${member.id}> now?` },
    );

    expect(await device.listPushes()).toHaveLength(1);
  });

  it('sends nothing from a muted room', async () => {
    const { owner, member, workspace, device } = await createMemberWithDevice();
    const room = await createDirectRoom(owner, member, workspace);
    await member.patch(`/rooms/${room.id}/state`, { isMuted: true });

    await sendTestMessage(owner, room, { body: 'Five minutes?' });

    expect(await device.listPushes()).toEqual([]);
  });

  it('stops when another account registers the same device', async () => {
    const { device, mentionMember } = await createMemberWithDevice();

    await registerTestDevice(
      server,
      await createTestUser(server),
      device.token,
    );
    await mentionMember();

    expect(await device.listPushes()).toEqual([]);
  });

  it('stops when the session is revoked', async () => {
    const { member, device, mentionMember } = await createMemberWithDevice();

    await member.delete('/auth/session').expect(204);
    await mentionMember();

    expect(await device.listPushes()).toEqual([]);
  });

  it('stops when the session has expired', async () => {
    const { member, device, mentionMember } = await createMemberWithDevice();

    await server.database
      .update(sessions)
      .set({ lastUsedAt: new Date(0) })
      .where(eq(sessions.userId, member.id));
    await mentionMember();

    expect(await device.listPushes()).toEqual([]);
  });

  it('sends only to the latest token of a session', async () => {
    const { member, device, mentionMember } = await createMemberWithDevice();

    const renewedDevice = await registerTestDevice(server, member);
    await mentionMember();

    expect([
      (await device.listPushes()).length,
      (await renewedDevice.listPushes()).length,
    ]).toEqual([0, 1]);
  });

  it('deletes a token that the provider refuses', async () => {
    const { device, mentionMember } =
      await createMemberWithDevice('invalid-token');

    await mentionMember();
    await device.listPushes();

    expect(
      await server.database.$count(
        deviceTokens,
        eq(deviceTokens.token, device.token),
      ),
    ).toBe(0);
  });
});
