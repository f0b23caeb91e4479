/** The body of a message or comment is plain text, in which `<@id>` mentions a member or an agent. */
const MENTION = /<@([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})>/gi;
const WORD_CHARACTER = /[\p{L}\p{N}_]/u;
const MAX_QUERY_LENGTH = 30;

interface MentionCandidate {
  id: string;
  displayName: string;
}

type BodySegment =
  { type: 'text'; text: string } | { type: 'mention'; id: string };

export function formatMention(id: string): string {
  return `<@${id}>`;
}

export function splitMentions(body: string): BodySegment[] {
  // `split` puts each captured id at an odd index.
  return body
    .split(MENTION)
    .map((part, index): BodySegment =>
      index % 2 === 1
        ? { type: 'mention', id: part.toLowerCase() }
        : { type: 'text', text: part },
    );
}

/** Each id once, in order of appearance. */
export function listMentionedIds(body: string): string[] {
  return [
    ...new Set(
      splitMentions(body).flatMap(segment =>
        segment.type === 'mention' ? [segment.id] : [],
      ),
    ),
  ];
}

/** Replaces each `<@id>` with `@Name`. */
export function decodeMentions(
  body: string,
  getName: (id: string) => string,
): string {
  return body.replace(
    MENTION,
    (_match, id: string) => `@${getName(id.toLowerCase())}`,
  );
}

/**
 * Replaces `@Full Name`, or `@First`, with `<@id>` where the name identifies one of `candidates`.
 * Among candidates with the same name, one of `pickedIds` is chosen.
 */
export function encodeMentions(
  text: string,
  candidates: MentionCandidate[],
  pickedIds: string[] = [],
): string {
  let body = '';
  let copiedLength = 0;
  for (const { index } of text.matchAll(/@/g)) {
    const match =
      index >= copiedLength &&
      isMentionStart(text, index) &&
      matchName(text, index + 1, candidates, pickedIds);
    if (match) {
      body += text.slice(copiedLength, index) + formatMention(match.id);
      copiedLength = index + 1 + match.name.length;
    }
  }
  return body + text.slice(copiedLength);
}

/** The unfinished mention that ends at `caretIndex`; `startIndex` is the index of its `@`. */
export function findMentionQuery(
  text: string,
  caretIndex: number,
): { startIndex: number; query: string } | undefined {
  const startIndex = text.slice(0, caretIndex).lastIndexOf('@');
  const query = text.slice(startIndex + 1, caretIndex);
  const isQuery =
    startIndex >= 0 &&
    isMentionStart(text, startIndex) &&
    query.length <= MAX_QUERY_LENGTH &&
    !/^\s|\s$|\n/.test(query);
  return isQuery ? { startIndex, query } : undefined;
}

/** The candidates in whose name a word begins with `query`, ignoring case and accents. */
export function filterMentionCandidates<Candidate extends MentionCandidate>(
  candidates: Candidate[],
  query: string,
): Candidate[] {
  const prefix = ` ${foldName(query)}`;
  return candidates.filter(({ displayName }) =>
    ` ${foldName(displayName)}`.includes(prefix),
  );
}

function foldName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** False for the `@` of an e-mail address or a URL. */
function isMentionStart(text: string, index: number): boolean {
  return !/[\w/<.]/.test(text.charAt(index - 1));
}

function matchName(
  text: string,
  startIndex: number,
  candidates: MentionCandidate[],
  pickedIds: string[],
) {
  const matches = candidates.flatMap(({ id, displayName }) => {
    const name = [displayName, displayName.split(' ')[0]].find(variant => {
      const endIndex = startIndex + variant.length;
      return (
        text.slice(startIndex, endIndex).toLowerCase() ===
          variant.toLowerCase() && !WORD_CHARACTER.test(text.charAt(endIndex))
      );
    });
    return name ? [{ id, name }] : [];
  });
  const maxLength = Math.max(...matches.map(({ name }) => name.length));
  const longestMatches = matches.filter(
    ({ name }) => name.length === maxLength,
  );
  return longestMatches.length === 1
    ? longestMatches[0]
    : longestMatches.find(({ id }) => pickedIds.includes(id));
}
