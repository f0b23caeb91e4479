import { z } from 'zod';
import type { ParsedMessage } from '../convert/parsed-content.ts';
import { getFragmentText } from '../convert/html/dom.ts';
import { getQuipId } from './addresses.ts';
import type { QuipClient } from './quip-client.ts';

const PAGE_SIZE = 100;
const ADDRESS = /https?:\/\/[\w./-]*\w/g;

const messageSchema = z.object({
  id: z.string(),
  author_name: z.string().nullish(),
  created_usec: z.number(),
  text: z.string().nullish(),
  parts: z
    .array(z.tuple([z.string(), z.string()]))
    .optional()
    .catch(undefined),
  files: z.array(z.object({ name: z.string().default('') })).default([]),
  mention_user_ids: z.array(z.string()).default([]),
  like_user_ids: z.array(z.string()).default([]),
  annotation: z
    .object({
      id: z.string(),
      highlight_section_ids: z.array(z.string()).default([]),
    })
    .nullish(),
});

type QuipMessage = z.infer<typeof messageSchema>;

/** `userNames` is a cache of names by user id, which this call extends. */
export async function fetchMessages(
  client: QuipClient,
  threadId: string,
  userNames: Map<string, string>,
): Promise<{ messages: ParsedMessage[]; notes: string[] }> {
  const messages = await fetchAllPages(client, threadId);
  const unknownIds = [
    ...new Set(messages.flatMap(message => message.mention_user_ids)),
  ].filter(id => !userNames.has(id));
  const users = await client.fetchByIds(
    '/1/users/',
    z.object({ name: z.string() }),
    unknownIds,
  );
  unknownIds.forEach(id =>
    userNames.set(id, users.get(id)?.name ?? 'Unknown person'),
  );
  return {
    messages: messages.map(message => convertMessage(message, userNames)),
    notes: [
      ...(messages.some(message => message.files.length > 0)
        ? ['Files attached to messages were kept by name only.']
        : []),
      ...(messages.some(message => message.like_user_ids.length > 0)
        ? ['Likes on messages weren’t kept.']
        : []),
    ],
  };
}

/** Oldest first. The time bound is inclusive, so each page repeats the end of the previous one. */
async function fetchAllPages(
  client: QuipClient,
  threadId: string,
): Promise<QuipMessage[]> {
  const messagesById = new Map<string, QuipMessage>();
  let bound = {};
  for (;;) {
    const page = await client.fetchJson(
      `/1/messages/${encodeURIComponent(threadId)}`,
      z.array(messageSchema),
      { count: String(PAGE_SIZE), ...bound },
    );
    const previousCount = messagesById.size;
    page.forEach(message => messagesById.set(message.id, message));
    if (page.length < PAGE_SIZE || messagesById.size === previousCount) {
      return [...messagesById.values()].reverse();
    }
    bound = {
      max_created_usec: String(
        Math.min(...page.map(message => message.created_usec)),
      ),
    };
  }
}

function convertMessage(
  {
    author_name,
    created_usec,
    text,
    parts = [],
    files,
    annotation,
  }: QuipMessage,
  userNames: Map<string, string>,
): ParsedMessage {
  const body = (
    text || parts.map(([, html]) => getFragmentText(html)).join('\n')
  ).replace(ADDRESS, address => {
    const name = userNames.get(getQuipId(address) ?? '');
    return name ? `@${name}` : address;
  });
  return {
    authorName: author_name ?? '',
    text: [body, ...files.map(file => `[File: ${file.name}]`)].join('\n'),
    createdAt: new Date(created_usec / 1000),
    anchorIds: annotation
      ? [annotation.id, ...annotation.highlight_section_ids]
      : [],
  };
}
