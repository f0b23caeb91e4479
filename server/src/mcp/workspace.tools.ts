import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { FoldersService } from '../folders/folders.service.ts';
import {
  createItemSchema,
  itemSchema,
  listItemsSchema,
} from '../items/items.schemas.ts';
import { ItemsService } from '../items/items.service.ts';
import {
  type HighlightedText,
  searchQuerySchema,
} from '../search/search.schemas.ts';
import { SearchService } from '../search/search.service.ts';
import { ADDITIVE, defineTool, READ_ONLY, type Tool } from './tool.ts';

const itemSummarySchema = itemSchema.pick({
  id: true,
  type: true,
  title: true,
  folderId: true,
  updatedAt: true,
});

@Injectable()
export class WorkspaceTools {
  constructor(
    private readonly folders: FoldersService,
    private readonly items: ItemsService,
    private readonly search: SearchService,
  ) {}

  createTools(): Tool[] {
    return [
      defineTool({
        name: 'list_items',
        description:
          'Lists the docs, sheets and decks that you may open, most recently updated first. The first page also lists your folders. While nextCursor is not null, pass it as cursor.',
        annotations: READ_ONLY,
        inputSchema: listItemsSchema.omit({ workspaceId: true }).strict(),
        runTool: async (agent, query) => {
          const { workspaceId } = agent;
          const { data, nextCursor } = await this.items.listItems(agent, {
            ...query,
            workspaceId,
          });
          const folderPage = query.cursor
            ? undefined
            : await this.folders.listFolders(agent, workspaceId);
          return {
            items: data.map(item => itemSummarySchema.parse(item)),
            folders: folderPage?.data.map(({ id, name, parentId }) => ({
              id,
              name,
              parentId,
            })),
            nextCursor,
          };
        },
      }),
      defineTool({
        name: 'search_workspace',
        description:
          'Finds words in the titles, content, comments and side chats of the items that you may open, and finds members by name. Returns the best matches only, so add words to narrow it.',
        annotations: READ_ONLY,
        inputSchema: z.strictObject({
          query: searchQuerySchema.shape.q.min(1),
        }),
        runTool: async (agent, { query }) => {
          const { docs, messages, people } = await this.search.searchWorkspace(
            agent,
            { workspaceId: agent.workspaceId, q: query },
          );
          return {
            items: docs.map(({ itemId, type, title, snippet }) => ({
              itemId,
              type,
              title,
              snippet: joinText(snippet),
            })),
            messages: messages.map(({ roomId, authorId, snippet }) => ({
              itemId: roomId,
              authorId,
              snippet: joinText(snippet),
            })),
            people: people.map(({ userId, displayName }) => ({
              userId,
              displayName,
            })),
          };
        },
      }),
      defineTool({
        name: 'create_item',
        description:
          'Creates an empty doc, sheet or deck. If you are limited to folders, folderId is required; list_items gives their ids. Fill it with edit_document or write_cells.',
        annotations: ADDITIVE,
        inputSchema: createItemSchema
          .pick({ type: true, title: true, folderId: true })
          .strict(),
        runTool: async (agent, input) =>
          itemSummarySchema.parse(
            await this.items.createItem(agent, {
              ...input,
              workspaceId: agent.workspaceId,
            }),
          ),
      }),
    ];
  }
}

function joinText(segments: HighlightedText): string {
  return segments.map(segment => segment.text).join('');
}
