import { formatMention } from '#content/mentions';
import type { Schemas } from '../../src/api/types';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import type { ApiSession } from './apiSession';
import { createRoom, findGeneralRoom, postMessage } from './chatRequests';
import type { DemoWorkspace } from './demoWorkspace';

type Message = Schemas['Message'];

export async function seedChat(demo: DemoWorkspace): Promise<void> {
  await seedTeamRooms(demo);
  await seedDirectMessages(demo);
  await seedSideChats(demo);
}

async function seedTeamRooms({
  workspaceId,
  maya,
  sam,
  priya,
  jonas,
  items,
}: DemoWorkspace): Promise<void> {
  const createTeamRoom = (
    creator: ApiSession,
    name: string,
    members: ApiSession[],
  ) =>
    createRoom(creator, {
      workspaceId,
      kind: 'team',
      name,
      memberIds: members.map(({ user }) => user.id),
    });

  const returns = await createTeamRoom(priya, 'returns', [jonas]);
  await postMessage(
    priya,
    returns.id,
    'Damaged stock goes on the yellow rack from now on.',
    items.checklist.id,
  );

  const suppliers = await createTeamRoom(maya, 'suppliers', [sam]);
  await postMessage(maya, suppliers.id, 'Sent the new terms to Alder');

  const general = await findGeneralRoom(maya, workspaceId);
  await markRead(
    maya,
    await postMessage(priya, general.id, 'Lunch is here 🌮'),
  );

  const move = await createTeamRoom(sam, 'warehouse-move', [
    maya,
    priya,
    jonas,
  ]);
  await postMessage(sam, move.id, 'Kent keys are at the front desk.');
  const count = await postMessage(
    sam,
    move.id,
    'Aisles 1 to 6 are counted. That’s 412 pallets, with three aisles to go.',
  );
  await addReactions(count, '💪', [priya, jonas]);
  await postMessage(
    priya,
    move.id,
    'Here’s the budget with the new freight quote from Northline.',
    items.budget.id,
  );
  await markRead(
    maya,
    await postMessage(maya, move.id, 'Thanks. Still $1,500 under.'),
  );
  const trucks = await postMessage(
    jonas,
    move.id,
    'Trucks are booked for the 20th',
  );
  await addReactions(trucks, '👍', [sam, priya, maya]);
  await addReactions(trucks, '🎉', [sam, priya]);
}

async function seedDirectMessages({
  workspaceId,
  maya,
  sam,
  priya,
}: DemoWorkspace): Promise<void> {
  const priyaRoom = await createRoom(maya, {
    workspaceId,
    kind: 'dm',
    memberIds: [priya.user.id],
  });
  await postMessage(maya, priyaRoom.id, 'The deck looks great');

  const samRoom = await createRoom(sam, {
    workspaceId,
    kind: 'dm',
    memberIds: [maya.user.id],
  });
  await postMessage(
    sam,
    samRoom.id,
    'The landlord sent the dock drawings: https://harborgoods.example/kent/docks',
  );
  await postMessage(sam, samRoom.id, 'Got five minutes before stand-up?');
}

async function seedSideChats({
  maya,
  sam,
  priya,
  jonas,
  items,
}: DemoWorkspace): Promise<void> {
  await markRead(
    maya,
    await postMessage(priya, items.review.id, 'Added the risks slide'),
  );

  const roomId = items.plan.id;
  await addReactions(
    await postMessage(
      sam,
      roomId,
      'First draft is up. Shout if the dates clash with anything.',
    ),
    '👍',
    [priya, jonas],
  );
  await postMessage(
    jonas,
    roomId,
    'Northline can do eight trucks on the 20th for $10,240.',
  );
  await postMessage(
    maya,
    roomId,
    `Book it. ${formatMention(priya.user.id)} update the freight line, please.`,
  );
  const reply = await postMessage(
    priya,
    roomId,
    'Done. Freight is now $10,240, which leaves $1,500 of the budget.',
  );
  await addReactions(reply, '🙌', [maya, sam]);
  await markRead(maya, reply);
}

async function addReactions(
  message: Message,
  emoji: string,
  reactors: ApiSession[],
): Promise<void> {
  const body = {
    targetType: 'message',
    targetId: message.id,
    emoji,
    isPresent: true,
  } as const;
  await Promise.all(
    reactors.map(({ api }) => unwrapResponse(api.PUT('/reactions', { body }))),
  );
}

async function markRead(
  { api }: ApiSession,
  { roomId, sequence }: Message,
): Promise<void> {
  await unwrapResponse(
    api.PATCH('/rooms/{id}/state', {
      params: { path: { id: roomId } },
      body: { lastReadSequence: sequence },
    }),
  );
}
