import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { decodeMentions } from '../content/mentions.ts';
import { getParticipantName } from '../content/participant-names.ts';
import { Database } from '../database/database.ts';
import { users } from '../users/users.tables.ts';
import { selectParticipantNames } from '../workspaces/participants.service.ts';
import { memberships } from '../workspaces/workspaces.tables.ts';
import { createSnippet, findMatches, highlightText } from './highlights.ts';
import {
  MAX_RESULT_COUNT,
  type SearchRequest,
  selectContentMatches,
  selectMessageMatches,
  selectTitleMatches,
} from './search-queries.ts';
import type {
  DocResult,
  HighlightedText,
  MessageResult,
  PersonResult,
  SearchQuery,
  SearchResults,
} from './search.schemas.ts';
import type { SearchSegment } from './search.tables.ts';
import { buildTsQuery, removeMentions, splitWords } from './terms.ts';

interface SearchContext extends SearchRequest {
  words: string[];
  /** Shows mentions as names. */
  createBodySnippet(body: string): HighlightedText;
}

@Injectable()
export class SearchService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
  ) {}

  async searchWorkspace(
    actor: Actor,
    { workspaceId, q }: SearchQuery,
  ): Promise<SearchResults> {
    await this.access.requireWorkspaceAccess(actor, workspaceId);
    const words = splitWords(q);
    if (words.length === 0) {
      return { docs: [], messages: [], people: [] };
    }
    const names = await selectParticipantNames(this.database, workspaceId);
    const getName = (id: string) => getParticipantName(names, id);
    const context: SearchContext = {
      actor,
      workspaceId,
      words,
      tsQuery: buildTsQuery(words),
      createBodySnippet: body =>
        createSnippet(decodeMentions(body, getName), words),
    };
    const [docs, messages, people] = await Promise.all([
      this.searchItems(context),
      this.searchMessages(context),
      this.searchPeople(context),
    ]);
    return { docs, messages, people };
  }

  /** Items whose title matches come first. */
  private async searchItems(context: SearchContext): Promise<DocResult[]> {
    const matches = await Promise.all([
      selectTitleMatches(this.database, context),
      selectContentMatches(this.database, context),
    ]);
    // A repeated key keeps its first position and takes the later value, the content's match.
    const matchesByItemId = new Map(
      matches.flat().map(match => [match.item.id, match]),
    );
    return [...matchesByItemId.values()]
      .slice(0, MAX_RESULT_COUNT)
      .map(({ item, segments }) => {
        const { text = '', ...location } =
          findBestSegment(segments, context.words) ?? {};
        return {
          ...location,
          itemId: item.id,
          type: item.type,
          title: item.title,
          highlightedTitle: highlightText(item.title, context.words),
          snippet: context.createBodySnippet(text),
          updatedAt: item.updatedAt,
        };
      });
  }

  private async searchMessages(
    context: SearchContext,
  ): Promise<MessageResult[]> {
    const rows = await selectMessageMatches(this.database, context);
    return rows.map(
      ({
        message: { id, body, roomId, authorId, importedAuthorName, createdAt },
        ...room
      }) => ({
        ...room,
        messageId: id,
        roomId,
        authorId,
        importedAuthorName,
        createdAt,
        snippet: context.createBodySnippet(body),
      }),
    );
  }

  private async searchPeople({
    actor,
    workspaceId,
    words,
  }: SearchContext): Promise<PersonResult[]> {
    const rows = await this.database
      .select({
        userId: users.id,
        displayName: users.displayName,
        email: users.email,
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(eq(memberships.workspaceId, workspaceId))
      .orderBy(users.displayName);
    return rows
      .map(row => (actor.kind === 'agent' ? { ...row, email: '' } : row))
      .filter(
        ({ displayName, email }) =>
          countMatchingWords(`${displayName} ${email}`, words) === words.length,
      )
      .map(({ userId, displayName, email }) => ({
        userId,
        displayName,
        highlightedName: highlightText(displayName, words),
        highlightedEmail: highlightText(email, words),
      }));
  }
}

function countMatchingWords(text: string, words: string[]): number {
  return words.filter(word => findMatches(text, [word]).length > 0).length;
}

function findBestSegment(
  segments: SearchSegment[],
  words: string[],
): SearchSegment | undefined {
  const counts = segments.map(({ text }) =>
    countMatchingWords(removeMentions(text), words),
  );
  return segments[counts.indexOf(Math.max(...counts))];
}
