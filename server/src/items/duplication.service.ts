import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { MAX_TITLE_LENGTH } from '../content/limits.ts';
import { truncateText } from '../content/text.ts';
import { Database } from '../database/database.ts';
import { EventHook } from '../events/event-hook.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { ContentService } from '../sync/content.service.ts';
import type { DuplicateItemInput } from './items.schemas.ts';
import { ItemsService } from './items.service.ts';
import type { Item } from './items.tables.ts';

const COPY_SUFFIX = ' copy';

@Injectable()
export class DuplicationService {
  /** Emitted after `copy` has received the content of `source`. */
  readonly itemDuplicated = new EventHook<{ source: Item; copy: Item }>();

  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly content: ContentService,
    private readonly items: ItemsService,
    private readonly realtime: RealtimeService,
  ) {}

  /** The copy has the source's content, folder and visibility, but not its shares, comments or versions. */
  async duplicateItem(
    actor: Actor,
    itemId: string,
    { id = randomUUID() }: DuplicateItemInput,
  ): Promise<Item> {
    const source = await this.access.requireItemAccess(actor, itemId, 'write');
    const { workspaceId, folderId, type, visibility } = source;
    const title =
      truncateText(source.title, MAX_TITLE_LENGTH - COPY_SUFFIX.length) +
      COPY_SUFFIX;
    const state = await this.content.readState(itemId);
    await this.database.transaction(async transaction => {
      const copy = await this.items.insertItem(transaction, actor.id, {
        id,
        workspaceId,
        folderId,
        type,
        title,
        visibility,
      });
      if (copy) {
        await this.content.storeInitialContent(transaction, copy, state);
        await this.itemDuplicated.emit({ source, copy }, transaction);
      }
    });
    this.realtime.invalidateForWorkspace(workspaceId, ['items']);
    return this.items.getCreatedItem(actor, id);
  }
}
