import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { Database } from '../database/database.ts';
import { EventHook } from '../events/event-hook.ts';
import { ApiError } from '../http/api-error.ts';
import { type Item, itemShares } from '../items/items.tables.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { SubscriptionsService } from '../realtime/subscriptions.service.ts';
import { GuestLinksService } from './guest-links.service.ts';
import type { ShareItemInput, Sharing } from './sharing.schemas.ts';

interface ItemShare {
  item: Item;
  actorId: string;
  /** The recipients, without the actor. They have access when the hook runs. */
  userIds: string[];
}

@Injectable()
export class SharesService {
  readonly itemShared = new EventHook<ItemShare>();

  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly guestLinks: GuestLinksService,
    private readonly realtime: RealtimeService,
    private readonly subscriptions: SubscriptionsService,
  ) {}

  async getSharing(actor: Actor, itemId: string): Promise<Sharing> {
    await this.access.requireItemAccess(actor, itemId, 'read');
    const shares = await this.database
      .select()
      .from(itemShares)
      .where(eq(itemShares.itemId, itemId));
    return {
      userIds: shares.map(share => share.userId),
      guestUrl: (await this.guestLinks.findGuestUrl(itemId)) ?? null,
      canCreateGuestLink: await this.guestLinks.canCreateGuestLink(
        actor,
        itemId,
      ),
    };
  }

  /** Any member who may open the item may share it. */
  async shareItem(
    actor: Actor,
    itemId: string,
    input: ShareItemInput,
  ): Promise<void> {
    const item = await this.access.requireItemAccess(actor, itemId, 'write');
    const userIds = [...new Set(input.userIds)].filter(
      userId => userId !== actor.id,
    );
    if (
      userIds.length === 0 ||
      !(await this.access.areWorkspaceMembers(item.workspaceId, userIds))
    ) {
      throw new ApiError(
        'validation_failed',
        'userIds must name other members of the workspace',
      );
    }
    await this.database.transaction(async transaction => {
      await transaction
        .insert(itemShares)
        .values(userIds.map(userId => ({ itemId, userId })))
        .onConflictDoNothing();
      await this.itemShared.emit(
        { item, actorId: actor.id, userIds },
        transaction,
      );
    });
    this.announceAccessChange(item, userIds);
  }

  /** The item's creator may remove anyone; another member only themselves. */
  async unshareItem(
    actor: Actor,
    itemId: string,
    userId: string,
  ): Promise<void> {
    const item = await this.access.requireItemAccess(actor, itemId, 'write');
    if (actor.id !== item.createdBy && actor.id !== userId) {
      throw new ApiError(
        'forbidden',
        'only the member who created the item can remove another member',
      );
    }
    await this.database.transaction(async transaction => {
      await transaction
        .delete(itemShares)
        .where(
          and(eq(itemShares.itemId, itemId), eq(itemShares.userId, userId)),
        );
      await this.guestLinks.revokeIfCreatorLostAccess(transaction, itemId);
    });
    await this.subscriptions.revalidateWorkspace(item.workspaceId);
    this.announceAccessChange(item, [userId]);
  }

  private announceAccessChange(item: Item, userIds: string[]): void {
    this.realtime.invalidateForWorkspace(item.workspaceId, ['sharing']);
    if (item.visibility === 'restricted') {
      // Access decides what every list shows, and the empty key matches all queries.
      userIds.forEach(userId => this.realtime.invalidateForUser(userId, []));
    }
  }
}
