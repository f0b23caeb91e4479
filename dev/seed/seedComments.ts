import type { Item } from '../../src/api/types';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import type { ApiSession } from './apiSession';
import type { DemoWorkspace } from './demoWorkspace';

/** Attaches to the block that contains `quote`, or to the whole item without one. */
export async function createThread(
  { api }: ApiSession,
  item: Item,
  body: string,
  quote?: string,
) {
  const params = { path: { id: item.id } };
  const blocks = quote
    ? (await unwrapResponse(api.GET('/items/{id}/blocks', { params }))).data
    : [];
  const anchorBlockId = blocks.find(
    block => quote && block.markdown.includes(quote),
  )?.id;
  return unwrapResponse(
    api.POST('/items/{id}/threads', {
      params,
      body: { anchorBlockId, quote, body },
    }),
  );
}

export function createReply(
  { api }: ApiSession,
  threadId: string,
  body: string,
) {
  return unwrapResponse(
    api.POST('/threads/{id}/comments', {
      params: { path: { id: threadId } },
      body: { body },
    }),
  );
}

async function addReactions(
  sessions: ApiSession[],
  commentId: string,
  emoji: string,
): Promise<void> {
  for (const { api } of sessions) {
    await unwrapResponse(
      api.PUT('/reactions', {
        body: {
          targetType: 'comment',
          targetId: commentId,
          emoji,
          isPresent: true,
        },
      }),
    );
  }
}

export async function seedComments({
  workspaceId,
  maya,
  sam,
  priya,
  jonas,
  items,
}: DemoWorkspace): Promise<void> {
  const leaseThread = await createThread(
    jonas,
    items.plan,
    `<@${maya.user.id}> the landlord has countersigned.`,
    'Sign the Kent lease',
  );
  await unwrapResponse(
    maya.api.PATCH('/threads/{id}', {
      params: { path: { id: leaseThread.id } },
      body: { resolved: true },
    }),
  );
  await unwrapResponse(
    priya.api.POST('/items/{id}/shares', {
      params: { path: { id: items.checklist.id } },
      body: { userIds: [maya.user.id] },
    }),
  );
  await unwrapResponse(maya.api.POST('/inbox/read', { body: { workspaceId } }));

  const pauseThread = await createThread(
    priya,
    items.plan,
    `<@${sam.user.id}> check this. Can we get it down to one day?`,
    'Orders pause for 48 hours',
  );
  const reply = await createReply(
    sam,
    pauseThread.id,
    'Yes, if we count the top shelves on Thursday. I’ll ask Jonas.',
  );
  await addReactions([sam, jonas], pauseThread.comments[0].id, '👀');
  await addReactions([maya, priya, jonas], reply.id, '👍');
  await addReactions([priya], reply.id, '🎉');

  const budgetThread = await createThread(
    maya,
    items.budget,
    'Does the freight line include insurance?',
  );
  await createReply(jonas, budgetThread.id, 'It does, up to $250,000 a truck.');
  await createThread(
    priya,
    items.plan,
    `<@${maya.user.id}> can you sign off on the dates?`,
    'February 20',
  );
}
